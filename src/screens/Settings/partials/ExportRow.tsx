import type {ReactNode} from 'react';
import {Row} from '@components/molecules';
import {ConfirmSheet} from '@components/organisms';
import {strings} from '@constants/languages';
import {useSheet} from '@hooks/useSheet';
import {useShowToast} from '@hooks/useToast';
import {useFormat} from '@store/useFormat';
import {useActions, useAppState} from '@store/useStore';

export function ExportRow(): ReactNode {
  const format = useFormat();
  const showToast = useShowToast();
  const {exportBackup} = useActions();
  const lastExportOn = useAppState(state => state.settings.lastExportOn);
  const sheet = useSheet();

  async function share(): Promise<void> {
    const outcome = await exportBackup();
    if (outcome !== 'cancelled') {
      showToast({text: strings.backup.exportOutcomes[outcome]});
    }
  }

  return (
    <>
      <Row
        title={strings.backup.export}
        detail={
          lastExportOn
            ? strings.backup.lastExported(format.day(lastExportOn, 'medium'))
            : strings.backup.neverExported
        }
        onPress={() => sheet.open(true)}
      />
      <ConfirmSheet
        control={sheet}
        title={strings.backup.export}
        body={strings.backup.exportBody}
        confirm={{
          label: strings.backup.exportNow,
          onPress: () => sheet.closeThen(share),
        }}
      />
    </>
  );
}
