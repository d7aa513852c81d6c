import {addDays, HOUR_MS, MINUTE_MS, type Day} from '../days';
import {toTimestamp} from '../schemas';
import {
  isSameMessage,
  type ReminderMessage,
  type ReminderRecord,
  type WantedReminder,
} from './reminder';
import type {Moment} from './upcoming';

const ANDROID_LATENESS_MS = HOUR_MS;
const RESEND_DELAY_MS = MINUTE_MS;

export type LateDelivery = Pick<WantedReminder, 'time' | 'fireAt' | 'message'>;

/**
 * How a reminder whose time has gone by, though it never arrived, should still come.
 * `wordsOn` gives the words that are true on a day, or null once the ticket has expired.
 */
export function lateDelivery(
  {day, time, fireAt, message}: ReminderRecord,
  wordsOn: (day: Day) => ReminderMessage | null,
  {now, today, instantOf}: Moment,
): LateDelivery | null {
  const lateBy = now - Date.parse(fireAt);
  const unchanged = {time, fireAt, message};
  const tomorrow = addDays(today, 1);
  const dayAt = (soon: number): Day =>
    soon < instantOf(tomorrow, '00:00') ? today : tomorrow;

  function isTrueOn(someDay: Day): boolean {
    const words = wordsOn(someDay);
    return words !== null && isSameMessage(message, words);
  }

  function resend(): LateDelivery | null {
    const soon = now + RESEND_DELAY_MS;
    const words = wordsOn(dayAt(soon));
    return words && {time, fireAt: toTimestamp(soon), message: words};
  }

  if (lateBy > ANDROID_LATENESS_MS) {
    // A force-stop dropped it, or iOS's clock jumped over it.
    return day === today ? resend() : null;
  }
  if (lateBy >= 0) {
    // It may be on its way, so only an edit is reason to touch it.
    return isTrueOn(day) || isTrueOn(today) ? unchanged : resend();
  }
  if (instantOf(day, time) > now) {
    // The holder chose an earlier reminder time, and times gone by are skipped.
    return null;
  }
  // A flight east jumped over its time, or it has just been set again.
  const isImminent = -lateBy <= RESEND_DELAY_MS;
  return isImminent && isTrueOn(dayAt(now - lateBy)) ? unchanged : resend();
}
