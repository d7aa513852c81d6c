import {expect, moneyAtRisk, samples, test} from './support';

test.use({viewport: {width: 1280, height: 900}});

test('in a wide window the app and its sheets are phone-sized', async ({
  holder,
  page,
}) => {
  await holder.open();
  await holder.tap('Load sample tickets', 'Gift card', 'Mark Rescued');

  const app = await page.locator('#root').boundingBox();
  expect(app).toMatchObject({width: 390, height: 844});
  expect(await page.getByRole('dialog').boundingBox()).toEqual(app);
});

test('moving the clock delivers a reminder, which opens its ticket', async ({
  holder,
  page,
}) => {
  await holder.open({items: samples.slice(0, 2)});
  await expect(holder.text('Notifications: 3 pending')).toBeVisible();
  await holder.type({'Day to jump to': '2027-01-12'});
  await holder.tap('Jump', '+1 hour', '+1 hour');
  await expect(moneyAtRisk(page)).toHaveText('$50');

  await holder.tap(/^\$50 gift card expires tomorrow/);
  await expect(holder.control('Gift card', 'heading')).toBeVisible();
});

test('the app is covered in the background', async ({holder}) => {
  await holder.open({items: samples});
  await holder.tap('Send to background');
  await expect(holder.control('Goodthru', 'img')).toBeVisible();
  await holder.tap('Bring to front');
  await expect(holder.control('Goodthru', 'img')).toBeHidden();
});

test('a reinstall starts afresh, and Plus can be restored and refunded', async ({
  holder,
  page,
}) => {
  await holder.open({items: samples, hasPlus: true});
  await holder.tap('Reinstall', 'Next', 'Next', 'Skip');
  await expect(moneyAtRisk(page)).toHaveText('$0');

  await holder.goTo('Settings');
  await holder.tap('Restore');
  await expect(holder.text('Goodthru Plus')).toBeVisible();
  await holder.tap('Refund');
  await expect(holder.control('Get Plus')).toBeVisible();
});
