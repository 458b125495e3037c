import type { Job } from '@/core/job';
import { msg } from '@/core/message';
import { createSuccess, requireValue } from '@/core/outcome';
import { mapWithJobs, repeatInSlices } from '@/core/slices';
import { getSetupReduction, isBacksight } from '@/domain/fieldBook/reduceInstrumentSetup';
import { correctDistance, isFaceRight, reducePointing } from '@/domain/fieldBook/reducePointing';
import {
  getStationName,
  getTargetName,
  type InstrumentSetup,
  type Pointing,
  type PointingRole,
  type SetupRecords,
  type SightReadings,
} from '@/model/fieldBook';
import type { SpatialPoint } from '@/model/geometry';
import type { PointList } from '@/model/pointList';
import { formatBearing } from '@/quantities/formatAngle';
import { formatFixed } from '@/quantities/formatNumber';
import { type LengthUnit, type Units } from '@/quantities/units';

import { formatExportNumber } from '../../csv/exportNumber';
import { convertHorizontalSight } from '../../instruments/recordValues';
import { type ExportJob, type ExportRequest } from '../exportRequest';
import { describeLimitation } from '../limitations';

const UNIT_CODES: Record<LengthUnit, number> = { ft: 0, m: 1, 'us-ft': 2 };
/** On face left and face right. */
const RECORD_TYPES: Record<PointingRole, [string, string]> = {
  backsight: ['BD', 'BR'],
  foresight: ['FD', 'FR'],
  shot: ['SS', 'SS'],
  check: ['SS', 'SS'],
};
const INVALID_NAME_CHARACTERS = /[,\0-\x1f]/g;

function formatName(name: string): string {
  return name.replace(INVALID_NAME_CHARACTERS, '_');
}

function formatNote(code: string | null | undefined): string {
  return `--${(code ?? '').replace(/[\0-\x1f]/g, ' ')}`;
}

/** `ddd.mmss`, to 0.01″. */
function formatPackedAngle(degrees: number): string {
  return formatBearing(degrees, 'dms', 2).replace(/[.'"]/g, '').replace('°', '.');
}

/** RW5 has no prism constant, atmosphere or offset, so these are the readings that need none. */
function computeFinalReadings(pointing: Pointing, setup: InstrumentSetup): SightReadings {
  const { direction, zenith, distance, offset, targetHeight } = pointing;
  const { corrections } = setup;
  if (distance === null) return pointing;
  if (!offset)
    return {
      direction,
      zenith,
      distance: correctDistance(distance, corrections, pointing.prismConstant),
    };
  const sight = reducePointing(pointing, {
    instrumentHeight: 0,
    corrections: { ...corrections, refractionCoefficient: null },
  });
  const rise = sight.heightDifference === null ? null : sight.heightDifference + targetHeight;
  return convertHorizontalSight(sight.direction, sight.horizontalDistance, { rise });
}

class Rw5Writer {
  readonly lines: string[] = [];
  private readonly writtenIds = new Set<string>();
  private readonly linesByType = new Map<string, string>();

  constructor(
    private readonly points: PointList,
    private readonly units: Units,
  ) {}

  *writeSetup(records: SetupRecords): Job<void> {
    const { setup, pointings } = records;
    const { lines, points, writtenIds } = this;
    const reduction = getSetupReduction(records);
    const frame = reduction.ok ? reduction.value : null;
    const curvatureCode = setup.corrections.refractionCoefficient === null ? 0 : 1;
    this.writeIfChanged(
      `MO,AD0,UN${UNIT_CODES[this.units.lengthUnit]},SF${formatFixed(frame?.scaleFactor ?? 1, 8)},EC${curvatureCode},EO0.0,AU0`,
    );
    for (const { pointId, name, ...position } of setup.control) {
      const point = points.findById(pointId);
      if (!writtenIds.has(pointId))
        lines.push(
          `SP,PN${formatName(point?.name ?? name)}${this.formatPosition(position)},${formatNote(point?.code)}`,
        );
      writtenIds.add(pointId);
    }
    const station = `OP${formatName(getStationName(setup, points))}`;
    lines.push(
      `OC,${station}${frame ? this.formatPosition(frame.station) : ''},${formatNote(points.findById(setup.stationPointId)?.code)}`,
    );
    writtenIds.add(setup.stationPointId);
    const backsight = setup.method === 'circle' ? undefined : frame?.backsights[0];
    const circle = backsight?.direction ?? 0;
    const backsightName = backsight
      ? formatName(getTargetName(backsight.pointings[0], points))
      : '';
    lines.push(
      `BK,${station},BP${backsightName},BS${frame ? formatPackedAngle(frame.zeroBearing + circle) : ''},BC${formatPackedAngle(circle)}`,
    );
    this.linesByType.delete('LS');
    yield* repeatInSlices(pointings.length, (index) =>
      this.writePointing(pointings[index], setup, station),
    );
  }

  private formatLength(metres: number): string {
    return formatExportNumber(metres, 'length', this.units);
  }

  private formatPosition({ e, n, z }: SpatialPoint): string {
    return `,N ${this.formatLength(n)},E ${this.formatLength(e)}${z === null ? '' : `,EL${this.formatLength(z)}`}`;
  }

  /** For a record whose values stay in force. */
  private writeIfChanged(line: string): void {
    const type = line.slice(0, 2);
    if (this.linesByType.get(type) !== line) this.lines.push(line);
    this.linesByType.set(type, line);
  }

  private writePointing(pointing: Pointing, setup: InstrumentSetup, station: string): void {
    const { direction, zenith, distance } = computeFinalReadings(pointing, setup);
    const role = setup.method === 'circle' && isBacksight(pointing) ? 'check' : pointing.role;
    this.writeIfChanged(
      `LS,HI${this.formatLength(setup.instrumentHeight)},HR${this.formatLength(pointing.targetHeight)}`,
    );
    const fields = [
      RECORD_TYPES[role][isFaceRight({ zenith }) ? 1 : 0],
      station,
      `FP${formatName(getTargetName(pointing, this.points))}`,
      `AR${formatPackedAngle(direction)}`,
    ];
    if (zenith !== null) fields.push(`ZE${formatPackedAngle(zenith)}`);
    if (distance !== null)
      fields.push(`${zenith === null ? 'HD' : 'SD'}${this.formatLength(distance)}`);
    this.lines.push(
      [...fields, formatNote((this.points.findById(pointing.pointId) ?? pointing).code)].join(),
    );
    if (role !== 'check') this.writtenIds.add(pointing.pointId);
  }
}

/** The field book as Carlson RW5, with its corrected values, in the project's unit. */
export function* writeRw5({ fieldBook, project, time }: ExportRequest): ExportJob {
  const { book, points } = requireValue(fieldBook, 'fieldBook');
  const writer = new Rw5Writer(points, project.units);
  const [year, month, day, clock] = new Date(time).toISOString().split(/[-T.]/);
  writer.lines.push(`JB,NM${formatName(project.name)},DT${month}-${day}-${year},TM${clock}`);
  yield* mapWithJobs(book, (records) => writer.writeSetup(records));
  const pointings = book.flatMap((records) => records.pointings);
  const names = new Set([
    ...book.map(({ setup }) => getStationName(setup, points)),
    ...pointings.map((pointing) => getTargetName(pointing, points)),
  ]);
  return createSuccess(`${writer.lines.join('\r\n')}\r\n`, [
    ...describeLimitation(
      'offsets',
      msg('the offset is included in the angles and distance'),
      pointings.filter(({ offset }) => offset),
    ),
    ...describeLimitation(
      'changedName',
      msg('a comma or line break in the name becomes _'),
      [...names].filter((name) => formatName(name) !== name).map((name) => ({ name })),
    ),
  ]);
}
