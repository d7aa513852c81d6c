import {getTimeZone} from 'react-native-localize';
import {
  dayOf,
  dayParts,
  timeParts,
  type Day,
  type TimeOfDay,
} from '@domain/days';
import type {Clock} from '@services/clock';
import {dayInZone, instantInZone} from './zonedTime';

function localDay(instant: number): Day {
  const date = new Date(instant);
  return dayOf(date.getFullYear(), date.getMonth() + 1, date.getDate());
}

function localInstant(day: Day, time: TimeOfDay): number {
  const {year, month, date} = dayParts(day);
  const {hour, minute} = timeParts(time);
  return new Date(year, month - 1, date, hour, minute).getTime();
}

export function createDeviceClock(now: () => number = Date.now): Clock {
  const zoneAtLaunch = getTimeZone();
  let hasMoved = false;

  // Hermes's Date caches offsets for as long as the app lives, so after one
  // change of zone its local fields are not trusted again, even back at home.
  function zoneAfterMove(): string | null {
    const zone = getTimeZone();
    hasMoved ||= zone !== zoneAtLaunch;
    return hasMoved ? zone : null;
  }

  function dayAt(instant: number): Day {
    const zone = zoneAfterMove();
    return zone ? dayInZone(instant, zone) : localDay(instant);
  }

  return {
    now,
    today: () => dayAt(now()),
    dayAt,
    instantOf(day, time) {
      const zone = zoneAfterMove();
      return zone ? instantInZone(day, time, zone) : localInstant(day, time);
    },
  };
}
