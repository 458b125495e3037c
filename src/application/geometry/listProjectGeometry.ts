import { requireValue } from '@/core/outcome';
import { createCheckpoint } from '@/core/progress';
import { type Figure, type FigurePart, type FigureSummary } from '@/model/figure';
import { type Bounds, type PlanePoint } from '@/model/geometry';
import type { PointStyle } from '@/model/layer';
import type { SurveyPoint } from '@/model/point';
import type { PointList } from '@/model/pointList';
import { DEFAULT_PROJECT_VIEW } from '@/model/projectView';

import { readStaleness } from '../dependencies/readDependencies';
import { readProject } from '../readRecords';
import { readCalculationFigures } from './calculationFigures';
import { readCodedFigures } from './codedFigures';
import { readDatasetFigures } from './datasetFigures';
import { type FigureSource, type GeometryReader, type PartReference } from './figureSource';
import { readNetworkFigures } from './networkFigures';

export interface ViewContents {
  parts: FigurePart[];
  /** Some small lines or figures in view are left out. */
  isThinned: boolean;
  /** Roughly where those are. */
  omittedPositions: PlanePoint[];
}

/** Everything that a project has on the ground. The map, the PDF and the exports all read it. */
export interface ProjectGeometry {
  points: PointList;
  stalePointIds: ReadonlySet<string>;
  getPointStyle(point: SurveyPoint): PointStyle;
  figures: readonly FigureSummary[];
  /** The whole of one of `figures`. */
  readFigure(figure: FigureSummary): Promise<Figure>;
  /** The visible layers within `view`, largest first, up to about `maxVertexCount` vertices. */
  readView(view: Bounds, maxVertexCount: number, maxPositionCount?: number): Promise<ViewContents>;
}

/** The first depth that is left out. Whole depths thin a drawing evenly, and do not cut it off. */
function findEndDepth(references: PartReference[], maxVertexCount: number): number {
  const vertexCounts: number[] = [];
  for (const { depth, vertexCount } of references)
    vertexCounts[depth] = (vertexCounts[depth] ?? 0) + vertexCount;
  let total = 0;
  const endDepth = vertexCounts.findIndex((vertexCount) => {
    const isFirst = total === 0;
    total += vertexCount;
    return total > maxVertexCount && !isFirst;
  });
  return endDepth < 0 ? Infinity : endDepth;
}

/** Decodes no draft, report, geometry or dataset. */
export async function listProjectGeometry(
  reader: GeometryReader,
  projectId: string,
): Promise<ProjectGeometry> {
  const project = await readProject(reader, projectId);
  const { view = DEFAULT_PROJECT_VIEW } = project;
  const codedFigures = await readCodedFigures(reader, project, view.layerOverrides);
  const staleness = await readStaleness(reader, projectId);
  const sources: FigureSource[] = [
    await readCalculationFigures(reader, projectId, staleness, view.layerOverrides),
    await readDatasetFigures(reader, projectId, staleness, view.layerOverrides),
    codedFigures,
    await readNetworkFigures(reader, projectId, staleness, view.layerOverrides),
  ];
  return {
    points: await reader.getPoints(projectId),
    stalePointIds: staleness.pointIds,
    getPointStyle: codedFigures.getPointStyle,
    ...combineFigureSources(sources),
  };
}

export function combineFigureSources(
  sources: readonly FigureSource[],
): Pick<ProjectGeometry, 'figures' | 'readFigure' | 'readView'> {
  return {
    figures: new Array<FigureSummary>().concat(...sources.map(({ figures }) => figures)),
    readFigure(figure) {
      const source = sources.find(({ figures }) => figures.includes(figure));
      return requireValue(source, `Source of figure ${figure.id}`).readFigure(figure);
    },
    async readView(bounds, maxVertexCount, maxPositionCount = 0) {
      const references = sources.flatMap((source) => source.listParts(bounds));
      const endDepth = findEndDepth(references, maxVertexCount);
      const passCheckpoint = createCheckpoint();
      const parts: FigurePart[] = [];
      for (const reference of references.filter(({ depth }) => depth < endDepth)) {
        const part = await reference.readPart();
        if (part) parts.push(part);
        await passCheckpoint();
      }
      const omitted = references.filter(({ depth }) => depth >= endDepth);
      const countPerPart = Math.ceil(maxPositionCount / omitted.length);
      const omittedPositions = omitted
        .slice(0, maxPositionCount)
        .flatMap((reference) => reference.listPositions?.(countPerPart) ?? []);
      return { parts, isThinned: omitted.length > 0, omittedPositions };
    },
  };
}
