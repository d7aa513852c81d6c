import {addDays, addMonths, daysBetween, isDay} from '@domain/days';
import {dayInZone} from '@platform/zonedTime';

const HOUR = 3_600_000;

test.each([
  'America/New_York',
  'America/Santiago',
  'Europe/London',
  'Australia/Lord_Howe',
  'Asia/Kolkata',
  'Pacific/Kiritimati',
  'Pacific/Honolulu',
])(
  'in %s, days left drops by one at each midnight of a leap year and at no other time',
  zone => {
    const weekday = new Intl.DateTimeFormat('en-US', {
      timeZone: zone,
      weekday: 'short',
    }).format;
    const end = Date.parse('2028-12-31T12:00:00Z');
    const expiresOn = dayInZone(end, zone);
    const wrong = [];
    let midnights = 0;

    for (let now = end; midnights <= 366; now -= HOUR) {
      if (daysBetween(dayInZone(now, zone), expiresOn) !== midnights) {
        wrong.push(new Date(now));
      }
      midnights += Number(weekday(now) !== weekday(now - HOUR));
    }
    expect(wrong).toEqual([]);
  },
);

test('days and months are added on the calendar', () => {
  expect(addDays('2028-02-28', 2)).toBe('2028-03-01');
  expect(addMonths('2027-08-31', 6)).toBe('2028-02-29');
  expect(addMonths('2028-02-29', 12)).toBe('2029-02-28');
});

test.each([
  '2027-02-29',
  '2027-04-31',
  '2027-13-01',
  '2027-3-1',
  '٢٠٢٧-03-01',
  '2027-03-01T00:00',
])('%s is no day', text => expect(isDay(text)).toBe(false));
