import {isCurrency} from '../../money/currencies';
import {
  ALSO_WRITTEN_AS_DOLLARS,
  CURRENCIES_BY_SIGN,
} from '../cues/currencySigns';
import {allMatches} from '../text/allMatches';

const STATEMENT =
  /(?:(?:amounts?|prices|values?|figures|balances?|shown|stated|quoted|issued|held|denominated|are|is)\b[^.\n]{0,40}? in|currency\W{0,2}(?:is)?)\s{1,2}((?:[a-z.]+ ){1,2}(?:dollars|pesos)|[a-z]{3,6}\b)|\(([a-z]{3})\)/gi;

/** Every currency that a sign, a name or a code can mean. */
export function currenciesOf(sign: string): string[] | undefined {
  const code = sign.toUpperCase();
  return isCurrency(code)
    ? [code]
    : (CURRENCIES_BY_SIGN.get(sign) ??
        CURRENCIES_BY_SIGN.get(sign.toLowerCase()));
}

/** The currencies of "All amounts are in Canadian dollars" and "Amount (CAD)". */
export const statedCurrencies = (text: string): string[] => [
  ...new Set(
    allMatches(STATEMENT, text).flatMap(([, name, code]) => {
      const options = currenciesOf(name ?? code ?? '');
      return options?.length === 1 ? options : [];
    }),
  ),
];

/** Settles a shared sign: by the text, else the device, else its commonest meaning. No sign can be anything. */
export function settleCurrency(
  options: string[],
  stated: string[],
  deviceCurrency: string,
): string {
  if (options.length < 2) {
    return options[0] ?? stated[0] ?? deviceCurrency;
  }
  const possible = options.includes('USD')
    ? [...options, ...ALSO_WRITTEN_AS_DOLLARS]
    : options;
  return (
    stated.find(code => possible.includes(code)) ??
    options.find(code => code === deviceCurrency) ??
    options[0] ??
    deviceCurrency
  );
}
