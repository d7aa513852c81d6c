import {
  isSameMessage,
  type ReminderRecord,
  type WantedReminder,
} from '@domain/reminders/reminder';
import type {Reminders} from '@services/reminders';

interface Job {
  wanted: readonly WantedReminder[];
  records: readonly ReminderRecord[];
  pendingIds: ReadonlySet<string>;
  /** Set even those that look right: Android lists alarms that a force-stop has dropped. */
  rearm: boolean;
  now: number;
}

interface Match {
  records: ReminderRecord[];
  refusedIds: string[];
}

/** Makes the phone hold the wanted reminders and no others. One failure stops no other call. */
export async function matchPhone(
  phone: Reminders,
  {wanted, records, pendingIds, rearm, now}: Job,
): Promise<Match> {
  // One that cannot be cancelled stays listed, so the next run meets it again.
  const cancel = (id: string): Promise<void> =>
    phone.cancel(id).catch(() => {});

  const wantedIds = new Set(wanted.map(reminder => reminder.id));
  const scheduled = records.filter(record => record.state === 'scheduled');
  const dropped = scheduled.filter(record => !wantedIds.has(record.id));
  const kept = scheduled.filter(record => wantedIds.has(record.id));

  // Cancelling comes first, so that the phone is never over its limit.
  const unwantedIds = new Set([
    ...pendingIds,
    ...dropped.map(record => record.notificationId),
  ]);
  kept.forEach(record => unwantedIds.delete(record.notificationId));
  await Promise.all([...unwantedIds].map(cancel));

  const match: Match = {
    records: [
      ...records.filter(record => record.state === 'fired'),
      ...dropped.map((record): ReminderRecord => ({
        ...record,
        state: 'cancelled',
      })),
    ],
    refusedIds: [],
  };

  for (const reminder of wanted) {
    const {id, itemId, offset, message} = reminder;
    const fireAt = Date.parse(reminder.fireAt);
    const held = kept.find(
      record => record.id === id && pendingIds.has(record.notificationId),
    );
    const isRight =
      held?.fireAt === reminder.fireAt && isSameMessage(held.message, message);
    if (isRight && (!rearm || fireAt <= now)) {
      match.records.push(held);
      continue;
    }
    const notificationId = await phone
      .schedule(itemId, offset, fireAt, message)
      .catch(() => null);
    if (notificationId) {
      match.records.push({...reminder, notificationId, state: 'scheduled'});
      continue;
    }
    match.refusedIds.push(id);
    if (isRight) {
      // It may still be armed, and arrives if permission returns before the app runs again.
      match.records.push(held);
    } else if (held) {
      await cancel(held.notificationId);
    }
  }
  return match;
}
