import Braces from 'lucide-react-native/icons/braces';
import DraftingCompass from 'lucide-react-native/icons/drafting-compass';
import Earth from 'lucide-react-native/icons/earth';
import FileText from 'lucide-react-native/icons/file-text';
import ListOrdered from 'lucide-react-native/icons/list-ordered';
import Mountain from 'lucide-react-native/icons/mountain';
import Navigation from 'lucide-react-native/icons/navigation';
import Shapes from 'lucide-react-native/icons/shapes';
import Table from 'lucide-react-native/icons/table';
import Telescope from 'lucide-react-native/icons/telescope';

import { type Label, msg } from '@/core/message';
import { CSV_MIME_TYPE } from '@/formats/csv/writeCsv';
import type { WriterId } from '@/formats/export/writeExport';
import type { IconSource } from '@/ui/Icon';

export interface ExportFormat {
  id: WriterId | 'pdf';
  label: Label;
  purpose: Label;
  icon: IconSource;
  /** `geometry` is points and figures; `records` is points, calculations and notes. */
  contentKind: 'points' | 'geometry' | 'records' | 'observations';
  /** The type in the file's name, unless the file holds one calculation. */
  fileType: string;
  extension: string;
  mimeType: string;
}

/** With `text/plain`, Android adds .txt to the extension that an instrument looks for. */
const INSTRUMENT_MIME_TYPE = 'application/octet-stream';

export const EXPORT_FORMATS: readonly ExportFormat[] = [
  {
    id: 'dxf',
    label: msg('DXF'),
    purpose: msg('A CAD drawing with a layer for each code'),
    icon: DraftingCompass,
    contentKind: 'geometry',
    fileType: 'survey',
    extension: 'dxf',
    mimeType: 'application/dxf',
  },
  {
    id: 'pdf',
    label: msg('PDF'),
    purpose: msg('A report to print, check and sign'),
    icon: FileText,
    contentKind: 'records',
    fileType: 'report',
    extension: 'pdf',
    mimeType: 'application/pdf',
  },
  {
    id: 'pnezd',
    label: msg('PNEZD'),
    purpose: msg('Points for instruments, northing first'),
    icon: ListOrdered,
    contentKind: 'points',
    fileType: 'PNEZD',
    extension: 'txt',
    mimeType: 'text/plain',
  },
  {
    id: 'penzd',
    label: msg('PENZD'),
    purpose: msg('Points for instruments, easting first'),
    icon: ListOrdered,
    contentKind: 'points',
    fileType: 'PENZD',
    extension: 'txt',
    mimeType: 'text/plain',
  },
  {
    id: 'fullCsv',
    label: msg('Full CSV'),
    purpose: msg('Points with their accuracy and source'),
    icon: Table,
    contentKind: 'points',
    fileType: 'points-full',
    extension: 'csv',
    mimeType: CSV_MIME_TYPE,
  },
  {
    id: 'landXml',
    label: msg('LandXML'),
    purpose: msg('Parcels, roads and surfaces for civil design'),
    icon: Mountain,
    contentKind: 'geometry',
    fileType: 'survey',
    extension: 'xml',
    mimeType: 'application/xml',
  },
  {
    id: 'shapefile',
    label: msg('Shapefile'),
    purpose: msg('Grid coordinates and attributes for GIS, in a zip'),
    icon: Shapes,
    contentKind: 'geometry',
    fileType: 'shapefile',
    extension: 'zip',
    mimeType: 'application/zip',
  },
  {
    id: 'kml',
    label: msg('KML'),
    purpose: msg('The site in Google Earth, for a client'),
    icon: Earth,
    contentKind: 'geometry',
    fileType: 'survey',
    extension: 'kml',
    mimeType: 'application/vnd.google-earth.kml+xml',
  },
  {
    id: 'geoJson',
    label: msg('GeoJSON'),
    purpose: msg('Points and lines for GIS and web maps'),
    icon: Braces,
    contentKind: 'geometry',
    fileType: 'survey',
    extension: 'geojson',
    mimeType: 'application/geo+json',
  },
  {
    id: 'gpx',
    label: msg('GPX'),
    purpose: msg('Waypoints and tracks for a handheld GPS'),
    icon: Navigation,
    contentKind: 'geometry',
    fileType: 'survey',
    extension: 'gpx',
    mimeType: 'application/gpx+xml',
  },
  {
    id: 'gsi',
    label: msg('GSI'),
    purpose: msg('Points for a Leica total station'),
    icon: Telescope,
    contentKind: 'points',
    fileType: 'points',
    extension: 'gsi',
    mimeType: INSTRUMENT_MIME_TYPE,
  },
  {
    id: 'sdr33',
    label: msg('SDR33'),
    purpose: msg('Points for a Sokkia total station'),
    icon: Telescope,
    contentKind: 'points',
    fileType: 'points',
    extension: 'sdr',
    mimeType: INSTRUMENT_MIME_TYPE,
  },
  {
    id: 'gts7',
    label: msg('GTS-7'),
    purpose: msg('Points for a Topcon total station, easting first'),
    icon: Telescope,
    contentKind: 'points',
    fileType: 'GTS7-PENZD',
    extension: 'pnt',
    mimeType: INSTRUMENT_MIME_TYPE,
  },
  {
    id: 'observationCsv',
    label: msg('Observations CSV'),
    purpose: msg('Every total-station pointing, for a spreadsheet'),
    icon: Table,
    contentKind: 'observations',
    fileType: 'observations',
    extension: 'csv',
    mimeType: CSV_MIME_TYPE,
  },
  {
    id: 'rw5',
    label: msg('RW5'),
    purpose: msg('Setups and pointings for Carlson and other office software'),
    icon: Telescope,
    contentKind: 'observations',
    fileType: 'observations',
    extension: 'rw5',
    mimeType: INSTRUMENT_MIME_TYPE,
  },
];
