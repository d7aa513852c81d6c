import Big from 'big.js';
import * as v from 'valibot';
import {DAY_MS, type Day} from '../days';
import {DaySchema, TimestampSchema} from '../schemas';
import {minorPerUnit, type Money} from './currencies';

export const RateCacheSchema = v.object({
  perEuro: v.record(v.string(), v.pipe(v.number(), v.finite(), v.gtValue(0))),
  asOf: DaySchema,
  fetchedAt: TimestampSchema,
});

export type RateCache = v.InferOutput<typeof RateCacheSchema>;
export type RateTable = Omit<RateCache, 'fetchedAt'>;
export type PerEuro = RateTable['perEuro'];

export interface Total extends Money {
  /** False when a missing rate made some amount count as 0. */
  complete: boolean;
}

/** Once a day. A cache from the future was made under a wrong clock and holds nothing up. */
export function isRefreshDue(
  cache: RateCache | null,
  now: number,
  newestKnown?: Day,
): boolean {
  if (!cache || (newestKnown && newestKnown > cache.asOf)) {
    return true;
  }
  const age = now - Date.parse(cache.fetchedAt);
  return age < 0 || age >= DAY_MS;
}

/** One minor unit is worth `times / over` whole units of the home currency. */
function crossRate(
  currency: string,
  home: string,
  perEuro: PerEuro,
): {times: Big; over: Big} | null {
  const [from, to] =
    currency === home ? [1, 1] : [perEuro[currency], perEuro[home]];
  return from && to
    ? {times: Big(to), over: Big(from).times(minorPerUnit(currency))}
    : null;
}

/** The worth of one minor unit at home: close enough to order and to draw, not to add up. */
export function roughRate(
  currency: string,
  home: string,
  perEuro: PerEuro,
): number {
  const rate = crossRate(currency, home, perEuro);
  return rate ? rate.times.toNumber() / rate.over.toNumber() : 0;
}

const WholeUnits = Big();
WholeUnits.DP = 0;
WholeUnits.RM = Big.roundHalfUp;

/** Adds up as one exact fraction, so that the only rounding is the last, to whole units. */
export function totalIn(
  amounts: readonly Money[],
  home: string,
  perEuro: PerEuro,
): Total {
  const sums = new Map<string, number>();
  for (const {currency, amountMinor} of amounts) {
    sums.set(currency, (sums.get(currency) ?? 0) + amountMinor);
  }
  let numerator = Big(0);
  let denominator = Big(1);
  let complete = true;
  for (const [currency, sum] of sums) {
    const rate = crossRate(currency, home, perEuro);
    if (rate) {
      numerator = numerator
        .times(rate.over)
        .plus(rate.times.times(sum).times(denominator));
      denominator = denominator.times(rate.over);
    } else {
      complete = false;
    }
  }
  const units = WholeUnits(numerator).div(denominator).toNumber();
  return {amountMinor: units * minorPerUnit(home), currency: home, complete};
}
