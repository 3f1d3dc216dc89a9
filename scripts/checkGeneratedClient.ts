/** Fails if src/api/generated differs from what server/openapi.json generates. */
import {execFileSync, spawnSync} from 'node:child_process';

const EXPECTED_DIRECTORY = 'build/generated';

execFileSync('openapi-ts', ['--silent'], {
  env: {...process.env, API_CLIENT_DIRECTORY: EXPECTED_DIRECTORY},
});
const comparison = spawnSync(
  'git',
  ['diff', '--no-index', '--stat', 'src/api/generated', EXPECTED_DIRECTORY],
  {stdio: 'inherit'},
);
if (comparison.status !== 0) {
  console.error('src/api/generated is outdated: run `npm run generate:api`.');
  process.exit(1);
}
