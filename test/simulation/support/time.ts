// The simulation's own calendar. A "wall" is what a clock on the wall shows, in
// milliseconds as if it were UTC, and a day is a count of days since 1970.

export const MINUTE = 60_000;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

export const FIRST_INSTANT = Date.UTC(2027, 0, 1);
const LAST_INSTANT = Date.UTC(2031, 0, 1);

/** Both hemispheres, both sides of the date line, odd offsets and a change at midnight. */
export const ZONES = [
  'America/New_York',
  'America/Los_Angeles',
  'America/Santiago',
  'Europe/London',
  'Europe/Berlin',
  'Asia/Kathmandu',
  'Asia/Tokyo',
  'Australia/Lord_Howe',
  'Pacific/Auckland',
  'Pacific/Kiritimati',
  'Pacific/Pago_Pago',
];

export const dayOf = (wall: number) => Math.floor(wall / DAY);
export const dayText = (day: number) => wallText(day * DAY).slice(0, 10);
export const timeText = (sinceMidnight: number) =>
  wallText(sinceMidnight).slice(11, 16);
export const wallText = (wall: number) =>
  new Date(wall).toISOString().slice(0, 19);

interface Season {
  offset: number;
  until: number;
}

function findSeasons(timeZone: string): Season[] {
  const format = new Intl.DateTimeFormat('en-US', {
    timeZone,
    timeZoneName: 'longOffset',
  });
  function offsetAt(instant: number) {
    const [, sign = '+', hours = 0, minutes = 0] =
      /GMT([+-])(\d+):(\d+)/.exec(format.format(instant)) ?? [];
    return Number(sign + 1) * (Number(hours) * HOUR + Number(minutes) * MINUTE);
  }
  const seasons = [];
  let until = FIRST_INSTANT;
  while (until < LAST_INSTANT) {
    const offset = offsetAt(until);
    while (until < LAST_INSTANT && offsetAt(until + DAY) === offset) {
      until += DAY;
    }
    while (until < LAST_INSTANT && offsetAt(until) === offset) {
      until += 15 * MINUTE;
    }
    seasons.push({offset, until});
  }
  return seasons;
}

const seasonsByZone: Record<string, Season[]> = {};

/** A zone's offset at an instant, and when daylight saving next changes it. */
export const seasonAt = (instant: number, zone: string) =>
  (seasonsByZone[zone] ??= findSeasons(zone)).find(
    ({until}) => instant < until,
  );

export const wallAt = (instant: number, zone: string) =>
  instant + seasonAt(instant, zone).offset;

/** The furthest that a zone's clock has got: a time that daylight saving repeats counts once. */
export function wallReachedAt(instant: number, zone: string) {
  const {until, offset} = seasonAt(instant - HOUR, zone);
  return Math.max(wallAt(instant, zone), Math.min(instant, until - 1) + offset);
}
