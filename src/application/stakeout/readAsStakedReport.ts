import { completeReport } from '@/calculators/core/computeCalculation';
import {
  type AssessedPeg,
  buildPegReport,
  listPegWarnings,
} from '@/calculators/stakeout/pegReport';
import { type JobOptions, runJob } from '@/core/job';
import { mapInSlices } from '@/core/slices';
import { loadProjectGrid } from '@/domain/geodesy/loadProjectGrid';
import type { StakeTarget } from '@/domain/stakeout/stakeTarget';
import type { Report } from '@/model/report';
import type { StakedPeg } from '@/model/stakedPeg';

import { readFieldBook } from '../fieldBook/readFieldBook';
import type { ProjectReader } from '../projectReader';
import { readProject } from '../readRecords';
import { comparePeg } from './comparePeg';
import { createTargetReader } from './createTargetReader';

export interface AsStakedReport {
  /** One for each record, in order of staking. */
  pegs: AssessedPeg[];
  report: Report;
}

/** Compares every staked peg with its design as both are now. */
export async function readAsStakedReport(
  reader: ProjectReader,
  projectId: string,
  jobOptions?: JobOptions,
): Promise<AsStakedReport> {
  const { georeference, units } = await readProject(reader, projectId);
  const points = await reader.getPoints(projectId);
  const grid = await loadProjectGrid(georeference);
  const book = await readFieldBook(reader, projectId);
  const readTarget = createTargetReader(reader, points, grid);
  const entries: [StakedPeg, StakeTarget | null][] = [];
  for (const peg of await reader.listRecords(projectId, 'stakedPegs')) {
    entries.push([peg, await readTarget(peg.design)]);
  }
  const job = mapInSlices(entries, ([peg, target]) => {
    const point = peg.isSuperseded ? undefined : points.findById(peg.pointId);
    return comparePeg(peg, { target, point, grid, book, units });
  });
  const pegs = await runJob(job, jobOptions);
  return { pegs, report: completeReport(buildPegReport(pegs), listPegWarnings(pegs)) };
}
