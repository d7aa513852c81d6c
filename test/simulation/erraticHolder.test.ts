import {Habits} from './support/Habits';
import {NO_TIMEOUT, simulate, YEAR} from './support/simulate';
import {DAY, HOUR} from './support/time';

const ABSENCES = [HOUR, DAY, DAY, 2 * DAY, 4 * DAY, 10 * DAY, 30 * DAY];
const NEAR_A_REMINDER = [0, 1, 2, 7, 8, 30, 31];

test(
  'reminders stay true through force-stops, permission changes, crowded days and long absences',
  () =>
    simulate(0.5, async (world, random) => {
      const {phone} = world;
      const end = phone.now + YEAR;
      const mostTickets = random.pick([1, 3, 15, 60]);
      const habits = new Habits(world, random, {
        mostTickets,
        daysLeft: () =>
          random.chance(0.5)
            ? random.pick(NEAR_A_REMINDER)
            : random.between(0, 120),
      });
      for (let count = 0; count < mostTickets; count++) {
        await habits.addTicket();
      }
      while (phone.now < end) {
        await habits.visit();
        if (phone.system.keepsInstants && random.chance(0.1)) {
          world.forceStop();
        }
        await habits.stayAway(random.pick(ABSENCES));
        if (random.chance(phone.isAllowed ? 0.04 : 0.4)) {
          world.setPermission(!phone.isAllowed);
          await habits.stayAway(random.pick(ABSENCES));
        }
      }
    }),
  NO_TIMEOUT,
);
