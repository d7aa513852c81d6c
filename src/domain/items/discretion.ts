const SHOWN_CHARACTERS = 4;
const LONGEST_OPEN_NOTE = 100;

/** Keeps the end of a long code, to tell cards apart. A short one may be a PIN and shows nothing. */
export function maskReference(code: string): string {
  const characters = Array.from(code);
  const isLong = characters.length >= SHOWN_CHARACTERS * 2;
  return [
    '•••• ••••',
    ...(isLong ? [characters.slice(-SHOWN_CHARACTERS).join('')] : []),
  ].join(' ');
}

/** A pasted email may hold a PIN anywhere, so none of such a note shows until asked for. */
export const isLongNote = (note: string): boolean =>
  note.length > LONGEST_OPEN_NOTE || note.split('\n').length > 2;
