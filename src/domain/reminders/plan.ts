import {addDays, daysBetween, HOUR_MS, MINUTE_MS, type Day} from '../days';
import type {Item} from '../items/item';
import {toTimestamp} from '../schemas';
import {sharePlaces, type Claim} from './places';
import {
  DAYS_BEFORE,
  isSameMessage,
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
    reminder(item: Item, offset: Offset): ReminderMessage;
    notice: ReminderMessage;
  };
}

type Timing = Pick<WantedReminder, 'time' | 'fireAt'>;

interface TimedClaim extends Claim {
  /** Only where it is not the usual reminder time. */
  timing?: Timing;
}

/** When a reminder whose time has gone by, though it never arrived, should still come. */
function lateTiming(
  record: ReminderRecord,
  message: ReminderMessage,
  {now, today, instantOf}: Moment,
): Timing | null {
  const {day, time, fireAt} = record;
  const lateBy = now - Date.parse(fireAt);
  if (lateBy >= 0 && isSameMessage(record.message, message)) {
    // Android may deliver it yet. On another day its words would be wrong.
    return day === today || lateBy < HOUR_MS ? {time, fireAt} : null;
  }
  // Its amount was edited while it was on its way, or a flight east jumped over its time.
  const isOwed = day === today && (lateBy >= 0 || instantOf(day, time) <= now);
  const isImminent = lateBy < 0 && -lateBy <= MINUTE_MS;
  return isOwed
    ? {time, fireAt: isImminent ? fireAt : toTimestamp(now + MINUTE_MS)}
    : null;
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
        const timing = lateTiming(
          record,
          wording.reminder(item, offset),
          moment,
        );
        if (timing) {
          claims.push({item, offset, inDays: -1, timing});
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
  const {placed, leftOut} = sharePlaces(claimsOf(input));
  const reminders = placed.map(({item, offset, timing}): WantedReminder => {
    const day = reminderDay(item.expiresOn, offset);
    return {
      id: reminderIdOf(item.id, offset, day),
      itemId: item.id,
      offset,
      day,
      time: settings.reminderTime,
      fireAt: toTimestamp(moment.instantOf(day, settings.reminderTime)),
      ...timing,
      message: wording.reminder(item, offset),
    };
  });
  return [...reminders, ...noticeAheadOf(leftOut, input)];
}
