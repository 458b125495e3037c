import Mountain from 'lucide-react-native/icons/mountain';
import Route from 'lucide-react-native/icons/route';
import Waypoints from 'lucide-react-native/icons/waypoints';

import { findCalculator } from '@/calculators/registry';
import { formatLabel, type Label, msg, t } from '@/core/message';
import type { DatasetKind } from '@/model/dataset';
import type { FigureSummary } from '@/model/figure';
import type { IconSource } from '@/ui/Icon';

export const DATASET_KIND_DISPLAY: Record<DatasetKind, { label: Label; icon: IconSource }> = {
  linework: { label: msg('Linework'), icon: Waypoints },
  alignment: { label: msg('Alignment'), icon: Route },
  surface: { label: msg('Surface'), icon: Mountain },
};

/** The calculator that computed a figure, or the kind of its dataset. */
export function describeFigureKind({ calculationType, dataset, isWorking }: FigureSummary): string {
  if (calculationType !== null)
    return formatLabel(findCalculator(calculationType)?.label ?? calculationType);
  if (isWorking) return t('Working figure');
  return dataset
    ? formatLabel(DATASET_KIND_DISPLAY[dataset.kind].label)
    : t('Drawn from point codes');
}
