import {isDay, type Day} from '../../days';
import type {Kind} from '../../items/item';
import {weightOf} from '../cues/cueTable';
import {
  ACTIONS,
  DUTY,
  GRACE,
  LIMIT_AFTER_DAY,
  LIMIT_AFTER_PERIOD,
  LIMIT_BEFORE_DAY,
  LIMIT_BEFORE_PERIOD,
  NO_GRACE,
  REVISED,
  SUBJECTS,
  SUPERSEDED,
} from '../cues/deadlineCues';
import type {MessageDates, ReadDate} from '../find/dates';
import {excerptOf, findMentions, type Mention} from '../find/mention';
import {addPeriod, findPeriods, type Period} from '../find/periods';
import {firstClause, lastClause} from '../text/clauses';
import type {Passage} from '../text/passages';
import type {FoundDay} from '../types';
import {periodStarts} from './periodStart';
import {weightOfPlace, type Weighed} from './ranking';

export interface Deadline extends Weighed<FoundDay> {
  otherReading?: Day;
  /** The last day to travel, which counts only where there is no last day to book. */
  isTravelBy: boolean;
  /** Worked out from a length of time. */
  isCounted?: boolean;
}

const WEIGHTS = {
  noLimit: -6,
  rangeEnd: 3,
  limitAfter: 5,
  casual: -2,
  superseded: -8,
  revised: 2,
  duty: 1,
  grace: 5,
  wrongAction: -8,
  unknownStart: -20,
};

const RANGE_LINK = /^ ?(?:-|~|to|and|through|thru|until) ?$/i;
const PURPOSE =
  /^[^,;]{0,32}?\b(?:to|for) (.*)|^( (?:\w+ )?(?:returns?|refund|money-back|grace)\b)/i;

function limitOfDate({
  before,
  after,
  lead,
  value,
  passage,
  end,
}: Mention<ReadDate>): number {
  if (RANGE_LINK.test(after) && end + after.length < passage.text.length) {
    return 0;
  }
  const endsRange = before !== lead && RANGE_LINK.test(before);
  const limit = Math.max(
    weightOf(LIMIT_BEFORE_DAY.lastIn(endsRange ? lead : before)),
    endsRange ? WEIGHTS.rangeEnd : 0,
    LIMIT_AFTER_DAY.occurIn(after) ? WEIGHTS.limitAfter : 0,
  );
  return limit + (value.isCasual ? WEIGHTS.casual : 0);
}

function limitOfPeriod({before, after}: Mention<Period>): number {
  const weights = [
    LIMIT_BEFORE_PERIOD.lastIn(before),
    LIMIT_AFTER_PERIOD.firstIn(after),
  ].map(weightOf);
  return Math.min(...weights) < 0 ? 0 : Math.max(...weights);
}

/** Weighs what ends and what must be done by then, given how surely something ends. */
function weigh(
  mention: Mention<unknown>,
  limit: number,
  kind: Kind | null,
): Omit<Deadline, 'value'> {
  const {passage, lead, before, after} = mention;
  const base = {passage, excerpt: () => excerptOf(passage.text, mention, lead)};
  if (limit <= 0 || passage.isAdvert) {
    return {...base, isTravelBy: false, weight: limit + WEIGHTS.noLimit};
  }
  // "You have until May 1 to book" names the action last.
  const [, purpose, noun] = PURPOSE.exec(after) ?? [];
  const ownAction = ACTIONS.lastIn(before);
  const laterAction = ACTIONS.firstIn(purpose ?? noun ?? '');
  const action =
    (/\b(?:have|got|you)\b[\w ]{0,12}$/i.test(before)
      ? (laterAction ?? ownAction)
      : (ownAction ?? laterAction)) ?? ACTIONS.lastIn(lead);
  const subject = SUBJECTS.lastIn(lead);
  const isFiling =
    kind === 'fsa' &&
    (action?.role === 'file' ||
      ACTIONS.allIn(lastClause(before))[0]?.role === 'file');
  const isWrongAction =
    isFiling ||
    (action?.role === 'return' &&
      kind !== 'return_window' &&
      subject?.role !== 'held') ||
    (subject?.role === 'payment' &&
      (kind === 'return_window' || kind === 'fsa') &&
      action?.role !== 'return');
  const isGrace =
    kind === 'fsa' &&
    !isFiling &&
    GRACE.occurIn(before + firstClause(after)) &&
    !NO_GRACE.occurIn(lead + after);
  return {
    ...base,
    isTravelBy: action?.role === 'travel',
    weight:
      limit +
      weightOf(subject) +
      weightOfPlace(passage) +
      (isWrongAction ? WEIGHTS.wrongAction : weightOf(action)) +
      (DUTY.occurIn(before) ? WEIGHTS.duty : 0) +
      (isGrace ? WEIGHTS.grace : 0) +
      (SUPERSEDED.occurIn(before) ? WEIGHTS.superseded : 0) +
      (REVISED.occurIn(before) ? WEIGHTS.revised : 0),
  };
}

/** Every date and length of time in one message, as a day with a weight. */
export function weighDeadlines(
  passages: Passage[],
  found: MessageDates,
  kind: Kind | null,
  today: Day,
): Deadline[] {
  const stated = found.dates
    .map(date => ({
      ...weigh(date, limitOfDate(date), kind),
      value: {
        day: date.value.day,
        countedFromToday: date.value.isCasual && !found.sentOn,
      },
      otherReading: date.value.otherReading,
    }))
    .filter(({weight}, at) => weight > 0 || !found.dates[at]?.value.isCasual);
  const periods = findMentions(passages, findPeriods).filter(
    period => limitOfPeriod(period) > 0,
  );
  if (periods.length === 0) {
    return stated;
  }
  const startOf = periodStarts(passages, found, kind);
  const counted = periods.map(period => {
    const start = startOf(period);
    const from = isDay(start) ? start : found.sentOn;
    const weighed = weigh(period, limitOfPeriod(period), kind);
    return {
      ...weighed,
      weight: weighed.weight + (start === 'unknown' ? WEIGHTS.unknownStart : 0),
      value: {
        day: addPeriod(from ?? today, period.value),
        countedFromToday: !from,
      },
      isCounted: true,
    };
  });
  return [...stated, ...counted.filter(({value}) => isDay(value.day))];
}
