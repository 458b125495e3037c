import { router } from 'expo-router';
import Share from 'lucide-react-native/icons/share';
import { type ReactElement, useCallback, useDeferredValue } from 'react';

import { t } from '@/core/message';
import { useCurrentProject, useDisplayFormat } from '@/features/currentProject/currentProject';
import { getProjectRoute } from '@/features/currentProject/projectRoute';
import { usePoints, useStore } from '@/features/data';
import { LiveGridQuestion } from '@/features/georeference/GridQuestion';
import { AccuracyRemedy } from '@/features/liveView/GridNotices';
import { LiveLayout } from '@/features/liveView/LiveLayout';
import { LiveMap } from '@/features/map/LiveMap';
import { PointCameraButton } from '@/features/photos/PointCameraButton';
import { describePosition } from '@/features/points/describePosition';
import { usePointsCsvExport } from '@/features/points/usePointsCsvExport';
import { QueryFallbackScreen } from '@/features/shell/MessageScreen';
import { IconButton } from '@/ui/Button';
import { useHasLargeText, useIsShortWindow } from '@/ui/compactLayout';
import { showToast } from '@/ui/overlay/toast';
import { Screen } from '@/ui/Screen';
import { useIsWideLayout } from '@/ui/theme';

import { CaptureControls } from './CaptureControls';
import { RecentPoints } from './CapturedPoints';
import { CaptureMenu } from './CaptureMenu';
import { PositionReadout } from './PositionReadout';

export function CaptureScreen(): ReactElement {
  const store = useStore();
  const isShort = useIsShortWindow();
  const hasLargeText = useHasLargeText();
  const isWide = useIsWideLayout();
  const { id: projectId, name: projectName } = useCurrentProject();
  const format = useDisplayFormat();
  const pointsQuery = usePoints(projectId);
  const exportPointsCsv = usePointsCsvExport();
  const showPoint = useCallback(
    async (pointId: string) => {
      const point = (await store.getPoints(projectId)).findById(pointId);
      if (!point) return;
      const onPress = (): void =>
        router.navigate(getProjectRoute(projectId, `stakeout?pointId=${pointId}`));
      showToast({
        message: `${point.name}\n${describePosition(point, format)}`,
        action: { label: t('Stake out'), onPress },
      });
    },
    [store, projectId, format],
  );
  // The router renders a new screen in one task. A deferred render is sliced.
  const hasOpened = useDeferredValue(true, false);
  const points = pointsQuery.data;
  if (!points) return <QueryFallbackScreen query={pointsQuery} />;
  if (!hasOpened)
    return (
      <Screen title={t('GPS capture')} isFullBleed>
        {null}
      </Screen>
    );

  const lastPoint = points.all.at(-1);
  const headerActions = (
    <>
      {lastPoint?.observation && <PointCameraButton point={lastPoint} />}
      <IconButton
        label={t('Export CSV')}
        icon={Share}
        disabledReason={points.all.length === 0 ? t('There are no points yet') : null}
        onPress={() => exportPointsCsv()}
      />
      <CaptureMenu />
    </>
  );
  return (
    <Screen
      title={t('GPS capture')}
      subtitle={isShort ? undefined : projectName}
      headerActions={headerActions}
      actions={<CaptureControls points={points} />}
      isFullBleed
    >
      <LiveLayout
        view={<LiveMap onPointPress={showPoint} />}
        isViewOptional={isShort && hasLargeText}
      >
        <PositionReadout />
        <AccuracyRemedy axes={['horizontal', 'vertical']} />
        {isWide && <RecentPoints points={points} />}
      </LiveLayout>
      <LiveGridQuestion />
    </Screen>
  );
}
