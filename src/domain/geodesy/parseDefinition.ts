import { msg, t } from '@/core/message';
import { createFailure, createSuccess, type Outcome, type Warning } from '@/core/outcome';
import type { DatumShift, GeographicArea, ProjectedSystem } from '@/model/georeference';

import { computeDistance } from '../geometry/plane';
import { type Catalogue, loadCatalogue, padShiftParameters } from './catalogue/catalogue';
import { compareDatumShifts } from './datumShift';
import { findDefinitionError, hasReliableWktMethod, isWkt } from './definitionErrors';
import { interpolateArea } from './geographicArea';
import type { ParsedProjection, ProjectionFactory } from './projection';

/** Several times the length of the longest WKT that PROJ prints. */
const MAX_DEFINITION_LENGTH = 20_000;

const MAX_NAME_LENGTH = 100;
const EQUIVALENCE_TOLERANCE_METRES = 0.001;

/** Makes EPSG's, Esri's and PROJ's spellings equal: `NAD83`, `GCS_North_American_1983`. */
function normalizeName(name: string): string {
  return name
    .toLowerCase()
    .replace(/^gcs_|[^a-z0-9+]/g, '')
    .replace('northamerican', 'nad')
    .replace(/19(\d\d)/, '$1');
}

/** The catalogue's systems on the datum that `definition` names. */
function listDatumSystems(definition: string, catalogue: Catalogue): ProjectedSystem[] {
  const match = /(?:GEOGCS|BASEGEO[GD]CRS)\s*\[\s*"([^"]+)"|\+datum=(\S+)/i.exec(definition);
  if (!match) return [];
  const datumName = normalizeName(match[1] ?? match[2]);
  return catalogue.entries
    .filter((entry) => normalizeName(entry.name.split(' / ')[0]) === datumName)
    .flatMap((entry) => catalogue.createSystem(entry.epsgCode) ?? []);
}

function findCatalogueShifts(definition: string, catalogue: Catalogue): DatumShift[] {
  const shifts = listDatumSystems(definition, catalogue).flatMap(({ datumShifts }) => datumShifts);
  return [...new Map(shifts.map((shift) => [shift.id, shift])).values()].sort(compareDatumShifts);
}

/** proj4 also supplies parameters of its own for some datum names; those are not used. */
function readStatedShift(
  definition: string,
  parsedProjection: ParsedProjection,
): DatumShift | null {
  if (!/towgs84|BOUNDCRS/i.test(definition) || !parsedProjection.datum_params) return null;
  const name = t('As stated in the definition');
  const parameters = padShiftParameters(
    String(parsedProjection.datum_params).split(',').map(Number),
  );
  return { id: name, name, accuracy: null, area: null, areaName: '', parameters };
}

function readArea(definition: string): GeographicArea | null {
  const bounds = /BBOX\s*\[([^\]]+)\]/i.exec(definition)?.[1].split(',').map(Number);
  if (bounds?.length !== 4 || !bounds.every(Number.isFinite)) return null;
  const [south, west, north, east] = bounds;
  return { west, south, east, north };
}

/** The catalogue's system for the EPSG code with which a WKT ends. */
function findCitedSystem(definition: string, catalogue: Catalogue): ProjectedSystem | null {
  const match = /(?:AUTHORITY|ID)\s*\[\s*"EPSG"\s*,\s*"?(\d+)"?\s*\]\s*\]$/i.exec(definition);
  return match && catalogue.createSystem(Number(match[1]));
}

function readName(definition: string): string | undefined {
  return /PROJCR?S\s*\[\s*"([^"]+)"/i.exec(definition)?.[1].replace(/_/g, ' ');
}

/** For WKT whose parameters cannot be read: the catalogue's system with its code or name. */
function substituteListedSystem(
  definition: string,
  catalogue: Catalogue,
): Outcome<ProjectedSystem> {
  const name = normalizeName(readName(definition) ?? '');
  const namedEntry = catalogue.entries.find((entry) => normalizeName(entry.name) === name);
  const catalogueSystem =
    findCitedSystem(definition, catalogue) ??
    (namedEntry && catalogue.createSystem(namedEntry.epsgCode));
  if (!catalogueSystem) {
    const message = msg(
      'This projection cannot be read reliably from WKT. Paste its PROJ string, or search for it.',
    );
    return createFailure('method', [], message);
  }
  const message = msg(
    'Read as EPSG:{epsgCode}, which the text names. The parameters in the text are not used.',
    { epsgCode: String(catalogueSystem.epsgCode) },
  );
  return createSuccess(catalogueSystem, [{ code: 'substituted', message }]);
}

function isEquivalent(
  system: ProjectedSystem,
  citedSystem: ProjectedSystem,
  createProjection: ProjectionFactory,
): boolean {
  // Off the centre, which often lies on the central meridian and would hide a different scale.
  const position = citedSystem.area && interpolateArea(citedSystem.area, 0.2, 0.8);
  const point = position && createProjection(system.definition).convertToGrid(position);
  const citedPoint = position && createProjection(citedSystem.definition).convertToGrid(position);
  if (!point || !citedPoint) return false;
  return computeDistance(point, citedPoint) <= EQUIVALENCE_TOLERANCE_METRES;
}

/** The catalogue's systems that have the datum and unit of `system`, and give its coordinates. */
export async function listEquivalentSystems(system: ProjectedSystem): Promise<ProjectedSystem[]> {
  const [catalogue, { createProjection }] = await Promise.all([
    loadCatalogue(),
    import('./projection'),
  ]);
  return listDatumSystems(system.definition, catalogue).filter(
    (listedSystem) =>
      Math.abs(listedSystem.metresPerUnit - system.metresPerUnit) < 1e-9 &&
      isEquivalent(system, listedSystem, createProjection),
  );
}

/** Reads a PROJ string, WKT 1 or 2 (the text of a .prj file), or an EPSG code. */
export async function parseDefinition(text: string): Promise<Outcome<ProjectedSystem>> {
  // proj4 splits a PROJ string at every `+`, including that of an exponent.
  const definition = text
    .trim()
    .replace(/\s+/g, ' ')
    .replace(/(\d)e\+(?=\d)/gi, '$1e');
  if (definition === '') return createFailure('blank', [], msg('Paste a PROJ string or WKT'));
  if (definition.length > MAX_DEFINITION_LENGTH) {
    return createFailure('length', [], msg('This text is too long to be one definition'));
  }
  const [catalogue, { createProjection, parseProjection }] = await Promise.all([
    loadCatalogue(),
    import('./projection'),
  ]);

  const epsgCode = /^(?:(?:\+init=)?epsg: ?)?(\d+)$/i.exec(definition)?.[1];
  if (epsgCode) {
    const catalogueSystem = catalogue.createSystem(Number(epsgCode));
    const message = msg('EPSG:{epsgCode} is not a projected system in the catalogue', { epsgCode });
    return catalogueSystem ? createSuccess(catalogueSystem) : createFailure('code', [], message);
  }

  if (isWkt(definition) && !hasReliableWktMethod(definition)) {
    return substituteListedSystem(definition, catalogue);
  }

  let parsedProjection: ParsedProjection;
  try {
    parsedProjection = parseProjection(definition);
    const definitionError = findDefinitionError(definition, parsedProjection);
    if (definitionError) return createFailure('definition', [], definitionError);
  } catch {
    const message = msg(
      'This definition cannot be read, or its projection is not supported. It should start with +proj=, PROJCS or PROJCRS.',
    );
    return createFailure('syntax', [], message);
  }

  const statedShift = readStatedShift(definition, parsedProjection);
  const system: ProjectedSystem = {
    kind: 'projected',
    epsgCode: null,
    name: readName(definition)?.slice(0, MAX_NAME_LENGTH) ?? t('Custom grid'),
    definition,
    metresPerUnit: parsedProjection.to_meter ?? 1,
    area: readArea(definition),
    datumShifts: [
      ...(statedShift ? [statedShift] : []),
      ...findCatalogueShifts(definition, catalogue),
    ],
    datumShiftId: null,
    isReceiverOnDatum: false,
  };

  const warnings: Warning[] = [];
  if (/nadgrids=(?!@null)|PROJ4_GRIDS|PARAMETERFILE/i.test(definition)) {
    const message = msg('The definition names a grid-shift file, which the app does not use.');
    warnings.push({ code: 'grid-file', message });
  }
  const citedSystem = findCitedSystem(definition, catalogue);
  if (!citedSystem) return createSuccess(system, warnings);
  if (isEquivalent(system, citedSystem, createProjection)) {
    const datumShifts = statedShift
      ? [statedShift, ...citedSystem.datumShifts]
      : citedSystem.datumShifts;
    return createSuccess({ ...citedSystem, datumShifts }, warnings);
  }
  const message = msg(
    'The definition cites EPSG:{epsgCode} but gives other coordinates. Check it on a known mark.',
    { epsgCode: String(citedSystem.epsgCode) },
  );
  return createSuccess(system, [...warnings, { code: 'modified', message }]);
}
