import Pencil from 'lucide-react-native/icons/pencil';
import { type ReactElement, useMemo, useState } from 'react';

import { getAppliedFactor } from '@/calculators/core/distanceScale';
import { t } from '@/core/message';
import { formatPegName } from '@/domain/stakeout/pegName';
import { findAdjacentPeg } from '@/domain/stakeout/stakeLine';
import {
  computeLineFactor,
  createStakeLine,
  findStationDistance,
  type LinkedLine,
} from '@/domain/stakeout/stakeTarget';
import { useCurrentProject, useDisplayFormat } from '@/features/currentProject/currentProject';
import { useProjectGrid } from '@/features/currentProject/useProjectGrid';
import { useLocatedGeoreference } from '@/features/location/useLivePosition';
import type { LineDesignLink } from '@/model/stakedPeg';
import { type LengthUnit, METRES_PER_UNIT } from '@/quantities/units';
import { Button } from '@/ui/Button';
import { useHasLargeText } from '@/ui/compactLayout';

import { describeDepth } from './DepthField';
import { type PegSettings, PegSheet } from './PegSheet';
import { StakeoutFrame } from './StakeoutFrame';
import { TargetChooser } from './TargetChooser';
import { usePoleReader } from './usePoleReader';

function createDefaultSettings(lengthUnit: LengthUnit): PegSettings {
  const interval = (lengthUnit === 'm' ? 10 : 25) * METRES_PER_UNIT[lengthUnit];
  return { offset: 0, interval, crossfall: 0, edgeOffset: null, depth: 0, basis: 'ground' };
}

/** Stakes any line by chainage and offset. `linkedLine` must keep its identity between renders. */
export function LineStakeout({ linkedLine }: { linkedLine: LinkedLine }): ReactElement {
  const { name, geometry, hasGnssLevels } = linkedLine;
  const { units } = useCurrentProject();
  const format = useDisplayFormat();
  const hasLargeText = useHasLargeText();
  const readPosition = usePoleReader();
  const grid = useProjectGrid(useLocatedGeoreference());
  const combinedFactor = useMemo(
    () => grid && computeLineFactor(linkedLine, grid),
    [linkedLine, grid],
  );
  const [settings, setSettings] = useState(() => createDefaultSettings(units.lengthUnit));
  const [distance, setDistance] = useState<number | null>(null);
  const [isEditing, setIsEditing] = useState(false);
  const { offset, interval, crossfall, edgeOffset, depth, basis } = settings;
  const scaleFactor = getAppliedFactor({ basis, combinedFactor });
  const line = useMemo(() => createStakeLine(linkedLine, scaleFactor), [linkedLine, scaleFactor]);
  if (!line)
    return (
      <TargetChooser
        problem={t('{name} has no length: its ends are at the same position.', { name })}
      />
    );

  /** The distance of the current peg, or of the pole when no peg is chosen. */
  const readDistance = (): number | null => {
    const position = readPosition();
    return distance ?? (position && line.findNearestStation(position).distance);
  };
  const createStepHandler = (direction: 1 | -1): (() => void) | undefined => {
    if (distance !== null && findAdjacentPeg(line, distance, interval, direction) === null)
      return undefined;
    return () => {
      const start = readDistance();
      const endDistance = line.keyDistances[direction > 0 ? line.keyDistances.length - 1 : 0];
      setDistance(
        start === null ? 0 : (findAdjacentPeg(line, start, interval, direction) ?? endDistance),
      );
    };
  };
  const applyPeg = (chainage: number | null, changedSettings: PegSettings): void => {
    setDistance(
      chainage === null
        ? null
        : findStationDistance(line, { chainage, distance: readDistance() ?? 0 }),
    );
    setSettings(changedSettings);
  };

  const chainage = distance === null ? null : line.computeStation(distance).chainage;
  const pegLabel = (
    chainage === null
      ? t('Any chainage {pegName}', { pegName: formatPegName(chainage, offset, units) })
      : t('Ch {pegName}', { pegName: formatPegName(chainage, offset, units) })
  ).trim();
  const basisText = line.scaleFactor === 1 ? t('Grid distances') : t('Ground distances');
  const section = { offset, crossfall, edgeOffset, depth };
  const link: LineDesignLink = {
    ...section,
    kind: 'line',
    line: linkedLine.link,
    station: distance === null || chainage === null ? null : { chainage, distance },
    groundFactor: scaleFactor / (combinedFactor ?? 1),
  };
  return (
    <StakeoutFrame
      target={{ link, name, hasGnssLevels, design: { ...section, kind: 'line', line, distance } }}
      subtitle={[describeDepth(depth, format), basisText].filter(Boolean).join(' · ')}
      targetLine={geometry}
      stepper={{ noun: t('peg'), onPrevious: createStepHandler(-1), onNext: createStepHandler(1) }}
    >
      <Button
        label={pegLabel}
        accessibilityLabel={t('{pegLabel}, change chainage and offset', { pegLabel })}
        icon={hasLargeText ? undefined : Pencil}
        isExpanded
        onPress={() => setIsEditing(true)}
      />
      {isEditing && (
        <PegSheet
          line={line}
          chainage={chainage}
          settings={settings}
          combinedFactor={combinedFactor}
          onApply={applyPeg}
          onClose={() => setIsEditing(false)}
        />
      )}
    </StakeoutFrame>
  );
}
