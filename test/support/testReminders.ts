import {createPretendReminders} from '../../dev/standIns/pretendReminders';

const PHONE_LIMIT = 50;

/** Reminders in memory, which refuse what a phone would and whatever else a test says. */
export function createTestReminders(now: () => number) {
  const tray = createPretendReminders(now);
  const faults = {refuses: (_itemId: string | null, _offset: string) => false};
  const pending = () => tray.state.getState().pending;

  async function schedule(itemId, offset, fireAt, message) {
    const others = pending().filter(
      ({id}) => id !== `${itemId ?? 'app'}:${offset}`,
    );
    if (others.length >= PHONE_LIMIT || faults.refuses(itemId, offset)) {
      throw new Error('The phone refused this reminder.');
    }
    return tray.reminders.schedule(itemId, offset, fireAt, message);
  }

  return {
    ...tray,
    reminders: {...tray.reminders, schedule},
    faults,
    pending,
    setPermission: permission => tray.state.setState({permission}),
  };
}
