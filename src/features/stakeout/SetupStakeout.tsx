import { router } from 'expo-router';
import Telescope from 'lucide-react-native/icons/telescope';
import { type ReactElement, type ReactNode, useEffect, useState } from 'react';
import { View } from 'react-native';

import { findLastTargetHeight } from '@/application/fieldBook/bookingDefaults';
import type { StakedPointing } from '@/application/stakeout/stakedPointing';
import { t } from '@/core/message';
import { type InstrumentFrame, locateSight } from '@/domain/fieldBook/orientInstrument';
import { getSetupReduction } from '@/domain/fieldBook/reduceInstrumentSetup';
import { reducePointing } from '@/domain/fieldBook/reducePointing';
import { computePrismMove, computeStakeSight } from '@/domain/fieldBook/stakeSight';
import { findFixedTarget, isRoadDesign, solveDesign } from '@/domain/stakeout/design';
import { computeDeviation } from '@/domain/stakeout/deviation';
import { getPegName } from '@/domain/stakeout/pegName';
import type { StakeTarget } from '@/domain/stakeout/stakeTarget';
import { useCurrentProject } from '@/features/currentProject/currentProject';
import { getProjectRoute } from '@/features/currentProject/projectRoute';
import { useNumberForm } from '@/features/forms/useNumberForm';
import { LiveLayout } from '@/features/liveView/LiveLayout';
import { QueryFallbackScreen } from '@/features/shell/MessageScreen';
import { ReadingFields } from '@/features/totalStation/ReadingFields';
import { SetupGate } from '@/features/totalStation/SetupGate';
import { SetupMap } from '@/features/totalStation/SetupMap';
import { SetupStatus } from '@/features/totalStation/SetupStatus';
import { type FieldBookState, useFieldBook } from '@/features/totalStation/useFieldBook';
import { HEIGHT_RULE, useReadings } from '@/features/totalStation/useReadings';
import { getStationName, type InstrumentSetup, type SightReadings } from '@/model/fieldBook';
import { createId } from '@/model/id';
import { Button } from '@/ui/Button';
import { EmptyState } from '@/ui/EmptyState';
import { useKeypadTarget } from '@/ui/keypad/keypadStore';
import { Badge } from '@/ui/Notice';
import { NumberField } from '@/ui/NumberField';
import { showErrorToast } from '@/ui/overlay/toast';
import { Screen } from '@/ui/Screen';
import { useStableCallback } from '@/ui/useStableCallback';

import { PrismGuidance } from './PrismGuidance';
import { LiveSection } from './road/LiveSection';
import { SlopeStakeNotice } from './road/SlopeStakeNotice';
import { useWalkedGround } from './road/useWalkedGround';
import { describeMissingTarget } from './StakeNotice';
import { StoreStakedButton } from './StoreStakedButton';

interface SetupStakeoutProps {
  target: StakeTarget;
  title: string;
  subtitle: string;
  menu: ReactElement;
  /** Choose the target. */
  controls: ReactNode;
  onNext?: () => void;
  onPointPress?: (pointId: string) => void;
}

interface OrientedSetupProps extends SetupStakeoutProps, FieldBookState {
  setup: InstrumentSetup;
  frame: InstrumentFrame;
}

function OrientedStakeout({
  target,
  setup,
  frame,
  book,
  points,
  ...props
}: OrientedSetupProps): ReactElement {
  const { units } = useCurrentProject();
  const readings = useReadings();
  const [lastHeight] = useState(() => findLastTargetHeight(book));
  const heightForm = useNumberForm({ targetHeight: { ...HEIGHT_RULE, initialValue: lastHeight } });
  const [sight, setSight] = useState<SightReadings | null>(null);
  const { design, link } = target;
  const linkKey = JSON.stringify(link);
  const clearShot = useStableCallback(() => {
    readings.fillReadings(null);
    setSight(null);
  });
  useEffect(clearShot, [clearShot, linkKey]);

  // The guidance keeps the last complete shot while the next one is being typed.
  const { direction, zenith, distance } = readings.form.values;
  const shot = direction !== null && distance !== null ? { direction, zenith, distance } : sight;
  const { targetHeight } = heightForm.values;
  const prism =
    shot && locateSight(frame, reducePointing({ ...shot, targetHeight: targetHeight ?? 0 }, setup));
  const solution =
    prism && solveDesign(design, targetHeight === null ? { ...prism, z: null } : prism);
  // A half-typed reading is not a sample of the ground.
  const ground = useWalkedGround(shot === sight ? solution : null);
  const peg = solution?.target ?? findFixedTarget(design);

  function validateShot(): SightReadings | null {
    const typedSight =
      sight && readings.form.isBlank('direction') && readings.form.isBlank('distance')
        ? sight
        : readings.validateReadings();
    if (typedSight?.distance === null) showErrorToast(t('A peg needs a distance'));
    return typedSight?.distance ? typedSight : null;
  }

  async function acceptShot(): Promise<boolean> {
    const typedSight = validateShot();
    if (!typedSight) return false;
    setSight(typedSight);
    readings.fillReadings(null);
    return true;
  }

  function measurePeg(): StakedPointing | null {
    const typedSight = validateShot();
    if (!typedSight || (typedSight.zenith !== null && !heightForm.validateFields(['targetHeight'])))
      return null;
    return {
      kind: 'totalStation',
      setupId: setup.id,
      pointingId: createId(),
      sight: { ...typedSight, targetHeight: targetHeight ?? 0 },
    };
  }

  const actions = (
    <>
      <WithoutKeypad>{props.controls}</WithoutKeypad>
      <StoreStakedButton target={target} measurePeg={measurePeg} onNext={props.onNext} />
    </>
  );
  const stationName = getStationName(setup, points);
  const map = (
    <SetupMap
      station={frame.station}
      target={peg}
      marks={{
        station: { key: setup.stationPointId, label: stationName },
        target: {
          key: link.kind === 'point' ? link.pointId : '',
          label: getPegName(target, null, units),
        },
      }}
      onPointPress={props.onPointPress}
    />
  );
  return (
    <Screen
      title={props.title}
      subtitle={t('From {stationName} · {details}', { stationName, details: props.subtitle })}
      headerActions={props.menu}
      actions={actions}
      isFullBleed
    >
      <LiveLayout
        view={
          isRoadDesign(design) ? (
            <LiveSection design={design} solution={solution} ground={ground} />
          ) : (
            map
          )
        }
        isViewOptional={!isRoadDesign(design)}
        statusBar={
          <SetupStatus records={book[book.length - 1]} points={points} showsFailuresOnly />
        }
      >
        <PrismGuidance
          stakeSight={
            peg && design.kind !== 'surface'
              ? computeStakeSight(frame, setup, peg, targetHeight ?? 0)
              : null
          }
          move={
            peg && prism && design.kind !== 'surface' ? computePrismMove(frame, prism, peg) : null
          }
          cut={peg && prism && targetHeight !== null ? computeDeviation(peg, prism).deltaZ : null}
          linePosition={solution?.linePosition ?? null}
        />
        {solution && !peg && <Badge status="warning" label={describeMissingTarget(solution)} />}
        <SlopeStakeNotice design={design} solution={solution} ground={ground} />
        <ReadingFields readings={readings} onComplete={acceptShot} />
        <NumberField label={t('Target height')} {...heightForm.getFieldProps('targetHeight')} />
      </LiveLayout>
    </Screen>
  );
}

/** The keypad leaves no room for the choice of target. The children stay mounted, with any sheet that they opened. */
function WithoutKeypad({ children }: { children: ReactNode }): ReactElement {
  return (
    <View style={{ width: '100%', display: useKeypadTarget() ? 'none' : 'flex' }}>{children}</View>
  );
}

/** Stakeout from the current setup of the total station, for any kind of target. */
export function SetupStakeout(props: SetupStakeoutProps): ReactElement {
  const projectId = useCurrentProject().id;
  const query = useFieldBook();
  if (!query.data) return <QueryFallbackScreen query={query} />;
  const records = query.data.book.at(-1);
  const reduction = records && getSetupReduction(records);
  if (records && reduction?.ok) {
    return (
      <SetupGate records={records} headerActions={props.menu}>
        <OrientedStakeout
          {...props}
          {...query.data}
          setup={records.setup}
          frame={reduction.value}
        />
      </SetupGate>
    );
  }
  const action = (
    <Button
      label={t('Total station')}
      variant="primary"
      isExpanded
      onPress={() => router.navigate(getProjectRoute(projectId, 'total-station'))}
    />
  );
  return (
    <Screen title={props.title} headerActions={props.menu} actions={action}>
      <EmptyState
        icon={Telescope}
        title={t('No setup yet')}
        message={t('Set up the total station, or choose GPS in the menu.')}
      />
    </Screen>
  );
}
