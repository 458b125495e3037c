import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import Crosshair from 'lucide-react-native/icons/crosshair';
import Globe from 'lucide-react-native/icons/globe';
import Import from 'lucide-react-native/icons/import';
import MapIcon from 'lucide-react-native/icons/map';
import MapPin from 'lucide-react-native/icons/map-pin';
import Merge from 'lucide-react-native/icons/merge';
import Navigation from 'lucide-react-native/icons/navigation';
import Network from 'lucide-react-native/icons/network';
import Share from 'lucide-react-native/icons/share';
import Telescope from 'lucide-react-native/icons/telescope';

import { formatLabel, type Label, msg } from '@/core/message';
import { hasWordPrefixes } from '@/core/searchText';
import type { ProjectPath } from '@/features/currentProject/projectRoute';
import type { IconSource } from '@/ui/Icon';

export interface ToolScreen {
  path: ProjectPath;
  label: Label;
  /** Holds the trade's other names for the tool, because the search reads it. */
  summary: Label;
  icon: IconSource;
}

export const TOTAL_STATION_SCREEN: ToolScreen = {
  path: 'total-station',
  label: msg('Total station'),
  summary: msg('Field book, radiation, free station and set-out list'),
  icon: Telescope,
};

const TOOL_SCREENS: ToolScreen[] = [
  TOTAL_STATION_SCREEN,
  {
    path: 'capture',
    label: msg('GPS capture'),
    summary: msg('Measure points with the phone or an RTK GNSS receiver'),
    icon: MapPin,
  },
  {
    path: 'stakeout',
    label: msg('Stake out'),
    summary: msg('Live stakeout: set out points, lines, roads and slope stakes'),
    icon: Navigation,
  },
  {
    path: 'network',
    label: msg('Network adjustment'),
    summary: msg('Least squares, with residuals and error ellipses'),
    icon: Network,
  },
  {
    path: 'converter',
    label: msg('Convert coordinates'),
    summary: msg('Latitude and longitude, UTM and this grid'),
    icon: ArrowLeftRight,
  },
  {
    path: 'coordinate-system',
    label: msg('Coordinate system'),
    summary: msg('Projection, EPSG code, datum, geoid and scale factor'),
    icon: Globe,
  },
  {
    path: 'calibration',
    label: msg('Site calibration'),
    summary: msg('Localization of GPS on known marks or a benchmark'),
    icon: Crosshair,
  },
  {
    path: 'plan-sheet',
    label: msg('Plan sheet'),
    summary: msg('The site to scale with a title block, to print or send'),
    icon: MapIcon,
  },
  {
    path: 'import',
    label: msg('Import'),
    summary: msg('CSV, DXF, LandXML, GeoJSON, KML or GPX'),
    icon: Import,
  },
  {
    path: 'export',
    label: msg('Export'),
    summary: msg('PDF report, CSV, DXF, LandXML, Shapefile or KML'),
    icon: Share,
  },
  { path: 'merge', label: msg('Merge'), summary: msg('Add another crew’s work'), icon: Merge },
];

/** The tools that are screens of a project, not calculators, and match `query`. */
export function searchScreens(query: string): ToolScreen[] {
  return TOOL_SCREENS.filter(({ label, summary }) =>
    hasWordPrefixes(`${formatLabel(label)} ${formatLabel(summary)}`, query),
  );
}
