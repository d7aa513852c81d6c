import {screen} from '@testing-library/react-native';
import {
  addGiftCard,
  chooseCurrency,
  goTo,
  hasControl,
  launch,
  launchWith,
  leaveAndReturn,
  moneyAtRisk,
  phone,
  rowAction,
  rows,
  shows,
  tap,
  type,
  wait,
} from '../support/app';
import {disk} from '../support/disk';
import {region} from '../support/region';
import {RATES} from '../support/TestPhone';
import {ticket, tickets} from '../support/tickets';

test('rows go by days left, then by converted value', async () => {
  await launchWith([
    ticket({title: 'Later', inDays: 23}),
    ticket({title: 'Yen', inDays: 1, amountMinor: 6000, currency: 'JPY'}),
    ticket({title: 'Dollars', inDays: 1}),
    ticket({title: 'Euros', inDays: 1, amountMinor: 4800, currency: 'EUR'}),
    ticket({title: 'Now', inDays: 0, amountMinor: 150}),
  ]);
  expect(rows()).toEqual([
    'Now, $1.50, Today',
    'Euros, €48, 1 day',
    'Dollars, $50, 1 day',
    'Yen, ¥6,000, 1 day',
    'Later, $50, 23 days',
  ]);
});

test('the urgency bar shares the total out at 7 and 30 days', async () => {
  await launchWith([7, 8, 30, 31].map(inDays => ticket({inDays})));
  expect(
    screen.getByRole('img', {
      name: 'Within 7 days: 25%, Within 30 days: 50%, Later: 25%',
    }),
  ).toBeOnTheScreen();
});

test.each([
  ['2027-03-14', '2027-03-15'],
  ['2027-11-07', '2027-11-08'],
])(
  'field case 3: on %s, when clocks change, the next day is 1 day off',
  async (today, expiresOn) => {
    phone.setClock(today, '00:30');
    await launchWith([ticket({expiresOn})]);
    expect(rows()).toEqual(['Gift card, $50, 1 day']);
  },
);

test('field case 4: an open Ledger rolls over at midnight', async () => {
  phone.setClock('2027-03-01', '23:59');
  await launchWith([
    ticket({inDays: 0}),
    ticket({inDays: 1, amountMinor: 2000}),
  ]);
  await wait(2 * 60_000);
  expect(rows()).toEqual(['Gift card, $20, Today']);
  expect(moneyAtRisk()).toBe('$20');
});

test('a ticket that is open at midnight gives way to the Ledger', async () => {
  phone.setClock('2027-03-01', '23:59');
  await launchWith([ticket({inDays: 0})]);
  await tap('Gift card');
  await wait(2 * 60_000);
  expect(shows('Nothing tracked yet')).toBe(true);
});

test('field case 5: a wrong clock costs no ticket, reminder or rate refresh', async () => {
  phone.setClock('2035-01-01');
  await launchWith([ticket({expiresOn: '2027-06-01'})]);
  expect(rows()).toEqual([]);

  phone.setClock('2027-03-01');
  await launch();
  expect(rows()).toEqual(['Gift card, $50, 92 days']);
  expect(disk.items()).toMatchObject([{status: 'active'}]);
  expect(phone.tray.pending()).toHaveLength(4);
  expect(phone.fetchRates).toHaveBeenCalledTimes(2);
});

describe('conversion', () => {
  test('field case 12: 5 USD is exactly 7.50 AUD, shown as 8', async () => {
    await launchWith([ticket({amountMinor: 500})]);
    await goTo('Settings');
    await chooseCurrency('AUD', 'Home currency');
    await goTo('Ledger');
    expect(moneyAtRisk()).toBe('A$8');
  });

  test('field case 13: a ticket without a rate counts as 0, with a footnote', async () => {
    await launchWith([
      ticket({amountMinor: 5500, currency: 'RON'}),
      ticket({amountMinor: 1000}),
    ]);
    expect(moneyAtRisk()).toBe('$10');
    expect(shows('Some items not converted')).toBe(true);
    expect(rows()[1]).toMatch(/RON\s55/);
  });

  test('the home currency needs no rate', async () => {
    phone.fetchRates.mockReturnValue(new Promise(() => {}));
    await launchWith([ticket()]);
    expect(moneyAtRisk()).toBe('$50');
    expect(shows('Some items not converted')).toBe(false);
  });

  test('rates are asked for once a day', async () => {
    await launchWith([]);
    await leaveAndReturn(() => phone.setClock('2027-03-02', '07:00'));
    await launch();
    expect(phone.fetchRates).toHaveBeenCalledTimes(1);
    await leaveAndReturn(() => phone.setClock('2027-03-02', '08:01'));
    expect(phone.fetchRates).toHaveBeenCalledTimes(2);
  });

  test('a newer bundled table replaces the cache at once', async () => {
    await launchWith([ticket({amountMinor: 10000, currency: 'EUR'})]);
    const newer = {asOf: '2027-03-01', perEuro: {...RATES.perEuro, USD: 1.25}};
    await launch({rateSource: {asOf: newer.asOf, fetch: async () => newer}});
    expect(moneyAtRisk()).toBe('$125');
  });
});

test("Latin America's numbers are not written as Spain's", async () => {
  region.locale = 'es-UN';
  await launchWith([ticket({amountMinor: 1234550})]);
  expect(rows()[0]).toContain('12,345.50');
});

describe('search', () => {
  beforeEach(async () => {
    await launchWith([
      ticket({title: 'Crème brûlée class', inDays: 1}),
      ticket({title: 'Voucher', merchant: 'CAFÉ Søren', note: 'From Zoë'}),
    ]);
    await tap('Search');
  });

  test.each([
    ['CREME', 'Crème brûlée class'],
    ['soren cafe', 'Voucher'],
    [' zoe ', 'Voucher'],
  ])('"%s" finds %s and leaves the total alone', async (Search, title) => {
    await type({Search});
    expect(rows().map(row => row.split(',')[0])).toEqual([title]);
    expect(moneyAtRisk()).toBe('$100');
  });

  test('takes a pattern as plain text', async () => {
    await type({Search: '.*('});
    expect(shows('No tickets match')).toBe(true);
  });

  test('does not hide a ticket that was just added', async () => {
    await type({Search: 'zoe'});
    await addGiftCard('5', '2027-03-11');
    expect(rows()).toHaveLength(3);
  });
});

describe('deleting from a row', () => {
  test('takes its reminders along, and Undo brings both back, even past the limit', async () => {
    const items = tickets(4);
    await launchWith(items);
    await rowAction('Ticket 4', 'delete');
    expect(disk.items()).toHaveLength(3);
    expect(phone.tray.pending()).toHaveLength(12);

    await tap('Undo');
    expect(disk.items()).toEqual(items);
    expect(phone.tray.pending()).toHaveLength(16);
  });

  test('keeps each Undo through later deletes and saves', async () => {
    await launchWith(tickets(2));
    await rowAction('Ticket 1', 'delete');
    await rowAction('Ticket 2', 'delete');
    await addGiftCard('5', '2027-03-11');
    expect(screen.getAllByRole('button', {name: 'Undo'})).toHaveLength(2);
    await wait(10_000);
    expect(hasControl('Undo')).toBe(false);
  });

  test('offers Undo again when it could not be saved', async () => {
    await launchWith([ticket()]);
    await rowAction('Gift card', 'delete');
    disk.fill();
    await tap('Undo');
    expect(rows()).toEqual([]);
    disk.mend();
    await tap('Undo');
    expect(rows()).toHaveLength(1);
    expect(hasControl('Undo')).toBe(false);
  });
});
