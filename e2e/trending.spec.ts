import {addCollectionPost, createCollection} from '../src/api/generated';
import {createMember, createModerator, createPost, runCommand} from './support/api';
import {getArticleByText, getButton, pressDialogButton, signInAs} from './support/app';
import {expect, test} from './support/test';

async function createModeratorWithPost(caption: string) {
  const moderator = await createModerator();
  return {moderator, post: await createPost(moderator, caption)};
}

test('a hobby and a hashtag with three authors trend', async ({page}) => {
  for (let index = 0; index < 3; index += 1) {
    await createPost(await createMember('Beekeeping'), 'First inspection #hivecheck');
  }
  await runCommand('refresh-trends');

  await signInAs(page, await createMember('Chess'), '/trending');

  await expect(getButton(page, 'Beekeeping 7× usual')).toBeVisible();
  await expect(getButton(page, '#hivecheck 3')).toBeVisible();
});

test('a hashtag in a caption opens its posts from every hobby', async ({page}) => {
  await createPost(await createMember('Henna'), 'On the hand #Paisley');
  const member = await createMember('Gouache');
  await createPost(member, 'On paper #paisley');
  await signInAs(page, member);

  await page.getByRole('link', {name: '#paisley'}).click();

  await expect(getArticleByText(page, 'On the hand')).toBeVisible();
});

test('following a hobby from its page adds its tile', async ({page}) => {
  const post = await createPost(await createMember('Cyanotype'), 'Ferns in the sun');
  await signInAs(page, await createMember('Chess'), `/hobbies/${post.hobby.id}`);

  await getButton(page, 'Follow').click();
  await getButton(page, 'Back').click();

  await expect(page.getByRole('tab', {name: 'Cyanotype'})).toBeVisible();
});

test('a suggested creator can be followed', async ({page}) => {
  const creator = await createMember('Lacemaking');
  await createPost(creator, 'Forty bobbins');
  await signInAs(page, await createMember('Lacemaking'), '/trending');

  await getButton(page, `Follow ${creator.account.displayName}`).click();

  await expect(getButton(page, `Following ${creator.account.displayName}`)).toBeVisible();
});

test('a collection that a moderator starts from a post reaches members', async ({page}) => {
  const {moderator, post} = await createModeratorWithPost('Cut and pasted');
  await signInAs(page, moderator, `/posts/${post.id}`);
  await getButton(page, 'Post options').click();
  await pressDialogButton(page, 'Add to a collection');
  await getButton(page, 'New collection').click();
  await page.getByLabel('Title').fill('Paper things');
  await pressDialogButton(page, 'Save');
  await expect(page.getByRole('checkbox', {name: /Paper things/})).toBeChecked();

  await signInAs(page, await createMember('Chess'), '/trending');
  await getButton(page, /^Paper things/).click();

  await expect(getArticleByText(page, 'Cut and pasted')).toBeVisible();
});

test('a moderator renames a collection', async ({page}) => {
  const {moderator, post} = await createModeratorWithPost('Torn edges');
  const {client} = moderator;
  const {data: collection} = await createCollection({client, body: {title: 'Working title'}});
  await addCollectionPost({client, path: {collectionId: collection.id, postId: post.id}});
  await signInAs(page, moderator, `/collections/${collection.id}`);

  await getButton(page, 'Collection options').click();
  await pressDialogButton(page, 'Edit collection');
  await page.getByLabel('Title').fill('Final title');
  await pressDialogButton(page, 'Save');

  await expect(page.getByRole('heading', {name: 'Final title'})).toBeVisible();
});
