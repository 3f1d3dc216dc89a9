import {randomUUID} from 'node:crypto';

import * as api from '../src/api/generated';
import {API_BASE_URL, createMember, createPost, type Member} from './support/api';
import {
  chooseFiles,
  chooseOption,
  getArticleByText,
  getButton,
  PHOTO_PATHS,
  pressDialogButton,
  signInAs,
} from './support/app';
import {createBuyer, createProduct, createSeller} from './support/commerce';
import {expect, test} from './support/test';

async function createProject({client, account}: Member) {
  const {data: project} = await api.createProject({
    client,
    body: {
      idempotencyKey: randomUUID(),
      title: 'Oak stool',
      hobbyId: account.hobbies[0].id,
      status: 'in_progress',
      materials: [],
    },
  });
  return project;
}

test('a pot goes from its first progress post to a sale', async ({page, otherPage}) => {
  test.slow();
  const [potter, buyer] = await Promise.all([createSeller(), createBuyer()]);
  const profilePath = `/users/${potter.account.id}`;

  await test.step('the potter starts a project from the composer', async () => {
    await signInAs(page, potter, '/compose');
    await page.getByLabel('Caption').fill('Thrown in two halves.');
    await chooseOption(page, /^Hobby/, /Pottery/);
    await getButton(page, /^Project/).click();
    await page.getByLabel('Find or name a project').fill('Celadon jar');
    await pressDialogButton(page, 'Start “Celadon jar”');
    await page.getByRole('dialog').waitFor({state: 'detached'});
    await getButton(page, 'Post').click();
    await getButton(page, 'Project: Celadon jar').click();
  });

  await test.step('the buyer follows it from the profile', async () => {
    await signInAs(otherPage, buyer, profilePath);
    await otherPage.getByRole('radio', {name: 'Projects'}).click();
    await getButton(otherPage, /^Celadon jar/).click();
    await Promise.all([
      otherPage.waitForResponse(/follow$/),
      getButton(otherPage, 'Follow project').click(),
    ]);
  });

  await test.step('the potter adds progress, and lists the pot with that photo', async () => {
    await getButton(page, 'Add progress').click();
    await chooseFiles(getButton(page, /^Add photos/), PHOTO_PATHS[0]);
    await page.getByLabel('Caption').fill('Out of the kiln. #celadon');
    await getButton(page, 'Edit photo 1').waitFor();
    await getButton(page, 'Post').click();
    await getButton(page, /^Day 1.*Out of the kiln/).waitFor();
    await getButton(page, 'Sell this').click();
    await expect(page.getByLabel('Description', {exact: true})).toHaveValue('Out of the kiln.');
    await page.getByLabel('Price').fill('80');
    await getButton(page, 'Publish').click();
    await expect(page.getByText('On sale', {exact: true})).toBeVisible();
  });

  await test.step('the buyer is notified of both, and buys the pot', async () => {
    await otherPage.goto('/inbox/activity');
    await expect(otherPage.getByText('posted progress on a project you follow')).toBeVisible();
    await getButton(otherPage, /is selling a project you follow/).click();
    await expect(getButton(otherPage, /^See how it was made\s*2 posts/)).toBeVisible();
    await getButton(otherPage, 'Add to cart').click();
    await getButton(otherPage, /In your cart/).click();
    await getButton(otherPage, 'Checkout').click();
    await getButton(otherPage, 'Continue to payment').click();
    await getButton(otherPage, 'Approve payment').click();
  });

  await expect(page.getByRole('radio', {name: 'Orders · 1'})).toBeVisible();
});

test('a post links the product that it was made with, and appears on its page', async ({page}) => {
  const {title} = await createProduct(await createSeller(), {title: 'Quillwort glaze'});
  const maker = await createMember('Woodworking');
  const post = await createPost(maker, 'Glazed at last');
  await signInAs(page, maker, `/posts/${post.id}`);

  await getButton(page, 'Post options').click();
  await pressDialogButton(page, 'Edit post');
  await getButton(page, /^Made with/).click();
  await page.getByLabel('Search the Marketplace').fill(title);
  await getButton(page.getByRole('dialog'), /^Quillwort glaze/).click();
  await getButton(page, 'Save').click();
  await getButton(getArticleByText(page, post.caption), /^Quillwort glaze.*€120.00/).click();

  await expect(page.getByRole('heading', {name: 'Made by the community'})).toBeVisible();
  await expect(getButton(page, post.caption)).toBeVisible();
});

test('the owner finishes a project and lists its materials', async ({page}) => {
  const owner = await createMember('Woodworking');
  await signInAs(page, owner, `/projects/${(await createProject(owner)).id}`);

  await getButton(page, 'Project options').click();
  await pressDialogButton(page, 'Edit project');
  await page.getByRole('radio', {name: 'Finished'}).click();
  await getButton(page, 'Add a material').click();
  await page.getByLabel('Name it, or find a listing').fill('Linseed oil');
  await pressDialogButton(page, 'Add “Linseed oil”');
  await getButton(page, 'Save').click();

  await expect(getButton(page, 'Add progress')).toBeVisible();
  await expect(page.getByText(/^(Finished|Linseed oil)$/)).toHaveText(['Finished', 'Linseed oil']);
});

test('a project’s link opens for anyone once its owner turns on public pages', async ({
  page,
  otherPage,
}) => {
  const owner = await createMember('Woodworking');
  const publicUrl = `${API_BASE_URL}/open/projects/${(await createProject(owner)).id}`;
  expect((await otherPage.goto(publicUrl))!.status()).toBe(404);

  await signInAs(page, owner, '/settings');
  await Promise.all([
    page.waitForResponse(/public-pages$/),
    page.getByLabel('Public posts and projects').click(),
  ]);

  await otherPage.reload();
  await expect(otherPage.getByRole('heading', {name: 'Oak stool'})).toBeVisible();
});
