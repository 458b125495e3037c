import Mountain from 'lucide-react-native/icons/mountain';
import Route from 'lucide-react-native/icons/route';
import Waypoints from 'lucide-react-native/icons/waypoints';

import type { DatasetKind } from '@/model/dataset';
import type { IconSource } from '@/ui/Icon';

export const DATASET_KIND_DISPLAY: Record<DatasetKind, { label: string; icon: IconSource }> = {
  linework: { label: 'Linework', icon: Waypoints },
  alignment: { label: 'Alignment', icon: Route },
  surface: { label: 'Surface', icon: Mountain },
};
