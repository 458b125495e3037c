import { router } from 'expo-router';

/** The stakeout route's parameters. Indices are zero-based. */
export type StakeParameters = {
  pointId?: string;
  fromPointId?: string;
  toPointId?: string;
  datasetId?: string;
  lineIndex?: string;
  vertexIndex?: string;
  segmentIndex?: string;
  pegDistance?: string;
  pegSettings?: string;
};

const NO_PARAMETERS: Record<keyof StakeParameters, undefined> = {
  pointId: undefined,
  fromPointId: undefined,
  toPointId: undefined,
  datasetId: undefined,
  lineIndex: undefined,
  vertexIndex: undefined,
  segmentIndex: undefined,
  pegDistance: undefined,
  pegSettings: undefined,
};

/** Changes the target without adding to the history. No parameters show the chooser. */
export function selectTarget(parameters: StakeParameters): void {
  router.setParams({ ...NO_PARAMETERS, ...parameters });
}
