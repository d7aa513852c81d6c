import {Holder} from './support/Holder';
import {Phone, SYSTEMS} from './support/Phone';
import {Tally} from './support/tally';
import {HOUR, MINUTE} from './support/time';
import {World} from './support/World';

const EIGHT_IN_NEW_YORK = Date.parse('2027-03-01T13:00Z');
const asLateAsCanBe = {between: (_soonest, latest) => latest};

let world: World;

/** At 08:00 in New York, with one $50 gift card. The oracle watches these too. */
async function begin(system: keyof typeof SYSTEMS, daysLeft: number) {
  const phone = new Phone(
    SYSTEMS[system],
    EIGHT_IN_NEW_YORK,
    'America/New_York',
    asLateAsCanBe,
  );
  world = new World(phone, new Tally());
  await world.install();
  const holder = new Holder(world);
  const ticket = await holder.add({lastDay: phone.today + daysLeft});
  return {holder, ticket};
}

afterEach(() => world.endProcess());

test('a reminder dropped by a force-stop comes when the app is opened later that day', async () => {
  await begin('android', 0);
  world.forceStop();
  await world.wait(4 * HOUR);
  await world.open();
  await world.wait(2 * HOUR);
  expect(world.headlines).toEqual(['$50 gift card expires today']);
});

test('one that an iPhone jumped over comes even when its old instant has passed too', async () => {
  await begin('iosHoldingSkipped', 0);
  world.leave();
  world.fly('Europe/London');
  await world.wait(3 * HOUR);
  await world.open();
  await world.wait(MINUTE);
  expect(world.headlines).toEqual(['$50 gift card expires today']);
});

test('one whose whole evening a flight skipped comes with the true days left', async () => {
  const {holder} = await begin('android', 7);
  await holder.setTime(21 * HOUR);
  world.fly('Pacific/Auckland');
  await world.open();
  await world.wait(2 * HOUR);
  expect(world.headlines).toEqual(['$50 gift card expires in 6 days']);
});

test('an edit just after midnight does not silence a late reminder of the day before', async () => {
  const {holder, ticket} = await begin('android', 7);
  await holder.setTime(23.5 * HOUR);
  await world.wait(16 * HOUR + 10 * MINUTE);
  await holder.edit(ticket, {cents: 2000});
  await world.wait(2 * HOUR);
  expect(world.headlines).toEqual(['$20 gift card expires in 6 days']);
});

test('an alarm that Android may still deliver is left alone', async () => {
  const {ticket} = await begin('android', 0);
  const alarm = world.phone.alarms.get(`${ticket.id}:d0`);
  world.endProcess();
  await world.wait(HOUR + 59 * MINUTE);
  await world.open();
  expect(world.phone.alarms.get(alarm.id)).toBe(alarm);
});

describe('an iPhone that flies east and back west without the app being opened', () => {
  async function flyEastAndBack() {
    world.leave();
    world.fly('Europe/London');
    await world.wait(MINUTE);
    world.fly('America/Los_Angeles');
    await world.open();
    await world.wait(12 * HOUR);
  }

  test('does not repeat what it delivered there', async () => {
    await begin('iosFiringSkipped', 7);
    await flyEastAndBack();
    expect(world.headlines).toEqual(['$50 gift card expires in 7 days']);
  });

  test('repeats its very last alarm, which it might as well have lost', async () => {
    await begin('iosFiringSkipped', 0);
    await flyEastAndBack();
    expect(world.headlines).toHaveLength(2);
  });
});

test('a reminder cancelled just before a crash is not taken for delivered', async () => {
  const {holder, ticket} = await begin('iosFiringSkipped', 7);
  world.crashAfter(3);
  const undo = await holder.delete(ticket);
  await undo();
  await world.wait(HOUR);
  expect(world.tally.counts['step: crash']).toBe(1);
  expect(world.headlines).toEqual(['$50 gift card expires in 7 days']);
});
