import type {Kind} from '../../items/item';
import {weightOf, type Cue} from '../cues/cueTable';
import {
  ACTIONS,
  DUTY,
  GRACE,
  ISSUER_ACTS,
  NO_GRACE,
  POINTS_TO_HOLDING,
  REVISED,
  SUBJECTS,
  SUPERSEDED,
} from '../cues/deadlineCues';
import type {Mention} from '../find/mention';
import {firstClause, lastClause} from '../text/clauses';
import {sumWhere} from './ranking';

export interface Sense {
  weight: number;
  /** The last day to travel, which counts only where there is no last day to book. */
  isTravelBy: boolean;
  /** Something must be done by then. */
  isDuty: boolean;
}

const WEIGHTS = {
  pointsToHolding: 1,
  duty: 1,
  revised: 2,
  grace: 5,
  sideMatter: -2,
  issuerActs: -4,
  otherKind: -10,
  superseded: -8,
};

const ACTION_FOLLOWS = /\b(?:have|got|you)\b[\w ]{0,12}$/i;
const PURPOSE =
  /^[^,;]{0,32}?\b(?:to|for) (.*)|^( (?:\w+ ){0,3}(?:returns?|refund|money-back|trial|grace)\b)/i;

function actionOf({lead, before, after}: Mention<unknown>): Cue | undefined {
  const [, purpose, noun] = PURPOSE.exec(after) ?? [];
  const earlier = ACTIONS.lastIn(before);
  const later = ACTIONS.firstIn(purpose ?? noun ?? '');
  // "You have until May 1 to book" names the action last.
  return (
    (ACTION_FOLLOWS.test(before) ? (later ?? earlier) : (earlier ?? later)) ??
    ACTIONS.lastIn(lead)
  );
}

/** Each kind of ticket has its own deadline, among others that sound the same. */
function fitToKind(
  {lead, before, after}: Mention<unknown>,
  kind: Kind,
  action?: string,
  subject?: string,
): number {
  const isReturn = action === 'return' || subject === 'return';
  if (kind === 'return_window') {
    if (isReturn || action === 'send') {
      return 0;
    }
    return subject === 'payment' || subject === 'held'
      ? WEIGHTS.otherKind
      : WEIGHTS.sideMatter;
  }
  if (kind === 'fsa') {
    const [opening] = ACTIONS.allIn(lastClause(before));
    if (
      action === 'file' ||
      action === 'send' ||
      opening?.role === 'file' ||
      subject === 'payment'
    ) {
      return WEIGHTS.otherKind;
    }
    return GRACE.occurIn(before + firstClause(after)) &&
      !NO_GRACE.occurIn(lead + after)
      ? WEIGHTS.grace
      : 0;
  }
  if (action === 'file' && kind !== 'other' && subject !== 'held') {
    return WEIGHTS.sideMatter;
  }
  return isReturn && subject !== 'held' ? WEIGHTS.otherKind : 0;
}

/** Weighs what it is that ends, and what must be done by then. */
export function senseOf(mention: Mention<unknown>, kind: Kind): Sense {
  const {lead, before, after} = mention;
  const action = actionOf(mention);
  const subject = SUBJECTS.lastIn(lead);
  const isDuty = DUTY.occurIn(before);
  return {
    isDuty,
    isTravelBy: action?.role === 'travel',
    weight:
      weightOf(action) +
      weightOf(subject) +
      fitToKind(mention, kind, action?.role, subject?.role) +
      sumWhere([
        [
          !subject && POINTS_TO_HOLDING.occurIn(lead + after),
          WEIGHTS.pointsToHolding,
        ],
        [isDuty, WEIGHTS.duty],
        [REVISED.occurIn(before), WEIGHTS.revised],
        [ISSUER_ACTS.occurIn(lastClause(before)), WEIGHTS.issuerActs],
        [SUPERSEDED.occurIn(before), WEIGHTS.superseded],
      ]),
  };
}
