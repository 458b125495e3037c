import type { Job } from '@/core/job';
import { includeIf } from '@/core/lists';
import { mapInSlices } from '@/core/slices';
import { type CodedLine, isCodedLine } from '@/domain/fieldCodes/codedDrawing';
import { type Figure, isCodedFigure } from '@/model/figure';
import { type LineKind, type Station } from '@/model/geometry';
import { createPoint, isPlotted, type PointAttribute, type SurveyPoint } from '@/model/point';
import type { PointList } from '@/model/pointList';
import type { Report } from '@/model/report';
import type { Units } from '@/quantities/units';

import { formatAsciiText } from '../csv/asciiText';
import {
  type ExportContents,
  type ExportFigure,
  type ExportLine,
  type ExportPoint,
} from './exportRequest';
import { hasPartialElevations } from './figureLines';
import { createNameRegistry } from './nameRegistry';

export interface ContentsSelection {
  points: readonly SurveyPoint[];
  /** Exported or not. */
  projectPoints: Pick<PointList, 'findById' | 'findByName'>;
  figures: readonly Figure[];
  /** The calculation whose output points are exported like stored points, and when it was computed. */
  outputSource: { id: string; time: number } | null;
  /** By calculation id, for the warnings of each figure and of the stored points that follow it. */
  reports: ReadonlyMap<string, Report>;
  units: Units;
  hasSights?: boolean;
  /** Applies to computed surfaces only. */
  trimsContours?: boolean;
}

type Mark = Pick<Station, 'name' | 'code' | 'e' | 'n' | 'z'>;

/** Added to the name of a calculation to give the layer of its other lines. */
const LAYER_SUFFIXES: Partial<Record<LineKind, string>> = {
  reference: '-KNOWN',
  division: '-CUT',
  sight: '-SIGHT',
};

function listWarnings(report: Report, units: Units): string[] {
  return [
    ...report.checks.flatMap(({ label, isPassed, detail }) =>
      isPassed ? [] : `${formatAsciiText(label, units)} FAILS: ${formatAsciiText(detail, units)}`,
    ),
    ...report.warnings.map(({ message }) => formatAsciiText(message, units)),
  ];
}

/** A mark that is typed twice in one calculation is exported once. */
function convertMarks(marks: readonly Mark[], time: number, warnings?: string[]): ExportPoint[] {
  const reserveName = createNameRegistry();
  const distinctMarks = new Map(marks.map((mark) => [`${mark.e} ${mark.n} ${mark.name}`, mark]));
  return [...distinctMarks].map(([id, { name, code, e, n, z }]) => {
    const identity = { id, projectId: '', name: reserveName(name), createdAt: time };
    return { ...createPoint({ ...identity, code, e, n, z, source: 'computed' }), warnings };
  });
}

/**
 * The stations that are not yet in the file. A project point is written once, as it is stored, and
 * joins `writtenIds`. No other station takes its name.
 */
function listMarks(
  figure: Figure,
  { projectPoints, outputSource }: ContentsSelection,
  writtenIds: Set<string>,
): Mark[] {
  return figure.geometry.stations.flatMap((station, index): Mark | Mark[] => {
    if (station.outputKey !== null && figure.id === outputSource?.id) return [];
    if (station.pointId === null) {
      const name = station.name || `${figure.name}-${index + 1}`;
      return {
        ...station,
        name: projectPoints.findByName(name) ? `${name} (${figure.name})` : name,
      };
    }
    const point = projectPoints.findById(station.pointId);
    if (!point || !isPlotted(point) || writtenIds.has(point.id)) return [];
    writtenIds.add(point.id);
    return point;
  });
}

/** The description of its code, and each attribute of that code from the first point that has it. */
function listCodedLineAttributes({ fieldCode, path }: CodedLine): PointAttribute[] {
  const attributes = includeIf<PointAttribute>(fieldCode.description !== '', [
    'feature',
    fieldCode.description,
  ]);
  for (const { name } of fieldCode.attributes) {
    for (const { node } of path?.vertices ?? []) {
      const attribute = node.point.attributes?.find(([key]) => key === name);
      if (attribute && attributes.push(attribute)) break;
    }
  }
  return attributes;
}

function listLines({ geometry, alignment }: Figure, name: string, hasSights = false): ExportLine[] {
  const reserveName = createNameRegistry();
  return geometry.lines.flatMap((line) => {
    const { kind, isClosed } = line;
    if ((kind === 'sight' && !hasSights) || (kind === 'centreline' && alignment)) return [];
    const layer = line.layer ?? name + (LAYER_SUFFIXES[kind] ?? '');
    // No format holds heights on only some vertices.
    const vertices =
      hasPartialElevations(line) && kind !== 'feature'
        ? line.vertices.map(({ z, ...vertex }) => vertex)
        : line.vertices;
    const attributes = isCodedLine(line) ? listCodedLineAttributes(line) : undefined;
    return { name: line.name ?? reserveName(layer), layer, vertices, isClosed, attributes };
  });
}

export function* collectContents(selection: ContentsSelection): Job<ExportContents> {
  const { outputSource, reports, units } = selection;
  const warningsById = new Map(
    [...reports].map(([id, report]) => [id, listWarnings(report, units)]),
  );
  const outputs = outputSource
    ? convertMarks(
        reports.get(outputSource.id)?.points ?? [],
        outputSource.time,
        warningsById.get(outputSource.id),
      )
    : [];
  const hasStations = selection.figures.some(({ calculationType }) => calculationType !== null);
  const writtenIds = new Set<string>();
  const points = yield* mapInSlices([...selection.points, ...outputs], (point): ExportPoint => {
    const { id, positionOrigin, levelOrigin } = point;
    if (hasStations) writtenIds.add(id);
    if (!positionOrigin && !levelOrigin) return point;
    const originIds = new Set([positionOrigin?.calculationId, levelOrigin?.calculationId]);
    return {
      ...point,
      warnings: [...originIds].flatMap((originId) => warningsById.get(originId ?? '') ?? []),
    };
  });

  const reserveName = createNameRegistry();
  const figures = selection.figures.map((figure): ExportFigure => {
    const { id, time, linework, alignment, surface } = figure;
    const name = reserveName(figure.name);
    const warnings = warningsById.get(id) ?? [];
    return {
      name,
      warnings,
      lines: (linework?.lines ?? listLines(figure, name, selection.hasSights)).filter(
        ({ vertices }) => vertices.length > 1,
      ),
      trimsContours: Boolean(selection.trimsContours) && figure.calculationType !== null,
      drawing: linework ?? undefined,
      ...(isCodedFigure(figure) && {
        codedFeatures: { ...figure.geometry, layers: figure.layers },
      }),
      stations: linework
        ? []
        : convertMarks(listMarks(figure, selection, writtenIds), time, warnings),
      alignment,
      surface,
    };
  });
  return { points, figures };
}
