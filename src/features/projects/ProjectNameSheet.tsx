import { useFormik } from 'formik';
import type { ReactElement } from 'react';

import { reportWrite } from '@/features/data';
import { MAX_PROJECT_NAME_LENGTH } from '@/model/project';
import { Button } from '@/ui/Button';
import { Sheet } from '@/ui/Sheet';
import { TextField } from '@/ui/TextField';

interface ProjectNameSheetProps {
  title: string;
  submitLabel: string;
  initialName?: string;
  saveName: (name: string) => Promise<unknown>;
  onClose: () => void;
}

function validateName({ name }: { name: string }): { name?: string } {
  const characterCount = [...name.trim()].length;
  if (characterCount === 0) return { name: 'Enter a project name' };
  if (characterCount <= MAX_PROJECT_NAME_LENGTH) return {};
  return { name: `Use at most ${MAX_PROJECT_NAME_LENGTH} characters (now ${characterCount})` };
}

export function ProjectNameSheet({
  title,
  submitLabel,
  initialName = '',
  saveName,
  onClose,
}: ProjectNameSheetProps): ReactElement {
  const form = useFormik({
    initialValues: { name: initialName },
    validate: validateName,
    onSubmit: async ({ name }) => {
      if (await reportWrite(saveName(name.trim()))) onClose();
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
        label="Project name"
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
