import Repeat2 from 'lucide-react-native/icons/repeat-2';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactElement } from 'react';

import { t } from '@/core/message';
import { isSteepSight } from '@/domain/cogo/sight';
import { isShotOrForesight } from '@/domain/fieldBook/reduceInstrumentSetup';
import { useDisplayFormat } from '@/features/currentProject/currentProject';
import { PointCameraButton } from '@/features/photos/PointCameraButton';
import { describePosition } from '@/features/points/describePosition';
import { getTargetName, type Pointing, type PointingRole } from '@/model/fieldBook';
import type { PointList } from '@/model/pointList';
import { IconButton } from '@/ui/Button';
import { Column, Row } from '@/ui/layout';
import { Badge } from '@/ui/Notice';
import { Text } from '@/ui/Text';

import { describeReadings } from './describeSight';
import { useFieldBookDeletion } from './useFieldBookDeletion';

interface LastPointingProps {
  pointing: Pointing;
  points: PointList;
  /** Readings that are typed and not stored would be lost if the system ended the app for the camera. */
  hasUnsavedReadings: boolean;
  onRepeat: (role: PointingRole, name: string) => void;
}

/** What was just stored, to be repeated on the other face or taken back. */
export function LastPointing({
  pointing,
  points,
  hasUnsavedReadings,
  onRepeat,
}: LastPointingProps): ReactElement {
  const format = useDisplayFormat();
  const deleteRecords = useFieldBookDeletion();
  const { id, setupId, pointId, role, code, zenith } = pointing;
  const name = getTargetName(pointing, points);
  const point = isShotOrForesight(pointing) && points.findById(pointId);
  return (
    <Row gap="xs" role="group" aria-label={t('Last pointing')}>
      <Column gap="none" isExpanded>
        <Text variant="strong" numberOfLines={1}>
          {code
            ? t('Stored {name} · {code}', { name, code })
            : t(
                '{role, select, backsight {Stored backsight} foresight {Stored foresight} check {Stored check on} other {Stored}} {name}',
                { role, name },
              )}
        </Text>
        <Text variant="label">
          {point ? describePosition(point, format) : describeReadings(pointing, format)}
        </Text>
        {isSteepSight(zenith) && (
          <Badge status="warning" label={t('Very steep: a level sight is 90° (100 gon)')} />
        )}
      </Column>
      {point && (
        <PointCameraButton
          point={point}
          disabledReason={hasUnsavedReadings ? t('Store the shot that you are typing first') : null}
        />
      )}
      <IconButton
        label={t('Sight {name} again', { name })}
        icon={Repeat2}
        onPress={() => onRepeat(role, name)}
      />
      <IconButton
        label={t('Delete the last pointing')}
        icon={Undo2}
        onPress={() => deleteRecords({ setupId, pointingIds: [id] }, name)}
      />
    </Row>
  );
}
