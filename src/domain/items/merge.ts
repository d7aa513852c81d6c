import type {Day} from '../days';
import {compareText} from '../text';
import {
  isRescued,
  originOf,
  withStatusOn,
  type Item,
  type ItemChange,
  type ItemsById,
} from './item';

export interface Merge extends ItemChange {
  /** Tickets whose day has passed are in none of the counts. */
  counts: {active: number; rescued: number; updated: number; undone: number};
}

function lastEdits(items: Iterable<Item>): Map<string, string> {
  const edits = new Map<string, string>();
  for (const item of items) {
    if (item.updatedAt > (edits.get(originOf(item)) ?? '')) {
      edits.set(originOf(item), item.updatedAt);
    }
  }
  return edits;
}

/** By ticket, the money in those of our parts that the backup knows nothing of. */
function usedSinceBackup(parts: readonly Item[]): Map<string, number> {
  const used = new Map<string, number>();
  for (const part of parts) {
    used.set(
      originOf(part),
      (used.get(originOf(part)) ?? 0) + part.amountMinor,
    );
  }
  return used;
}

/**
 * What an import has to change: by id, with the newer edit winning. A ticket and
 * the parts used from it win or lose together, or their money would count twice.
 */
export function mergeItems(
  own: ItemsById,
  incoming: readonly Item[],
  today: Day,
): Merge {
  const ours = lastEdits(own.values());
  const theirs = lastEdits(incoming);
  /** Above 0 where the backup is newer. */
  const lead = (item: Item): number =>
    compareText(
      theirs.get(originOf(item)) ?? '',
      ours.get(originOf(item)) ?? '',
    );

  const isNews = (item: Item): boolean => {
    const held = own.get(item.id);
    return lead(item) >= 0
      ? held?.updatedAt !== item.updatedAt
      : !held && !item.splitFrom;
  };
  const incomingIds = new Set(incoming.map(item => item.id));
  const onlyOurs = [...own.values()].filter(
    item => item.splitFrom && !incomingIds.has(item.id),
  );
  const remove = onlyOurs.filter(part => lead(part) > 0).map(part => part.id);

  // A ticket that was partly used and then deleted comes back as what was left of it.
  const used = usedSinceBackup(onlyOurs.filter(part => lead(part) < 0));
  const lessUsed = (item: Item): Item =>
    used.has(item.id) && !isRescued(item)
      ? {...item, amountMinor: item.amountMinor - (used.get(item.id) ?? 0)}
      : item;
  const put = incoming
    .filter(isNews)
    .map(item => withStatusOn(lessUsed(item), today))
    .filter(item => item.amountMinor > 0);

  const counts = {active: 0, rescued: 0, updated: 0, undone: remove.length};
  for (const {id, status} of put) {
    if (status !== 'expired') {
      counts[own.has(id) ? 'updated' : status] += 1;
    }
  }
  return {put, remove, counts};
}
