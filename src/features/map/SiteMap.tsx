import { useIsFocused } from 'expo-router';
import MapIcon from 'lucide-react-native/icons/map';
import { type ReactElement, useMemo, useState } from 'react';
import { type LayoutChangeEvent, StyleSheet, View } from 'react-native';

import type { ProjectGeometry } from '@/application/geometry/listProjectGeometry';
import { locateObservedPoints } from '@/application/geometry/locateObservedPoints';
import { t } from '@/core/message';
import { describeReadError } from '@/features/data';
import type { Size } from '@/reports/drawing/drawing';
import { EmptyState } from '@/ui/EmptyState';
import { Spinner } from '@/ui/Spinner';

import { MapCanvas, type SiteMapProps } from './MapCanvas';
import { useProjectGeometry } from './useMapScene';

/** The map of the current project, for the Map tab, capture, stakeout and picking. It fills its parent. */
export function SiteMap(props: SiteMapProps & { geometry?: ProjectGeometry }): ReactElement {
  const { data = props.geometry, error } = useProjectGeometry(!props.geometry);
  // A map under another screen is not laid out again for each point that is measured there.
  const isFocused = useIsFocused();
  const [projectGeometry, setProjectGeometry] = useState(data);
  if (isFocused && projectGeometry !== data) setProjectGeometry(data);
  const provisionalGrid = props.isGridProvisional ? props.grid : null;
  const geometry = useMemo(
    () =>
      projectGeometry && provisionalGrid
        ? locateObservedPoints(projectGeometry, provisionalGrid)
        : projectGeometry,
    [projectGeometry, provisionalGrid],
  );
  const [size, setSize] = useState<Size | null>(null);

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
          title={t('Map unavailable')}
          message={describeReadError(error)}
        />
      );
    return geometry && size ? (
      <MapCanvas {...props} geometry={geometry} size={size} isOffSite={Boolean(props.geometry)} />
    ) : (
      <Spinner />
    );
  };

  return (
    <View testID="site-map" style={styles.view} onLayout={updateSize}>
      {renderContent()}
    </View>
  );
}

const styles = StyleSheet.create({ view: { flex: 1, overflow: 'hidden' } });
