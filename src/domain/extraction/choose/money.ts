import type {Kind} from '../../items/item';
import type {Money} from '../../money/currencies';
import {
  AMOUNT_CUES,
  EARLIER_AMOUNT,
  NAMES_HOLDING,
  PLAIN_LABEL,
  type AmountRole,
} from '../cues/amountCues';
import {weightOf} from '../cues/cueTable';
import {excerptOf, type Mention} from '../find/mention';
import {firstClause, lastClause} from '../text/clauses';
import type {Passage} from '../text/passages';
import type {Finding} from '../types';
import {
  frontRunners,
  heaviestFirst,
  isInFooter,
  toCandidates,
  weightOfPlace,
  type Weighed,
} from './ranking';

export interface MoneyChoice {
  finding: Finding<Money>;
  /** Where the chosen amount stands. */
  own: Passage[];
  /** Where the holder's other amounts stand, which may have deadlines of their own. */
  rivals: Passage[];
  /** Where the amounts stand that are not the holder's. */
  prices: Passage[];
}

interface WeighedAmount extends Weighed<Money> {
  roles: (AmountRole | undefined)[];
}

const SURE = 3;
const WEIGHTS = {plainLabel: 4, earlier: -7, footer: -2.5, namesHolding: 0.5};

// A cue beyond one of these is about something else.
const ASIDE = /[:)]| - | (?:which|when|if|after|with|plus) /i;

const keyOf = ({amountMinor, currency}: Money): string =>
  `${amountMinor} ${currency}`;

function weigh(mention: Mention<Money>, kind: Kind | null): WeighedAmount {
  const {value, passage, lead} = mention;
  const cues = AMOUNT_CUES[kind === 'return_window' ? 'return' : 'held'];
  const words = mention.before.replace(/\([^()]*\)/g, '');
  const nearest = cues.before.lastIn(words);
  // "Your balance, as of today, is" carries over its commas; "After the fee," does not.
  const before =
    weightOf(nearest) > 0 ? nearest : cues.before.lastIn(lastClause(words));
  const after = cues.after.firstIn(
    firstClause(mention.after).split(ASIDE, 1)[0] ?? '',
  );
  const label = before
    ? before.weight
    : PLAIN_LABEL.occurIn(words)
      ? WEIGHTS.plainLabel
      : 0;
  // Two cues in favour say no more than the stronger one; every cue against counts.
  const inFavour = Math.max(label, weightOf(after), 0);
  const against = Math.min(label, 0) + Math.min(weightOf(after), 0);
  return {
    value,
    passage,
    roles: [before?.role, after?.role],
    excerpt: () => excerptOf(passage.text, mention, lead),
    weight:
      inFavour +
      against +
      weightOfPlace(passage) +
      (EARLIER_AMOUNT.occurIn(words) ? WEIGHTS.earlier : 0) +
      (NAMES_HOLDING.occurIn(lead + mention.after) ? WEIGHTS.namesHolding : 0),
  };
}

/** In a mail about the holder's money, the one amount with nothing against it needs no cue. */
function sureAmong(ranked: WeighedAmount[]): WeighedAmount[] {
  const possible = ranked.filter(({weight}) => weight >= 0);
  return new Set(possible.map(({value}) => keyOf(value))).size === 1
    ? possible
    : possible.filter(({weight}) => weight >= SURE);
}

/** "You used $30 of your $100 card" leaves an amount that the text doesn't give. */
const isPartlySpent = (best: WeighedAmount, all: WeighedAmount[]): boolean =>
  !best.roles.includes('remaining') &&
  all.some(
    ({passage, roles}) => passage === best.passage && roles.includes('spent'),
  );

export function chooseMoney(
  amounts: Mention<Money>[],
  kind: Kind | null,
): MoneyChoice {
  const weighed = amounts.map(mention => weigh(mention, kind));
  const heart = weighed.find(({weight}) => weight > SURE)?.passage;
  const ranked = heaviestFirst(
    weighed.map(each =>
      isInFooter(each.passage, heart)
        ? {...each, weight: each.weight + WEIGHTS.footer}
        : each,
    ),
  );
  const sure = kind ? sureAmong(ranked) : [];
  const [best] = frontRunners(sure, WEIGHTS.namesHolding).sort(
    (a, b) => b.value.amountMinor - a.value.amountMinor,
  );
  const chosen =
    best && best.value.amountMinor > 0 && !isPartlySpent(best, ranked)
      ? [best]
      : [];
  const isChosen = ({value}: WeighedAmount) =>
    chosen.some(each => keyOf(each.value) === keyOf(value));
  return {
    finding: {
      chosen: chosen[0]?.value ?? null,
      candidates: toCandidates(
        [...chosen, ...ranked.filter(({value}) => value.amountMinor > 0)],
        keyOf,
      ),
    },
    own: sure.filter(isChosen).map(({passage}) => passage),
    prices: ranked
      .filter(({weight}) => weight < SURE)
      .map(({passage}) => passage),
    rivals: sure.filter(each => !isChosen(each)).map(({passage}) => passage),
  };
}
