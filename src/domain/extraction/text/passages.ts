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

// The stops in "16. Nov. 2027" and "16. 11. 2027" end no sentence.
const BREAK = new RegExp(
  `([.!?]"?) +(?!${MONTH}\\.? \\d{4}|(?:\\d\\d?\\. )?20\\d\\d\\b)| [|•·] `,
  'gi',
);

function splitSentences(line: string): string[] {
  return line
    .replace(/\s\s+|\t/g, ' ')
    .replace(
      BREAK,
      (gap: string, stop: string | undefined, at: number, text: string) => {
        const [word = ''] =
          stop === '.'
            ? (/[a-z]*$/i.exec(text.slice(Math.max(at - 7, 0), at)) ?? [])
            : [];
        return word.length === 1 || ABBREVIATIONS.has(word.toUpperCase())
          ? gap
          : `${stop ?? ''}\n`;
      },
    )
    .split('\n');
}

export function splitPassages(message: Message): Passage[] {
  const passages: Passage[] = [];
  let section = 0;
  const subject = message.subject === '' ? [] : [[`${message.subject}.`]];
  for (const paragraph of [...subject, ...unwrap(labelTables(message.lines))]) {
    let isAdvert = false;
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
