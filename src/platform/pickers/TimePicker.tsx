import type {ReactElement} from 'react';
import {timeOf} from '@domain/days';
import type {TimePickerProps} from '@services/views';
import {SystemPicker} from './SystemPicker';

/** Works in UTC, where neither travel nor daylight saving can shift the time picked. */
export function TimePicker({
  visible,
  title,
  value,
  onPick,
  onCancel,
}: TimePickerProps): ReactElement {
  return (
    <SystemPicker
      mode="time"
      timeZoneName="UTC"
      isVisible={visible}
      title={title}
      date={new Date(`2000-01-01T${value}:00Z`)}
      onConfirm={date =>
        onPick(timeOf(date.getUTCHours(), date.getUTCMinutes()))
      }
      onCancel={onCancel}
    />
  );
}
