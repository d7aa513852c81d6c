import type {ReactNode} from 'react';
import {Text} from '@components/atoms';
import {Group, Row} from '@components/molecules';
import {strings} from '@constants/languages';
import type {Item} from '@domain/items/item';
import {reminderIdOf} from '@domain/reminders/reminder';
import {useFormat} from '@store/useFormat';
import {useAppState} from '@store/useStore';
import {useReminderOutlook} from '../../shared/useReminderOutlook';

export function ReminderList({item}: {item: Item}): ReactNode {
  const format = useFormat();
  const {upcomingFor, whyNone} = useReminderOutlook();
  const time = useAppState(state => state.settings.reminderTime);
  const records = useAppState(state => state.reminders);
  const refusedIds = useAppState(state => state.refusedReminderIds);

  const upcoming = upcomingFor(item.expiresOn).map(({offset, day}) => {
    const id = reminderIdOf(item.id, offset, day);
    const state = refusedIds.includes(id)
      ? 'refused'
      : records.find(record => record.id === id)?.state;
    return {offset, day, state};
  });
  const toCome = upcoming.filter(
    ({state}) => state !== 'refused' && state !== 'fired',
  );
  const wasRefused = upcoming.some(({state}) => state === 'refused');
  const isPhoneFull = records.some(
    ({offset, state}) => offset === 'notice' && state === 'scheduled',
  );

  return (
    <>
      <Group caption={strings.reminders.title}>
        {toCome.map(({offset, day}) => (
          <Row
            key={offset}
            icon="bell-outline"
            title={strings.reminders.offsets[offset]}
            value={`${format.briefDay(day)}, ${format.time(time)}`}
          />
        ))}
        {(wasRefused || toCome.length === 0) && (
          <Row
            icon="bell-off-outline"
            title={wasRefused ? strings.reminders.refused : whyNone}
          />
        )}
      </Group>
      {isPhoneFull && toCome.some(({state}) => state !== 'scheduled') && (
        <Text preset="caption" color="muted">
          {strings.reminders.waiting}
        </Text>
      )}
    </>
  );
}
