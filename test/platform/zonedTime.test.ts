import {execFileSync} from 'node:child_process';
import fc from 'fast-check';
import {addDays, dayOf, timeOf} from '@domain/days';
import {dayInZone, instantInZone} from '@platform/zonedTime';

// Between them: changes at midnight, of half an hour and of two, and both ends of the date line.
const AWKWARD_ZONES = [
  'America/New_York',
  'America/Santiago',
  'America/Havana',
  'America/Nuuk',
  'America/St_Johns',
  'Europe/London',
  'Africa/Casablanca',
  'Antarctica/Troll',
  'Asia/Kathmandu',
  'Australia/Lord_Howe',
  'Pacific/Chatham',
  'Pacific/Kiritimati',
  'Pacific/Pago_Pago',
];

const dayNumber = (count: number) => addDays(dayOf(2027, 1, 1), count);
const anyDay = fc.nat(3650).map(dayNumber);
const anyTime = fc
  .tuple(fc.nat(23), fc.nat(59))
  .map(([hour, minute]) => timeOf(hour, minute));

const EVERY_NIGHT = Array.from({length: 365}, (_, count) =>
  ['00:00', '01:30', '02:15', '03:00', '23:30'].map(time => [
    dayNumber(count),
    time,
  ]),
).flat();

/** What Date itself answers in a process that lives in the zone. */
function byDateIn(zone: string, wallTimes) {
  const script = `JSON.stringify(JSON.parse(fs.readFileSync(0)).map(([day, time]) => {
    const date = new Date(day + 'T' + time);
    return [date.getTime(), date.getFullYear(), date.getMonth() + 1, date.getDate()];
  }))`;
  const output = execFileSync(process.execPath, ['-p', script], {
    env: {TZ: zone},
    input: JSON.stringify(wallTimes),
    encoding: 'utf8',
  });
  return JSON.parse(output).map(([instant, year, month, date]) => [
    instant,
    dayOf(year, month, date),
  ]);
}

it.each(AWKWARD_ZONES)(
  'agrees with Date in %s, on every night of a year and at random',
  zone => {
    const wallTimes = [
      ...EVERY_NIGHT,
      ...fc.sample(fc.tuple(anyDay, anyTime), 300),
    ];
    const ours = wallTimes.map(([day, time]) => {
      const instant = instantInZone(day, time, zone);
      return [instant, dayInZone(instant, zone)];
    });

    expect(ours).toEqual(byDateIn(zone, wallTimes));
  },
);

it('starts each day, in any zone, a millisecond after the day before', () => {
  const anyZone = fc.constantFrom(...Intl.supportedValuesOf('timeZone'));
  fc.assert(
    fc.property(anyDay, anyZone, (day, zone) => {
      const start = instantInZone(day, '00:00', zone);

      expect(dayInZone(start, zone)).toBe(day);
      expect(dayInZone(start - 1, zone)).toBe(addDays(day, -1));
    }),
    {numRuns: 2000},
  );
});

it.each([
  ['09:00 the day before a change', '2027-03-13', '09:00', '2027-03-13T14:00Z'],
  ['09:00 on the day of a change', '2027-03-14', '09:00', '2027-03-14T13:00Z'],
  ['a skipped time, moved forward', '2027-03-14', '02:30', '2027-03-14T07:30Z'],
  ['the first of a repeated time', '2027-11-07', '01:30', '2027-11-07T05:30Z'],
])('in New York finds %s', (_, day, time, instant) => {
  expect(instantInZone(day, time, 'America/New_York')).toBe(
    Date.parse(instant),
  );
});
