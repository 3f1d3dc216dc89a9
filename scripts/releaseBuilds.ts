import {readFileSync} from 'node:fs';

import {exitWithMessage} from './prerequisites';

export function requireApiBaseUrl(): string {
  return (
    process.env.EXPO_PUBLIC_API_BASE_URL ||
    exitWithMessage(
      'EXPO_PUBLIC_API_BASE_URL is missing: set it in .env to the address of the server.',
    )
  );
}

/** Throws if the bundle of `sourceMapPath` has a module from one of the top-level `directoryNames`. */
export function rejectModulesFrom(sourceMapPath: string, directoryNames: string[]): void {
  const {sources}: {sources: string[]} = JSON.parse(readFileSync(sourceMapPath, 'utf8'));
  const pattern = new RegExp(`^[./]*(${directoryNames.join('|')})/`);
  const rejectedModules = sources.filter(source => pattern.test(source.replace(process.cwd(), '')));
  if (rejectedModules.length > 0) {
    throw new Error(`${sourceMapPath} lists ${rejectedModules.join(', ')}`);
  }
}
