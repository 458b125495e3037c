import { type ReactElement, useRef, useState } from 'react';

import {
  planStakedPeg,
  previewStakedPeg,
  type StakedPegPreview,
  type StakedPegRequest,
} from '@/application/stakeout/planStakedPeg';
import type { AssessedPeg } from '@/calculators/stakeout/pegReport';
import { t } from '@/core/message';
import type { StakeTarget } from '@/domain/stakeout/stakeTarget';
import { useCurrentProject, useDisplayFormat } from '@/features/currentProject/currentProject';
import { useProjectWriter } from '@/features/currentProject/useProjectWriter';
import { useStore } from '@/features/data';
import { DeviationSummary } from '@/features/measurement/DeviationSummary';
import { useMeasurement } from '@/features/measurement/useMeasurement';
import { formatQuantity } from '@/quantities/formatQuantity';
import type { DisplayFormat } from '@/quantities/units';
import { useServices } from '@/services/services';
import { Button } from '@/ui/Button';
import { Section } from '@/ui/layout';
import { showErrorToast } from '@/ui/overlay/toast';
import { Sheet } from '@/ui/Sheet';
import { Text } from '@/ui/Text';
import { Toggle } from '@/ui/Toggle';

type PegReading = StakedPegRequest['measurement'];

interface StoreStakedButtonProps {
  target: StakeTarget;
  /** Gives null when there is no measurement. */
  measurePeg: () => PegReading | null | Promise<PegReading | null>;
  disabledReason?: string | null;
  /** Moves to the next target; omitted at the last one. */
  onNext?: () => void;
}

function describeEarlierPeg(
  { deviation, isLevelOnly }: AssessedPeg,
  format: DisplayFormat,
): string {
  const difference = (isLevelOnly ? deviation?.deltaZ : deviation?.distance) ?? null;
  if (difference === null) return t('It stays in the report as replaced.');
  return t('It was {distance} off, and stays in the report as replaced.', {
    distance: formatQuantity({ kind: 'length', value: Math.abs(difference) }, format),
  });
}

/** Measures the peg, shows the figures to write on it, and stores it. */
export function StoreStakedButton({
  target,
  measurePeg,
  disabledReason,
  onNext,
}: StoreStakedButtonProps): ReactElement {
  const { haptics } = useServices();
  const store = useStore();
  const project = useCurrentProject();
  const format = useDisplayFormat();
  const writeChanges = useProjectWriter();

  const [preview, setPreview] = useState<StakedPegPreview | null>(null);
  const [keepsEarlierPeg, setKeepsEarlierPeg] = useState(false);
  const isStoringRef = useRef(false);

  async function previewPeg(): Promise<void> {
    const measurement = await measurePeg();
    if (!measurement) return;
    const pegPreview = await previewStakedPeg(store, project.id, { design: target, measurement });
    if (!pegPreview.comparison.deviation)
      return showErrorToast(t('There is no design at this position'));
    isStoringRef.current = false;
    setKeepsEarlierPeg(false);
    setPreview(pegPreview);
  }

  async function storePeg({ peg }: StakedPegPreview, onStored?: () => void): Promise<void> {
    if (isStoringRef.current) return;
    isStoringRef.current = true;
    const request = { design: target, measurement: peg.measurement, keepsEarlierPeg };
    const isSaved = await writeChanges(() => planStakedPeg(store, project.id, request), {
      undoMessage: t('Staked {name}', { name: peg.name }),
    });
    haptics.playFeedback(isSaved ? 'success' : 'error');
    isStoringRef.current = isSaved;
    if (!isSaved) return;
    setPreview(null);
    onStored?.();
  }

  const actions = preview && (
    <>
      <Button
        label={t('Store')}
        variant={onNext ? 'secondary' : 'primary'}
        isExpanded
        onPress={() => storePeg(preview)}
      />
      {onNext && (
        <Button
          label={t('Store and next')}
          variant="primary"
          isExpanded
          onPress={() => storePeg(preview, onNext)}
        />
      )}
    </>
  );
  return (
    <>
      <Button
        label={t('Store as staked')}
        variant="primary"
        isExpanded
        disabledReason={disabledReason}
        onPress={previewPeg}
      />
      {preview?.comparison.deviation && (
        <Sheet
          title={t('{name} as staked', { name: preview.peg.name })}
          actions={actions}
          onClose={() => setPreview(null)}
        >
          <DeviationSummary
            deviation={preview.comparison.deviation}
            tests={preview.comparison.tests}
            shot={preview.shot}
            levelLabels={[t('Cut'), t('Fill')]}
            isLevelOnly={preview.comparison.isLevelOnly}
          >
            {preview.comparison.stakeLines && (
              <Section title={t('Write on the stake')}>
                <Text variant="heading" selectable>
                  {preview.comparison.stakeLines.join('\n')}
                </Text>
              </Section>
            )}
            {preview.earlierComparison && (
              <Toggle
                label={t('Replace the earlier peg')}
                hint={describeEarlierPeg(preview.earlierComparison, format)}
                value={!keepsEarlierPeg}
                onChange={(isOn) => setKeepsEarlierPeg(!isOn)}
              />
            )}
          </DeviationSummary>
        </Sheet>
      )}
    </>
  );
}

export function StoreGnssPegButton(
  props: Pick<StoreStakedButtonProps, 'target' | 'onNext'>,
): ReactElement {
  const { measurePosition, disabledReason, sheet } = useMeasurement();
  async function measurePeg(): Promise<PegReading | null> {
    const observation = await measurePosition();
    return observation ? { kind: 'gnss', observation } : null;
  }
  return (
    <>
      <StoreStakedButton {...props} measurePeg={measurePeg} disabledReason={disabledReason} />
      {sheet}
    </>
  );
}
