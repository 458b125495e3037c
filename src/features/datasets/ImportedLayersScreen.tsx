import { router } from 'expo-router';
import Layers from 'lucide-react-native/icons/layers';
import Mountain from 'lucide-react-native/icons/mountain';
import Pencil from 'lucide-react-native/icons/pencil';
import Route from 'lucide-react-native/icons/route';
import Trash from 'lucide-react-native/icons/trash';
import Waypoints from 'lucide-react-native/icons/waypoints';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { describeReadError, useDatasets } from '@/features/data';
import { useCurrentProject } from '@/features/projects/currentProject';
import { useProjectWriter } from '@/features/projects/useProjectWriter';
import type { DatasetKind, DatasetSummary } from '@/model/dataset';
import { formatDateTime } from '@/quantities/formatText';
import { Button } from '@/ui/Button';
import { EmptyState } from '@/ui/EmptyState';
import type { IconSource } from '@/ui/Icon';
import { ListRow } from '@/ui/ListRow';
import { MenuButton } from '@/ui/MenuSheet';
import { Notice } from '@/ui/Notice';
import { Screen } from '@/ui/Screen';
import { Spinner } from '@/ui/Spinner';

import { RenameDatasetSheet } from './RenameDatasetSheet';

const KINDS: Record<DatasetKind, { label: string; icon: IconSource }> = {
  linework: { label: 'Linework', icon: Waypoints },
  alignment: { label: 'Alignment', icon: Route },
  surface: { label: 'Surface', icon: Mountain },
};

function DatasetRow({ dataset }: { dataset: DatasetSummary }): ReactElement {
  const writeChanges = useProjectWriter();
  const [isRenaming, setIsRenaming] = useState(false);
  const { id, name, kind, createdAt } = dataset;
  const deleteDataset = (): void =>
    void writeChanges({ datasets: { removeIds: [id] } }, { undoMessage: `Deleted ${name}` });
  return (
    <>
      <ListRow
        title={name}
        detail={`${KINDS[kind].label} · ${formatDateTime(createdAt)}`}
        icon={KINDS[kind].icon}
        accessory={
          <MenuButton
            label={`Actions for ${name}`}
            title={name}
            items={[
              { label: 'Rename', icon: Pencil, onPress: () => setIsRenaming(true) },
              { label: 'Delete', icon: Trash, isDestructive: true, onPress: deleteDataset },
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
  const openImport = (): void => router.dismissTo(`/project/${project.id}/import`);
  return (
    <Screen
      title="Imported layers"
      subtitle={project.name}
      actions={<Button label="Import a file" variant="primary" isExpanded onPress={openImport} />}
    >
      {isPending && <Spinner />}
      {error && <Notice status="danger" message={describeReadError(error)} />}
      {datasets?.length === 0 ? (
        <EmptyState
          icon={Layers}
          title="No imported layers"
          message="Linework, alignments and surfaces that you import are listed here, and shown on the plan and map."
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
