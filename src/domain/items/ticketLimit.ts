import type {Day} from '../days';
import {isActive, type Item, type ItemChange, type ItemsById} from './item';

export const FREE_TICKETS = 3;

/** Only growth is held back, so a holder who is over the limit can still edit and rescue. */
export function passesFreeLimit(
  items: ItemsById,
  {put, remove}: ItemChange,
  today: Day,
): boolean {
  const countActive = (some: (Item | undefined)[]): number =>
    some.filter(item => item && isActive(item, today)).length;
  const replaced = [...put.map(item => item.id), ...remove].map(id =>
    items.get(id),
  );
  const growth = countActive(put) - countActive(replaced);
  return growth > 0 && countActive([...items.values()]) + growth > FREE_TICKETS;
}
