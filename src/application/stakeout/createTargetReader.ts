import { runJob } from '@/core/job';
import type { ProjectGrid } from '@/domain/geodesy/projectGrid';
import type { StakeLine } from '@/domain/stakeout/stakeLine';
import {
  createGroundStakeLine,
  createLineTarget,
  createPointLine,
  createPointTarget,
  findDatasetLine,
  findVertexTarget,
  getDesignLevelOrigin,
  type LinkedLine,
  type StakeTarget,
} from '@/domain/stakeout/stakeTarget';
import { createSurfaceSampler, type SurfaceSampler } from '@/domain/surface/sampleSurface';
import type { Calculation } from '@/model/calculation';
import type { Dataset } from '@/model/dataset';
import { isPlotted, type PlottedPoint } from '@/model/point';
import type { PointList } from '@/model/pointList';
import { type DesignLink, type LineDesignLink, type LineLink } from '@/model/stakedPeg';
import { skipUnreadable } from '@/storage/errors';

import type { ProjectReader } from '../projectReader';

/** Resolves to null when the design has been deleted or no longer has the linked part. */
export type TargetReader = (link: DesignLink) => Promise<StakeTarget | null>;

function memoizeByKey<Value>(): (key: string, computeValue: () => Value) => Value {
  const values = new Map<string, Value>();
  return (key, computeValue) => {
    if (!values.has(key)) values.set(key, computeValue());
    return values.get(key) as Value;
  };
}

/**
 * Reads each line, surface and calculation once, however many pegs link it. A calculation is read
 * only for the design level of a peg that has been levelled.
 */
export function createTargetReader(
  reader: ProjectReader,
  points: PointList,
  grid: ProjectGrid,
): TargetReader {
  const cacheDataset = memoizeByKey<Promise<Dataset | null>>();
  const cacheCalculation = memoizeByKey<Promise<Calculation | null>>();
  const cacheSampler = memoizeByKey<Promise<SurfaceSampler>>();
  const cacheLine = memoizeByKey<Promise<[LinkedLine, StakeLine] | null>>();

  const readDataset = (id: string): Promise<Dataset | null> =>
    cacheDataset(id, () => skipUnreadable(reader.getDataset(id)));

  function findPoint(id: string): PlottedPoint | null {
    const point = points.findById(id);
    return point && isPlotted(point) ? point : null;
  }

  async function readLinkedLine(link: LineLink): Promise<LinkedLine | null> {
    if (link.kind === 'points') {
      const [start, end] = [link.fromPointId, link.toPointId].map(findPoint);
      return start && end && createPointLine(start, end);
    }
    const dataset = await readDataset(link.datasetId);
    return dataset && findDatasetLine(dataset, link);
  }

  async function readStakeLine({
    line,
    groundFactor,
  }: LineDesignLink): Promise<[LinkedLine, StakeLine] | null> {
    const linkedLine = await readLinkedLine(line);
    if (!linkedLine) return null;
    const stakeLine = createGroundStakeLine(linkedLine, groundFactor, grid);
    return stakeLine && [linkedLine, stakeLine];
  }

  return async (link) => {
    switch (link.kind) {
      case 'point': {
        const point = findPoint(link.pointId);
        if (!point) return null;
        const id = getDesignLevelOrigin(point)?.calculationId;
        const calculation = id
          ? await cacheCalculation(id, () => skipUnreadable(reader.getCalculation(id)))
          : null;
        return createPointTarget(point, calculation);
      }
      case 'vertex': {
        const dataset = await readDataset(link.datasetId);
        return dataset && findVertexTarget(dataset, link);
      }
      case 'line': {
        const lines = await cacheLine(JSON.stringify([link.line, link.groundFactor]), () =>
          readStakeLine(link),
        );
        const catchPointId = link.road?.catchPointId;
        return (
          lines && createLineTarget(...lines, link, catchPointId ? findPoint(catchPointId) : null)
        );
      }
      case 'surface': {
        const dataset = await readDataset(link.datasetId);
        if (dataset?.kind !== 'surface') return null;
        const sampleElevation = await cacheSampler(dataset.id, () =>
          runJob(createSurfaceSampler(dataset.content)),
        );
        return {
          link,
          name: dataset.name,
          design: { kind: 'surface', sampleElevation, depth: link.depth },
        };
      }
    }
  };
}
