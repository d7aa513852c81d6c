import type {Day, TimeOfDay} from '@domain/days';
import type {Moment} from '@domain/reminders/upcoming';

/** Instants are milliseconds since 1970. Days and times are in the phone's zone of the moment. */
export interface Clock {
  now(): number;
  today(): Day;
  dayAt(instant: number): Day;
  /** A time that daylight saving skips moves forward; one that it repeats is the first. */
  instantOf(day: Day, time: TimeOfDay): number;
}

export const momentOf = (clock: Clock): Moment => ({
  now: clock.now(),
  today: clock.today(),
  instantOf: clock.instantOf,
});
