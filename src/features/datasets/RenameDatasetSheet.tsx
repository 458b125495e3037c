import type { ReactElement } from 'react';

import { planLayerRename, validateLayerName } from '@/application/import/planLayerRename';
import { formatLabel, t } from '@/core/message';
import { useProjectWriter } from '@/features/currentProject/useProjectWriter';
import { useDatasets, useStore } from '@/features/data';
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
  const summaries = useDatasets(dataset.projectId).data ?? [];
  const validateName = (name: string): string | null => {
    const error = validateLayerName(summaries, dataset.id, name);
    return error && formatLabel(error);
  };
  const saveName = (name: string): Promise<boolean> =>
    writeChanges(() => planLayerRename(store, dataset.id, name), {
      undoMessage: t('Renamed to {name}', { name }),
    });
  return (
    <NameSheet
      title={t('Rename layer')}
      label={t('Layer name')}
      submitLabel={t('Rename')}
      initialName={dataset.name}
      maxLength={MAX_NAME_LENGTH}
      validateName={validateName}
      onSave={saveName}
      onClose={onClose}
    />
  );
}
