import type {Kind} from '../../items/item';
import type {CueTable} from '../cues/cueTable';
import {DISCLAIMER, TOPICS, TRADES, type Topic} from '../cues/kindCues';
import type {Passage} from '../text/passages';

/** A mail says what it is about early on, so each vote counts less than the last. */
const FADING = 0.8;
const MOST_VOTERS = 12;

function vote<Role extends string>(
  passages: Passage[],
  table: CueTable<Role>,
): Map<Role, number> {
  const votes = new Map<Role, number>();
  let voters = 0;
  for (const {text, isAdvert} of passages) {
    const cues = isAdvert ? [] : table.allIn(text);
    if (cues.length > 0) {
      const share = FADING ** voters * (DISCLAIMER.occurIn(text) ? 0.1 : 1);
      new Set(cues).forEach(({role, weight}) =>
        votes.set(role, (votes.get(role) ?? 0) + weight * share),
      );
      voters += 1;
    }
    if (voters === MOST_VOTERS) {
      break;
    }
  }
  return votes;
}

const winnerOf = <Role>(
  votes: Iterable<[Role, number]>,
): [Role, number] | undefined => [...votes].sort((a, b) => b[1] - a[1])[0];

const isNamedHolding = (entry: [Topic, number]): entry is [Kind, number] =>
  !['none', 'unnamed', 'return_window'].includes(entry[0]) && entry[1] >= 1;

/** Null when the text is about no money that the reader holds. */
export function chooseKind(passages: Passage[]): Kind | null {
  const votes = vote(passages, TOPICS);
  const [named, namedVotes = 0] =
    winnerOf([...votes].filter(isNamedHolding)) ?? [];
  const [topic, most = 0] =
    winnerOf<Topic>([
      ['unnamed', namedVotes + (votes.get('unnamed') ?? 0)],
      ['return_window', votes.get('return_window') ?? 0],
      ['none', votes.get('none') ?? 0],
    ]) ?? [];
  if (most === 0 || topic === 'none') {
    return null;
  }
  return topic === 'return_window'
    ? topic
    : (named ?? winnerOf(vote(passages, TRADES))?.[0] ?? 'other');
}
