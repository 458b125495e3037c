import { dequal } from 'dequal/lite';

import { getRows, setRows } from '@/calculators/core/editDraft';
import { findPlottedPoint } from '@/calculators/core/refreshLinks';
import { solveDesign } from '@/domain/stakeout/design';
import { type Draft, type DraftRow, type PointValue } from '@/model/draft';
import { formatEntry } from '@/quantities/formatEntry';
import { parseEntry } from '@/quantities/parseEntry';

import { readProjectInputs } from '../dependencies/projectInputs';
import type { ProjectReader } from '../projectReader';
import { createTargetReader } from './createTargetReader';

/** In metres. A smaller difference is the rounding of a typed value or of a peg's name. */
const ROUNDING_TOLERANCE = 0.001;

/**
 * Version 1 wrote each staked peg into an as-staked calculation as text. This derives the chainage
 * and offset of those rows again from the peg records, and with `includesDesign` also the design
 * position. Resolves to `draft` itself when no row changes.
 */
export async function refreshPegRows(
  reader: ProjectReader,
  projectId: string,
  draft: Draft,
  includesDesign = false,
): Promise<Draft> {
  const { points, grid } = await readProjectInputs(reader, projectId);
  const readTarget = createTargetReader(reader, points, grid);
  const designsByPointId = new Map(
    (await reader.listRecords(projectId, 'stakedPegs')).map(({ pointId, design }) => [
      pointId,
      design,
    ]),
  );
  const refreshText = (
    text: string,
    kind: 'length' | 'chainage',
    value: number | undefined,
  ): string => {
    const parseResult = parseEntry(text, kind, draft.format);
    return value !== undefined &&
      parseResult.ok &&
      Math.abs(parseResult.value - value) > ROUNDING_TOLERANCE
      ? formatEntry(value, 'length', draft.format)
      : text;
  };
  const refreshRow = async (row: DraftRow): Promise<DraftRow> => {
    const { design, staked } = row.cells as Record<string, PointValue>;
    const point = findPlottedPoint(points, (!staked.isDetached && staked.link?.pointId) || '');
    const link = point && designsByPointId.get(point.id);
    const stakeTarget = link && (await readTarget(link));
    if (!point || !stakeTarget) return row;
    const { target, linePosition } = solveDesign(stakeTarget.design, point);
    const position = includesDesign && !design.link ? target : null;
    const cells = {
      ...row.cells,
      design: {
        ...design,
        e: refreshText(design.e, 'length', position?.e),
        n: refreshText(design.n, 'length', position?.n),
      },
      chainage: refreshText(
        row.cells.chainage as string,
        'chainage',
        linePosition?.station.chainage,
      ),
      offset: refreshText(row.cells.offset as string, 'length', linePosition?.offset),
    };
    return { ...row, cells };
  };
  const rows = await Promise.all(getRows(draft, 'pegs').map(refreshRow));
  return dequal(rows, getRows(draft, 'pegs')) ? draft : setRows(draft, 'pegs', rows);
}
