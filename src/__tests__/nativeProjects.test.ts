import {readFileSync} from 'node:fs';

import {version} from '../../package.json';
import {zLanguage} from '../api/generated/zod.gen';

it.each([
  ['ios/Bobbin.xcodeproj/project.pbxproj', `MARKETING_VERSION = ${version};`],
  ['android/app/build.gradle', `versionName "${version}"`],
])('%s has the version of package.json', (path, expectedText) => {
  expect(readFileSync(path, 'utf8')).toContain(expectedText);
});

it.each(zLanguage.options)('every iOS permission prompt has a text in %s', language => {
  const keys = readFileSync('ios/Bobbin/Info.plist', 'utf8').match(/NS\w+UsageDescription/g);
  const {strings} = JSON.parse(readFileSync('ios/Bobbin/InfoPlist.xcstrings', 'utf8'));

  expect(keys.filter(key => !strings[key]?.localizations[language])).toEqual([]);
});
