import type {ReactNode} from 'react';
import {TextField, type TextFieldProps} from '@components/molecules';
import {strings} from '@constants/languages';
import type {MAX_LENGTH} from '@domain/items/item';
import {useDraftField} from '../useDraftField';

// No maxLength: it would cut pasted text short without a word.
function WordField({
  name,
  ...input
}: {name: keyof typeof MAX_LENGTH} & Partial<TextFieldProps>): ReactNode {
  const {props, error, set} = useDraftField(name);
  return <TextField {...props} {...input} error={error} onChangeText={set} />;
}

export function WordFields(): ReactNode {
  return (
    <>
      <WordField name="title" />
      <WordField
        name="merchant"
        autoCapitalize="words"
        placeholder={strings.form.optional}
      />
      <WordField
        name="reference"
        autoCapitalize="none"
        autoCorrect={false}
        spellCheck={false}
        placeholder={strings.form.referenceHint}
      />
      <WordField name="note" height={92} placeholder={strings.form.optional} />
    </>
  );
}
