import {daysBetween, type Day} from '../../days';
import {compareText} from '../../text';
import {NEVER_ENDS} from '../cues/deadlineCues';
import type {Passage} from '../text/passages';
import type {Finding, FoundDay} from '../types';
import type {MoneyChoice} from './money';
import {
  frontRunners,
  heaviestFirst,
  isInFooter,
  reweigh,
  toCandidates,
} from './ranking';
import type {Deadline} from './weighDeadlines';

const SURE = 4;
const POSSIBLE = 3;
const IN_THE_RUNNING = 3;
const CLOSE_CALL = 1;
const ROUNDING_DAYS = 7;
const WEIGHTS = {
  samePassage: 1,
  sameParagraph: 0.5,
  withPrice: -2,
  footer: -1.5,
  neverEnds: -6,
};

const saysNeverEnds = ({text, next, isAdvert}: Passage): boolean =>
  !isAdvert &&
  NEVER_ENDS.occurIn(
    next && next.text.length < 8 ? `${text} ${next.text}` : text,
  );

/** Narrows the field to those that pass, unless none does. */
function prefer(
  deadlines: Deadline[],
  passes: (deadline: Deadline) => boolean,
): Deadline[] {
  const passing = deadlines.filter(passes);
  return passing.length > 0 ? passing : deadlines;
}

const bothReadings = (deadline: Deadline): Deadline[] =>
  deadline.otherReading
    ? [
        deadline,
        {
          ...deadline,
          value: {day: deadline.otherReading, countedFromToday: false},
        },
      ]
    : [deadline];

const placesOf = (passages: Passage[]): Set<Passage | Passage['paragraph']> =>
  new Set(passages.flatMap(passage => [passage, passage.paragraph]));

/** Gives a test of whether a deadline stands with one of `others` and not with the chosen amount. */
function standsWith(
  others: Passage[],
  {own}: MoneyChoice,
): (deadline: Deadline) => boolean {
  const [theirs, ours] = [placesOf(others), placesOf(own)];
  return ({passage}: Deadline): boolean =>
    [passage, passage.paragraph].some(
      place => theirs.has(place) && !ours.has(place),
    );
}

/** A bare "by May 1" will do when it is the only one, and away from prices and footers. */
function sureAmong(ranked: Deadline[], money: MoneyChoice): Deadline[] {
  const sure = ranked.filter(({weight}) => weight >= SURE);
  const isBesidePrice = standsWith(money.prices, money);
  const possible = ranked.filter(
    each =>
      each.weight >= POSSIBLE &&
      !each.isCounted &&
      !isBesidePrice(each) &&
      !isInFooter(each.passage, money.own[0]),
  );
  return sure.length === 0 && possible.length === 1 && money.own.length > 0
    ? possible
    : sure;
}

/** "For 12 months, until May 1": the issuer's own date beats our count. */
const restates = (counted: Deadline, stated: Deadline): boolean =>
  counted.isCounted &&
  (counted.passage.paragraph === stated.passage.paragraph ||
    stated.weight >= counted.weight - CLOSE_CALL ||
    Math.abs(daysBetween(counted.value.day, stated.value.day)) <=
      ROUNDING_DAYS);

function chooseAmong(
  sure: Deadline[],
  money: MoneyChoice,
  today: Day,
): Deadline | undefined {
  const isBesideRival = standsWith(money.rivals, money);
  const isBesidePrice = standsWith(money.prices, money);
  const hasBookBy = sure.some(
    each => !each.isTravelBy && each.weight >= SURE + CLOSE_CALL,
  );
  const fitting = reweigh(
    prefer(
      sure.filter(each => !(each.isTravelBy && hasBookBy)),
      each => !isBesideRival(each),
    ),
    each =>
      (isBesidePrice(each) ? WEIGHTS.withPrice : 0) +
      (isInFooter(each.passage, money.own[0]) ? WEIGHTS.footer : 0),
  );
  const ahead = prefer(
    frontRunners(fitting, IN_THE_RUNNING),
    each => each.value.day >= today,
  );
  const [stated] = heaviestFirst(ahead.filter(each => !each.isCounted));
  const closest = heaviestFirst(
    frontRunners(
      ahead.filter(each => !stated || !restates(each, stated)),
      CLOSE_CALL,
    ),
  );
  // Of two deadlines that both hold, the earlier is the one to act by.
  return closest
    .filter(each => each.isDuty || each.weight === closest[0]?.weight)
    .sort((a, b) => compareText(a.value.day, b.value.day))[0];
}

export function chooseExpiry(
  deadlines: Deadline[],
  passages: Passage[],
  money: MoneyChoice,
  today: Day,
): Finding<FoundDay> {
  const own = placesOf(money.own);
  const neverEnds = passages.some(saysNeverEnds);
  const elsewhere = neverEnds ? WEIGHTS.neverEnds : 0;
  const ranked = heaviestFirst(
    reweigh(
      deadlines,
      ({passage}) =>
        (own.has(passage.paragraph) ? WEIGHTS.sameParagraph : 0) +
        (own.has(passage) ? WEIGHTS.samePassage : elsewhere),
    ),
  );
  const isBesideRival = standsWith(money.rivals, money);
  const sure = sureAmong(
    ranked.filter(each => !(neverEnds && isBesideRival(each))),
    money,
  );
  const best = chooseAmong(sure, money, today);
  const chosen =
    best?.otherReading && best.otherReading >= today
      ? {...best, value: {...best.value, readsTwoWays: true}}
      : best;
  return {
    chosen: chosen?.value ?? null,
    candidates: toCandidates(
      (chosen ? [chosen, ...ranked] : ranked).flatMap(bothReadings),
      ({day}) => day,
    ),
  };
}
