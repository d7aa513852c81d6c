import type {Day} from '../days';
import {isRescued, withStatusOn, type Item, type ItemsById} from './item';

export interface Merge {
  put: Item[];
  /** Tickets whose day has passed are in none of the counts. */
  counts: {active: number; rescued: number; updated: number};
}

/** What an import has to write: by id, with the newer edit winning. */
export function mergeItems(
  own: ItemsById,
  incoming: readonly Item[],
  today: Day,
): Merge {
  const editedHereSince = new Set(
    incoming
      .filter(item => (own.get(item.id)?.updatedAt ?? '') > item.updatedAt)
      .map(item => item.id),
  );
  const isNews = (item: Item): boolean => {
    const held = own.get(item.id);
    if (held) {
      return item.updatedAt > held.updatedAt;
    }
    // A used part whose rescue was undone here is back inside its ticket, and would count twice.
    return !(
      isRescued(item) &&
      item.splitFrom &&
      editedHereSince.has(item.splitFrom)
    );
  };

  const news = incoming.filter(isNews).map(item => withStatusOn(item, today));
  const counts = {active: 0, rescued: 0, updated: 0};
  for (const {id, status} of news) {
    if (status !== 'expired') {
      counts[own.has(id) ? 'updated' : status] += 1;
    }
  }
  // Rescues go first, so that an import cut off halfway cannot make one look undone.
  return {
    put: [...news.filter(isRescued), ...news.filter(item => !isRescued(item))],
    counts,
  };
}
