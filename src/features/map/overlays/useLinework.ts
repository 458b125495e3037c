import { keepPreviousData, useQuery } from '@tanstack/react-query';

import { buildAlignmentPolyline } from '@/domain/alignment/alignmentPolyline';
import { loadProjectGrid } from '@/domain/geodesy/loadProjectGrid';
import type { Polyline } from '@/domain/geometry/polyline';
import { runJob } from '@/domain/job';
import { useStore } from '@/features/data';
import type { Calculation } from '@/model/calculation';
import type { Dataset } from '@/model/dataset';
import type { Georeference } from '@/model/georeference';
import { listFigureShapes } from '@/reports/planFigure';

import { convertLinework, type MapLinework } from './convertLinework';
import { createCollection } from './geoJson';

const NO_LINEWORK: MapLinework = { data: createCollection([]), box: null };

function listLines(dataset: Dataset | null): Polyline[] {
  if (dataset?.kind === 'alignment') return [buildAlignmentPolyline(dataset.content)];
  return dataset?.kind === 'linework' ? dataset.content.lines : [];
}

/** A project's linework and alignments. They are converted once, and MapLibre then tiles them. */
export function useLinework(projectId: string, georeference: Georeference): MapLinework {
  const store = useStore();
  const { data } = useQuery({
    queryKey: ['datasets', projectId, 'mapLinework', georeference],
    async queryFn({ signal }) {
      const summaries = await store.listDatasets(projectId);
      const datasets = await Promise.all(
        summaries.filter(({ kind }) => kind !== 'surface').map(({ id }) => store.getDataset(id)),
      );
      const lines = datasets.flatMap(listLines);
      if (lines.length === 0) return NO_LINEWORK;
      return runJob(convertLinework(lines, await loadProjectGrid(georeference)), { signal });
    },
  });
  return data ?? NO_LINEWORK;
}

function listOutlines(calculation: Calculation | null): Polyline[] {
  const shapes = calculation?.result ? listFigureShapes(calculation.result.report) : [];
  return shapes.flatMap((shape) =>
    shape.type === 'path' && shape.role === 'result' && !shape.isBorderless ? shape : [],
  );
}

/** The outlines of the project's calculations, as they were last computed. */
export function useFigures(projectId: string, georeference: Georeference): MapLinework {
  const store = useStore();
  const { data } = useQuery({
    queryKey: ['calculations', projectId, 'mapFigures', georeference],
    placeholderData: keepPreviousData,
    async queryFn({ signal }) {
      const outlines: Polyline[][] = [];
      for (const { id, status } of await store.listCalculations(projectId)) {
        // The store reports an unreadable record elsewhere.
        if (status === 'computed')
          outlines.push(listOutlines(await store.getCalculation(id).catch(() => null)));
      }
      const lines = outlines.flat();
      if (lines.length === 0) return NO_LINEWORK;
      return runJob(convertLinework(lines, await loadProjectGrid(georeference)), { signal });
    },
  });
  return data ?? NO_LINEWORK;
}
