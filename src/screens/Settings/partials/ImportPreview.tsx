import type {ReactNode} from 'react';
import {View} from 'react-native';
import {Button, Text} from '@components/atoms';
import {Row} from '@components/molecules';
import {strings} from '@constants/languages';
import type {Backup} from '@domain/backup';
import {useServices} from '@services/services';
import {useFormat} from '@store/useFormat';
import {useActions} from '@store/useStore';

export function ImportPreview({
  backup,
  onImport,
}: {
  backup: Backup;
  onImport(): void;
}): ReactNode {
  const {clock} = useServices();
  const format = useFormat();
  const {counts, changesSettings, needsPlus} = useActions().planImport(backup);
  const steps = [
    ...(['active', 'rescued', 'updated', 'undone'] as const)
      .filter(step => counts[step] > 0)
      .map(step => strings.backup.steps[step](counts[step])),
    ...(changesSettings ? [strings.backup.settingsStep] : []),
  ];
  if (steps.length === 0) {
    return <Text color="muted">{strings.backup.nothingNew}</Text>;
  }

  return (
    <>
      <Text color="muted">
        {strings.backup.madeOn(
          format.day(clock.dayAt(Date.parse(backup.exportedAt)), 'medium'),
        )}
      </Text>
      <View>
        {steps.map(step => (
          <Row key={step} icon="check" title={step} />
        ))}
      </View>
      {needsPlus && (
        <Text preset="strong" color="urgent">
          {strings.backup.needsPlus}
        </Text>
      )}
      <Button label={strings.backup.import} onPress={onImport} />
    </>
  );
}
