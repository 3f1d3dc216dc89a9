import type {Page} from '@playwright/test';

import {chooseFiles, chooseOption, getButton, readDownload, signInAs} from './support/app';
import {createSeller} from './support/commerce';
import {expect, test} from './support/test';

const ETSY_EXPORT_PATH = 'server/tests/fixtures/etsy_listings.csv';

function chooseCsv(page: Page, buffer: Buffer) {
  return chooseFiles(getButton(page, 'Choose a CSV file'), {
    name: 'products.csv',
    mimeType: 'text/csv',
    buffer,
  });
}

async function importEtsyExport(page: Page) {
  await chooseFiles(getButton(page, 'Choose a CSV file'), ETSY_EXPORT_PATH);
  await expect(page.getByText('Photos and variations aren’t imported')).toBeVisible();
  await chooseOption(page, /^Hobby/, /Pottery/);
  await getButton(page, 'Import 2 drafts').click();
}

test.beforeEach(async ({page}) => signInAs(page, await createSeller(), '/seller/import'));

test('an Etsy export becomes drafts', async ({page}) => {
  await importEtsyExport(page);

  await expect(page.getByText('Draft', {exact: true})).toHaveCount(2);
});

test('a second import finds nothing new', async ({page}) => {
  await importEtsyExport(page);

  await getButton(page, 'Import').click();
  await chooseFiles(getButton(page, 'Choose a CSV file'), ETSY_EXPORT_PATH);

  await expect(page.getByText('This file has no new products to import.')).toBeVisible();
});

test('the preview of a filled-in template names the row and cause of an error', async ({page}) => {
  const template = await readDownload(getButton(page, 'Get the template'));

  await chooseCsv(page, Buffer.from(`${template}Mug,,28,,3\nBowl,,cheap,,1\n`));

  await expect(page.getByText('Row 3 · “cheap” isn’t a clear price in EUR.')).toBeVisible();
  await expect(getButton(page, 'Import 1 draft')).toBeVisible();
});

test('a file in another encoding is refused with the way to fix it', async ({page}) => {
  await chooseCsv(page, Buffer.from('TITLE,PRICE\nCafé mug,28\n', 'latin1'));

  await expect(page.getByRole('alert')).toContainText(
    'Save it from your spreadsheet app as “CSV UTF-8”',
  );
});
