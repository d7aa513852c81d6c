import {render} from '@testing-library/react-native';
import {getTimeZone} from 'react-native-localize';
import {createDeviceClock} from '@platform/clock';
import {DayPicker} from '@platform/pickers/DayPicker';
import {TimePicker} from '@platform/pickers/TimePicker';
import {ServicesContext} from '@services/services';

jest.mock('react-native-localize', () => ({getTimeZone: jest.fn()}));

/** The system's own picker, beneath both libraries. It deals in instants. */
interface NativePicker {
  shown(): {
    value: number;
    minimum?: number;
    maximum?: number;
    zone?: string;
  } | null;
  pick(instant: number): Promise<void>;
  cancel(): Promise<void>;
}

/** Opens a picker after a flight, when Date's local fields are of no use. */
function openIn(zone: string, Picker, props) {
  jest
    .mocked(getTimeZone)
    .mockReturnValueOnce('Europe/Lisbon')
    .mockReturnValue(zone);
  const told = {onPick: jest.fn(), onCancel: jest.fn()};
  render(
    <ServicesContext value={{clock: createDeviceClock()}}>
      <Picker visible title="Expiry date" {...told} {...props} />
    </ServicesContext>,
  );
  return told;
}

export function describePickers(picker: NativePicker) {
  const warn = jest.spyOn(console, 'warn');

  it.each([
    ['America/Los_Angeles', '2027-03-14', '-07:00'],
    ['Pacific/Kiritimati', '2027-03-21', '+14:00'],
  ])(
    'in %s opens at noon on %s and gives that day back',
    async (zone, day, offset) => {
      const {onPick} = openIn(zone, DayPicker, {value: day});
      const {value} = picker.shown();
      await picker.pick(value);

      expect(value).toBe(Date.parse(`${day}T12:00${offset}`));
      expect(onPick.mock.calls).toEqual([[day]]);
      expect(warn).not.toHaveBeenCalled();
    },
  );

  it.each([
    ['Asia/Kolkata', '2027-03-21T00:30+05:30'],
    ['Pacific/Honolulu', '2027-03-21T23:30-10:00'],
  ])('in %s reads %s as March 21', async (zone, instant) => {
    const {onPick} = openIn(zone, DayPicker, {value: '2027-03-01'});
    await picker.pick(Date.parse(instant));

    expect(onPick.mock.calls).toEqual([['2027-03-21']]);
  });

  it('offers the whole of the first and last day, and nothing outside them', async () => {
    const {onPick} = openIn('Asia/Tokyo', DayPicker, {
      value: '2027-01-01',
      earliest: '2027-03-01',
      latest: '2027-03-10',
    });

    expect(picker.shown()).toEqual({
      value: Date.parse('2027-03-01T12:00+09:00'),
      minimum: Date.parse('2027-03-01T00:00+09:00'),
      maximum: Date.parse('2027-03-10T23:59+09:00'),
    });
    await picker.pick(Date.parse('2027-04-01T12:00+09:00'));
    expect(onPick.mock.calls).toEqual([['2027-03-10']]);
  });

  it('offers the earliest day alone where the limits cross', async () => {
    const {onPick} = openIn('UTC', DayPicker, {
      value: '2027-03-05',
      earliest: '2027-03-10',
      latest: '2027-03-01',
    });
    await picker.pick(picker.shown().maximum);

    expect(onPick.mock.calls).toEqual([['2027-03-10']]);
  });

  it.each(['00:00', '02:30', '23:59'])(
    'gives back the time %s in any zone',
    async time => {
      const {onPick} = openIn('America/New_York', TimePicker, {value: '09:00'});

      expect(picker.shown()).toEqual({
        value: Date.parse('2000-01-01T09:00Z'),
        zone: 'UTC',
      });
      await picker.pick(Date.parse(`2000-01-01T${time}Z`));
      expect(onPick.mock.calls).toEqual([[time]]);
      expect(warn).not.toHaveBeenCalled();
    },
  );

  describe.each([
    ['day', DayPicker, '2027-03-01'],
    ['time', TimePicker, '09:00'],
  ])('the %s picker', (_, Picker, value) => {
    it('picks nothing when cancelled', async () => {
      const {onPick, onCancel} = openIn('UTC', Picker, {value});
      await picker.cancel();

      expect(onCancel).toHaveBeenCalledTimes(1);
      expect(onPick).not.toHaveBeenCalled();
    });

    it('stays away until it is visible', () => {
      openIn('UTC', Picker, {value, visible: false});

      expect(picker.shown()).toBeNull();
    });
  });
}
