import {createContext, useContext, type ComponentType} from 'react';
import type {Billing} from './billing';
import type {Clock} from './clock';
import type {Connectivity, Lifecycle, SystemSettings} from './device';
import type {Diagnostics} from './diagnostics';
import type {Files} from './files';
import type {RateSource} from './rateSource';
import type {Reminders} from './reminders';
import type {DayPickerProps, SiteViewProps, TimePickerProps} from './views';

/** All that the app needs from a phone. An entry file hands these to <App>. */
export interface Services {
  reminders: Reminders;
  /** Without one, purchases are unavailable. */
  billing?: Billing;
  rateSource: RateSource;
  diagnostics: Diagnostics;
  clock: Clock;
  lifecycle: Lifecycle;
  connectivity: Connectivity;
  systemSettings: SystemSettings;
  files: Files;
  DayPicker: ComponentType<DayPickerProps>;
  TimePicker: ComponentType<TimePickerProps>;
  SiteView: ComponentType<SiteViewProps>;
}

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  const services = useContext(ServicesContext);
  if (!services) {
    throw new Error('useServices needs to be inside <App>.');
  }
  return services;
}
