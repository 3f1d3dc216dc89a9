/** `npm run build:web`: builds the installable web app, in web/build/ or the directory given as the argument. */

import {execFileSync} from 'node:child_process';
import {readdirSync, readFileSync, writeFileSync} from 'node:fs';
import {resolve} from 'node:path';

import {generateSW} from 'workbox-build';

import {EXPO_ENVIRONMENT} from './environment';
import {rejectModulesFrom, requireApiBaseUrl} from './releaseBuilds';

const MAX_PRECACHED_FILE_BYTES = 20_000_000;

const apiBaseUrl = requireApiBaseUrl();
const outputDirectory = resolve(process.argv[2] ?? 'web/build');

execFileSync(
  'expo',
  ['export', '--platform=web', '--source-maps', `--output-dir=${outputDirectory}`],
  {
    cwd: 'web',
    stdio: 'inherit',
    env: {...process.env, ...EXPO_ENVIRONMENT},
  },
);

for (const path of readdirSync(outputDirectory, {recursive: true, encoding: 'utf8'})) {
  if (path.endsWith('.js.map')) {
    rejectModulesFrom(`${outputDirectory}/${path}`, ['dev']);
  }
}

const pagePath = `${outputDirectory}/index.html`;
writeFileSync(
  pagePath,
  readFileSync(pagePath, 'utf8').replace('%API_BASE_URL%', encodeURI(apiBaseUrl)),
);

generateSW({
  swDest: `${outputDirectory}/service-worker.js`,
  globDirectory: outputDirectory,
  globPatterns: ['**/*'],
  // The default would also ignore the fonts, whose paths contain node_modules.
  globIgnores: ['**/*.map'],
  maximumFileSizeToCacheInBytes: MAX_PRECACHED_FILE_BYTES,
  navigateFallback: '/index.html',
  clientsClaim: true,
  skipWaiting: true,
  sourcemap: false,
}).then(({count, size}) =>
  console.log(`${outputDirectory}: ${count} files, ${(size / 1e6).toFixed(1)} MB`),
);
