import type {ReactElement} from 'react';
import {Platform} from 'react-native';
import type {Day, TimeOfDay} from '@domain/days';
import {useServices} from '@services/services';
import type {DayPickerProps} from '@services/views';
import {SystemPicker} from './SystemPicker';

export function DayPicker({
  visible,
  title,
  value,
  earliest,
  latest,
  onPick,
  onCancel,
}: DayPickerProps): ReactElement {
  // The system's picker deals in instants. Only the clock reads them right after a change of zone.
  const {clock} = useServices();
  const dateAt = (day: Day, time: TimeOfDay): Date =>
    new Date(clock.instantOf(day, time));

  // Where the limits cross, the earliest wins: the picker throws on crossed ones.
  function clamp(day: Day): Day {
    const capped = latest && day > latest ? latest : day;
    return earliest && capped < earliest ? earliest : capped;
  }

  return (
    <SystemPicker
      mode="date"
      display={Platform.OS === 'ios' ? 'inline' : 'default'}
      isVisible={visible}
      title={title}
      date={dateAt(clamp(value), '12:00')}
      minimumDate={earliest && dateAt(earliest, '00:00')}
      maximumDate={latest && dateAt(clamp(latest), '23:59')}
      onConfirm={date => onPick(clamp(clock.dayAt(date.getTime())))}
      onCancel={onCancel}
    />
  );
}
