import { type ReactElement, useEffect, useRef } from 'react';

import { isRoadDesign } from '@/domain/stakeout/design';
import { isWithinTolerance } from '@/domain/stakeout/deviation';
import type { StakeTarget } from '@/domain/stakeout/stakeTarget';
import { useCurrentProject } from '@/features/currentProject/currentProject';
import { AccuracyRemedy } from '@/features/liveView/GridNotices';
import { LiveLayout } from '@/features/liveView/LiveLayout';
import { useServices } from '@/services/services';
import { useIsWideLayout } from '@/ui/theme';

import { GuidanceReadout } from './GuidanceReadout';
import { GuidanceView } from './GuidanceView';
import { LiveSection } from './road/LiveSection';
import { SlopeStakeNotice } from './road/SlopeStakeNotice';
import { useWalkedGround } from './road/useWalkedGround';
import { StakeNotice } from './StakeNotice';
import { type StakeState, useStakeState } from './useStakeState';

/** The pole must leave this multiple of the tolerance before the phone vibrates again. */
const REARM_FACTOR = 1.5;

/** Vibrates when `difference`, in metres, comes within the tolerance. */
function useArrivalFeedback(difference: number | null): void {
  const { haptics } = useServices();
  const tolerance = useCurrentProject().capture.stakeTolerance;
  const hasArrivedRef = useRef(false);
  useEffect(() => {
    if (difference === null) return;
    const hasArrived = isWithinTolerance(
      difference,
      tolerance * (hasArrivedRef.current ? REARM_FACTOR : 1),
    );
    if (hasArrived && !hasArrivedRef.current) haptics.playFeedback('success');
    hasArrivedRef.current = hasArrived;
  }, [difference, tolerance, haptics]);
}

function useDestination({ position, solution }: StakeState, isGuiding: boolean): void {
  const { locationSource } = useServices();
  const grid = position?.grid;
  const { e, n } = solution?.target ?? {};
  useEffect(() => {
    if (!isGuiding || !grid || e === undefined || n === undefined) return undefined;
    locationSource.setDestination?.(grid.convertToGeographic({ e, n }));
    return () => locationSource.setDestination?.(null);
  }, [locationSource, isGuiding, grid, e, n]);
}

interface LiveGuidanceProps {
  target: StakeTarget;
  map: ReactElement;
  /** On a narrow screen, shows the map in place of the dial. */
  isMapShown: boolean;
}

/** The part of stakeout that follows the fix. */
export function LiveGuidance({ target, map, isMapShown }: LiveGuidanceProps): ReactElement {
  const isWide = useIsWideLayout();
  const state = useStakeState(target);
  const isGuiding = target.design.kind !== 'surface';
  const deviation = state.quality?.isFloat ? null : state.deviation;
  useArrivalFeedback((isGuiding ? deviation?.distance : deviation?.deltaZ) ?? null);
  useDestination(state, isGuiding);
  const dial = isGuiding ? <GuidanceView state={state} /> : null;
  const { design } = target;
  const { solution } = state;
  const ground = useWalkedGround(solution);
  const section = isRoadDesign(design) ? (
    <LiveSection design={design} solution={solution} ground={ground} dial={!isWide && dial} />
  ) : null;
  const narrowView = isMapShown ? map : (section ?? dial ?? map);
  return (
    <LiveLayout
      view={
        isWide ? (
          <>
            {map}
            {section}
          </>
        ) : (
          narrowView
        )
      }
    >
      <GuidanceReadout target={target} state={state} />
      <AccuracyRemedy axes={['horizontal']} />
      <StakeNotice state={state} />
      <SlopeStakeNotice design={design} solution={solution} ground={ground} />
      {isWide && dial}
    </LiveLayout>
  );
}
