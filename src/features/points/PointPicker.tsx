import MapIcon from 'lucide-react-native/icons/map';
import MapPin from 'lucide-react-native/icons/map-pin';
import { useMemo, useState, type ReactElement } from 'react';

import { usePoints } from '@/features/data';
import { useCurrentProject } from '@/features/projects/currentProject';
import { isPlotted, type PlottedPoint } from '@/model/point';
import { formatCount } from '@/quantities/formatText';
import { Button } from '@/ui/Button';
import { EmptyState } from '@/ui/EmptyState';
import { Sheet } from '@/ui/Sheet';

import { PointListView } from './PointListView';
import { PointSearchBar, usePointSearch } from './PointSearchBar';
import { listSelectedPoints, type Selection } from './selection';

interface PointPickerProps {
  title: string;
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
  const points = usePoints(useCurrentProject().id).data;
  const search = usePointSearch(useMemo(() => points?.all.filter(isPlotted) ?? [], [points]));
  const [selection, setSelection] = useState<Selection | null>(() =>
    mode === 'single' ? null : new Set(initialPointIds),
  );
  const pickPoints = (pickedPoints: PlottedPoint[]): void => {
    onClose();
    onPick(pickedPoints);
  };
  const actions = selection && (
    <Button
      label={`Use ${formatCount(selection.size, 'point')}`}
      variant="primary"
      isExpanded
      onPress={() => pickPoints(listSelectedPoints(selection, points).filter(isPlotted))}
    />
  );
  return (
    <Sheet title={title} isFullBleed actions={actions} onClose={onClose}>
      <PointSearchBar search={search}>
        {onOpenPlan && (
          <Button
            label="Plan"
            accessibilityLabel="Pick on the plan"
            icon={MapIcon}
            onPress={onOpenPlan}
          />
        )}
      </PointSearchBar>
      {search.points.length === 0 ? (
        <EmptyState
          icon={MapPin}
          title="No points yet"
          message="Capture, add or import points on the Points tab."
        />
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
