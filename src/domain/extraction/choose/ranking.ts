import type {Passage} from '../text/passages';
import type {Candidate} from '../types';

export interface Weighed<Value> {
  value: Value;
  weight: number;
  passage: Passage;
  excerpt: () => string;
}

const MOST_CANDIDATES = 8;
const OUTDATED = 8;

/** Hearsay counts for less, and an advert's money is nobody's yet. */
export const weightOfPlace = ({isAdvert, message}: Passage): number =>
  (isAdvert ? -8 : 0) + (message.isHearsay ? -2 : 0);

/** Whether an advert or small print stands between the main passage and this one. */
export const isInFooter = (passage: Passage, main?: Passage): boolean =>
  passage.message === main?.message && passage.section > main.section;

export const sumWhere = (rules: [applies: boolean, weight: number][]): number =>
  rules.reduce((sum, [applies, weight]) => (applies ? sum + weight : sum), 0);

export const reweigh = <Each extends {weight: number}>(
  all: Each[],
  change: (each: Each) => number,
): Each[] => all.map(each => ({...each, weight: each.weight + change(each)}));

export const heaviestFirst = <Each extends {weight: number}>(
  all: Each[],
): Each[] => [...all].sort((a, b) => b.weight - a.weight);

/** Those within `margin` of the heaviest, once the issuer's newest word has overruled the rest. */
export function frontRunners<Each extends Weighed<unknown>>(
  sure: Each[],
  margin: number,
): Each[] {
  const newest = sure.reduce(
    (age, {passage: {message}}) =>
      message.isHearsay ? age : Math.min(age, message.age),
    Infinity,
  );
  const standing = ({weight, passage}: Each) =>
    weight - (passage.message.age === newest ? 0 : OUTDATED);
  const best = sure.reduce(
    (most, each) => Math.max(most, standing(each)),
    -Infinity,
  );
  return sure.filter(each => standing(each) >= best - margin);
}

/** The first few different values. */
export function toCandidates<Value>(
  ranked: Pick<Weighed<Value>, 'value' | 'excerpt'>[],
  keyOf: (value: Value) => string,
): Candidate<Value>[] {
  const candidates = new Map<string, Candidate<Value>>();
  for (const {value, excerpt} of ranked) {
    if (candidates.size < MOST_CANDIDATES && !candidates.has(keyOf(value))) {
      candidates.set(keyOf(value), {value, excerpt: excerpt()});
    }
  }
  return [...candidates.values()];
}
