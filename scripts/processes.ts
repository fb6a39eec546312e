import { spawnSync, type SpawnSyncOptions } from 'node:child_process';
import { existsSync } from 'node:fs';
import path from 'node:path';

export const EXPO_ENVIRONMENT = { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };
export const DJANGO_ENVIRONMENT = { ...process.env, DJANGO_SETTINGS_MODULE: 'dev.settings' };

export function exitWithError(message: string): never {
  console.error(message);
  process.exit(1);
}

/** Runs `command` with this process's output, and exits with its status when it fails. */
export function runCommand(command: string, args: string[], options: SpawnSyncOptions = {}): void {
  const { status, error } = spawnSync(command, args, { stdio: 'inherit', ...options });
  if (error) exitWithError(`Could not run ${command}: ${error.message}`);
  if (status !== 0) process.exit(status ?? 1);
}

/** Returns the Python of the server's environment, or exits naming what is missing. */
export function findServerPython(): string {
  const poetry = spawnSync('poetry', ['-C', 'server', 'env', 'info', '--path'], {
    encoding: 'utf8',
  });
  if (poetry.error) exitWithError('Poetry 2 is missing: install it with `pipx install poetry`.');
  const binDirectory = path.resolve('server', poetry.stdout.trim(), 'bin');
  if (poetry.status !== 0 || !existsSync(path.join(binDirectory, 'uvicorn'))) {
    exitWithError('The server’s packages are missing: run `poetry -C server install`.');
  }
  return path.join(binDirectory, 'python');
}
