import {ADVERT, OWNERSHIP, SMALL_PRINT} from '../cues/advertCues';
import {MONTH} from '../cues/calendarWords';
import {ABBREVIATIONS} from '../cues/layoutCues';
import type {Message} from './messages';
import {labelTables} from './tables';
import {unwrap} from './unwrap';

/** A sentence, a line of a table or a subject. */
export interface Passage {
  text: string;
  message: Message;
  /** Shared by the passages of one paragraph or table row. */
  paragraph: readonly string[];
  previous?: Passage;
  next?: Passage;
  isAdvert: boolean;
  /** How many adverts and headings of small print came before it. */
  section: number;
}

// The stops in "Nov. 16", "16. Nov. 2027" and "16. 11. 2027" end no sentence.
const BREAK = new RegExp(
  `([.!?]"?) +(?!${MONTH}\\.? \\d{4}|(?:\\d\\d?\\. )?20\\d\\d\\b|(?<=\\b${MONTH}\\. )\\d)| [|•·] `,
  'gi',
);
const LONGEST_ABBREVIATION = 7;

function isAbbreviation(text: string, stopAt: number): boolean {
  const tail = text.slice(Math.max(stopAt - LONGEST_ABBREVIATION, 0), stopAt);
  const [word = ''] = /[a-z]*$/i.exec(tail) ?? [];
  return word.length === 1 || ABBREVIATIONS.has(word.toUpperCase());
}

const splitSentences = (line: string): string[] =>
  line
    .replace(/\s\s+|\t/g, ' ')
    .replace(
      BREAK,
      (gap: string, stop: string | undefined, at: number, text: string) =>
        stop === '.' && isAbbreviation(text, at) ? gap : `${stop ?? ''}\n`,
    )
    .split('\n');

/** A few words on their own, such as "Sponsored", speak for the paragraph below. */
const isAdvertHeading = (passage?: Passage): boolean =>
  passage !== undefined &&
  passage.isAdvert &&
  /^[a-z ]{1,24}$/i.test(passage.paragraph.join()) &&
  ADVERT.occurIn(passage.text);

export function splitPassages(message: Message): Passage[] {
  const passages: Passage[] = [];
  let section = 0;
  // With a stop at its end, the subject is no label for the first line.
  const subject =
    message.subject === '' ? [] : [[message.subject.replace(/[^.!]$/, '$&.')]];
  for (const paragraph of [...subject, ...unwrap(labelTables(message.lines))]) {
    let isAdvert = isAdvertHeading(passages.at(-1));
    for (const text of paragraph.flatMap(splitSentences)) {
      // An advert runs to the end of its paragraph, or until the holder's money comes up again.
      isAdvert = (isAdvert || ADVERT.occurIn(text)) && !OWNERSHIP.occurIn(text);
      section += Number(isAdvert || SMALL_PRINT.test(text));
      const previous = passages.at(-1);
      const passage: Passage = {
        text,
        message,
        paragraph,
        previous,
        isAdvert,
        section,
      };
      if (previous) {
        previous.next = passage;
      }
      passages.push(passage);
    }
  }
  return passages;
}
