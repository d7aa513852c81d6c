import type {Kind} from '../../items/item';
import type {Money} from '../../money/currencies';
import {
  AMOUNT_CUES,
  CHANGED_TO,
  EARLIER_AMOUNT,
  NAMES_HOLDING,
  PLAIN_LABEL,
  type AmountRole,
} from '../cues/amountCues';
import {weightOf, type Cue} from '../cues/cueTable';
import {NEVER_ENDS} from '../cues/deadlineCues';
import {excerptOf, type Mention} from '../find/mention';
import {firstClause, lastClause} from '../text/clauses';
import {favourOldestPlanYear} from './planYears';
import {
  isInFooter,
  reweigh,
  sumWhere,
  weightOfPlace,
  type Weighed,
} from './ranking';

export interface WeighedAmount extends Weighed<Money> {
  /** What the words before it and after it say that it is. */
  roles: (AmountRole | undefined)[];
}

const WEIGHTS = {
  plainLabel: 4,
  changedTo: 9,
  bothSides: 1,
  worthOfHolding: 1.5,
  tabulated: 1,
  namesHolding: 0.5,
  neverEnds: -1.5,
  yours: 0.25,
  whole: -4,
  rangeEnd: -4,
  subtracted: -6,
  earlier: -9,
  footer: -2.5,
};

// A cue beyond one of these is about something else.
const ASIDE =
  /[:)]| - | (?:which|when|if|after|with|plus|or(?! more| less| over| above)) /i;
// "The fare, $80, is kept as credit" goes on about the same amount.
const APPOSITION =
  /^(?:[,)]| \([^)]*\))(?: which)?(?= (?:is|are|was|were|has|will|now|kept|held|\w+ed) )/i;
const BRACKETED = /\((?![^()]*refundable)[^()]*\)/gi;
const PART_OF = /^ (?:out )?of (?:your|the|an?)? ?(?:original )?$/i;

function cuesAround(
  {passage, end, after}: Mention<Money>,
  before: string,
  kind: Kind,
): (Cue<AmountRole> | undefined)[] {
  const cues = AMOUNT_CUES[kind === 'return_window' ? 'return' : 'held'];
  const nearest = cues.before.lastIn(before);
  return [
    // "Your balance, as of today, is" carries over its commas; "After the fee," does not.
    weightOf(nearest) < 0 ? cues.before.lastIn(lastClause(before)) : nearest,
    // In "$15 of your $40 card is left", the last word is about the part.
    PART_OF.test(after)
      ? cues.after.allIn(firstClause(passage.text.slice(end, end + 100))).at(-1)
      : cues.after.firstIn(
          firstClause(after.replace(APPOSITION, '')).split(ASIDE, 1)[0] ?? '',
        ),
  ];
}

function weigh(mention: Mention<Money>, kind: Kind): WeighedAmount {
  const {value, passage, lead, end} = mention;
  const words = mention.before.replace(BRACKETED, '');
  const [before, after] = cuesAround(mention, words, kind);
  const isHeadline = lead === '' && end === passage.text.length;
  const label =
    before?.weight ??
    (PLAIN_LABEL.occurIn(words) || isHeadline ? WEIGHTS.plainLabel : 0);
  // Of two cues in favour the stronger counts; every cue against does.
  const inFavour = Math.max(
    label,
    weightOf(after),
    /^ to $/i.test(words) && CHANGED_TO.occurIn(lead) ? WEIGHTS.changedTo : 0,
  );
  const against = Math.min(label, 0) + Math.min(weightOf(after), 0);
  const adjustments = sumWhere([
    [before?.role === 'given' && weightOf(after) > 0, WEIGHTS.bothSides],
    [inFavour > 0 && end === passage.text.length, WEIGHTS.tabulated],
    [
      before?.role === 'worth' && NAMES_HOLDING.occurIn(words),
      WEIGHTS.worthOfHolding,
    ],
    [NAMES_HOLDING.occurIn(lead + mention.after), WEIGHTS.namesHolding],
    [
      inFavour > WEIGHTS.plainLabel && NEVER_ENDS.occurIn(mention.after),
      WEIGHTS.neverEnds,
    ],
    [/\byour $/i.test(words) && inFavour > 0, WEIGHTS.yours],
    [PART_OF.test(words), WEIGHTS.whole],
    [/^ to $/i.test(words) && inFavour === 0, WEIGHTS.rangeEnd],
    [!before && words.endsWith(' -'), WEIGHTS.subtracted],
    [EARLIER_AMOUNT.occurIn(words), WEIGHTS.earlier],
  ]);
  return {
    value,
    passage,
    roles: [before?.role, after?.role],
    excerpt: () => excerptOf(passage.text, mention, lead),
    weight: inFavour + against + adjustments + weightOfPlace(passage),
  };
}

export function weighAmounts(
  amounts: Mention<Money>[],
  kind: Kind,
): WeighedAmount[] {
  const weighed = amounts.map(mention => weigh(mention, kind));
  const firstSure = weighed.find(
    ({weight}) => weight >= WEIGHTS.plainLabel,
  )?.passage;
  return reweigh(
    kind === 'fsa' ? favourOldestPlanYear(weighed) : weighed,
    ({passage}) => (isInFooter(passage, firstSure) ? WEIGHTS.footer : 0),
  );
}
