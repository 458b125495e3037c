import { listLinkedPointIds } from '@/calculators/core/refreshLinks';
import { AREA_FIELDS } from '@/calculators/traverses/area/areaFields';
import {
  applyKnownArcs,
  type KnownArc,
  listKnownArcs,
} from '@/calculators/traverses/area/knownArcs';
import type { Draft } from '@/model/draft';

import { listOriginIds } from '../dependencies/dependencyIndex';
import { readDependencies } from '../dependencies/readDependencies';
import type { ProjectReader } from '../projectReader';
import { readRecords } from '../readRecords';

/** The arcs between the corners of an Area in the results that gave those corners, and the draft that uses them. */
export async function readKnownArcs(
  reader: ProjectReader,
  projectId: string,
  draft: Draft,
): Promise<{ arcs: KnownArc[]; draft: Draft }> {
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
  const lines = calculations.flatMap(({ result }) => result?.geometry?.lines ?? []);
  const arcs = listKnownArcs(
    draft,
    lines.filter(({ kind }) => kind === 'boundary'),
  );
  return { arcs, draft: applyKnownArcs(draft, arcs, state.context) };
}
