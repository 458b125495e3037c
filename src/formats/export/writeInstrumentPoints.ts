import Papa from 'papaparse';

import { t } from '@/core/message';
import { mapInSlices } from '@/core/slices';
import { isPlotted } from '@/model/point';
import { type AxisOrder, orderAxes } from '@/quantities/units';

import { formatExportNumber } from '../csv/exportNumber';
import { NON_ASCII_PATTERN } from '../csv/writeCsv';
import type { ExportJob, ExportRequest } from './exportRequest';
import { createGridOutcome, describeLimitation, listPointsWithText } from './limitations';

const NEEDS_QUOTES_PATTERN = /[,\r\n]|^"/;

/** Instruments do not all remove quotes, so an inch mark inside the text stays bare. */
function encodeText(text: string): string {
  return NEEDS_QUOTES_PATTERN.test(text) ? Papa.unparse([[text]]) : text;
}

/** PNEZD or PENZD in the project's unit: no header, no byte order mark and no formula escapes. */
export function* writeInstrumentPoints(
  { points, project: { units } }: ExportRequest,
  axisOrder: AxisOrder,
): ExportJob {
  const plotted = points.filter(isPlotted);
  const formatLength = (metres: number): string => formatExportNumber(metres, 'length', units);
  const rows = yield* mapInSlices(plotted, ({ name, code, e, n, z }) => {
    const [first, second] = orderAxes(axisOrder, formatLength(e), formatLength(n));
    const elevation = z === null ? '' : formatLength(z);
    // `join` gives a flat string; a template would keep each of its parts alive.
    return [encodeText(name), first, second, elevation, encodeText(code ?? '')].join(',');
  });
  return createGridOutcome({ points, figures: [] }, `${rows.join('\r\n')}\r\n`, [
    ...describeLimitation(
      'noElevation',
      t('no elevation. Some software reads the empty field as zero'),
      plotted.filter(({ z }) => z === null),
    ),
    ...describeLimitation(
      'quotedText',
      t(
        'the name or code has a comma, line break or opening quote, so it is put in quotes. Some instruments misread that',
      ),
      listPointsWithText(plotted, NEEDS_QUOTES_PATTERN),
    ),
    ...describeLimitation(
      'nonAsciiText',
      t('accents and symbols are written as UTF-8, which older instruments garble'),
      listPointsWithText(plotted, NON_ASCII_PATTERN),
    ),
    ...describeLimitation(
      'lostWarnings',
      t('computed with a warning or failed check, which this format cannot carry'),
      points.filter(({ warnings }) => warnings?.length),
    ),
  ]);
}
