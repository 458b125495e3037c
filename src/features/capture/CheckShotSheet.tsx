import { type ReactElement, useState } from 'react';

import {
  buildCheckShotNote,
  type CheckReference,
  compareCheckShot,
  createCheckReference,
} from '@/application/measurement/checkShot';
import type { Shot } from '@/application/measurement/planCapture';
import { includeIf } from '@/core/lists';
import { t } from '@/core/message';
import { useCurrentProject, useDisplayFormat } from '@/features/currentProject/currentProject';
import { useProjectWriter } from '@/features/currentProject/useProjectWriter';
import {
  describeDeviation,
  describeToleranceTest,
  type DeviationResult,
  DeviationSummary,
} from '@/features/measurement/DeviationSummary';
import { describePosition } from '@/features/points/describePosition';
import { PointPicker } from '@/features/points/PointPicker';
import { formatQuantity } from '@/quantities/formatQuantity';
import { Button } from '@/ui/Button';
import { Choice } from '@/ui/Choice';
import { formatLabelledValue } from '@/ui/labelledValue';
import { Notice } from '@/ui/Notice';
import { Sheet } from '@/ui/Sheet';

export interface CheckShot {
  shot: Shot;
  /** At least one; the shot is first compared with the first. */
  references: CheckReference[];
}

export function CheckShotSheet({
  shot,
  references,
  onClose,
}: CheckShot & { onClose: () => void }): ReactElement {
  const format = useDisplayFormat();
  const { capture, pointCount } = useCurrentProject();
  const writeChanges = useProjectWriter();
  const [reference, setReference] = useState(references[0]);
  const [isPicking, setIsPicking] = useState(false);

  const { deviation, tests, isLevelUntested } = compareCheckShot(shot, reference, capture);
  const result: DeviationResult = {
    deviation,
    tests,
    shot,
    levelLabels: [t('GPS is higher by'), t('GPS is lower by')],
    isLevelOnly: reference.isLevelOnly,
  };
  const cautions = [
    ...includeIf(
      isLevelUntested,
      t(
        'The height is not checked: until GPS heights are calibrated, the difference includes the offset of your datum.',
      ),
    ),
    ...includeIf(
      reference.isGnssShot,
      t('{name} is a GPS shot, so this shows repeatability only. Check on control too.', {
        name: reference.name,
      }),
    ),
  ];
  const title = t('Check shot on {name}', { name: reference.name });

  async function saveNote(): Promise<void> {
    const { headline, details } = describeDeviation(result, format);
    const lines = [
      t('Known: {position}', {
        position:
          reference.isLevelOnly && reference.z !== null
            ? formatQuantity({ kind: 'length', value: reference.z }, format)
            : describePosition({ ...reference, observation: null }, format),
      }),
      t('Measured: {position}', { position: describePosition(shot.point, format) }),
      ...[...headline, ...details].map(formatLabelledValue),
      ...tests.map((test) => describeToleranceTest(test, format)),
      ...cautions,
    ];
    const undoMessage = t('Check shot saved in Notes');
    if (await writeChanges(buildCheckShotNote(shot, title, lines), { undoMessage })) onClose();
  }

  const actions = (
    <>
      {pointCount > 0 && (
        <Button label={t('Other point')} isExpanded onPress={() => setIsPicking(true)} />
      )}
      <Button label={t('Save as note')} variant="primary" isExpanded onPress={saveNote} />
    </>
  );
  return (
    <Sheet title={title} actions={actions} onClose={onClose}>
      {references.length > 1 && (
        <Choice
          label={t('Check against')}
          isLabelHidden
          options={references.map(({ name }, index) => ({ value: index, label: name }))}
          value={references.indexOf(reference)}
          onChange={(index) => setReference(references[index])}
        />
      )}
      <DeviationSummary {...result}>
        {cautions.map((caution) => (
          <Notice key={caution} status="warning" message={caution} />
        ))}
      </DeviationSummary>
      {isPicking && (
        <PointPicker
          title={t('Check against')}
          mode="single"
          onPick={([point]) => setReference(createCheckReference(point))}
          onClose={() => setIsPicking(false)}
        />
      )}
    </Sheet>
  );
}
