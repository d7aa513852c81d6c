import {useController, type RefCallBack} from 'react-hook-form';
import {strings} from '@constants/languages';
import type {Draft} from '@domain/items/draft';

type FieldName = Exclude<keyof Draft, 'kind'>;

interface DraftField<Value> {
  value: Value;
  set(value: Value): void;
  error?: string;
  /** What a text field and a select field both take. */
  props: {ref: RefCallBack; label: string; value: Value; isInvalid: boolean};
}

export function useDraftField<Name extends FieldName>(
  name: Name,
): DraftField<Draft[Name]> {
  const {field, fieldState} = useController<Draft, FieldName>({name});
  const value = field.value as Draft[Name];
  return {
    value,
    set: field.onChange,
    error: fieldState.error?.message,
    props: {
      ref: field.ref,
      label: strings.form[name],
      value,
      isInvalid: fieldState.invalid,
    },
  };
}
