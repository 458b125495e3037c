import { createLinkedPoint, createRow, createTypedPoint } from '@/calculators/core/draft';
import { setRows } from '@/calculators/core/editDraft';
import { createStepDraft, type NextStep, type StepSource } from '@/calculators/nextSteps';
import { findCalculator } from '@/calculators/registry';
import { AREA_FIELDS } from '@/calculators/traverses/area/areaFields';
import { applyKnownArcs, listKnownArcs } from '@/calculators/traverses/area/knownArcs';
import { requireValue } from '@/core/outcome';
import type { Draft } from '@/model/draft';
import { createSnapshot, getFollowedId, isPlotted, type SurveyPoint } from '@/model/point';

import { readDependencies } from '../dependencies/readDependencies';
import { isSameLocation } from '../dependencies/storedOutputs';
import type { ProjectReader } from '../projectReader';
import { selectRoadFormation } from '../roads/readRoadViews';
import { readOpenedCalculation } from './calculationDerivation';

async function readPegDraft(
  reader: ProjectReader,
  points: readonly SurveyPoint[],
): Promise<Draft | undefined> {
  for (const id of new Set(
    points.flatMap(({ positionOrigin }) => getFollowedId(positionOrigin) ?? []),
  )) {
    const calculation = (await readOpenedCalculation(reader, id))?.calculation;
    if (calculation?.type === 'alignment-pegs') return calculation.draft;
  }
  return undefined;
}

/** Fills an Area with the boundary of a result, with its arcs. A corner that is a project point is linked. */
async function fillBoundary(
  reader: ProjectReader,
  calculationId: string,
  draft: Draft,
): Promise<Draft> {
  const { projectId, result } = requireValue(
    await reader.getCalculation(calculationId),
    'calculation',
  );
  const boundary = result?.geometry?.lines.find(({ kind }) => kind === 'boundary');
  if (!boundary) return draft;
  const { state, getIndex } = await readDependencies(reader, projectId);
  const inputIds =
    getIndex()
      .findEntry(calculationId)
      ?.pointSources.flatMap(({ pointIds }) => pointIds) ?? [];
  const points = [
    ...getIndex().listFollowers(calculationId),
    ...inputIds.flatMap((id) => state.points.findById(id) ?? []),
  ].filter(isPlotted);
  const rows = boundary.vertices.map(({ e, n }) => {
    const point = points.find((candidate) => isSameLocation(candidate, { e, n }));
    const value = point
      ? createLinkedPoint(createSnapshot(point), draft.format)
      : createTypedPoint({ name: '', e, n, z: null }, draft.format);
    return createRow(AREA_FIELDS.points, { point: value });
  });
  const filledDraft = setRows(draft, 'points', rows);
  return applyKnownArcs(filledDraft, listKnownArcs(filledDraft, [boundary]), state.context);
}

/** The draft with which `step` continues from the saved calculation `calculationId`. */
export async function readStepDraft(
  reader: ProjectReader,
  calculationId: string,
  step: NextStep,
  source: StepSource,
): Promise<Draft> {
  const { fields } = requireValue(findCalculator(step.type), step.type);
  const pegDraft = step.pegKeys && (await readPegDraft(reader, source.points));
  const draft = createStepDraft(fields, step, { ...source, pegDraft });
  return step.input === 'corners'
    ? fillBoundary(reader, calculationId, draft)
    : selectRoadFormation(reader, draft);
}
