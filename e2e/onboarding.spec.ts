import type {Page} from '@playwright/test';

import {waitForEmailedCode} from '../dev/mailInbox';
import {deleteSession, getAccount} from '../src/api/generated';
import {API_BASE_URL, createMember, generateEmail} from './support/api';
import {
  chooseFiles,
  getButton,
  PHOTO_PATHS,
  pressDialogButton,
  signInAs,
  waitForStoredText,
} from './support/app';
import {expect, test} from './support/test';

async function submitEmail(page: Page, email: string) {
  await page.goto('/');
  await page.getByLabel('Email address').fill(email);
  await getButton(page, 'Email me a sign-in code').click();
}

async function enterEmailedCode(page: Page, email: string, previousCodeCount: number) {
  await page
    .getByLabel('Six-digit code', {exact: true})
    .fill(await waitForEmailedCode(API_BASE_URL, email, previousCodeCount));
}

async function signOut(page: Page) {
  await getButton(page, 'Sign out').click();
  await pressDialogButton(page, 'Sign out');
  await expect(page.getByLabel('Email address')).toBeVisible();
}

test('a new member must pick a hobby before the feed opens', async ({page}) => {
  const email = generateEmail();
  await submitEmail(page, email);
  await enterEmailedCode(page, email, 0);
  await expect(getButton(page, 'Save')).toBeDisabled();

  await page.getByRole('checkbox', {name: 'Knitting'}).click();
  await page.getByRole('checkbox', {name: 'Pottery'}).click();
  await getButton(page, 'Save').click();

  await expect(page.getByRole('tab', {name: 'For you'})).toBeVisible();
});

test('a returning member goes straight to the feed', async ({page}) => {
  const {account} = await createMember('Chess');

  await submitEmail(page, account.email.toUpperCase());
  await enterEmailedCode(page, account.email, 1);

  await expect(page.getByRole('tab', {name: 'Chess'})).toBeVisible();
});

test('a malformed address shows a field error', async ({page}) => {
  await submitEmail(page, 'ingrid@');

  await expect(page.getByRole('alert')).toContainText('Enter an email address');
});

test('a resent code signs in', async ({page}) => {
  const email = generateEmail();
  await page.clock.install();
  await submitEmail(page, email);
  await expect(getButton(page, /Send a new code in/)).toBeDisabled();
  await page.clock.fastForward(30_000);

  await getButton(page, 'Send a new code').click();
  await expect(page.getByText('A new code is on its way.')).toBeVisible();
  await enterEmailedCode(page, email, 1);

  await expect(page.getByRole('heading', {name: 'What are you into?'})).toBeVisible();
});

test('the privacy policy opens before sign-in', async ({page}) => {
  await page.goto('/');

  await page.getByRole('link', {name: 'Privacy Policy'}).click();

  await expect(page.getByRole('heading', {name: 'What we keep'})).toBeVisible();
});

test('a test login signs in', async ({page}) => {
  await page.goto('/');

  await getButton(page, 'Test logins').click();
  await pressDialogButton(page, 'Member: Alex Rivers');

  await expect(page.getByRole('heading', {name: 'What are you into?'})).toBeVisible();
});

test('a revoked token returns to Welcome', async ({page}) => {
  const member = await createMember('Chess');
  await deleteSession({client: member.client});

  await signInAs(page, member);

  await expect(page.getByLabel('Email address')).toBeVisible();
});

test('sign-out revokes the token', async ({page}) => {
  const member = await createMember('Chess');
  await signInAs(page, member, '/settings');

  await signOut(page);

  await expect
    .poll(async () => (await getAccount({client: member.client, throwOnError: false})).status)
    .toBe(401);
});

test('sign-out removes the token and the cache from the device', async ({page}) => {
  const member = await createMember('Chess');
  await signInAs(page, member, '/settings');
  await waitForStoredText(page, member.account.email);

  await signOut(page);

  expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toContain(member.account.id);
});

test('the feed invites a new member to choose a name and photo', async ({page}) => {
  const member = await createMember('Chess');
  await signInAs(page, member);

  await getButton(page, /Make yourself at home/).click();
  await chooseFiles(getButton(page, 'Add a photo'), PHOTO_PATHS[0]);
  await expect(getButton(page, 'Change photo')).toBeVisible();
  await page.getByLabel('Name').fill('Ingrid Solheim');
  await getButton(page, 'Save').click();

  await expect(page.getByText('Profile saved')).toBeVisible();
  const {data: account} = await getAccount({client: member.client});
  expect(account).toMatchObject({displayName: 'Ingrid Solheim', avatarUrl: expect.any(String)});
});

test('leaving Edit Profile with changes asks first', async ({page}) => {
  await signInAs(page, await createMember('Chess'), '/account/profile');
  await page.getByLabel('Bio').fill('Unsaved text');

  await getButton(page, 'Back').click();
  await pressDialogButton(page, 'Cancel');

  await expect(page.getByLabel('Bio')).toHaveValue('Unsaved text');
});

test('the chosen theme survives a restart', async ({page}) => {
  await signInAs(page, await createMember('Chess'), '/settings');
  await page.getByRole('radio', {name: 'Dark'}).click();

  await page.reload();

  await expect(page.getByRole('heading', {name: 'Preferences'})).toHaveCSS(
    'color',
    'rgb(255, 255, 255)',
  );
});
