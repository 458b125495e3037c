import { keepPreviousData, useQuery } from '@tanstack/react-query';
import type { Feature, FeatureCollection } from 'geojson';
import { useMemo } from 'react';

import type { Staleness } from '@/application/dependencies/staleness';
import { readCalculationsWithResults } from '@/application/readRecords';
import { runJob } from '@/core/job';
import { loadProjectGrid } from '@/domain/geodesy/loadProjectGrid';
import { listFigureShapes } from '@/domain/geometry/planFigure';
import { useStore } from '@/features/data';
import type { Calculation } from '@/model/calculation';
import type { Polyline } from '@/model/geometry';
import type { Georeference } from '@/model/georeference';

import { convertLinework } from './convertLinework';
import { createCollection } from './geoJson';

interface Figure {
  calculationId: string;
  features: Feature[];
}

function listOutlines(calculation: Calculation): Polyline[] {
  const shapes = calculation.result ? listFigureShapes(calculation.result.report) : [];
  return shapes.flatMap((shape) =>
    shape.type === 'path' && shape.role === 'result' && !shape.isBorderless ? shape : [],
  );
}

async function convertFigures(
  calculations: Calculation[],
  georeference: Georeference,
  signal: AbortSignal,
): Promise<Figure[]> {
  const figures: Figure[] = [];
  for (const calculation of calculations) {
    const outlines = calculation.status === 'computed' ? listOutlines(calculation) : [];
    if (outlines.length === 0) continue;
    const grid = await loadProjectGrid(georeference);
    const { data } = await runJob(convertLinework(outlines, grid), { signal });
    figures.push({ calculationId: calculation.id, features: data.features });
  }
  return figures;
}

/** The outlines of the project's calculations that are computed and not stale. */
export function useFigures(
  projectId: string,
  georeference: Georeference,
  staleness: Staleness | undefined,
): FeatureCollection {
  const store = useStore();
  const { data: figures } = useQuery({
    queryKey: ['calculations', projectId, 'mapFigures', georeference],
    placeholderData: keepPreviousData,
    queryFn: async ({ signal }) =>
      convertFigures(await readCalculationsWithResults(store, projectId), georeference, signal),
  });
  return useMemo(() => {
    const currentFigures =
      staleness &&
      figures?.filter(({ calculationId }) => !staleness.calculationIds.has(calculationId));
    return createCollection(currentFigures?.flatMap(({ features }) => features) ?? []);
  }, [figures, staleness]);
}
