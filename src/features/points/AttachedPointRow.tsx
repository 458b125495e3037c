import MapPin from 'lucide-react-native/icons/map-pin';
import X from 'lucide-react-native/icons/x';
import { type ReactElement, useState } from 'react';

import { t } from '@/core/message';
import { useCurrentProject, useDisplayFormat } from '@/features/currentProject/currentProject';
import { usePoints } from '@/features/data';
import type { SurveyPoint } from '@/model/point';
import { IconButton } from '@/ui/Button';
import { ListRow } from '@/ui/ListRow';

import { describePosition } from './describePosition';
import { PointPicker } from './PointPicker';

function isAnyPoint(point: SurveyPoint): point is SurveyPoint {
  return true;
}

interface AttachedPointRowProps {
  pointId: string | null | undefined;
  onChange: (pointId: string | undefined) => void;
}

/** Shows and changes the point that a note or photo is attached to. */
export function AttachedPointRow({ pointId, onChange }: AttachedPointRowProps): ReactElement {
  const point = usePoints(useCurrentProject().id).data?.findById(pointId ?? '');
  const format = useDisplayFormat();
  const [isPicking, setIsPicking] = useState(false);
  return (
    <>
      <ListRow
        title={point ? t('Point {name}', { name: point.name }) : t('Attach to a point')}
        detail={point && describePosition(point, format)}
        icon={MapPin}
        accessory={
          point && (
            <IconButton
              label={t('Detach from {name}', { name: point.name })}
              icon={X}
              onPress={() => onChange(undefined)}
            />
          )
        }
        onPress={() => setIsPicking(true)}
      />
      {isPicking && (
        <PointPicker
          title={t('Attach to a point')}
          mode="single"
          isEligible={isAnyPoint}
          onPick={([{ id }]) => onChange(id)}
          onClose={() => setIsPicking(false)}
        />
      )}
    </>
  );
}
