import { sampleItems } from '@/core/lists';
import { isSameSystem, replaceSystem } from '@/domain/geodesy/change/editGeoreference';
import { createGridConversion, type GridConversion } from '@/domain/geodesy/change/gridConversion';
import {
  initializeGeoreference,
  isFarOutsideProjectZone,
} from '@/domain/geodesy/initializeGeoreference';
import { loadProjectGrid } from '@/domain/geodesy/loadProjectGrid';
import type { GeographicPosition, ProjectGrid } from '@/domain/geodesy/projectGrid';
import type { FileContents } from '@/formats/import/fileContents';
import type { CoordinateSystem, Georeference } from '@/model/georeference';

import { type ImportSettings, isSystemSet } from './importSettings';

/** Takes a file's coordinates to the project's. */
export interface Converter {
  settings: ImportSettings;
  /** The project's, with the system or zone that it takes from the file. */
  georeference: Georeference;
  grid: ProjectGrid;
  /** From the file's grid, in metres; null when the numbers are kept as they are. */
  convertGrid: GridConversion | null;
}

const SAMPLE_SIZE = 100;

/** The median by longitude, so that a stray position at 0°, 0° cannot set the project's zone. */
function findTypicalPosition({
  points,
  lines,
  isGeographic,
}: FileContents): GeographicPosition | null {
  const positions = sampleItems(points, SAMPLE_SIZE).flatMap(({ latitude, longitude }) =>
    latitude === null || longitude === null ? [] : [{ latitude, longitude }],
  );
  for (const { vertices } of isGeographic ? lines.slice(0, SAMPLE_SIZE) : []) {
    positions.push({ latitude: vertices[0].n, longitude: vertices[0].e });
  }
  positions.sort((first, second) => Math.abs(first.longitude) - Math.abs(second.longitude));
  return positions[Math.floor(positions.length / 2)] ?? null;
}

function isSameDatum(first: CoordinateSystem, second: CoordinateSystem): boolean {
  if (first.kind !== 'projected' || second.kind !== 'projected') return false;
  // EPSG names a projected system "datum / projection".
  const [firstDatum, secondDatum] = [first, second].map(({ name }) => name.split(' / ')[0]);
  return first.epsgCode !== null && second.epsgCode !== null && firstDatum === secondDatum;
}

/** The system's own definition, without the project's calibration. */
function loadSystemGrid(system: CoordinateSystem, isOnDatum: boolean): Promise<ProjectGrid> {
  return loadProjectGrid({
    system: system.kind === 'projected' ? { ...system, isReceiverOnDatum: isOnDatum } : system,
  });
}

async function loadGridConversion(
  system: CoordinateSystem,
  georeference: Georeference,
): Promise<GridConversion | null> {
  const target = georeference.system;
  if (system.kind === 'local' || !isSystemSet(system) || isSameSystem(system, target)) return null;
  // Between two grids on one datum the conversion is exact, and needs no shift or calibration.
  if (isSameDatum(system, target)) {
    return createGridConversion(
      await loadSystemGrid(system, true),
      await loadSystemGrid(target, true),
    );
  }
  // The file's positions come out on WGS 84, also where the project's receiver is on another datum.
  const targetGrid =
    target.kind === 'projected' && target.isReceiverOnDatum
      ? await loadSystemGrid(target, false)
      : await loadProjectGrid(georeference);
  return createGridConversion(await loadSystemGrid(system, false), targetGrid);
}

export async function loadConverter(
  contents: FileContents,
  settings: ImportSettings,
  projectGeoreference: Georeference,
): Promise<Converter> {
  let georeference = projectGeoreference;
  if (!isSystemSet(georeference.system) && isSystemSet(settings.system)) {
    georeference = replaceSystem(georeference, settings.system);
  }
  const position = findTypicalPosition(contents);
  const canInitialize = settings.isGeographic || isSystemSet(georeference.system);
  if (position && canInitialize && !isFarOutsideProjectZone(georeference, position)) {
    georeference = initializeGeoreference(georeference, position);
  }
  return {
    settings,
    georeference,
    grid: await loadProjectGrid(georeference),
    convertGrid: await loadGridConversion(settings.system, georeference),
  };
}
