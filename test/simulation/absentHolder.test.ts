import {Habits} from './support/Habits';
import {must} from './support/must';
import {NO_TIMEOUT, simulate, YEAR} from './support/simulate';
import {DAY} from './support/time';

const MOST_TICKETS = 25;

test(
  'a holder who never opens the app again is warned about each of up to 25 tickets',
  () =>
    simulate(0.3, async (world, random) => {
      const {phone, oracle, tally} = world;
      const soonest = random.pick([0, 0, 40, 300]);
      const latest = Math.min(soonest + random.pick([0, 10, 60, 365]), 365);
      const habits = new Habits(world, random, {
        mostTickets: MOST_TICKETS,
        daysLeft: () => random.between(soonest, latest),
      });
      const tickets = Math.min(random.between(1, 60), MOST_TICKETS);
      for (let count = 0; count < tickets; count++) {
        await habits.addTicket();
      }
      world.leave();
      await habits.stayAway(3 * DAY);
      await habits.visit();

      const toWarn = oracle.ticketsStillToWarn();
      oracle.warned.clear();
      oracle.debts.letDown.clear();
      const end = phone.now + YEAR + 3 * DAY;
      while (phone.now < end) {
        await habits.stayAway(60 * DAY);
        world.endProcess();
      }

      for (const id of toWarn) {
        const isWarned = oracle.warned.has(id);
        must(
          isWarned || oracle.debts.letDown.has(id),
          'each ticket is warned about',
          id,
        );
        tally.add(
          isWarned
            ? 'tickets warned about'
            : 'tickets whose only warning iOS skipped',
        );
      }
    }),
  NO_TIMEOUT,
);
