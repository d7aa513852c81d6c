import {strings} from '@constants/languages';
import {selectPermissionNeed} from '@store/selectors';
import {useActions, useAppState} from '@store/useStore';
import {useOpenSystemSettings} from './useOpenSystemSettings';

interface Remedy {
  body: string;
  action: {label: string; onPress(): void};
}

/** What the holder can do when reminders cannot arrive, or null when they can. */
export function usePermissionRemedy(): Remedy | null {
  const {askForPermission} = useActions();
  const openSettings = useOpenSystemSettings('openNotifications');
  switch (useAppState(selectPermissionNeed)) {
    case 'none':
      return null;
    case 'prompt':
      return {
        body: strings.reminders.offPrompt,
        action: {label: strings.onboarding.allow, onPress: askForPermission},
      };
    case 'systemSettings':
      return {
        body: strings.reminders.offSettings,
        action: {label: strings.common.openSettings, onPress: openSettings},
      };
  }
}
