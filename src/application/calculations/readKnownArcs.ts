import { computeRadiusFactor, setSideCurves } from '@/calculators/core/boundarySides';
import { listLinkedPointIds } from '@/calculators/core/refreshLinks';
import type { ProjectContext } from '@/calculators/core/usedContext';
import { areaCalculator } from '@/calculators/traverses/area/areaCalculator';
import { AREA_FIELDS } from '@/calculators/traverses/area/areaFields';
import { type KnownArc, listKnownArcs } from '@/calculators/traverses/area/knownArcs';
import type { Calculation } from '@/model/calculation';
import type { Draft } from '@/model/draft';
import { createCopySource } from '@/model/sharedValues';

import { listOriginIds } from '../dependencies/dependencyIndex';
import { readDependencies } from '../dependencies/readDependencies';
import type { ProjectReader } from '../projectReader';
import { readRecords } from '../readRecords';

interface ArcCopy {
  arcs: KnownArc[];
  draft: Draft;
}

/** Gives the straight sides of an Area the arcs of the boundary of `source`, which it then follows. */
export function copyArcs(draft: Draft, source: Calculation, context: ProjectContext): ArcCopy {
  const copy = createCopySource(source, [], true);
  const arcs = listKnownArcs(draft, copy.boundary ? [copy.boundary] : []);
  const curves = new Map(arcs.map((arc) => [arc.rowId, arc]));
  const otherCopies = draft.copySources?.filter(({ calculationId }) => calculationId !== source.id);
  return {
    arcs,
    draft: {
      ...setSideCurves(draft, curves, computeRadiusFactor(areaCalculator, draft, context)),
      copySources: [...(otherCopies ?? []), copy],
    },
  };
}

/** The arcs between the corners of an Area in the results that gave those corners, and the draft that uses them. */
export async function readKnownArcs(
  reader: ProjectReader,
  projectId: string,
  draft: Draft,
): Promise<ArcCopy> {
  const { state, getIndex } = await readDependencies(reader, projectId);
  const corners = [...listLinkedPointIds(AREA_FIELDS, draft)].flatMap(
    (id) => state.points.findById(id) ?? [],
  );
  const relatedIds = corners.flatMap(listOriginIds);
  const { calculationIds: staleIds } = getIndex().getStaleness();
  const calculations = await readRecords(
    [...new Set(relatedIds)].flatMap((id) => (staleIds.has(id) ? [] : { id })),
    reader.getCalculation,
  );
  let result: ArcCopy = { arcs: [], draft };
  for (const source of calculations) {
    const copy = copyArcs(result.draft, source, state.context);
    if (copy.arcs.length > 0) result = { ...copy, arcs: result.arcs.concat(copy.arcs) };
  }
  return result;
}
