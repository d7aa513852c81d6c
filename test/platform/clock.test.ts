import {getTimeZone} from 'react-native-localize';
import {createDeviceClock} from '@platform/clock';

jest.mock('react-native-localize', () => ({getTimeZone: jest.fn()}));

const travelTo = (zone: string) =>
  jest.mocked(getTimeZone).mockReturnValue(zone);

beforeEach(() => {
  travelTo('America/New_York');
});

it("goes by Date's local fields while the phone stays in its zone", () => {
  const lateEvening = new Date(2027, 2, 1, 23, 59).getTime();
  const clock = createDeviceClock(() => lateEvening);

  expect(clock.now()).toBe(lateEvening);
  expect(clock.today()).toBe('2027-03-01');
  expect(clock.dayAt(lateEvening + 60_000)).toBe('2027-03-02');
  expect(clock.instantOf('2027-03-01', '23:59')).toBe(lateEvening);
});

it('follows the phone to Tokyo and home again, though Date does not', () => {
  const clock = createDeviceClock(() => Date.parse('2027-03-01T20:00Z'));

  travelTo('Asia/Tokyo');
  expect(clock.today()).toBe('2027-03-02');
  expect(clock.instantOf('2027-03-20', '09:00')).toBe(
    Date.parse('2027-03-20T09:00+09:00'),
  );

  travelTo('America/New_York');
  expect(clock.today()).toBe('2027-03-01');
  expect(clock.instantOf('2027-03-20', '09:00')).toBe(
    Date.parse('2027-03-20T09:00-04:00'),
  );
});
