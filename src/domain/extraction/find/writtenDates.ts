import {memoizeLast} from '../../memoize';
import {
  MONTH,
  ORDINAL_WORD,
  SHORT_WEEKDAY,
  WEEKDAY,
} from '../cues/calendarWords';
import {allMatches} from '../text/allMatches';
import {spanOf, type Span} from './mention';

const DATE = `(?:\\d\\d?(?:st|nd|rd|th)?|${ORDINAL_WORD})`;
const YEAR = '(?:19|20)\\d\\d';
// "The end of the year (June 30)" is not December 31.
const SPELLED_OUT = `[ ,(:-]{1,3}(?:on )?(?:${MONTH}\\b|${WEEKDAY}|\\d)`;
const CLOCK = ' \\d\\d:\\d\\d:\\d\\d(?: [a-z]{3})?';

// The first shape that fits has it.
const SHAPES = {
  yearFirst: `${YEAR}(?:[-/. ](?:\\d\\d?|${MONTH})[-/. ]\\d\\d?(?!\\d)|年 ?\\d\\d?月 ?\\d\\d?日|[01]\\d[0-3]\\d\\b)`,
  numeric: `\\d\\d?(?:/\\d\\d?/|-\\d\\d?-|\\.\\d\\d?\\.|\\. \\d\\d?\\. | / \\d\\d? / )(?:${YEAR}|\\d\\d)(?![\\w/]|\\.\\d)`,
  named:
    `(?:\\d\\d? ?- ?)?${DATE}(?:\\.? |[-/]| (?:day )?of )?${MONTH}(?:\\.?(?:,? |[-/]| of )?${YEAR}|(?:[-/]| ')?\\d\\d| [2-4]\\d(?![:.,]\\d|, ${YEAR}| (?:day|hour|month)))?\\b(?! \\d\\d?, ${YEAR})` +
    `|${MONTH}\\.?(?:,? (?:the )?|[-/])?${DATE}(?: ?- ?\\d\\d?(?=,| |\\.|$)(?! ?[ap]m))?(?:(?: ?, ?|[-/ ]| of |${CLOCK} )${YEAR}|,? '\\d\\d)?\\b`,
  month: `${MONTH}\\.?(?:,? |[-/]| of )?${YEAR}\\b|[01]?\\d[/-]${YEAR}\\b|(?:end|last day) of ${MONTH}\\b(?!\\.?,? \\d)`,
  pair: '\\d\\d?/\\d\\d?(?![\\w/])',
  periodEnd: `(?:(?:end|last day|rest) of (?:(?:the|this|next) (?:calendar |current )?(?:month|year|quarter)\\b(?! shown| printed| of| in which)|(?:month|year)\\b|${YEAR})|(?:year|month)[ -]end\\b)(?!${SPELLED_OUT})`,
  casual: `(?:today|tonight|tomorrow|(?:this |next )?${WEEKDAY})\\b`,
} as const;

type DateShape = keyof typeof SHAPES;

export interface WrittenDate {
  shape: DateShape;
  text: string;
  /** The weekday written before it, if any. */
  weekday: string;
}

const SHAPE_NAMES = Object.keys(SHAPES) as DateShape[];

const anyDate = memoizeLast(
  () =>
    new RegExp(
      `\\b(?=\\w)(?<![$£€#/]|\\d[.,:])(?:(?:today|tonight|tomorrow),? \\(?)?(?:(?:this )?(${WEEKDAY}|${SHORT_WEEKDAY})\\.?,? \\(?(?:the )?)?` +
        `(?:${Object.values(SHAPES)
          .map(shape => `(${shape})`)
          .join('|')})`,
      'gi',
    ),
);

const MAY_HOLD_DATE = new RegExp(
  `\\d|day|tonight|tomorrow|\\b(?:end|rest|${MONTH})\\b`,
  'i',
);

/** Marks what looks like a date, so that chrono-node, which is slow, reads a few words at a time. */
export const findWrittenDates = (text: string): Span<WrittenDate>[] =>
  MAY_HOLD_DATE.test(text)
    ? allMatches(anyDate(), text).flatMap(match =>
        SHAPE_NAMES.flatMap((shape, at) => {
          const written = match[at + 2];
          return written
            ? spanOf(match, {
                shape,
                text: written.toLowerCase(),
                weekday: match[1] ?? '',
              })
            : [];
        }),
      )
    : [];
