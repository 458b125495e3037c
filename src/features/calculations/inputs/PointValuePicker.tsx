import type { ReactElement } from 'react';

import { createLinkedPoint } from '@/calculators/core/draft';
import { PointPicker } from '@/features/points/PointPicker';
import type { PointValue } from '@/model/draft';
import { createSnapshot } from '@/model/point';

import { useInputEnvironment } from './inputContext';

interface PointValuePickerProps {
  title: string;
  mode: 'single' | 'ordered';
  onPick: (points: PointValue[]) => void;
  onClose: () => void;
}

export function PointValuePicker({ onPick, ...props }: PointValuePickerProps): ReactElement {
  const { entryFormat } = useInputEnvironment();
  return (
    <PointPicker
      {...props}
      onPick={(points) =>
        onPick(points.map((point) => createLinkedPoint(createSnapshot(point), entryFormat)))
      }
    />
  );
}
