import { createLinkedPoint, createRow, createTypedPoint } from '@/calculators/core/draft';
import { setRows } from '@/calculators/core/editDraft';
import { createStepDraft, type NextStep, type StepSource } from '@/calculators/nextSteps';
import { findCalculator } from '@/calculators/registry';
import { AREA_FIELDS } from '@/calculators/traverses/area/areaFields';
import { requireValue } from '@/core/outcome';
import type { Calculation } from '@/model/calculation';
import type { Draft } from '@/model/draft';
import { createSnapshot, getFollowedId, isPlotted, type SurveyPoint } from '@/model/point';
import { createCopySource } from '@/model/sharedValues';

import { readDependencies } from '../dependencies/readDependencies';
import { isSameLocation } from '../dependencies/storedOutputs';
import type { ProjectReader } from '../projectReader';
import { selectRoadFormation } from '../roads/readRoadViews';
import { readOpenedCalculation } from './calculationDerivation';
import { copyArcs } from './readKnownArcs';

async function readPegCalculation(
  reader: ProjectReader,
  points: readonly SurveyPoint[],
): Promise<Calculation | undefined> {
  for (const id of new Set(
    points.flatMap(({ positionOrigin }) => getFollowedId(positionOrigin) ?? []),
  )) {
    const calculation = (await readOpenedCalculation(reader, id))?.calculation;
    if (calculation?.type === 'alignment-pegs') return calculation;
  }
  return undefined;
}

/** Fills an Area with the boundary of a result, with its arcs. A corner that is a project point is linked. */
async function fillBoundary(
  reader: ProjectReader,
  calculation: Calculation,
  draft: Draft,
): Promise<Draft> {
  const { id: calculationId, projectId, result } = calculation;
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
  return copyArcs(setRows(draft, 'points', rows), calculation, state.context).draft;
}

/** The draft with which `step` continues from the saved calculation `calculationId`. */
export async function readStepDraft(
  reader: ProjectReader,
  calculationId: string,
  step: NextStep,
  source: StepSource,
): Promise<Draft> {
  const { fields } = requireValue(findCalculator(step.type), step.type);
  const calculation = requireValue(await reader.getCalculation(calculationId), 'calculation');
  const pegCalculation = step.pegKeys && (await readPegCalculation(reader, source.points));
  const draft = createStepDraft(fields, step, { ...source, pegDraft: pegCalculation?.draft });
  if (step.input === 'corners') return fillBoundary(reader, calculation, draft);
  const keys = pegCalculation ? step.pegKeys : step.copiedKeys;
  if (keys) draft.copySources = [createCopySource(pegCalculation ?? calculation, keys, false)];
  return selectRoadFormation(reader, draft);
}
