import type { ReactElement } from 'react';

import { TextField, type TextFieldProps } from './TextField';
import { MAX_BAR_FONT_SCALE } from './theme';

/** Its label is its default placeholder. */
export function SearchField(
  props: Pick<TextFieldProps, 'label' | 'placeholder' | 'isExpanded' | 'value' | 'onChangeText'>,
): ReactElement {
  return (
    <TextField
      placeholder={props.label}
      {...props}
      isLabelHidden
      maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
    />
  );
}
