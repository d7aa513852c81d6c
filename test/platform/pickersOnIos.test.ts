import {fireEvent, screen} from '@testing-library/react-native';
import {describePickers} from './support/pickerCases';

jest.useFakeTimers();

const nativeView = () => screen.UNSAFE_queryByType('RNDateTimePicker');
const press = (name: string) =>
  fireEvent.press(screen.getByRole('button', {name}));

describePickers({
  shown() {
    const props = nativeView()?.props;
    return props
      ? {
          value: props.date,
          minimum: props.minimumDate,
          maximum: props.maximumDate,
          zone: props.timeZoneName,
        }
      : null;
  },
  async pick(timestamp) {
    expect(screen.getByRole('heading', {name: 'Expiry date'})).toBeTruthy();
    fireEvent(nativeView(), 'change', {nativeEvent: {timestamp}});
    press('Done');
  },
  cancel: async () => press('Cancel'),
});
