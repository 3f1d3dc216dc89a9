/** The sheets, segments and screens that no link opens. */

import type {Page} from '@playwright/test';
import type {ParseKeys, TFunction} from 'i18next';

type Interaction = (page: Page, t: TFunction) => Promise<void>;

const IMPORT_FILE_PATH = 'server/tests/fixtures/etsy_listings.csv';
const COURSE_PRICE = 1200;

function openSheet(labelKey: ParseKeys, values = {}): Interaction {
  return async (page, t) => {
    await page
      .getByRole('button', {name: t(labelKey, values)})
      .first()
      .click();
    await page.getByRole('dialog').waitFor();
  };
}

function selectSegment(labelKey: ParseKeys): Interaction {
  return (page, t) => page.getByRole('radio', {name: t(labelKey)}).click();
}

function enterSearchText(text: string): Interaction {
  return async (page, t) => {
    await Promise.all([
      page.waitForResponse(response => response.url().includes(`text=${text}`)),
      page.getByLabel(t('search.fieldLabel')).fill(text),
    ]);
  };
}

function requestCode(buttonKey: ParseKeys, emailFieldKey?: ParseKeys): Interaction {
  return async (page, t) => {
    if (emailFieldKey) {
      await page.getByLabel(t(emailFieldKey), {exact: true}).fill('robin@example.com');
    }
    await page.getByRole('button', {name: t(buttonKey)}).click();
    await page.getByRole('heading', {name: t('auth.codeTitle')}).waitFor();
  };
}

async function chooseImportFile(page: Page, t: TFunction): Promise<void> {
  const [fileChooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    page.getByRole('button', {name: t('productImport.chooseFile')}).click(),
  ]);
  await fileChooser.setFiles(IMPORT_FILE_PATH);
  await page.getByText(t('productImport.heading')).waitFor({state: 'hidden'});
}

/** They run in order on the loaded screen. The key of each is added to the screenshot's name. */
export const INTERACTIONS_BY_SCREEN: Record<string, Record<string, Interaction>> = {
  welcome: {code: requestCode('auth.requestCode', 'auth.emailLabel')},
  post: {sheet: openSheet('post.options')},
  composer: {sheet: openSheet('projects.madeWith')},
  search: {
    users: enterSearchText('mo'),
    hashtags: selectSegment('search.segments.hashtags'),
    channels: selectSegment('search.segments.channels'),
    products: selectSegment('search.segments.products'),
    'no-results': enterSearchText('xqzv'),
  },
  'new-project': {sheet: openSheet('projects.addMaterial')},
  'new-channel': {sheet: openSheet('composer.chooseHobby')},
  'group-info': {sheet: openSheet('groups.rename')},
  marketplace: {sheet: openSheet('marketplace.allHobbies')},
  product: {sheet: openSheet('report.titles.product')},
  order: {sheet: openSheet('disputes.open')},
  course: {sheet: openSheet('library.unlockFor', {count: COURSE_PRICE})},
  settings: {sheet: openSheet('settings.language')},
  'change-email': {code: requestCode('settings.requestCode', 'settings.newEmailLabel')},
  'delete-account': {code: requestCode('settings.requestCode')},
  'seller-orders': {sheet: openSheet('seller.addTracking')},
  import: {preview: chooseImportFile},
  'edit-post': {sheet: openSheet('projects.title')},
  moderation: {
    appeals: selectSegment('moderation.segments.appeals'),
    disputes: selectSegment('moderation.segments.disputes'),
    log: selectSegment('moderation.segments.log'),
  },
  case: {sheet: openSheet('moderation.actions.hide')},
};
