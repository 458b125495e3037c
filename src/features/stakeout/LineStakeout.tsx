import { type ReactElement, useMemo, useState } from 'react';

import { getAppliedFactor } from '@/calculators/core/distanceScale';
import { t } from '@/core/message';
import { formatPegName } from '@/domain/stakeout/pegName';
import { computeLineFactor, createStakeLine, type LinkedLine } from '@/domain/stakeout/stakeTarget';
import { useCurrentProject, useDisplayFormat } from '@/features/currentProject/currentProject';
import { useProjectGrid } from '@/features/currentProject/useProjectGrid';
import { useLocatedGeoreference } from '@/features/location/useLivePosition';
import type { LineDesignLink } from '@/model/stakedPeg';
import { type LengthUnit } from '@/quantities/units';

import { describeDepth } from './DepthField';
import { PegButton } from './PegButton';
import { type PegSettings, pegSettingsSchema, PegSheet } from './PegSheet';
import { StakeoutFrame } from './StakeoutFrame';
import { TargetChooser } from './TargetChooser';
import { usePegParameter } from './usePegParameter';
import { getDefaultPegInterval, usePegStation } from './usePegStation';

function createDefaultSettings(lengthUnit: LengthUnit): PegSettings {
  const interval = getDefaultPegInterval(lengthUnit);
  return { offset: 0, interval, crossfall: 0, edgeOffset: null, depth: 0, basis: 'ground' };
}

/** Stakes any line by chainage and offset. `linkedLine` must keep its identity between renders. */
export function LineStakeout({ linkedLine }: { linkedLine: LinkedLine }): ReactElement {
  const { name, geometry, hasGnssLevels } = linkedLine;
  const { units } = useCurrentProject();
  const format = useDisplayFormat();
  const grid = useProjectGrid(useLocatedGeoreference());
  const combinedFactor = useMemo(
    () => grid && computeLineFactor(linkedLine, grid),
    [linkedLine, grid],
  );
  const targetKey = Object.values(linkedLine.link).join('-');
  const [settings, setSettings] = usePegParameter(
    'pegSettings',
    targetKey,
    pegSettingsSchema,
    createDefaultSettings(units.lengthUnit),
  );
  const [isEditing, setIsEditing] = useState(false);
  const { offset, interval, crossfall, edgeOffset, depth, basis } = settings;
  const scaleFactor = getAppliedFactor({ basis, combinedFactor });
  const line = useMemo(() => createStakeLine(linkedLine, scaleFactor), [linkedLine, scaleFactor]);
  const { station, selectChainage, createStepHandler } = usePegStation(line, interval, targetKey);
  if (!line)
    return (
      <TargetChooser
        problem={t('{name} has no length: its ends are at the same position.', { name })}
      />
    );

  const applyPeg = (chainage: number | null, changedSettings: PegSettings): void => {
    selectChainage(chainage);
    setSettings(changedSettings);
  };

  const { chainage = null, distance = null } = station ?? {};
  const basisText = line.scaleFactor === 1 ? t('Grid distances') : t('Ground distances');
  const section = { offset, crossfall, edgeOffset, depth };
  const link: LineDesignLink = {
    ...section,
    kind: 'line',
    line: linkedLine.link,
    station,
    groundFactor: scaleFactor / (combinedFactor ?? 1),
  };
  return (
    <StakeoutFrame
      target={{ link, name, hasGnssLevels, design: { ...section, kind: 'line', line, distance } }}
      subtitle={[describeDepth(depth, format), basisText].filter(Boolean).join(' · ')}
      targetLine={geometry}
      stepper={{ noun: t('peg'), onPrevious: createStepHandler(-1), onNext: createStepHandler(1) }}
    >
      <PegButton
        pegName={formatPegName(chainage, offset, units)}
        hasChainage={station !== null}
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
