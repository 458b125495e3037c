import MapPin from 'lucide-react-native/icons/map-pin';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactElement, useMemo, useState } from 'react';
import { View } from 'react-native';

import { planPointEdit } from '@/application/points/planPointEdit';
import { t } from '@/core/message';
import { readCaptureHistory } from '@/domain/gnss/captureHistory';
import { useDisplayFormat } from '@/features/currentProject/currentProject';
import { useStore } from '@/features/data';
import { PointNameSheet } from '@/features/points/PointNameSheet';
import { PointRow } from '@/features/points/PointRow';
import { useCorrectionWriter } from '@/features/updates/useCorrectionWriter';
import { useDeletion } from '@/features/updates/useDeletion';
import type { SurveyPoint } from '@/model/point';
import type { PointList } from '@/model/pointList';
import { IconButton } from '@/ui/Button';
import { EmptyState } from '@/ui/EmptyState';
import { List } from '@/ui/List';
import { Sheet } from '@/ui/Sheet';

const RECENT_POINT_COUNT = 4;

function CapturedPointRow({
  point,
  points,
}: {
  point: SurveyPoint;
  points: PointList;
}): ReactElement {
  const format = useDisplayFormat();
  const deleteRecords = useDeletion();
  const store = useStore();
  const writeCorrection = useCorrectionWriter();
  const [isRenaming, setIsRenaming] = useState(false);
  const { id, name } = point;
  const accessory = (
    <>
      <IconButton
        label={t('Rename {name}', { name })}
        icon={Pencil}
        onPress={() => setIsRenaming(true)}
      />
      <IconButton
        label={t('Delete {name}', { name })}
        icon={Trash}
        onPress={() => deleteRecords({ pointIds: [id] }, { subject: name })}
      />
    </>
  );
  return (
    <>
      <PointRow point={point} format={format} accessory={accessory} />
      {isRenaming && (
        <PointNameSheet
          title={t('Edit {name}', { name })}
          initialLabel={point}
          pointId={id}
          recentCodes={readCaptureHistory(points).recentCodes}
          onSave={(label) =>
            writeCorrection(() => planPointEdit(store, point, label), {
              undoMessage: t('Saved {name}', { name: label.name }),
            })
          }
          onClose={() => setIsRenaming(false)}
        />
      )}
    </>
  );
}

/** The project's points, newest first, with rename and delete. */
export function CapturedPointsSheet({
  points,
  onClose,
}: {
  points: PointList;
  onClose: () => void;
}): ReactElement {
  const newestFirst = useMemo(() => points.all.slice().reverse(), [points]);
  return (
    <Sheet title={t('Points')} isFullBleed onClose={onClose}>
      <List
        items={newestFirst}
        getKey={(point) => point.id}
        renderItem={(point) => <CapturedPointRow point={point} points={points} />}
        empty={
          <EmptyState
            icon={MapPin}
            title={t('No points yet')}
            message={t('Stand on a mark and tap Capture.')}
          />
        }
      />
    </Sheet>
  );
}

/** The start of the same list, for the side panel of a wide window. */
export function RecentPoints({ points }: { points: PointList }): ReactElement {
  return (
    <View>
      {points.all
        .slice(-RECENT_POINT_COUNT)
        .reverse()
        .map((point) => (
          <CapturedPointRow key={point.id} point={point} points={points} />
        ))}
    </View>
  );
}
