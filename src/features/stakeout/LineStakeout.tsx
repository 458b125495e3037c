import Pencil from 'lucide-react-native/icons/pencil';
import { type ReactElement, useMemo, useState } from 'react';

import { getAppliedFactor } from '@/calculators/core/distanceScale';
import { computeCentroid } from '@/domain/geometry/similarity';
import { createPolylineStakeLine } from '@/domain/stakeout/polylineStakeLine';
import {
  createAlignmentStakeLine,
  findAdjacentPeg,
  type StakeLine,
} from '@/domain/stakeout/stakeLine';
import { useCurrentProject, useDisplayFormat } from '@/features/currentProject/currentProject';
import { useProjectGrid } from '@/features/currentProject/useProjectGrid';
import { useLocatedGeoreference, usePositionReader } from '@/features/location/useLivePosition';
import type { Alignment } from '@/model/datasets/alignment';
import type { Polyline } from '@/model/geometry';
import { type LengthUnit, METRES_PER_UNIT } from '@/quantities/units';
import { Button } from '@/ui/Button';
import { useHasLargeText } from '@/ui/compactLayout';

import { describeDepth } from './DepthField';
import { formatPegName } from './pegName';
import { type PegSettings, PegSheet } from './PegSheet';
import { StakeoutFrame } from './StakeoutFrame';
import { TargetChooser } from './TargetChooser';

interface LineStakeoutProps {
  name: string;
  /** Must keep its identity between renders. */
  geometry: Polyline | Alignment;
  hasGnssLevels?: boolean;
}

function createDefaultSettings(lengthUnit: LengthUnit): PegSettings {
  const interval = (lengthUnit === 'm' ? 10 : 25) * METRES_PER_UNIT[lengthUnit];
  return { offset: 0, interval, crossfall: 0, edgeOffset: null, depth: 0, basis: 'ground' };
}

/** Null for an alignment, whose design already fixes its scale. */
function useCombinedFactor(geometry: Polyline | Alignment): number | null {
  const grid = useProjectGrid(useLocatedGeoreference());
  return useMemo(() => {
    if (!grid || 'elements' in geometry) return null;
    return grid.getCombinedFactor({
      ...computeCentroid(geometry.vertices),
      z: geometry.vertices[0].z ?? null,
    });
  }, [grid, geometry]);
}

/** Stakes a line, an arc, a polyline or an alignment by chainage and offset. */
export function LineStakeout({ name, geometry, hasGnssLevels }: LineStakeoutProps): ReactElement {
  const { units } = useCurrentProject();
  const format = useDisplayFormat();
  const hasLargeText = useHasLargeText();
  const readPosition = usePositionReader();
  const combinedFactor = useCombinedFactor(geometry);
  const [settings, setSettings] = useState(() => createDefaultSettings(units.lengthUnit));
  const [distance, setDistance] = useState<number | null>(null);
  const [isEditing, setIsEditing] = useState(false);
  const { offset, interval, crossfall, edgeOffset, depth, basis } = settings;
  const scaleFactor = getAppliedFactor({ basis, combinedFactor });
  const line = useMemo(
    (): StakeLine | null =>
      'elements' in geometry
        ? createAlignmentStakeLine(geometry)
        : createPolylineStakeLine(geometry, scaleFactor),
    [geometry, scaleFactor],
  );
  if (!line)
    return <TargetChooser problem={`${name} has no length: its ends are at the same position.`} />;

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
    // Where a station equation repeats the chainage, the nearer occurrence is meant.
    const start = readDistance() ?? 0;
    const distances = chainage === null ? [] : line.findDistances(chainage);
    distances.sort((first, second) => Math.abs(first - start) - Math.abs(second - start));
    setDistance(distances[0] ?? null);
    setSettings(changedSettings);
  };

  const chainage = distance === null ? null : line.computeStation(distance).chainage;
  const pegLabel =
    `${chainage === null ? 'Any chainage' : 'Ch'} ${formatPegName(chainage, offset, units)}`.trim();
  const basisText = line.scaleFactor === 1 ? 'Grid distances' : 'Ground distances';
  return (
    <StakeoutFrame
      target={{
        name,
        hasGnssLevels,
        design: { kind: 'line', line, distance, offset, crossfall, edgeOffset, depth },
      }}
      subtitle={[describeDepth(depth, format), basisText].filter(Boolean).join(' · ')}
      targetLine={geometry}
      stepper={{ noun: 'peg', onPrevious: createStepHandler(-1), onNext: createStepHandler(1) }}
    >
      <Button
        label={pegLabel}
        accessibilityLabel={`${pegLabel}, change chainage and offset`}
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
