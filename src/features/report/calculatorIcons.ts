import AlignEndHorizontal from 'lucide-react-native/icons/align-end-horizontal';
import ArrowDownUp from 'lucide-react-native/icons/arrow-down-up';
import Blend from 'lucide-react-native/icons/blend';
import BookOpenText from 'lucide-react-native/icons/book-open-text';
import Calculator from 'lucide-react-native/icons/calculator';
import ChartArea from 'lucide-react-native/icons/chart-area';
import ChartSpline from 'lucide-react-native/icons/chart-spline';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import FlagTriangleRight from 'lucide-react-native/icons/flag-triangle-right';
import House from 'lucide-react-native/icons/house';
import Layers from 'lucide-react-native/icons/layers';
import ListOrdered from 'lucide-react-native/icons/list-ordered';
import Locate from 'lucide-react-native/icons/locate';
import Milestone from 'lucide-react-native/icons/milestone';
import Mountain from 'lucide-react-native/icons/mountain';
import MoveDiagonal from 'lucide-react-native/icons/move-diagonal';
import Pentagon from 'lucide-react-native/icons/pentagon';
import Pyramid from 'lucide-react-native/icons/pyramid';
import Radar from 'lucide-react-native/icons/radar';
import Radius from 'lucide-react-native/icons/radius';
import Route from 'lucide-react-native/icons/route';
import RulerDimensionLine from 'lucide-react-native/icons/ruler-dimension-line';
import Scaling from 'lucide-react-native/icons/scaling';
import ScanSearch from 'lucide-react-native/icons/scan-search';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import Sigma from 'lucide-react-native/icons/sigma';
import Slice from 'lucide-react-native/icons/slice';
import Spline from 'lucide-react-native/icons/spline';
import Tally2 from 'lucide-react-native/icons/tally-2';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import Triangle from 'lucide-react-native/icons/triangle';
import TriangleRight from 'lucide-react-native/icons/triangle-right';
import Waypoints from 'lucide-react-native/icons/waypoints';

import type { IconSource } from '@/ui/Icon';

const ICONS = new Map([
  ['traverse', Waypoints],
  ['area', Pentagon],
  ['curve', Spline],
  ['volume', Layers],
  ['tape', Sigma],
  ['triangle', Triangle],
  ['slope', TrendingUp],
  ['inverse', MoveDiagonal],
  ['radiation', Radar],
  ['set-out', ListOrdered],
  ['intersection', Blend],
  ['free-station', Locate],
  ['line-arc', RulerDimensionLine],
  ['offset-line', Tally2],
  ['circle', Radius],
  ['transformation', Scaling],
  ['angle-traverse', TriangleRight],
  ['deed', ScrollText],
  ['level-book', BookOpenText],
  ['two-peg-test', AlignEndHorizontal],
  ['vertical-curve', ChartSpline],
  ['alignment', Route],
  ['alignment-pegs', FlagTriangleRight],
  ['chainage-offset', Milestone],
  ['cut-sheet', ArrowDownUp],
  ['cross-sections', ChartArea],
  ['building', House],
  ['as-built', ScanSearch],
  ['as-staked', ClipboardCheck],
  ['surface', Mountain],
  ['surface-volume', Pyramid],
  ['surface-sections', Slice],
]);

export function getCalculatorIcon(type: string): IconSource {
  return ICONS.get(type) ?? Calculator;
}
