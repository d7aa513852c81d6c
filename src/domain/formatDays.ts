import type {Day, TimeOfDay} from './days';
import {memoize} from './memoize';
import {isolated} from './text';

const STYLES = {
  /** Thursday, January 7 */
  heading: {weekday: 'long', month: 'long', day: 'numeric'},
  /** Sun, Mar 14, 2027 */
  full: {weekday: 'short', month: 'short', day: 'numeric', year: 'numeric'},
  /** Mar 14, 2027 */
  medium: {month: 'short', day: 'numeric', year: 'numeric'},
  /** Mar 14 */
  short: {month: 'short', day: 'numeric'},
  time: {hour: 'numeric', minute: '2-digit'},
} satisfies Record<string, Intl.DateTimeFormatOptions>;

export type DayStyle = Exclude<keyof typeof STYLES, 'time'>;

// Reading and writing in UTC keeps the phone's zone from shifting a day.
const formatterFor = memoize(
  (locale: string, style: keyof typeof STYLES) =>
    new Intl.DateTimeFormat(locale, {...STYLES[style], timeZone: 'UTC'}),
);

export const formatDay = (day: Day, style: DayStyle, locale: string): string =>
  isolated(formatterFor(locale, style).format(Date.parse(`${day}T12:00:00Z`)));

export const formatTime = (time: TimeOfDay, locale: string): string =>
  isolated(
    formatterFor(locale, 'time').format(Date.parse(`2000-01-01T${time}:00Z`)),
  );
