/**
 * Writes the EPSG catalogue from the installed PROJ (projinfo, cs2cs and cct must be on PATH) and
 * lists what it leaves out. Run it with `npx tsx scripts/catalogue/generateCatalogue.ts`.
 */
import { writeFileSync } from 'node:fs';

import { createProjectedGrid } from '@/domain/geodesy/projectedGrid';
import type { Projection } from '@/domain/geodesy/projection';
import { computeDistance } from '@/domain/geometry/plane';

import { packCatalogue, type VerifiedSystem } from './packCatalogue';
import { openProjInstallation } from './projCommands';
import { readProjDatabase, type SourceSystem } from './projDatabase';
import { measureShiftError, readDatumShifts, WGS84_GEOGRAPHIC_CODE } from './readDatumShifts';
import {
  convertWithProj,
  createSamplePositions,
  TOLERANCE_METRES,
  verifyProjection,
} from './verifyProjection';

const OUTPUT_PATH = 'src/domain/geodesy/catalogue/epsg.json';
const WORKER_COUNT = 2;

const proj = openProjInstallation();
const database = readProjDatabase(proj.databasePath);
const reportLines = new Set<string>();
const statistics = { maxProjectionError: 0, positionCount: 0, agreeingPositionCount: 0 };

/** Counts the positions at which the app, from WGS 84, selects and applies the shift as PROJ does. */
async function compareShiftSelection(
  system: VerifiedSystem,
  projection: Projection,
): Promise<void> {
  const positions = createSamplePositions(system.extent);
  const expectedPoints = await convertWithProj(proj, WGS84_GEOGRAPHIC_CODE, system, positions);
  const grid = createProjectedGrid(
    {
      ...system,
      kind: 'projected',
      area: system.extent,
      datumShifts: system.shifts,
      datumShiftId: null,
      isReceiverOnDatum: false,
    },
    projection,
  );
  const errors = positions.flatMap((position, index) => {
    const point = grid.convertToGrid(position);
    return point ? computeDistance(point, expectedPoints[index]) : [];
  });
  const agreeingCount = errors.filter((error) => error <= TOLERANCE_METRES).length;
  statistics.positionCount += errors.length;
  statistics.agreeingPositionCount += agreeingCount;
  if (agreeingCount < errors.length) {
    const distance = Math.max(...errors).toFixed(3);
    reportLines.add(`Other shift than PROJ: EPSG:${system.epsgCode} ${system.name}: ${distance} m`);
  }
}

async function verifySystem(system: SourceSystem): Promise<VerifiedSystem | null> {
  const check = await verifyProjection(proj, system);
  if (!check.isVerified) {
    reportLines.add(
      `Omitted system: ${system.methodName}: EPSG:${system.epsgCode}: ${check.reason}`,
    );
    return null;
  }
  statistics.maxProjectionError = Math.max(statistics.maxProjectionError, check.maxError);
  const verifiedSystem: VerifiedSystem = { ...system, definition: check.definition, shifts: [] };
  for (const shift of await readDatumShifts(proj, system)) {
    const { ellipsoid } = check.projection;
    const error = await measureShiftError(proj, shift, ellipsoid, system.primeMeridian);
    if (error <= TOLERANCE_METRES) verifiedSystem.shifts.push(shift);
    else reportLines.add(`Omitted shift: ${shift.name}: differs by ${error.toPrecision(3)} m`);
  }
  await compareShiftSelection(verifiedSystem, check.projection);
  return verifiedSystem;
}

async function generateCatalogue(): Promise<void> {
  const systems: VerifiedSystem[] = [];
  const queue = database.systems.values();
  async function runWorker(): Promise<void> {
    for (const system of queue) {
      const verifiedSystem = await verifySystem(system);
      if (verifiedSystem) systems.push(verifiedSystem);
    }
  }
  await Promise.all(Array.from({ length: WORKER_COUNT }, runWorker));
  systems.sort((first, second) => first.epsgCode - second.epsgCode);
  writeFileSync(OUTPUT_PATH, packCatalogue(database, systems));

  console.log([...reportLines].sort().join('\n'));
  console.log(`Wrote ${systems.length} of ${database.systems.length} systems to ${OUTPUT_PATH}`);
  console.log(statistics);
}

void generateCatalogue();
