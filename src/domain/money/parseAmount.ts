import {fail, succeed, type Result} from '../result';
import {decimalsOf, MAX_AMOUNT, maxAmountMinor} from './currencies';
import {formatCount, formatMoney} from './formatMoney';
import {readNumber, type WrittenNumber} from './readNumber';

export type AmountProblem =
  | 'amountMissing'
  | 'notANumber'
  | 'tooManyDecimals'
  | 'notAboveZero'
  | 'aboveMaximum';

const LONGEST_AMOUNT = 60;
const DIRECTION_MARKS = /[\u061c\u200e\u200f]/g;
const SIGN_NUMBER_SIGN = /^([\p{L}\p{Sc}]*)(.*?)([\p{L}\p{Sc}]*)$/u;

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

// "$50" is fifty dollars, but "€50" or "5k" in a dollar field is not.
function isSignOf(sign: string, currency: string, locale: string): boolean {
  const written = [locale, 'en-US'].map(each =>
    tidy(formatMoney({amountMinor: 0, currency}, each)).replace(
      /[\p{Nd}\s]/gu,
      '',
    ),
  );
  return [currency, ...written].some(
    own => own === sign || own.replace(/\p{L}/gu, '') === sign,
  );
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
  const [, before = '', digits = '', after = ''] =
    SIGN_NUMBER_SIGN.exec(typed) ?? [];
  const number = readNumber(digits, mark =>
    formatCount(MAX_AMOUNT, locale).includes(mark),
  );
  const signsFit = [before, after].every(
    sign => sign === '' || isSignOf(sign, currency, locale),
  );
  return number && signsFit
    ? toMinorUnits(number, currency)
    : fail('notANumber');
}
