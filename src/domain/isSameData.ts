/** Whether two values would be stored as the same text. */
export const isSameData = (a: unknown, b: unknown): boolean =>
  JSON.stringify(a) === JSON.stringify(b);
