import {strings} from '@constants/languages';
import type {Day} from '@domain/days';
import {upcomingReminders, type Upcoming} from '@domain/reminders/upcoming';
import {momentOf} from '@services/clock';
import {useServices} from '@services/services';
import {selectPermissionNeed} from '@store/selectors';
import {useAppState} from '@store/useStore';

interface ReminderOutlook {
  upcomingFor(expiresOn: Day): Upcoming[];
  /** What to say in place of an empty list. */
  whyNone: string;
}

export function useReminderOutlook(): ReminderOutlook {
  const {clock} = useServices();
  const settings = useAppState(state => state.settings);
  const {none} = strings.reminders;
  if (useAppState(selectPermissionNeed) !== 'none') {
    return {upcomingFor: () => [], whyNone: none.noPermission};
  }
  return {
    upcomingFor: expiresOn =>
      upcomingReminders(expiresOn, settings, momentOf(clock)),
    whyNone: Object.values(settings.offsetsEnabled).includes(true)
      ? none.noneAhead
      : none.switchedOff,
  };
}
