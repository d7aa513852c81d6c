import Clipboard from '@react-native-clipboard/clipboard';
import {
  field,
  hasControl,
  launchWith,
  pick,
  press,
  rows,
  shows,
  tap,
  type,
} from '../support/app';
import {disk} from '../support/disk';
import {region} from '../support/region';

const EMAIL = `From: Northwind Air <trips@example.com>
Subject: Your flight was cancelled

You paid $486.20 on December 2, 2026. After fees, your flight credit of $300.00 is valid until April 10, 2027.`;

async function extractFrom(text) {
  await launchWith([]);
  await tap('Paste email');
  await type({'Email text': text});
  await tap('Extract');
}

test('the clipboard is read only on Paste, and the email becomes a ticket without being kept', async () => {
  Clipboard.getString.mockClear().mockResolvedValue(EMAIL);
  await launchWith([]);
  await tap('Paste email');
  expect(Clipboard.getString).not.toHaveBeenCalled();

  await tap('Paste', 'Extract', 'Use these details', 'Save');
  expect(rows()).toEqual(['Flight credit, Northwind Air, $300, 40 days']);
  expect([...disk.values.values()].join()).not.toContain('486.20');
});

test.each(['', 'null'])(
  'a clipboard that gives "%s" counts as empty',
  async text => {
    Clipboard.getString.mockResolvedValue(text);
    await extractFrom(EMAIL);
    await tap('Paste');
    expect(shows(/^Nothing to paste/)).toBe(true);
    expect(field('Email text').props.value).toBe(EMAIL);
  },
);

test('each chip can be changed, to another find or to something else', async () => {
  await extractFrom(EMAIL);
  await tap(
    'Amount',
    /^486\.20 USD, .*You paid/,
    'Kind',
    'Store credit',
    'Expiry date',
  );
  await pick('Choose another date', '2027-03-11');
  await tap('Merchant');
  await type({Merchant: 'Coastline'});
  await tap('Done', 'Use these details', 'Save');
  expect(rows()).toEqual(['Store credit, Coastline, $486.20, 10 days']);
});

test.each([
  ['en-US', '2027-04-12', '2027-12-04'],
  ['en-GB', '2027-12-04', '2027-04-12'],
])(
  'field case 6: in %s, 04/12/2027 is %s, with %s on offer',
  async (locale, first, other) => {
    region.locale = locale;
    await extractFrom('Credit $20 expires 04/12/2027');
    await tap(`Expiry date, ${first}`, new RegExp(`^${other}`));
    expect(hasControl(`Expiry date, ${other}`)).toBe(true);
  },
);

test('field case 25: a card that never expires gets no date, and the form asks for one', async () => {
  await extractFrom(
    'Your $25 gift card balance never expires. Sale ends March 31, 2027.',
  );
  await tap('Use these details', 'Save');
  expect(field('Amount')).toHaveDisplayValue('25.00');
  expect(shows('Choose the expiry date.')).toBe(true);
});

test('a date that is not ahead shows on its chip and stays out of the form', async () => {
  await extractFrom(
    'Your travel credit of $300.00 is valid until March 14, 2026',
  );
  expect(hasControl('Expiry date, 2026-03-14')).toBe(true);
  expect(shows(/not ahead of today/)).toBe(true);
  await tap('Use these details');
  expect(hasControl('Expiry date, Choose a date')).toBe(true);
});

test.each([
  ['is valid until 10/04/2027', '2027-10-04', '2027-04-10'],
  ['is valid thru 05/31', '2031-05-31', '2027-05-31'],
  ['must be used before May 1, 2027', '2027-05-01', '2027-04-30'],
  ['expires at 12:00 AM on May 1, 2027', '2027-04-30', '2027-05-01'],
])(
  '"%s" is said to read two ways, until the holder chooses',
  async (words, first, other) => {
    await extractFrom(`Your $20 store credit ${words}.`);
    expect(shows(/read two ways/)).toBe(true);
    await tap(`Expiry date, ${first}`, new RegExp(`^${other}`));
    expect(shows(/read two ways/)).toBe(false);
  },
);

test('a window added to a pasted return asks for the purchase date', async () => {
  await extractFrom('Your order total is $80. Return by April 20, 2027.');
  await tap('Use these details', '14 days', 'Save');
  expect(shows(/^Choose the purchase date/)).toBe(true);
});

test('a date counted from today says so', async () => {
  await extractFrom('Your $20 store credit expires in 30 days.');
  expect(hasControl('Expiry date, 2027-03-31')).toBe(true);
  expect(shows(/counted from today/)).toBe(true);
});

test('when nothing is found the form opens empty, with a message', async () => {
  await extractFrom('Thanks for your note.');
  expect(shows("Couldn't find an amount or date — enter them below")).toBe(
    true,
  );
  expect(field('Amount')).toHaveDisplayValue('');
});

test('text saved as a note is cut to 2,000 characters, with a warning', async () => {
  const text = `${EMAIL}\n${'🎁'.repeat(2000)}`;
  await extractFrom(text);
  await press('Save text as note', 'checkbox');
  expect(shows(/^Only the first 2,000 characters/)).toBe(true);
  await tap('Use these details', 'Save');
  expect(disk.items()[0].note).toBe([...text].slice(0, 2000).join(''));
});

test('text over 200,000 characters is refused, with the reason', async () => {
  await extractFrom('$'.repeat(200_001));
  expect(shows(/over 200,000 characters/)).toBe(true);
});
