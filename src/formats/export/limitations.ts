import { type Label, msg } from '@/core/message';
import { createFailure, createSuccess, type Outcome, type Warning } from '@/core/outcome';
import { isPlotted } from '@/model/point';
import { describeNameList } from '@/quantities/formatText';

import type { ExportContents, ExportFigure, ExportPoint } from './exportRequest';
import { hasPartialElevations } from './figureLines';
import { NON_XML_PATTERN } from './writeXml';

/** One warning that starts with the names of `subjects`, or none when there are no subjects. */
export function describeLimitation(
  code: string,
  text: Label,
  subjects: readonly { name: Label }[],
): Warning[] {
  if (subjects.length === 0) return [];
  return [
    {
      code,
      message: msg('{names}: {text}.', {
        names: describeNameList(subjects.map(({ name }) => name)),
        text,
      }),
    },
  ];
}

function describeUnplottedPoints(points: readonly ExportPoint[]): Warning[] {
  const unplottedPoints = points.filter((point) => !isPlotted(point));
  return describeLimitation(
    'noGridPosition',
    msg('no easting and northing, so left out'),
    unplottedPoints,
  );
}

export function describeProfiles(figures: readonly ExportFigure[]): Warning[] {
  return describeLimitation(
    'planOnly',
    msg('centreline in plan only. LandXML holds its levels'),
    figures.filter(({ alignment }) => alignment && alignment.profile.length > 0),
  );
}

/** What a GIS format, which has only straight lines, loses of `figures`. */
export function describeFlattenedFigures(figures: readonly ExportFigure[]): Warning[] {
  return [
    ...describeLimitation(
      'partialElevations',
      msg('lines that lack some elevations are written in 2D'),
      figures.filter(({ lines }) => lines.some(hasPartialElevations)),
    ),
    ...describeProfiles(figures),
  ];
}

export function listPointsWithText(points: readonly ExportPoint[], pattern: RegExp): ExportPoint[] {
  return points.filter(
    ({ name, code }) => name.search(pattern) >= 0 || (code ?? '').search(pattern) >= 0,
  );
}

export function describeControlCharacters({ points, figures }: ExportContents): Warning[] {
  return describeLimitation('controlCharacters', msg('unprintable characters become spaces'), [
    ...listPointsWithText(points, NON_XML_PATTERN),
    ...figures.filter(({ name }) => name.search(NON_XML_PATTERN) >= 0),
  ]);
}

/** Undefined when there are none, so that the attribute or property is omitted. */
export function joinWarnings({ warnings }: { warnings?: string[] }): string | undefined {
  return warnings?.join(' | ') || undefined;
}

/** The outcome of a format that holds grid coordinates. */
export function createGridOutcome<Content>(
  { points, figures }: ExportContents,
  content: Content,
  limitations: Warning[],
): Outcome<Content> {
  if (figures.length === 0 && !points.some(isPlotted)) {
    return createFailure(
      'noGridPosition',
      [],
      msg(
        'No point has an easting and northing yet. Calibrate the site, or export CSV, KML, GeoJSON or GPX.',
      ),
    );
  }
  return createSuccess(content, [...describeUnplottedPoints(points), ...limitations]);
}

/** What any plain list of points loses. */
export function describePointListLimits(points: readonly ExportPoint[]): Warning[] {
  return [
    ...describeLimitation(
      'noElevation',
      msg('no elevation. Some software reads the empty field as zero'),
      points.filter((point) => isPlotted(point) && point.z === null),
    ),
    ...describeLimitation(
      'lostWarnings',
      msg('computed with a warning or failed check, which this format cannot carry'),
      points.filter(({ warnings }) => warnings?.length),
    ),
  ];
}
