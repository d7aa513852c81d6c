import {addDays, daysBetween, type Day, type TimeOfDay} from '../days';
import type {Preferences} from '../settings';
import {DAYS_BEFORE, OFFSETS, type Offset} from './reminder';

/** One reading of the clock. */
export interface Moment {
  now: number;
  today: Day;
  instantOf(day: Day, time: TimeOfDay): number;
}

export type ReminderSettings = Pick<
  Preferences,
  'reminderTime' | 'offsetsEnabled'
>;

export interface Upcoming {
  offset: Offset;
  day: Day;
}

/** 0 while today's reminder time is still ahead, and 1 once it has gone by. */
const daysToNextTime = (
  {reminderTime}: ReminderSettings,
  moment: Moment,
): number =>
  moment.instantOf(moment.today, reminderTime) > moment.now ? 0 : 1;

/** Makes the rule that gives the offsets still ahead of a ticket with so many days left. */
export function offsetsAhead(
  settings: ReminderSettings,
  moment: Moment,
): (daysLeft: number) => Offset[] {
  const enabled = OFFSETS.filter(offset => settings.offsetsEnabled[offset]);
  const soonest = daysToNextTime(settings, moment);
  return daysLeft =>
    enabled.filter(offset => daysLeft - DAYS_BEFORE[offset] >= soonest);
}

export const reminderDay = (expiresOn: Day, offset: Offset): Day =>
  addDays(expiresOn, -DAYS_BEFORE[offset]);

export function upcomingReminders(
  expiresOn: Day,
  settings: ReminderSettings,
  moment: Moment,
): Upcoming[] {
  const offsets = offsetsAhead(
    settings,
    moment,
  )(daysBetween(moment.today, expiresOn));
  return offsets.map(offset => ({offset, day: reminderDay(expiresOn, offset)}));
}
