import {checkPending, MOST_PENDING} from './checkPending';
import {Debts} from './Debts';
import {must} from './must';
import type {Alarm, Phone} from './Phone';
import {
  alarmIdOf,
  keyOf,
  readHeadline,
  reminderOf,
  remindersAfter,
  wallOf,
  type Reminder,
  type Ticket,
  type Wallet,
} from './spec';
import type {Tally} from './tally';
import {DAY, dayOf, MINUTE, wallAt} from './time';

/** Watches the phone and the holder, never the planner, and throws when a promise is broken. */
export class Oracle {
  /** Ids of the tickets that the holder has been shown a reminder for. */
  warned = new Set<string>();
  debts: Debts;
  private fired = new Set<string>();
  private firedUnseen: {reminder: Reminder; wall: number}[] = [];
  private openedWithNoAlarms = false;
  private mayRepeat = new Set<string>();
  private firedAt: number[] = [];
  private lastNoticeDay = -Infinity;
  /** What was still ahead when the app last ran with permission. */
  private promised: Reminder[] = [];
  private leftOut: Reminder[] = [];
  private runs: {at: number; zone: string}[] = [];

  constructor(
    private phone: Phone,
    private wallet: Wallet,
    private tally: Tally,
  ) {
    this.debts = new Debts(phone, wallet, tally);
  }

  appOpening() {
    this.openedWithNoAlarms = this.phone.alarms.size === 0;
  }

  appRan(recordCount: number) {
    const {phone, wallet} = this;
    this.runs.push({at: phone.now, zone: phone.zone});
    this.allowRepeatsAfterFlights();
    this.debts.appRan();
    this.checkRecords(recordCount);
    if (phone.isAllowed) {
      // No clock on Earth is more than two dates ahead of another.
      const latestFiredDay = phone.today + 2;
      this.promised = remindersAfter(phone.wallReached, wallet).filter(
        each => each.day > latestFiredDay || !this.fired.has(keyOf(each)),
      );
      this.leftOut = checkPending(
        phone,
        wallet,
        this.promised,
        this.lastNoticeDay,
      );
    }
  }

  ticketsStillToWarn() {
    return new Set(this.promised.map(({ticketId}) => ticketId));
  }

  permissionWithdrawn() {
    this.promised = [];
    this.debts.forgiveAll();
  }

  clockMoved() {
    const {wall} = this.phone;
    while (this.promised[0] && wallOf(this.promised[0], this.wallet) <= wall) {
      const reminder = this.promised.shift();
      if (this.leftOut.includes(reminder)) {
        this.tally.add('lost: it had no place');
      } else if (!this.fired.has(keyOf(reminder))) {
        this.debts.add(reminder);
      }
    }
    this.debts.check();
  }

  alarmFired(alarm: Alarm) {
    const {phone, wallet, tally} = this;
    this.firedAt.push(phone.now);
    if (alarm.itemId === null) {
      this.lastNoticeDay = dayOf(alarm.wall + MINUTE);
      tally.add('notices');
      return;
    }
    const ticket = wallet.tickets.get(alarm.itemId);
    must(ticket, 'none comes for a closed ticket', alarm);
    must(wallet.enabled[alarm.slot], 'none comes when switched off', alarm);
    this.checkWords(alarm, ticket);

    const reminder = reminderOf(ticket, alarm.slot);
    const key = keyOf(reminder);
    if (this.mayRepeat.delete(key)) {
      tally.add('repeated: east and back west, with no other alarm left');
    } else {
      must(!this.fired.has(key), 'none comes twice', alarm);
    }
    this.fired.add(key);
    this.firedUnseen.push({reminder, wall: alarm.wall});
    this.debts.pay(key);
    if (phone.isAllowed) {
      this.warned.add(ticket.id);
      tally.add('reminders shown');
    }
  }

  /**
   * The one repeat that is allowed. An iPhone with no alarm left may have delivered them
   * further east or have lost them, and the app would rather repeat than stay silent.
   */
  private allowRepeatsAfterFlights() {
    const {alarms, system} = this.phone;
    const firedUnseen = this.firedUnseen.splice(0);
    if (!this.openedWithNoAlarms || system.keepsInstants) {
      return;
    }
    for (const {reminder, wall} of firedUnseen) {
      if (wall > this.phone.wall && alarms.has(alarmIdOf(reminder))) {
        this.fired.delete(keyOf(reminder));
        this.mayRepeat.add(keyOf(reminder));
      }
    }
  }

  private checkWords(alarm: Alarm, ticket: Ticket) {
    const {phone} = this;
    const {cents, daysLeft} = readHeadline(alarm.message.title);
    const evidence = {alarm, ticket};
    must(cents === ticket.cents, 'none has a stale amount', evidence);
    must(
      alarm.message.body === ticket.title,
      'none has a stale title',
      evidence,
    );

    const trueOn = ticket.lastDay - daysLeft;
    if (trueOn !== phone.today) {
      // The app answers for the last zone that it saw before the alarm was due.
      const {zone} = this.runs.findLast(({at}) => at < alarm.instant);
      must(
        dayOf(wallAt(alarm.instant, zone)) === trueOn,
        'none has a stale date',
        evidence,
      );
      this.tally.add('shown on another date: late past midnight, or a flight');
    }
  }

  private checkRecords(count: number) {
    this.firedAt = this.firedAt.filter(at => at > this.phone.now - 7 * DAY);
    // Those pending, those just cancelled, and the last week's deliveries.
    const most = 2 * MOST_PENDING + this.firedAt.length;
    must(count <= most, 'records do not pile up', {count, most});
    this.tally.keepMost('most records', count);
  }
}
