import { type ReactElement, useState } from 'react';

import { computeDeviation, hasGnssLevel } from '@/domain/stakeout/deviation';
import { useDisplayFormat } from '@/features/currentProject/currentProject';
import { useProjectWriter } from '@/features/currentProject/useProjectWriter';
import {
  describeDeviation,
  type DeviationResult,
  DeviationSummary,
} from '@/features/measurement/DeviationSummary';
import type { Shot } from '@/features/measurement/observedPoint';
import { describePosition } from '@/features/points/describePosition';
import { PointPicker } from '@/features/points/PointPicker';
import type { Note } from '@/model/note';
import type { PlottedPoint } from '@/model/point';
import { Button } from '@/ui/Button';
import { formatLabelledValue } from '@/ui/labelledValue';
import { Sheet } from '@/ui/Sheet';
import { Text } from '@/ui/Text';

export interface CheckShot {
  shot: Shot & { point: PlottedPoint };
  /** The known point that the shot is first compared with. */
  nearestPoint: PlottedPoint;
}

const DATUM_CAUTION =
  'GPS heights are not calibrated here, so the height difference includes the offset between EGM96 and your datum.';

/** Compares a shot with a known point. It is kept as a note, so that no surface or export gets it. */
export function CheckShotSheet({
  shot,
  nearestPoint,
  onClose,
}: CheckShot & { onClose: () => void }): ReactElement {
  const format = useDisplayFormat();
  const writeChanges = useProjectWriter();
  const [knownPoint, setKnownPoint] = useState(nearestPoint);
  const [isPicking, setIsPicking] = useState(false);
  const { observation, grid, point } = shot;
  const deviation = computeDeviation(knownPoint, point);
  const result: DeviationResult = {
    deviation,
    observation,
    levelLabels: ['GPS is higher by', 'GPS is lower by'],
  };
  const sharesDatum = hasGnssLevel(knownPoint) || grid.isHeightOnDatum(observation.heightReference);
  const caution = deviation.deltaZ === null || sharesDatum ? null : DATUM_CAUTION;
  const title = `Check shot on ${knownPoint.name}`;

  async function saveNote(): Promise<void> {
    const { headline, details } = describeDeviation(result, format);
    const lines = [
      `Known: ${describePosition(knownPoint, format)}`,
      `Measured: ${describePosition(point, format)}`,
      ...[...headline, ...details].map(formatLabelledValue),
      `Time: ${new Date(point.createdAt).toISOString()}`,
      caution,
    ];
    const { id, projectId, createdAt } = point;
    const body = lines.filter(Boolean).join('\n');
    const note: Note = { id, projectId, title, body, createdAt, updatedAt: Date.now() };
    if (
      await writeChanges({ notes: { put: [note] } }, { undoMessage: 'Check shot saved in Notes' })
    )
      onClose();
  }

  const actions = (
    <>
      <Button label="Other point" isExpanded onPress={() => setIsPicking(true)} />
      <Button label="Save as note" variant="primary" isExpanded onPress={saveNote} />
    </>
  );
  return (
    <Sheet title={title} actions={actions} onClose={onClose}>
      <DeviationSummary {...result} />
      {caution && <Text variant="label">{caution}</Text>}
      {isPicking && (
        <PointPicker
          title="Check against"
          mode="single"
          onPick={([picked]) => setKnownPoint(picked)}
          onClose={() => setIsPicking(false)}
        />
      )}
    </Sheet>
  );
}
