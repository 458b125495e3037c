import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { listOriginIds } from '@/calculators/propagation/storedOutputs';
import { useCurrentProject } from '@/features/currentProject/currentProject';
import { getProjectRoute } from '@/features/currentProject/projectRoute';
import { useCalculations, useDatasets, usePoints } from '@/features/data';
import { useStaleness } from '@/features/updates/useStaleness';
import { Button } from '@/ui/Button';
import { Notice } from '@/ui/Notice';
import { SPACING } from '@/ui/theme';

import type { StakeParameters } from './stakeTarget';

/** Warns while the route's target comes from a calculation that a later change has overtaken. */
export function OutdatedTargetNotice(): ReactElement | null {
  const projectId = useCurrentProject().id;
  const { pointId, fromPointId, toPointId, datasetId } = useLocalSearchParams<StakeParameters>();
  const points = usePoints(projectId).data;
  const dataset = useDatasets(projectId).data?.find(({ id }) => id === datasetId);
  const targetPoints = [pointId, fromPointId, toPointId].flatMap(
    (id) => points?.findById(id ?? '') ?? [],
  );
  const sourceIds = [...targetPoints.flatMap(listOriginIds), dataset?.calculationId];
  const sources = useCalculations(projectId).data?.filter(({ id }) => sourceIds.includes(id)) ?? [];
  const { staleIds, laggingPointIds } = useStaleness(sources.length > 0);

  const editedSource = sources.find(({ status }) => status === 'stale');
  const isUpdatePending =
    sources.some(({ id }) => staleIds.has(id)) ||
    targetPoints.some(({ id }) => laggingPointIds.has(id));
  if (!editedSource && !isUpdatePending) return null;
  const path = editedSource ? (`calculation/${editedSource.id}` as const) : 'updates';
  return (
    <View style={styles.notice}>
      <Notice status="danger" title="This design is out of date">
        <Button
          label={editedSource ? `Open ${editedSource.title}` : 'Review update'}
          onPress={() => router.push(getProjectRoute(projectId, path))}
        />
      </Notice>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.sm },
});
