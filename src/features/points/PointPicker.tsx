import MapPin from 'lucide-react-native/icons/map-pin';
import { type ReactElement, useMemo, useState } from 'react';

import { t } from '@/core/message';
import { useCurrentProject } from '@/features/currentProject/currentProject';
import { usePoints } from '@/features/data';
import { isPlotted, type PlottedPoint, type SurveyPoint } from '@/model/point';
import { Button } from '@/ui/Button';
import { EmptyState } from '@/ui/EmptyState';
import { Sheet } from '@/ui/Sheet';

import { PointListView } from './PointListView';
import { PointSearchBar } from './PointSearchBar';
import { listSelectedPoints, type Selection } from './selection';
import { usePointSearch } from './usePointSearch';

interface PointPickerProps<Point extends SurveyPoint> {
  title: string;
  mode: 'single' | 'ordered' | 'set';
  initialPointIds?: readonly string[];
  /** Defaults to the points that have grid coordinates. */
  isEligible?: (point: SurveyPoint) => point is Point;
  emptyMessage?: string;
  /** Called, after `onClose`, with the points in the order in which they were chosen. */
  onPick: (points: NoInfer<Point>[]) => void;
  /** Offers the map as another way to choose. */
  onOpenMap?: () => void;
  onClose: () => void;
}

/** Chooses among the project's points. */
export function PointPicker<Point extends SurveyPoint = PlottedPoint>({
  title,
  mode,
  initialPointIds,
  isEligible = isPlotted as (point: SurveyPoint) => point is Point & PlottedPoint,
  emptyMessage = t('Capture, add or import points on the Points tab.'),
  onPick,
  onOpenMap,
  onClose,
}: PointPickerProps<Point>): ReactElement {
  const points = usePoints(useCurrentProject().id).data;
  const search = usePointSearch(
    useMemo(() => points?.all.filter(isEligible) ?? [], [points, isEligible]),
  );
  const [selection, setSelection] = useState<Selection | null>(() =>
    mode === 'single' ? null : new Set(initialPointIds),
  );
  const pickPoints = (pickedPoints: Point[]): void => {
    onClose();
    onPick(pickedPoints);
  };
  const actions = selection && search.points.length > 0 && (
    <Button
      label={t('Use {count, plural, one {# point} other {# points}}', { count: selection.size })}
      variant="primary"
      isExpanded
      onPress={() => pickPoints(listSelectedPoints(selection, points).filter(isEligible))}
    />
  );
  return (
    <Sheet title={title} isFullBleed actions={actions} onClose={onClose}>
      <PointSearchBar search={search}>
        {onOpenMap && (
          <Button label={t('Map')} accessibilityLabel={t('Pick on the map')} onPress={onOpenMap} />
        )}
      </PointSearchBar>
      {search.points.length === 0 ? (
        <EmptyState icon={MapPin} title={t('No points yet')} message={emptyMessage} />
      ) : (
        <PointListView
          points={search.matches}
          selection={selection}
          onSelect={setSelection}
          onOpen={(point) => pickPoints([point])}
        />
      )}
    </Sheet>
  );
}
