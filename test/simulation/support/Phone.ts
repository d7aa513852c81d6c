import type {Random} from './random';
import {dayOf, HOUR, wallAt, wallReachedAt} from './time';

/** What iOS does with a trigger that its clock jumps over is unconfirmed, so both guesses run. */
export const SYSTEMS = {
  android: {limit: 500, keepsInstants: true, lateness: HOUR},
  iosFiringSkipped: {limit: 64, firesSkipped: true, lateness: 0},
  iosHoldingSkipped: {limit: 64, firesSkipped: false, lateness: 0},
};

export interface Alarm {
  id: string;
  itemId: string | null;
  slot: string;
  message: {title: string; body: string};
  instant: number;
  wall: number;
  delay: number;
  /** By a force-stop. It is still listed. */
  isDropped: boolean;
}

/** A phone's clock and alarms. */
export class Phone {
  alarms = new Map<string, Alarm>();
  isAllowed = true;

  constructor(
    public system,
    public now: number,
    public zone: string,
    private random: Random,
  ) {}

  get wall() {
    return wallAt(this.now, this.zone);
  }

  get wallReached() {
    return wallReachedAt(this.now, this.zone);
  }

  get today() {
    return dayOf(this.wall);
  }

  schedule(itemId, slot, instant, message) {
    if (!this.isAllowed) {
      return null;
    }
    const id = `${itemId ?? 'app'}:${slot}`;
    const isFull =
      !this.alarms.has(id) && this.alarms.size >= this.system.limit;
    if (instant <= this.now || isFull) {
      throw new Error('The phone refused this reminder.');
    }
    this.alarms.set(id, {
      id,
      itemId,
      slot,
      message,
      instant,
      wall: wallAt(instant, this.zone),
      delay: this.random.between(0, this.system.lateness),
      isDropped: false,
    });
    return id;
  }

  forceStop() {
    this.alarms.forEach(alarm => (alarm.isDropped = true));
  }

  /** When it will go off if the wall clock does not jump, or Infinity for never. */
  firesAt(alarm: Alarm, wall = this.wall) {
    if (this.system.keepsInstants) {
      return alarm.isDropped ? Infinity : alarm.instant + alarm.delay;
    }
    if (alarm.wall >= wall) {
      return this.now + alarm.wall - wall;
    }
    return this.system.firesSkipped ? this.now : Infinity;
  }

  nextToFire() {
    const {wall} = this;
    let next = {alarm: undefined, at: Infinity};
    this.alarms.forEach(alarm => {
      const at = this.firesAt(alarm, wall);
      next = at < next.at ? {alarm, at} : next;
    });
    return next;
  }
}
