import {addDays} from '@domain/days';
import {startingSettings} from '@domain/settings';
import {idNumbered} from '../../dev/sampleTickets';
import {disk} from './disk';
import {TODAY} from './TestPhone';

const LAST_WEEK = '2027-02-22T12:00:00.000Z';

let serial = 0;

/** A $50 gift card, due in 40 days unless told otherwise. */
export const ticket = ({inDays = 40, ...changes} = {}) => ({
  id: idNumbered(++serial),
  kind: 'gift_card',
  title: 'Gift card',
  amountMinor: 5000,
  currency: 'USD',
  expiresOn: addDays(TODAY, inDays),
  status: 'active',
  createdAt: LAST_WEEK,
  updatedAt: LAST_WEEK,
  ...changes,
});

export const rescuedTicket = (changes = {}) =>
  ticket({
    status: 'rescued',
    rescuedAmountMinor: 4000,
    rescuedAt: LAST_WEEK,
    ...changes,
  });

export const tickets = (count: number, changesFor = (_index: number) => ({})) =>
  Array.from({length: count}, (_, index) =>
    ticket({title: `Ticket ${index + 1}`, ...changesFor(index)}),
  );

/** Puts an app that is past onboarding on the disk. */
export function storeOnDisk(items, settings = {}) {
  disk.values.set('goodthru:format', '1');
  disk.values.set(
    'goodthru:settings',
    JSON.stringify({
      ...startingSettings('USD', 'first-install'),
      onboarded: true,
      ...settings,
    }),
  );
  items.forEach(item =>
    disk.values.set(`goodthru:item:${item.id}`, JSON.stringify(item)),
  );
}
