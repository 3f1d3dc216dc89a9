/**
 * `npm run screenshots`: captures each screen of a running `npm run dev` in build/screenshots/, and
 * fails on a serious accessibility finding. Each option takes a comma-separated list.
 */

import {parseArgs} from 'node:util';

import AxeBuilder from '@axe-core/playwright';
import {type Browser, chromium, type Page} from '@playwright/test';

import {PREVIEW_PORT} from '../environment';
import {requireChromiumPath} from '../prerequisites';
import {API_BASE_URL, listScreenGroups, type ScreenGroup} from './screens';
import {isRequestAffected, ROUTE_HANDLER_BY_STATE} from './states';

const RENDER_DELAY_MS = 400;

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
  await page.goto(`${origin}/settings`, {timeout: 120_000});
  await page.getByRole('button').first().waitFor();
  if (variant.state === 'offline') {
    await page.route('**/health/live', route => route.abort('internetdisconnected'));
  }
  return page;
}

/** Navigates without a page load, which takes seconds in the development bundle. */
async function openScreen(page: Page, path: string, state: string): Promise<void> {
  await page.evaluate(
    `history.pushState(null, '', '${path}'); dispatchEvent(new PopStateEvent('popstate'))`,
  );
  await page.waitForTimeout(RENDER_DELAY_MS);
  if (state !== 'loading') {
    await page
      .getByRole('progressbar')
      .and(page.locator(':not([aria-valuemax])'))
      .first()
      .waitFor({state: 'hidden'});
    await page.waitForTimeout(RENDER_DELAY_MS);
  }
}

async function reportAccessibilityFindings(page: Page, screenName: string): Promise<void> {
  const {violations} = await new AxeBuilder({page})
    .setLegacyMode()
    .options({resultTypes: ['violations']})
    .withTags(['wcag2a', 'wcag2aa'])
    .analyze();
  for (const {id, impact, nodes} of violations) {
    if (impact === 'serious' || impact === 'critical') {
      console.error(`${screenName}: ${id} at ${nodes[0]?.html}`);
      process.exitCode = 1;
    }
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
  for (const [name, path] of screens) {
    await openScreen(page, path, variant.state);
    await page.screenshot({
      path: `build/screenshots/${Object.values(variant).join('-')}/${name}.png`,
    });
    if (variant.state === 'loaded' && variant.language === 'en') {
      await reportAccessibilityFindings(page, name);
    }
  }
  await page.unrouteAll({behavior: 'ignoreErrors'});
  await page.close();
}

async function captureScreenshots(): Promise<void> {
  const groups = await listScreenGroups();
  const browser = await chromium.launch({executablePath: requireChromiumPath()});
  for (const variant of generateVariants()) {
    await Promise.all(groups.map(group => captureGroup(browser, variant, group)));
  }
  await browser.close();
}

captureScreenshots();
