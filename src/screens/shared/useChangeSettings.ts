import {strings} from '@constants/languages';
import {useShowToast} from '@hooks/useToast';
import type {SettingsChange} from '@store/core';
import {useActions} from '@store/useStore';

/** Saves a setting, and says so if it could not. */
export function useChangeSettings(): (change: SettingsChange) => Promise<void> {
  const {changeSettings} = useActions();
  const showToast = useShowToast();
  return async change => {
    if (!(await changeSettings(change)).ok) {
      showToast({text: strings.common.notSaved});
    }
  };
}
