import {createStore, type StoreApi} from 'zustand/vanilla';
import {bundledRates} from '@platform/bundledRates';
import {createDeviceClock} from '@platform/clock';
import {deviceConnectivity} from '@platform/connectivity';
import {deviceLifecycle} from '@platform/lifecycle';
import type {Services} from '@services/services';
import {AddressView} from './standIns/AddressView';
import {browserFiles} from './standIns/browserFiles';
import {BrowserDayPicker, BrowserTimePicker} from './standIns/BrowserPickers';
import {createPretendReminders} from './standIns/pretendReminders';
import {createPretendStore} from './standIns/pretendStore';

/** What the panel can change about the phone. */
export const switches = createStore(() => ({
  clockOffset: 0,
  isOffline: false,
  isAndroid: false,
}));

export const foreground = createStore(() => ({
  isInBackground: false,
  systemNote: '',
}));

const clock = createDeviceClock(
  () => Date.now() + switches.getState().clockOffset,
);

export const tray = createPretendReminders(clock.now);
export const appStore = createPretendStore();

// Under keys of their own, so that they outlive the app's data as a phone's would.
function keepAcrossReloads<State>(name: string, store: StoreApi<State>): void {
  const key = `pretend-phone:${name}`;
  store.setState(JSON.parse(localStorage.getItem(key) ?? '{}'));
  let saved = store.getState();
  const save = (): void => {
    if (saved !== store.getState()) {
      saved = store.getState();
      localStorage.setItem(key, JSON.stringify(saved));
    }
  };
  // Once for a burst of changes, such as fifty reminders being set.
  store.subscribe(() => setTimeout(save));
  window.addEventListener('pagehide', save);
}

keepAcrossReloads('switches', switches);
keepAcrossReloads('reminders', tray.state);
keepAcrossReloads('store', appStore.state);
setInterval(tray.deliverDue, 1000);

const isInFront = (): boolean =>
  deviceLifecycle.isInFront() && !foreground.getState().isInBackground;

const note = (systemNote: string) => async (): Promise<void> =>
  foreground.setState({systemNote});

/** Changes something as a holder would: by leaving the app, doing it and coming back. */
export function whileAway(change: () => void): void {
  const {isInBackground} = foreground.getState();
  foreground.setState({isInBackground: true});
  change();
  tray.deliverDue();
  foreground.setState({isInBackground});
}

export const services: Services = {
  reminders: tray.reminders,
  billing: appStore.billing,
  rateSource: bundledRates,
  // Goes nowhere, but lets the privacy test see what a version that sends would be given.
  diagnostics: {
    log: detail =>
      window.dispatchEvent(new CustomEvent('diagnostic', {detail})),
  },
  clock,
  lifecycle: {
    isInFront,
    onChange(listener) {
      const tell = (): void => listener(isInFront());
      const subscriptions = [
        deviceLifecycle.onChange(tell),
        foreground.subscribe(
          (now, before) =>
            now.isInBackground !== before.isInBackground && tell(),
        ),
      ];
      return () => subscriptions.forEach(unsubscribe => unsubscribe());
    },
  },
  connectivity: {
    isOffline: async () =>
      switches.getState().isOffline || deviceConnectivity.isOffline(),
  },
  systemSettings: {
    pausesUnusedApps: switches.getState().isAndroid,
    openNotifications: note(
      'A phone opens its notification settings here. Set the permission in the panel, in a wide window.',
    ),
    openAppPausing: note(
      'Android opens the setting that pauses unused apps here.',
    ),
  },
  files: browserFiles,
  DayPicker: BrowserDayPicker,
  TimePicker: BrowserTimePicker,
  SiteView: AddressView,
};
