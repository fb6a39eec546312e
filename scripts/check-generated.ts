// Fails when the API types or the phone's migrations lag behind their sources. The server's own
// tests check server/openapi.yaml and the Django migrations.
import { cpSync, readdirSync, rmSync } from 'node:fs';

import { exitWithError, runCommand } from './processes';

const MIGRATIONS_DIRECTORY = 'src/db/migrations';
const SCRATCH_DIRECTORY = 'build/migration-check';

runCommand('openapi-typescript', [
  ...['server/openapi.yaml', '--default-non-nullable=false'],
  ...['-o', 'src/api/generated/schema.ts', '--check'],
]);

rmSync(SCRATCH_DIRECTORY, { recursive: true, force: true });
cpSync(MIGRATIONS_DIRECTORY, SCRATCH_DIRECTORY, { recursive: true });
runCommand(
  'drizzle-kit',
  ['generate', '--dialect=sqlite', '--schema=./src/db/schema/*.ts', `--out=${SCRATCH_DIRECTORY}`],
  { stdio: ['ignore', 'ignore', 'inherit'] },
);
if (readdirSync(SCRATCH_DIRECTORY).length !== readdirSync(MIGRATIONS_DIRECTORY).length) {
  exitWithError('src/db/schema has changes without a migration: run `npm run generate:migration`.');
}
console.log('The API types and the migrations are current.');
