import Clipboard from '@react-native-clipboard/clipboard';
import {fireEvent, screen} from '@testing-library/react-native';
import {
  hasControl,
  launchWith,
  meanwhile,
  phone,
  shows,
  tap,
} from '../support/app';
import {disk} from '../support/disk';
import {ticket} from '../support/tickets';

async function openTicket(changes = {}) {
  await launchWith([ticket({title: 'Shoes', ...changes})]);
  await tap('Shoes');
}

test('shows every field and the countdown', async () => {
  await openTicket({
    kind: 'return_window',
    merchant: 'Fernhill Sports',
    purchaseDate: '2027-02-19',
    windowDays: 30,
    inDays: 20,
    note: '<b>Keep</b> the box',
  });
  const facts = [
    '$50',
    'Fernhill Sports',
    'Return window',
    'Sun, Mar 21, 2027',
    '20 days',
    'Feb 19, 2027',
    '30 days',
    '<b>Keep</b> the box',
  ];
  expect(facts.filter(shows)).toEqual(facts);
});

test('the reference code is masked until asked for, and is copied whole', async () => {
  await openTicket({reference: 'NW8821-4K7Q'});
  expect(shows('•••• •••• 4K7Q')).toBe(true);
  await tap('Copy reference code');
  expect(Clipboard.setString).toHaveBeenLastCalledWith('NW8821-4K7Q');
  expect(shows(/NW8821/)).toBe(false);
  await tap('Show reference code');
  expect(shows('NW8821-4K7Q')).toBe(true);
});

test('nothing shows of a short code or a long note, either of which may be a PIN', async () => {
  await openTicket({
    reference: '4821',
    note: 'PIN 4821\nEnjoy your card.\nAlder Books',
  });
  expect(shows(/4821/)).toBe(false);
  await tap('Show note');
  expect(shows(/^PIN 4821/)).toBe(true);
});

test('Delete asks first', async () => {
  await openTicket();
  await tap('Delete', 'Cancel');
  expect(disk.items()).toHaveLength(1);

  await tap('Delete', 'Delete');
  expect(disk.items()).toEqual([]);
  expect(phone.tray.pending()).toEqual([]);
  expect(shows('Nothing tracked yet')).toBe(true);
});

test("Android's Back closes a sheet and leaves the screen", async () => {
  await openTicket();
  await tap('Mark Rescued');
  await meanwhile(() => fireEvent(screen.getByTestId('sheet'), 'requestClose'));
  expect(hasControl('Edit')).toBe(true);
});
