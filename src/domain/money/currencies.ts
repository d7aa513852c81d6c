import currencies from '@data/currencies.json';

export interface Currency {
  code: string;
  name: string;
  minorUnits: number;
}

export interface Money {
  /** In the currency's ISO minor units: $50 is 5000, and so is ¥5,000. */
  amountMinor: number;
  currency: string;
}

export const CURRENCIES: readonly Currency[] = currencies;

/** The most that one ticket can hold, in whole units. */
export const MAX_AMOUNT = 1_000_000;

const DECIMALS = new Map(
  CURRENCIES.map(({code, minorUnits}) => [code, minorUnits]),
);

export const isCurrency = (code: string): boolean => DECIMALS.has(code);

/** From ISO, since Intl's idea of a currency's decimals differs between phones. */
export function decimalsOf(currency: string): number {
  const decimals = DECIMALS.get(currency);
  if (decimals === undefined) {
    throw new RangeError(`Unsupported currency: ${currency}`);
  }
  return decimals;
}

export const minorPerUnit = (currency: string): number =>
  10 ** decimalsOf(currency);

export const maxAmountMinor = (currency: string): number =>
  MAX_AMOUNT * minorPerUnit(currency);
