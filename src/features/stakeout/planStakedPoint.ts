import {
  appendStakedPeg,
  canAppendPeg,
  createAsStakedReport,
  type StakedPeg,
} from '@/calculators/stakeout/appendStakedPeg';
import { asStakedCalculator } from '@/calculators/stakeout/asStaked';
import { getStakedName, STAKED_POINT_CODE } from '@/domain/stakeout/pointOrder';
import { planObservedPoint } from '@/features/measurement/observedPoint';
import type { Calculation, CalculationSummary } from '@/model/calculation';
import type { ChangeSet } from '@/model/changeSet';
import type { GnssObservation } from '@/model/observation';
import { createSnapshot, isPlotted } from '@/model/point';
import { findSuffixedName } from '@/model/pointNames';
import type { Project } from '@/model/project';
import type { EntryFormat } from '@/quantities/units';
import type { Store } from '@/storage/store';

export function isAsStakedReport({ type }: CalculationSummary): boolean {
  return type === asStakedCalculator.type;
}

/** The most recently changed report if it can take another peg, otherwise a new one. */
async function selectReport(
  store: Store,
  project: Project,
  format: EntryFormat,
): Promise<Calculation> {
  const tolerance = project.capture.stakeTolerance;
  const summaries = (await store.listCalculations(project.id)).filter(isAsStakedReport);
  // An unreadable report must not stop the staking.
  const latest = summaries[0] && (await store.getCalculation(summaries[0].id).catch(() => null));
  if (latest && canAppendPeg(latest, tolerance)) return latest;
  const title = `As staked ${summaries.length + 1}`;
  return createAsStakedReport(
    { projectId: project.id, title, createdAt: Date.now() },
    tolerance,
    format,
  );
}

interface StakedPointRequest {
  project: Project;
  format: EntryFormat;
  observation: GnssObservation;
  peg: Omit<StakedPeg, 'staked'>;
}

/** The changes that store a staked point with its row of the report. It runs inside the write. */
export async function planStakedPoint(
  store: Store,
  { project, format, observation, peg }: StakedPointRequest,
): Promise<ChangeSet> {
  const points = await store.getPoints(project.id);
  const name = findSuffixedName(
    getStakedName(peg.design.name),
    (candidate) => points.findByName(candidate) !== undefined,
  );
  const { point, changes } = await planObservedPoint(store, project.id, observation, {
    name,
    code: STAKED_POINT_CODE,
  });
  if (!isPlotted(point)) return changes;
  const report = await selectReport(store, project, format);
  const stakedPeg = { ...peg, staked: createSnapshot(point) };
  return {
    ...changes,
    calculations: { put: [appendStakedPeg(report, stakedPeg, point.createdAt)] },
  };
}
