import Compass from 'lucide-react-native/icons/drafting-compass';
import Layers from 'lucide-react-native/icons/layers';
import Mountain from 'lucide-react-native/icons/mountain';
import Pentagon from 'lucide-react-native/icons/pentagon';
import Route from 'lucide-react-native/icons/route';
import Spline from 'lucide-react-native/icons/spline';
import Triangle from 'lucide-react-native/icons/triangle';
import Waypoints from 'lucide-react-native/icons/waypoints';

import { CALCULATOR_GROUPS, type CalculatorGroup } from '@/calculators/registry';
import type { IconSource } from '@/ui/Icon';

const PRIMARY_ICONS = new Map([
  ['traverse', Waypoints],
  ['area', Pentagon],
  ['curve', Spline],
  ['volume', Layers],
]);

const GROUP_ICONS: Record<CalculatorGroup['key'], IconSource> = {
  cogo: Compass,
  control: Triangle,
  roads: Route,
  surfaces: Mountain,
};

export function getCalculatorIcon(type: string): IconSource {
  const group = CALCULATOR_GROUPS.find(({ calculators }) =>
    calculators.some((definition) => definition.type === type),
  );
  return PRIMARY_ICONS.get(type) ?? GROUP_ICONS[group?.key ?? 'cogo'];
}
