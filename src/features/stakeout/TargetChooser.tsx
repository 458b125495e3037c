import { router } from 'expo-router';
import MapPin from 'lucide-react-native/icons/map-pin';
import Navigation from 'lucide-react-native/icons/navigation';
import Ruler from 'lucide-react-native/icons/ruler';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { type Label, msg, t } from '@/core/message';
import { useCurrentProject } from '@/features/currentProject/currentProject';
import { getProjectRoute } from '@/features/currentProject/projectRoute';
import { useDatasets } from '@/features/data';
import { DATASET_KIND_DISPLAY } from '@/features/datasets/datasetKinds';
import { useProjectGeometry } from '@/features/map/useMapScene';
import { PointPicker } from '@/features/points/PointPicker';
import type { DatasetKind } from '@/model/dataset';
import type { PlottedPoint } from '@/model/point';
import { Button } from '@/ui/Button';
import { EmptyState } from '@/ui/EmptyState';
import { ListRow } from '@/ui/ListRow';
import { Notice } from '@/ui/Notice';
import { showToast } from '@/ui/overlay/toast';
import { Screen } from '@/ui/Screen';

import { selectTarget } from './stakeParameters';

export const MISSING_TARGET_MESSAGE = msg('That target is no longer in the project.');

const DATASET_HINTS: Record<DatasetKind, Label> = {
  alignment: msg('chainage, offset and cut or fill'),
  surface: msg('cut or fill wherever you stand'),
  linework: msg('lines, arcs and vertices'),
};

function selectLine(points: PlottedPoint[]): void {
  if (points.length === 2) selectTarget({ fromPointId: points[0].id, toPointId: points[1].id });
  else showToast({ message: t('Choose two points: the start of the line, then its end') });
}

/** `problem` says why the requested target cannot be staked. */
export function TargetChooser({ problem }: { problem?: string }): ReactElement {
  const { id: projectId, name: projectName, pointCount } = useCurrentProject();
  const { data: geometry, isPending } = useProjectGeometry();
  const allDatasets = useDatasets(projectId).data;
  // The original of a placed drawing has no figure, because it is not on the site.
  const datasets = (isPending ? undefined : allDatasets)?.filter(
    ({ id, calculationId }) =>
      calculationId || !geometry || geometry.figures.some((figure) => figure.id === id),
  );
  const [openPicker, setOpenPicker] = useState<'point' | 'line' | null>(null);
  const closePicker = (): void => setOpenPicker(null);
  return (
    <Screen title={t('Stake out')} subtitle={projectName}>
      {problem && <Notice status="warning" message={problem} />}
      {pointCount === 0 && datasets?.length === 0 ? (
        <EmptyState
          icon={Navigation}
          title={t('Nothing to stake out yet')}
          message={t('Import a design, add points, or store the points of a calculation.')}
        >
          <Button
            label={t('Import')}
            onPress={() => router.navigate(getProjectRoute(projectId, 'import'))}
          />
        </EmptyState>
      ) : (
        <View>
          <ListRow
            title={t('Point')}
            detail={
              pointCount < 1
                ? t('This project has no points yet')
                : t('Walk to a point, then to the next or the nearest')
            }
            icon={MapPin}
            isDisabled={pointCount < 1}
            onPress={() => setOpenPicker('point')}
          />
          <ListRow
            title={t('Line between two points')}
            detail={pointCount < 2 ? t('This needs two points') : t('Chainage, offset and grade')}
            icon={Ruler}
            isDisabled={pointCount < 2}
            onPress={() => setOpenPicker('line')}
          />
          {datasets?.map(({ id, name, kind }) => (
            <ListRow
              key={id}
              title={name}
              detail={t('{label}: {text}', {
                label: DATASET_KIND_DISPLAY[kind].label,
                text: DATASET_HINTS[kind],
              })}
              icon={DATASET_KIND_DISPLAY[kind].icon}
              onPress={() => selectTarget({ datasetId: id })}
            />
          ))}
        </View>
      )}
      {openPicker === 'point' && (
        <PointPicker
          title={t('Point to stake out')}
          mode="single"
          onPick={([{ id }]) => selectTarget({ pointId: id })}
          onClose={closePicker}
        />
      )}
      {openPicker === 'line' && (
        <PointPicker
          title={t('Start of the line, then its end')}
          mode="ordered"
          onPick={selectLine}
          onClose={closePicker}
        />
      )}
    </Screen>
  );
}
