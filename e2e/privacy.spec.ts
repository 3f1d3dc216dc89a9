import {waitForEmailedCode} from '../dev/mailInbox';
import {API_BASE_URL, createMember} from './support/api';
import {getButton, readDownload, signInAs} from './support/app';
import {expect, test} from './support/test';

/** The member's first code was the one that signed them in. */
function readDeletionCode(email: string) {
  return waitForEmailedCode(API_BASE_URL, email, 1);
}

test('a member downloads their data as a ZIP file', async ({page}) => {
  await signInAs(page, await createMember('Knitting'), '/settings/export');

  await getButton(page, 'Prepare my data').click();

  expect(await readDownload(getButton(page, 'Download'))).toContain('data/account.json');
});

test('a member deletes their account in the app', async ({page}) => {
  const member = await createMember('Knitting');
  await signInAs(page, member, '/settings/delete');

  await getButton(page, 'Email me a code').click();
  await page.getByLabel('Six-digit code').fill(await readDeletionCode(member.account.email));
  await getButton(page, 'Delete my account').click();

  await expect(page.getByText('Your account has been deleted.')).toBeVisible();
  expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toContain(
    member.account.email,
  );
});

test('a member deletes their account on the web page', async ({page}) => {
  const {email} = (await createMember('Knitting')).account;
  await page.goto(`${API_BASE_URL}/account/delete`);

  await page.getByLabel('The email address').fill(email);
  await getButton(page, 'Email me a code').click();
  await page.getByLabel('The six-digit code').fill(await readDeletionCode(email));
  await getButton(page, 'Delete my account').click();

  await expect(page.getByRole('heading')).toHaveText('Your Bobbin account has been deleted');
});
