import type {Page} from '@playwright/test';

import {updateProfile} from '../src/api/generated';
import {createMember, createPost} from './support/api';
import {getArticleByText, getButton, signInAs} from './support/app';
import {expect, test} from './support/test';

async function enterSearch(page: Page, text: string) {
  await signInAs(page, await createMember('Chess'), '/search');
  await page.getByRole('searchbox').fill(text);
}

test('a name typed without its accent leads to the profile', async ({page}) => {
  const {client} = await createMember('Chess');
  await updateProfile({
    client,
    body: {displayName: 'Zoë Quintanilla', handle: 'zq_makes', bio: ''},
  });
  await enterSearch(page, 'zoe quint');

  await getButton(page, /^Zoë Quintanilla/).click();

  await expect(page.getByRole('heading', {name: 'Zoë Quintanilla'})).toBeVisible();
});

test('text that starts with # finds a hashtag and its posts', async ({page}) => {
  await createPost(await createMember('Fermenting'), 'Day five #kimchiweek');
  await enterSearch(page, '#kimchi');

  await getButton(page, '#kimchiweek 1 post').click();

  await expect(getArticleByText(page, 'Day five')).toBeVisible();
});

test('a search without results suggests a related hobby', async ({page}) => {
  await enterSearch(page, 'glassblow');

  await getButton(page, 'Glassblowing').click();

  await expect(page.getByRole('heading', {name: 'Nothing in Glassblowing yet'})).toBeVisible();
});

test('a recent search can be repeated after a restart', async ({page}) => {
  await enterSearch(page, 'shibori');
  await page.keyboard.press('Enter');
  await page.reload();

  await getButton(page, 'shibori').click();

  await expect(page.getByRole('searchbox')).toHaveValue('shibori');
});
