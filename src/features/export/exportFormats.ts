import Braces from 'lucide-react-native/icons/braces';
import DraftingCompass from 'lucide-react-native/icons/drafting-compass';
import Earth from 'lucide-react-native/icons/earth';
import FileText from 'lucide-react-native/icons/file-text';
import ListOrdered from 'lucide-react-native/icons/list-ordered';
import Mountain from 'lucide-react-native/icons/mountain';
import Navigation from 'lucide-react-native/icons/navigation';
import Table from 'lucide-react-native/icons/table';

import { CSV_MIME_TYPE } from '@/formats/csv/writeCsv';
import type { WriterId } from '@/formats/export/writeExport';
import type { IconSource } from '@/ui/Icon';

export interface ExportFormat {
  id: WriterId | 'pdf';
  label: string;
  purpose: string;
  icon: IconSource;
  /** `geometry` is points and figures; `records` is points, calculations and notes. */
  contentKind: 'points' | 'geometry' | 'records';
  /** The type in the file's name, unless the file holds one calculation. */
  fileType: string;
  extension: string;
  mimeType: string;
}

export const EXPORT_FORMATS: readonly ExportFormat[] = [
  {
    id: 'dxf',
    label: 'DXF',
    purpose: 'A CAD drawing with a layer for each code',
    icon: DraftingCompass,
    contentKind: 'geometry',
    fileType: 'survey',
    extension: 'dxf',
    mimeType: 'application/dxf',
  },
  {
    id: 'pdf',
    label: 'PDF',
    purpose: 'A report to print, check and sign',
    icon: FileText,
    contentKind: 'records',
    fileType: 'report',
    extension: 'pdf',
    mimeType: 'application/pdf',
  },
  {
    id: 'pnezd',
    label: 'PNEZD',
    purpose: 'Points for instruments, northing first',
    icon: ListOrdered,
    contentKind: 'points',
    fileType: 'PNEZD',
    extension: 'txt',
    mimeType: 'text/plain',
  },
  {
    id: 'penzd',
    label: 'PENZD',
    purpose: 'Points for instruments, easting first',
    icon: ListOrdered,
    contentKind: 'points',
    fileType: 'PENZD',
    extension: 'txt',
    mimeType: 'text/plain',
  },
  {
    id: 'fullCsv',
    label: 'Full CSV',
    purpose: 'Points with their accuracy and source',
    icon: Table,
    contentKind: 'points',
    fileType: 'points-full',
    extension: 'csv',
    mimeType: CSV_MIME_TYPE,
  },
  {
    id: 'landXml',
    label: 'LandXML',
    purpose: 'Parcels, roads and surfaces for civil design',
    icon: Mountain,
    contentKind: 'geometry',
    fileType: 'survey',
    extension: 'xml',
    mimeType: 'application/xml',
  },
  {
    id: 'kml',
    label: 'KML',
    purpose: 'The site in Google Earth, for a client',
    icon: Earth,
    contentKind: 'geometry',
    fileType: 'survey',
    extension: 'kml',
    mimeType: 'application/vnd.google-earth.kml+xml',
  },
  {
    id: 'geoJson',
    label: 'GeoJSON',
    purpose: 'Points and lines for GIS and web maps',
    icon: Braces,
    contentKind: 'geometry',
    fileType: 'survey',
    extension: 'geojson',
    mimeType: 'application/geo+json',
  },
  {
    id: 'gpx',
    label: 'GPX',
    purpose: 'Waypoints and tracks for a handheld GPS',
    icon: Navigation,
    contentKind: 'geometry',
    fileType: 'survey',
    extension: 'gpx',
    mimeType: 'application/gpx+xml',
  },
];
