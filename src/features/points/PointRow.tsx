import type { ComponentProps, ReactElement } from 'react';

import type { SurveyPoint } from '@/model/point';
import type { DisplayFormat } from '@/quantities/units';
import { ListRow } from '@/ui/ListRow';

import { describePosition } from './describePosition';

interface PointRowProps extends Omit<ComponentProps<typeof ListRow>, 'title' | 'detail'> {
  point: SurveyPoint;
  format: DisplayFormat;
}

export function PointRow({ point, format, ...props }: PointRowProps): ReactElement {
  const title = point.code ? `${point.name} · ${point.code}` : point.name;
  return <ListRow {...props} title={title} detail={describePosition(point, format)} />;
}
