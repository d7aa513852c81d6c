import {disk} from '../../support/disk';
import {AppRun, settle} from './AppRun';
import {MOST_PENDING} from './checkPending';
import {must} from './must';
import {Oracle} from './Oracle';
import type {Alarm, Phone} from './Phone';
import {emptyWallet} from './spec';
import type {Tally} from './tally';
import {seasonAt, wallText} from './time';

const STEPS_SHOWN = 30;

/** A phone, the app on it and the oracle that watches both. All that can happen to them is here. */
export class World {
  wallet = emptyWallet();
  oracle: Oracle;
  headlines: string[] = [];
  private app: AppRun | null = null;
  private steps = [];

  constructor(
    public phone: Phone,
    public tally: Tally,
  ) {
    this.oracle = new Oracle(phone, this.wallet, tally);
    disk.reset();
  }

  note(what: string, detail?: unknown) {
    this.steps.push([this.phone.wall, this.phone.zone, what, detail]);
    this.tally.add(`step: ${what}`);
  }

  lastSteps() {
    return this.steps
      .slice(-STEPS_SHOWN)
      .map(([wall, zone, what, detail]) =>
        [wallText(wall), zone, what, JSON.stringify(detail)].join(' '),
      );
  }

  async install() {
    await this.open();
    await this.act(({actions}) => actions.changeSettings({onboarded: true}));
  }

  async open() {
    this.note('open');
    this.oracle.appOpening();
    (this.app ??= new AppRun(this.phone)).show();
    await this.letAppFinish();
  }

  leave() {
    this.app?.hide();
  }

  /** The wallet must already hold the change. */
  async act(action) {
    const outcome = await action(this.app.store);
    must(outcome.ok, 'the action is accepted', outcome);
    await this.letAppFinish();
    return outcome.value;
  }

  /** Kills the app partway through its next work with the phone. The holder opens it again. */
  crashAfter(calls: number) {
    this.app.callsLeft = calls;
  }

  endProcess() {
    this.app?.end();
    this.app = null;
  }

  forceStop() {
    this.note('force-stop');
    this.endProcess();
    this.phone.forceStop();
    this.oracle.debts.check();
  }

  fly(zone: string) {
    this.note('flight', zone);
    this.phone.zone = zone;
    this.oracle.clockMoved();
  }

  setPermission(isAllowed: boolean) {
    this.note('permission change', isAllowed);
    this.phone.isAllowed = isAllowed;
    if (!isAllowed) {
      this.oracle.permissionWithdrawn();
    }
  }

  async wait(duration: number) {
    const {phone} = this;
    const end = phone.now + duration;
    for (;;) {
      const {alarm, at} = phone.nextToFire();
      if (at <= phone.now) {
        await this.fire(alarm);
      } else if (phone.now < end) {
        const {until} = seasonAt(phone.now, phone.zone);
        phone.now = Math.min(at, until, end);
        if (phone.now === until) {
          this.note('daylight saving');
        }
        this.oracle.clockMoved();
      } else {
        return;
      }
    }
  }

  private async fire(alarm: Alarm) {
    const {phone} = this;
    this.note('alarm', [alarm.id, alarm.message.title]);
    phone.alarms.delete(alarm.id);
    this.headlines.push(alarm.message.title);
    this.oracle.alarmFired(alarm);
    // Android wakes the app with no screen. iOS tells only an app that is in front.
    if (
      phone.isAllowed &&
      (phone.system.keepsInstants || this.app?.isInFront)
    ) {
      await (this.app ??= new AppRun(phone)).tellDelivered();
      await this.letAppFinish();
    }
  }

  private async letAppFinish() {
    await settle();
    const {callsLeft, mostPending, store} = this.app;
    must(mostPending <= MOST_PENDING, 'at most 50 are pending', mostPending);
    this.tally.keepMost('most pending', mostPending);
    if (callsLeft < 0) {
      this.note('crash');
      this.endProcess();
      return this.open();
    }
    this.app.callsLeft = Infinity;
    return this.oracle.appRan(store.state.getState().reminders.length);
  }
}
