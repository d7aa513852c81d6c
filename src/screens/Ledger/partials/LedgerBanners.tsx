import type {ReactNode} from 'react';
import {Banner} from '@components/molecules';
import {strings} from '@constants/languages';
import {useServices} from '@services/services';
import {selectHasDistantTicket} from '@store/selectors';
import {useActions, useAppState} from '@store/useStore';
import {useChangeSettings} from '../../shared/useChangeSettings';
import {useOpenSystemSettings} from '../../shared/useOpenSystemSettings';
import {usePermissionRemedy} from '../../shared/usePermissionRemedy';

function SetAsideBanner(): ReactNode {
  const count = useAppState(state => state.setAsideCount);
  const unseen = count - useAppState(state => state.settings.setAsideSeen);
  const changeSettings = useChangeSettings();
  return (
    unseen > 0 && (
      <Banner
        icon="file-alert-outline"
        title={strings.ledger.setAsideTitle(unseen)}
        body={strings.ledger.setAsideBody}
        onDismiss={() => changeSettings({setAsideSeen: count})}
      />
    )
  );
}

function PermissionBanner(): ReactNode {
  const remedy = usePermissionRemedy();
  const isDismissed = useAppState(state => state.isPermissionBannerDismissed);
  const {dismissPermissionBanner} = useActions();
  return (
    remedy &&
    !isDismissed && (
      <Banner
        icon="bell-off-outline"
        title={strings.reminders.offTitle}
        {...remedy}
        onDismiss={dismissPermissionBanner}
      />
    )
  );
}

function PausingBanner(): ReactNode {
  const {pausesUnusedApps} = useServices().systemSettings;
  const isDue = useAppState(
    state =>
      pausesUnusedApps &&
      !state.settings.pausingExplained &&
      selectHasDistantTicket(state),
  );
  const changeSettings = useChangeSettings();
  const openSettings = useOpenSystemSettings('openAppPausing');
  const dismiss = (): Promise<void> => changeSettings({pausingExplained: true});
  return (
    isDue && (
      <Banner
        icon="sleep"
        title={strings.reminders.pausingTitle}
        body={strings.reminders.pausingBody}
        action={{
          label: strings.common.openSettings,
          onPress: () => openSettings().then(dismiss),
        }}
        onDismiss={dismiss}
      />
    )
  );
}

export function LedgerBanners(): ReactNode {
  return (
    <>
      <SetAsideBanner />
      <PermissionBanner />
      <PausingBanner />
    </>
  );
}
