import MapPin from 'lucide-react-native/icons/map-pin';
import { useDeferredValue, useMemo, useState, type ReactElement } from 'react';

import { usePoints } from '@/features/data';
import { PointRow } from '@/features/points/PointRow';
import { useCurrentProject, useDisplayFormat } from '@/features/projects/currentProject';
import type { Observation } from '@/model/observation';
import type { SurveyPoint } from '@/model/point';
import { getNameKey } from '@/model/pointNames';
import { EmptyState } from '@/ui/EmptyState';
import { List } from '@/ui/List';
import { Sheet } from '@/ui/Sheet';
import { TextField } from '@/ui/TextField';

interface ObservedPointPickerProps {
  onPick: (pointId: string, observation: Observation) => void;
  onClose: () => void;
}

/** Lists observed points, newest first, including those that have no grid coordinates yet. */
export function ObservedPointPicker({ onPick, onClose }: ObservedPointPickerProps): ReactElement {
  const format = useDisplayFormat();
  const points = usePoints(useCurrentProject().id).data;
  const [searchText, setSearchText] = useState('');
  const searchKey = getNameKey(useDeferredValue(searchText));
  const matches = useMemo(
    () =>
      (points?.all ?? [])
        .filter(({ name, observation }) => observation && getNameKey(name).includes(searchKey))
        .reverse(),
    [points, searchKey],
  );
  const pickPoint = ({ id, observation }: SurveyPoint): void => {
    onClose();
    if (observation) onPick(id, observation);
  };
  return (
    <Sheet title="Point captured on the mark" isFullBleed onClose={onClose}>
      <List
        items={matches}
        getKey={({ id }) => id}
        header={
          <TextField label="Search by name" value={searchText} onChangeText={setSearchText} />
        }
        renderItem={(point) => (
          <PointRow point={point} format={format} onPress={() => pickPoint(point)} />
        )}
        empty={
          <EmptyState
            icon={MapPin}
            title="No captured point found"
            message="Stand on the mark and use Measure here."
          />
        }
      />
    </Sheet>
  );
}
