import { scaleProgress } from '@/core/job';

import { collectContents, type ContentsSelection } from './collectContents';
import { writeDxf } from './dxf/writeDxf';
import type { ExportContents, ExportJob, ExportRequest } from './exportRequest';
import { GEOJSON_FORMAT } from './geographic/geoJson';
import { GPX_FORMAT } from './geographic/gpx';
import { KML_FORMAT } from './geographic/kml';
import { writeMapFile } from './geographic/writeMapFile';
import { writeProjectLandXml } from './landxml/writeProjectLandXml';
import { writeFullCsv } from './writeFullCsv';
import { writeInstrumentPoints } from './writeInstrumentPoints';

const WRITERS = {
  dxf: writeDxf,
  landXml: writeProjectLandXml,
  pnezd: (request): ExportJob => writeInstrumentPoints(request, 'ne'),
  penzd: (request): ExportJob => writeInstrumentPoints(request, 'en'),
  fullCsv: writeFullCsv,
  kml: (request): ExportJob => writeMapFile(request, KML_FORMAT),
  geoJson: (request): ExportJob => writeMapFile(request, GEOJSON_FORMAT),
  gpx: (request): ExportJob => writeMapFile(request, GPX_FORMAT),
} satisfies Record<string, (request: ExportRequest) => ExportJob>;

export type WriterId = keyof typeof WRITERS;

export function* writeExport(
  writerId: WriterId,
  selection: Omit<ContentsSelection, 'units'>,
  context: Omit<ExportRequest, keyof ExportContents>,
): ExportJob {
  const contentsJob = collectContents({ ...selection, units: context.project.units });
  const contents = yield* scaleProgress(contentsJob, 0, 0.05);
  return yield* scaleProgress(WRITERS[writerId]({ ...context, ...contents }), 0.05, 1);
}
