const SMALL = `one two three four five six seven eight nine ten eleven twelve
  thirteen fourteen fifteen sixteen seventeen eighteen nineteen`.split(/\s+/);
const TENS = 'twenty thirty forty fifty sixty seventy eighty ninety'.split(' ');

const WORD = `(?:${[...TENS, ...SMALL].join('|')}|hundred|thousand)`;
const TRAILING_NUMBER = new RegExp(
  `\\b(?:${WORD}(?:[ -](?:and )?${WORD}){0,5}|(?<!\\d )an?|the next)[ -]$`,
  'i',
);
const LONGEST = 60;

function addWord(total: number, word: string): number {
  const belowThousand = total % 1000;
  switch (word) {
    case 'thousand':
      return (total || 1) * 1000;
    case 'hundred':
      return total - belowThousand + (belowThousand || 1) * 100;
    default:
      return (
        total +
        (TENS.includes(word)
          ? (TENS.indexOf(word) + 2) * 10
          : SMALL.indexOf(word) + 1)
      );
  }
}

/** Reads the "twenty-five", "a" or "the next" that stands just before a unit. */
export function numberInWordsBefore(
  text: string,
  unitAt: number,
): {count: number; start: number} | null {
  const [words] =
    TRAILING_NUMBER.exec(text.slice(Math.max(unitAt - LONGEST, 0), unitAt)) ??
    [];
  return words
    ? {
        count: words.toLowerCase().split(/[ -]/).reduce(addWord, 0) || 1,
        start: unitAt - words.length,
      }
    : null;
}
