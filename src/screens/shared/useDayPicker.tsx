import {useState, type ReactNode} from 'react';
import type {Day} from '@domain/days';
import {useServices} from '@services/services';
import {useAppState} from '@store/useStore';

interface DayPickerOptions {
  title: string;
  value: Day | '';
  /** Which end of the calendar today is. */
  todayIs: 'earliest' | 'latest';
  onPick(day: Day): void;
}

/** The phone's calendar: draw `view` anywhere, and call `open`. */
export function useDayPicker({
  title,
  value,
  todayIs,
  onPick,
}: DayPickerOptions): {open(): void; view: ReactNode} {
  const {DayPicker} = useServices();
  const today = useAppState(state => state.today);
  const [isOpen, setIsOpen] = useState(false);
  return {
    open: () => setIsOpen(true),
    view: (
      <DayPicker
        visible={isOpen}
        title={title}
        value={value || today}
        {...{[todayIs]: today}}
        onCancel={() => setIsOpen(false)}
        onPick={day => {
          setIsOpen(false);
          onPick(day);
        }}
      />
    ),
  };
}
