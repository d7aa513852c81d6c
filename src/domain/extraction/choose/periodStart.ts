import type {Day} from '../../days';
import type {Kind} from '../../items/item';
import {NAMES_HOLDING} from '../cues/amountCues';
import {GRACE} from '../cues/deadlineCues';
import {
  DELIVERED,
  NOT_YET,
  START_EVENTS,
  type StartEvent,
} from '../cues/startCues';
import type {ReadDate} from '../find/dates';
import type {Mention} from '../find/mention';
import type {Period} from '../find/periods';
import {firstClause} from '../text/clauses';
import type {Passage} from '../text/passages';

/** `mail` is the day the mail was written; `unknown` is a start that is named and not dated. */
type PeriodStart = Day | 'mail' | 'unknown';

/** A `stamp` is a day with the time after it, as a till prints. */
type DateLabel = StartEvent | 'stamp' | 'unlabelled';

const NAMES_START =
  /^[^.;]{0,40}?\b(?:from|of|after|following|since|starting|beginning|starts|begins)\b(.{0,60})/i;
const MOVES_ON = /\b(?:until|by|through|expir\w+|and|but|so|i\.e|that's)\b/i;
const COUNTS_DOWN_BEFORE =
  /\b(?:in|next|another|only|just) $|\b(?:label|authori[sz]ation|rma)\b/i;
const COUNTS_DOWN_AFTER = /^ (?:left|remaining|to go)/i;
const OTHER_EVENT =
  /^(?: on)? (?:the|your) (?!(?:day|date) (?:it |above|below|shown))/i;
const TELLING_WORDS = /(?!original)\b[a-z]{5,}/gi;
const POINTS_BACK = /^ (?:that|this|then)\b/i;

/** These are dated in advance. Any other event counts once it has happened. */
const PLANNED: DateLabel[] = ['travel', 'planEnd'];

function labelOf({lead, before, after}: Mention<ReadDate>): DateLabel | null {
  const event = START_EVENTS.lastIn(before) ?? START_EVENTS.firstIn(after);
  if (event) {
    return event.role;
  }
  if (NAMES_HOLDING.occurIn(before)) {
    return 'issue';
  }
  // The second date of a sentence may share the label of the first.
  return before === lead ? 'unlabelled' : null;
}

function daysOfEvents(
  dates: Mention<ReadDate>[],
  today: Day,
): Map<DateLabel, Day> {
  const days = new Map<DateLabel, Day>();
  for (const date of dates.filter(({passage}) => !passage.isAdvert)) {
    const label = labelOf(date);
    const hasHappened =
      date.value.day <= today && !NOT_YET.occurIn(date.before);
    if (label && !days.has(label) && (hasHappened || PLANNED.includes(label))) {
      days.set(label, date.value.day);
    }
    if (hasHappened && /^ \d\d?:\d\d/.test(date.after)) {
      days.set('stamp', date.value.day);
    }
  }
  return days;
}

/** What may date an event that has no date of its own: a receipt seldom labels its day. */
function standInsFor(
  event: StartEvent,
  kind: Kind,
  isDelivered: boolean,
): DateLabel[] {
  switch (event) {
    case 'issue':
      // Store credit is issued at the return, well after the purchase.
      return kind === 'store_credit' ? ['stamp'] : ['purchase', 'stamp'];
    case 'purchase':
      return ['issue', 'unlabelled'];
    case 'shipping':
      return ['unlabelled'];
    case 'delivery':
      return isDelivered ? ['unlabelled'] : [];
    default:
      return [];
  }
}

/** Whether the mail is the news of the event, and so shares its day. */
function isNewsOf(
  event: StartEvent,
  kind: Kind,
  isDelivered: boolean,
): boolean {
  switch (event) {
    case 'delivery':
      return isDelivered || kind !== 'return_window';
    case 'purchase':
      return kind !== 'flight_credit';
    default:
      return !PLANNED.includes(event);
  }
}

function usualStarts(kind: Kind): StartEvent[] {
  if (kind === 'return_window') {
    return ['delivery', 'purchase'];
  }
  return kind === 'gift_card' ? ['issue', 'purchase'] : ['issue'];
}

/** Gives a function that says what each length of time in one message is counted from. */
export function periodStarts(
  passages: Passage[],
  dates: Mention<ReadDate>[],
  kind: Kind,
  today: Day,
): (period: Mention<Period>) => PeriodStart {
  const eventDays = daysOfEvents(dates, today);
  const past = dates.filter(({value}) => value.day <= today);
  const isDelivered = passages.some(({text}) => DELIVERED.occurIn(text));
  const dayOfAny = (labels: DateLabel[]): Day | undefined =>
    labels.map(label => eventDays.get(label)).find(Boolean);
  const startOf = (event: StartEvent): PeriodStart =>
    dayOfAny([event, ...standInsFor(event, kind, isDelivered)]) ??
    (isNewsOf(event, kind, isDelivered) ? 'mail' : 'unknown');

  return ({passage, before, after, end}) => {
    const [naming = '', start = ''] = NAMES_START.exec(after) ?? [];
    const event = START_EVENTS.firstIn(start)?.role;
    const nearby = dates.filter(date => date.passage === passage);
    const stated = nearby.find(
      date =>
        date.start >= end &&
        date.start < end + naming.length &&
        !MOVES_ON.test(passage.text.slice(end, date.start)),
    );
    if (stated) {
      return stated.value.isCasual ? 'mail' : stated.value.day;
    }
    const countsDown =
      COUNTS_DOWN_BEFORE.test(before) || COUNTS_DOWN_AFTER.test(after);
    if (event === 'mail' || (!event && countsDown)) {
      return 'mail';
    }
    if (kind === 'fsa' && GRACE.occurIn(before + after)) {
      return startOf('planEnd');
    }
    if (event) {
      return startOf(event);
    }
    if (OTHER_EVENT.test(start)) {
      // "60 days from the fitting" must not be counted from the mail, which comes later.
      const words = firstClause(start).match(TELLING_WORDS) ?? [];
      const named = past.find(date =>
        words.some(word => date.before.includes(word)),
      );
      return named?.value.day ?? eventDays.get('unlabelled') ?? 'unknown';
    }
    const justBefore =
      nearby[0] ?? past.find(date => date.passage === passage.previous);
    return (
      (POINTS_BACK.test(start) ? justBefore?.value.day : undefined) ??
      dayOfAny(usualStarts(kind)) ??
      'mail'
    );
  };
}
