import {HOUR_MS} from '../days';
import {isRescued, type ItemsById} from '../items/item';
import {toTimestamp} from '../schemas';
import type {ReminderRecord} from './reminder';
import {reminderDay, type ReminderSettings} from './upcoming';

const EARLIEST_ZONE_LEAD_MS = 14 * HOUR_MS;

interface Evidence {
  pendingIds: ReadonlySet<string>;
  items: ItemsById;
  settings: ReminderSettings;
  now: number;
}

/** Marks what an iPhone delivered in a zone that the app never saw, before flying back west. */
export function withDeliveriesFurtherEast(
  records: ReminderRecord[],
  {pendingIds, items, settings, now}: Evidence,
): ReminderRecord[] {
  // A phone that lists nothing may have lost its alarms, and a repeat costs less than silence.
  if (pendingIds.size === 0) {
    return records;
  }

  const wasDueSomewhere = ({day, time}: ReminderRecord): boolean =>
    Date.parse(`${day}T${time}:00Z`) - EARLIEST_ZONE_LEAD_MS <= now;

  // The app may have cancelled any other itself, and been killed before it saved that.
  function isStillWanted({itemId, offset, day}: ReminderRecord): boolean {
    const item = items.get(itemId ?? '');
    return (
      item !== undefined &&
      !isRescued(item) &&
      offset !== 'notice' &&
      settings.offsetsEnabled[offset] &&
      day === reminderDay(item.expiresOn, offset)
    );
  }

  return records.map(record =>
    record.state === 'scheduled' &&
    !pendingIds.has(record.notificationId) &&
    wasDueSomewhere(record) &&
    isStillWanted(record)
      ? {...record, state: 'fired', fireAt: toTimestamp(now)}
      : record,
  );
}
