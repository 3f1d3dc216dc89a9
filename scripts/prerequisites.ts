import {spawnSync} from 'node:child_process';
import {existsSync} from 'node:fs';

import which from 'which';

function findExecutable(...names: string[]): string | undefined {
  return names.map(name => which.sync(name, {nothrow: true})).find(path => path !== null);
}

export function exitWithMessage(message: string): never {
  console.error(message);
  process.exit(1);
}

export function requireServerPackages(): void {
  if (!findExecutable('python3', 'python')) {
    exitWithMessage('Python is missing: install Python 3.11 or newer.');
  }
  if (!findExecutable('poetry')) {
    exitWithMessage('Poetry is missing: install it with `pipx install poetry`.');
  }
  const importCheck = spawnSync('poetry', [
    '-C',
    'server',
    'run',
    'python',
    '-c',
    'import flask, pytest',
  ]);
  if (importCheck.status !== 0) {
    exitWithMessage('The server’s packages are missing: run `poetry -C server install`.');
  }
}

export function requireChromiumPath(): string {
  const path =
    process.env.CHROMIUM_PATH || findExecutable('chromium', 'chromium-browser', 'google-chrome');
  if (!path || !existsSync(path)) {
    exitWithMessage('Chromium is missing: install it, or set CHROMIUM_PATH in .env.');
  }
  return path;
}

/** Runs `python -m dev <command>`, and exits if it fails. The command prints its own error. */
export function runServerCommand(command: string): void {
  const {status} = spawnSync('poetry', ['-C', 'server', 'run', 'python', '-m', 'dev', command], {
    stdio: 'inherit',
  });
  if (status !== 0) {
    process.exit(status ?? 1);
  }
}
