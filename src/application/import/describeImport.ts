import { msg, type RichText, t } from '@/core/message';
import type { Warning } from '@/core/outcome';
import { isSameSystem } from '@/domain/geodesy/change/editGeoreference';
import { getSystemName } from '@/domain/geodesy/systemNames';
import { findLengthUnit } from '@/domain/geodesy/systemUnit';
import { computeDistance } from '@/domain/geometry/plane';
import { type FileContents, type FilePoint } from '@/formats/import/fileContents';
import { isPlotted, type SurveyPoint } from '@/model/point';
import type { Project } from '@/model/project';
import { formatNameList } from '@/quantities/formatText';

import { convertPlanePoint } from './convertPoints';
import { isSystemSet } from './importSettings';
import type { Converter } from './loadConverter';
import type { LayerResolution } from './resolveLayers';
import type { NameResolution } from './resolveNames';

/** Above the error of a published datum shift, and below the effect of a wrong datum or zone. */
const MAX_PAIR_DISAGREEMENT_METRES = 10;
/** Instruments write -999, -9999 and the like for a point with no elevation. */
const PLACEHOLDER_HEIGHT = /^-9{3,}(\.9+)?$/;
/** In metres or feet. A file with another height below this is from a mine or the sea bed. */
const MIN_LAND_HEIGHT = -900;

/** The points whose height stands for none. */
export function listPlaceholderPoints({ points }: FileContents): FilePoint[] {
  const deepPoints = points.filter(({ height }) => height !== null && height < MIN_LAND_HEIGHT);
  return deepPoints.every(({ height }) => PLACEHOLDER_HEIGHT.test(String(height)))
    ? deepPoints
    : [];
}

/** Compares the first point that has both grid coordinates and a latitude and longitude. */
function checkCoordinatePairs({ points }: FileContents, converter: Converter): Warning[] {
  const source = points.find((point) => point.e !== null && point.latitude !== null);
  if (!source || converter.settings.isGeographic) return [];
  const { e, n, latitude, longitude } = source;
  if (e === null || n === null || latitude === null || longitude === null) return [];
  const statedPosition = convertPlanePoint(converter, { e, n });
  const projectedPosition = converter.grid.convertToGrid({ latitude, longitude });
  const distance =
    statedPosition && projectedPosition ? computeDistance(statedPosition, projectedPosition) : 0;
  if (distance <= MAX_PAIR_DISAGREEMENT_METRES) return [];
  const message: RichText = msg(
    "The file's grid coordinates are {distance} from its own latitude and longitude. Check the unit and the coordinate system",
    { distance: { kind: 'length', value: distance } },
  );
  return [{ code: 'pairsDisagree', message }];
}

export function listWarnings(
  contents: FileContents,
  points: readonly SurveyPoint[],
  converter: Converter,
  project: Project,
): Warning[] {
  const { settings, grid } = converter;
  const warnings = checkCoordinatePairs(contents, converter);
  const listNames = (items: readonly { name: string }[]): string =>
    formatNameList(items.map(({ name }) => name));
  const unplottedPoints = points.filter((point) => !isPlotted(point));
  if (grid.needsCalibration && (settings.isGeographic || converter.convertGrid)) {
    const message = t(
      'These positions have no coordinates on {name} until the site is calibrated',
      { name: grid.name },
    );
    warnings.push({ code: 'needsCalibration', message });
  } else if (unplottedPoints.length > 0) {
    const message = t(
      'Outside the area of {name}, so only latitude and longitude are kept: {names}',
      { name: grid.name, names: listNames(unplottedPoints) },
    );
    warnings.push({ code: 'unplotted', message });
  }
  const isDrawingUnit =
    contents.format === 'DXF' && contents.metresPerUnit === settings.metresPerUnit;
  if (isDrawingUnit && findLengthUnit(settings.metresPerUnit) !== project.units.lengthUnit) {
    const message = t(
      "The drawing's unit is not the project's. CAD templates often state the wrong unit, so check the coordinates below",
    );
    warnings.push({ code: 'drawingUnit', message });
  }
  if (converter.convertGrid) {
    const message = t(
      'Converted from {systemName} to {name}. Check a known point before setting out',
      { systemName: getSystemName(settings.system), name: grid.name },
    );
    warnings.push({ code: 'converted', message });
  }
  return warnings;
}

export function listNotes(
  contents: FileContents,
  {
    names,
    layers,
    converter,
  }: { names: NameResolution; layers: LayerResolution; converter: Converter },
  project: Project,
): RichText[] {
  const { unnamedCount, shortenedCount, unlevelledNames } = names;
  const { georeference, grid, settings } = converter;
  const isSystemInitialized =
    !isSystemSet(project.georeference.system) && isSystemSet(georeference.system);
  const isForeignLocal =
    settings.system.kind === 'local' && !isSameSystem(settings.system, georeference.system);
  const placeholders = listPlaceholderPoints(contents);
  return [
    placeholders.length > 0 &&
      msg('An elevation of {height} is read as none: {names}', {
        height: String(placeholders[0].height),
        names: formatNameList(placeholders.map(({ name }) => name)),
      }),
    isSystemInitialized && t("The project's coordinate system becomes {name}", { name: grid.name }),
    isForeignLocal && t('The file is on a local grid, so its numbers are kept as they are'),
    settings.metresPerHeightUnit !== settings.metresPerUnit &&
      t('Elevations are read in the unit that their header states'),
    settings.hasHeights &&
      settings.heightReference === 'ellipsoid' &&
      t('Ellipsoidal heights are converted to elevations ({heightDatumName})', {
        heightDatumName: grid.getHeightDatumName('ellipsoid'),
      }),
    unnamedCount > 0 &&
      t(
        'Names from P1 on are given to {count, plural, one {# unnamed point} other {# unnamed points}}',
        { count: unnamedCount },
      ),
    shortenedCount > 0 &&
      t('The long name or code of {count, plural, one {# point} other {# points}} is cut short', {
        count: shortenedCount,
      }),
    unlevelledNames.length > 0 &&
      msg('Moved to another location, so the old elevation is removed: {names}', {
        names: formatNameList(unlevelledNames),
      }),
    layers.unchangedNames.length > 0 &&
      msg('Already in the project, unchanged, and not added again: {names}', {
        names: formatNameList(layers.unchangedNames),
      }),
    ...contents.notes,
  ].filter((note) => note !== false);
}
