/**
 * `npm run screenshots`: captures each screen of a running `npm run dev` in build/screenshots/, and
 * fails on a serious accessibility finding. Each option takes a comma-separated list.
 */

import '../../src/i18n';

import {mkdir, writeFile} from 'node:fs/promises';
import {parseArgs} from 'node:util';

import {type Browser, chromium, type Page} from '@playwright/test';
import i18next from 'i18next';

import {listSeriousViolations} from '../accessibility';
import {PREVIEW_PORT} from '../environment';
import {exitWithMessage, requireChromiumPath} from '../prerequisites';
import {createStableCapture} from './capture';
import {INTERACTIONS_BY_SCREEN} from './interactions';
import {API_BASE_URL, listScreenGroups, type ScreenGroup} from './screens';
import {isRequestAffected, ROUTE_HANDLER_BY_STATE} from './states';

interface Variant {
  theme: string;
  width: string;
  language: string;
  state: string;
}

const {values: options} = parseArgs({
  options: {
    screens: {type: 'string'},
    themes: {type: 'string', default: 'light,dark'},
    widths: {type: 'string', default: '390,320'},
    languages: {type: 'string', default: 'en,de,ar'},
    states: {type: 'string', default: Object.keys(ROUTE_HANDLER_BY_STATE).join()},
  },
});

function requireKnownValues(optionName: keyof typeof options, knownValues: string[]): void {
  const unknownValue = options[optionName]?.split(',').find(value => !knownValues.includes(value));
  if (unknownValue !== undefined) {
    exitWithMessage(`--${optionName}=${unknownValue} is not one of: ${knownValues.join(', ')}`);
  }
}

function* generateVariants(): Generator<Variant> {
  for (const theme of options.themes.split(',')) {
    for (const width of options.widths.split(',')) {
      for (const language of options.languages.split(',')) {
        yield* options.states.split(',').map(state => ({theme, width, language, state}));
      }
    }
  }
}

async function openApp(browser: Browser, variant: Variant, {session}: ScreenGroup): Promise<Page> {
  const origin = `http://localhost:${PREVIEW_PORT}`;
  const state = {session: session && {token: session.token, userId: session.account.id}};
  const page = await browser.newPage({
    viewport: {width: Number(variant.width), height: 780},
    colorScheme: variant.theme === 'dark' ? 'dark' : 'light',
    locale: variant.language,
    timezoneId: 'Europe/London',
    reducedMotion: 'reduce',
    storageState: {
      cookies: [],
      origins: [
        {origin, localStorage: [{name: 'session', value: JSON.stringify({state, version: 1})}]},
      ],
    },
  });
  await page.route(
    url => url.origin === API_BASE_URL && isRequestAffected(url.pathname),
    route => ROUTE_HANDLER_BY_STATE[variant.state]?.(route),
  );
  // A playing video never gives two equal captures.
  await page.addInitScript(`addEventListener('playing', event => event.target.pause(), true)`);
  await page.goto(`${origin}/settings`, {timeout: 120_000});
  await page.getByRole('button').first().waitFor();
  if (variant.state === 'offline') {
    await disconnectApi(page);
  }
  return page;
}

/** Navigates without a page load, which takes seconds in the development bundle. */
async function openScreen(page: Page, path: string): Promise<void> {
  await page.evaluate(
    `history.pushState(null, '', '${path}'); dispatchEvent(new PopStateEvent('popstate'))`,
  );
}

/** Images still load, as they do from a phone's disk cache. */
async function disconnectApi(page: Page): Promise<void> {
  await page.route(`${API_BASE_URL}/**`, route =>
    route.request().resourceType() === 'image'
      ? route.continue()
      : route.abort('internetdisconnected'),
  );
  await page.evaluate(`navigator.connection.dispatchEvent(new Event('change'))`);
}

async function closeSheet(page: Page): Promise<void> {
  await page.keyboard.press('Escape');
  await page.getByRole('dialog').waitFor({state: 'detached'});
}

async function reportViolations(page: Page, screenName: string): Promise<void> {
  for (const violation of await listSeriousViolations(page)) {
    console.error(`${screenName}: ${violation}`);
    process.exitCode = 1;
  }
}

async function captureGroup(browser: Browser, variant: Variant, group: ScreenGroup): Promise<void> {
  const screens = Object.entries(group.pathByName).filter(
    ([name]) => options.screens?.split(',').includes(name) ?? true,
  );
  if (screens.length === 0) {
    return;
  }
  const page = await openApp(browser, variant, group);
  const captureImage = createStableCapture(page, variant.state !== 'loading');
  const outputDirectory = `build/screenshots/${Object.values(variant).join('-')}`;
  await mkdir(outputDirectory, {recursive: true});

  async function saveScreenshot(name: string) {
    await writeFile(`${outputDirectory}/${name}.png`, await captureImage());
    if (variant.state === 'loaded' && variant.language === 'en') {
      await reportViolations(page, name);
    }
  }

  if (variant.state === 'cached') {
    for (const [, path] of screens) {
      await openScreen(page, path);
      await captureImage();
    }
    await disconnectApi(page);
  }

  for (const [name, path] of screens) {
    await openScreen(page, path);
    await saveScreenshot(name);

    const interactions = (variant.state === 'loaded' && INTERACTIONS_BY_SCREEN[name]) || {};
    for (const [suffix, runInteraction] of Object.entries(interactions)) {
      await runInteraction(page, i18next.getFixedT(variant.language));
      await saveScreenshot(`${name}-${suffix}`);
      await closeSheet(page);
    }
  }
  await page.unrouteAll({behavior: 'ignoreErrors'});
  await page.close();
}

async function captureScreenshots(): Promise<void> {
  const groups = await listScreenGroups();
  requireKnownValues('states', Object.keys(ROUTE_HANDLER_BY_STATE));
  requireKnownValues(
    'screens',
    groups.flatMap(group => Object.keys(group.pathByName)),
  );
  const browser = await chromium.launch({executablePath: requireChromiumPath()});
  for (const variant of generateVariants()) {
    await Promise.all(groups.map(group => captureGroup(browser, variant, group)));
  }
  await browser.close();
}

captureScreenshots();
