import type {ReactNode} from 'react';
import {TextField, type TextFieldProps} from './TextField';

export function SearchField(props: TextFieldProps): ReactNode {
  return (
    <TextField
      hideLabel
      icon="magnify"
      placeholder={props.label}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      {...props}
    />
  );
}
