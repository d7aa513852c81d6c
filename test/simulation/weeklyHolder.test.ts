import {Habits} from './support/Habits';
import {must} from './support/must';
import {NO_TIMEOUT, simulate, YEAR} from './support/simulate';
import {DAY} from './support/time';

const TICKETS = 100;
const WEEK = 7 * DAY;

test(
  'a holder who opens the app weekly gets every reminder for 100 tickets spread over a year',
  () =>
    simulate(0.2, async (world, random) => {
      const {phone, tally} = world;
      const end = phone.now + YEAR;
      const habits = new Habits(world, random, {
        mostTickets: TICKETS,
        daysLeft: () => random.between(0, 365),
      });
      for (let count = 0; count < TICKETS; count++) {
        await habits.addTicket();
      }
      while (phone.now < end) {
        const nextVisit = phone.now + WEEK;
        await habits.visit();
        await habits.stayAway(nextVisit - phone.now);
        if (random.chance(0.8)) {
          await world.wait(nextVisit - phone.now);
        }
        must(
          !tally.counts['lost: it had no place'],
          'a week of reminders always has its places',
        );
      }
    }),
  NO_TIMEOUT,
);
