import {DAY_MS, HOUR_MS} from '../days';
import {toTimestamp} from '../schemas';
import type {ReminderRecord} from './reminder';
import type {Moment} from './upcoming';

// Longer than any flight west can turn the wall clock back.
const REMEMBER_FIRED_MS = 3 * DAY_MS;

// A reminder that "fired" later than this did so under a wrong clock, and is owed again.
const CLOCK_DRIFT_MS = HOUR_MS;

function withDelivery(
  record: ReminderRecord,
  pendingIds: ReadonlySet<string>,
  moment: Moment,
): ReminderRecord {
  if (record.state !== 'scheduled' || pendingIds.has(record.notificationId)) {
    return record;
  }
  // Android fires at the instant it was given, iOS at that wall-clock time wherever the phone is.
  const dueAt = Math.min(
    Date.parse(record.fireAt),
    moment.instantOf(record.day, record.time),
  );
  return dueAt <= moment.now
    ? {...record, state: 'fired', fireAt: toTimestamp(dueAt)}
    : record;
}

function stillMatters({state, fireAt}: ReminderRecord, now: number): boolean {
  const age = now - Date.parse(fireAt);
  return (
    state === 'scheduled' ||
    (state === 'fired' && age > -CLOCK_DRIFT_MS && age < REMEMBER_FIRED_MS)
  );
}

/** Marks what the phone has delivered, and forgets what no plan can need again. */
export const settleRecords = (
  records: readonly ReminderRecord[],
  pendingIds: ReadonlySet<string>,
  moment: Moment,
): ReminderRecord[] =>
  records
    .map(record => withDelivery(record, pendingIds, moment))
    .filter(record => stillMatters(record, moment.now));
