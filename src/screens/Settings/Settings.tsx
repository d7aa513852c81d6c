import type {ReactNode} from 'react';
import {Group, Row, SwitchRow} from '@components/molecules';
import {Page} from '@components/templates';
import {strings} from '@constants/languages';
import {useAppState} from '@store/useStore';
import {version} from '../../../package.json';
import {useAppNavigation} from '../shared/useAppNavigation';
import {useChangeSettings} from '../shared/useChangeSettings';
import {DeleteAllRow} from './partials/DeleteAllRow';
import {ExportRow} from './partials/ExportRow';
import {HomeGroup} from './partials/HomeGroup';
import {ImportRow} from './partials/ImportRow';
import {PlusCard} from './partials/PlusCard';
import {ReminderGroup} from './partials/ReminderGroup';

export function Settings(): ReactNode {
  const navigation = useAppNavigation();
  const changeSettings = useChangeSettings();
  const hasDiagnostics = useAppState(
    state => state.settings.diagnosticsEnabled,
  );

  return (
    <Page
      isTab
      title={strings.tabs.Settings}
      subtitle={strings.settings.subtitle}>
      <PlusCard />
      <HomeGroup />
      <ReminderGroup />
      <Group caption={strings.settings.yourData}>
        <SwitchRow
          title={strings.settings.diagnostics}
          isOn={hasDiagnostics}
          onToggle={() =>
            changeSettings(({diagnosticsEnabled}) => ({
              diagnosticsEnabled: !diagnosticsEnabled,
            }))
          }
        />
        <ExportRow />
        <ImportRow />
        <Row
          title={strings.privacy.title}
          onPress={() => navigation.navigate('Privacy')}
        />
        <DeleteAllRow />
      </Group>
      <Group caption={strings.settings.about}>
        <Row title={strings.settings.version} value={version} />
        <Row
          title={strings.settings.licences}
          onPress={() => navigation.navigate('Licences')}
        />
      </Group>
    </Page>
  );
}
