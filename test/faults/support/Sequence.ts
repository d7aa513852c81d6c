import {must} from '../../simulation/support/must';
import {seededRandom, type Random} from '../../simulation/support/random';
import {chooseDeed, type Deed} from './deeds';
import type {Device} from './Device';
import {
  describeTicket,
  differences,
  moneyByOrigin,
  NOTHING,
  type Holdings,
} from './holdings';

const DEEDS_IN_A_SEQUENCE = 12;
const HOUR = 3_600_000;

function mustMatch(found: Holdings, wanted: Holdings, promise: string) {
  const wrong = differences(found, wanted);
  must(wrong.length === 0, promise, wrong.slice(0, 8));
}

/** Plays a seed's actions on a device, and throws when a promise is broken. */
export class Sequence {
  steps: string[] = [];
  private held = NOTHING;
  private lastDeleted?: object;
  private random: Random;

  constructor(
    private device: Device,
    seed: number,
    /** Decides what follows a fault, apart from the actions so that these stay the seed's. */
    private luck: Random,
  ) {
    this.random = seededRandom(seed);
  }

  async play() {
    const {device, random} = this;
    const {clock} = device.phone;
    await this.relaunch();
    for (let count = 0; count < DEEDS_IN_A_SEQUENCE; count++) {
      clock.instant += random.pick([0, 1000, 1000, 20 * HOUR]);
      if (random.chance(0.15)) {
        await this.relaunch();
        mustMatch(device.shown(), this.held, 'a relaunch changes nothing');
      }
      await this.perform(
        chooseDeed(this.held, random, clock.now(), this.lastDeleted),
      );
      device.flash.isFull &&= this.luck.chance(0.7);
    }
    device.flash.isFull = false;
    device.flash.faults.clear();
    await this.relaunch();
    mustMatch(device.shown(), this.held, 'a relaunch changes nothing');
    this.checkNothingIsLeftOver();
  }

  private async relaunch() {
    const {app, flash} = this.device;
    if (app?.isKilled && this.luck.chance(0.3)) {
      const fault = this.luck.pick([
        'killedBefore',
        'killedAfter',
        'staysFull',
      ]);
      flash.faults.set(flash.writes + this.luck.between(0, 2), fault);
      this.steps.push(`(another fault is coming: ${fault})`);
    }
    this.steps.push(`launch at write ${flash.writes}`);
    await this.device.launch();
  }

  private async perform(deed: Deed) {
    const {device, held: before} = this;
    const {flash} = device;
    const {struck, writes} = flash;
    const answer = await device.app.run(deed.run);
    const said = answer ? (answer.problem ?? 'confirmed') : 'killed';
    this.steps.push(`${deed.name} at write ${writes}: ${said}`);
    must(
      said === 'confirmed' ||
        (flash.struck > struck && ['notSaved', 'killed'].includes(said)),
      'only a fault stops an action',
    );
    if (device.app.isKilled) {
      await this.relaunch();
    }
    if (deed.name === 'import' && said !== 'confirmed') {
      return this.repeatImport(deed);
    }

    const shown = device.shown();
    if (said === 'confirmed') {
      mustMatch(shown, deed.after, 'a confirmed action is there');
    } else if (said === 'notSaved') {
      mustMatch(shown, before, 'a refused action changes nothing');
    } else if (differences(shown, before).length > 0) {
      mustMatch(shown, deed.after, 'an action is there wholly or not at all');
    }
    // Up to its fault, a run is the same as the one with no fault, which checks every step.
    if (flash.struck > 0 || flash.faults.size === 0) {
      mustMatch(await device.stored(), shown, 'storage holds what is shown');
    }
    this.held = shown;
    if (deed.name === 'delete' || deed.name === 'deleteAll') {
      this.lastDeleted = answer?.value;
    }
    if (said === 'notSaved' && this.luck.chance(0.5)) {
      flash.isFull = false;
      await this.perform(deed);
    }
  }

  private async repeatImport(deed: Deed) {
    const {device, held: before} = this;
    const [shown, stored] = [device.shown(), await device.stored()];
    for (const id of Object.keys({...stored.tickets, ...deed.after.tickets})) {
      const [was, willBe, isShown, isStored] = [
        before,
        deed.after,
        shown,
        stored,
      ].map(({tickets}) => describeTicket(tickets[id]));
      const evidence = {was, willBe, isShown, isStored};
      must(
        isStored === was || isStored === willBe,
        'a cut-off import leaves each ticket as it was or as it will be',
        evidence,
      );
      // A disk that filled halfway through a batch has no room to take the first half back.
      must(
        isShown === isStored || (device.flash.isFull && isShown === was),
        'storage holds what is shown',
        evidence,
      );
    }
    const [was, willBe] = [before, deed.after].map(moneyByOrigin);
    for (const [origin, cents] of moneyByOrigin(stored)) {
      must(
        cents === was.get(origin) || cents === willBe.get(origin),
        'a cut-off import neither loses nor doubles the money of a split ticket',
        {was: was.get(origin), willBe: willBe.get(origin), cents},
      );
    }
    device.flash.isFull = false;
    return this.perform(deed);
  }

  private checkNothingIsLeftOver() {
    const {device, held} = this;
    const disk = device.copyOfDisk();
    const strays = disk
      .keys()
      .filter(key => disk.read(key) !== null)
      .filter(key => !/^goodthru:(format|settings|reminders|rates)$/.test(key))
      .filter(key => !held.tickets[key.replace('goodthru:item:', '')]);
    must(strays.length === 0, 'no stray value is left', strays);
    for (const {itemId} of device.phone.tray.pending()) {
      must(
        itemId === null || held.tickets[itemId]?.status === 'active',
        'no reminder outlives its ticket',
        itemId,
      );
    }
  }
}
