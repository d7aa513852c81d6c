import {KINDS, type Kind} from '../../items/item';
import type {CueTable} from '../cues/cueTable';
import {DISCLAIMER, TOPICS, TRADES, type Topic} from '../cues/kindCues';
import type {Passage} from '../text/passages';
import type {Finding} from '../types';

/** `none` is a text about money that the reader doesn't hold; `unknown` gives no sign either way. */
type Verdict = Kind | 'none' | 'unknown';

/** A mail says what it is about early on, so each vote counts less than the last. */
const FADING = 0.8;
const MOST_VOTERS = 12;
const PASSING_MENTION = 1.5;

function vote<Role extends string>(
  passages: Pick<Passage, 'text' | 'isAdvert'>[],
  table: CueTable<Role>,
): Map<Role, number> {
  const votes = new Map<Role, number>();
  let voters = 0;
  for (const {text, isAdvert} of passages) {
    const cues = isAdvert ? [] : table.allIn(text.replace(DISCLAIMER, ''));
    if (cues.length > 0) {
      const share = FADING ** voters;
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

function winnerOf<const Role>(
  votes: Iterable<[Role, number]>,
): [Role?, number?] {
  return (
    [...votes]
      .filter(([, count]) => count > 0)
      .sort((a, b) => b[1] - a[1])[0] ?? []
  );
}

function kindOfTrade(passages: Passage[]): Kind {
  const sender =
    passages.find(({message}) => message.sender && !message.isHearsay)?.message
      .sender ?? '';
  const [kind = 'other'] = winnerOf(
    vote([{text: sender, isAdvert: false}, ...passages], TRADES),
  );
  return kind;
}

export function chooseKind(passages: Passage[]): Verdict {
  const votes = vote(passages, TOPICS);
  const count = (topic: Topic) => votes.get(topic) ?? 0;
  const [named, namedCount = 0] = winnerOf(
    KINDS.filter(kind => kind !== 'return_window').map(
      (kind): [Kind, number] => [kind, count(kind)],
    ),
  );
  const [topic = 'unknown'] = winnerOf([
    ['held', namedCount + count('unnamed')],
    ['return_window', count('return_window')],
    ['none', count('none') - count('granted')],
  ]);
  if (topic !== 'held') {
    return topic;
  }
  return named && namedCount >= PASSING_MENTION ? named : kindOfTrade(passages);
}

/** Words alone don't make a holding, as an advert speaks of gift cards too. */
export function isHolding(
  verdict: Verdict,
  money: Finding<unknown>,
  expiry: Finding<unknown>,
): boolean {
  const [hasMoney, hasExpiry] = [money.chosen !== null, expiry.chosen !== null];
  // With no word for what it is, only a lone amount and its deadline will do.
  return verdict === 'unknown'
    ? hasMoney && hasExpiry && money.candidates.length === 1
    : verdict !== 'none' && (hasMoney || hasExpiry);
}
