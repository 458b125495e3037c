import type { ComponentProps, ReactElement } from 'react';

import { t } from '@/core/message';
import { useStaleness } from '@/features/updates/useStaleness';
import type { SurveyPoint } from '@/model/point';
import type { DisplayFormat } from '@/quantities/units';
import { ListRow } from '@/ui/ListRow';
import { Badge } from '@/ui/Notice';
import { OptionRow } from '@/ui/OptionRow';

import { describePosition } from './describePosition';

interface PointRowProps extends Pick<
  Partial<ComponentProps<typeof OptionRow>>,
  'isChecked' | 'position' | 'accessory' | 'onPress'
> {
  point: SurveyPoint;
  format: DisplayFormat;
}

/** Has a selection mark when `isChecked` is set. */
export function PointRow({
  point,
  format,
  isChecked,
  position,
  ...props
}: PointRowProps): ReactElement {
  const title = point.code ? `${point.name} · ${point.code}` : point.name;
  const children = useStaleness().pointIds.has(point.id) && (
    <Badge status="warning" label={t('Stale')} />
  );
  const rowProps = { ...props, title, children, detail: describePosition(point, format) };
  if (isChecked === undefined) return <ListRow {...rowProps} />;
  return <OptionRow {...rowProps} isChecked={isChecked} position={position} />;
}
