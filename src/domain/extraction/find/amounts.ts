import {decimalsOf, isCurrency, type Money} from '../../money/currencies';
import {toMinorUnits} from '../../money/parseAmount';
import {readNumber} from '../../money/readNumber';
import {allMatches} from '../text/allMatches';
import type {Passage} from '../text/passages';
import {currenciesOf, settleCurrency, statedCurrencies} from './currency';
import {findMentions, type Mention, type Span} from './mention';
import {numberInWordsBefore} from './numberWords';
import {signAround} from './signs';

interface WrittenAmount {
  digits: string;
  /** What its sign can mean. Empty when it has none. */
  currencies: string[];
}

const NUMBER =
  /\d{1,3}(?: \d{3}){1,2}(?:[.,]\d{1,3})?(?![\d/])|\d+(?:[.,'٫٬]\d+)*/g;
const ROOM = 24;
const NOT_MONEY_AFTER =
  /^(?: ?%|[km]\b| ?(?:million|billion|points|pts|miles)|[/:]\d)/i;
const UNSIGNED_LABEL =
  /\b(?:bal(?:ance)?|amount|value|total|credit|refund|remaining|available)(?: \(\w{3}\)| is| of)?:? $/i;
// "A dollar amount" and "a five pound bag" are no sums.
const CURRENCY_NAME =
  /\b(?:dollars?|euros?|pounds|bucks|quid)\b(?<!\b(?:an?|next) \w+)/gi;

function amountsInDigits({text, previous}: Passage): Span<WrittenAmount>[] {
  const spans: Span<WrittenAmount>[] = [];
  for (const {0: digits, index: start} of allMatches(NUMBER, text)) {
    const end = start + digits.length;
    const left = text.slice(
      Math.max(start - ROOM, spans.at(-1)?.end ?? 0),
      start,
    );
    const right = text.slice(end, end + ROOM);
    if (NOT_MONEY_AFTER.test(right)) {
      continue;
    }
    const sign = signAround(left, digits, right);
    if (sign) {
      spans.push({
        value: {digits, currencies: sign.currencies},
        start: start - sign.lengthBefore,
        end: end + sign.lengthAfter,
      });
    } else if (
      /[.,]\d\d$/.test(digits) &&
      UNSIGNED_LABEL.test(left || `${previous?.text.slice(-ROOM)} `)
    ) {
      spans.push({value: {digits, currencies: []}, start, end});
    }
  }
  return spans;
}

const amountsInWords = ({text}: Passage): Span<WrittenAmount>[] =>
  allMatches(CURRENCY_NAME, text).flatMap(({0: name, index}) => {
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
  });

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
  deviceCurrency: string,
): Mention<Money>[] {
  const written = findMentions(passages, passage =>
    [...amountsInDigits(passage), ...amountsInWords(passage)].sort(
      (a, b) => a.start - b.start,
    ),
  );
  const stated = statedCurrencies(passages.map(({text}) => text).join('\n'));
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
