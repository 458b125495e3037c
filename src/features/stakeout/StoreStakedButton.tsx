import { type ReactElement, useRef, useState } from 'react';

import { useCurrentProject, useEntryFormat } from '@/features/currentProject/currentProject';
import { useProjectWriter } from '@/features/currentProject/useProjectWriter';
import { useStore } from '@/features/data';
import { DeviationSummary } from '@/features/measurement/DeviationSummary';
import { reduceShot } from '@/features/measurement/observedPoint';
import { useMeasurement } from '@/features/measurement/useMeasurement';
import { useServices } from '@/services/services';
import { Button } from '@/ui/Button';
import { showErrorToast } from '@/ui/overlay/toast';
import { Sheet } from '@/ui/Sheet';

import { compareShot, type StakedShot } from './compareShot';
import { planStakedPoint } from './planStakedPoint';
import type { StakeTarget } from './stakeTarget';

interface StoreStakedButtonProps {
  target: StakeTarget;
  /** Moves to the next target; omitted at the last one. */
  onNext?: () => void;
}

/** Measures the peg, shows the figures to write on it, and stores it with its row of the report. */
export function StoreStakedButton({ target, onNext }: StoreStakedButtonProps): ReactElement {
  const { haptics } = useServices();
  const store = useStore();
  const project = useCurrentProject();
  const format = useEntryFormat();
  const writeChanges = useProjectWriter();
  const { measurePosition, disabledReason, sheet } = useMeasurement();
  const [shot, setShot] = useState<StakedShot | null>(null);
  const isStoringRef = useRef(false);

  async function measurePeg(): Promise<void> {
    const observation = await measurePosition();
    if (!observation) return;
    const stakedShot = compareShot(target, await reduceShot(project, observation), project.units);
    if (!stakedShot) showErrorToast('There is no design at this position');
    isStoringRef.current = false;
    setShot(stakedShot);
  }

  async function storePeg(stakedShot: StakedShot, onStored?: () => void): Promise<void> {
    if (isStoringRef.current) return;
    isStoringRef.current = true;
    const isSaved = await writeChanges(
      () => planStakedPoint(store, { ...stakedShot, project, format }),
      {
        undoMessage: `Staked ${stakedShot.peg.design.name}`,
      },
    );
    haptics.playFeedback(isSaved ? 'success' : 'error');
    isStoringRef.current = isSaved;
    if (!isSaved) return;
    setShot(null);
    onStored?.();
  }

  const actions = shot && (
    <>
      <Button
        label="Store"
        variant={onNext ? 'secondary' : 'primary'}
        isExpanded
        onPress={() => storePeg(shot)}
      />
      {onNext && (
        <Button
          label="Store and next"
          variant="primary"
          isExpanded
          onPress={() => storePeg(shot, onNext)}
        />
      )}
    </>
  );
  return (
    <>
      <Button
        label="Store as staked"
        variant="primary"
        isExpanded
        disabledReason={disabledReason}
        onPress={measurePeg}
      />
      {sheet}
      {shot && (
        <Sheet
          title={`${shot.peg.design.name} as staked`}
          actions={actions}
          onClose={() => setShot(null)}
        >
          <DeviationSummary
            deviation={shot.deviation}
            observation={shot.observation}
            levelLabels={['Cut', 'Fill']}
            isLevelOnly={shot.peg.isLevelOnly}
          />
        </Sheet>
      )}
    </>
  );
}
