import {getButton, readDownload, signInAs} from './support/app';
import {createBuyer, createOrder, createProduct, createSeller, payOrder} from './support/commerce';
import {expect, test} from './support/test';

test.beforeEach(async ({page}) => {
  const [seller, buyer] = await Promise.all([createSeller(), createBuyer()]);
  await payOrder(await createOrder(buyer, await createProduct(seller)));
  await signInAs(page, seller, '/seller?segment=analytics');
});

test('Export CSV gives a file with the sale', async ({page}) => {
  const text = await readDownload(getButton(page, 'Export CSV'));

  expect(text).toMatch(
    /^\ufeffdate,product,qty,revenue,currency\r\n[\d-]{10},Moon jar,1,120.00,EUR\r\n$/,
  );
});

test('touching the last bar of the week shows the day’s revenue', async ({page}) => {
  await page.getByRole('radio', {name: '7 days'}).click();
  await expect(page.getByText('Compared with the 7 days before')).toBeVisible();
  const chart = page.getByRole('slider', {name: 'Revenue'});

  await chart.click({position: {x: (await chart.boundingBox())!.width - 5, y: 60}});

  await expect(chart).toHaveAttribute('aria-valuetext', /\w+ \d+, €120.00/);
});
