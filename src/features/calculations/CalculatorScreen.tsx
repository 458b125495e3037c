import { useLocalSearchParams } from 'expo-router';
import { type ReactElement, useState } from 'react';

import { assignNamePrefixes } from '@/calculators/core/assignNamePrefixes';
import { convertToDecimalPoints } from '@/calculators/core/convertDraft';
import { linkSoleDatasets } from '@/calculators/core/datasetChanges';
import { createDraft } from '@/calculators/core/draft';
import { fillPoints } from '@/calculators/core/fillPoints';
import { selectTypedSources } from '@/calculators/core/selectTypedSources';
import { openCalculation } from '@/calculators/openCalculation';
import { findCalculator } from '@/calculators/registry';
import { formatLabel, t } from '@/core/message';
import {
  useCurrentProject,
  useEntryFormat,
  useIsQuickProject,
} from '@/features/currentProject/currentProject';
import { useCalculation, useCalculations, useDatasets, usePoints } from '@/features/data';
import { getPreparedDraft } from '@/features/forms/preparedDraft';
import { listSelectedPoints, useSelectionStore } from '@/features/points/selection';
import { MessageScreen, NotFoundScreen, QueryFallbackScreen } from '@/features/shell/MessageScreen';
import type { Draft } from '@/model/draft';
import { findNumberedName } from '@/model/findNumberedName';
import { createSnapshot, isPlotted } from '@/model/point';

import { CalculatorEditor } from './editor/CalculatorEditor';

/** Opens the stored calculation, or a new one of the route's `type` that is stored once edited. */
export function CalculatorScreen(): ReactElement {
  const {
    calculationId,
    type,
    points: pointSource,
  } = useLocalSearchParams<{ calculationId: string; type?: string; points?: 'selection' }>();
  const format = useEntryFormat();
  const query = useCalculation(calculationId);
  const projectId = useCurrentProject().id;
  const isQuick = useIsQuickProject();
  const summaries = useCalculations(projectId);
  const datasets = useDatasets(projectId);
  const points = usePoints(projectId).data;
  const storedCalculation = query.data;

  // The editor restarts when anything else, such as an update of dependents, writes the record.
  const [openingTime] = useState(Date.now);
  const [ownWriteTimes] = useState(() => new Set<number>());
  const [externalWriteTime, setExternalWriteTime] = useState<number>();
  if (
    storedCalculation &&
    storedCalculation.updatedAt !== externalWriteTime &&
    !ownWriteTimes.has(storedCalculation.updatedAt)
  ) {
    ownWriteTimes.clear();
    setExternalWriteTime(storedCalculation.updatedAt);
  }

  if (storedCalculation === undefined) return <QueryFallbackScreen query={query} />;
  if (!summaries.data) return <QueryFallbackScreen query={summaries} />;
  if (!datasets.data) return <QueryFallbackScreen query={datasets} />;
  const definition = findCalculator(storedCalculation?.type ?? type ?? '');
  if (!definition && !storedCalculation) return <NotFoundScreen />;
  const openedCalculation = storedCalculation && openCalculation(storedCalculation);
  const storedDraft =
    openedCalculation &&
    convertToDecimalPoints(
      openedCalculation.definition.fields,
      openedCalculation.calculation.draft,
    );
  if (!definition || (storedCalculation && !storedDraft)) {
    return (
      <MessageScreen
        title={t('Update the app')}
        message={t('A newer version of the app saved this calculation. It has been left as it is.')}
      />
    );
  }
  const createNewDraft = (): Draft => {
    const blankDraft = createDraft(definition.fields, format);
    const draft = linkSoleDatasets(
      definition.fields,
      assignNamePrefixes(
        definition.fields,
        isQuick && datasets.data.length === 0
          ? selectTypedSources(definition.fields, blankDraft)
          : blankDraft,
        (name) => Boolean(points?.findByName(name)),
      ),
      datasets.data,
    );
    if (pointSource !== 'selection') return draft;
    const selectedPoints = listSelectedPoints(useSelectionStore.getState().selection, points);
    return (
      fillPoints(definition.fields, draft, selectedPoints.filter(isPlotted).map(createSnapshot)) ??
      draft
    );
  };
  return (
    <CalculatorEditor
      key={`${calculationId} ${externalWriteTime}`}
      calculationId={calculationId}
      definition={definition}
      createdAt={storedCalculation?.createdAt ?? null}
      getInitialValues={() => ({
        title:
          storedCalculation?.title ??
          findNumberedName(
            formatLabel(definition.label),
            summaries.data.map(({ title }) => title),
          ),
        draft: storedDraft ?? getPreparedDraft(calculationId) ?? createNewDraft(),
        result: storedCalculation?.result ?? null,
        computedDraft: storedCalculation?.status === 'computed' ? (storedDraft ?? null) : null,
      })}
      isRestarted={externalWriteTime !== undefined && externalWriteTime >= openingTime}
      onWrite={(time) => ownWriteTimes.add(time)}
    />
  );
}
