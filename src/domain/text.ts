/** Limits count characters, so an emoji is one and is never cut in half. */
export const fitsLength = (text: string, limit: number): boolean =>
  text.length <= limit ||
  (text.length <= limit * 2 && Array.from(text).length <= limit);

export const cutToLength = (text: string, limit: number): string =>
  Array.from(text.slice(0, limit * 2))
    .slice(0, limit)
    .join('');

/** Keeps an Arabic or Hebrew date or amount from reordering the English around it. */
export const isolated = (text: string): string =>
  /[\u0590-\u08ff\u200f]/.test(text) ? `\u200e\u2068${text}\u2069` : text;

/** Lets a long amount wrap after its currency, and not inside its digits. */
export const breakable = (amount: string): string =>
  amount.replace(/([A-Z])\s/, '$1 ');

/** Orders ids, days and timestamps, which sort by their characters in any language. */
export const compareText = (a: string, b: string): number =>
  a < b ? -1 : Number(a > b);
