import Mountain from 'lucide-react-native/icons/mountain';
import Route from 'lucide-react-native/icons/route';
import Waypoints from 'lucide-react-native/icons/waypoints';

import { type Label, msg } from '@/core/message';
import type { DatasetKind } from '@/model/dataset';
import type { IconSource } from '@/ui/Icon';

export const DATASET_KIND_DISPLAY: Record<DatasetKind, { label: Label; icon: IconSource }> = {
  linework: { label: msg('Linework'), icon: Waypoints },
  alignment: { label: msg('Alignment'), icon: Route },
  surface: { label: msg('Surface'), icon: Mountain },
};
