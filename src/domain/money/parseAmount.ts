import {fail, succeed, type Result} from '../result';
import {decimalsOf, maxAmountMinor} from './currencies';
import {formatMoney} from './formatMoney';
import {readNumber, toAsciiDigits, type WrittenNumber} from './readNumber';

export type AmountProblem =
  | 'amountMissing'
  | 'notANumber'
  | 'tooManyDecimals'
  | 'notAboveZero'
  | 'aboveMaximum';

const LONGEST_AMOUNT = 60;
const DIRECTION_MARKS = /[\u061c\u200e\u200f\u2066-\u2069]/g;

/** Never rounds. Spare zeros pass (¥5000.00), except three, which may be thousands. */
export function toMinorUnits(
  {whole, fraction}: WrittenNumber,
  currency: string,
): Result<number, AmountProblem> {
  const decimals = decimalsOf(currency);
  const spare = fraction.slice(decimals);
  if (spare !== '' && (Number(spare) > 0 || fraction.length === 3)) {
    return fail('tooManyDecimals');
  }
  const amountMinor = Number(
    whole + fraction.slice(0, decimals).padEnd(decimals, '0'),
  );
  if (amountMinor === 0) {
    return fail('notAboveZero');
  }
  return amountMinor > maxAmountMinor(currency)
    ? fail('aboveMaximum')
    : succeed(amountMinor);
}

const tidy = (text: string): string =>
  text.normalize('NFKC').replace(DIRECTION_MARKS, '').trim().toUpperCase();

/** Longest first: "US$", "$"; "kr.", "kr". */
function signsOf(currency: string, locale: string): string[] {
  const written = [locale, 'en-US'].map(each =>
    tidy(formatMoney({amountMinor: 0, currency}, each).replace(/\p{Nd}/u, '')),
  );
  const shortened = written.map(
    sign => /\p{Sc}/u.exec(sign)?.[0] ?? sign.replace(/\.$/, ''),
  );
  return [currency, ...written, ...shortened].sort(
    (a, b) => b.length - a.length,
  );
}

// "$50" is fifty dollars, but "€50" or "5k" in a dollar field is not.
function withoutSigns(typed: string, signs: string[]): string {
  const before = signs.find(sign => typed.startsWith(sign)) ?? '';
  const after = signs.find(sign => typed.endsWith(sign)) ?? '';
  const digits = typed.slice(before.length, typed.length - after.length);
  // The dot of "kr.50" may end the sign or begin the decimals.
  return /\p{L}$/u.test(before) && digits.startsWith('.') ? typed : digits;
}

/** Reads a typed amount into minor units. */
export function parseAmount(
  text: string,
  currency: string,
  locale: string,
): Result<number, AmountProblem> {
  const typed = tidy(text);
  if (typed === '') {
    return fail('amountMissing');
  }
  if (typed.length > LONGEST_AMOUNT) {
    return fail('notANumber');
  }
  if (/^[-−]/.test(typed)) {
    return fail('notAboveZero');
  }
  const number = readNumber(
    withoutSigns(typed, signsOf(currency, locale)),
    mark =>
      toAsciiDigits(
        formatMoney({amountMinor: maxAmountMinor(currency), currency}, locale),
      ).includes(`0${mark}0`),
  );
  return number ? toMinorUnits(number, currency) : fail('notANumber');
}
