import Scan from 'lucide-react-native/icons/scan';
import type { ReactElement } from 'react';

import { formatLabel, t } from '@/core/message';
import type { Bounds } from '@/domain/geometry/plane';
import { useCurrentProject } from '@/features/currentProject/currentProject';
import { IconButton } from '@/ui/Button';
import { List } from '@/ui/List';
import { OptionRow } from '@/ui/OptionRow';
import { Sheet } from '@/ui/Sheet';

import { setLayerVisibility } from './layerVisibility';
import { BUILT_IN_LAYERS, type PlanScene } from './scene/planScene';

interface LayerSheetProps {
  scene: PlanScene;
  onZoom: (bounds: Bounds) => void;
  onClose: () => void;
}

interface LayerEntry {
  id: string;
  name: string;
  detail?: string;
  bounds?: Bounds | null;
}

export function LayerSheet({ scene, onZoom, onClose }: LayerSheetProps): ReactElement {
  const projectId = useCurrentProject().id;
  const { pointTree, pointBounds, layers, hiddenIds } = scene;
  const pointSummary = {
    detail: t('{count, plural, one {# point} other {# points}}', {
      count: pointTree.points.length,
    }),
    bounds: pointBounds,
  };
  const entries: LayerEntry[] = [
    ...Object.entries(BUILT_IN_LAYERS).map(([id, name]) => ({
      id,
      name: formatLabel(name),
      ...(id === 'points' && pointSummary),
    })),
    ...layers,
  ];
  const renderEntry = ({ id, name, detail, bounds }: LayerEntry): ReactElement => {
    const isVisible = !hiddenIds.has(id);
    const zoomButton = bounds && (
      <IconButton
        label={t('Zoom to {name}', { name })}
        icon={Scan}
        onPress={() => {
          setLayerVisibility(projectId, id, true);
          onZoom(bounds);
          onClose();
        }}
      />
    );
    return (
      <OptionRow
        title={name}
        detail={detail}
        isChecked={isVisible}
        accessory={zoomButton}
        onPress={() => setLayerVisibility(projectId, id, !isVisible)}
      />
    );
  };
  return (
    <Sheet title={t('Layers')} isFullBleed onClose={onClose}>
      <List items={entries} getKey={({ id }) => id} renderItem={renderEntry} />
    </Sheet>
  );
}
