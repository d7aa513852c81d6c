import type {Item} from '../items/item';
import type {Offset} from './reminder';

/** iOS holds 64, and notifee promises no more than 50 on Android. */
export const MAX_PENDING = 50;

const SOONEST_KEPT = 24;

export interface Claim {
  item: Item;
  offset: Offset;
  inDays: number;
}

/** Each ticket's 7-day warning, or else its next reminder, soonest first. */
function oneEach<Each extends Claim>(byTime: readonly Each[]): Each[] {
  const picks = new Map<Item, Each>();
  for (const claim of byTime) {
    if (claim.offset === 'd7' || !picks.has(claim.item)) {
      picks.set(claim.item, claim);
    }
  }
  return byTime.filter(claim => picks.get(claim.item) === claim);
}

/** Shares the phone's places out. When not all fit, one place is left over for the notice. */
export function sharePlaces<Each extends Claim>(
  claims: readonly Each[],
): {placed: Each[]; leftOut: Each[]} {
  const byTime = [...claims].sort((a, b) => a.inDays - b.inDays);
  if (byTime.length <= MAX_PENDING) {
    return {placed: byTime, leftOut: []};
  }
  const places = MAX_PENDING - 1;
  const soonest = byTime.slice(0, SOONEST_KEPT);
  const covered = new Set(soonest.map(claim => claim.item));
  const firstWarnings = oneEach(byTime).filter(
    claim => !covered.has(claim.item),
  );
  const ranked = new Set([
    ...soonest,
    ...firstWarnings.slice(0, places),
    ...byTime.slice(0, places),
  ]);
  const chosen = new Set([...ranked].slice(0, places));
  return {
    placed: [...chosen].sort((a, b) => a.inDays - b.inDays),
    leftOut: byTime.filter(claim => !chosen.has(claim)),
  };
}
