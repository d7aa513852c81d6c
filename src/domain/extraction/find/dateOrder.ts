import {MONTH_FIRST_REGIONS} from '../cues/calendarWords';
import {allMatches} from '../text/allMatches';
import type {Message} from '../text/messages';

export type DateOrder = 'dayFirst' | 'monthFirst';

const NUMERIC_DATE =
  /(?:^|[^\w/.-])(\d\d?|dd|mm)([/.-])(\d\d?|dd|mm)\2(?:20\d\d|\d\d|yy|yyyy)(?![\w/-])/gi;

const isOnlyDay = (part = ''): boolean =>
  /^(?:1[3-9]|2\d|3[01]|dd)$/i.test(part);
const canBeMonth = (part = ''): boolean =>
  /^(?:0?[1-9]|1[0-2]|mm)$/i.test(part);

/** The order that mail gives away, with a date such as 14/12/2027 or with "DD/MM/YY". */
export function orderShownBy(messages: Message[]): DateOrder | null {
  const text = messages
    .flatMap(({sent, subject, lines}) => [sent, subject, lines.join('\n')])
    .join('\n');
  const lead = allMatches(NUMERIC_DATE, text).reduce(
    (sum, [, first, , second]) =>
      sum +
      Number(isOnlyDay(first) && canBeMonth(second)) -
      Number(isOnlyDay(second) && canBeMonth(first)),
    0,
  );
  if (lead === 0) {
    return null;
  }
  return lead > 0 ? 'dayFirst' : 'monthFirst';
}

/** By region, since Intl takes a pairing that it lacks, such as en-KW, for American. */
export function orderOfLocale(locale: string): DateOrder {
  const [, region = locale === 'en' ? 'US' : ''] =
    /[-_]([A-Z]{2})\b/.exec(locale) ?? [];
  return MONTH_FIRST_REGIONS.includes(region) ? 'monthFirst' : 'dayFirst';
}
