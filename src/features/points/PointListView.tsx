import SearchX from 'lucide-react-native/icons/search-x';
import { type ReactElement, useMemo } from 'react';
import { StyleSheet } from 'react-native';

import { t } from '@/core/message';
import { useDisplayFormat } from '@/features/currentProject/currentProject';
import type { SurveyPoint } from '@/model/point';
import { Button } from '@/ui/Button';
import { EmptyState } from '@/ui/EmptyState';
import { Row } from '@/ui/layout';
import { List } from '@/ui/List';
import { SPACING } from '@/ui/theme';

import { PointRow } from './PointRow';
import { areAllSelected, fillRange, type Selection, togglePoints } from './selection';

/** Above the largest table, order no longer matters and a position would not fit its mark. */
const MAX_NUMBERED_COUNT = 500;

interface PointListViewProps<Point> {
  points: readonly Point[];
  /** While set, a press toggles the point. */
  selection: Selection | null;
  header?: ReactElement;
  onSelect: (selection: Selection) => void;
  onOpen: (point: Point) => void;
}

export function PointListView<Point extends SurveyPoint>({
  points,
  selection,
  header,
  onSelect,
  onOpen,
}: PointListViewProps<Point>): ReactElement {
  const format = useDisplayFormat();
  const orderedIds = useMemo(
    () => (selection && selection.size <= MAX_NUMBERED_COUNT ? [...selection] : []),
    [selection],
  );
  const renderPoint = (point: Point): ReactElement => {
    if (!selection) return <PointRow point={point} format={format} onPress={() => onOpen(point)} />;
    return (
      <PointRow
        point={point}
        format={format}
        isChecked={selection.has(point.id)}
        position={orderedIds.indexOf(point.id) + 1 || undefined}
        onPress={() => onSelect(togglePoints(selection, [point]))}
      />
    );
  };
  const selectionHeader = selection && points.length > 0 && (
    <Row isWrapping style={styles.selectionButtons}>
      <Button
        label={areAllSelected(selection, points) ? t('Select none') : t('Select all')}
        isExpanded
        onPress={() => onSelect(togglePoints(selection, points))}
      />
      <Button
        label={t('Select between')}
        isExpanded
        disabledReason={
          selection.size < 2 ? t('Select the first and the last point of a run') : null
        }
        onPress={() => onSelect(fillRange(selection, points))}
      />
    </Row>
  );
  return (
    <List
      items={points}
      getKey={(point) => point.id}
      renderItem={renderPoint}
      header={selectionHeader || header}
      empty={
        <EmptyState
          icon={SearchX}
          title={t('No point matches')}
          message={t('Try part of a name or a code.')}
        />
      }
    />
  );
}

const styles = StyleSheet.create({ selectionButtons: { paddingTop: SPACING.xs } });
