import {screen} from '@testing-library/react-native';
import {
  addGiftCard,
  field,
  goTo,
  hasControl,
  launch,
  launchWith,
  moneyAtRisk,
  phone,
  pick,
  rowAction,
  rows,
  shows,
  tap,
  type,
} from '../support/app';
import {disk} from '../support/disk';
import {ticket, tickets} from '../support/tickets';

test('check 1: a fresh install shows the empty state and nothing at risk', async () => {
  await launch();
  await tap('Next', 'Next', 'Allow notifications');
  expect(shows('Nothing tracked yet')).toBe(true);
  expect(moneyAtRisk()).toBe('$0');
});

test('check 2: a $50 gift card due in 10 days gives a row, the total and three reminders', async () => {
  await launchWith([]);
  await addGiftCard('50', '2027-03-11');
  expect(rows()).toEqual(['Gift card, $50, 10 days']);
  expect(moneyAtRisk()).toBe('$50');

  await tap('Gift card');
  const listed = [
    '30 days before',
    '7 days before',
    '1 day before',
    'On the day',
  ].map(shows);
  expect(listed).toEqual([false, true, true, true]);
  expect(
    phone.tray.pending().map(({fireAt}) => new Date(fireAt).toISOString()),
  ).toEqual([
    '2027-03-04T14:00:00.000Z',
    '2027-03-10T14:00:00.000Z',
    '2027-03-11T14:00:00.000Z',
  ]);
});

test('check 3: with three tickets, "+" opens the Paywall and no form', async () => {
  await launchWith(tickets(3));
  await tap('Add ticket');
  expect(hasControl('Unlock')).toBe(true);
  expect(shows('Add a ticket')).toBe(false);
});

test('check 4: rescuing one of the three lets "+" open Add', async () => {
  await launchWith(tickets(3));
  await rowAction('Ticket 1', 'rescue');
  await tap('Confirm', 'Done', 'Add ticket');
  expect(shows('Add a ticket')).toBe(true);
  expect(shows('2 of 3 in use')).toBe(true);
});

test('check 5: a pasted credit gives chips for 300.00 USD and 2026-03-14', async () => {
  phone.setClock('2026-01-15');
  await launchWith([]);
  await tap('Paste email');
  await type({
    'Email text': 'Your travel credit of $300.00 is valid until March 14, 2026',
  });
  await tap('Extract');
  expect(
    ['Amount, 300.00', 'Currency, USD', 'Expiry date, 2026-03-14'].map(
      hasControl,
    ),
  ).toEqual([true, true, true]);

  await tap('Use these details');
  expect(field('Amount')).toHaveDisplayValue('300.00');
  expect(hasControl('Expiry date, Mar 14, 2026')).toBe(true);
});

test('check 6: a purchase 10 days ago with a 30-day window is due in 20 days', async () => {
  await launchWith([]);
  await tap('Return window');
  await type({Amount: '129', 'Window (days)': '30'});
  await pick('Purchase date', '2027-02-19');
  expect(hasControl('Expiry date, Mar 21, 2027')).toBe(true);
  await tap('Save');
  expect(rows()).toEqual(['Return window, $129, 20 days']);
});

test('check 7: a ticket that was due yesterday is gone without a word', async () => {
  await launchWith([
    ticket({title: 'Voucher', inDays: 0}),
    ticket({amountMinor: 2000}),
  ]);
  expect(moneyAtRisk()).toBe('$70');
  phone.setClock('2027-03-02');
  await launch();
  expect(rows()).toEqual(['Gift card, $20, 39 days']);
  expect(moneyAtRisk()).toBe('$20');
  expect(shows(/voucher|expired|lost|missed|wasted/i)).toBe(false);
  expect(disk.items().map(({status}) => status)).toEqual(['expired', 'active']);
});

test('check 8: rescuing 40 of 50 cancels reminders and shows a card without the reference', async () => {
  await launchWith([
    ticket({
      merchant: 'Alder Books',
      reference: 'SECRET-4K7Q',
      note: 'PIN 9981',
    }),
  ]);
  expect(phone.tray.pending()).toHaveLength(4);
  await tap('Gift card', 'Mark Rescued');
  await type({'Amount used': '40'});
  await tap('Confirm and close');

  expect(phone.tray.pending()).toEqual([]);
  expect(screen.getByRole('img', {name: /^Rescued/})).toHaveTextContent(
    'Rescued$40Alder BooksGoodthru',
  );
  await tap('Done');
  expect(hasControl('Rescued $40')).toBe(true);
  expect(moneyAtRisk()).toBe('$0');
});

test('check 9: with notifications denied the ticket saves and the banner shows', async () => {
  phone.tray.setPermission('denied');
  await launchWith([]);
  await addGiftCard('50', '2027-03-11');
  expect(disk.items()).toHaveLength(1);
  expect(shows('Reminders are off')).toBe(true);
  await tap('Open settings');
  expect(phone.systemSettings.openNotifications).toHaveBeenCalledTimes(1);
});

test('check 10: offline, the total is converted with cached rates and no error shows', async () => {
  await launchWith([ticket({amountMinor: 10000, currency: 'EUR'}), ticket()]);
  phone.isOffline = true;
  phone.fetchRates.mockRejectedValue(new Error('offline'));
  phone.setClock('2027-03-05');
  await launch();
  expect(phone.fetchRates).toHaveBeenCalledTimes(2);
  expect(moneyAtRisk()).toBe('$160');
  expect(shows(/not converted|couldn|connection/i)).toBe(false);
});

test('check 11: after a reinstall, Restore removes the limit', async () => {
  await launchWith(tickets(3));
  await tap('Add ticket', 'Unlock');
  disk.reset();
  phone.store.state.setState({isOnPhone: false});

  await launchWith(tickets(3));
  await goTo('Settings');
  expect(shows('3 of 3 free tickets in use')).toBe(true);
  await tap('Restore');
  await addGiftCard('50', '2027-03-11');
  expect(rows()).toHaveLength(4);
});

test('check 12: offline, Unclaimed shows its list and warning, and a tap says "No connection"', async () => {
  phone.isOffline = true;
  await launchWith([]);
  await goTo('Unclaimed');
  expect(shows('Searching and claiming are free')).toBe(true);
  await tap('Wyoming');
  expect(shows('No connection')).toBe(true);
  expect(screen.queryByTestId('site')).toBeNull();
});
