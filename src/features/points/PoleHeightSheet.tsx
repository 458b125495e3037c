import { type ReactElement, useMemo, useState } from 'react';

import { planHeightCorrection } from '@/application/measurement/planHeightCorrection';
import { type HeightCorrection, listCandidateMarks } from '@/domain/gnss/correctHeights';
import { useCurrentProject, useDisplayFormat } from '@/features/currentProject/currentProject';
import { useProjectWriter } from '@/features/currentProject/useProjectWriter';
import { useStore } from '@/features/data';
import { useNumberForm } from '@/features/forms/useNumberForm';
import { POLE_HEIGHT_RULE } from '@/features/measurement/heightOptions';
import { HeightReferenceList } from '@/features/measurement/HeightReferenceList';
import type { HeightReference } from '@/model/observation';
import type { SurveyPoint } from '@/model/point';
import { formatQuantity } from '@/quantities/formatQuantity';
import { formatCount, formatNameList } from '@/quantities/formatText';
import { Button } from '@/ui/Button';
import { Choice } from '@/ui/Choice';
import { Disclosure } from '@/ui/Disclosure';
import { Notice } from '@/ui/Notice';
import { NumberField } from '@/ui/NumberField';
import { runWithProgress } from '@/ui/overlay/runWithProgress';
import { Sheet } from '@/ui/Sheet';

const MARK_OPTIONS = [
  { value: 'keep', label: 'It was right' },
  { value: 'correct', label: 'Correct it too' },
] as const;

interface PoleHeightSheetProps {
  /** Points without an observation are left unchanged. */
  points: readonly SurveyPoint[];
  onClose: () => void;
}

/** Corrects the pole height, or the kind of height, of stored points in one write with undo. */
export function PoleHeightSheet({ points, onClose }: PoleHeightSheetProps): ReactElement {
  const store = useStore();
  const { id: projectId, georeference } = useCurrentProject();
  const format = useDisplayFormat();
  const writeChanges = useProjectWriter();
  const [heightReference, setHeightReference] = useState<HeightReference | null>(null);
  const [markAnswer, setMarkAnswer] = useState<'keep' | 'correct' | null>(null);
  const heights = useMemo(
    () => Float64Array.from(points.flatMap((point) => point.observation?.poleHeight ?? [])).sort(),
    [points],
  );
  const observedCountText = formatCount(heights.length, 'point');

  const buildCorrection = (poleHeight: number | null): HeightCorrection => ({
    poleHeight: poleHeight ?? undefined,
    heightReference: heightReference ?? undefined,
  });

  const form = useNumberForm(
    { poleHeight: { ...POLE_HEIGHT_RULE, isOptional: true, initialValue: null } },
    async ({ poleHeight }) => {
      const correction = buildCorrection(poleHeight);
      const request = {
        projectId,
        pointIds: points.map(({ id }) => id),
        marks: markAnswer === 'correct' ? listCandidateMarks(georeference, points, correction) : [],
        correction,
      };
      const isSaved = await runWithProgress('Correcting heights', (jobOptions) =>
        writeChanges(() => planHeightCorrection(store, request, jobOptions), {
          undoMessage: `Corrected ${observedCountText}${request.marks.length > 0 ? ' and the calibration' : ''}`,
          jobOptions,
        }),
      );
      if (isSaved) onClose();
    },
  );

  if (heights.length === 0) {
    return (
      <Sheet title="Correct pole height" onClose={onClose}>
        <Notice
          status="info"
          message="Only points captured with GPS have a pole height. Choose at least one."
        />
      </Sheet>
    );
  }
  const fieldProps = form.getFieldProps('poleHeight');
  const extremes = [...new Set([heights[0], heights[heights.length - 1]])];
  const recordedText = extremes
    .map((value) => formatQuantity({ kind: 'length', value }, format))
    .join(' to ');
  const skippedCount = points.length - heights.length;
  const markNames = listCandidateMarks(
    georeference,
    points,
    buildCorrection(form.values.poleHeight),
  ).map(({ name }) => name);
  const getDisabledReason = (): string | null => {
    if (form.isBlank('poleHeight') && !heightReference) return 'Enter the correct pole height';
    return markNames.length > 0 && !markAnswer ? 'Say whether the calibration was right' : null;
  };
  const action = (
    <Button
      label={`Correct ${observedCountText}`}
      variant="primary"
      isExpanded
      disabledReason={getDisabledReason()}
      onPress={form.submitForm}
    />
  );
  return (
    <Sheet title="Correct pole height" actions={action} onClose={onClose}>
      <NumberField
        {...fieldProps}
        label="Pole height"
        hint={`Recorded as ${recordedText}. A longer pole gives lower elevations.`}
      />
      {markNames.length > 0 && (
        <Choice
          label={`The calibration on ${formatNameList(markNames)} used the same setting`}
          hint="Correcting it too recomputes every GPS elevation."
          options={MARK_OPTIONS}
          value={markAnswer}
          onChange={setMarkAnswer}
        />
      )}
      {skippedCount > 0 && (
        <Notice
          status="info"
          message={`${formatCount(skippedCount, 'point')} not captured with GPS will not change.`}
        />
      )}
      <Disclosure title="Kind of height">
        <HeightReferenceList
          defaultOption={{ label: 'As recorded' }}
          value={heightReference}
          onChange={setHeightReference}
        />
      </Disclosure>
    </Sheet>
  );
}
