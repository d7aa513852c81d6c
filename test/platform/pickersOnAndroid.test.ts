import {act} from '@testing-library/react-native';
import {NativeModules} from 'react-native';
import {runAs} from './support/system';

// Jest would pick each library's iOS files.
jest.mock('react-native-modal-datetime-picker', () =>
  jest.requireActual(
    'react-native-modal-datetime-picker/src/DateTimePickerModal.android',
  ),
);
jest.mock('@react-native-community/datetimepicker', () =>
  jest.requireActual(
    '@react-native-community/datetimepicker/src/datetimepicker.android',
  ),
);
jest.mock(
  '@react-native-community/datetimepicker/src/DateTimePickerAndroid',
  () =>
    jest.requireActual(
      '@react-native-community/datetimepicker/src/DateTimePickerAndroid.android',
    ),
);
for (const file of [
  'picker',
  'datepicker',
  'timepicker',
  'materialdatepicker',
  'materialtimepicker',
]) {
  const path = `../../node_modules/@react-native-community/datetimepicker/src/${file}`;
  jest.doMock(path, () => jest.requireActual(`${path}.android`), {
    virtual: true,
  });
}

let dialog = null;

NativeModules.RNCDatePicker =
  NativeModules.RNCTimePicker =
  NativeModules.RNCMaterialDatePicker =
  NativeModules.RNCMaterialTimePicker =
    {
      open: options => new Promise(close => (dialog = {options, close})),
      async dismiss() {
        dialog = null;
      },
    };
runAs('android');

require('./support/pickerCases').describePickers({
  shown() {
    const options = dialog?.options;
    return options
      ? {
          value: options.value,
          minimum: options.minimumDate,
          maximum: options.maximumDate,
          zone: options.timeZoneName,
        }
      : null;
  },
  pick: timestamp =>
    act(async () => dialog.close({action: 'dateSetAction', timestamp})),
  cancel: () => act(async () => dialog.close({action: 'dismissedAction'})),
});
