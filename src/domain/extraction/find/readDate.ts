import {casual, strict} from 'chrono-node/en';
import {addDays, dayOf, dayParts, isDay, type Day} from '../../days';
import type {DateOrder} from './dateOrder';
import type {WrittenDate} from './writtenDates';

interface DateParts {
  year: number;
  month: number;
  date: number;
  hasYear: boolean;
}

interface DateSetting {
  /** The day on which the words were written. */
  writtenOn: Day;
  order: DateOrder;
  /** The words before the date. */
  lead: string;
  /** Whether it is known to have gone by, which settles a missing year. */
  isPast: boolean;
}

const WEEKDAYS = ['sun', 'mon', 'tue', 'wed', 'thu', 'fri', 'sat'];
const CARD_LABEL =
  /(?:thru|\bexp\b|expiry|expiration|(?:expires|until|through|to):|mm\/yy|card\b.*)\W*(?:date\W*)?$/i;
const LONGEST_CARD_LIFE_YEARS = 10;
/** A date with no year that went by this recently is not next year's. */
const RECENT_DAYS = 30;

function askChrono(
  text: string,
  {writtenOn}: DateSetting,
): DateParts | undefined {
  const {year, month, date} = dayParts(writtenOn);
  // The strict reader tries fewer patterns, and is enough for a date with its year.
  const reader = /\d{4}/.test(text) ? strict : casual;
  const [result] = reader.parse(text, new Date(year, month - 1, date, 12), {
    forwardDate: true,
  });
  const parts = result?.end ?? result?.start;
  return (
    parts && {
      year: parts.get('year') ?? year,
      month: parts.get('month') ?? month,
      date: parts.get('day') ?? date,
      hasYear: parts.isCertain('year') || !parts.isCertain('month'),
    }
  );
}

function readDay(text: string, setting: DateSetting): Day[] {
  const parts = askChrono(text, setting);
  if (!parts) {
    return [];
  }
  if (parts.hasYear) {
    return [dayOf(parts.year, parts.month, parts.date)];
  }
  const earliest = addDays(
    setting.writtenOn,
    setting.isPast ? -364 : -RECENT_DAYS,
  );
  const {year} = dayParts(earliest);
  const day = dayOf(year, parts.month, parts.date);
  return [
    day >= earliest ? day : dayOf(year + 1, parts.month, parts.date),
  ].filter(each => dayParts(each).date === parts.date);
}

function readMonthEnd(text: string, setting: DateSetting): Day[] {
  const [, month, year = ''] =
    /([a-z]+|\d+)(?: of)?\W*(\d{4})?$/.exec(
      text.replace(/^.* of (?=[a-z])/, ''),
    ) ?? [];
  const [first] = readDay(
    /\d/.test(month ?? '') ? `${month}/1/${year}` : `1 ${month} ${year}`,
    setting,
  );
  return first
    ? [dayOf(dayParts(first).year, dayParts(first).month + 1, 0)]
    : [];
}

function readNumeric(text: string, setting: DateSetting): Day[] {
  const [first, second, ...year] = text.split(/\D+/);
  const readings = [
    [first, second],
    [second, first],
  ];
  return (setting.order === 'dayFirst' ? readings.reverse() : readings)
    .filter(([month]) => Number(month) <= 12)
    .flatMap(monthAndDate =>
      readDay([...monthAndDate, ...year].join('/'), setting),
    );
}

/** 11/27 is a day in November or, on a card, November 2027. */
function readPair(text: string, setting: DateSetting): Day[] {
  const asDay = readNumeric(text, setting);
  const [month = '', year = ''] = text.split('/');
  const yearsAhead = Number(`20${year}`) - dayParts(setting.writtenOn).year;
  if (yearsAhead < -1 || yearsAhead > LONGEST_CARD_LIFE_YEARS) {
    return asDay;
  }
  const asMonth = readMonthEnd(`${month}/20${year}`, setting).filter(
    () => Number(month) <= 12,
  );
  const isOnCard =
    month.length === 2 && text !== '12/31' && CARD_LABEL.test(setting.lead);
  return (isOnCard && yearsAhead >= 0) || setting.order === 'dayFirst'
    ? [...asMonth, ...asDay]
    : [...asDay, ...asMonth];
}

function readPeriodEnd(text: string, {writtenOn}: DateSetting): Day[] {
  const {year, month} = dayParts(writtenOn);
  const months = text.includes('month') ? 1 : text.includes('quarter') ? 3 : 12;
  const lastMonth =
    (Math.ceil(month / months) + Number(text.includes('next'))) * months;
  return [dayOf(Number(/\d{4}/.exec(text) ?? year), lastMonth + 1, 0)];
}

function readShape({shape, text}: WrittenDate, setting: DateSetting): Day[] {
  switch (shape) {
    case 'yearFirst':
      return readDay(
        text.replace(
          /^(\d{4})(?:年 ?)?(\d\d?)(?:月 ?)?(\d\d?)日?$/,
          '$1-$2-$3',
        ),
        setting,
      );
    case 'named':
      return readDay(
        text
          .replace(/ (?:day of|of|the)\b| \d\d:\S+(?: [a-z]{3})?|\./g, '')
          .replace("'", '20'),
        setting,
      );
    case 'casual':
      return readDay(text, setting);
    case 'numeric':
      return readNumeric(text, setting);
    case 'month':
      return readMonthEnd(text, setting);
    case 'pair':
      return readPair(text, setting);
    case 'periodEnd':
      return readPeriodEnd(text, setting);
  }
}

/** Every day that the words can mean, the likeliest first. */
export function readDate(written: WrittenDate, setting: DateSetting): Day[] {
  const weekday = WEEKDAYS.indexOf(written.weekday.slice(0, 3).toLowerCase());
  const fitsWeekday = (day: Day) =>
    Number(new Date(day).getUTCDay() === weekday);
  return readShape(written, setting)
    .filter(isDay)
    .sort((a, b) => fitsWeekday(b) - fitsWeekday(a));
}
