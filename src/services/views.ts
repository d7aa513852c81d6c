import type {Ref} from 'react';
import type {Day, TimeOfDay} from '@domain/days';

interface PickerProps<Value> {
  visible: boolean;
  /** The name of the field being set. */
  title: string;
  /** Where the picker starts. */
  value: Value;
  onPick(value: Value): void;
  onCancel(): void;
}

export interface DayPickerProps extends PickerProps<Day> {
  earliest?: Day;
  latest?: Day;
}

export type TimePickerProps = PickerProps<TimeOfDay>;

export interface SiteViewHandle {
  goBack(): void;
}

/** Shows https pages only, and adds nothing to them. */
export interface SiteViewProps {
  ref?: Ref<SiteViewHandle>;
  url: string;
  onLoading(): void;
  /** The page that is really on show, never one that was only asked for. */
  onShown(page: {url: string; canGoBack: boolean}): void;
  onFailed(): void;
  /** A link that is not https was left unopened. */
  onBlocked(): void;
}
