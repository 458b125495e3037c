import type { ReactElement } from 'react';

import { OFFSET_LABELS, ROLE_LABELS } from '@/application/fieldBook/fieldBookLabels';
import { formatLabel, t } from '@/core/message';
import { isShotOrForesight } from '@/domain/fieldBook/reduceInstrumentSetup';
import { isFaceRight } from '@/domain/fieldBook/reducePointing';
import { useDisplayFormat } from '@/features/currentProject/currentProject';
import { getTargetName, type Pointing, type PointingValues } from '@/model/fieldBook';
import type { PointList } from '@/model/pointList';
import { formatQuantity } from '@/quantities/formatQuantity';
import type { DisplayFormat } from '@/quantities/units';
import { Badge } from '@/ui/Notice';
import { OptionRow } from '@/ui/OptionRow';
import { Text } from '@/ui/Text';

import { describeReadings } from './describeSight';

function describeOriginal(
  { original, ...pointing }: Pointing,
  format: DisplayFormat,
): string | null {
  if (!original) return null;
  const listTexts = (values: PointingValues): string[] => [
    values.name,
    values.code ?? t('no code'),
    describeReadings(values, format),
    t('target {height}', {
      height: formatQuantity({ kind: 'length', value: values.targetHeight }, format),
    }),
  ];
  const currentTexts = listTexts(pointing);
  const values = listTexts(original)
    .filter((text, index) => text !== currentTexts[index])
    .join(', ');
  return values ? t('Was {values}', { values }) : t('Corrected');
}

interface PointingRowProps {
  pointing: Pointing;
  points: PointList;
  isSelected: boolean;
  onPress: () => void;
}

export function PointingRow({
  pointing,
  points,
  isSelected,
  onPress,
}: PointingRowProps): ReactElement {
  const format = useDisplayFormat();
  const { role, pointId, distance, targetHeight, offset } = pointing;
  const point = points.findById(pointId);
  const { code } = (isShotOrForesight(pointing) && point) || pointing;
  const title = [
    getTargetName(pointing, points),
    role !== 'shot' && formatLabel(ROLE_LABELS[role]),
    code,
  ];
  const details = [
    t('Target {height}', {
      height: formatQuantity({ kind: 'length', value: targetHeight }, format),
    }),
    isFaceRight(pointing) && t('Face right'),
    offset && t('Offset: {kind}', { kind: OFFSET_LABELS[offset.kind] }),
    !point && distance !== null && t('No point'),
  ];
  const originalText = describeOriginal(pointing, format);
  return (
    <OptionRow
      title={title.filter(Boolean).join(' · ')}
      detail={describeReadings(pointing, format)}
      isChecked={isSelected}
      onPress={onPress}
    >
      <Text variant="label">{details.filter(Boolean).join(' · ')}</Text>
      {originalText && <Badge status="info" label={originalText} />}
    </OptionRow>
  );
}
