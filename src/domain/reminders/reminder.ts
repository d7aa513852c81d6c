import * as v from 'valibot';
import {DaySchema, TimeOfDaySchema, TimestampSchema} from '../schemas';

export const OFFSETS = ['d30', 'd7', 'd1', 'd0'] as const;

export type Offset = (typeof OFFSETS)[number];

export const DAYS_BEFORE: Record<Offset, number> = {
  d30: 30,
  d7: 7,
  d1: 1,
  d0: 0,
};

/** A ticket's reminder, or the notice to open the app, which belongs to no ticket. */
export type Slot = Offset | 'notice';

const MessageSchema = v.object({title: v.string(), body: v.string()});

export type ReminderMessage = v.InferOutput<typeof MessageSchema>;

export const ReminderRecordSchema = v.object({
  id: v.string(),
  itemId: v.nullable(v.string()),
  offset: v.picklist([...OFFSETS, 'notice']),
  /** The day and time on the wall clock, which stay put when the zone changes. */
  day: DaySchema,
  time: TimeOfDaySchema,
  fireAt: TimestampSchema,
  message: MessageSchema,
  notificationId: v.string(),
  state: v.picklist(['scheduled', 'fired', 'cancelled']),
});

export type ReminderRecord = v.InferOutput<typeof ReminderRecordSchema>;

export type WantedReminder = Omit<ReminderRecord, 'notificationId' | 'state'>;

/** One per ticket and slot, so that scheduling again replaces and never doubles. */
export const notificationIdOf = (itemId: string | null, slot: Slot): string =>
  `${itemId ?? 'app'}:${slot}`;

/** Holds the day too: once a ticket's date moves, its 7-day warning is a new one. */
export const reminderIdOf = (
  itemId: string | null,
  slot: Slot,
  day: string,
): string => `${notificationIdOf(itemId, slot)}:${day}`;

export const isSameMessage = (
  a: ReminderMessage,
  b: ReminderMessage,
): boolean => a.title === b.title && a.body === b.body;
