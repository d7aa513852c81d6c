import {
  DAY_MS,
  HOUR_MS,
  MINUTE_MS,
  dayOf,
  timeOf,
  timeParts,
  type Day,
  type TimeOfDay,
} from '@domain/days';
import {memoize} from '@domain/memoize';

const formatFor = memoize((zone: string) => {
  // Hermes on iOS refuses some real names, Asia/Kolkata among them, until a
  // formatter made without a zone has met that name as the phone's own.
  Intl.DateTimeFormat('en-US');
  return new Intl.DateTimeFormat('en-US', {
    timeZone: zone,
    hourCycle: 'h23',
    year: 'numeric',
    month: 'numeric',
    day: 'numeric',
    hour: 'numeric',
    minute: 'numeric',
  });
});

function wallClockAt(instant: number, zone: string): [Day, TimeOfDay] {
  const dateFormat = formatFor(zone);
  const parts = dateFormat.formatToParts(instant);
  const field = (name: Intl.DateTimeFormatPartTypes): number =>
    Number(parts.find(part => part.type === name)?.value);
  return [
    dayOf(field('year'), field('month'), field('day')),
    // Some engines call the first hour of a day 24.
    timeOf(field('hour') % 24, field('minute')),
  ];
}

function instantInUtc(day: Day, time: TimeOfDay): number {
  const {hour, minute} = timeParts(time);
  return Date.parse(day) + hour * HOUR_MS + minute * MINUTE_MS;
}

export const dayInZone = (instant: number, zone: string): Day =>
  wallClockAt(instant, zone)[0];

/** A time that daylight saving skips moves forward; one that it repeats is the first. */
export function instantInZone(day: Day, time: TimeOfDay, zone: string): number {
  const wanted = instantInUtc(day, time);
  const shownAt = (instant: number): number =>
    instantInUtc(...wallClockAt(instant, zone));
  const byOffsetAt = (instant: number): number =>
    wanted - (shownAt(instant) - instant);

  // In a gap neither fits, and in a repeat both do. The earlier offset is right for either.
  const beforeChange = byOffsetAt(wanted - DAY_MS);
  if (shownAt(beforeChange) === wanted) {
    return beforeChange;
  }
  const afterChange = byOffsetAt(wanted + DAY_MS);
  return shownAt(afterChange) === wanted ? afterChange : beforeChange;
}
