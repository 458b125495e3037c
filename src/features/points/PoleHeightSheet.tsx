import { type ReactElement, useMemo, useState } from 'react';

import {
  findCorrectionScope,
  type HeightCorrectionRequest,
  type HeightCorrectionScope,
  planHeightCorrection,
} from '@/application/measurement/planHeightCorrection';
import { msg, t } from '@/core/message';
import { useCurrentProject, useDisplayFormat } from '@/features/currentProject/currentProject';
import { usePoints, useStore } from '@/features/data';
import { useNumberForm } from '@/features/forms/useNumberForm';
import { updateActiveProfile, useActiveProfile } from '@/features/instruments/profiles';
import { ANTENNA_OFFSET_RULE } from '@/features/location/receiver/antennaOffsetRule';
import { POLE_HEIGHT_RULE } from '@/features/measurement/heightOptions';
import { HeightReferenceList } from '@/features/measurement/HeightReferenceList';
import { useCorrectionWriter } from '@/features/updates/useCorrectionWriter';
import type { HeightReference } from '@/model/observation';
import type { SurveyPoint } from '@/model/point';
import { formatQuantity } from '@/quantities/formatQuantity';
import { formatNameList } from '@/quantities/formatText';
import { Button } from '@/ui/Button';
import { Choice } from '@/ui/Choice';
import { Disclosure } from '@/ui/Disclosure';
import { Notice } from '@/ui/Notice';
import { NumberField } from '@/ui/NumberField';
import { Sheet } from '@/ui/Sheet';
import { Toggle } from '@/ui/Toggle';

const MARK_OPTIONS = [
  { value: 'keep', label: msg('It was right') },
  { value: 'correct', label: msg('Correct it too') },
] as const;

interface PoleHeightSheetProps {
  /** Points without an observation are left unchanged. */
  points: readonly SurveyPoint[];
  onClose: () => void;
}

/** Corrects the pole height, or the kind of height, of stored points in one write with undo. */
export function PoleHeightSheet({ points, onClose }: PoleHeightSheetProps): ReactElement {
  const store = useStore();
  const project = useCurrentProject();
  const projectPoints = usePoints(project.id).data;
  const format = useDisplayFormat();
  const writeCorrection = useCorrectionWriter();
  const receiverSettings = { antennaOffset: useActiveProfile('receivers')?.antennaOffset };
  const [heightReference, setHeightReference] = useState<HeightReference | null>(null);
  const [markAnswer, setMarkAnswer] = useState<'keep' | 'correct' | null>(null);
  const heights = useMemo(
    () => Float64Array.from(points.flatMap((point) => point.observation?.poleHeight ?? [])).sort(),
    [points],
  );
  const [answers, setAnswers] = useState<
    Pick<HeightCorrectionRequest, 'correctsOtherPoints' | 'correctsSettings'>
  >({});
  const buildRequest = ({
    poleHeight,
    antennaOffset,
  }: Record<'poleHeight' | 'antennaOffset', number | null>): HeightCorrectionRequest => ({
    ...answers,
    pointIds: points.map(({ id }) => id),
    correction: {
      poleHeight: poleHeight ?? undefined,
      antennaOffset: antennaOffset ?? undefined,
      heightReference: heightReference ?? undefined,
    },
    correctsMarks: markAnswer === 'correct',
  });

  const form = useNumberForm(
    {
      poleHeight: { ...POLE_HEIGHT_RULE, isOptional: true, initialValue: null },
      antennaOffset: { ...ANTENNA_OFFSET_RULE, isOptional: true },
    },
    async (values) => {
      const undoMessage =
        scope?.georeference === project.georeference
          ? t('Corrected {count, plural, one {# point} other {# points}}', { count })
          : t('Corrected {count, plural, one {# point} other {# points}} and the calibration', {
              count,
            });
      const request = buildRequest(values);
      const correctsReceiver = scope?.correctsSettings && receiverCorrection;
      const onUndo = (): void => {
        if (correctsReceiver) void updateActiveProfile(store, 'receivers', receiverSettings);
      };
      const isSaved = await writeCorrection(
        (_, jobOptions) => planHeightCorrection(store, project.id, request, jobOptions),
        { undoMessage, onUndo },
      );
      if (isSaved && correctsReceiver)
        await updateActiveProfile(store, 'receivers', receiverCorrection);
      if (isSaved) onClose();
    },
  );
  const scope: HeightCorrectionScope | undefined =
    projectPoints && findCorrectionScope(project, projectPoints, buildRequest(form.values));
  const receiverCorrection = scope?.selectCorrection(receiverSettings);
  const count: number = heights.length + (scope?.correctsOtherPoints ? scope.otherPointCount : 0);

  if (heights.length === 0) {
    return (
      <Sheet title={t('Correct pole height')} onClose={onClose}>
        <Notice
          status="info"
          message={t('Only points captured with GPS have a pole height. Choose at least one.')}
        />
      </Sheet>
    );
  }
  const fieldProps = form.getFieldProps('poleHeight');
  const extremes = [...new Set([heights[0], heights[heights.length - 1]])];
  const [from, to] = extremes.map((value) => formatQuantity({ kind: 'length', value }, format));
  const recordedText = to ? t('{from} to {to}', { from, to }) : from;
  const skippedCount = points.length - heights.length;
  const markNames = scope?.candidateMarks.map(({ name }) => name) ?? [];
  const getDisabledReason = (): string | null => {
    if (form.isBlank('poleHeight') && form.isBlank('antennaOffset') && !heightReference)
      return t('Enter the correct pole height');
    return markNames.length > 0 && !markAnswer ? t('Say whether the calibration was right') : null;
  };
  const action = (
    <Button
      label={t('Correct {count, plural, one {# point} other {# points}}', { count })}
      variant="primary"
      isExpanded
      disabledReason={getDisabledReason()}
      onPress={form.submitForm}
    />
  );
  return (
    <Sheet title={t('Correct pole height')} actions={action} onClose={onClose}>
      <NumberField
        {...fieldProps}
        label={t('Pole height')}
        hint={t('Recorded as {recordedText}. A longer pole gives lower elevations.', {
          recordedText,
        })}
      />
      {points.some(({ observation }) => observation?.antennaOffset !== undefined) && (
        <NumberField
          {...form.getFieldProps('antennaOffset')}
          label={t('Antenna offset')}
          hint={t('Blank keeps it as recorded.')}
        />
      )}
      {markNames.length > 0 && (
        <Choice
          label={t('The calibration on {markNames} used the same setting', {
            markNames: formatNameList(markNames),
          })}
          hint={t('Correcting it too recomputes every GPS elevation.')}
          options={MARK_OPTIONS}
          value={markAnswer}
          onChange={setMarkAnswer}
        />
      )}
      {scope && scope.otherPointCount > 0 && (
        <Toggle
          label={t(
            'Also correct {count, plural, one {the other point} other {the # other points}}',
            { count: scope.otherPointCount },
          )}
          hint={t('Captured with the same setting')}
          value={scope.correctsOtherPoints}
          onChange={(correctsOtherPoints) => setAnswers({ ...answers, correctsOtherPoints })}
        />
      )}
      {scope && (receiverCorrection || Object.keys(scope.settings).length > 0) && (
        <Toggle
          label={t('Use it for new points')}
          hint={t('GPS settings still have the old value')}
          value={scope.correctsSettings}
          onChange={(correctsSettings) => setAnswers({ ...answers, correctsSettings })}
        />
      )}
      {skippedCount > 0 && (
        <Notice
          status="info"
          message={t(
            '{count, plural, one {# point} other {# points}} not captured with GPS will not change.',
            { count: skippedCount },
          )}
        />
      )}
      <Disclosure title={t('Kind of height')}>
        <HeightReferenceList
          defaultOption={{ label: t('As recorded') }}
          value={heightReference}
          onChange={setHeightReference}
        />
      </Disclosure>
    </Sheet>
  );
}
