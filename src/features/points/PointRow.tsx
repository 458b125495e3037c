import type { ComponentProps, ReactElement } from 'react';

import type { SurveyPoint } from '@/model/point';
import type { DisplayFormat } from '@/quantities/units';
import { ListRow } from '@/ui/ListRow';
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
  const rowProps = { ...props, title, detail: describePosition(point, format) };
  if (isChecked === undefined) return <ListRow {...rowProps} />;
  return <OptionRow {...rowProps} isChecked={isChecked} position={position} />;
}
