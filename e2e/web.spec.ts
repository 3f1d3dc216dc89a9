/** The release build of the web app, instead of the preview that the other areas use. */

import {type ChildProcess, execFileSync, spawn} from 'node:child_process';

import {signInByEmail} from '../dev/signInByEmail';
import {E2E_RELEASE_PORT} from '../scripts/environment';
import * as api from '../src/api/generated';
import {API_BASE_URL, createMember, createPost} from './support/api';
import {getArticleByText, getButton, signInAs, waitForStoredText} from './support/app';
import {createProduct, createSeller} from './support/commerce';
import {sendText} from './support/messaging';
import {expect, test} from './support/test';

const BUILD_DIRECTORY = 'web/.expo/e2e-build';
const RELEASE_URL = `http://localhost:${E2E_RELEASE_PORT}`;

let staticServer: ChildProcess;

test.describe.configure({mode: 'default'});
test.use({baseURL: RELEASE_URL});

test.beforeAll(async () => {
  test.setTimeout(600_000);
  execFileSync('npm', ['run', 'build:web', BUILD_DIRECTORY], {
    env: {...process.env, EXPO_PUBLIC_API_BASE_URL: API_BASE_URL},
  });
  staticServer = spawn('node_modules/.bin/sirv', [
    BUILD_DIRECTORY,
    '--single',
    '--quiet',
    `--port=${E2E_RELEASE_PORT}`,
  ]);
  await expect(() => fetch(RELEASE_URL)).toPass();
});

test.afterAll(() => staticServer.kill());

test('the web app has a valid manifest', async ({page}) => {
  await page.goto('/');

  const manifest = await (await page.context().newCDPSession(page)).send('Page.getAppManifest');

  expect(manifest.errors).toEqual([]);
  expect(JSON.parse(manifest.data!).display).toBe('standalone');
});

test('the web app has no test login', async ({page}) => {
  await page.goto('/');

  await expect(getButton(page, 'Email me a sign-in code')).toBeVisible();
  await expect(getButton(page, /^Test/)).toBeHidden();
});

test('the web app opens without a network', async ({page, context}) => {
  const member = await createMember('Embroidery');
  const {caption} = await createPost(member, 'French knots at last');
  await signInAs(page, member);
  await waitForStoredText(page, caption);
  await page.evaluate(() => navigator.serviceWorker.ready);

  await context.setOffline(true);
  await page.reload();

  await expect(getArticleByText(page, caption)).toBeVisible();
  await expect(page.getByText('You’re offline.')).toBeVisible();
});

test('two clients stay in sync on balance, cart, messages and settings', async ({
  page,
  otherPage,
}) => {
  const [member, seller] = await Promise.all([createMember('Pottery'), createSeller()]);
  const product = await createProduct(seller);
  const {data: conversation} = await api.openDirectConversation({
    client: member.client,
    path: {userId: seller.account.id},
  });
  await signInAs(
    otherPage,
    {...member, ...(await signInByEmail(API_BASE_URL, member.account.email))},
    '/marketplace',
  );

  await test.step('balance', async () => {
    await signInAs(page, member, '/wallet');
    await getButton(page, 'Buy 500 tokens for $6.99').click();
    await getButton(page, 'Approve payment').click();
    await expect(getButton(otherPage, /500 tokens/)).toBeVisible();
  });

  await test.step('cart', async () => {
    await page.goto(`/products/${product.id}`);
    await getButton(page, 'Add to cart').click();
    await expect(getButton(otherPage, 'Cart, 1 product')).toBeVisible();
  });

  await test.step('messages', async () => {
    await Promise.all([page.goto(`/conversations/${conversation.id}`), otherPage.goto('/inbox')]);
    await otherPage.getByText('No messages yet').waitFor();
    await sendText(page, 'Is it food safe?');
    await expect(otherPage.getByText('You: Is it food safe?')).toBeVisible();
  });

  await test.step('settings', async () => {
    await Promise.all([page, otherPage].map(client => client.goto('/settings/notifications')));
    await expect(otherPage.getByRole('switch', {name: 'Likes'})).toBeChecked();
    await page.getByRole('switch', {name: 'Likes'}).click();
    await expect(otherPage.getByRole('switch', {name: 'Likes'})).not.toBeChecked();
  });
});
