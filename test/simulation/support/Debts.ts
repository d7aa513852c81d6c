import {must} from './must';
import type {Phone} from './Phone';
import {
  alarmIdOf,
  isWanted,
  keyOf,
  wallOf,
  type Reminder,
  type Wallet,
} from './spec';
import type {Tally} from './tally';
import {dayOf, HOUR, MINUTE} from './time';

interface Debt {
  reminder: Reminder;
  /** The instant of an alarm that the phone lists but will never fire. */
  strandedAt?: number;
}

/** Reminders whose time has come. Each must arrive, unless one of the phone's limits is in the way. */
export class Debts {
  /** Ids of the tickets with an alarm that the phone let down. */
  letDown = new Set<string>();
  private open = new Map<string, Debt>();

  constructor(
    private phone: Phone,
    private wallet: Wallet,
    private tally: Tally,
  ) {}

  add(reminder: Reminder) {
    this.open.set(keyOf(reminder), {reminder});
  }

  pay(key: string) {
    this.open.delete(key);
  }

  forgiveAll() {
    this.open.clear();
  }

  /** For a ticket closed or moved, or a reminder switched off. */
  private forgiveUnwanted() {
    this.open.forEach(({reminder}, key) => {
      if (!isWanted(reminder, this.wallet)) {
        this.open.delete(key);
      }
    });
  }

  check() {
    const {phone} = this;
    this.open.forEach(debt => {
      const alarm = phone.alarms.get(alarmIdOf(debt.reminder));
      must(alarm, 'every reminder that is due arrives', debt.reminder);
      const isStranded = phone.firesAt(alarm) === Infinity;
      if (isStranded && !debt.strandedAt) {
        this.letDown.add(debt.reminder.ticketId);
      }
      debt.strandedAt = isStranded ? alarm.instant : undefined;
    });
  }

  appRan() {
    const {phone, wallet} = this;
    // Setting an alarm again takes a minute.
    const soonestDay = dayOf(phone.wall + MINUTE);
    this.forgiveUnwanted();
    this.open.forEach((debt, key) => {
      const {reminder} = debt;
      if (wallOf(reminder, wallet) > phone.wallReached) {
        // A later reminder time or a flight west has put it ahead again.
        this.open.delete(key);
      } else if (debt.strandedAt) {
        this.checkRevived(debt);
      } else if (wallet.tickets.get(reminder.ticketId).lastDay < soonestDay) {
        this.lose(reminder, 'the ticket expired while it was on its way');
      }
    });
    this.check();
  }

  private checkRevived({reminder, strandedAt}: Debt) {
    const {phone} = this;
    const alarm = phone.alarms.get(alarmIdOf(reminder));
    const cause = phone.system.keepsInstants ? 'force-stop' : 'iOS skipped it';
    if (alarm && phone.firesAt(alarm) < Infinity) {
      this.tally.add(`sent late: ${cause}`);
    } else if (reminder.day < phone.today) {
      this.lose(reminder, `${cause}, and its day ended`);
    } else {
      // For an hour it cannot be told from one that Android is about to deliver.
      const lateBy = phone.now - strandedAt;
      must(
        lateBy >= 0 && lateBy <= HOUR,
        'one that the phone let down is sent when the app runs on its day',
        reminder,
      );
    }
  }

  private lose(reminder: Reminder, cause: string) {
    this.open.delete(keyOf(reminder));
    this.tally.add(`lost: ${cause}`);
  }
}
