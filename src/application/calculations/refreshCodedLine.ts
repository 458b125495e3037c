import { dequal } from 'dequal/lite';

import type { CalculatorDefinition } from '@/calculators/core/definition';
import { runJob } from '@/core/job';
import { hasSameTopology, resolveCodedLine } from '@/domain/fieldCodes/codedLineLink';
import type { Calculation } from '@/model/calculation';
import type { Draft } from '@/model/draft';
import { getFollowedId } from '@/model/point';

import { readCodedDrawing } from '../codes/readCodedDrawing';
import { traceCodedLine } from '../geometry/createPickDraft';
import { findCornerOrder, revisePathDraft } from '../geometry/revisePathDraft';
import type { ProjectReader } from '../projectReader';

/**
 * Gives a draft the current corners of its coded line. It keeps its corners and loses the link when the
 * user has retyped one, or when the line is missing. A line through its own outputs counts as missing.
 */
export async function refreshCodedLine(
  reader: ProjectReader,
  { id, projectId, draft }: Pick<Calculation, 'id' | 'projectId' | 'draft'>,
  definition: CalculatorDefinition,
): Promise<{ draft: Draft; isLineMissing?: boolean }> {
  const { codedLine: oldLink, ...unlinkedDraft } = draft;
  if (!oldLink) return { draft };
  const points = await reader.getPoints(projectId);
  const before = traceCodedLine(oldLink, points);
  if (!findCornerOrder(draft, before)) return { draft: unlinkedDraft };
  const { chunks } = await readCodedDrawing(reader, projectId);
  const link = await runJob(resolveCodedLine(chunks, oldLink));
  const isOwnOutput = (pointId: string): boolean =>
    getFollowedId(points.findById(pointId)?.positionOrigin ?? null) === id;
  const missingResult = { draft: unlinkedDraft, isLineMissing: true };
  if (!link || link.pointIds.some(isOwnOutput)) return missingResult;
  if (dequal(link, oldLink)) return { draft };
  const paths = {
    before,
    after: traceCodedLine(link, points),
    keepsIndices: hasSameTopology(oldLink, link),
  };
  const newDraft = revisePathDraft(definition, draft, paths, points);
  return newDraft ? { draft: { ...newDraft, codedLine: link } } : missingResult;
}
