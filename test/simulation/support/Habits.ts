import {Holder} from './Holder';
import type {Random} from './random';
import {SLOTS} from './spec';
import {DAY, HOUR, MINUTE, ZONES} from './time';
import type {World} from './World';

const KINDS = ['flight_credit', 'return_window', 'fsa', 'gift_card', 'other'];

// Around midnight and the hours that daylight saving skips or repeats, besides ordinary ones.
const REMINDER_HOURS = [0, 0.5, 1.5, 2.25, 7, 9, 9, 12, 18, 21, 23.5];

const DEEDS = {
  add: 6,
  editAmount: 4,
  editTitle: 1,
  editDate: 2,
  delete: 1,
  rescue: 3,
  undo: 3,
  setTime: 1,
  toggle: 1,
};

/** A holder's random behaviour, which leans toward the moments when reminders are at risk. */
export class Habits {
  private holder: Holder;
  private undoLast: (() => Promise<unknown>) | null = null;

  constructor(
    private world: World,
    private random: Random,
    private taste: {mostTickets: number; daysLeft(): number},
  ) {
    this.holder = new Holder(world);
  }

  addTicket(daysLeft = this.taste.daysLeft()) {
    return this.holder.add({
      kind: this.random.pick(KINDS),
      cents: this.someCents(),
      lastDay: this.world.phone.today + daysLeft,
    });
  }

  async visit() {
    const {world, random} = this;
    await world.open();
    for (let left = random.between(0, 4); left > 0; left--) {
      await world.wait(random.between(0, 2 * MINUTE));
      await this.doSomething();
    }
    world.leave();
    if (random.chance(0.4)) {
      world.endProcess();
    }
  }

  /** Lets no more than so much time go by, with flights but without opening the app. */
  async stayAway(longest: number) {
    const {world, random} = this;
    const end = world.phone.now + longest;
    for (let legs = random.pick([0, 0, 0, 0, 1, 2]); legs > 0; legs--) {
      await this.waitUpTo((end - world.phone.now) / 2);
      world.fly(random.pick(ZONES));
      if (legs === 1 && random.chance(0.5)) {
        return world.wait(
          Math.min(random.between(0, 3 * HOUR), end - world.phone.now),
        );
      }
    }
    return this.waitUpTo(end - world.phone.now);
  }

  /** Half the time, this ends close to the reminder time. */
  private waitUpTo(longest: number) {
    const {world, random} = this;
    const any = random.between(0, Math.floor(longest));
    const pastReminderTime = (world.phone.wall + any - world.wallet.time) % DAY;
    const close =
      any - pastReminderTime + random.between(-5 * MINUTE, 70 * MINUTE);
    const isPossible = close >= 0 && close <= longest;
    return world.wait(isPossible && random.chance(0.5) ? close : any);
  }

  private someCents() {
    return this.random.between(2, 3000) * this.random.pick([1, 100]);
  }

  private async doSomething() {
    const {world, random, holder, taste} = this;
    const {today} = world.phone;
    const active = [...world.wallet.tickets.values()].filter(
      ({lastDay}) => lastDay >= today,
    );
    const remindedToday = active.filter(({lastDay}) =>
      [0, 1, 6, 7, 29, 30].includes(lastDay - today),
    );
    const ticket =
      (random.chance(0.6) && random.pick(remindedToday)) || random.pick(active);
    const hasRoom = active.length < taste.mostTickets;

    const deeds = {
      add: hasRoom && (() => this.addTicket()),
      editAmount: () => holder.edit(ticket, {cents: this.someCents()}),
      editTitle: () =>
        holder.edit(ticket, {title: `Renamed ${random.between(1, 999)}`}),
      editDate: () => holder.edit(ticket, {lastDay: today + taste.daysLeft()}),
      delete: async () => (this.undoLast = await holder.delete(ticket)),
      rescue: async () => {
        const used = random.chance(0.3)
          ? ticket.cents
          : random.between(1, ticket.cents);
        this.undoLast = await holder.rescue(ticket, used, random.chance(0.8));
      },
      undo:
        hasRoom &&
        this.undoLast &&
        (() => this.undoLast().then(() => (this.undoLast = null))),
      setTime: () => holder.setTime(random.pick(REMINDER_HOURS) * HOUR),
      toggle: () => holder.setEnabled(random.pick(SLOTS), random.chance(0.75)),
    };
    const deed = deeds[ticket ? random.weighted(DEEDS) : 'add'];
    if (deed) {
      if (random.chance(0.05)) {
        world.crashAfter(random.between(0, 6));
      }
      await deed();
    }
  }
}
