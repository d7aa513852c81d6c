import {idNumbered} from '../../../dev/sampleTickets';
import type {Random} from '../../simulation/support/random';
import type {Holdings} from './holdings';

export interface Scene {
  held: Holdings;
  random: Random;
  now: number;
  open: object[];
  rescued: object[];
  lastDeleted?: object;
}

const DAY = 86_400_000;
const MORE_THAN_ONE_BATCH = 260;

export const stamp = (instant: number) => new Date(instant).toISOString();
export const originOf = ticket => ticket.splitFrom ?? ticket.id;

/** A long note takes a ticket past the size at which iOS gives it a file of its own. */
export const someDetails = ({random, now}: Scene) => ({
  title: `Ticket ${random.between(1, 9999)}`,
  amountMinor: random.between(2, 90_000),
  expiresOn: stamp(now + random.pick([0, 1, 9, 45]) * DAY).slice(0, 10),
  note: 'n'.repeat(random.pick([1, 30, 400, 1500])),
});

export const newTicket = (scene: Scene) => ({
  id: idNumbered(scene.random.between(1, 1e9)),
  kind: 'gift_card',
  currency: 'USD',
  status: 'active',
  createdAt: stamp(scene.now),
  updatedAt: stamp(scene.now),
  ...someDetails(scene),
});

export const used = (ticket, usedMinor: number, now: number) => ({
  ...ticket,
  status: 'rescued',
  rescuedAmountMinor: usedMinor,
  rescuedAt: stamp(now),
});

export const split = (ticket, usedMinor: number, now: number) => ({
  part: {
    ...used(ticket, usedMinor, now),
    amountMinor: usedMinor,
    splitFrom: originOf(ticket),
  },
  rest: {...ticket, amountMinor: ticket.amountMinor - usedMinor},
});

export const draftOf = ({kind, title, amountMinor, expiresOn, note = ''}) => ({
  kind,
  title,
  amount: (amountMinor / 100).toFixed(2),
  currency: 'USD',
  expiresOn,
  purchaseDate: '',
  windowDays: '',
  merchant: '',
  reference: '',
  note,
});

export const somePreferences = ({random}: Scene) => ({
  homeCurrency: random.pick(['USD', 'EUR', 'JPY']),
  reminderTime: `${random.between(10, 23)}:30`,
});

/** A ticket and its used parts, after another phone edited it, used some, or undid a rescue. */
function changedElsewhere(scene: Scene, own, relatives) {
  const {random, now} = scene;
  const edits = [own, ...relatives].map(each => Date.parse(each.updatedAt));
  const ticket = {...own, updatedAt: stamp(Math.max(...edits) + 1)};
  const undone = relatives.find(
    each => each.splitFrom && each.status === 'rescued',
  );
  if (undone && random.chance(0.5)) {
    return [
      {...ticket, amountMinor: ticket.amountMinor + undone.amountMinor},
      ...relatives.filter(each => each !== undone),
    ];
  }
  if (ticket.amountMinor < 2 || random.chance(0.5)) {
    return [{...ticket, ...someDetails(scene)}, ...relatives];
  }
  const {part, rest} = split(
    ticket,
    random.between(1, ticket.amountMinor - 1),
    now,
  );
  return [rest, {...part, id: newTicket(scene).id}, ...relatives];
}

/** Another phone's tickets: those that are newer than ours, and ours of which it has older copies. */
export function anotherPhone(scene: Scene) {
  const {held, random, open} = scene;
  const isLarge = random.chance(0.04);
  const newer = Array.from(
    {length: isLarge ? MORE_THAN_ONE_BATCH : random.between(1, 4)},
    () => ({...newTicket(scene), ...(isLarge && {note: 'n'})}),
  );
  let untouched = Object.values(held.tickets);
  for (const own of open.slice(0, random.between(0, 3))) {
    const family = untouched.filter(each => originOf(each) === originOf(own));
    if (family.includes(own)) {
      newer.push(
        ...changedElsewhere(
          scene,
          own,
          family.filter(each => each !== own),
        ),
      );
      untouched = untouched.filter(each => !family.includes(each));
    }
  }
  return {newer, untouched};
}

export const backupOf = (tickets, preferences = {}) => ({
  exportedAt: stamp(0),
  settings: {
    homeCurrency: 'USD',
    reminderTime: '09:00',
    offsetsEnabled: {d30: true, d7: true, d1: true, d0: true},
    ...preferences,
  },
  tickets,
});
