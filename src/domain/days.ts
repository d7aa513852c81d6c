import {addMonths as addMonthsToDate} from 'date-fns/addMonths';
import {isExists} from 'date-fns/isExists';

declare const calendarDay: unique symbol;

/** A calendar day, YYYY-MM-DD. It has no zone, and days compare with < and >. */
export type Day = string & {readonly [calendarDay]: true};

/** A time on the wall clock, HH:mm. */
export type TimeOfDay = `${string}:${string}`;

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

const DAY_SHAPE = /^[12]\d{3}-(0[1-9]|1[0-2])-(0[1-9]|[12]\d|3[01])$/;
const SHORTEST_MONTH = 28;

const twoDigits = (value: number): string => String(value).padStart(2, '0');

/** January is month 1. */
export const dayParts = (
  day: string,
): {year: number; month: number; date: number} => ({
  year: Number(day.slice(0, 4)),
  month: Number(day.slice(5, 7)),
  date: Number(day.slice(8, 10)),
});

export function isDay(value: unknown): value is Day {
  if (typeof value !== 'string' || !DAY_SHAPE.test(value)) {
    return false;
  }
  const {year, month, date} = dayParts(value);
  return date <= SHORTEST_MONTH || isExists(year, month - 1, date);
}

// UTC has no daylight saving, so there every day is equally long.
const dayInUtc = (instant: number): Day =>
  new Date(instant).toISOString().slice(0, 10) as Day;

/** January is month 1. Date 0 is the last day of the month before. */
export const dayOf = (year: number, month: number, date: number): Day =>
  dayInUtc(Date.UTC(year, month - 1, date));

export const addDays = (day: Day, count: number): Day =>
  dayInUtc(Date.parse(day) + count * DAY_MS);

/** Stops at the end of a shorter month: January 31 plus one is February 28. */
export function addMonths(day: Day, count: number): Day {
  const {year, month, date} = dayParts(day);
  const moved = addMonthsToDate(new Date(year, month - 1, date, 12), count);
  return dayOf(moved.getFullYear(), moved.getMonth() + 1, moved.getDate());
}

export const daysBetween = (from: Day, to: Day): number =>
  (Date.parse(to) - Date.parse(from)) / DAY_MS;

export const isTimeOfDay = (value: unknown): value is TimeOfDay =>
  typeof value === 'string' && /^([01]\d|2[0-3]):[0-5]\d$/.test(value);

export const timeOf = (hour: number, minute: number): TimeOfDay =>
  `${twoDigits(hour)}:${twoDigits(minute)}`;

export const timeParts = (time: TimeOfDay): {hour: number; minute: number} => ({
  hour: Number(time.slice(0, 2)),
  minute: Number(time.slice(3, 5)),
});
