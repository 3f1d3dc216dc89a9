import {signInByEmail} from '../dev/signInByEmail';
import * as api from '../src/api/generated';
import {API_BASE_URL, createMember, createPost} from './support/api';
import {chooseOption, getButton, pressDialogButton, signInAs} from './support/app';
import {expect, test} from './support/test';

test('Arabic, chosen before sign-in, lasts and is laid out from the right', async ({page}) => {
  await page.goto('/');
  await chooseOption(page, /^Language/, 'العربية');

  await signInAs(page, await createMember('Knitting'));

  const firstTile = await page.getByRole('tab').first().boundingBox();
  const secondTile = await page.getByRole('tab').nth(1).boundingBox();
  expect(firstTile!.x).toBeGreaterThan(secondTile!.x);
});

test('a new language applies to hobby names', async ({page}) => {
  await signInAs(page, await createMember('Knitting'), '/settings');

  await chooseOption(page, /^Language/, 'Deutsch');
  await getButton(page, 'Zurück').click();

  await expect(page.getByRole('tab', {name: 'Stricken'})).toBeVisible();
});

test('a new language is saved with the account', async ({page}) => {
  const member = await createMember('Knitting');
  await signInAs(page, member, '/settings');

  await chooseOption(page, /^Language/, 'Deutsch');

  await expect
    .poll(async () => (await api.getAccount({client: member.client})).data.locale)
    .toBe('de');
});

test('signing out everywhere else ends an open session', async ({page, otherPage}) => {
  const member = await createMember('Knitting');
  await signInAs(otherPage, {
    ...member,
    ...(await signInByEmail(API_BASE_URL, member.account.email)),
  });
  await signInAs(page, member, '/settings/devices');

  await getButton(page, 'Sign out everywhere else').click();
  await pressDialogButton(page, 'Sign out');

  await expect(getButton(otherPage, 'Email me a sign-in code')).toBeVisible();
});

test('dragging a sheet down closes it', async ({page}) => {
  await page.goto('/');
  await getButton(page, /^Language/).click();
  await page.getByRole('dialog').getByRole('heading').hover();

  await page.mouse.down();
  await page.mouse.move(195, 830, {steps: 10});
  await page.mouse.up();

  await expect(page.getByRole('dialog')).toHaveCount(0);
});

test('a grid starts at the right in Arabic', async ({page}) => {
  const member = await createMember('Yoga');
  await createPost(member, 'First stretch');
  await signInAs(page, member, '/settings');
  await chooseOption(page, /^Language/, 'العربية');

  await page.goto(`/users/${member.account.id}`);

  const tile = await getButton(page, /First stretch/).boundingBox();
  expect(tile.x).toBeGreaterThan(page.viewportSize().width / 2);
});
