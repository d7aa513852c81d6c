import {MONTH} from '../cues/calendarWords';
import {JOINING_WORDS} from '../cues/layoutCues';

const RULE = /^[-=~#+.·•─━═\s]*$/;
const STARTS_ITEM =
  /^(?:[-•・·] |\d\d?[.)] [A-Z]|[A-Z][^:.,\d]{1,30}:(?:\s|$))|\t/;
// Two lines in a row such as "June 30 - plan year ends" are a list.
const ENTRY = /^[^:;]{2,30}(?: -|:) /;
const PROSE = /^(?:[^ \t]+ ){5}[^\t]*$/;
const SPLIT_VALUE = new RegExp(
  `(?:\\b${MONTH}\\.?(?: \\d\\d?(?:st|nd|rd|th)?,?)?\\n\\d|(?:^| )\\d\\d?(?:st|nd|rd|th)?\\n${MONTH}\\b|\\w\\n(?:day|week|month|year)s\\b|(?:^[$€£]|\\b(?:of|is) [a-z]{3})\\n\\d)`,
  'i',
);
const ENDS_IN_PRICE = /(?<!\b(?:an?|your|the) )[$€£₹] ?[\d,.]+$/i;
const SEAM = 16;

function runsOn(line: string, next: string, hasCapitals: boolean): boolean {
  const startsSmall = hasCapitals && /^[a-z]/.test(next);
  const end = line.slice(-SEAM);
  if (SPLIT_VALUE.test(`${end}\n${next.slice(0, SEAM)}`)) {
    return true;
  }
  if (end.endsWith('.')) {
    // As in "U.S." above "dollars".
    return startsSmall;
  }
  if (
    /[!?:]$/.test(end) ||
    STARTS_ITEM.test(next) ||
    (ENDS_IN_PRICE.test(end) && /^[A-Z]/.test(next) && /[$€£₹]/.test(next)) ||
    (ENTRY.test(line) && ENTRY.test(next))
  ) {
    return false;
  }
  const lastWord = end.slice(end.lastIndexOf(' ') + 1);
  const [firstWord = ''] = next.split(' ', 1);
  return (
    PROSE.test(line) ||
    (line.includes(' ') &&
      (startsSmall ||
        JOINING_WORDS.has(lastWord.toUpperCase()) ||
        JOINING_WORDS.has(firstWord)))
  );
}

/** Groups lines into paragraphs, and joins those that a mail program wrapped. */
export function unwrap(lines: string[]): string[][] {
  const hasCapitals = lines.some(line => /[A-Z]/.test(line));
  const paragraphs: string[][] = [];
  let paragraph: string[] = [];
  lines.forEach((line, at) => {
    if (RULE.test(line)) {
      paragraph = [];
    } else if (paragraph.length === 0) {
      paragraph.push(line);
      paragraphs.push(paragraph);
    } else {
      paragraph.push(
        runsOn(lines[at - 1] ?? '', line, hasCapitals)
          ? `${paragraph.pop()} ${line}`
          : line,
      );
    }
  });
  return paragraphs;
}
