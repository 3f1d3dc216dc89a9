import {blockUser} from '../src/api/generated';
import {createMember, createPost, followMember} from './support/api';
import {getArticleByText, getButton, pressDialogButton, signInAs} from './support/app';
import {expect, test} from './support/test';

async function createAuthor(hobby: string, caption: string) {
  const author = await createMember(hobby);
  await createPost(author, caption);
  return author;
}

test('a followed author appears under Following', async ({page}) => {
  const {account} = await createAuthor('Forging', 'A new bottle opener');
  await signInAs(page, await createMember('Chess'), `/users/${account.id}`);

  await getButton(page, `Follow ${account.displayName}`).click();
  await expect(getButton(page, '1 Follower')).toBeVisible();
  await getButton(page, 'Back').click();
  await page.getByRole('tab', {name: 'Following'}).click();

  await expect(getArticleByText(page, 'A new bottle opener')).toBeVisible();
});

test('a member follows back from their follower list', async ({page}) => {
  const member = await createMember('Chess');
  const follower = await createMember('Chess');
  await followMember(follower, member);
  await signInAs(page, member, `/users/${member.account.id}`);

  await getButton(page, '1 Follower').click();
  await getButton(page, `Follow ${follower.account.displayName}`).click();
  await getButton(page, 'Back').click();
  await getButton(page, '1 Following').click();

  await expect(page.getByText(`@${follower.account.handle}`)).toBeVisible();
});

test('a tile of the post grid opens its post', async ({page}) => {
  const author = await createAuthor('Forging', 'A leaf key ring');
  await signInAs(page, author, `/users/${author.account.id}`);

  await getButton(page, 'A leaf key ring').click();

  await expect(page.getByLabel('Your comment')).toBeVisible();
});

test('an added hobby changes the feed', async ({page}) => {
  await createAuthor('Macramé', 'A plant hanger');
  await signInAs(page, await createMember('Chess'), '/account/hobbies');

  await page.getByRole('searchbox').fill('macrame');
  await page.getByRole('checkbox', {name: 'Macramé'}).click();
  await getButton(page, 'Save').click();

  await expect(getArticleByText(page, 'A plant hanger')).toBeVisible();
});

test('blocking a member removes their posts from the loaded feed', async ({page}) => {
  const {account} = await createAuthor('Barbecue', 'Unwelcome post');
  await signInAs(page, await createMember('Barbecue'));
  await getButton(getArticleByText(page, 'Unwelcome post'), new RegExp(account.handle)).click();

  await getButton(page, 'Profile options').click();
  await pressDialogButton(page, `Block @${account.handle}`);
  await pressDialogButton(page, 'Block');

  await expect(page.getByRole('heading', {name: 'Follow hobbies or creators'})).toBeVisible();
});

test('unblocking a member restores their posts', async ({page}) => {
  const author = await createAuthor('Camping', 'Welcome again');
  const blocker = await createMember('Camping');
  await blockUser({client: blocker.client, path: {userId: author.account.id}});
  await signInAs(page, blocker, '/settings/blocked');

  await getButton(page, 'Unblock').click();
  await getButton(page, 'Back').click();

  await expect(getArticleByText(page, 'Welcome again')).toBeVisible();
});
