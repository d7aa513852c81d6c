import type {Day} from '../../days';
import {compareText} from '../../text';
import {NEVER_ENDS} from '../cues/deadlineCues';
import type {Passage} from '../text/passages';
import type {Finding, FoundDay} from '../types';
import type {MoneyChoice} from './money';
import {frontRunners, heaviestFirst, isInFooter, toCandidates} from './ranking';
import type {Deadline} from './weighDeadlines';

const SURE = 4;
const IN_THE_RUNNING = 3;
const CLOSE_CALL = 1;
const WEIGHTS = {
  samePassage: 1,
  sameParagraph: 1,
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

const placesOf = (passages: Passage[]) =>
  new Set(passages.flatMap(passage => [passage, passage.paragraph]));

/** Gives a test of whether a deadline stands with one of `others` and not with the chosen amount. */
function standsWith(others: Passage[], {own}: MoneyChoice) {
  const [theirs, ours] = [placesOf(others), placesOf(own)];
  return ({passage}: Deadline): boolean =>
    [passage, passage.paragraph].some(
      place => theirs.has(place) && !ours.has(place),
    );
}

const reweigh = (
  deadlines: Deadline[],
  change: (deadline: Deadline) => number,
): Deadline[] =>
  deadlines.map(each => ({...each, weight: each.weight + change(each)}));

function chooseAmong(
  sure: Deadline[],
  money: MoneyChoice,
  today: Day,
): Deadline | undefined {
  const isRivals = standsWith(money.rivals, money);
  const isPrices = standsWith(money.prices, money);
  const fitting = reweigh(
    prefer(
      prefer(sure, each => !each.isTravelBy),
      each => !isRivals(each),
    ),
    each =>
      (isPrices(each) ? WEIGHTS.withPrice : 0) +
      (isInFooter(each.passage, money.own[0]) ? WEIGHTS.footer : 0),
  );
  const ahead = prefer(
    frontRunners(fitting, IN_THE_RUNNING),
    each => each.value.day >= today,
  );
  const stated = prefer(ahead, each => !each.isCounted);
  // Of two deadlines that both hold, the earlier is the one to act by.
  return frontRunners(stated, CLOSE_CALL).sort((a, b) =>
    compareText(a.value.day, b.value.day),
  )[0];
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
  const isRivals = standsWith(money.rivals, money);
  const sure = ranked.filter(
    each => each.weight >= SURE && !(neverEnds && isRivals(each)),
  );
  const chosen = chooseAmong(sure, money, today);
  return {
    chosen: chosen?.value ?? null,
    candidates: toCandidates(
      (chosen ? [chosen, ...ranked] : ranked).flatMap(bothReadings),
      ({day}) => day,
    ),
  };
}
