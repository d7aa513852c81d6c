import type {Passage} from '../text/passages';

/** A value and where it stands in a text. */
export interface Span<Value> {
  value: Value;
  start: number;
  end: number;
}

export interface Mention<Value> extends Span<Value> {
  passage: Passage;
  /** The words that lead up to it, or the label on the line above. */
  lead: string;
  /** The part of `lead` since the last mention of its sort. */
  before: string;
  /** The words up to the next mention of its sort. */
  after: string;
}

/** No sentence holds more; a run of figures that does is not worth the time. */
const MOST_PER_PASSAGE = 50;
const LOOK_BACK = 160;
const LOOK_AHEAD = 80;
const EXCERPT_SIDE = 36;

const TRAILING_LABEL = /^(?::| -) (\D+)$/;
const IS_COMPLETE = /[.!]$|: .*\d|[.,]\d\d$/;

const hasWords = (text: string): boolean => /[a-z]{2}/i.test(text);

export const spanOf = <Value>(
  match: RegExpExecArray,
  value: Value,
): Span<Value> => ({
  value,
  start: match.index,
  end: match.index + match[0].length,
});

/** A value that opens its line is named after it ("May 1: last day"), or on the line above. */
function labelOf(
  {text, previous}: Passage,
  {start, end}: Span<unknown>,
): string {
  if (hasWords(text.slice(0, Math.min(start, LOOK_BACK)))) {
    return '';
  }
  const [, trailing] =
    TRAILING_LABEL.exec(text.slice(end, end + LOOK_AHEAD)) ?? [];
  const above = previous?.text.slice(-LOOK_BACK) ?? '';
  const label = trailing ?? (IS_COMPLETE.test(above) ? '' : above);
  return label && `${label} `;
}

/** A value alone on its line may be a headline, with its caption below. */
function captionOf({text, paragraph, next}: Passage, label: string): string {
  const isHeadline =
    label === '' || (paragraph[0] === text && next?.paragraph === paragraph);
  return isHeadline && next ? ` ${next.text}` : '';
}

/** Runs a finder over every passage, and gives each find the words around it. */
export function findMentions<Value>(
  passages: Passage[],
  find: (passage: Passage) => Span<Value>[],
): Mention<Value>[] {
  return passages.flatMap(passage => {
    const {text} = passage;
    const spans = find(passage).slice(0, MOST_PER_PASSAGE);
    const label = spans[0] ? labelOf(passage, spans[0]) : '';
    return spans.map(({value, start, end}, at) => {
      const from = Math.max(start - LOOK_BACK, 0);
      const lead = label + text.slice(from, start);
      const earlier = spans[at - 1];
      const after =
        end - start === text.length
          ? captionOf(passage, label)
          : text.slice(end, spans[at + 1]?.start);
      return {
        value,
        start,
        end,
        passage,
        lead,
        before: earlier ? text.slice(Math.max(earlier.end, from), start) : lead,
        after: after.slice(0, LOOK_AHEAD),
      };
    });
  });
}

/** The span with a few whole words on each side. */
export function excerptOf(
  text: string,
  {start, end}: Span<unknown>,
  lead = text.slice(0, start),
): string {
  const rest = text.slice(end);
  const left =
    lead.length > EXCERPT_SIDE
      ? `…${lead.slice(-EXCERPT_SIDE).replace(/^\S*\s?/, '')}`
      : lead;
  const right =
    rest.length > EXCERPT_SIDE
      ? `${rest.slice(0, EXCERPT_SIDE).replace(/\s?\S*$/, '')}…`
      : rest;
  return (left + text.slice(start, end) + right).trim();
}
