import {useState, type ReactNode} from 'react';
import {Group, Row, SwitchRow} from '@components/molecules';
import {strings} from '@constants/languages';
import {OFFSETS, type Offset} from '@domain/reminders/reminder';
import {useServices} from '@services/services';
import {useFormat} from '@store/useFormat';
import {useAppState} from '@store/useStore';
import {useChangeSettings} from '../../shared/useChangeSettings';
import {useOpenSystemSettings} from '../../shared/useOpenSystemSettings';
import {usePermissionRemedy} from '../../shared/usePermissionRemedy';

export function ReminderGroup(): ReactNode {
  const {TimePicker, systemSettings} = useServices();
  const format = useFormat();
  const changeSettings = useChangeSettings();
  const openAppPausing = useOpenSystemSettings('openAppPausing');
  const remedy = usePermissionRemedy();
  const settings = useAppState(state => state.settings);
  const [isPickingTime, setIsPickingTime] = useState(false);

  const toggle = (offset: Offset): Promise<void> =>
    changeSettings(({offsetsEnabled}) => ({
      offsetsEnabled: {...offsetsEnabled, [offset]: !offsetsEnabled[offset]},
    }));

  return (
    <>
      <Group caption={strings.reminders.title}>
        {remedy && (
          <Row
            isBold
            color="urgent"
            title={strings.reminders.offTitle}
            detail={remedy.body}
            onPress={remedy.action.onPress}
          />
        )}
        <Row
          title={strings.settings.reminderTime}
          value={format.time(settings.reminderTime)}
          onPress={() => setIsPickingTime(true)}
        />
        {OFFSETS.map(offset => (
          <SwitchRow
            key={offset}
            title={strings.reminders.offsets[offset]}
            isOn={settings.offsetsEnabled[offset]}
            onToggle={() => toggle(offset)}
          />
        ))}
        {systemSettings.pausesUnusedApps && (
          <Row
            title={strings.reminders.pausingTitle}
            detail={strings.reminders.pausingBody}
            onPress={openAppPausing}
          />
        )}
      </Group>
      <TimePicker
        visible={isPickingTime}
        title={strings.settings.reminderTime}
        value={settings.reminderTime}
        onCancel={() => setIsPickingTime(false)}
        onPick={reminderTime => {
          setIsPickingTime(false);
          changeSettings({reminderTime});
        }}
      />
    </>
  );
}
