import MapIcon from 'lucide-react-native/icons/map';
import MapPin from 'lucide-react-native/icons/map-pin';
import { useDeferredValue, useMemo, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { usePoints } from '@/features/data';
import { useCurrentProject, useDisplayFormat } from '@/features/projects/currentProject';
import { isPlotted, type PlottedPoint } from '@/model/point';
import { getNameKey } from '@/model/pointNames';
import { formatCount } from '@/quantities/formatText';
import { Button } from '@/ui/Button';
import { CheckMark } from '@/ui/CheckMark';
import { EmptyState } from '@/ui/EmptyState';
import { Row } from '@/ui/layout';
import { List } from '@/ui/List';
import { Sheet } from '@/ui/Sheet';
import { TextField } from '@/ui/TextField';
import { SPACING } from '@/ui/theme';

import { PointRow } from './PointRow';

interface PointPickerProps {
  title: string;
  /** `ordered` numbers the points as they are chosen. */
  mode: 'single' | 'ordered' | 'set';
  initialPointIds?: readonly string[];
  /** Called, after `onClose`, with the points in the order in which they were chosen. */
  onPick: (points: PlottedPoint[]) => void;
  /** Offers the plan as another way to choose. */
  onOpenPlan?: () => void;
  onClose: () => void;
}

/** Chooses among the project's points that have grid coordinates. */
export function PointPicker({
  title,
  mode,
  initialPointIds,
  onPick,
  onOpenPlan,
  onClose,
}: PointPickerProps): ReactElement {
  const format = useDisplayFormat();
  const points = usePoints(useCurrentProject().id).data;
  const [searchText, setSearchText] = useState('');
  const [selectedIds, setSelectedIds] = useState(initialPointIds ?? []);
  const searchKey = getNameKey(useDeferredValue(searchText));
  const matches = useMemo(
    () =>
      (points?.all ?? [])
        .filter(isPlotted)
        .filter(
          ({ name, code }) =>
            !searchKey || `${name} ${code ?? ''}`.toLowerCase().includes(searchKey),
        ),
    [points, searchKey],
  );
  const positions = useMemo(
    () => new Map(selectedIds.map((id, index) => [id, index + 1])),
    [selectedIds],
  );

  const pickPoints = (pointIds: readonly string[]): void => {
    onClose();
    onPick(pointIds.flatMap((id) => points?.findById(id) ?? []).filter(isPlotted));
  };
  const pressPoint = ({ id }: PlottedPoint): void => {
    if (mode === 'single') pickPoints([id]);
    else
      setSelectedIds(
        positions.has(id) ? selectedIds.filter((other) => other !== id) : [...selectedIds, id],
      );
  };
  const areAllSelected = matches.every(({ id }) => positions.has(id));
  const actions = mode !== 'single' && (
    <>
      <Button
        label={areAllSelected ? 'Clear' : 'Select all'}
        onPress={() =>
          setSelectedIds(
            areAllSelected ? [] : [...new Set([...selectedIds, ...matches.map(({ id }) => id)])],
          )
        }
      />
      <Button
        label={`Use ${formatCount(selectedIds.length, 'point')}`}
        variant="primary"
        isExpanded
        onPress={() => pickPoints(selectedIds)}
      />
    </>
  );

  return (
    <Sheet title={title} isFullBleed actions={actions} onClose={onClose}>
      <Row style={styles.search}>
        <TextField
          label="Search by name or code"
          isExpanded
          autoCapitalize="none"
          autoCorrect={false}
          value={searchText}
          onChangeText={setSearchText}
        />
        {onOpenPlan && (
          <Button
            label="Plan"
            accessibilityLabel="Pick on the plan"
            icon={MapIcon}
            onPress={onOpenPlan}
          />
        )}
      </Row>
      <List
        items={matches}
        getKey={(point) => point.id}
        renderItem={(point) => {
          const position = positions.get(point.id);
          const isChecked = mode === 'single' ? undefined : position !== undefined;
          const mark = isChecked !== undefined && (
            <CheckMark isChecked={isChecked} position={mode === 'ordered' ? position : undefined} />
          );
          return (
            <PointRow
              point={point}
              format={format}
              leading={mark}
              isChecked={isChecked}
              onPress={() => pressPoint(point)}
            />
          );
        }}
        empty={
          <EmptyState
            icon={MapPin}
            title={searchKey ? 'No point matches' : 'No points yet'}
            message={
              searchKey
                ? 'Try part of a name or a code.'
                : 'Capture, add or import points on the Points tab.'
            }
          />
        }
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  search: { alignItems: 'flex-end', paddingHorizontal: SPACING.lg, paddingBottom: SPACING.sm },
});
