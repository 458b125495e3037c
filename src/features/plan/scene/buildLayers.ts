import { getCalculationName, getCalculatorLabel } from '@/calculators/calculationNames';
import type { Job } from '@/core/job';
import { t } from '@/core/message';
import { buildAlignmentPolyline } from '@/domain/alignment/alignmentPolyline';
import { createCentreline } from '@/domain/alignment/centreline';
import { listStations, MAX_STATION_COUNT } from '@/domain/alignment/stations';
import { listFigureShapes } from '@/domain/geometry/planFigure';
import type { Calculation } from '@/model/calculation';
import type { Dataset } from '@/model/dataset';
import { formatRichText, formatValue, getDisplayUnit } from '@/quantities/formatQuantity';
import type { DisplayFormat } from '@/quantities/units';

import { createLayers, type LayerShape, type PlanLayer } from './planLayer';
import { traceSurfaceOutline } from './surfaceOutline';

type DatasetOf<Kind> = Extract<Dataset, { kind: Kind }>;

/** In display units, descending. A mark shows once those of its roundness are far enough apart. */
const CHAINAGE_STEPS = [50_000, 10_000, 5000, 1000, 500, 100, 50, 10];
const MIN_CHAINAGE_MARK_SPACING = 56;
const LINES_PER_STEP = 1000;

/** A stale figure is drawn as a dashed outline, and none of its positions can be picked. */
function createStaleLayers(
  description: Pick<PlanLayer, 'id' | 'name' | 'detail'>,
  shapes: LayerShape[],
): Job<PlanLayer[]> {
  const outlines = shapes.flatMap(({ shape }): LayerShape[] =>
    shape.type === 'path' && !shape.isBorderless
      ? [{ shape: { ...shape, role: 'construction', shade: 0, label: undefined } }]
      : [],
  );
  return createLayers(
    { ...description, detail: t('{detail}, stale', { detail: description.detail }) },
    outlines,
  );
}

export function* buildCalculationLayers(
  calculation: Calculation,
  format: DisplayFormat,
): Job<PlanLayer[]> {
  const { id, status, result } = calculation;
  if (!result) return [];
  const calculatorLabel = getCalculatorLabel(calculation);
  const name = getCalculationName(calculation);
  const shapes = listFigureShapes(result.report);
  if (status !== 'computed') {
    return yield* createStaleLayers(
      { id, name, detail: calculatorLabel },
      shapes.map((shape) => ({ shape })),
    );
  }
  const outputs = new Map(result.report.points.map((point) => [`${point.e} ${point.n}`, point]));
  const layerShapes = shapes.map((shape): LayerShape => {
    if (shape.type !== 'marker') return { shape };
    const { e, n, label } = shape;
    const output = outputs.get(`${e} ${n}`);
    const stationName = output?.name ?? formatRichText(label || name, format);
    const position = { e, n, z: output?.z ?? null };
    return { shape, source: { type: 'station', name: stationName, calculationId: id, position } };
  });
  const colorMap = result.report.sketches.find(
    ({ frame, legend }) =>
      frame.type === 'project' &&
      legend?.some(({ role, shade }) => shade && (role === 'cut' || role === 'fill')),
  );
  return yield* createLayers({ id, name, detail: calculatorLabel, colorMap }, layerShapes);
}

/** One plan layer for each layer of the drawing. */
function* buildLineworkLayers({ id, name, content }: DatasetOf<'linework'>): Job<PlanLayer[]> {
  const shapesByLayer = new Map<string, LayerShape[]>();
  for (const [lineIndex, line] of content.lines.entries()) {
    if (lineIndex % LINES_PER_STEP === 0) yield 0;
    const { vertices, isClosed, layer } = line;
    const shapes = shapesByLayer.get(layer) ?? [];
    shapesByLayer.set(layer, shapes);
    const lineName = line.name || t('Line {lineNumber}', { lineNumber: lineIndex + 1 });
    shapes.push({
      shape: { type: 'path', role: 'known', vertices, isClosed, label: line.name },
      source: { type: 'line', name: lineName, datasetId: id, lineIndex, layerName: layer },
    });
  }
  const layers: PlanLayer[] = [];
  for (const [layer, shapes] of shapesByLayer) {
    const description = {
      id: `${id}/${layer}`,
      name: layer || name,
      detail: t('Linework from {name}', { name }),
    };
    layers.push(...(yield* createLayers(description, shapes)));
  }
  return layers;
}

function listAlignmentShapes(
  { id, name, content }: DatasetOf<'alignment'>,
  format: DisplayFormat,
): LayerShape[] {
  const { length, zones, computePosition } = createCentreline(content);
  const { size } = getDisplayUnit('chainage', format);
  const steps = CHAINAGE_STEPS.filter((step) => length / (step * size) < MAX_STATION_COUNT);
  const interval = Math.min(...steps) * size;
  const stations = listStations({ zones, interval, keyPoints: [] });
  const marks = (stations.ok ? stations.value : []).map(({ distance, chainage }): LayerShape => {
    const { e, n } = computePosition(distance);
    const label = t('Ch {chainage}', {
      chainage: formatValue({ kind: 'chainage', value: chainage }, { ...format, decimals: 0 }),
    });
    const spacing = (steps.find((step) => Math.round(chainage / size) % step === 0) ?? 0) * size;
    return {
      shape: { type: 'marker', role: 'construction', e, n, label },
      minScale: MIN_CHAINAGE_MARK_SPACING / spacing,
    };
  });
  const centreline: LayerShape = {
    shape: { type: 'path', role: 'result', label: name, ...buildAlignmentPolyline(content) },
    source: { type: 'alignment', name, datasetId: id, length },
  };
  return [centreline, ...marks];
}

export function* buildDatasetLayers(
  dataset: Dataset,
  format: DisplayFormat,
  isStale = false,
): Job<PlanLayer[]> {
  const { id, name } = dataset;
  if (dataset.kind === 'linework') return yield* buildLineworkLayers(dataset);
  const createDatasetLayers = isStale ? createStaleLayers : createLayers;
  if (dataset.kind === 'alignment') {
    return yield* createDatasetLayers(
      { id: `${id}/`, name, detail: t('Centreline') },
      listAlignmentShapes(dataset, format),
    );
  }
  const rings = yield* traceSurfaceOutline(dataset.content);
  return yield* createDatasetLayers(
    { id: `${id}/`, name, detail: t('Surface outline') },
    rings.map((ring) => ({ shape: { type: 'path', role: 'construction', label: name, ...ring } })),
  );
}
