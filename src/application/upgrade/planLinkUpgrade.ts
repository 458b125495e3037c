import { parseInput } from '@/calculators/core/parseInput';
import { listLinkedPointIds } from '@/calculators/core/refreshLinks';
import { listPointUsage, resolveScale } from '@/calculators/core/usedContext';
import { openCalculation, type OpenedCalculation } from '@/calculators/openCalculation';
import { createCheckpoint } from '@/core/progress';
import type { Calculation } from '@/model/calculation';
import type { ChangeSet } from '@/model/changeSet';
import type { Draft } from '@/model/draft';
import type { SurveyPoint } from '@/model/point';
import type { PointList } from '@/model/pointList';
import { getNameKey } from '@/model/pointNames';
import type { Report } from '@/model/report';
import { skipUnreadable } from '@/storage/errors';

import { detachInputs } from '../calculations/planPointStorage';
import { type ProjectInputs, readProjectInputs } from '../dependencies/projectInputs';
import { createOutputLookup, isSameValue, type OutputLookup } from '../dependencies/storedOutputs';
import type { ProjectReader } from '../projectReader';
import { readLinkedDatasets } from '../readRecords';

/**
 * Version 1 left a calculation reading the points that its own output had replaced, so that updating
 * it applied the result twice.
 */
function detachReplacedInputs(
  { calculation, definition }: OpenedCalculation,
  report: Report,
  points: PointList,
): Draft {
  const outputsByName = new Map(report.points.map((output) => [getNameKey(output.name), output]));
  const replacedIds = [...listLinkedPointIds(definition.fields, calculation.draft)].filter((id) => {
    const point = points.findById(id);
    const output =
      point?.source === 'computed' &&
      !point.positionOrigin &&
      outputsByName.get(getNameKey(point.name));
    return point && output && isSameValue(point.e, output.e) && isSameValue(point.n, output.n);
  });
  return detachInputs(definition.fields, calculation.draft, new Set(replacedIds));
}

/** Adds what the dependency index needs. The report stays as it was stored. */
async function upgradeCalculation(
  reader: ProjectReader,
  storedCalculation: Calculation,
  inputs: ProjectInputs,
): Promise<Calculation> {
  const openedCalculation = openCalculation(storedCalculation);
  const { result } = storedCalculation;
  if (!openedCalculation || !result) return storedCalculation;
  const { calculation, definition } = openedCalculation;
  const draft = detachReplacedInputs(openedCalculation, result.report, inputs.points);
  const { input } = parseInput(definition.fields, draft, await readLinkedDatasets(reader, [draft]));
  const { scalePoints } = resolveScale(definition, input, draft.distanceBasis, inputs.context);
  const usage = listPointUsage(
    definition.fields,
    draft,
    typeof result.context.scale?.combinedFactor === 'number',
  );
  return {
    ...calculation,
    draft,
    result: { ...result, usage, context: { ...result.context, scalePoints } },
  };
}

/** Records what each point was stored from. A level whose row now has another name becomes stale. */
function upgradePoint(point: SurveyPoint, lookups: ReadonlyMap<string, OutputLookup>): SurveyPoint {
  const { positionOrigin, levelOrigin } = point;
  const output =
    positionOrigin && lookups.get(positionOrigin.calculationId)?.points.get(positionOrigin.key);
  return {
    ...point,
    positionOrigin: output
      ? { name: output.name, code: output.code, ...positionOrigin }
      : positionOrigin,
    levelOrigin: levelOrigin && { name: point.name, ...levelOrigin },
  };
}

/** Rewrites each result of a version 1 project, which enters it in the dependency index. */
export async function planLinkUpgrade(
  reader: ProjectReader,
  projectId: string,
): Promise<ChangeSet> {
  const passCheckpoint = createCheckpoint();
  const inputs = await readProjectInputs(reader, projectId);
  const calculations: Calculation[] = [];
  const lookups = new Map<string, OutputLookup>();
  for (const { id, status } of await reader.listCalculations(projectId)) {
    const calculation = status === 'draft' ? null : await skipUnreadable(reader.getCalculation(id));
    if (!calculation?.result) continue;
    const { points: outputs, levels } = calculation.result.report;
    calculations.push(await upgradeCalculation(reader, calculation, inputs));
    lookups.set(id, createOutputLookup({ id, outputs, levels }));
    await passCheckpoint();
  }
  const followers = inputs.points.all.filter((point) => point.positionOrigin ?? point.levelOrigin);
  return {
    calculations: { put: calculations },
    points: { put: followers.map((point) => upgradePoint(point, lookups)) },
  };
}
