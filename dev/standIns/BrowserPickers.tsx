import {useRef, type ReactNode} from 'react';
import {Button} from '@components/atoms';
import {Sheet} from '@components/organisms';
import {strings} from '@constants/languages';
import {isDay, isTimeOfDay} from '@domain/days';
import type {DayPickerProps, TimePickerProps} from '@services/views';

interface InputSheetProps extends Pick<
  TimePickerProps,
  'visible' | 'title' | 'onCancel'
> {
  type: 'date' | 'time';
  value: string;
  min?: string;
  max?: string;
  onEnter(text: string): void;
}

function InputSheet({
  visible,
  title,
  value,
  onCancel,
  onEnter,
  ...limits
}: InputSheetProps): ReactNode {
  const input = useRef<HTMLInputElement>(null);
  const finish = (): void =>
    input.current?.reportValidity() ? onEnter(input.current.value) : undefined;
  return (
    <Sheet
      title={title}
      control={{isOpen: visible, close: onCancel, onGone: () => {}}}>
      <input
        ref={input}
        required
        className="picker"
        aria-label={title}
        defaultValue={value}
        {...limits}
      />
      <Button label={strings.common.done} onPress={finish} />
      <Button look="plain" label={strings.common.cancel} onPress={onCancel} />
    </Sheet>
  );
}

export function BrowserDayPicker({
  earliest,
  latest,
  onPick,
  ...sheet
}: DayPickerProps): ReactNode {
  return (
    <InputSheet
      {...sheet}
      type="date"
      min={earliest ?? '1900-01-01'}
      max={latest ?? '2999-12-31'}
      onEnter={text => isDay(text) && onPick(text)}
    />
  );
}

export function BrowserTimePicker({
  onPick,
  ...sheet
}: TimePickerProps): ReactNode {
  return (
    <InputSheet
      {...sheet}
      type="time"
      onEnter={text => isTimeOfDay(text) && onPick(text)}
    />
  );
}
