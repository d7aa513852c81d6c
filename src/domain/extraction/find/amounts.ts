import {decimalsOf, isCurrency, type Money} from '../../money/currencies';
import {toMinorUnits} from '../../money/parseAmount';
import {readNumber} from '../../money/readNumber';
import {WORDLIKE_CODES} from '../cues/currencySigns';
import {allMatches} from '../text/allMatches';
import type {Passage} from '../text/passages';
import {currenciesOf, settleCurrency, statedCurrencies} from './currency';
import {findMentions, type Mention, type Span} from './mention';
import {numberInWordsBefore} from './numberWords';

interface WrittenAmount {
  digits: string;
  /** What its sign can mean. Empty when it has none. */
  currencies: string[];
}

interface Sign {
  currencies: string[];
  length: number;
}

const NUMBER =
  /\d{1,3}(?: \d{3}){1,2}(?:[.,]\d{1,3})?(?![\d/])|\d+(?:[.,'٫٬]\d+)*/g;
const SIGN_ROOM = 24;

// Longest first: "CAD $" says more than its "$".
const SIGNS_BEFORE = [
  /\b([a-z]{3}) ?[$£€¥] ?$/i,
  /\b([a-z.]{1,4} ?[$¥]) ?$/i,
  /([^\w\s]) ?$/,
  /(?:^|[\s(:+])-?([a-z][a-zł]{1,3}|R(?=$| $))\.? ?$/i,
];
const SIGNS_AFTER = [
  /^(?:[.,/]-{1,2})? ?[$£€]? ?\(?([a-z]{3})\b\)?/i,
  /^ \(?((?:[a-z.]+ ){1,2}(?:dollars|pesos|francs|sterling))/i,
  /^(?:[.,]-{1,2})? ?([a-zа-яłčđ]{2,8})(?![\wà-ž-])/i,
  /^(?:[.,]-{1,2})? ?([^\w\s])(?!\d)/,
];

const NOT_MONEY_AFTER = /^(?: ?%|[km]\b| (?:million|billion)|[/:]\d)/i;
const UNSIGNED_LABEL =
  /\b(?:bal(?:ance)?|amount|value|total|credit|refund|remaining|available)(?: \(\w{3}\)| is| of)?:? $/i;

function readSign(
  text: string,
  shapes: RegExp[],
  digits: string,
  deviceCurrency: string,
): Sign | null {
  for (const shape of shapes) {
    const match = shape.exec(text);
    const sign = match?.[1];
    const currencies = sign && currenciesOf(sign);
    if (currencies) {
      const code = sign.toUpperCase();
      const isWord =
        WORDLIKE_CODES.includes(code) &&
        (sign !== code || (code !== deviceCurrency && digits.length < 3));
      if (!isWord) {
        return {
          currencies,
          length: match[0].replace(
            shapes === SIGNS_BEFORE ? /^[\s(:+]/ : /^$/,
            '',
          ).length,
        };
      }
    }
  }
  return null;
}

function amountsInDigits(
  {text, previous}: Passage,
  deviceCurrency: string,
): Span<WrittenAmount>[] {
  const spans: Span<WrittenAmount>[] = [];
  for (const {0: digits, index: start} of allMatches(NUMBER, text)) {
    const end = start + digits.length;
    const left = text.slice(
      Math.max(start - SIGN_ROOM, spans.at(-1)?.end ?? 0),
      start,
    );
    const right = text.slice(end, end + SIGN_ROOM);
    if (NOT_MONEY_AFTER.test(right)) {
      continue;
    }
    const before = readSign(
      left.slice(-8),
      SIGNS_BEFORE,
      digits,
      deviceCurrency,
    );
    let after = readSign(right, SIGNS_AFTER, digits, deviceCurrency);
    // In "order 7741 EUR 20" the sign is the next number's, and "K4R" is a code.
    if (
      after &&
      (before?.currencies.length === 1 ||
        (!before &&
          ((/^\.? ?\d/.test(right.slice(after.length)) &&
            !/[.,]/.test(digits)) ||
            /[\w/]$/.test(left))))
    ) {
      after = null;
    }
    const isCode = !after && /^[a-z]|^-\w/i.test(right) && /[a-z]$/i.test(left);
    const isLabelled = () =>
      /[.,]\d\d$/.test(digits) &&
      !/^ ?(?:points|pts|miles|hours)/i.test(right) &&
      UNSIGNED_LABEL.test(
        start === 0 ? `${previous?.text.slice(-SIGN_ROOM)} ` : left,
      );
    if (before || after ? !isCode : isLabelled()) {
      spans.push({
        value: {digits, currencies: (after ?? before)?.currencies ?? []},
        start: start - (before?.length ?? 0),
        end: end + (after?.length ?? 0),
      });
    }
  }
  return spans;
}

const amountsInWords = ({text}: Passage): Span<WrittenAmount>[] =>
  allMatches(/\b(?:dollars|euros|pounds|bucks|quid)\b/gi, text).flatMap(
    ({0: name, index}) => {
      const number = numberInWordsBefore(text, index);
      return number
        ? {
            value: {
              digits: String(number.count),
              currencies: currenciesOf(name) ?? [],
            },
            start: number.start,
            end: index + name.length,
          }
        : [];
    },
  );

/** Null for what the form would refuse, except that an empty balance is worth knowing of. */
function toMoney(digits: string, currency: string): Money | null {
  if (!isCurrency(currency)) {
    return null;
  }
  // Mail comes from anywhere, so 3.000 is thousands unless the currency has three decimals.
  const number = readNumber(
    digits,
    mark => decimalsOf(currency) < 3 || mark === ',',
  );
  const minor = number && toMinorUnits(number, currency);
  if (minor?.ok) {
    return {amountMinor: minor.value, currency};
  }
  return minor?.problem === 'notAboveZero' ? {amountMinor: 0, currency} : null;
}

export function findAmounts(
  passages: Passage[],
  text: string,
  deviceCurrency: string,
): Mention<Money>[] {
  const written = findMentions(passages, passage =>
    [
      ...amountsInDigits(passage, deviceCurrency),
      ...amountsInWords(passage),
    ].sort((a, b) => a.start - b.start),
  );
  const stated = [...new Set(statedCurrencies(text))];
  // "$50" in the subject is the "CA$50.00" of the body.
  const spelledOut = new Map(
    written
      .filter(({value}) => value.currencies.length === 1)
      .map(({value}) => [parseInt(value.digits, 10), value.currencies]),
  );
  return written.flatMap(mention => {
    const {digits, currencies} = mention.value;
    const hints = [...(spelledOut.get(parseInt(digits, 10)) ?? []), ...stated];
    const value = toMoney(
      digits,
      settleCurrency(currencies, hints, deviceCurrency),
    );
    return value ? {...mention, value} : [];
  });
}
