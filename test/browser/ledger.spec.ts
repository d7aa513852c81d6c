import {idNumbered} from '../../dev/sampleTickets';
import {expect, moneyAtRisk, rowNames, samples, test} from './support';

test('tickets added on a fresh install are in order, and still there after a reload', async ({
  holder,
  page,
}) => {
  await holder.open();
  await holder.tap('Next', 'Next', 'Allow notifications', 'Flight credit');
  await expect(holder.control('Amount', 'textbox')).toBeFocused();
  await holder.type({Amount: '300', Merchant: 'Northwind Air'});
  await holder.pick('Expiry date', '2027-03-14');
  await holder.tap('Save', 'Add ticket', 'Gift card');
  await holder.type({Amount: '49,50'});
  await holder.tap('30 days', 'Save');

  const rows = [
    'Gift card, $49.50, 30 days',
    'Flight credit, Northwind Air, $300, 66 days',
  ];
  await expect.poll(() => rowNames(page)).toEqual(rows);
  await page.reload();
  await expect.poll(() => rowNames(page)).toEqual(rows);
  await expect(moneyAtRisk(page)).toHaveText('$350');
});

test('a swipe deletes, without opening the ticket, and Undo brings it back', async ({
  holder,
  page,
}) => {
  await holder.open({items: samples.slice(0, 2)});
  await holder.swipe('Gift card');
  await holder.tap('Delete');
  await expect(moneyAtRisk(page)).toHaveText('$129');
  await expect(holder.control('Mark Rescued')).toBeHidden();

  await holder.tap('Undo');
  await expect(moneyAtRisk(page)).toHaveText('$179');
});

test('a swipe rescues', async ({holder, page}) => {
  await holder.open({items: samples.slice(0, 2)});
  await holder.swipe('Gift card');
  await holder.tap('Rescued', 'Confirm', 'Done');
  await expect(holder.control('Rescued $50')).toBeVisible();
  await expect(moneyAtRisk(page)).toHaveText('$129');
});

test('a row left swiped open closes when another ticket takes its place', async ({
  holder,
}) => {
  await holder.open({items: samples.slice(0, 2)});
  await holder.tap('Search');
  await holder.swipe('Running shoes');
  await expect(holder.control('Delete')).toBeVisible();

  await holder.type({Search: 'gift'});
  await expect(holder.control('Delete')).toBeHidden();
  await holder.tap('Gift card');
  await expect(holder.control('Gift card', 'heading')).toBeVisible();
});

test('one row is open at a time, and a tap closes it', async ({
  holder,
  page,
}) => {
  const deleteButtons = page.getByRole('button', {name: 'Delete'});
  await holder.open({items: samples.slice(0, 2)});
  await holder.swipe('Running shoes');
  await holder.swipe('Gift card');
  await holder.control('Delete').hover();
  await expect(deleteButtons).toHaveCount(1);

  const {x, y} = await deleteButtons.boundingBox();
  await page.mouse.click(x - 200, y + 30);
  await expect(deleteButtons).toHaveCount(0);
  await holder.tap('Gift card');
  await expect(holder.control('Gift card', 'heading')).toBeVisible();
});

test('a long ledger mounts only the rows near the screen, and reaches later ones', async ({
  holder,
  page,
}) => {
  const items = Array.from({length: 1000}, (_, index) => ({
    ...samples[1],
    id: idNumbered(index),
    title: `Card ${index}`,
  }));
  await holder.open({items, hasPlus: true});
  await holder.control('Card 0').hover();
  await expect(async () => {
    await page.mouse.wheel(0, 600);
    await expect(holder.control(/^Card 6\d,/)).toBeAttached({timeout: 200});
  }).toPass({intervals: [0]});

  expect((await rowNames(page)).length).toBeLessThan(50);

  await holder.tap('Search');
  await holder.type({Search: 'card'});
  await expect(holder.control('Card 0')).toBeInViewport();
});

test('with a keyboard taking half the screen, each field and Save stay in sight', async ({
  holder,
  page,
}) => {
  await holder.open({items: []});
  await holder.tap('Gift card');
  for (const name of ['Note', 'Amount', 'Reference code', 'Title']) {
    const field = holder.control(name, 'textbox');
    await page.setViewportSize({width: 390, height: 844});
    await field.click();
    await page.setViewportSize({width: 390, height: 420});
    await expect(field).toBeInViewport({ratio: 0.99});
    await expect(holder.control('Save')).toBeInViewport({ratio: 0.99});
  }
});

for (const [locale, typed, row, date] of [
  ['en-GB', '1,234.50', 'Gift card, £1,234.50, 66 days', /^Sun,? 14 Mar 2027$/],
  [
    'de-DE',
    '1.234,50',
    'Gift card, 1.234,50 €, 66 days',
    /^So\., 14\. März 2027$/,
  ],
  ['ja-JP', '１２３４', 'Gift card, ￥1,234, 66 days', /^2027年3月14日/],
  [
    'ar-EG',
    '١٢٣٤٫٥٠',
    /^Gift card, .*١٬٢٣٤٫٥٠.*ج\.م.*, ٦٦ days$/,
    /١٤ مارس ٢٠٢٧\u2069$/,
  ],
] as const) {
  test.describe(locale, () => {
    test.use({locale});
    test('amounts and dates follow the phone', async ({holder}) => {
      await holder.open({items: []});
      await holder.tap('Gift card');
      await holder.type({Amount: typed});
      await holder.pick('Expiry date', '2027-03-14');
      await holder.tap('Save', row);
      await expect(holder.text(date)).toBeVisible();
    });
  });
}
