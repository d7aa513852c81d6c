import {screen} from '@testing-library/react-native';
import {
  addGiftCard,
  chooseCurrency,
  doubleTap,
  field,
  hasControl,
  launchWith,
  meanwhile,
  moneyAtRisk,
  phone,
  pick,
  rows,
  shows,
  tap,
  type,
  wait,
} from '../support/app';
import {disk} from '../support/disk';
import {region} from '../support/region';
import {ticket} from '../support/tickets';

const saveAgain = () => tap('Gift card', 'Edit', 'Save');

async function startGiftCard(Amount, currency?) {
  await launchWith([]);
  await tap('Gift card', '30 days');
  if (currency) {
    await chooseCurrency(currency);
  }
  await type({Amount});
}

test('a gift card takes four taps and the amount', async () => {
  await launchWith([]);
  await tap('Add ticket', 'Gift card');
  await type({Amount: '25'});
  await tap('1 year', 'Save');
  expect(disk.items()).toMatchObject([
    {
      kind: 'gift_card',
      amountMinor: 2500,
      currency: 'USD',
      expiresOn: '2028-03-01',
    },
  ]);
});

describe('dates', () => {
  test.each([
    [
      1,
      'America/Los_Angeles',
      '08:00',
      '2027-03-14',
      'Sun, Mar 14, 2027',
      '13 days',
    ],
    [2, 'Asia/Kolkata', '00:30', '2027-03-21', 'Sun, Mar 21, 2027', '20 days'],
    [
      2,
      'Pacific/Honolulu',
      '23:30',
      '2027-03-21',
      'Sun, Mar 21, 2027',
      '20 days',
    ],
  ])(
    'field case %d: a day picked in %s at %s stays that day',
    async (_, zone, time, expiresOn, ...texts) => {
      region.zone = zone;
      phone.setClock('2027-03-01', time);
      await launchWith([]);
      await addGiftCard('50', expiresOn);
      await saveAgain();
      expect(disk.items()).toMatchObject([{expiresOn}]);
      expect(texts.filter(shows)).toEqual(texts);
    },
  );

  test('an FSA offers the next Dec 31 and Mar 15, and a flight credit guesses nothing', async () => {
    await launchWith([]);
    await tap('Flight credit');
    expect(hasControl(/days|year/)).toBe(false);
    expect(shows(/^Often 12 months/)).toBe(true);
    await tap('Back', 'FSA balance', 'Mar 15');
    expect(hasControl('Expiry date, Mar 15, 2027')).toBe(true);
    await tap('Dec 31');
    expect(hasControl('Expiry date, Dec 31, 2027')).toBe(true);
  });

  test("a return's date follows its window, or is set directly", async () => {
    await launchWith([]);
    await tap('Return window');
    await pick('Purchase date', '2027-02-19');
    await type({Amount: '129', 'Window (days)': '14'});
    expect(hasControl('Expiry date, Mar 5, 2027')).toBe(true);

    await pick('Expiry date', '2027-04-01');
    expect(field('Window (days)')).toHaveDisplayValue('');
    await tap('Save');
    expect(disk.items()[0].expiresOn).toBe('2027-04-01');
    expect(disk.items()[0]).not.toHaveProperty('purchaseDate');
  });

  test.each([
    ['0', /from 1 to 365/],
    ['366', /from 1 to 365/],
    ['14.5', /from 1 to 365/],
    ['5', /must be today or later/],
  ])(
    'a window of %s days from ten days ago is refused',
    async (days, message) => {
      await launchWith([]);
      await tap('Return window');
      await pick('Purchase date', '2027-02-19');
      await type({Amount: '129', 'Window (days)': days});
      await tap('Save');
      expect(shows(message)).toBe(true);
      expect(disk.items()).toEqual([]);
    },
  );

  test('a date that midnight overtook while the form was open is refused', async () => {
    phone.setClock('2027-03-01', '23:59');
    await startGiftCard('50');
    await pick('Expiry date', '2027-03-01');
    await wait(2 * 60_000);
    await tap('Save');
    expect(shows('The expiry date must be today or later.')).toBe(true);
  });
});

describe('amounts', () => {
  test.each(['١٢٫٥٠', '۱۲٫۵۰', '१२.५०'])(
    'field case 9: %s is 12.50, also when saved again',
    async typed => {
      region.locale = 'ar-EG';
      await launchWith([]);
      await addGiftCard(typed, '2027-03-21');
      await saveAgain();
      expect(disk.items()).toMatchObject([
        {amountMinor: 1250, expiresOn: '2027-03-21'},
      ]);
    },
  );

  test('field case 10: dinars keep three decimals in the row, the form and the card', async () => {
    await startGiftCard('12.345', 'JOD');
    await tap('Save');
    expect(disk.items()).toMatchObject([{amountMinor: 12345}]);
    await tap(/JOD\s12\.345/, 'Edit');
    expect(field('Amount')).toHaveDisplayValue('12.345');
    await tap('Back', 'Mark Rescued', 'Confirm');
    expect(
      screen.getByRole('img', {name: /^Rescued, JOD\s12\.345$/}),
    ).toBeOnTheScreen();
  });

  test('field case 11: yen have no decimals', async () => {
    await startGiftCard('5000.50', 'JPY');
    await tap('Save');
    expect(shows('JPY amounts have no decimals.')).toBe(true);
    await type({Amount: '5000'});
    await tap('Save');
    expect(rows()).toEqual(['Gift card, ¥5,000, 30 days']);
    expect(moneyAtRisk()).toBe('$34');
  });

  test("the currency starts as the phone's, which also heads the list", async () => {
    region.currencies = ['XXX', 'CHF'];
    await startGiftCard('50');
    await tap('Currency, CHF');
    const [first] = screen.getAllByRole('button', {name: /^[A-Z]{3}, /});
    expect(first).toHaveAccessibleName('CHF, Swiss Franc');
  });
});

describe('saving', () => {
  test('every error shows at once, and goes when its field is mended', async () => {
    await launchWith([]);
    await tap('Add ticket', 'Other');
    await type({Amount: '0', Merchant: 'x'.repeat(61)});
    await tap('Save');
    const errors = () =>
      screen.getAllByRole('alert').map(alert => alert.props.children);
    expect(errors()).toEqual([
      'The amount must be more than 0.',
      'Choose the expiry date.',
      'Enter a title.',
      'Use at most 60 characters.',
    ]);
    await type({Amount: '1', Title: 'Rebate', Merchant: '🎁'.repeat(60)});
    expect(errors()).toEqual(['Choose the expiry date.']);
  });

  test('field case 19: a double tap, an edit and two quick returns leave one ticket and four reminders', async () => {
    await startGiftCard('50');
    await pick('Expiry date', '2027-04-10');
    await doubleTap('Save');
    await tap('Gift card', 'Edit');
    await type({Note: 'Edited'});
    await tap('Save');
    await meanwhile(() =>
      [false, true, false, true].forEach(inFront => phone.setInFront(inFront)),
    );
    expect(disk.items()).toMatchObject([{note: 'Edited'}]);
    expect(phone.tray.pending()).toHaveLength(4);
  });

  test('a failure says so and keeps the form filled', async () => {
    await startGiftCard('50');
    disk.fill();
    await tap('Save');
    expect(shows(/^Couldn’t save/)).toBe(true);
    expect(field('Amount')).toHaveDisplayValue('50');
    expect(phone.tray.pending()).toEqual([]);

    disk.mend();
    await tap('Save');
    expect(rows()).toEqual(['Gift card, $50, 30 days']);
  });

  test('an edit can clear a field', async () => {
    await launchWith([ticket({merchant: 'Alder Books'})]);
    await tap('Gift card', 'Edit');
    await type({Merchant: ' '});
    await tap('Save');
    expect(disk.items()[0]).not.toHaveProperty('merchant');
  });

  test('leaving a changed form asks first', async () => {
    await startGiftCard('50');
    await tap('Back', 'Keep editing');
    expect(field('Amount')).toHaveDisplayValue('50');
    await tap('Back', 'Discard');
    expect(shows('Nothing tracked yet')).toBe(true);
  });
});
