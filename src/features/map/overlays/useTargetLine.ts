import type { FeatureCollection } from 'geojson';
import { useEffect, useState } from 'react';

import { runJob } from '@/core/job';
import { buildAlignmentPolyline } from '@/domain/alignment/alignmentPolyline';
import type { ProjectGrid } from '@/domain/geodesy/projectGrid';
import type { Alignment } from '@/model/datasets/alignment';
import type { Polyline } from '@/model/geometry';

import { convertLinework } from './convertLinework';
import { createCollection } from './geoJson';

export type TargetLine = Polyline | Alignment;

const NO_FEATURES = createCollection([]);

/** The features of the line that is being staked; none until it has been converted. */
export function useTargetLine(
  line: TargetLine | undefined,
  grid: ProjectGrid | null | undefined,
): FeatureCollection {
  const [converted, setConverted] = useState<{ line: TargetLine; data: FeatureCollection }>();
  useEffect(() => {
    if (!line || !grid) return undefined;
    const controller = new AbortController();
    const polyline = 'elements' in line ? buildAlignmentPolyline(line) : line;
    runJob(convertLinework([polyline], grid), { signal: controller.signal }).then(
      ({ data }) => setConverted({ line, data }),
      (error: unknown) => {
        if (!controller.signal.aborted) throw error;
      },
    );
    return () => controller.abort();
  }, [line, grid]);
  return converted && converted.line === line ? converted.data : NO_FEATURES;
}
