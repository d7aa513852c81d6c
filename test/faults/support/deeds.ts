import type {Random} from '../../simulation/support/random';
import {
  NEW_PART,
  NOTHING,
  withSettings,
  withTickets,
  type Holdings,
} from './holdings';
import {
  anotherPhone,
  backupOf,
  draftOf,
  newTicket,
  originOf,
  someDetails,
  somePreferences,
  split,
  stamp,
  used,
  type Scene,
} from './samples';

/** An action of the holder's, with its whole effect worked out from the requirements. */
export interface Deed {
  name: string;
  after: Holdings;
  run(store): Promise<{ok: boolean}>;
}

const save = ({held}: Scene, ticket) => ({
  after: withTickets(held, {[ticket.id]: ticket}),
  run: ({actions}) => actions.saveItem(ticket.id, draftOf(ticket)),
});

const changeSettings = ({held}: Scene, changes) => ({
  after: withSettings(held, changes),
  run: ({actions}) => actions.changeSettings(changes),
});

/** Each gives nothing when it cannot be done now. */
const DEEDS = {
  add: scene => save(scene, newTicket(scene)),

  edit(scene) {
    const ticket = scene.random.pick(scene.open);
    return ticket && save(scene, {...ticket, ...someDetails(scene)});
  },

  delete({held, random, open}) {
    const ticket = random.pick(open);
    return (
      ticket && {
        after: withTickets(held, {[ticket.id]: undefined}),
        run: ({actions}) => actions.deleteItem(ticket.id),
      }
    );
  },

  undoDelete: ({held, lastDeleted}) =>
    lastDeleted &&
    !held.tickets[lastDeleted.id] && {
      after: withTickets(held, {[lastDeleted.id]: lastDeleted}),
      run: ({actions}) => actions.undoDelete(lastDeleted),
    },

  rescue({held, random, open, now}) {
    const ticket = random.pick(open);
    const usedMinor = ticket && random.between(1, ticket.amountMinor);
    return (
      ticket && {
        after: withTickets(held, {[ticket.id]: used(ticket, usedMinor, now)}),
        run: ({actions}) =>
          actions.rescueItem(ticket, {usedMinor, keepRest: false}),
      }
    );
  },

  split({held, random, open, now}) {
    const ticket = random.pick(open.filter(each => each.amountMinor > 1));
    if (!ticket) {
      return null;
    }
    const usedMinor = random.between(1, ticket.amountMinor - 1);
    const {part, rest} = split(ticket, usedMinor, now);
    return {
      after: withTickets(held, {[ticket.id]: rest, [NEW_PART]: part}),
      run: ({actions}) =>
        actions.rescueItem(ticket, {usedMinor, keepRest: true}),
    };
  },

  undoRescue({held, random, open, rescued}) {
    const ticket = random.pick(rescued);
    const [rest, otherRest] = open.filter(
      each => ticket && originOf(each) === originOf(ticket),
    );
    // With two rests of one ticket, the money may rightly go back to either.
    if (!ticket || otherRest) {
      return null;
    }
    // The two become one, under the id that it all began with where they hold it.
    const [kept, absorbed] = ticket.splitFrom ? [rest, ticket] : [ticket, rest];
    const [latest] = Object.values(held.tickets)
      .filter(each => originOf(each) === originOf(ticket))
      .sort((a, b) => b.updatedAt.localeCompare(a.updatedAt));
    const changes = rest
      ? {
          [absorbed.id]: undefined,
          [kept.id]: {
            ...rest,
            amountMinor: rest.amountMinor + ticket.amountMinor,
          },
        }
      : {
          [ticket.id]: {
            ...latest,
            amountMinor: ticket.amountMinor,
            status: 'active',
          },
        };
    return {
      after: withTickets(held, changes),
      run: ({actions}) => actions.undoRescue(ticket.id, {onTheSpot: false}),
    };
  },

  settings: scene => changeSettings(scene, somePreferences(scene)),

  import(scene) {
    const {newer, untouched} = anotherPhone(scene);
    const older = untouched.map(each => ({
      ...each,
      title: 'Outdated',
      updatedAt: stamp(0),
    }));
    const preferences = somePreferences(scene);
    const backup = backupOf([...older, ...newer], preferences);
    const tickets = Object.fromEntries(
      [...untouched, ...newer].map(each => [each.id, each]),
    );
    return {
      after: withSettings({...scene.held, tickets}, preferences),
      run: ({actions}) => actions.importBackup(backup, () => {}),
    };
  },

  deleteAll: () => ({
    after: NOTHING,
    run: ({actions}) => actions.deleteAllData(),
  }),
};

const WEIGHTS = {
  add: 3,
  edit: 4,
  delete: 2,
  undoDelete: 4,
  rescue: 2,
  split: 4,
  undoRescue: 5,
  settings: 1,
  import: 2,
  deleteAll: 1,
};

export function chooseDeed(
  held: Holdings,
  random: Random,
  now: number,
  lastDeleted,
): Deed {
  const today = stamp(now).slice(0, 10);
  const tickets = Object.values(held.tickets);
  const scene = {
    held,
    random,
    now,
    lastDeleted,
    open: tickets.filter(
      each => each.status !== 'rescued' && each.expiresOn >= today,
    ),
    rescued: tickets.filter(each => each.status === 'rescued'),
  };
  if (!held.settings.onboarded) {
    return {name: 'onboard', ...changeSettings(scene, {onboarded: true})};
  }
  for (;;) {
    const name = random.weighted(WEIGHTS);
    const deed = DEEDS[name](scene);
    if (deed) {
      return {name, ...deed};
    }
  }
}
