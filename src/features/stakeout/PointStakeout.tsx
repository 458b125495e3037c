import ListIcon from 'lucide-react-native/icons/list';
import { type ReactElement, useMemo, useState } from 'react';

import { t } from '@/core/message';
import { findFixedTarget } from '@/domain/stakeout/design';
import {
  findAdjacentPoint,
  findNearestPoint,
  listStakedPointIds,
} from '@/domain/stakeout/pointOrder';
import { createPointTarget, getDesignLevelOrigin } from '@/domain/stakeout/stakeTarget';
import { useDisplayFormat } from '@/features/currentProject/currentProject';
import { useCalculation, useRecords } from '@/features/data';
import { PointPicker } from '@/features/points/PointPicker';
import type { PlottedPoint } from '@/model/point';
import type { PointList } from '@/model/pointList';
import { formatQuantity } from '@/quantities/formatQuantity';
import { Button, IconButton } from '@/ui/Button';
import { showToast } from '@/ui/overlay/toast';

import { StakeoutFrame } from './StakeoutFrame';
import { selectTarget } from './stakeParameters';
import { usePoleReader } from './usePoleReader';

export function PointStakeout({
  point,
  points,
}: {
  point: PlottedPoint;
  points: PointList;
}): ReactElement {
  const format = useDisplayFormat();
  const readPosition = usePoleReader();
  const [isPicking, setIsPicking] = useState(false);
  const calculation = useCalculation(getDesignLevelOrigin(point)?.calculationId ?? null).data;
  const target = useMemo(() => createPointTarget(point, calculation), [point, calculation]);
  const z = findFixedTarget(target.design)?.z ?? null;
  const pegs = useRecords(point.projectId, 'stakedPegs').data;
  const stakedIds = useMemo(() => listStakedPointIds(pegs ?? []), [pegs]);

  function createStepHandler(direction: 1 | -1): (() => void) | undefined {
    const adjacent = findAdjacentPoint(points, point, direction);
    return adjacent ? () => selectTarget({ pointId: adjacent.id }) : undefined;
  }

  function selectNearest(): void {
    const position = readPosition();
    if (!position) return showToast({ message: t('Your position on the grid is not known yet') });
    const nearest = findNearestPoint(points, position, ({ id }) => !stakedIds.has(id));
    if (!nearest) showToast({ message: t('Every point has been staked') });
    else if (nearest === point)
      showToast({ message: t('{name} is the nearest point not yet staked', { name: point.name }) });
    else selectTarget({ pointId: nearest.id });
  }

  const details = [
    stakedIds.has(point.id) && t('Staked'),
    z === null
      ? t('No design level')
      : t('Level {level}', { level: formatQuantity({ kind: 'length', value: z }, format) }),
    point.code,
  ];
  return (
    <StakeoutFrame
      target={target}
      subtitle={details.filter(Boolean).join(' · ')}
      stepper={{
        noun: t('point'),
        onPrevious: createStepHandler(-1),
        onNext: createStepHandler(1),
      }}
    >
      <IconButton
        label={t('Choose point')}
        icon={ListIcon}
        variant="secondary"
        onPress={() => setIsPicking(true)}
      />
      <Button label={t('Nearest')} isExpanded onPress={selectNearest} />
      {isPicking && (
        <PointPicker
          title={t('Point to stake out')}
          mode="single"
          onPick={([{ id }]) => selectTarget({ pointId: id })}
          onClose={() => setIsPicking(false)}
        />
      )}
    </StakeoutFrame>
  );
}
