import {succeed} from '@domain/result';
import type {Core, Outcome} from '../core';
import type {SyncReminders} from '../reminders/reminderSync';
import {singleFlight} from '../singleFlight';
import {freshHolderState, readRegion} from '../state';
import {closeAndReopen, refreshRates} from './upkeep';

export interface AppActions {
  /** Reads storage if that is still to do, then brings the day, reminders, rates and Plus up to date. */
  catchUp(): Promise<void>;
  /** The part of catching up that Android needs while the app has no screen. */
  refillReminders(): Promise<void>;
  deleteAllData(): Outcome;
  reportCrash(): void;
}

export function createAppActions(
  core: Core,
  syncReminders: SyncReminders,
  checkPlus: () => Promise<void>,
): AppActions {
  const {services, storage, get, set, log, transact} = core;
  const discardCopies = (): Promise<void> =>
    services.files.discardCopies().catch(() => {});
  const refreshRatesOnce = singleFlight(() => refreshRates(core));

  const load = singleFlight(async () => {
    if (get().phase === 'ready') {
      return;
    }
    const stored = await storage.load();
    if (!stored.ok) {
      set({phase: stored.problem});
      return;
    }
    const {
      items,
      settings,
      rates = null,
      reminders = [],
      damagedKeys,
      setAsideBefore,
    } = stored.value;
    const setAsideCount = setAsideBefore + damagedKeys.length;
    set({
      phase: 'ready',
      today: services.clock.today(),
      // Damaged settings must not send a holder back to the start.
      settings: settings ?? {
        ...get().settings,
        onboarded: items.size + setAsideCount > 0,
      },
      items,
      rates,
      reminders,
      setAsideCount,
    });
    log('app_opened');
    discardCopies();
  });

  async function catchUp(): Promise<void> {
    await load();
    if (get().phase === 'ready') {
      set({today: services.clock.today(), ...readRegion()});
      await Promise.all([
        closeAndReopen(core),
        syncReminders(),
        refreshRatesOnce(),
        checkPlus(),
      ]);
    }
  }

  return {
    catchUp,
    refillReminders: () => load().then(syncReminders),
    async deleteAllData() {
      const outcome = await transact(async writer => {
        await writer.erase();
        set(freshHolderState());
        return succeed(undefined);
      });
      if (outcome.ok) {
        discardCopies();
        catchUp();
      }
      return outcome;
    },
    reportCrash: () => log('screen_crashed'),
  };
}
