import type { ReactElement } from 'react';

import { t } from '@/core/message';
import type { GridCandidate } from '@/domain/geodesy/identifyGrid';
import { useDisplayFormat } from '@/features/currentProject/currentProject';
import { formatQuantity } from '@/quantities/formatQuantity';
import type { DisplayFormat } from '@/quantities/units';
import { OptionRow } from '@/ui/OptionRow';
import { Text } from '@/ui/Text';

import { describeShiftAccuracy, describeUnit } from '../labels';

interface CandidateRowProps {
  candidate: GridCandidate;
  isSelected: boolean;
  onPress: () => void;
}

/** To the precision that a datum shift supports. */
export function formatDistance(distance: number, format: DisplayFormat): string {
  const decimals = distance < 100 ? 1 : 0;
  return formatQuantity({ kind: 'length', value: distance }, { ...format, decimals });
}

function describeCandidate({ entry, metresPerUnit, axisOrder, datumShift }: GridCandidate): string {
  const parts = [`EPSG:${entry.epsgCode}`, describeUnit(metresPerUnit)];
  if (axisOrder === 'ne') parts.push(t('E and N swapped'));
  if (!datumShift) parts.push(t('no datum shift known'));
  else if (datumShift.accuracy !== 0)
    parts.push(
      t('datum shift: {shiftAccuracy}', { shiftAccuracy: describeShiftAccuracy(datumShift) }),
    );
  return parts.join(' · ');
}

export function CandidateRow({ candidate, isSelected, onPress }: CandidateRowProps): ReactElement {
  const distance = formatDistance(candidate.distance, useDisplayFormat());
  return (
    <OptionRow
      title={candidate.entry.name}
      detail={describeCandidate(candidate)}
      isChecked={isSelected}
      onPress={onPress}
    >
      <Text variant="strongLabel" color={candidate.isMatch ? 'accent' : 'text'}>
        {candidate.isMatch
          ? t('Fits: {distance} away', { distance })
          : t('{distance} away', { distance })}
      </Text>
    </OptionRow>
  );
}
