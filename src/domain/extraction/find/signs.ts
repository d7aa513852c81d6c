import {ALSO_WRITTEN_AS_DOLLARS, WORDLIKE_CODES} from '../cues/currencySigns';
import {currenciesOf} from './currency';

interface Sign {
  currencies: string[];
  length: number;
}

interface Signs {
  currencies: string[];
  lengthBefore: number;
  lengthAfter: number;
}

// Longest first: "CAD $" says more than its "$".
const BEFORE = [
  /\b([a-z]{3}) ?[$£€¥] ?$/i,
  /\b([a-z.]{1,4} ?[$¥]) ?$/i,
  /([^\w\s]) ?$/,
  /(?<![^\s(:+-]|\w-)([a-zł]{1,4})\.? ?$/i,
];
const AFTER = [
  /^(?:[.,/]-{1,2})? ?[$£€]? ?\(?([a-z]{3})\b\)?/i,
  /^ \(?((?:[a-z.]+ ){1,2}(?:dollars|pesos|francs|sterling))/i,
  /^(?:[.,]-{1,2})? ?([a-zа-яłč]{2,8})(?![\wà-ž-])/i,
  /^(?:[.,]-{1,2})? ?([^\w\s])(?!\d)/,
];
const LONGEST_BEFORE = 8;

// "TRY 250" is money; "try 250", "TOP 10" and "ALL $250" are not, and nor is the "us" of "send us $5".
const isWord = (sign: string, written: string, digits: string): boolean =>
  sign === 'us $' ||
  (WORDLIKE_CODES.includes(sign.toUpperCase()) &&
    (sign !== sign.toUpperCase() ||
      digits.length < 3 ||
      (!ALSO_WRITTEN_AS_DOLLARS.includes(sign) && /[$£€¥]/.test(written))));

function readSign(text: string, shapes: RegExp[], digits: string): Sign | null {
  for (const shape of shapes) {
    const match = shape.exec(text);
    const sign = match?.[1];
    const currencies = sign && currenciesOf(sign);
    if (currencies && !isWord(sign, match[0], digits)) {
      return {currencies, length: match[0].length};
    }
  }
  return null;
}

/** The currency sign, name or code on either side of a number. */
export function signAround(
  left: string,
  digits: string,
  right: string,
): Signs | null {
  const before = readSign(left.slice(-LONGEST_BEFORE), BEFORE, digits);
  const after = readSign(right, AFTER, digits);
  // In "order 7741 EUR 20" the sign belongs to the next number.
  const belongsToNext =
    after !== null &&
    /^\.? ?\d/.test(right.slice(after.length)) &&
    (before !== null || !/[.,]/.test(digits));
  const own = belongsToNext ? null : after;
  // "R4TQ" and "K4EUR" are booking codes.
  const isCode = before
    ? !own && /[a-z]$/i.test(left) && /^(?:[a-z]|-\w)/i.test(right)
    : /[\w/]$/.test(left);
  const sign = before?.currencies.length === 1 ? before : (own ?? before);
  return sign && !isCode
    ? {
        currencies: sign.currencies,
        lengthBefore: before?.length ?? 0,
        lengthAfter: own?.length ?? 0,
      }
    : null;
}
