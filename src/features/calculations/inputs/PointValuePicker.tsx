import { type ReactElement, useState } from 'react';

import { createLinkedPoint, createTypedPoint } from '@/calculators/core/draft';
import { MapPicker } from '@/features/map/MapPicker';
import { PointPicker } from '@/features/points/PointPicker';
import type { PointValue } from '@/model/draft';
import { createSnapshot, type PlottedPoint } from '@/model/point';

import { useInputEnvironment } from './inputContext';

interface PointValuePickerProps {
  title: string;
  mode: 'single' | 'ordered';
  onPick: (points: PointValue[]) => void;
  onClose: () => void;
}

/** Chooses from the point list or on the map. A snap to a line becomes typed coordinates. */
export function PointValuePicker({ onPick, ...props }: PointValuePickerProps): ReactElement {
  const { entryFormat } = useInputEnvironment();
  const [isOnMap, setIsOnMap] = useState(false);
  const linkPoint = (point: PlottedPoint): PointValue =>
    createLinkedPoint(createSnapshot(point), entryFormat);
  return isOnMap ? (
    <MapPicker
      {...props}
      onPick={(picks) =>
        onPick(
          picks.map((pick) =>
            pick.point ? linkPoint(pick.point) : createTypedPoint(pick, entryFormat),
          ),
        )
      }
    />
  ) : (
    <PointPicker
      {...props}
      onPick={(points) => onPick(points.map(linkPoint))}
      onOpenMap={() => setIsOnMap(true)}
    />
  );
}
