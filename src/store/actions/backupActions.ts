import {
  MAX_BACKUP_BYTES,
  MAX_BACKUP_TICKETS,
  type Backup,
  type BackupProblem,
} from '@domain/backup';
import {isSameData} from '@domain/isSameData';
import {importSteps} from '@domain/items/importSteps';
import {applyChange, type ItemChange} from '@domain/items/item';
import {mergeItems, type Merge} from '@domain/items/merge';
import {passesFreeLimit} from '@domain/items/ticketLimit';
import {fail, succeed, type Result} from '@domain/result';
import {toTimestamp} from '@domain/schemas';
import {preferencesOf} from '@domain/settings';
import type {ShareOutcome} from '@services/files';
import {readBackup, writeBackup} from '@storage/backupFile';
import type {Core, Outcome} from '../core';
import type {SyncReminders} from '../reminders/reminderSync';
import {selectHasPlus, selectLedger, selectRescues} from '../selectors';

export interface ImportPlan extends Merge {
  changesSettings: boolean;
  needsPlus: boolean;
}

export interface BackupActions {
  exportBackup(): Promise<ShareOutcome | 'tooMany' | 'failed'>;
  /** Null when the holder cancels. */
  chooseBackup(): Promise<Result<Backup, BackupProblem> | null>;
  planImport(backup: Backup): ImportPlan;
  /** Progress runs from 0 to 1. An import that is cut off is completed by repeating it. */
  importBackup(
    backup: Backup,
    onProgress: (done: number) => void,
  ): Outcome<void, 'limit'>;
}

const letScreenDraw = (): Promise<void> =>
  new Promise(resolve => setTimeout(resolve, 0));

export function createBackupActions(
  {services: {clock, files}, get, set, log, transact, saveSettings}: Core,
  syncReminders: SyncReminders,
): BackupActions {
  function planImport(backup: Backup): ImportPlan {
    const {items, settings} = get();
    const today = clock.today();
    const merge = mergeItems(items, backup.tickets, today);
    return {
      ...merge,
      changesSettings: !isSameData({...settings, ...backup.settings}, settings),
      needsPlus: !selectHasPlus(get()) && passesFreeLimit(items, merge, today),
    };
  }

  return {
    planImport,

    async exportBackup() {
      const tickets = [...selectLedger(get()).items, ...selectRescues(get())];
      // A file that Import would refuse is no backup.
      if (tickets.length > MAX_BACKUP_TICKETS) {
        return 'tooMany';
      }
      const today = clock.today();
      const text = writeBackup({
        exportedAt: toTimestamp(clock.now()),
        settings: preferencesOf(get().settings),
        tickets,
      });
      const outcome = await files
        .shareJson(`goodthru-backup-${today}.json`, text)
        .catch(() => 'failed' as const);
      if (outcome === 'shared') {
        await saveSettings({lastExportOn: today});
        log('backup_exported');
      }
      return outcome;
    },

    async chooseBackup() {
      try {
        const file = await files.pick();
        if ((file?.size ?? 0) > MAX_BACKUP_BYTES) {
          return fail({cause: 'tooLarge'});
        }
        return file && readBackup(await file.readText());
      } catch {
        return fail({cause: 'unreadable'});
      }
    },

    importBackup: (backup, onProgress) =>
      transact(async writer => {
        const {put, remove, changesSettings, needsPlus} = planImport(backup);
        if (needsPlus) {
          return fail('limit');
        }
        const written: ItemChange = {put: [], remove: []};
        try {
          for (const step of importSteps({put, remove}, get().items)) {
            if (written.put.length > 0) {
              onProgress(written.put.length / put.length);
              await letScreenDraw();
            }
            const {isWhole, ...change} = step;
            await (isWhole
              ? writer.change(change)
              : writer.putEach(change.put));
            written.put.push(...change.put);
            written.remove.push(...change.remove);
          }
          if (changesSettings) {
            const settings = {...get().settings, ...backup.settings};
            await writer.save('settings', settings);
            set({settings});
          }
        } finally {
          set({items: applyChange(get().items, written)});
          syncReminders();
        }
        log('backup_imported');
        return succeed(undefined);
      }),
  };
}
