import {addDays, daysBetween, MINUTE_MS, type Day} from '../days';
import type {Item} from '../items/item';
import {toTimestamp} from '../schemas';
import {lateDelivery, type LateDelivery} from './overdue';
import {MAX_PENDING, sharePlaces, type Claim} from './places';
import {
  DAYS_BEFORE,
  reminderIdOf,
  type Offset,
  type ReminderMessage,
  type ReminderRecord,
  type WantedReminder,
} from './reminder';
import {
  offsetsAhead,
  reminderDay,
  type Moment,
  type ReminderSettings,
} from './upcoming';

export interface PlanInput {
  /** The active tickets in the Ledger's order, which settles ties. */
  items: readonly Item[];
  settings: ReminderSettings;
  /** As `settleRecords` leaves them. */
  records: readonly ReminderRecord[];
  moment: Moment;
  wording: {
    /** `daysLeft` is for one that comes after its own day. */
    reminder(item: Item, offset: Offset, daysLeft?: number): ReminderMessage;
    notice: ReminderMessage;
  };
}

interface TimedClaim extends Claim {
  /** Only where its time has gone by. */
  late?: LateDelivery;
}

/** Once there are tickets enough for every place, those due over a month later can win none. */
function contenders({
  items,
  settings,
  records,
  moment,
}: PlanInput): readonly Item[] {
  const aheadOf = offsetsAhead(settings, moment);
  const first = items.findIndex(
    item => aheadOf(daysBetween(moment.today, item.expiresOn)).length > 0,
  );
  const fired = records.filter(record => record.state === 'fired');
  const last = items[Math.max(first, 0) + MAX_PENDING + fired.length];
  const horizon = last && addDays(last.expiresOn, DAYS_BEFORE.d30);
  const beyond = horizon
    ? items.findIndex(item => item.expiresOn > horizon)
    : -1;
  // One more, so that the notice always has a reminder to come ahead of.
  return beyond < 0 ? items : items.slice(0, beyond + 1);
}

function claimsOf({
  items,
  settings,
  records,
  moment,
  wording,
}: PlanInput): TimedClaim[] {
  const recordsByItem = new Map<string | null, ReminderRecord[]>();
  for (const record of records) {
    recordsByItem.set(record.itemId, [
      ...(recordsByItem.get(record.itemId) ?? []),
      record,
    ]);
  }
  const aheadOf = offsetsAhead(settings, moment);
  const claims: TimedClaim[] = [];

  for (const item of items) {
    const daysLeft = daysBetween(moment.today, item.expiresOn);
    let ahead = aheadOf(daysLeft);
    for (const record of recordsByItem.get(item.id) ?? []) {
      const {offset} = record;
      if (
        offset === 'notice' ||
        record.day !== reminderDay(item.expiresOn, offset)
      ) {
        continue;
      }
      if (record.state === 'fired') {
        ahead = ahead.filter(other => other !== offset);
      } else if (settings.offsetsEnabled[offset] && !ahead.includes(offset)) {
        const wordsOn = (day: Day): ReminderMessage | null =>
          day > item.expiresOn
            ? null
            : wording.reminder(item, offset, daysBetween(day, item.expiresOn));
        const late = lateDelivery(record, wordsOn, moment);
        if (late) {
          claims.push({item, offset, inDays: -1, late});
        }
      }
    }
    for (const offset of ahead) {
      claims.push({item, offset, inDays: daysLeft - DAYS_BEFORE[offset]});
    }
  }
  return claims;
}

/** The day before the first reminder left out or, when that is too late, a minute before it. */
function noticeAheadOf(
  leftOut: readonly Claim[],
  {settings, records, moment, wording}: PlanInput,
): WantedReminder[] {
  const time = settings.reminderTime;
  const noticeOn = (day: Day, early: number): WantedReminder => ({
    id: reminderIdOf(null, 'notice', day),
    itemId: null,
    offset: 'notice',
    day,
    time,
    fireAt: toTimestamp(moment.instantOf(day, time) - early),
    message: wording.notice,
  });
  const canStillCome = ({id, fireAt}: WantedReminder): boolean =>
    Date.parse(fireAt) > moment.now &&
    !records.some(record => record.id === id && record.state === 'fired');

  for (const {inDays} of leftOut) {
    const day = addDays(moment.today, inDays);
    const notice = [
      noticeOn(addDays(day, -1), 0),
      noticeOn(day, MINUTE_MS),
    ].find(canStillCome);
    if (notice) {
      return [notice];
    }
  }
  return [];
}

/** Every reminder that the phone should hold now. One whose time has come is to be left alone. */
export function planReminders(input: PlanInput): WantedReminder[] {
  const {settings, moment, wording} = input;
  const {placed, leftOut} = sharePlaces(
    claimsOf({...input, items: contenders(input)}),
  );
  const reminders = placed.map(({item, offset, late}): WantedReminder => {
    const day = reminderDay(item.expiresOn, offset);
    return {
      id: reminderIdOf(item.id, offset, day),
      itemId: item.id,
      offset,
      day,
      time: settings.reminderTime,
      fireAt: toTimestamp(moment.instantOf(day, settings.reminderTime)),
      message: wording.reminder(item, offset),
      ...late,
    };
  });
  return [...reminders, ...noticeAheadOf(leftOut, input)];
}
