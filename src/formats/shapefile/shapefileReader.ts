import { legacyHookDecode } from '@exodus/bytes/encoding.js';

import { type Job, scaleProgress } from '@/core/job';
import { msg } from '@/core/message';
import { mapWithJobs, repeatInSlices } from '@/core/slices';

import {
  COLLECTING_SHARE,
  createDatumError,
  FeatureCollector,
  isInDegreeRange,
  NO_GEOMETRY,
} from '../geo/FeatureCollector';
import { type FileContents, ImportError } from '../import/fileContents';
import { type FormatReader, type ReadOptions } from '../import/formatReader';
import { SourceFile } from '../import/SourceFile';
import { DAMAGED_FILE } from '../import/zipArchive';
import { MAX_DEGREE_SPREAD } from '../table/matchPosition';
import { readDbf } from './readDbf';
import { readShapes } from './readShapes';
/** The files of one shapefile, by lower-case extension. */
type Shapefile = { name: string; shp: Uint8Array } & Partial<
  Record<'dbf' | 'prj' | 'cpg', Uint8Array>
>;

/** The frames that `GNSS_DATUM` of the GeoJSON reader lists, as WKT names them. */
const GNSS_DATUM_NAME =
  /WGS.?(19)?84|ETRS.?(19)?89|(NAD|North.American).?(19)?83|GDA.?((19)?94|2020)|NZGD.?2000|SIRGAS.?2000/i;
const CODE_PAGE_LABELS = new Map([
  ['65001', 'utf-8'],
  ['866', 'ibm866'],
  ['932', 'shift_jis'],
  ['936', 'gbk'],
  ['949', 'euc-kr'],
  ['950', 'big5'],
]);

function* listShapefiles(file: SourceFile): Job<Shapefile[]> {
  const entries = Object.entries(yield* file.readEntries(/\.(shp|dbf|prj|cpg)$/i));
  const bytesByPath = new Map(entries.map(([path, bytes]) => [path.toLowerCase(), bytes]));
  return entries
    .filter(([path]) => /\.shp$/i.test(path))
    .map(([path, shp]) => {
      const stem = path.slice(0, -'.shp'.length);
      const [dbf, prj, cpg] = ['dbf', 'prj', 'cpg'].map((extension) =>
        bytesByPath.get(`${stem.toLowerCase()}.${extension}`),
      );
      return { name: stem.slice(stem.lastIndexOf('/') + 1), shp, dbf, prj, cpg };
    });
}

function readSidecar(bytes: Uint8Array | undefined): string {
  return bytes ? legacyHookDecode(bytes).trim() : '';
}

/** A `.cpg` holds an encoding's name, or a code page such as `1252`, `ANSI 1251` or `88591`. */
function findEncodingLabel(cpg: string): string {
  const codePage = /^(?:ANSI |OEM |CP)?(\d+)$/i.exec(cpg)?.[1];
  if (!codePage) return cpg;
  return (
    CODE_PAGE_LABELS.get(codePage) ??
    (codePage.startsWith('8859') ? `iso${codePage}` : `windows-${codePage}`)
  );
}

function readSystem({ prj, shp }: Shapefile): Partial<FileContents> {
  const wkt = readSidecar(prj);
  if (/\bPROJCR?S\s*\[/i.test(wkt)) return { declaredSystem: wkt };
  if (wkt.startsWith('LOCAL_CS')) {
    return {
      declaredSystem: 'local',
      metresPerUnit: Number(/UNIT\["[^"]*",([\d.]+)/.exec(wkt)?.[1]) || null,
    };
  }
  const datumName = /GEO[GD]CR?S\s*\[\s*"([^"]*)"/i.exec(wkt)?.[1];
  if (datumName !== undefined && !GNSS_DATUM_NAME.test(datumName))
    throw createDatumError(datumName);
  if (datumName !== undefined) return { isGeographic: true };

  const view = new DataView(shp.buffer, shp.byteOffset, shp.length);
  const [minE, minN, maxE, maxN] = [36, 44, 52, 60].map((offset) => view.getFloat64(offset, true));
  const extent = Math.max(maxE - minE, maxN - minN);
  if (
    !isInDegreeRange({ e: minE, n: minN, z: null }) ||
    extent === 0 ||
    extent >= MAX_DEGREE_SPREAD
  )
    return {};
  return {
    isGeographic: true,
    notes: [msg('The shapefile has no .prj file. Its coordinates are read as degrees on WGS 84')],
  };
}

function* addShapefile(
  collector: FeatureCollector,
  file: SourceFile,
  { name, shp, dbf, cpg }: Shapefile,
): Job<void> {
  const encoding = findEncodingLabel(readSidecar(cpg));
  const shapes = yield* scaleProgress(readShapes(shp), 0, 0.2);
  const records =
    dbf &&
    (yield* scaleProgress(
      readDbf(dbf, (bytes) => file.decodeText(bytes, encoding)),
      0.2,
      0.9,
    ));
  if (records && records.length !== shapes.length) {
    throw new ImportError(
      msg(
        '{name}.shp and {name}.dbf have different numbers of records. Export the shapefile again',
        { name },
      ),
    );
  }
  if (!records)
    collector.contents.notes.push(
      msg('{name}.dbf is missing, so its features have no names or attributes', { name }),
    );
  // GIS programs write Z = 0 throughout a layer that has no heights.
  const hasHeights = shapes.some(({ parts }) =>
    parts.some((positions) => positions.some(({ z }) => z)),
  );
  const job = repeatInSlices(shapes.length, (index) => {
    const { kind, parts } = shapes[index];
    const attributes = records?.[index];
    const label = {
      attributes: attributes ?? [],
      layer: name,
      subject: `${name} #${index + 1}`,
      lineNumber: null,
    };
    if (attributes === null) return collector.reportFeature(label, msg('It is marked as deleted'));
    if (kind === null) return collector.reportFeature(label, NO_GEOMETRY);
    for (const positions of parts) {
      if (!hasHeights) for (const position of positions) position.z = null;
      if (kind === 'polyline' || kind === 'polygon')
        collector.addLine(label, positions, kind === 'polygon');
      else for (const position of positions) collector.addPoint(label, position);
    }
  });
  yield* scaleProgress(job, 0.9, 1);
}

/** Reads every shapefile that has the `.prj` of the first. */
function* readShapefiles(file: SourceFile, options: ReadOptions): Job<FileContents> {
  const shapefiles = yield* scaleProgress(listShapefiles(file), 0, 0);
  const [first] = shapefiles;
  const collector = new FeatureCollector('Shapefile', readSystem(first));
  const isOnSystem = ({ prj }: Shapefile): boolean => readSidecar(prj) === readSidecar(first.prj);
  for (const { name } of shapefiles.filter((shapefile) => !isOnSystem(shapefile))) {
    const reason = msg('Its coordinate system is not that of {name}. Zip it separately', {
      name: first.name,
    });
    collector.contents.unreadItems.push({ lineNumber: null, subject: name, reason });
  }
  const job = mapWithJobs(shapefiles.filter(isOnSystem), (shapefile) =>
    addShapefile(collector, file, shapefile),
  );
  yield* scaleProgress(job, 0, COLLECTING_SHARE);
  return yield* collector.completeContents(options);
}

export const shapefileReader: FormatReader = {
  detectFormat: (file) => file.hasEntry(/\.shp$/i),
  *readFile(file, options) {
    try {
      return yield* readShapefiles(file, options);
    } catch (error) {
      // A DataView throws it for an offset past its end.
      throw error instanceof RangeError ? new ImportError(DAMAGED_FILE) : error;
    }
  },
};
