import type { ReactElement } from 'react';

import { TextField, type TextFieldProps } from './TextField';

/** Its label is its placeholder. */
export function SearchField(
  props: Pick<TextFieldProps, 'label' | 'value' | 'onChangeText'>,
): ReactElement {
  return (
    <TextField
      {...props}
      placeholder={props.label}
      isLabelHidden
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
    />
  );
}
