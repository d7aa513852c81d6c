import {isSameData} from '@domain/isSameData';
import {withDeliveriesFurtherEast} from '@domain/reminders/furtherEast';
import {planReminders} from '@domain/reminders/plan';
import {settleRecords} from '@domain/reminders/records';
import {momentOf} from '@services/clock';
import type {Core} from '../core';
import {selectLedger} from '../selectors';
import {matchPhone} from './matchPhone';
import {reminderWording} from './wording';

/** Resolves, and never rejects, once the phone matches the state at the time of the call. */
export type SyncReminders = () => Promise<void>;

export function createReminderSync({
  services,
  storage,
  get,
  set,
  log,
}: Core): SyncReminders {
  const {reminders: phone, clock} = services;
  let mustRearm = true;
  let isSaved = true;

  const idsOnRecord = (): string[] =>
    get()
      .reminders.filter(
        record =>
          record.state === 'scheduled' &&
          Date.parse(record.fireAt) > clock.now(),
      )
      .map(record => record.notificationId);

  async function run(): Promise<void> {
    if (get().phase !== 'ready') {
      return;
    }
    const permission = await phone.permission().catch(() => get().permission);
    set({permission});
    if (!get().settings.onboarded) {
      // Also finishes a Delete all data that was cut off before it reached the phone's tray.
      return phone.cancelAll();
    }

    const pendingIds = new Set(await phone.pendingIds().catch(idsOnRecord));
    const moment = momentOf(clock);
    const state = {...get(), today: moment.today};
    const {settings, locale} = state;
    const {items} = selectLedger(state);
    const records = withDeliveriesFurtherEast(
      settleRecords(state.reminders, pendingIds, moment),
      {pendingIds, items: state.items, settings, now: moment.now},
    );
    const wanted = planReminders({
      items,
      settings,
      records,
      moment,
      wording: reminderWording(locale),
    });
    const match = await matchPhone(phone, {
      wanted,
      records,
      pendingIds,
      rearm: mustRearm,
      now: moment.now,
    });

    mustRearm = match.refusedIds.length > 0;
    if (mustRearm && permission === 'granted') {
      log('reminder_failed');
    }
    return storage.queue(async writer => {
      const wasErasedMeanwhile =
        get().settings.installId !== settings.installId;
      if (wasErasedMeanwhile) {
        return;
      }
      isSaved &&= isSameData(match.records, get().reminders);
      // These tell what the phone holds, which is so whether or not they can be saved.
      set({reminders: match.records, refusedReminderIds: match.refusedIds});
      if (!isSaved) {
        await writer.save('reminders', match.records);
        isSaved = true;
      }
    });
  }

  let lastRun = Promise.resolve();
  let isRunWaiting = false;

  return () => {
    if (!isRunWaiting) {
      isRunWaiting = true;
      lastRun = lastRun
        .then(() => {
          isRunWaiting = false;
          return run();
        })
        .catch(() => log('reminder_failed'));
    }
    return lastRun;
  };
}
