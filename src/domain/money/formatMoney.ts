import {memoize} from '../memoize';
import {isolated} from '../text';
import {decimalsOf, minorPerUnit, type Money} from './currencies';

const exactly = (decimals: number): Intl.NumberFormatOptions => ({
  minimumFractionDigits: decimals,
  maximumFractionDigits: decimals,
});

const withSymbol = memoize(
  (locale: string, currency: string, decimals: number) =>
    new Intl.NumberFormat(locale, {
      style: 'currency',
      currency,
      ...exactly(decimals),
    }),
);

const bare = memoize(
  (locale: string, decimals: number) =>
    new Intl.NumberFormat(locale, {useGrouping: false, ...exactly(decimals)}),
);

const grouped = memoize((locale: string) => new Intl.NumberFormat(locale));

/** "$50" or "€108.40": whole amounts drop their decimals. */
export function formatMoney(
  {amountMinor, currency}: Money,
  locale: string,
): string {
  const units = amountMinor / minorPerUnit(currency);
  const decimals = Number.isInteger(units) ? 0 : decimalsOf(currency);
  return isolated(withSymbol(locale, currency, decimals).format(units));
}

/** "129.00": the amount as it stands in a field. */
export const formatAmount = (
  {amountMinor, currency}: Money,
  locale: string,
): string =>
  bare(locale, decimalsOf(currency)).format(
    amountMinor / minorPerUnit(currency),
  );

export const formatCount = (count: number, locale: string): string =>
  grouped(locale).format(count);
