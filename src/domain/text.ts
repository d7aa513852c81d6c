/** Limits count characters, so an emoji is one and is never cut in half. */
export const fitsLength = (text: string, limit: number): boolean =>
  text.length <= limit ||
  (text.length <= limit * 2 && Array.from(text).length <= limit);

export const cutToLength = (text: string, limit: number): string =>
  Array.from(text.slice(0, limit * 2))
    .slice(0, limit)
    .join('');

/** Orders ids, days and timestamps, which sort by their characters in any language. */
export const compareText = (a: string, b: string): number =>
  a < b ? -1 : Number(a > b);
