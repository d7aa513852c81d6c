import {setImmediate} from 'node:timers/promises';
import {storeFor} from '@store/storeFor';
import {asyncStorage} from '../../support/disk';
import {TestPhone} from '../../support/TestPhone';
import type {Disk} from './disks';
import {Killed} from './Flash';

const NOW = '2027-03-01T08:00:00.000Z';

const never = () => new Promise(() => {});

/** A phone with Plus, in UTC, whose clock moves only when it is told to. */
export function createPhone() {
  const phone = new TestPhone();
  phone.store.approve();
  const dayAt = instant => new Date(instant).toISOString().slice(0, 10);
  const clock = {
    instant: Date.parse(NOW),
    now: () => clock.instant,
    today: () => dayAt(clock.instant),
    dayAt,
    instantOf: (day, time) => Date.parse(`${day}T${time}Z`),
  };
  return Object.assign(phone, {clock});
}

/** One run of the real store over a disk, until it is killed. */
export class Process {
  isKilled = false;
  store;
  private onKilled = () => {};

  constructor(
    phone: ReturnType<typeof createPhone>,
    private disk: Disk,
  ) {
    this.store = storeFor({...phone.newRun(), clock: phone.clock});
  }

  get state() {
    return this.store.state.getState();
  }

  /** Waits for the work that follows the action too. Gives nothing if it was killed before answering. */
  async run(action) {
    this.plugIn();
    const answer = await new Promise((resolve, reject) => {
      this.onKilled = () => setImmediate().then(resolve);
      action(this.store).then(resolve, reject);
    });
    await setImmediate();
    return answer;
  }

  private plugIn() {
    const {disk} = this;
    Object.assign(asyncStorage, {
      getAllKeys: async () => disk.keys(),
      getItem: async key => disk.read(key),
      getMany: async keys =>
        Object.fromEntries(keys.map(key => [key, disk.read(key)])),
      setItem: (key, value) => this.write([[key, value]]),
      setMany: values => this.write(Object.entries(values)),
      removeItem: key => this.write([[key, null]]),
      removeMany: keys => this.write(keys.map(key => [key, null])),
    });
  }

  private async write(entries) {
    try {
      if (!this.isKilled && !this.disk.write(entries)) {
        throw new Error('The write failed.');
      }
    } catch (error) {
      if (!(error instanceof Killed)) {
        throw error;
      }
      this.isKilled = true;
      this.onKilled();
    }
    return this.isKilled ? never() : undefined;
  }
}
