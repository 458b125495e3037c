import { useFormik } from 'formik';
import type { ReactElement } from 'react';

import { useStore } from '@/features/data';
import { useProjectWriter } from '@/features/projects/useProjectWriter';
import type { ChangeSet } from '@/model/changeSet';
import type { DatasetSummary } from '@/model/dataset';
import { Button } from '@/ui/Button';
import { Sheet } from '@/ui/Sheet';
import { TextField } from '@/ui/TextField';

const MAX_NAME_LENGTH = 255;

interface RenameDatasetSheetProps {
  dataset: DatasetSummary;
  onClose: () => void;
}

export function RenameDatasetSheet({ dataset, onClose }: RenameDatasetSheetProps): ReactElement {
  const store = useStore();
  const writeChanges = useProjectWriter();
  const form = useFormik({
    initialValues: { name: dataset.name },
    validate: ({ name }) => (name.trim() === '' ? { name: 'Enter a name' } : {}),
    onSubmit: async (values) => {
      const name = values.name.trim();
      const buildChanges = async (): Promise<ChangeSet> => {
        const stored = await store.getDataset(dataset.id);
        return { datasets: { put: stored ? [{ ...stored, name }] : [] } };
      };
      if (await writeChanges(buildChanges, { undoMessage: `Renamed to ${name}` })) onClose();
    },
  });
  const submitName = (): void => {
    if (!form.isSubmitting) form.handleSubmit();
  };
  return (
    <Sheet
      title="Rename layer"
      actions={<Button label="Rename" variant="primary" isExpanded onPress={submitName} />}
      onClose={onClose}
    >
      <TextField
        label="Layer name"
        autoFocus
        enterKeyHint="done"
        maxLength={MAX_NAME_LENGTH}
        value={form.values.name}
        error={form.submitCount > 0 ? form.errors.name : null}
        onChangeText={form.handleChange('name')}
        onSubmitEditing={submitName}
      />
    </Sheet>
  );
}
