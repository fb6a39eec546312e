// Prepares the database, then runs Django, the mock provider and Metro until one of them stops.
// Arguments are passed on to `expo start`.
import { spawn, type ChildProcess } from 'node:child_process';

import { DEV_PORTS } from '../dev/ports';
import { DJANGO_ENVIRONMENT, EXPO_ENVIRONMENT, findServerPython, runCommand } from './processes';

// Every interface, so that a phone on the same network can connect.
const UVICORN_ARGUMENTS = [
  ...['-m', 'uvicorn', 'evenbill.asgi:application', '--host', '0.0.0.0'],
  ...['--port', String(DEV_PORTS.server)],
  ...['--reload', '--reload-dir', 'evenbill', '--no-access-log'],
  ...['--timeout-graceful-shutdown', '2'],
];

const python = findServerPython();
const serverOptions = { cwd: 'server', env: DJANGO_ENVIRONMENT };
runCommand(python, ['manage.py', 'prepare_database'], serverOptions);

const children: ChildProcess[] = [
  spawn(python, UVICORN_ARGUMENTS, { ...serverOptions, stdio: ['ignore', 'inherit', 'inherit'] }),
  spawn(process.execPath, ['--import', 'tsx', 'dev/mock-server/index.ts'], {
    stdio: ['ignore', 'inherit', 'inherit'],
  }),
  // Metro keeps the terminal's input for its shortcuts, and exits on Ctrl-C.
  spawn(
    process.execPath,
    [require.resolve('expo/bin/cli'), 'start', 'dev', '--dev-client', ...process.argv.slice(2)],
    { env: EXPO_ENVIRONMENT, stdio: 'inherit' },
  ),
];

let isStopping = false;

function stopChildren(exitCode: number): void {
  if (isStopping) return;
  isStopping = true;
  process.exitCode = exitCode;
  children.forEach((child) => child.kill());
}

children.forEach((child) => child.on('exit', (exitCode) => stopChildren(exitCode ?? 0)));
process.on('SIGINT', () => stopChildren(0));
process.on('SIGTERM', () => stopChildren(0));
