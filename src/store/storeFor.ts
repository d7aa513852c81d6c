import {createStore, type StoreApi} from 'zustand/vanilla';
import type {Services} from '@services/services';
import type {Unsubscribe} from '@services/subscription';
import {createAppActions, type AppActions} from './actions/appActions';
import {createBackupActions, type BackupActions} from './actions/backupActions';
import {createItemActions, type ItemActions} from './actions/itemActions';
import {createPlusActions, type PlusActions} from './actions/plusActions';
import {
  createSettingsActions,
  type SettingsActions,
} from './actions/settingsActions';
import {createCore} from './core';
import {createReminderSync} from './reminders/reminderSync';
import {freshHolderState, readRegion, type AppState} from './state';
import {watchClock} from './watchClock';

export type Actions = AppActions &
  BackupActions &
  ItemActions &
  PlusActions &
  SettingsActions;

export interface AppStore {
  state: Omit<StoreApi<AppState>, 'setState'>;
  actions: Actions;
  /** Loads, and keeps up with the phone for as long as the app has a screen. */
  start(): Unsubscribe;
}

function createAppStore(services: Services): AppStore {
  const state = createStore<AppState>(() => ({
    phase: 'loading',
    today: services.clock.today(),
    permission: null,
    ...readRegion(),
    ...freshHolderState(),
  }));
  const core = createCore(services, state);
  const syncReminders = createReminderSync(core);
  const plusActions = createPlusActions(core);
  const actions: Actions = {
    ...plusActions,
    ...createAppActions(core, syncReminders, plusActions.checkPlus),
    ...createBackupActions(core, syncReminders),
    ...createItemActions(core, syncReminders),
    ...createSettingsActions(core, syncReminders),
  };

  services.reminders.onDelivered(actions.refillReminders);

  function start(): Unsubscribe {
    const subscriptions = [
      services.lifecycle.onChange(inFront => inFront && actions.catchUp()),
      services.billing?.onChange(actions.recordOwnership),
      watchClock(services.clock, actions.catchUp),
    ];
    actions.catchUp();
    return () => subscriptions.forEach(unsubscribe => unsubscribe?.());
  }

  return {state, actions, start};
}

const stores = new WeakMap<Services, AppStore>();

/** One store for the screens and for Android's background work, so that there is one write queue. */
export function storeFor(services: Services): AppStore {
  const store = stores.get(services) ?? createAppStore(services);
  stores.set(services, store);
  return store;
}
