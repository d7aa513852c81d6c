import {strings} from '@constants/languages';
import {useShowToast} from '@hooks/useToast';
import {useServices} from '@services/services';

export function useOpenSystemSettings(
  page: 'openNotifications' | 'openAppPausing',
): () => Promise<void> {
  const {systemSettings} = useServices();
  const showToast = useShowToast();
  return () =>
    systemSettings[page]().catch(() =>
      showToast({text: strings.common.settingsDidNotOpen}),
    );
}
