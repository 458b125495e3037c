import { useMemo, useState, type ReactElement } from 'react';

import { loadProjectGrid } from '@/domain/geodesy/loadProjectGrid';
import { correctHeights } from '@/domain/gnss/correctHeights';
import { runJob } from '@/domain/job';
import { useStore } from '@/features/data';
import { useCurrentProject, useDisplayFormat } from '@/features/projects/currentProject';
import { useProjectWriter } from '@/features/projects/useProjectWriter';
import type { ChangeSet } from '@/model/changeSet';
import type { HeightReference } from '@/model/observation';
import type { SurveyPoint } from '@/model/point';
import { formatQuantity } from '@/quantities/formatQuantity';
import { formatCount } from '@/quantities/formatText';
import { Button } from '@/ui/Button';
import { Disclosure } from '@/ui/Disclosure';
import { Notice } from '@/ui/Notice';
import { NumberField } from '@/ui/NumberField';
import { runWithProgress } from '@/ui/overlay/runWithProgress';
import { Sheet } from '@/ui/Sheet';

import { POLE_HEIGHT_RULE } from './heightOptions';
import { HeightReferenceList } from './HeightReferenceSheet';
import { useNumberForm } from '@/features/forms/useNumberForm';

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
  const heights = useMemo(
    () => Float64Array.from(points.flatMap((point) => point.observation?.poleHeight ?? [])).sort(),
    [points],
  );
  const observedCountText = formatCount(heights.length, 'point');

  const form = useNumberForm(
    { poleHeight: { ...POLE_HEIGHT_RULE, isOptional: true, initialValue: null } },
    async ({ poleHeight }) => {
      const correction = {
        poleHeight: poleHeight ?? undefined,
        heightReference: heightReference ?? undefined,
      };
      const isSaved = await runWithProgress('Correcting heights', (jobOptions) => {
        const planChanges = async (): Promise<ChangeSet> => {
          const storedPoints = await store.getPoints(projectId);
          const currentPoints = points.flatMap(({ id }) => storedPoints.findById(id) ?? []);
          const job = correctHeights(
            currentPoints,
            correction,
            await loadProjectGrid(georeference),
          );
          return { points: { put: await runJob(job, jobOptions) } };
        };
        return writeChanges(planChanges, {
          undoMessage: `Corrected ${observedCountText}`,
          jobOptions,
        });
      });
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
  const action = (
    <Button
      label={`Correct ${observedCountText}`}
      variant="primary"
      isExpanded
      disabledReason={
        fieldProps.value.trim() || heightReference ? null : 'Enter the correct pole height'
      }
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
