import type {Money} from '../../money/currencies';
import type {Passage} from '../text/passages';
import type {Finding} from '../types';
import {frontRunners, heaviestFirst, toCandidates} from './ranking';
import {favourResults} from './sums';
import type {WeighedAmount} from './weighAmounts';

export interface MoneyChoice {
  finding: Finding<Money>;
  /** Where the chosen amount stands. */
  own: Passage[];
  /** Where the holder's other amounts stand, which may have deadlines of their own. */
  rivals: Passage[];
  /** Where the amounts stand that are not the holder's. */
  prices: Passage[];
}

const SURE = 3;
const CLOSE_CALL = 1;
const LONGEST_NOTE = 360;

const keyOf = ({amountMinor, currency}: Money): string =>
  `${amountMinor} ${currency}`;

const isSame = (a: WeighedAmount, b?: WeighedAmount): boolean =>
  b !== undefined && keyOf(a.value) === keyOf(b.value);

/** An amount with little in its favour will do when it has no competitor and is nowhere called a price. */
function sureAmong(ranked: WeighedAmount[]): WeighedAmount[] {
  const [best] = ranked;
  if (!best || best.weight >= SURE || best.weight < 0) {
    return ranked.filter(({weight}) => weight >= SURE);
  }
  const competitors = ranked.filter(
    ({weight}) => weight > (best.weight > 0 ? 0 : -SURE),
  );
  const isPrice = ranked.some(
    each => each.weight <= -SURE && isSame(each, best),
  );
  // A sentence in a longer mail would say so if its amount were the holder's.
  const isAside =
    best.weight === 0 &&
    best.passage.text.endsWith('.') &&
    best.passage.message.lines.join('').length > LONGEST_NOTE;
  return !isPrice && !isAside && competitors.every(each => isSame(each, best))
    ? competitors
    : [];
}

/** "You used $30 of your $100 card" leaves an amount that the text doesn't give. */
const isPartlySpent = (best: WeighedAmount, all: WeighedAmount[]): boolean =>
  !best.roles.includes('remaining') &&
  all.some(
    ({passage, roles, value}) =>
      passage === best.passage &&
      roles.includes('spent') &&
      value.amountMinor <= best.value.amountMinor,
  );

function chooseAmong(sure: WeighedAmount[]): WeighedAmount | undefined {
  const runners = frontRunners(sure, CLOSE_CALL);
  const [first] = runners;
  const isAlike = ({roles}: WeighedAmount) =>
    roles.join() === first?.roles.join();
  // Amounts described alike are all the holder's, and the largest matters most.
  const [largest] = runners
    .filter(isAlike)
    .sort((a, b) => b.value.amountMinor - a.value.amountMinor);
  const isDisputed = runners.some(
    each =>
      each.weight === first?.weight && !isAlike(each) && !isSame(each, largest),
  );
  const isRepeated = runners.filter(each => isSame(each, largest)).length > 1;
  return isDisputed && !isRepeated ? undefined : largest;
}

export function chooseMoney(amounts: WeighedAmount[]): MoneyChoice {
  const ranked = heaviestFirst(favourResults(amounts));
  const sure = sureAmong(ranked);
  const best = chooseAmong(sure);
  const chosen =
    best && best.value.amountMinor > 0 && !isPartlySpent(best, ranked)
      ? best
      : undefined;
  const offered = ranked.filter(({value}) => value.amountMinor > 0);
  const passagesOf = (all: WeighedAmount[]) => all.map(({passage}) => passage);
  return {
    finding: {
      chosen: chosen?.value ?? null,
      candidates: toCandidates(chosen ? [chosen, ...offered] : offered, keyOf),
    },
    own: passagesOf(sure.filter(each => isSame(each, chosen))),
    rivals: passagesOf(sure.filter(each => !isSame(each, chosen))),
    prices: passagesOf(ranked.filter(({weight}) => weight < SURE)),
  };
}
