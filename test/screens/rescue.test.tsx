import {screen} from '@testing-library/react-native';
import {
  doubleTap,
  hasControl,
  launch,
  launchWith,
  moneyAtRisk,
  pendingTitles,
  phone,
  rowAction,
  rows,
  shows,
  tap,
  type,
} from '../support/app';
import {disk} from '../support/disk';
import {region} from '../support/region';
import {rescuedTicket, ticket, tickets} from '../support/tickets';

const KEEP = /^Confirm and keep/;

async function enterUsed(amount, row = 'Gift card') {
  await rowAction(row, 'rescue');
  await type({'Amount used': amount});
}

test('field case 24: using 40 of 50 and keeping the rest', async () => {
  await launchWith([ticket({inDays: 0})]);
  await enterUsed('40');
  await doubleTap('Confirm and keep $10');
  await tap('Done');
  expect(hasControl('Rescued $40')).toBe(true);
  expect(moneyAtRisk()).toBe('$10');
  expect(rows()).toEqual(['Gift card, $10, Today']);
  expect(pendingTitles()).toEqual(['$10 gift card expires today']);
});

test.each(['4.65', '4,65'])(
  'field case 7: in France, %s used is 465 cents',
  async used => {
    region.locale = 'fr-FR';
    await launchWith([ticket({amountMinor: 1000, currency: 'EUR'})]);
    await enterUsed(used);
    await tap('Confirm and close');
    expect(disk.items()).toMatchObject([{rescuedAmountMinor: 465}]);
  },
);

test('an FSA spent in twelve parts adds up, with the free places all taken', async () => {
  await launchWith([
    ...tickets(2),
    ticket({title: 'FSA', amountMinor: 120012}),
  ]);
  for (let month = 1; month < 12; month++) {
    await enterUsed('100.01', 'FSA');
    await tap(KEEP, 'Done');
  }
  await rowAction('FSA, $100.01', 'rescue');
  await tap('Confirm', 'Done');
  expect(hasControl('Rescued $1,200')).toBe(true);
  expect(rows()).toHaveLength(2);
});

test.each([
  ['50.01', 'That’s more than the $50 on this ticket.'],
  ['0', 'The amount must be more than 0.'],
  ['', 'Enter an amount.'],
])('"%s" used is refused', async (used, message) => {
  await launchWith([ticket()]);
  await enterUsed(used);
  await tap('Confirm');
  expect(shows(message)).toBe(true);
  expect(disk.items()).toMatchObject([{status: 'active'}]);
});

test('a kill between the two halves of a split neither loses nor doubles money', async () => {
  const item = ticket();
  await launchWith([item]);
  await enterUsed('40');
  disk.beforeWrite = async key =>
    key.endsWith(item.id) && new Promise(() => {});
  await tap(KEEP);
  disk.mend();
  await launch();
  expect(hasControl('Rescued $40')).toBe(true);
  expect(moneyAtRisk()).toBe('$10');
});

test('a rescue that cannot be saved says so and shows no card', async () => {
  await launchWith([ticket()]);
  disk.fill();
  await enterUsed('40');
  await tap(KEEP);
  expect(shows(/^Couldn’t save/)).toBe(true);
  await tap('Cancel');
  expect(moneyAtRisk()).toBe('$50');
});

describe('undo', () => {
  test.each([KEEP, 'Confirm and close'])(
    'on the spot after %s restores the ticket, even past the limit',
    async button => {
      await launchWith(tickets(4));
      await enterUsed('40', 'Ticket 1');
      await tap(button, 'Undo rescue');
      expect(moneyAtRisk()).toBe('$200');
      expect(hasControl('Rescued $0')).toBe(true);
      expect(disk.items()).toHaveLength(4);
      expect(phone.tray.pending()).toHaveLength(16);
    },
  );

  test('of an earlier part keeps a date that was corrected since', async () => {
    await launchWith([ticket()]);
    await enterUsed('30');
    await tap(KEEP, 'Done', 'Gift card', 'Edit', '30 days', 'Save');
    await tap('Mark Rescued', 'Confirm', 'Done', 'Rescued $50');
    await tap('Gift card, $30', 'Undo rescue', 'Undo rescue', 'Back');
    expect(rows()).toEqual(['Gift card, $30, 30 days']);
  });

  test('of an old rescue whose date has gone by brings no ticket back', async () => {
    await launchWith([rescuedTicket({inDays: -1})]);
    await tap('Rescued $40', 'Gift card', 'Undo rescue');
    expect(shows(/won’t return to your Ledger/)).toBe(true);
    await tap('Undo rescue', 'Back');
    expect(shows('Nothing tracked yet')).toBe(true);
  });
});

test('the Rescued total lists rescues newest first, and no expired money', async () => {
  await launchWith([
    rescuedTicket({title: 'Older', rescuedAt: '2026-12-24T17:00:00.000Z'}),
    // Still February 27 in New York.
    rescuedTicket({
      title: 'Newer',
      rescuedAt: '2027-02-28T03:00:00.000Z',
      currency: 'EUR',
    }),
    ticket({status: 'expired', inDays: -3}),
  ]);
  await tap('Rescued $84');
  const listed = screen
    .getAllByRole('button', {name: /[$€]/})
    .map(row => row.props.accessibilityLabel);
  expect(listed).toEqual(['Newer, €40, Feb 27', 'Older, $40, Dec 24, 2026']);
});

test('sharing is silent when cancelled, and a failure can be retried', async () => {
  await launchWith([rescuedTicket()]);
  phone.files.sharePng
    .mockRejectedValueOnce(new Error('No app'))
    .mockResolvedValueOnce('cancelled');
  await tap('Rescued $40', 'Gift card', 'Share');
  expect(shows('Couldn’t share the card. Try again.')).toBe(true);

  await tap('Share');
  expect(phone.files.sharePng).toHaveBeenCalledTimes(2);
  expect(screen.queryByText(/couldn/i)).toBeNull();
});
