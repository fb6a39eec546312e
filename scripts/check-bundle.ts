// Exports the production Hermes bundles, prints their sizes, and fails when one holds dev code.
import { mkdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';

import { exitWithError, EXPO_ENVIRONMENT, runCommand } from './processes';

const OUTPUT_DIRECTORY = 'build/export';
// A separate Metro cache keeps this placeholder address out of a real release build.
const CACHE_DIRECTORY = path.resolve('build/export-cache');
const PLACEHOLDER_API_URL = 'https://api.example.com';
const DEV_SOURCE_PATTERN = /^\/?(dev|e2e)\/|\/__tests__\/|node_modules\/sql\.js\//;
const ICON_FONT_PATTERN = /@expo\/vector-icons\/build\/(?!Ionicons)[A-Z]\w+\.js$/;

type Metadata = { fileMetadata: Record<string, { bundle: string }> };

function readJson<Content>(fileName: string): Content {
  return JSON.parse(readFileSync(path.join(OUTPUT_DIRECTORY, fileName), 'utf8')) as Content;
}

mkdirSync(CACHE_DIRECTORY, { recursive: true });
runCommand(
  'expo',
  [
    'export',
    '--platform=ios',
    '--platform=android',
    '--source-maps',
    '--output-dir',
    OUTPUT_DIRECTORY,
  ],
  {
    env: { ...EXPO_ENVIRONMENT, TMPDIR: CACHE_DIRECTORY, EXPO_PUBLIC_API_URL: PLACEHOLDER_API_URL },
    stdio: ['ignore', 'ignore', 'inherit'],
  },
);

const { fileMetadata } = readJson<Metadata>('metadata.json');
for (const [platform, { bundle }] of Object.entries(fileMetadata)) {
  const { sources } = readJson<{ sources: string[] }>(`${bundle}.map`);
  if (!sources.some((source) => source.endsWith('src/App.tsx'))) {
    exitWithError(`The ${platform} source map does not list src/App.tsx.`);
  }
  const excluded = sources.filter(
    (source) => DEV_SOURCE_PATTERN.test(source) || ICON_FONT_PATTERN.test(source),
  );
  if (excluded.length > 0) exitWithError(`The ${platform} bundle holds ${excluded.join(', ')}`);

  const megabytes = statSync(path.join(OUTPUT_DIRECTORY, bundle)).size / 1_000_000;
  console.log(`${platform}: ${megabytes.toFixed(2)} MB of Hermes bytecode, nothing from dev/`);
}
