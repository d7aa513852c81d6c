import {parseISO} from 'date-fns/parseISO';
import * as v from 'valibot';
import {isDay, isTimeOfDay, type Day, type TimeOfDay} from './days';
import {isCurrency} from './money/currencies';

export const DaySchema = v.custom<Day>(isDay);

export const TimeOfDaySchema = v.custom<TimeOfDay>(isTimeOfDay);

export const CurrencySchema = v.pipe(v.string(), v.check(isCurrency));

export const toTimestamp = (instant: number): string =>
  new Date(instant).toISOString();

const OWN_SPELLING =
  /^\d{4}-(0[1-9]|1[0-2])-(0[1-9]|[12]\d|3[01])T([01]\d|2[0-3])(:[0-5]\d){2}\.\d{3}Z$/;

/** Any ISO instant, respelled as `toISOString` writes it so that they compare as text. */
export const TimestampSchema = v.union([
  v.custom<string>(text => typeof text === 'string' && OWN_SPELLING.test(text)),
  v.pipe(
    v.string(),
    v.isoTimestamp(),
    v.transform(text => parseISO(text).getTime()),
    v.finite(),
    v.transform(toTimestamp),
  ),
]);
