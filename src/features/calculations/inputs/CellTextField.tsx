import type { ReactElement } from 'react';

import { TextField, type TextFieldProps } from '@/ui/TextField';
import { usePasteGuard } from '@/ui/usePasteGuard';

/** A text field that hands rows from the phone's Paste menu to its table. */
export function CellTextField(props: TextFieldProps): ReactElement {
  const { handleChangeText } = usePasteGuard(props.value, false, props.onChangeText);
  return <TextField {...props} onChangeText={handleChangeText} />;
}
