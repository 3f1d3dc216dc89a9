/** `npm run bundle`: builds the Android and iOS release bundles as Hermes bytecode, in build/. */
import {execFileSync} from 'node:child_process';
import {mkdirSync, readFileSync, statSync} from 'node:fs';

import {EXPO_ENVIRONMENT} from './environment';
import {exitWithMessage} from './prerequisites';

const NON_RELEASE_MODULE_PATTERN = /^\/?(dev|web)\//;

if (!process.env.EXPO_PUBLIC_API_BASE_URL) {
  exitWithMessage(
    'EXPO_PUBLIC_API_BASE_URL is missing: set it in .env to the address of the server.',
  );
}

for (const platform of ['android', 'ios']) {
  const outputDirectory = `build/${platform}`;
  const bundlePath = `${outputDirectory}/main.hbc`;
  const sourceMapPath = `${bundlePath}.map`;
  mkdirSync(outputDirectory, {recursive: true});
  execFileSync(
    'expo',
    [
      'export:embed',
      `--platform=${platform}`,
      '--entry-file=index.js',
      '--dev=false',
      '--bytecode',
      `--bundle-output=${bundlePath}`,
      `--sourcemap-output=${sourceMapPath}`,
      `--assets-dest=${outputDirectory}`,
    ],
    {stdio: 'inherit', env: {...process.env, ...EXPO_ENVIRONMENT}},
  );

  const {sources}: {sources: string[]} = JSON.parse(readFileSync(sourceMapPath, 'utf8'));
  const nonReleaseModules = sources.filter(source =>
    NON_RELEASE_MODULE_PATTERN.test(source.replace(process.cwd(), '')),
  );
  if (nonReleaseModules.length > 0) {
    throw new Error(`${bundlePath} contains ${nonReleaseModules.join(', ')}`);
  }
  console.log(`${bundlePath}: ${(statSync(bundlePath).size / 1e6).toFixed(1)} MB`);
}
