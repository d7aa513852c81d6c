import {addDays, type Day} from '@domain/days';
import type {Item} from '@domain/items/item';
import {toTimestamp} from '@domain/schemas';

type Sample = Partial<Item> &
  Pick<Item, 'kind' | 'title' | 'amountMinor'> & {inDays: number};

// The merchants are made up.
const SAMPLES: Sample[] = [
  {
    kind: 'return_window',
    title: 'Running shoes',
    merchant: 'Fernhill Sports',
    amountMinor: 12900,
    inDays: 0,
    windowDays: 30,
  },
  {
    kind: 'gift_card',
    title: 'Gift card',
    merchant: 'Alder Books',
    amountMinor: 5000,
    inDays: 6,
    reference: '6006 4912 7730 2218',
  },
  {
    kind: 'store_credit',
    title: 'Store credit',
    merchant: 'Maison Verte',
    amountMinor: 10840,
    currency: 'EUR',
    inDays: 23,
  },
  {
    kind: 'flight_credit',
    title: 'Flight credit',
    merchant: 'Northwind Air',
    amountMinor: 30000,
    inDays: 66,
    reference: 'NW8821-4K7Q',
    note: 'Book by this date; travel can be later.',
  },
  {
    kind: 'fsa',
    title: 'FSA balance',
    merchant: 'Brightpath Benefits',
    amountMinor: 41200,
    inDays: 67,
  },
  {
    kind: 'flight_credit',
    title: 'Flight credit',
    merchant: 'Coastline Air',
    amountMinor: 64000,
    inDays: 120,
    status: 'rescued',
    rescuedAmountMinor: 64000,
  },
];

export const idNumbered = (serial: number): string =>
  `00000000-0000-4000-8000-${String(serial).padStart(12, '0')}`;

export function sampleTickets(today: Day, now: number): Item[] {
  const stamp = toTimestamp(now);
  return SAMPLES.map(({inDays, ...sample}, index) => ({
    id: idNumbered(index),
    currency: 'USD',
    status: 'active',
    expiresOn: addDays(today, inDays),
    purchaseDate: sample.windowDays
      ? addDays(today, inDays - sample.windowDays)
      : undefined,
    rescuedAt: sample.status === 'rescued' ? stamp : undefined,
    createdAt: stamp,
    updatedAt: stamp,
    ...sample,
  }));
}
