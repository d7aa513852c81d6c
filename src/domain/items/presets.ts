import {addDays, addMonths, dayOf, dayParts, type Day} from '../days';
import type {Draft} from './draft';
import type {Kind} from './item';

export const QUICK_WINDOWS = [14, 30, 60, 90] as const;

const USUAL_WINDOW = 30;

const SPANS = {
  days30: (today: Day) => addDays(today, 30),
  days90: (today: Day) => addDays(today, 90),
  months6: (today: Day) => addMonths(today, 6),
  years1: (today: Day) => addMonths(today, 12),
  years5: (today: Day) => addMonths(today, 60),
};

export type Span = keyof typeof SPANS;

export interface QuickDate {
  day: Day;
  /** Absent for a fixed day of the year. */
  span?: Span;
}

const USUAL_SPANS: Span[] = ['days30', 'days90', 'months6', 'years1'];

function nextOccurrence(month: number, date: number, today: Day): QuickDate {
  const {year} = dayParts(today);
  const thisYear = dayOf(year, month, date);
  return {day: thisYear >= today ? thisYear : dayOf(year + 1, month, date)};
}

export function quickDatesFor(kind: Kind, today: Day): QuickDate[] {
  const fromToday = (span: Span): QuickDate => ({
    span,
    day: SPANS[span](today),
  });
  switch (kind) {
    case 'fsa':
      return [nextOccurrence(12, 31, today), nextOccurrence(3, 15, today)];
    case 'gift_card':
      return [...USUAL_SPANS, 'years5' as const].map(fromToday);
    case 'store_credit':
    case 'other':
      return USUAL_SPANS.map(fromToday);
    // These run from a purchase, so counting from today would give too late a date.
    case 'flight_credit':
    case 'return_window':
      return [];
  }
}

export const newDraft = (
  known: Partial<Draft> & Pick<Draft, 'kind' | 'title' | 'currency'>,
): Draft => ({
  amount: '',
  expiresOn: '',
  purchaseDate: '',
  windowDays:
    known.kind === 'return_window' && !known.expiresOn
      ? String(USUAL_WINDOW)
      : '',
  merchant: '',
  reference: '',
  note: '',
  ...known,
});
