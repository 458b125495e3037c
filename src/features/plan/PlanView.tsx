import MapIcon from 'lucide-react-native/icons/map';
import { type ReactElement, type ReactNode, useMemo, useState } from 'react';
import { type LayoutChangeEvent, StyleSheet, View } from 'react-native';

import { t } from '@/core/message';
import { useDisplayFormat } from '@/features/currentProject/currentProject';
import { describeReadError } from '@/features/data';
import type { Size } from '@/reports/drawing/drawing';
import { EmptyState } from '@/ui/EmptyState';
import { Spinner } from '@/ui/Spinner';

import { PlanCanvas, type PlanSelectionProps } from './PlanCanvas';
import { PlanLegend } from './PlanLegend';
import { computeSiteBounds, listShownLayers } from './scene/planScene';
import { usePlanScene } from './usePlanScene';

interface PlanViewProps extends PlanSelectionProps {
  /** Buttons that are offered while the project has nothing to draw. */
  emptyActions?: ReactNode;
}

/** The plan of the current project. It fills its parent. */
export function PlanView({ emptyActions, ...selectionProps }: PlanViewProps): ReactElement {
  const format = useDisplayFormat();
  const { scene, error } = usePlanScene();
  const [size, setSize] = useState<Size | null>(null);
  const siteBounds = useMemo(() => scene && computeSiteBounds(scene), [scene]);
  const colorMap = scene && listShownLayers(scene).find((layer) => layer.colorMap)?.colorMap;

  const updateSize = ({ nativeEvent: { layout } }: LayoutChangeEvent): void => {
    const [width, height] = [layout.width, layout.height].map(Math.round);
    // A screen under another one in the browser's stack has no size.
    if (width > 0 && height > 0 && (width !== size?.width || height !== size.height))
      setSize({ width, height });
  };
  const renderContent = (): ReactElement => {
    if (error)
      return (
        <EmptyState
          icon={MapIcon}
          title={t('Plan unavailable')}
          message={describeReadError(error)}
        />
      );
    if (scene && !siteBounds) {
      return (
        <EmptyState
          icon={MapIcon}
          title={t('Nothing to draw yet')}
          message={t(
            'Points, imported linework and the figures of saved calculations appear here.',
          )}
        >
          {emptyActions}
        </EmptyState>
      );
    }
    if (!scene || !siteBounds || !size) return <Spinner />;
    return <PlanCanvas {...selectionProps} scene={scene} siteBounds={siteBounds} size={size} />;
  };
  return (
    <View style={styles.view}>
      <View testID="plan" style={styles.view} onLayout={updateSize}>
        {renderContent()}
      </View>
      {colorMap && size && <PlanLegend sketch={colorMap} width={size.width} format={format} />}
    </View>
  );
}

const styles = StyleSheet.create({ view: { flex: 1, overflow: 'hidden' } });
