import { type ReactElement, useState } from 'react';

import { createLinkedPoint, createTypedPoint } from '@/calculators/core/draft';
import { MapPicker } from '@/features/map/MapPicker';
import { usePickLinks } from '@/features/map/usePickLinks';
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

/** Chooses from the point list or on the map. A snap that cannot follow its source becomes typed coordinates. */
export function PointValuePicker({ onPick, ...props }: PointValuePickerProps): ReactElement {
  const { calculationId, entryFormat } = useInputEnvironment();
  const linkPicks = usePickLinks();
  const [isOnMap, setIsOnMap] = useState(false);
  const linkPoint = (point: PlottedPoint): PointValue =>
    createLinkedPoint(createSnapshot(point), entryFormat);
  return isOnMap ? (
    <MapPicker
      {...props}
      onPick={async (picks) =>
        onPick(
          (await linkPicks(calculationId, picks)).map((pick) =>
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
