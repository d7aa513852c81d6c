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

const LOOK_BACK = 160;
const LOOK_AHEAD = 80;
const EXCERPT_SIDE = 36;

const hasWords = (text: string): boolean => /[a-z]{2}/i.test(text);

export const spanOf = <Value>(
  match: RegExpExecArray,
  value: Value,
): Span<Value> => ({
  value,
  start: match.index,
  end: match.index + match[0].length,
});

function labelAbove({previous}: Passage): string {
  const text = previous?.text.slice(-LOOK_BACK) ?? '';
  return text === '' || /[.!?]$|: .*\d|[.,]\d\d$/.test(text) ? '' : `${text} `;
}

/** Runs a finder over every passage, and gives each find the words around it. */
export function findMentions<Value>(
  passages: Passage[],
  find: (passage: Passage) => Span<Value>[],
): Mention<Value>[] {
  return passages.flatMap(passage =>
    find(passage).map(({value, start, end}, at, spans) => {
      const {text, next} = passage;
      const from = Math.max(start - LOOK_BACK, 0);
      const own = text.slice(from, start);
      const label = hasWords(
        text.slice(0, Math.min(spans[0]?.start ?? 0, LOOK_BACK)),
      )
        ? ''
        : labelAbove(passage);
      const isAlone = label === '' && start === 0 && end === text.length;
      return {
        value,
        start,
        end,
        passage,
        lead: label + own,
        before:
          at === 0
            ? label + own
            : text.slice(Math.max(spans[at - 1]?.end ?? 0, from), start),
        after: (isAlone
          ? ` ${next?.text ?? ''}`
          : text.slice(end, spans[at + 1]?.start)
        ).slice(0, LOOK_AHEAD),
      };
    }),
  );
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
