import {cutToLength} from '../../text';
import {weightOf} from '../cues/cueTable';
import {AFTER_NAME, BEFORE_NAME, CLOSING} from '../cues/merchantCues';
import {excerptOf, type Span} from '../find/mention';
import {companyIn, findNames, type WrittenName} from '../find/names';
import type {Message} from '../text/messages';
import type {Passage} from '../text/passages';
import type {Finding} from '../types';
import {heaviestFirst, toCandidates, type Weighed} from './ranking';

type Name = Omit<Weighed<string>, 'passage'>;

const SURE = 3;
const WEIGHTS = {
  department: 6,
  signOff: 2,
  belowSigner: 4.5,
  letterhead: 2,
  prefix: 3,
  severalWords: 1,
};
const NEARBY = 40;
const LONGEST_EXCERPT = 80;
/** Names stand at the top and the bottom. With a sender, they are only other choices. */
const PASSAGES_AT_EACH_END = {withSender: 3, without: 30};

const keyOf = (name: string): string => name.toLowerCase();

const isClosing = (line?: Passage): boolean =>
  line !== undefined && line.text.length < NEARBY && CLOSING.occurIn(line.text);

/** A name on a line of its own is a letterhead, a sign-off or a mere heading. */
function weighLine(
  {text, previous, next}: Passage,
  {inFull}: WrittenName,
): number {
  if (companyIn(inFull) !== inFull.replace(/^your /i, '')) {
    return WEIGHTS.department;
  }
  if (text.startsWith('-') || isClosing(previous)) {
    return WEIGHTS.signOff;
  }
  if (
    isClosing(previous?.previous) ||
    isClosing(previous?.previous?.previous)
  ) {
    return WEIGHTS.belowSigner;
  }
  return previous?.previous && next ? 0 : WEIGHTS.letterhead;
}

function weighInSentence(
  {text, previous}: Passage,
  {start, end}: Span<WrittenName>,
): number {
  return Math.max(
    weightOf(
      BEFORE_NAME.lastIn(text.slice(Math.max(start - NEARBY, 0), start)),
    ),
    weightOf(
      AFTER_NAME.firstIn(
        text.slice(end, end + NEARBY).replace(/^'s|[,:.] .*/, ''),
      ),
    ) - Number(start === 0),
    // As a text message begins.
    !previous?.previous && start === 0 && text[end] === ':'
      ? WEIGHTS.prefix
      : 0,
  );
}

const namesIn = (passage: Passage): Name[] =>
  findNames(passage.text).flatMap(span => {
    const {name, inFull} = span.value;
    const isWholeLine =
      passage.text.replace(/^[- ]+|[.!]$/g, '').length <= inFull.length;
    const weight = isWholeLine
      ? weighLine(passage, span.value)
      : weighInSentence(passage, span);
    return weight > 0
      ? {
          value: name,
          weight: weight + (name.includes(' ') ? WEIGHTS.severalWords : 0),
          excerpt: () => excerptOf(passage.text, span),
        }
      : [];
  });

/** A name weighs as much as all of its mentions together. */
function namesInBody(passages: Passage[], reach: number): Name[] {
  const totals = new Map<string, Name>();
  for (const name of passages
    .filter((_, at) => at < reach || at >= passages.length - reach)
    .flatMap(namesIn)) {
    const known = totals.get(keyOf(name.value));
    totals.set(
      keyOf(name.value),
      known ? {...known, weight: known.weight + name.weight} : name,
    );
  }
  return heaviestFirst([...totals.values()]);
}

/** `source` is the message that gave the amount. */
export function chooseMerchant(
  messages: Message[],
  passages: Passage[],
  source?: Message,
): Finding<string> {
  const sender =
    [source, ...messages].find(message => message?.sender && !message.isHearsay)
      ?.sender ?? '';
  const company = companyIn(sender);
  const ranked = company
    ? [
        {
          value: company,
          weight: SURE,
          excerpt: () => cutToLength(sender, LONGEST_EXCERPT),
        },
        ...namesInBody(passages, PASSAGES_AT_EACH_END.withSender),
      ]
    : namesInBody(passages, PASSAGES_AT_EACH_END.without);
  const [best] = ranked;
  return {
    chosen: best && best.weight >= SURE ? best.value : null,
    candidates: toCandidates(ranked, keyOf),
  };
}
