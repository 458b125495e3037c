import { scaleProgress } from '@/core/job';
import { bindJobLanguage, ENGLISH } from '@/core/language';
import { msg } from '@/core/message';
import type { Outcome } from '@/core/outcome';
import { mapInSlices } from '@/core/slices';
import { listInstanceLines } from '@/domain/geometry/blocks';
import { describeNameList } from '@/quantities/formatText';

import { collectContents, type ContentsSelection } from './collectContents';
import { writeDxf } from './dxf/writeDxf';
import type { ExportContents, ExportJob, ExportRequest } from './exportRequest';
import { GEOJSON_FORMAT } from './geographic/geoJson';
import { GPX_FORMAT } from './geographic/gpx';
import { createKmlFormat } from './geographic/kml';
import { writeMapFile } from './geographic/writeMapFile';
import { GSI_UPLOAD, GTS7_UPLOAD, SDR33_UPLOAD } from './instruments/uploadFormats';
import { writeObservationCsv } from './instruments/writeObservationCsv';
import { writeRw5 } from './instruments/writeRw5';
import { writeUploadFile } from './instruments/writeUploadFile';
import { writeProjectLandXml } from './landxml/writeProjectLandXml';
import { writeShapefiles } from './shapefile/writeShapefiles';
import { writeFullCsv } from './writeFullCsv';
import { writeInstrumentPoints } from './writeInstrumentPoints';

/** For a format that has lines, but neither blocks nor text. */
function withExpandedBlocks<Content>(
  write: (request: ExportRequest) => ExportJob<Content>,
): typeof write {
  return function* (request) {
    const figures = [];
    for (const figure of request.figures) {
      const { drawing = {} } = figure;
      const job = mapInSlices(drawing.instances ?? [], (instance) =>
        listInstanceLines(drawing, instance),
      );
      figures.push({
        ...figure,
        lines: figure.lines.concat((yield* scaleProgress(job, 0, 0)).flat()),
      });
    }
    const outcome = yield* write({ ...request, figures });
    const names = figures.filter(({ drawing }) => drawing?.texts).map(({ name }) => name);
    if (!outcome.ok || names.length === 0) return outcome;
    const message = msg('{names}: the text of the drawing is left out. DXF keeps it.', {
      names: describeNameList(names),
    });
    return { ...outcome, warnings: [...outcome.warnings, { code: 'drawingText', message }] };
  };
}

const WRITERS = {
  dxf: writeDxf,
  landXml: withExpandedBlocks(writeProjectLandXml),
  pnezd: (request): ExportJob => writeInstrumentPoints(request, 'ne'),
  penzd: (request): ExportJob => writeInstrumentPoints(request, 'en'),
  fullCsv: writeFullCsv,
  gsi: (request): ExportJob => writeUploadFile(request, GSI_UPLOAD),
  sdr33: (request): ExportJob => writeUploadFile(request, SDR33_UPLOAD),
  gts7: (request): ExportJob => writeUploadFile(request, GTS7_UPLOAD),
  observationCsv: writeObservationCsv,
  rw5: writeRw5,
  shapefile: withExpandedBlocks(writeShapefiles),
  kml: withExpandedBlocks((request) => writeMapFile(request, createKmlFormat())),
  geoJson: withExpandedBlocks((request) => writeMapFile(request, GEOJSON_FORMAT)),
  gpx: withExpandedBlocks((request) => writeMapFile(request, GPX_FORMAT)),
} satisfies Record<string, (request: ExportRequest) => ExportJob<string | Uint8Array>>;

export type WriterId = keyof typeof WRITERS;

function* writeSelection(
  writerId: WriterId,
  selection: Omit<ContentsSelection, 'units' | 'trimsContours'>,
  context: Omit<ExportRequest, keyof ExportContents>,
): ExportJob<string | Uint8Array> {
  const contentsJob = collectContents({
    ...selection,
    units: context.project.units,
    trimsContours: context.dxfOptions.trimsContours,
  });
  const contents = yield* scaleProgress(contentsJob, 0, 0.05);
  return yield* scaleProgress<Outcome<string | Uint8Array>>(
    WRITERS[writerId]({ ...context, ...contents }),
    0.05,
    1,
  );
}

/** The file is in English whatever the interface language, because other programs read it. */
export function writeExport(
  ...parameters: Parameters<typeof writeSelection>
): ExportJob<string | Uint8Array> {
  return bindJobLanguage(ENGLISH, writeSelection(...parameters));
}
