/** The ASCII digits on each side of the decimal mark. */
export interface WrittenNumber {
  whole: string;
  fraction: string;
}

const ANY_DIGIT = /\p{Nd}/u;
const ARABIC_DECIMAL = '٫';
const LONGEST_NUMBER = 40;

// Thousands (1,234,567) or lakhs (12,34,567), with one mark throughout.
const GROUPED = /^[1-9]\d{0,2}([., ])(?:(?:\d{3}\1)*|(?:\d{2}\1)*)\d{3}$/;
const READS_TWO_WAYS = /^[1-9]\d{0,2}[.,]\d{3}$/;

// Unicode lays out every script's digits in runs from zero to nine.
function digitValue(digit: string): number {
  const codePoint = digit.codePointAt(0) ?? 0;
  let before = 0;
  while (ANY_DIGIT.test(String.fromCodePoint(codePoint - before - 1))) {
    before += 1;
  }
  return before % 10;
}

export const toAsciiDigits = (text: string): string =>
  text.replace(/(?![0-9])\p{Nd}/gu, digit => String(digitValue(digit)));

function withoutGrouping(
  whole: string,
  fraction: string,
): WrittenNumber | null {
  const wellFormed =
    (/^\d*$/.test(whole) || GROUPED.test(whole)) && whole + fraction !== '';
  return wellFormed ? {whole: whole.replace(/\D/g, ''), fraction} : null;
}

/**
 * Reads a number with either decimal mark, any grouping and any script's digits.
 * Only the likes of 1.234 read two ways; `groupsThousands` settles those.
 */
export function readNumber(
  text: string,
  groupsThousands: (mark: string) => boolean,
): WrittenNumber | null {
  if (text.length > LONGEST_NUMBER) {
    return null;
  }
  const plain = toAsciiDigits(text.normalize('NFKC'))
    .trim()
    .replace(/[\s'’٬]/g, ' ')
    .replace(/،/g, ',');
  const [, whole = plain, mark = '', fraction = ''] =
    /^(.*)([.,٫])(\d*)$/.exec(plain) ?? [];
  const lastMarkGroups =
    mark !== ARABIC_DECIMAL &&
    (whole.includes(mark) ||
      (READS_TWO_WAYS.test(plain) && groupsThousands(mark)));
  return lastMarkGroups
    ? withoutGrouping(plain, '')
    : withoutGrouping(whole, fraction);
}
