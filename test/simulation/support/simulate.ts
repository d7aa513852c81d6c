import {Phone, SYSTEMS} from './Phone';
import {seededRandom, type Random} from './random';
import {Tally} from './tally';
import {DAY, FIRST_INSTANT, ZONES} from './time';
import {World} from './World';

export const YEAR = 365 * DAY;

const {HOLDER_YEARS, SEED} = process.env;
const SHORT_RUN_YEARS = 24;

type Life = (world: World, random: Random) => Promise<void>;

async function liveOneYear(life: Life, seed: number, tally: Tally) {
  const random = seededRandom(seed);
  const systems = Object.keys(SYSTEMS);
  const system = systems[seed % systems.length];
  const start = FIRST_INSTANT + random.between(DAY, YEAR);
  const phone = new Phone(SYSTEMS[system], start, random.pick(ZONES), random);
  const world = new World(phone, tally);
  try {
    await world.install();
    await life(world, random);
    expect(phone.now - start).toBeGreaterThanOrEqual(YEAR);
    tally.add('holder-years');
  } catch (error) {
    const heading = `SEED=${seed} on ${system}. The last steps:`;
    throw new Error([error.message, heading, ...world.lastSteps()].join('\n'), {
      cause: error,
    });
  } finally {
    world.endProcess();
  }
}

/** Lives this share of the run's holder-years, each on a new phone with a seed of its own. */
export async function simulate(share: number, life: Life) {
  // The store's own timer must not go off by the machine's clock.
  jest.useFakeTimers({doNotFake: ['Date', 'setImmediate', 'nextTick']});
  const years = Math.ceil(Number(HOLDER_YEARS ?? SHORT_RUN_YEARS) * share);
  expect(years).toBeGreaterThan(0);
  const seeds = SEED
    ? [Number(SEED)]
    : Array.from({length: years}, (_, index) => index + 1);
  const tally = new Tally();
  for (const seed of seeds) {
    await liveOneYear(life, seed, tally);
  }
  if (HOLDER_YEARS) {
    tally.print(expect.getState().currentTestName);
  }
}

/** A long run takes as long as its size asks. */
export const NO_TIMEOUT = 2 ** 31 - 1;
