import { msg, type RichText } from '@/core/message';

import { dxfReader } from '../dxf/dxfReader';
import { geoJsonReader } from '../geo/readGeoJson';
import { gpxReader } from '../geo/readGpx';
import { kmlReader, kmzReader } from '../geo/readKml';
import { INSTRUMENT_READERS, nmeaReader } from '../instruments/instrumentFormats';
import { landXmlReader } from '../landxml/readLandXml';
import { pointTableReader } from '../points/readPointTable';
import { shapefileReader } from '../shapefile/shapefileReader';
import { workbookReader } from '../xlsx/workbookReader';
import { createRefusingReader, type FormatReader } from './formatReader';
import { SourceFile } from './SourceFile';

function refuseSignature(signature: RegExp, reason: RichText): FormatReader {
  return createRefusingReader(({ head }) => signature.test(head), reason);
}

/** The container of the Office formats before 2007. */
function isCompoundFile({ content }: SourceFile): boolean {
  return [0xd0, 0xcf, 0x11, 0xe0].every((byte, index) => content[index] === byte);
}

/** The first reader that detects its format reads the file, so the loosest signature is last. */
export const FORMAT_READERS: readonly FormatReader[] = [
  workbookReader,
  shapefileReader,
  kmzReader,
  createRefusingReader(
    (file) => file.hasEntry(/^(xl\/|content\.xml$)/) || isCompoundFile(file),
    msg(
      'This is an .xls, .xlsb, .ods or other office file. Save it as .xlsx or CSV, or copy and paste its rows',
    ),
  ),
  createRefusingReader(
    ({ entryNames }) => entryNames.length > 0,
    msg('This zip file holds no shapefile or KML. Unzip it and choose one of its files'),
  ),
  refuseSignature(
    /^(AutoCAD Binary DXF|AC10\d\d\0)/,
    msg('This is a DWG or binary DXF drawing. Save it from CAD as ASCII DXF'),
  ),
  refuseSignature(
    /^SQLite format 3\0/,
    msg('This is a GeoPackage or another database. Save it from GIS as a shapefile or GeoJSON'),
  ),
  refuseSignature(
    /^\0\0'\n/,
    msg(
      'This is one part of a shapefile. Zip it with its .dbf and .prj files, then choose the zip',
    ),
  ),
  refuseSignature(/^%PDF-/, msg('This is a PDF. Copy its table and paste it here')),
  refuseSignature(
    /^LASF/,
    msg('This is a LAS point cloud. Export the points that you need as CSV'),
  ),
  landXmlReader,
  kmlReader,
  gpxReader,
  geoJsonReader,
  dxfReader,
  ...INSTRUMENT_READERS,
  nmeaReader,
  refuseSignature(/^\s*<([?!]|\w[^]*<\/)/, msg('This XML file is not LandXML, KML or GPX')),
  pointTableReader,
];
