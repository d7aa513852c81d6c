import {memoizeLast} from '../../memoize';
import {allMatches} from '../text/allMatches';

export interface Cue<Role extends string = string> {
  role: Role;
  /** Lower-case phrases between commas. Each is a pattern with no capturing group. */
  words: string;
  weight: number;
  /** How many words may stand between the cue and what it describes. */
  reach?: number;
}

export interface CueTable<Role extends string> {
  /** The cue nearest the end of the text, if it reaches that far. */
  lastIn(text: string): Cue<Role> | undefined;
  /** The cue nearest the start of the text, if it reaches that far. */
  firstIn(text: string): Cue<Role> | undefined;
  allIn(text: string): Cue<Role>[];
}

interface Phrases {
  occurIn(text: string): boolean;
}

export const anyOf = (words: string): string =>
  `(?:${words.trim().split(/,\s+/).join('|')})`;

export const weightOf = (cue: Cue | undefined): number => cue?.weight ?? 0;

// Compiled on first use, so that the tables cost nothing at launch.
const wholeWords = (source: () => string, flags: string) =>
  memoizeLast(() => new RegExp(`(?:^|\\W)(?:${source()})(?!\\w)`, flags));

const countWords = (text: string): number => text.match(/\w\S*/g)?.length ?? 0;

export function phrases(words: string): Phrases {
  const pattern = wholeWords(() => anyOf(words), '');
  return {occurIn: text => pattern().test(text.toLowerCase())};
}

/** Where two phrases start at the same word, the earlier row has it. */
export function cueTable<const Role extends string>(
  cues: readonly Cue<Role>[],
): CueTable<Role> {
  const pattern = wholeWords(
    () => cues.map(({words}) => `(${anyOf(words)})`).join('|'),
    'g',
  );
  const matchesIn = (text: string) => allMatches(pattern(), text.toLowerCase());
  const cueOf = (match: RegExpExecArray) =>
    cues.find((_, row) => match[row + 1] !== undefined);
  const reaching = (match: RegExpExecArray, gap: string) => {
    const cue = cueOf(match);
    return cue?.reach === undefined || countWords(gap) <= cue.reach
      ? cue
      : undefined;
  };
  return {
    lastIn(text) {
      const match = matchesIn(text).at(-1);
      return (
        match && reaching(match, text.slice(match.index + match[0].length))
      );
    },
    firstIn(text) {
      const [match] = matchesIn(text);
      return match && reaching(match, text.slice(0, match.index));
    },
    allIn: text => matchesIn(text).flatMap(match => cueOf(match) ?? []),
  };
}
