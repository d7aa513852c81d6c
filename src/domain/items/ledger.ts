import {addDays, type Day} from '../days';
import {memoize} from '../memoize';
import {roughRate, totalIn, type PerEuro, type Total} from '../money/rates';
import {compareText} from '../text';
import type {Item} from './item';

export const URGENT_DAYS = 7;

const SOON_DAYS = 30;

export const URGENCIES = ['week', 'month', 'later'] as const;

export type Urgency = (typeof URGENCIES)[number];

export interface Ledger {
  /** Soonest first, then the most valuable. */
  items: Item[];
  atRisk: Total;
  /** Rough worth at home, for drawing the bar. */
  worthByUrgency: Record<Urgency, number>;
}

export function ledgerOf(
  active: readonly Item[],
  today: Day,
  home: string,
  perEuro: PerEuro,
): Ledger {
  const rateOf = memoize((currency: string) =>
    roughRate(currency, home, perEuro),
  );
  const valued = active.map(item => ({
    item,
    worth: item.amountMinor * rateOf(item.currency),
  }));
  valued.sort(
    (a, b) =>
      compareText(a.item.expiresOn, b.item.expiresOn) ||
      b.worth - a.worth ||
      b.item.amountMinor - a.item.amountMinor ||
      compareText(a.item.id, b.item.id),
  );

  const weekEnd = addDays(today, URGENT_DAYS);
  const monthEnd = addDays(today, SOON_DAYS);
  const urgencyOf = (day: Day): Urgency => {
    if (day <= weekEnd) {
      return 'week';
    }
    return day <= monthEnd ? 'month' : 'later';
  };
  const worthByUrgency = {week: 0, month: 0, later: 0};
  for (const {item, worth} of valued) {
    worthByUrgency[urgencyOf(item.expiresOn)] += worth;
  }
  return {
    items: valued.map(({item}) => item),
    atRisk: totalIn(active, home, perEuro),
    worthByUrgency,
  };
}
