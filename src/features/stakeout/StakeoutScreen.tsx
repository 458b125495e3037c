import { useLocalSearchParams } from 'expo-router';
import { type ReactElement, useMemo } from 'react';

import { CALIBRATION_ID } from '@/application/dependencies/staleness';
import { formatLabel, t } from '@/core/message';
import { createPointLine } from '@/domain/stakeout/stakeTarget';
import { useCurrentProject } from '@/features/currentProject/currentProject';
import { usePoints } from '@/features/data';
import { LocationWatchContext } from '@/features/location/useLiveFix';
import { QueryFallbackScreen } from '@/features/shell/MessageScreen';
import { CurrentValuesGate } from '@/features/updates/CurrentValuesGate';
import { isPlotted, type PlottedPoint } from '@/model/point';

import { DatasetStakeout } from './DatasetStakeout';
import { LineStakeout } from './LineStakeout';
import { PointStakeout } from './PointStakeout';
import type { StakeParameters } from './stakeParameters';
import { MISSING_TARGET_MESSAGE, TargetChooser } from './TargetChooser';

function PointLineStakeout({
  start,
  end,
}: {
  start: PlottedPoint;
  end: PlottedPoint;
}): ReactElement {
  const linkedLine = useMemo(() => createPointLine(start, end), [start, end]);
  return <LineStakeout linkedLine={linkedLine} />;
}

function TargetStakeout({ parameters }: { parameters: StakeParameters }): ReactElement {
  const pointsQuery = usePoints(useCurrentProject().id);
  const { pointId, fromPointId, toPointId, datasetId } = parameters;
  if (datasetId)
    return <DatasetStakeout key={datasetId} datasetId={datasetId} parameters={parameters} />;

  const pointIds = pointId ? [pointId] : fromPointId && toPointId ? [fromPointId, toPointId] : [];
  if (pointIds.length === 0) return <TargetChooser />;
  const points = pointsQuery.data;
  if (!points) return <QueryFallbackScreen query={pointsQuery} />;
  const targets = pointIds.flatMap((id) => points.findById(id) ?? []);
  if (targets.length < pointIds.length)
    return <TargetChooser problem={formatLabel(MISSING_TARGET_MESSAGE)} />;
  if (!targets.every(isPlotted))
    return <TargetChooser problem={t('A point with no E and N cannot be staked out.')} />;
  const [start, end] = targets;
  if (!end) return <PointStakeout point={start} points={points} />;
  return <PointLineStakeout key={pointIds.join()} start={start} end={end} />;
}

export function StakeoutScreen(): ReactElement {
  const parameters = useLocalSearchParams<StakeParameters>();
  const { pointId, fromPointId, toPointId, datasetId } = parameters;
  const { instrument } = useCurrentProject().capture;
  const valueIds = {
    calculationIds: [CALIBRATION_ID],
    pointIds: [pointId, fromPointId, toPointId].flatMap((id) => id ?? []),
    datasetIds: datasetId ? [datasetId] : [],
  };
  return (
    <CurrentValuesGate
      valueIds={valueIds}
      screenTitle={t('Stake out')}
      noticeTitle={t('This design is out of date')}
    >
      <LocationWatchContext value={instrument !== 'totalStation'}>
        <TargetStakeout parameters={parameters} />
      </LocationWatchContext>
    </CurrentValuesGate>
  );
}
