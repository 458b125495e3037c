import type { ReactElement } from 'react';

import { useProjectWriter } from '@/features/currentProject/useProjectWriter';
import { useStore } from '@/features/data';
import type { DatasetSummary } from '@/model/dataset';
import { NameSheet } from '@/ui/NameSheet';

const MAX_NAME_LENGTH = 255;

interface RenameDatasetSheetProps {
  dataset: DatasetSummary;
  onClose: () => void;
}

export function RenameDatasetSheet({ dataset, onClose }: RenameDatasetSheetProps): ReactElement {
  const store = useStore();
  const writeChanges = useProjectWriter();
  const saveName = (name: string): Promise<boolean> =>
    writeChanges(
      async () => {
        const stored = await store.getDataset(dataset.id);
        return { datasets: { put: stored ? [{ ...stored, name }] : [] } };
      },
      { undoMessage: `Renamed to ${name}` },
    );
  return (
    <NameSheet
      title="Rename layer"
      label="Layer name"
      submitLabel="Rename"
      initialName={dataset.name}
      maxLength={MAX_NAME_LENGTH}
      onSave={saveName}
      onClose={onClose}
    />
  );
}
