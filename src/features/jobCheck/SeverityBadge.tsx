import type { ReactElement } from 'react';

import type { Severity } from '@/application/jobCheck/finding';
import { formatLabel, type Label, msg } from '@/core/message';
import { Badge, type Status } from '@/ui/Notice';

const BADGES: Record<Severity | 'accepted', { status: Status; label: Label }> = {
  mistake: { status: 'danger', label: msg('Likely mistake') },
  unproved: { status: 'warning', label: msg('Not proved') },
  unfinished: { status: 'info', label: msg('To do') },
  accepted: { status: 'success', label: msg('Accepted') },
};

export function SeverityBadge({ severity }: { severity: Severity | 'accepted' }): ReactElement {
  const { status, label } = BADGES[severity];
  return <Badge status={status} label={formatLabel(label)} />;
}
