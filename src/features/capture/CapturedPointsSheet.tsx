import MapPin from 'lucide-react-native/icons/map-pin';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { useMemo, useState, type ReactElement } from 'react';

import { PointRow } from '@/features/points/PointRow';
import { useDisplayFormat } from '@/features/projects/currentProject';
import { useProjectWriter } from '@/features/projects/useProjectWriter';
import type { SurveyPoint } from '@/model/point';
import type { PointList } from '@/model/pointList';
import { IconButton } from '@/ui/Button';
import { EmptyState } from '@/ui/EmptyState';
import { List } from '@/ui/List';
import { Sheet } from '@/ui/Sheet';

import { PointNameSheet } from './PointNameSheet';

interface CapturedPointsSheetProps {
  points: PointList;
  recentCodes: string[];
  onClose: () => void;
}

/** The project's points, newest first, with rename and delete. */
export function CapturedPointsSheet({
  points,
  recentCodes,
  onClose,
}: CapturedPointsSheetProps): ReactElement {
  const format = useDisplayFormat();
  const writeChanges = useProjectWriter();
  const [renamedPoint, setRenamedPoint] = useState<SurveyPoint | null>(null);
  const newestFirst = useMemo(() => points.all.slice().reverse(), [points]);

  function renderPoint(point: SurveyPoint): ReactElement {
    const { id, name } = point;
    const accessory = (
      <>
        <IconButton label={`Rename ${name}`} icon={Pencil} onPress={() => setRenamedPoint(point)} />
        <IconButton
          label={`Delete ${name}`}
          icon={Trash}
          onPress={() =>
            writeChanges({ points: { removeIds: [id] } }, { undoMessage: `Deleted ${name}` })
          }
        />
      </>
    );
    return <PointRow point={point} format={format} accessory={accessory} />;
  }

  return (
    <Sheet title="Points" isFullBleed onClose={onClose}>
      <List
        items={newestFirst}
        getKey={(point) => point.id}
        renderItem={renderPoint}
        empty={
          <EmptyState
            icon={MapPin}
            title="No points yet"
            message="Stand on a mark and tap Capture."
          />
        }
      />
      {renamedPoint && (
        <PointNameSheet
          title={`Rename ${renamedPoint.name}`}
          initialLabel={renamedPoint}
          points={points}
          pointId={renamedPoint.id}
          recentCodes={recentCodes}
          onSave={(label) =>
            writeChanges(
              { points: { put: [{ ...renamedPoint, ...label }] } },
              { undoMessage: `Saved ${label.name}` },
            )
          }
          onClose={() => setRenamedPoint(null)}
        />
      )}
    </Sheet>
  );
}
