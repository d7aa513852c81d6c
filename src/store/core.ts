import type {StoreApi} from 'zustand/vanilla';
import {isSameData} from '@domain/isSameData';
import {fail, succeed, type Result} from '@domain/result';
import type {Settings} from '@domain/settings';
import type {DiagnosticName} from '@services/diagnostics';
import type {Services} from '@services/services';
import {createStorage, type Storage, type Writer} from '@storage/storage';
import type {AppState} from './state';

export type Outcome<Value = void, Problem = never> = Promise<
  Result<Value, Problem | 'notSaved'>
>;

export type SettingsChange =
  Partial<Settings> | ((settings: Settings) => Partial<Settings>);

/** What every group of actions works with. */
export interface Core {
  services: Services;
  storage: Storage;
  get(): AppState;
  set(change: Partial<AppState>): void;
  log(name: DiagnosticName): void;
  /** Runs a change in its turn. It writes first and sets state after, so screens show only what is saved. */
  transact<Value, Problem = never>(
    task: (writer: Writer) => Promise<Result<Value, Problem>>,
  ): Outcome<Value, Problem>;
  saveSettings(change: SettingsChange): Outcome;
}

export function createCore(
  services: Services,
  {getState: get, setState: set}: StoreApi<AppState>,
): Core {
  const storage = createStorage();

  const log: Core['log'] = name => {
    const {phase, settings} = get();
    if (phase === 'ready' && settings.diagnosticsEnabled) {
      services.diagnostics.log({name, installId: settings.installId});
    }
  };

  const transact: Core['transact'] = task =>
    storage.queue(task).catch(() => {
      log('save_failed');
      return fail('notSaved');
    });

  const saveSettings: Core['saveSettings'] = change =>
    transact(async writer => {
      const current = get().settings;
      const settings = {
        ...current,
        ...(typeof change === 'function' ? change(current) : change),
      };
      if (!isSameData(settings, current)) {
        await writer.save('settings', settings);
        set({settings});
      }
      return succeed(undefined);
    });

  return {services, storage, get, set, log, transact, saveSettings};
}
