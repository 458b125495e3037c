import { useLocalSearchParams } from 'expo-router';
import { type ReactElement, useMemo } from 'react';
import { View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { createPointPick } from '@/application/geometry/mapPick';
import { useCurrentProject, useDisplayFormat } from '@/features/currentProject/currentProject';
import { useProjectGrid } from '@/features/currentProject/useProjectGrid';
import { usePoints } from '@/features/data';
import { describePick } from '@/features/map/describePick';
import { highlightPicks } from '@/features/map/scene/highlight';
import { SiteMap } from '@/features/map/SiteMap';
import { PointScreen } from '@/features/points/PointScreen';
import { useStaleness } from '@/features/updates/useStaleness';
import { isPlotted } from '@/model/point';
import type { PointList } from '@/model/pointList';
import { showToast } from '@/ui/overlay/toast';
import { createStyleHook, useIsWideLayout } from '@/ui/theme';

function PointMap({ points }: { points: PointList }): ReactElement {
  const format = useDisplayFormat();
  const staleness = useStaleness();
  const grid = useProjectGrid(useCurrentProject().georeference);
  const point = points.findById(useLocalSearchParams<{ pointId: string }>().pointId);
  const highlight = useMemo(
    () => highlightPicks(point && isPlotted(point) ? [createPointPick(point)] : []),
    [point],
  );
  return (
    <SiteMap
      start={{}}
      grid={grid}
      highlight={highlight}
      onPick={(pick) => showToast({ message: describePick(pick, format, staleness) })}
    />
  );
}

/** The form of a point, with the site map beside it in a wide window. */
export function PointMapScreen(): ReactElement {
  const styles = useStyles();
  const points = usePoints(useCurrentProject().id).data;
  const hasMap = useIsWideLayout() && points !== undefined && points.all.length > 0;
  return (
    <View style={styles.screen}>
      <View style={hasMap ? styles.form : styles.pane}>
        <PointScreen />
      </View>
      {hasMap && (
        <SafeAreaView role="complementary" edges={['top', 'right', 'bottom']} style={styles.pane}>
          <PointMap points={points} />
        </SafeAreaView>
      )}
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  screen: { flex: 1, flexDirection: 'row', backgroundColor: colors.background },
  form: { width: 460, borderRightWidth: 1, borderColor: colors.rule },
  pane: { flex: 1 },
}));
