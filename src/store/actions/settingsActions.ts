import type {Core, Outcome, SettingsChange} from '../core';
import type {SyncReminders} from '../reminders/reminderSync';

export interface SettingsActions {
  changeSettings(change: SettingsChange): Outcome;
  askForPermission(): Promise<void>;
  dismissPermissionBanner(): void;
}

export function createSettingsActions(
  {services, get, set, saveSettings}: Core,
  syncReminders: SyncReminders,
): SettingsActions {
  async function changeSettings(change: SettingsChange): Outcome {
    const outcome = await saveSettings(change);
    syncReminders();
    return outcome;
  }

  return {
    changeSettings,
    async askForPermission() {
      const permission = await services.reminders
        .requestPermission()
        .catch(() => get().permission);
      set({permission});
      await changeSettings({permissionAsked: true});
    },
    dismissPermissionBanner: () => set({isPermissionBannerDismissed: true}),
  };
}
