import type {Services} from '@services/services';
import {bundledRates} from './bundledRates';
import {createDeviceClock} from './clock';
import {deviceConnectivity} from './connectivity';
import {silentDiagnostics} from './diagnostics';
import {phoneFiles} from './files';
import {deviceLifecycle} from './lifecycle';
import {DayPicker} from './pickers/DayPicker';
import {TimePicker} from './pickers/TimePicker';
import {createNotifeeReminders} from './reminders';
import {SiteView} from './SiteView';
import {phoneSettings} from './systemSettings';

/** Also registers notifee's background handler, so it belongs at the top level of an entry file. */
export const createPhoneServices = (): Services => ({
  reminders: createNotifeeReminders(),
  rateSource: bundledRates,
  diagnostics: silentDiagnostics,
  clock: createDeviceClock(),
  lifecycle: deviceLifecycle,
  connectivity: deviceConnectivity,
  systemSettings: phoneSettings,
  files: phoneFiles,
  DayPicker,
  TimePicker,
  SiteView,
});
