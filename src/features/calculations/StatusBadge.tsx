import Check from 'lucide-react-native/icons/check';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactElement } from 'react';

import { t } from '@/core/message';
import type { CalculationStatus } from '@/model/calculation';
import type { DependencyEntry } from '@/model/dependency';
import { Badge } from '@/ui/Notice';

/** Marks a current result that fails a check or has a warning. */
export function ResultBadge({
  entry,
}: {
  entry: DependencyEntry | undefined;
}): ReactElement | null {
  if (entry?.failedCheckCount) return <Badge status="danger" label={t('Fails a check')} />;
  return entry?.warningCodes?.length ? <Badge status="warning" label={t('Has a warning')} /> : null;
}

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
