import {dayInZone, instantInZone} from '@platform/zonedTime';
import type {Services} from '@services/services';
import {listenTo} from '../../dev/standIns/listeners';
import {createPretendStore} from '../../dev/standIns/pretendStore';
import {region} from './region';
import {createTestReminders} from './testReminders';
import {Picker, SiteView} from './views';

export const TODAY = '2027-03-01';

export const RATES = {
  asOf: '2027-02-28',
  perEuro: {EUR: 1, USD: 1.1, AUD: 1.65, JPY: 160},
};

/** All that outlives one run of the app, apart from `disk` and `region`. */
export class TestPhone {
  /** Read through Date.now, so that fake timers move the phone's clock too. */
  private clockOffset = instantInZone(TODAY, '08:00', region.zone) - Date.now();
  private lifecycleListeners = new Set<(inFront: boolean) => void>();
  private endLastRun = () => {};

  now = () => Date.now() + this.clockOffset;
  tray = createTestReminders(this.now);
  store = createPretendStore();
  isInFront = true;
  isOffline = false;
  diagnostics = [];
  fetchRates = jest.fn(async () => RATES);
  systemSettings = {
    pausesUnusedApps: false,
    openNotifications: jest.fn(async () => {}),
    openAppPausing: jest.fn(async () => {}),
  };
  files = {
    sharePng: jest.fn(async () => 'shared'),
    shareJson: jest.fn(async () => 'shared'),
    pick: jest.fn(async () => null),
    discardCopies: jest.fn(async () => {}),
  };

  constructor() {
    this.tray.setPermission('granted');
  }

  setClock(day: string, time = '08:00') {
    this.clockOffset = instantInZone(day, time, region.zone) - Date.now();
  }

  setInFront(inFront: boolean) {
    this.isInFront = inFront;
    this.lifecycleListeners.forEach(listener => listener(inFront));
  }

  /** The services of a new run of the app, which gets a store of its own. */
  newRun(): Services {
    this.endLastRun();
    this.lifecycleListeners.clear();
    const dayAt = instant => dayInZone(instant, region.zone);
    return {
      reminders: {
        ...this.tray.reminders,
        onDelivered: listener =>
          (this.endLastRun = this.tray.reminders.onDelivered(listener)),
      },
      billing: this.store.billing,
      rateSource: {fetch: this.fetchRates},
      diagnostics: {log: event => this.diagnostics.push(event)},
      clock: {
        now: this.now,
        today: () => dayAt(this.now()),
        dayAt,
        instantOf: (day, time) => instantInZone(day, time, region.zone),
      },
      lifecycle: {
        isInFront: () => this.isInFront,
        onChange: listenTo(this.lifecycleListeners),
      },
      connectivity: {isOffline: async () => this.isOffline},
      systemSettings: this.systemSettings,
      files: this.files,
      DayPicker: Picker,
      TimePicker: Picker,
      SiteView,
    };
  }
}
