import {addDays, MINUTE_MS} from '@domain/days';
import type {Clock} from '@services/clock';
import type {Unsubscribe} from '@services/subscription';

/** Calls back at midnight, and within a minute of the phone's date or zone being changed. */
export function watchClock(clock: Clock, onChange: () => void): Unsubscribe {
  const nextMidnight = (): number =>
    clock.instantOf(addDays(clock.today(), 1), '00:00');
  let timer: ReturnType<typeof setTimeout>;

  function watch(midnight: number): void {
    const wait = Math.min(Math.max(midnight - clock.now(), 1), MINUTE_MS);
    timer = setTimeout(() => {
      const next = nextMidnight();
      if (next !== midnight) {
        onChange();
      }
      watch(next);
    }, wait);
  }

  watch(nextMidnight());
  return () => clearTimeout(timer);
}
