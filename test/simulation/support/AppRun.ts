import {setImmediate} from 'node:timers/promises';
import {memoize} from '@domain/memoize';
import {instantInZone} from '@platform/zonedTime';
import {storeFor} from '@store/storeFor';
import {TestPhone} from '../../support/TestPhone';
import type {Phone} from './Phone';
import {dayOf, dayText, wallAt} from './time';

const instantIn = memoize(instantInZone);

/** Every stand-in answers at once, so one turn of the event loop ends all work under way. */
export const settle = () => setImmediate();

/** The real store on a simulated phone, from a launch until the process ends. */
export class AppRun {
  store;
  /** The process dies at the phone call that takes this below zero. */
  callsLeft = Infinity;
  mostPending = 0;
  tellDelivered: () => Promise<void>;
  private device = new TestPhone();
  private stop?: () => void;

  constructor(phone: Phone) {
    const call =
      answer =>
      async (...args) =>
        --this.callsLeft < 0 ? new Promise(() => {}) : answer(...args);

    this.device.store.approve();
    this.device.isInFront = false;
    this.store = storeFor({
      ...this.device.newRun(),
      clock: {
        now: () => phone.now,
        today: () => dayText(phone.today),
        dayAt: instant => dayText(dayOf(wallAt(instant, phone.zone))),
        instantOf: (day, time) => instantIn(day, time, phone.zone),
      },
      reminders: {
        schedule: call((...args) => {
          const id = phone.schedule(...args);
          if (phone.alarms.size > this.mostPending) {
            this.mostPending = phone.alarms.size;
          }
          return id;
        }),
        cancel: call(id => phone.alarms.delete(id)),
        cancelAll: call(() => phone.alarms.clear()),
        pendingIds: call(() => [...phone.alarms.keys()]),
        permission: call(() => (phone.isAllowed ? 'granted' : 'denied')),
        onDelivered: listener => (this.tellDelivered = listener),
      },
    });
  }

  get isInFront() {
    return this.device.isInFront;
  }

  show() {
    this.device.setInFront(true);
    this.stop ??= this.store.start();
  }

  hide() {
    this.device.setInFront(false);
  }

  end() {
    this.stop?.();
  }
}
