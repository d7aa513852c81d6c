import {MAX_LENGTH} from '../../items/item';
import {memoizeLast} from '../../memoize';
import {cutToLength} from '../../text';
import {MONTH, WEEKDAY} from '../cues/calendarWords';
import {CLOSING, COMMON_WORD, DEPARTMENT} from '../cues/merchantCues';
import {HELD} from '../cues/moneyWords';
import {excerptOf, spanOf} from '../find/mention';
import {allMatches} from '../text/allMatches';
import type {Message} from '../text/messages';
import type {Passage} from '../text/passages';
import type {Finding} from '../types';
import {heaviestFirst, toCandidates, type Weighed} from './ranking';

type Name = Omit<Weighed<string>, 'passage'>;

const WEIGHTS = {
  sender: 20,
  otherSender: 2,
  department: 6,
  signOff: 4,
  firstName: 1,
  copyright: 6,
  issuer: 4,
  preposition: 2,
  line: 2,
};
const SURE = 3;
/** Names stand at the top and the bottom, so a long text's middle is skipped. */
const PASSAGES_AT_EACH_END = 30;

const WORD = "[A-ZÀ-Þ][A-Za-zÀ-ž\\d'-]{0,30}";
const NAME = new RegExp(
  `(?<![\\w$'-])${WORD}(?: (?:[&+] |and |of |de |la )?${WORD}){0,7}(?:(?<= Co| Bros)\\.)?`,
  'g',
);

const patterns = memoizeLast(() => ({
  department: new RegExp(
    `^(?:(?:the|your|team|${DEPARTMENT})(?:\\W+|$))+|(?:[ ,|:-]+${DEPARTMENT}\\.?)+$`,
    'gi',
  ),
  common: new RegExp(
    `^(?:(?:${COMMON_WORD}|${MONTH}|${WEEKDAY})(?: |$))+|(?: (?:store|travel)(?= )| ${COMMON_WORD}| \\S*\\d\\S*)+$`,
    'gi',
  ),
  issuerBefore: new RegExp(
    `(?:${HELD}|balance|order|purchase|account|shopping|flying|spend|use) (?:at|with|from|for|to) $|(?:issued by|administered by|choosing|flying) $`,
    'i',
  ),
  issuerAfter: new RegExp(
    `^(?:'s)? (?:\\S+ ){0,2}(?:${HELD}|balance|order|purchase|account|return|reminder|receipt)\\b|^ (?:has |have )?(?:added|issued|credited|owes|approved)`,
    'i',
  ),
}));

/** "Ann at The Alder Books Team via Mailer" is Alder Books. */
function companyIn(name: string): string {
  const company = name
    .replace(/<.*|\S+@\S+|mailto:|"| via .*/gi, '')
    .replace(/^[^()]*\((.+)\)\s*$/, '$1')
    .replace(/^(?:\S+ ){1,3}(?:at|from|@) /, '')
    .replace(/\s+/g, ' ')
    .trim()
    .replace(patterns().department, '');
  return cutToLength(company, MAX_LENGTH.merchant).trim();
}

function weighName(
  passage: Passage,
  written: string,
  name: string,
  start: number,
): number {
  const {text, previous} = passage;
  const before = text.slice(Math.max(start - 40, 0), start);
  const after = text.slice(start + name.length, start + name.length + 40);
  if (/(?:©|\(c\)|copyright)[\d -]*$/i.test(before)) {
    return WEIGHTS.copyright;
  }
  if (text.replace(/^[- ]+|[.!]$/g, '').length <= written.length) {
    if (
      (companyIn(written) !== written && !/^your /i.test(written)) ||
      / team$/i.test(written)
    ) {
      return WEIGHTS.department;
    }
    const isSigned =
      text.startsWith('-') ||
      [previous, previous?.previous].some(
        line =>
          line &&
          line.text.length < 40 &&
          ((line.text.endsWith(',') &&
            !/^(?:hi|hello|dear)/i.test(line.text)) ||
            CLOSING.occurIn(line.text)),
      );
    if (isSigned) {
      return name.includes(' ')
        ? WEIGHTS.signOff + (previous?.text.endsWith(',') ? 0 : 1)
        : WEIGHTS.firstName;
    }
    return !previous || !passage.next
      ? WEIGHTS.line + Number(name.includes(' '))
      : 0;
  }
  if (/^ team\b/i.test(after) || / team$/i.test(written)) {
    return WEIGHTS.department;
  }
  if (
    patterns().issuerBefore.test(before) ||
    (patterns().issuerAfter.test(after) &&
      (start > 0 || /^ ha/.test(after) || name.includes(' '))) ||
    (!previous && start === 0 && after.startsWith(':'))
  ) {
    return WEIGHTS.issuer;
  }
  return /(?:\b(?:at|with|from|your)|-) $/i.test(before)
    ? WEIGHTS.preposition + Number(name.includes(' '))
    : 0;
}

function namesIn(passage: Passage): Name[] {
  const text = passage.text.slice(0, 400);
  return allMatches(NAME, text).flatMap(match => {
    const value = companyIn(match[0].replace(patterns().common, ''));
    const weight =
      value.length < 2
        ? 0
        : weighName(
            passage,
            match[0],
            value,
            match.index + match[0].indexOf(value),
          );
    return weight > 0
      ? {value, weight, excerpt: () => excerptOf(text, spanOf(match, value))}
      : [];
  });
}

/** `source` is the message that gave the amount. */
export function chooseMerchant(
  messages: Message[],
  passages: Passage[],
  source?: Message,
): Finding<string> {
  const originals = messages.filter(
    ({isCoverNote, sender}) => !isCoverNote && sender !== '',
  );
  const issuer = source && originals.includes(source) ? source : originals[0];
  const senders = [...(issuer ? [issuer] : []), ...originals.slice(0, 4)].map(
    message => ({
      value: companyIn(message.sender),
      weight: message === issuer ? WEIGHTS.sender : WEIGHTS.otherSender,
      excerpt: () => cutToLength(message.sender, 80),
    }),
  );
  const named = passages
    .filter(
      (_, at) =>
        at < PASSAGES_AT_EACH_END ||
        at >= passages.length - PASSAGES_AT_EACH_END,
    )
    .flatMap(namesIn);
  const totals = new Map<string, number>();
  named.forEach(({value, weight}) =>
    totals.set(
      value.toLowerCase(),
      (totals.get(value.toLowerCase()) ?? 0) + weight,
    ),
  );
  const ranked = [
    ...senders.slice(0, 1),
    ...heaviestFirst([
      ...named.map(name => ({
        ...name,
        weight: totals.get(name.value.toLowerCase()) ?? 0,
      })),
      ...senders.slice(1),
    ]),
  ].filter(({value}) => value !== '');
  const [best] = ranked;
  return {
    chosen: best && best.weight >= SURE ? best.value : null,
    candidates: toCandidates(ranked, name => name.toLowerCase()),
  };
}
