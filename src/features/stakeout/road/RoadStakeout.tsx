import { type ReactElement, useMemo, useState } from 'react';

import { findCatchPointId } from '@/application/roads/findCatchPointId';
import { findPlottedPoint } from '@/calculators/core/refreshLinks';
import { describeLayer } from '@/calculators/roads/alignmentFields';
import { formatLabel, t } from '@/core/message';
import { LENGTH_TOLERANCE } from '@/domain/geometry/coincidence';
import { formatRoadPegName } from '@/domain/stakeout/pegName';
import { createAlignmentStakeLine } from '@/domain/stakeout/stakeLine';
import { createLineTarget } from '@/domain/stakeout/stakeTarget';
import { useCurrentProject, useDisplayFormat } from '@/features/currentProject/currentProject';
import { usePoints, useStore } from '@/features/data';
import type { Dataset } from '@/model/dataset';
import { findPartName, type RoadDesign } from '@/model/datasets/road';
import { type LineDesignLink, type RoadLink } from '@/model/stakedPeg';
import { type LengthUnit, METRES_PER_UNIT } from '@/quantities/units';

import { describeDepth } from '../DepthField';
import { PegButton } from '../PegButton';
import { StakeoutFrame } from '../StakeoutFrame';
import { MISSING_TARGET_MESSAGE, TargetChooser } from '../TargetChooser';
import { usePegParameter } from '../usePegParameter';
import { getDefaultPegInterval, usePegStation } from '../usePegStation';
import { type RoadPegSettings, roadPegSettingsSchema, RoadPegSheet } from './RoadPegSheet';

function createDefaultSettings(road: RoadDesign, lengthUnit: LengthUnit): RoadPegSettings {
  return {
    part: 'centreline',
    side: 'left',
    stringId: road.strings[0]?.id ?? null,
    layerId: null,
    earthwork: null,
    slope: null,
    offsets: {
      centreline: 0,
      string: 0,
      batter: (lengthUnit === 'm' ? 2 : 10) * METRES_PER_UNIT[lengthUnit],
    },
    interval: getDefaultPegInterval(lengthUnit),
    depth: 0,
  };
}

/** Leaves out the settings that belong to another part of the road. */
function createRoadLink(settings: RoadPegSettings, catchPointId: string | null): RoadLink {
  const { part, side, stringId, layerId, earthwork, slope } = settings;
  return part === 'batter'
    ? { part, side, stringId: null, layerId: null, earthwork, slope, catchPointId }
    : {
        part,
        side,
        stringId: part === 'string' ? stringId : null,
        layerId,
        earthwork: null,
        slope: null,
        catchPointId: null,
      };
}

interface RoadStakeoutProps {
  dataset: Dataset & { kind: 'alignment' };
  road: RoadDesign;
}

/** Stakes the centreline, a string or a batter of a road that has a template. */
export function RoadStakeout({
  dataset: { id: datasetId, name, revision, content },
  road,
}: RoadStakeoutProps): ReactElement {
  const store = useStore();
  const { id: projectId, units } = useCurrentProject();
  const format = useDisplayFormat();
  const points = usePoints(projectId).data;
  const line = useMemo(() => createAlignmentStakeLine(content), [content]);
  const [settings, setSettings] = usePegParameter(
    'pegSettings',
    revision,
    roadPegSettingsSchema,
    createDefaultSettings(road, units.lengthUnit),
  );
  const [catchPointId, setCatchPointId] = useState<string | null>(null);
  const [isEditing, setIsEditing] = useState(false);
  const { station, readDistance, selectChainage, createStepHandler } = usePegStation(
    line,
    settings.interval,
    revision,
  );

  // Undoing a catch stake removes its point, which leads back to the catch point.
  const catchPoint = points && catchPointId ? findPlottedPoint(points, catchPointId) : null;
  const roadLink = createRoadLink(settings, catchPoint?.id ?? null);
  const isSlopeStaking = roadLink.part === 'batter';
  const link: LineDesignLink = {
    kind: 'line',
    line: { kind: 'alignment', datasetId },
    station,
    offset: isSlopeStaking && !catchPoint ? 0 : settings.offsets[roadLink.part],
    crossfall: 0,
    edgeOffset: null,
    depth: isSlopeStaking ? 0 : settings.depth,
    groundFactor: 1,
    road: roadLink,
  };
  const target = createLineTarget(
    { link: link.line, name, geometry: content },
    line,
    link,
    catchPoint,
  );
  if (!target) return <TargetChooser problem={formatLabel(MISSING_TARGET_MESSAGE)} />;

  const [stepBack, stepForward] = [createStepHandler(-1), createStepHandler(1)];
  const precedesOffsetStake = isSlopeStaking && !catchPoint && settings.offsets.batter > 0;
  /** A stored catch stake is followed by its offset stake, and then by the next chainage. */
  async function selectNextPeg(): Promise<void> {
    const distance = readDistance();
    const pointId =
      precedesOffsetStake && distance !== null
        ? await findCatchPointId(store, projectId, { link, line, distance })
        : null;
    setCatchPointId(pointId);
    if (!pointId) stepForward?.();
  }

  const levelText = [
    formatLabel(describeLayer(findPartName(road.layers, roadLink.layerId))),
    describeDepth(link.depth, format),
  ]
    .filter(Boolean)
    .join(' · ');
  const slopeText = catchPoint ? t('Offset stake') : t('Catch point');
  const chainage = station?.chainage ?? null;
  return (
    <StakeoutFrame
      target={target}
      subtitle={isSlopeStaking ? slopeText : levelText}
      targetLine={content}
      stepper={{
        noun: t('peg'),
        onPrevious: catchPoint ? () => setCatchPointId(null) : stepBack,
        onNext: stepForward || precedesOffsetStake ? selectNextPeg : undefined,
      }}
    >
      <PegButton
        pegName={formatRoadPegName({ road, link: roadLink }, chainage, link.offset, units)}
        hasChainage={station !== null}
        onPress={() => setIsEditing(true)}
      />
      {isEditing && (
        <RoadPegSheet
          road={road}
          line={line}
          chainage={chainage}
          settings={settings}
          onApply={(newChainage, newSettings) => {
            selectChainage(newChainage);
            setSettings(newSettings);
            const isSameSection =
              Math.abs((newChainage ?? 0) - (chainage ?? 0)) < 2 * LENGTH_TOLERANCE;
            if (
              !isSameSection ||
              newSettings.side !== settings.side ||
              newSettings.part !== 'batter'
            )
              setCatchPointId(null);
          }}
          onClose={() => setIsEditing(false)}
        />
      )}
    </StakeoutFrame>
  );
}
