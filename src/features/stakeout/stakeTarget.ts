import { router } from 'expo-router';

import type { StakeDesign } from '@/domain/stakeout/design';
import type { PlottedPoint } from '@/model/point';

/** The stakeout route's parameters. Indices are zero-based. */
export type StakeParameters = {
  pointId?: string;
  fromPointId?: string;
  toPointId?: string;
  datasetId?: string;
  lineIndex?: string;
  vertexIndex?: string;
  segmentIndex?: string;
};

export interface StakeTarget {
  /** The name of the design; a peg on a line adds its chainage and offset. */
  name: string;
  design: StakeDesign;
  /** Set when the target is a project point. */
  designPoint?: PlottedPoint;
  /** The design levels were measured by GNSS, so they need no vertical calibration. */
  hasGnssLevels?: boolean;
}

const NO_PARAMETERS: Record<keyof StakeParameters, undefined> = {
  pointId: undefined,
  fromPointId: undefined,
  toPointId: undefined,
  datasetId: undefined,
  lineIndex: undefined,
  vertexIndex: undefined,
  segmentIndex: undefined,
};

/** Changes the target without adding to the history. No parameters show the chooser. */
export function selectTarget(parameters: StakeParameters): void {
  router.setParams({ ...NO_PARAMETERS, ...parameters });
}
