import { normalizeBearing } from '@/core/angles';
import { createSuccess, requireValue } from '@/core/outcome';
import { getSetupReduction } from '@/domain/fieldBook/reduceInstrumentSetup';
import { isFaceRight, reducePointing } from '@/domain/fieldBook/reducePointing';
import { getStationName, getTargetName } from '@/model/fieldBook';
import { formatTrimmed } from '@/quantities/formatNumber';

import { createNumberCell } from '../../csv/exportNumber';
import { type CsvCell, writeCsvRecords } from '../../csv/writeCsv';
import { type ExportJob, type ExportRequest } from '../exportRequest';

const HEADER = [
  'setup',
  'station',
  'instrument_height',
  'target',
  'code',
  'role',
  'face',
  'horizontal_circle',
  'zenith',
  'slope_distance',
  'target_height',
  'prism_constant',
  'ppm',
  'offset',
  'bearing',
  'horizontal_distance',
  'height_difference',
  'corrected',
  'unit',
];

/** One row for each pointing: its readings, then their reduction. Angles are decimal degrees. */
export function* writeObservationCsv({ fieldBook, project: { units } }: ExportRequest): ExportJob {
  const { book, points } = requireValue(fieldBook, 'fieldBook');
  const createLength = (value: number | null): CsvCell => createNumberCell(value, 'length', units);
  const createAngle = (value: number | null): CsvCell => createNumberCell(value, 'degrees', units);
  const rows = book.flatMap((records, index) =>
    records.pointings.map((pointing) => ({ records, setupNumber: index + 1, pointing })),
  );
  return createSuccess(
    yield* writeCsvRecords(HEADER, rows, ({ records, setupNumber, pointing }) => {
      const { setup } = records;
      const { zenith, distance } = pointing;
      const reduction = getSetupReduction(records);
      const sight = reducePointing(pointing, setup);
      return [
        String(setupNumber),
        getStationName(setup, points),
        createLength(setup.instrumentHeight),
        getTargetName(pointing, points),
        pointing.code,
        pointing.role,
        isFaceRight(pointing) ? '2' : '1',
        createAngle(pointing.direction),
        createAngle(zenith),
        createLength(zenith === null ? null : distance),
        createLength(pointing.targetHeight),
        createLength(pointing.prismConstant ?? setup.corrections.prismConstant),
        { numeral: formatTrimmed(setup.corrections.ppm, 2) },
        pointing.offset?.kind ?? null,
        createAngle(
          reduction.ok ? normalizeBearing(reduction.value.zeroBearing + sight.direction) : null,
        ),
        createLength(sight.horizontalDistance),
        createLength(sight.heightDifference),
        pointing.original ? 'yes' : null,
        units.lengthUnit,
      ];
    }),
  );
}
