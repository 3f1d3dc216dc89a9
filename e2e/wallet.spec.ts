import type {Page} from '@playwright/test';

import {createMember} from './support/api';
import {getButton, pressDialogButton, signInAs} from './support/app';
import {expect, test} from './support/test';
import {buyHundredTokens} from './support/tokens';

async function buyPack(page: Page) {
  await getButton(page, 'Buy 500 tokens for $6.99').click();
  await pressDialogButton(page, 'Pay');
}

test('a receipt that is sent again at the next launch is credited once', async ({page}) => {
  await signInAs(page, await createMember('Pottery'), '/wallet');
  await page.route('**/tokens/receipts', async route => {
    await route.fetch();
    await route.abort();
  });
  await buyPack(page);
  await expect(page.getByText('Your tokens are on their way')).toBeVisible();

  await page.unrouteAll({behavior: 'wait'});
  await page.goto('/');

  await expect(page.getByText('500 tokens added')).toBeVisible();
  await expect(getButton(page, 'Wallet, 500 tokens')).toBeVisible();
});

test('tokens sent from a profile reach the recipient’s header live', async ({page, otherPage}) => {
  const [sender, recipient] = await Promise.all([createMember('Pottery'), createMember('Pottery')]);
  await buyHundredTokens(sender);
  await signInAs(otherPage, recipient, '/channels');
  await expect(getButton(otherPage, 'Wallet, 0 tokens')).toBeVisible();
  await signInAs(page, sender, `/users/${recipient.account.id}`);

  await getButton(page, 'Profile options').click();
  await pressDialogButton(page, 'Send tokens');
  await page.getByRole('radio', {name: '50'}).click();
  await expect(page.getByRole('img', {name: '40 tokens'})).toBeVisible();
  await getButton(page, 'Send 50 tokens').click();

  await expect(getButton(otherPage, 'Wallet, 40 tokens')).toBeVisible();
});
