import {addDays, isDay, type Day} from '../../days';
import type {Kind} from '../../items/item';
import {weightOf} from '../cues/cueTable';
import {SUPERSEDED} from '../cues/deadlineCues';
import {
  HAPPENS_ON,
  LIMIT_AFTER_DAY,
  LIMIT_AFTER_PERIOD,
  LIMIT_BEFORE_DAY,
  LIMIT_BEFORE_PERIOD,
} from '../cues/limitCues';
import type {MessageDates, ReadDate} from '../find/dates';
import {excerptOf, findMentions, type Mention} from '../find/mention';
import {addPeriod, findPeriods, type Period} from '../find/periods';
import type {Passage} from '../text/passages';
import type {FoundDay} from '../types';
import {senseOf, type Sense} from './deadlineSense';
import {periodStarts} from './periodStart';
import {weightOfPlace, type Weighed} from './ranking';

export interface Deadline extends Weighed<FoundDay>, Sense {
  otherReading?: Day;
  /** Worked out from a length of time. */
  isCounted: boolean;
}

const WEIGHTS = {
  rangeEnd: 3,
  limitAfter: 5,
  replacement: 5,
  hinted: 3,
  usual: 2,
  casual: -1,
};
const NO_DEADLINE: Sense = {weight: -2, isTravelBy: false, isDuty: false};

const USUAL_FSA_DEADLINE = /-(?:12-31|03-15)$/;
const BEFORE = /(?<!or )(?:before|prior to) $/i;
const FIRST_MINUTE =
  /12:0[01] ?a\.?m\b[\w. ]{0,5} on \||\|,? (?:at )?12:0[01] ?a\.?m\b/i;
// The first day of a range may come with its hour.
const RANGE_LINK =
  /^(?:,? (?:at )?\d\d?:\d\d[a-z. ]{0,9})? ?(?:-|~|to|through|thru|until) ?$/i;

function limitOfDate(
  {before, after, lead, value, passage, end}: Mention<ReadDate>,
  kind: Kind,
): number {
  const link = /\bbetween /i.test(lead) ? /^ and $/i : RANGE_LINK;
  if (link.test(after) && end + after.length < passage.text.length) {
    return 0;
  }
  const endsRange = before !== lead && link.test(before);
  const limit = Math.max(
    weightOf(LIMIT_BEFORE_DAY.lastIn(endsRange ? lead : before)),
    endsRange ? WEIGHTS.rangeEnd : 0,
    before !== lead && SUPERSEDED.occurIn(lead) ? WEIGHTS.replacement : 0,
    LIMIT_AFTER_DAY.occurIn(after) ? WEIGHTS.limitAfter : 0,
  );
  const isUsual =
    kind === 'fsa' && limit > 0 && USUAL_FSA_DEADLINE.test(value.day);
  return (
    limit +
    (value.isCasual ? WEIGHTS.casual : 0) +
    (isUsual ? WEIGHTS.usual : 0)
  );
}

function limitOfPeriod({before, after}: Mention<Period>): number {
  const weights = [
    LIMIT_BEFORE_PERIOD.lastIn(before),
    LIMIT_AFTER_PERIOD.firstIn(after),
  ].map(weightOf);
  return Math.min(...weights) < 0 ? 0 : Math.max(...weights);
}

function weigh(
  mention: Mention<unknown>,
  limit: number,
  kind: Kind,
): Omit<Deadline, 'value' | 'isCounted'> {
  const {passage, lead} = mention;
  // With no word for ending, what the money will do on a day may yet be its deadline.
  const isHinted = limit === 0 && HAPPENS_ON.occurIn(mention.before);
  const sense =
    (limit > 0 || isHinted) && !passage.isAdvert
      ? senseOf(mention, kind)
      : NO_DEADLINE;
  const weight = isHinted
    ? Math.min(sense.weight + 1, WEIGHTS.hinted)
    : limit + sense.weight;
  return {
    ...sense,
    passage,
    weight: weight + weightOfPlace(passage),
    excerpt: () => excerptOf(passage.text, mention, lead),
  };
}

/** "Before May 1" may or may not allow May 1, and 12:00 AM on that day does not. */
function readingsOf({value, before, after}: Mention<ReadDate>): ReadDate {
  if (value.otherReading) {
    return value;
  }
  if (FIRST_MINUTE.test(`${before}|${after}`)) {
    return {...value, day: addDays(value.day, -1), otherReading: value.day};
  }
  return BEFORE.test(before)
    ? {...value, otherReading: addDays(value.day, -1)}
    : value;
}

function statedDeadlines(
  {dates, sentOn}: MessageDates,
  kind: Kind,
): Deadline[] {
  return dates.flatMap(date => {
    const {day, otherReading, isCasual} = readingsOf(date);
    const weighed = weigh(date, limitOfDate(date, kind), kind);
    return isCasual && weighed.weight <= 0
      ? []
      : {
          ...weighed,
          value: {day, countedFromToday: isCasual && !sentOn},
          otherReading,
          isCounted: false,
        };
  });
}

function countedDeadlines(
  passages: Passage[],
  {dates, sentOn}: MessageDates,
  kind: Kind,
  today: Day,
): Deadline[] {
  const periods = findMentions(passages, findPeriods)
    .map(period => ({period, limit: limitOfPeriod(period)}))
    .filter(({limit}) => limit > 0);
  if (periods.length === 0) {
    return [];
  }
  const startOf = periodStarts(passages, dates, kind, today);
  return periods.flatMap(({period, limit}) => {
    const start = startOf(period);
    const from = isDay(start) ? start : sentOn;
    const day = addPeriod(from ?? today, period.value);
    const weighed = weigh(period, limit, kind);
    // With its start still to come, the day is offered and never chosen.
    const weight =
      start === 'unknown' ? Math.min(weighed.weight, 0) : weighed.weight;
    const value = {day, countedFromToday: !from};
    return isDay(day) ? {...weighed, weight, value, isCounted: true} : [];
  });
}

/** Every date and length of time in one message, as a day with a weight. */
export const weighDeadlines = (
  passages: Passage[],
  found: MessageDates,
  kind: Kind,
  today: Day,
): Deadline[] => [
  ...statedDeadlines(found, kind),
  ...countedDeadlines(passages, found, kind, today),
];
