import type {Item} from './item';

// Letters whose accent Unicode does not split off, and the apostrophe that phones curl.
const PLAIN_FORMS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ı: 'i',
  ς: 'σ',
  '’': "'",
};

const fold = (text: string): string =>
  text
    .normalize('NFKD')
    .toLowerCase()
    .replace(
      /[\u0300-\u036f\u064b-\u0655ßæœøłđıς’]/g,
      letter => PLAIN_FORMS[letter] ?? '',
    );

/** Makes a search for entries that hold every word of a query, whatever their case and accents. */
export function searchBy<Entry extends object>(
  textOf: (entry: Entry) => string,
): (entries: readonly Entry[], query: string) => readonly Entry[] {
  const folded = new WeakMap<Entry, string>();
  return (entries, query) => {
    const words = fold(query).split(/\s+/).filter(Boolean);
    if (words.length === 0) {
      return entries;
    }
    return entries.filter(entry => {
      const text = folded.get(entry) ?? fold(textOf(entry));
      folded.set(entry, text);
      return words.every(word => text.includes(word));
    });
  };
}

export const searchItems = searchBy<Item>(
  ({title, merchant = '', note = ''}) => `${title} ${merchant} ${note}`,
);
