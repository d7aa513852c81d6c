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
import type {MessageDates} from '../find/dates';
import type {Mention} from '../find/mention';
import type {Period} from '../find/periods';
import type {Passage} from '../text/passages';

/** `mail` is the day the mail was written; `unknown` is a start that is named and not dated. */
export type PeriodStart = Day | 'mail' | 'unknown';

const NAMES_START =
  /^[^.;]{0,40}?\b(?:from|of|after|following|since|starting|beginning|starts|begins)\b(.{0,60})/i;
const COUNTS_DOWN =
  /\b(?:in|next|another|only|just) $|\b(?:label|authori[sz]ation|rma)\b/i;
const COUNTED_DOWN = /^ (?:left|remaining|to go)/i;
const POINTS_BACK = /^ (?:that|this|then)\b/i;

/** Events that may stand in for one another, the closest first. */
const STAND_INS: Partial<Record<StartEvent, StartEvent[]>> = {
  issue: ['issue', 'purchase'],
  purchase: ['purchase', 'issue'],
};

const eventOn = ({before, after}: Mention<unknown>): StartEvent | undefined =>
  (START_EVENTS.lastIn(before) ?? START_EVENTS.firstIn(after))?.role ??
  (NAMES_HOLDING.occurIn(before) ? 'issue' : undefined);

function usualStarts(kind: Kind): StartEvent[] {
  if (kind === 'return_window') {
    return ['delivery', 'purchase'];
  }
  return kind === 'gift_card' ? ['issue', 'purchase'] : ['issue'];
}

/** Gives a function that says what each length of time in one message is counted from. */
export function periodStarts(
  passages: Passage[],
  {dates}: MessageDates,
  kind: Kind,
  today: Day,
): (period: Mention<Period>) => PeriodStart {
  const eventDays = new Map<StartEvent | undefined, Day>();
  const datesByPassage = new Map<Passage, MessageDates['dates']>();
  for (const date of dates) {
    const event = eventOn(date);
    if (
      !eventDays.has(event) &&
      !date.passage.isAdvert &&
      (event === 'planEnd' ||
        event === 'travel' ||
        (date.value.day <= today && !NOT_YET.occurIn(date.before)))
    ) {
      eventDays.set(event, date.value.day);
    }
    datesByPassage.set(date.passage, [
      ...(datesByPassage.get(date.passage) ?? []).slice(-3),
      date,
    ]);
  }
  const isDelivered = passages.some(({text}) => DELIVERED.occurIn(text));
  const dayOfAny = (events: (StartEvent | undefined)[]) =>
    events.map(event => eventDays.get(event)).find(Boolean);

  function startOf(event: StartEvent): PeriodStart {
    const isThisMail =
      event === 'delivery'
        ? isDelivered || kind !== 'return_window'
        : !['travel', 'planEnd'].includes(event) &&
          !(event === 'purchase' && kind === 'flight_credit');
    const events = (event === 'issue' && kind === 'store_credit'
      ? undefined
      : STAND_INS[event]) ?? [event];
    // A till receipt or a delivery notice often gives its day with no label.
    return (
      dayOfAny(
        event === 'purchase' ||
          event === 'shipping' ||
          (event === 'delivery' && isDelivered)
          ? [...events, undefined]
          : events,
      ) ?? (isThisMail ? 'mail' : 'unknown')
    );
  }

  return ({passage, before, after, end}) => {
    const [naming = '', start = ''] = NAMES_START.exec(after) ?? [];
    const event = START_EVENTS.firstIn(start)?.role;
    const nearby = datesByPassage.get(passage) ?? [];
    const stated = nearby.find(
      date =>
        date.start >= end &&
        date.start < end + naming.length &&
        !/\b(?:until|by|through|expir\w+|so|i\.e|that's)\b/i.test(
          passage.text.slice(end, date.start),
        ),
    );
    if (stated) {
      return stated.value.isCasual ? 'mail' : stated.value.day;
    }
    if (
      event === 'mail' ||
      (!event && (COUNTS_DOWN.test(before) || COUNTED_DOWN.test(after)))
    ) {
      return 'mail';
    }
    if (kind === 'fsa' && GRACE.occurIn(before + after)) {
      return startOf('planEnd');
    }
    if (event) {
      return startOf(event);
    }
    return (
      (POINTS_BACK.test(start) ? nearby[0]?.value.day : undefined) ??
      dayOfAny(usualStarts(kind)) ??
      'mail'
    );
  };
}
