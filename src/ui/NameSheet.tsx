import { useFormik } from 'formik';
import type { ReactElement } from 'react';

import { t } from '@/core/message';

import { Button } from './Button';
import { Sheet } from './Sheet';
import { TextField, type TextFieldProps } from './TextField';

interface NameSheetProps extends Pick<TextFieldProps, 'label' | 'maxLength' | 'selectTextOnFocus'> {
  title: string;
  submitLabel: string;
  initialName?: string;
  /** Returns the error message for a trimmed `name`, or null. The default requires a name. */
  validateName?: (name: string) => string | null;
  /** Resolves to true on success, which closes the sheet. */
  onSave: (name: string) => Promise<boolean>;
  onClose: () => void;
}

/** Asks for one name, to create or rename a record. */
export function NameSheet({
  title,
  submitLabel,
  initialName = '',
  validateName = (name) => (name === '' ? t('Enter a name') : null),
  onSave,
  onClose,
  ...fieldProps
}: NameSheetProps): ReactElement {
  const form = useFormik({
    initialValues: { name: initialName },
    validate: ({ name }) => {
      const message = validateName(name.trim());
      return message ? { name: message } : {};
    },
    onSubmit: async ({ name }) => {
      if (await onSave(name.trim())) onClose();
    },
  });
  const submitName = (): void => {
    if (!form.isSubmitting) form.handleSubmit();
  };
  return (
    <Sheet
      title={title}
      actions={<Button label={submitLabel} variant="primary" isExpanded onPress={submitName} />}
      onClose={onClose}
    >
      <TextField
        {...fieldProps}
        autoFocus
        enterKeyHint="done"
        value={form.values.name}
        error={form.submitCount > 0 ? form.errors.name : null}
        onChangeText={form.handleChange('name')}
        onSubmitEditing={submitName}
      />
    </Sheet>
  );
}
