import Check from 'lucide-react-native/icons/check';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactElement } from 'react';

import { t } from '@/core/message';
import type { CalculationStatus } from '@/model/calculation';
import { Badge } from '@/ui/Notice';

/** Computed is neutral: green is kept for a passed check, and a computed result can fail one. */
export function StatusBadge({ status }: { status: CalculationStatus }): ReactElement {
  switch (status) {
    case 'draft':
      return <Badge status="info" icon={Pencil} label={t('Draft')} />;
    case 'computed':
      return <Badge status="info" icon={Check} label={t('Computed')} />;
    case 'stale':
      return <Badge status="warning" label={t('Stale')} />;
  }
}
