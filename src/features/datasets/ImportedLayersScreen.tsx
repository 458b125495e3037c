import { router } from 'expo-router';
import Layers from 'lucide-react-native/icons/layers';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { formatLabel, t } from '@/core/message';
import { useCurrentProject } from '@/features/currentProject/currentProject';
import { getProjectRoute } from '@/features/currentProject/projectRoute';
import { describeReadError, useDatasets } from '@/features/data';
import { useDeletion } from '@/features/updates/useDeletion';
import type { DatasetSummary } from '@/model/dataset';
import { formatDateTime } from '@/quantities/formatText';
import { Button } from '@/ui/Button';
import { EmptyState } from '@/ui/EmptyState';
import { ListRow } from '@/ui/ListRow';
import { MenuButton } from '@/ui/MenuSheet';
import { Notice } from '@/ui/Notice';
import { Screen } from '@/ui/Screen';
import { Spinner } from '@/ui/Spinner';

import { DATASET_KIND_DISPLAY } from './datasetKinds';
import { RenameDatasetSheet } from './RenameDatasetSheet';

function DatasetRow({ dataset }: { dataset: DatasetSummary }): ReactElement {
  const deleteRecords = useDeletion();
  const [isRenaming, setIsRenaming] = useState(false);
  const { id, name, kind, createdAt } = dataset;
  const deleteDataset = (): void => void deleteRecords({ datasetIds: [id] }, { subject: name });
  return (
    <>
      <ListRow
        title={name}
        detail={`${formatLabel(DATASET_KIND_DISPLAY[kind].label)} · ${formatDateTime(createdAt)}`}
        icon={DATASET_KIND_DISPLAY[kind].icon}
        accessory={
          <MenuButton
            label={t('Actions for {name}', { name })}
            title={name}
            items={[
              { label: t('Rename'), icon: Pencil, onPress: () => setIsRenaming(true) },
              { label: t('Delete'), icon: Trash, isDestructive: true, onPress: deleteDataset },
            ]}
          />
        }
      />
      {isRenaming && <RenameDatasetSheet dataset={dataset} onClose={() => setIsRenaming(false)} />}
    </>
  );
}

/** Lists the imported datasets. One that a calculation produces follows that calculation. */
export function ImportedLayersScreen(): ReactElement {
  const project = useCurrentProject();
  const { data, error, isPending } = useDatasets(project.id);
  const datasets = data
    ?.filter(({ calculationId }) => calculationId === null)
    .sort(
      (first, second) =>
        second.createdAt - first.createdAt || first.name.localeCompare(second.name),
    );
  const openImport = (): void => router.dismissTo(getProjectRoute(project.id, 'import'));
  return (
    <Screen
      title={t('Imported layers')}
      subtitle={project.name}
      actions={
        <Button label={t('Import a file')} variant="primary" isExpanded onPress={openImport} />
      }
    >
      {isPending && <Spinner />}
      {error && <Notice status="danger" message={describeReadError(error)} />}
      {datasets?.length === 0 ? (
        <EmptyState
          icon={Layers}
          title={t('No imported layers')}
          message={t(
            'Linework, alignments and surfaces that you import are listed here, and shown on the plan and map.',
          )}
        />
      ) : (
        <View>
          {datasets?.map((dataset) => (
            <DatasetRow key={dataset.id} dataset={dataset} />
          ))}
        </View>
      )}
    </Screen>
  );
}
