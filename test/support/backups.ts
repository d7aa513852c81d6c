import {goTo, launch, phone, tap} from './app';
import {disk} from './disk';

export async function exportBackup(): Promise<string> {
  await goTo('Settings');
  await tap('Export a backup', 'Export');
  return phone.files.shareJson.mock.lastCall[1];
}

export async function chooseBackup(text, size = text.length) {
  phone.files.pick.mockResolvedValue({size, readText: async () => text});
  await goTo('Settings');
  await tap('Import');
}

export async function reinstall() {
  disk.reset();
  await phone.tray.reminders.cancelAll();
  phone.store.state.setState({isOnPhone: false});
  await launch();
  await tap('Next', 'Next', 'Allow notifications');
}

export const backupOf = (tickets, changes = {}) =>
  JSON.stringify({
    app: 'goodthru',
    format: 1,
    exportedAt: '2027-02-25T15:00:00.000Z',
    settings: {
      homeCurrency: 'USD',
      reminderTime: '09:00',
      offsetsEnabled: {d30: true, d7: true, d1: true, d0: true},
    },
    tickets,
    ...changes,
  });
