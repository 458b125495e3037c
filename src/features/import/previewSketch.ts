import type { Job } from '@/core/job';
import { sampleItems } from '@/core/lists';
import { msg, t } from '@/core/message';
import { buildAlignmentPolyline } from '@/domain/alignment/alignmentPolyline';
import { traceSurfaceOutline } from '@/domain/surface/outline';
import type { Dataset } from '@/model/dataset';
import type { Polyline } from '@/model/geometry';
import { isPlotted, type SurveyPoint } from '@/model/point';
import type { PathShape, Shape, ShapeRole, Sketch } from '@/model/sketch';

const MAX_MARKER_COUNT = 80;
const MAX_LABELLED_MARKER_COUNT = 30;
const MAX_PATH_COUNT = 300;
const MAX_PATH_VERTEX_COUNT = 300;

function createPath({ vertices, isClosed }: Polyline, role: ShapeRole): PathShape {
  const shownVertices =
    vertices.length > MAX_PATH_VERTEX_COUNT
      ? sampleItems(vertices, MAX_PATH_VERTEX_COUNT).map(({ e, n }) => ({ e, n }))
      : vertices;
  return { type: 'path', role, vertices: shownVertices, isClosed };
}

/** Enough of the file to recognise its shape: a swap of the axes shows as a mirror image. */
export function* buildPreviewSketch(
  allPoints: readonly SurveyPoint[],
  datasets: readonly Dataset[] = [],
): Job<Sketch | null> {
  const points = allPoints.filter(isPlotted);
  const hasLabels = points.length <= MAX_LABELLED_MARKER_COUNT;
  let isSampled = points.length > MAX_MARKER_COUNT;
  const shapes = sampleItems(points, MAX_MARKER_COUNT).map(({ e, n, name }): Shape => ({
    type: 'marker',
    role: 'result',
    e,
    n,
    label: hasLabels ? name : undefined,
  }));
  for (const dataset of sampleItems(datasets, MAX_PATH_COUNT)) {
    if (dataset.kind === 'alignment') {
      shapes.push(createPath(buildAlignmentPolyline(dataset.content), 'result'));
      continue;
    }
    const isLinework = dataset.kind === 'linework';
    const lines = isLinework ? dataset.content.lines : yield* traceSurfaceOutline(dataset.content);
    if (isLinework) {
      const { instances = [], texts = [] } = dataset.content;
      isSampled ||= instances.length > MAX_MARKER_COUNT || texts.length > 0;
      for (const { e, n } of sampleItems(instances, MAX_MARKER_COUNT)) {
        shapes.push({ type: 'marker', role: 'known', e, n });
      }
    }
    isSampled ||= lines.length > MAX_PATH_COUNT;
    for (const line of sampleItems(lines, MAX_PATH_COUNT)) {
      shapes.push(createPath(line, isLinework ? 'known' : 'construction'));
    }
  }
  if (shapes.length === 0) return null;
  const caption = isSampled ? t('A sample of the file is drawn') : undefined;
  return { title: msg('Plan of the file'), frame: { type: 'project' }, shapes, caption };
}
