import {addDays, addMonths, type Day} from '../../days';
import {allMatches} from '../text/allMatches';
import type {Passage} from '../text/passages';
import type {Span} from './mention';
import {numberInWordsBefore} from './numberWords';

/** A length of time, such as "90 days" or "one (1) year". */
export interface Period {
  months: number;
  days: number;
}

const UNITS: Record<string, Period> = {
  hour: {months: 0, days: 1 / 24},
  day: {months: 0, days: 1},
  night: {months: 0, days: 1},
  week: {months: 0, days: 7},
  fortnight: {months: 0, days: 14},
  month: {months: 1, days: 0},
  year: {months: 12, days: 0},
};
const HALF_MONTH_DAYS = 15;

// Business days are left out: they time the issuer's work, and depend on its holidays.
const PERIOD =
  /\b(?:(?<![\d.,]-?|\d to )(\d{1,3}(?:\.5)?)\)?[ -]?)?(?:(?:calendar|natural|consecutive|more|full) )?(hour|day|night(?=s? (?:\w+ )?trial)|week|fortnight|month|year)s?\b/gi;

export const findPeriods = ({text}: Passage): Span<Period>[] =>
  allMatches(PERIOD, text).flatMap(
    ({0: written, 1: digits, 2: name = '', index}) => {
      const number = digits
        ? {count: Number(digits), start: index}
        : numberInWordsBefore(text, index);
      const unit = UNITS[name.toLowerCase()];
      if (!number || !unit) {
        return [];
      }
      const months = unit.months * number.count;
      const days =
        Math.floor(unit.days * number.count) +
        (Number.isInteger(months) ? 0 : HALF_MONTH_DAYS);
      return {
        value: {months: Math.floor(months), days},
        start: number.start,
        end: index + written.length,
      };
    },
  );

export const addPeriod = (start: Day, {months, days}: Period): Day =>
  addDays(addMonths(start, months), days);
