import { completeJob } from '@/core/job';
import type { Calculation } from '@/model/calculation';
import type { DraftRow, PointSnapshot } from '@/model/draft';
import type { SpatialPoint } from '@/model/geometry';
import { createId } from '@/model/id';
import { DEFAULT_TOLERANCES } from '@/model/project';
import { formatEntry } from '@/quantities/formatEntry';
import { parseEntry } from '@/quantities/parseEntry';
import type { EntryFormat } from '@/quantities/units';

import { computeCalculation } from '../core/computeCalculation';
import { createDraft, createLinkedPoint, createRow, isBlankRow } from '../core/draft';
import { getRows, setRows } from '../core/editDraft';
import { AS_STAKED_FIELDS, asStakedCalculator } from './asStaked';

export interface StakedPeg {
  /** A project point stays linked; any other target is stored as its coordinates. */
  design: PointSnapshot | (SpatialPoint & { name: string });
  staked: PointSnapshot;
  chainage: number | null;
  offset: number | null;
  comparesLevel: boolean;
  /** A shot on a surface has a design level but no design position. */
  isLevelOnly: boolean;
}

/** The report reads neither the closure tolerances nor the scale factor. */
const UNUSED_CONTEXT = { tolerances: DEFAULT_TOLERANCES, getCombinedFactor: () => null };

function listPegRows({ draft }: Calculation): DraftRow[] {
  return getRows(draft, 'pegs').filter((row) => !isBlankRow(AS_STAKED_FIELDS.pegs, row));
}

export function createAsStakedReport(
  values: Pick<Calculation, 'projectId' | 'title' | 'createdAt'>,
  tolerance: number,
  format: EntryFormat,
): Calculation {
  return {
    ...values,
    id: createId(),
    type: asStakedCalculator.type,
    status: 'draft',
    updatedAt: values.createdAt,
    inputVersion: asStakedCalculator.inputVersion,
    draft: createDraft(AS_STAKED_FIELDS, format, {
      tolerance: formatEntry(tolerance, 'length', format),
    }),
    result: null,
  };
}

/** A report has one tolerance, so a peg staked to another starts a new report. */
export function canAppendPeg(report: Calculation, tolerance: number): boolean {
  const { values, format } = report.draft;
  const parseResult = parseEntry(values.tolerance as string, 'length', format);
  const hasSameTolerance = parseResult.ok && Math.abs(parseResult.value - tolerance) < 1e-6;
  return hasSameTolerance && listPegRows(report).length < AS_STAKED_FIELDS.pegs.maxRows;
}

function createPegRow(peg: StakedPeg, format: EntryFormat): DraftRow {
  const { design } = peg;
  const [e, n, z, chainage, offset] = [design.e, design.n, design.z, peg.chainage, peg.offset].map(
    (value) => (value === null ? '' : formatEntry(value, 'length', format)),
  );
  const row = createRow(AS_STAKED_FIELDS.pegs, {
    design: { name: design.name, e, n, z },
    chainage,
    offset,
    comparesLevel: peg.comparesLevel,
    isLevelOnly: peg.isLevelOnly,
  });
  if ('pointId' in design) row.cells.design = createLinkedPoint(design, format);
  row.cells.staked = createLinkedPoint(peg.staked, format);
  return row;
}

/** Adds a row and recomputes. If the user has left another row invalid, the row is still kept. */
export function appendStakedPeg(report: Calculation, peg: StakedPeg, time: number): Calculation {
  const rows = [...listPegRows(report), createPegRow(peg, report.draft.format)];
  const draft = setRows(report.draft, 'pegs', rows);
  const computation = completeJob(computeCalculation(asStakedCalculator, draft, UNUSED_CONTEXT));
  const changed = { ...report, draft, updatedAt: time };
  if (computation.ok) return { ...changed, status: 'computed', result: computation.result };
  return { ...changed, status: report.result ? 'stale' : 'draft' };
}
