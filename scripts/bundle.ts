/** `npm run bundle`: builds the Android and iOS release bundles as Hermes bytecode, in build/. */
import {execFileSync} from 'node:child_process';
import {mkdirSync, statSync} from 'node:fs';

import {EXPO_ENVIRONMENT} from './environment';
import {rejectModulesFrom, requireApiBaseUrl} from './releaseBuilds';

const MAX_BYTECODE_BYTES = 8_000_000;

requireApiBaseUrl();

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

  rejectModulesFrom(sourceMapPath, ['dev', 'web']);
  const {size} = statSync(bundlePath);
  if (size > MAX_BYTECODE_BYTES) {
    throw new Error(
      `Expected ${bundlePath} to have at most ${MAX_BYTECODE_BYTES} bytes, got ${size}`,
    );
  }
  console.log(`${bundlePath}: ${(size / 1e6).toFixed(1)} MB`);
}
