import {MAX_LENGTH} from '../../items/item';
import {memoizeLast} from '../../memoize';
import {cutToLength} from '../../text';
import {MONTH, WEEKDAY} from '../cues/calendarWords';
import {COMMON_WORD, DEPARTMENT, JOB_TITLE} from '../cues/merchantCues';
import {allMatches} from '../text/allMatches';
import type {Span} from './mention';

export interface WrittenName {
  name: string;
  /** With "The", "Team" and the like. */
  inFull: string;
}

const WORD = "[A-ZÀ-ÖØ-Þ][A-Za-zÀ-ž\\d'-]{0,30}";
const CAPITALISED_RUN = new RegExp(
  `(?<![\\w$'-])${WORD}(?: (?:[&+] |and |of |de |la )?${WORD}){0,7}(?:(?<= Co| Bros)\\.)?`,
  'g',
);
const SEARCHED_LENGTH = 400;

const departmentAtEnds = memoizeLast(
  () =>
    new RegExp(
      `^(?:(?:the|your|${DEPARTMENT})(?:\\W+|$))+|(?:[ ,|:-]+${DEPARTMENT}\\.?)+$`,
      'gi',
    ),
);

const commonWordsAtEnds = memoizeLast(
  () =>
    new RegExp(
      `^(?:(?:${COMMON_WORD}|${MONTH}|${WEEKDAY})(?: |$))+|(?: (?:(?:store|travel)(?= )|${COMMON_WORD}|[^\\s\\d]*\\d\\S*))+$`,
      'gi',
    ),
);

/** "Ann at The Alder Books Team via Mailer <a@example.com>" is Alder Books. */
export function companyIn(sender: string): string {
  const company = sender
    .replace(/<.*|\S+@\S+|"| via .*/gi, '')
    .replace(/^[^()]*\((.+)\)\s*$/, '$1')
    .replace(/^(?:\S+ ){1,3}(?:at|from|@) /, '')
    .replace(/\s+/g, ' ')
    .trim()
    .replace(departmentAtEnds(), '');
  return cutToLength(company, MAX_LENGTH.merchant).trim();
}

export const findNames = (text: string): Span<WrittenName>[] =>
  allMatches(CAPITALISED_RUN, text.slice(0, SEARCHED_LENGTH)).flatMap(
    ({0: inFull, index}) => {
      const rest = inFull.replace(commonWordsAtEnds(), '');
      const name = rest && companyIn(rest);
      const start = index + inFull.indexOf(name);
      return name.length < 2 || JOB_TITLE.occurIn(name)
        ? []
        : {value: {name, inFull}, start, end: start + name.length};
    },
  );
