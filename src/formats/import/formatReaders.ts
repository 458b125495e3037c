import { msg, type RichText } from '@/core/message';

import { dxfReader } from '../dxf/dxfReader';
import { geoJsonReader } from '../geo/readGeoJson';
import { gpxReader } from '../geo/readGpx';
import { kmlReader, kmzReader } from '../geo/readKml';
import { INSTRUMENT_READERS, nmeaReader } from '../instruments/instrumentFormats';
import { landXmlReader } from '../landxml/readLandXml';
import { pointTableReader } from '../points/readPointTable';
import { createRefusingReader, type FormatReader } from './formatReader';

function refuseSignature(signature: RegExp, reason: RichText): FormatReader {
  return createRefusingReader(({ head }) => signature.test(head), reason);
}

/** The first reader that detects its format reads the file, so the loosest signature is last. */
export const FORMAT_READERS: readonly FormatReader[] = [
  kmzReader,
  createRefusingReader(
    (file) => file.hasEntry(/^(xl\/|content\.xml$)/),
    msg('This is a spreadsheet. Save it as CSV, or copy and paste its rows'),
  ),
  createRefusingReader(
    ({ entryNames }) => entryNames.length > 0,
    msg('This zip file holds no KML. Unzip it and choose one of its files'),
  ),
  refuseSignature(
    /^(AutoCAD Binary DXF|AC10\d\d\0)/,
    msg('This is a DWG or binary DXF drawing. Save it from CAD as ASCII DXF'),
  ),
  refuseSignature(
    /^(SQLite format 3\0|\0\0'\n)/,
    msg('This is a GeoPackage or shapefile. Save it from GIS as GeoJSON'),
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
