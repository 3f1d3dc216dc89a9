/** Actions on the app that several areas use. */
import {readdirSync, readFileSync} from 'node:fs';

import type {Locator, Page} from '@playwright/test';

import {API_BASE_URL, type Member} from './api';

const PHOTO_DIRECTORY = 'server/dev/seed/images';

export const VIDEO_PATH = 'server/dev/seed/videos/pottery-painted-bowl.mp4';
export const PHOTO_PATHS = readdirSync(PHOTO_DIRECTORY).map(name => `${PHOTO_DIRECTORY}/${name}`);

export async function signInAs(page: Page, {token, account}: Member, path = '/') {
  const storedSession = JSON.stringify({state: {session: {token, userId: account.id}}, version: 1});
  await page.goto('/metadata.json');
  await page.evaluate(value => localStorage.setItem('session', value), storedSession);
  await page.goto(path);
}

export function getButton(scope: Page | Locator, name: string | RegExp) {
  return scope.getByRole('button', {name, exact: true});
}

/** Returns the card of a post, case or notice. */
export function getArticleByText(page: Page, text: string) {
  return page.getByRole('article').filter({hasText: text});
}

/** Returns a comment or message. */
export function getGroupByText(page: Page, text: string) {
  return page.getByRole('group').filter({hasText: text});
}

export function pressDialogButton(page: Page, name: string) {
  return getButton(page.getByRole('dialog'), name).click();
}

/** Opens the sheet of the field or chip `buttonName`, and waits until the choice has closed it. */
export async function chooseOption(page: Page, buttonName: RegExp, optionName: string | RegExp) {
  await getButton(page, buttonName).click();
  const sheet = page.getByRole('dialog');
  await sheet.getByRole('radio').first().waitFor();
  const option = sheet.getByRole('radio', {name: optionName, exact: true});
  if (!(await option.isVisible())) {
    await sheet.getByLabel('Search', {exact: true}).fill(String(optionName));
  }
  await option.click();
  await sheet.waitFor({state: 'detached'});
}

export async function chooseFiles(button: Locator, files: Parameters<Locator['setInputFiles']>[0]) {
  const fileChooser = button.page().waitForEvent('filechooser');
  await button.click();
  await (await fileChooser).setFiles(files);
}

export async function readDownload(button: Locator) {
  const download = button.page().waitForEvent('download');
  await button.click();
  return readFileSync(await (await download).path(), 'utf8');
}

/** Makes the API unreachable. The app itself still loads, as an installed one does. */
export function disconnectApi(page: Page) {
  return page.route(`${API_BASE_URL}/**`, route => route.abort('internetdisconnected'));
}

export function waitForStoredText(page: Page, text: string) {
  return page.waitForFunction(value => JSON.stringify(localStorage).includes(value), text);
}
