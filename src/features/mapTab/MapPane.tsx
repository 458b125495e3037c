import { router, useLocalSearchParams } from 'expo-router';
import MapIcon from 'lucide-react-native/icons/map';
import { type ReactElement, useEffect, useEffectEvent, useMemo, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDebouncedCallback } from 'use-debounce';

import { createPointPick } from '@/application/geometry/mapPick';
import { t } from '@/core/message';
import { useCurrentProject } from '@/features/currentProject/currentProject';
import { getProjectRoute } from '@/features/currentProject/projectRoute';
import { useProjectGrid } from '@/features/currentProject/useProjectGrid';
import { highlightPicks } from '@/features/map/scene/highlight';
import { SiteMap } from '@/features/map/SiteMap';
import { getCamera, type SiteView } from '@/features/map/siteView';
import { UncalibratedMap } from '@/features/map/UncalibratedMap';
import { useProjectGeometry } from '@/features/map/useMapScene';
import { useProjectView, useViewRecorder } from '@/features/map/useProjectView';
import type { ViewStart } from '@/features/map/useSiteView';
import { isPlotted } from '@/model/point';
import type { SiteCamera } from '@/model/projectView';
import { Button } from '@/ui/Button';
import { EmptyState } from '@/ui/EmptyState';

import { SelectionPanel } from './SelectionPanel';
import type { MapSelection } from './useMapSelection';

const CAMERA_WRITE_DELAY_MS = 600;

function CameraRecorder({ view: { drawn, size, mode } }: { view: SiteView }): null {
  const recordView = useViewRecorder();
  const recordCamera = useDebouncedCallback(
    (camera: SiteCamera | null) => recordView({ camera }),
    CAMERA_WRITE_DELAY_MS,
  );
  const camera = useMemo(
    () => (mode === 'fit' ? null : getCamera(drawn, size)),
    [mode, drawn, size],
  );
  const lastCameraRef = useRef(camera);
  useEffect(() => {
    if (camera !== lastCameraRef.current) recordCamera(camera);
    lastCameraRef.current = camera;
  }, [camera, recordCamera]);
  useEffect(() => () => void recordCamera.flush(), [recordCamera]);
  return null;
}

interface MapPaneProps {
  selection: MapSelection;
  isPanelBeside: boolean;
}

/** The Map tab: the site map at its last view, with the details of the selection. */
export function MapPane({ selection, isPanelBeside }: MapPaneProps): ReactElement {
  const { id: projectId, georeference } = useCurrentProject();
  const grid = useProjectGrid(georeference);
  const geometry = useProjectGeometry().data;
  const [{ camera }] = useProjectView();
  const { picks, isArea } = selection;
  const highlight = useMemo(() => highlightPicks(picks, isArea), [picks, isArea]);

  // `openMap` sets the parameter. It is cleared once applied, so that it can be set again.
  const { focus } = useLocalSearchParams<{ focus?: string }>();
  const point = geometry?.points.findById(focus ?? '');
  const focusPoint = point && isPlotted(point) ? point : undefined;
  const [request, setRequest] = useState<{ count: number; focus?: string; start?: ViewStart }>({
    count: 0,
  });
  if (geometry && focus !== request.focus)
    setRequest(
      focus
        ? { count: request.count + 1, focus, start: { focus: focusPoint } }
        : { ...request, focus },
    );
  const applyFocus = useEffectEvent(() => {
    selection.setPicks(focusPoint ? [createPointPick(focusPoint)] : []);
    router.setParams({ focus: undefined });
  });
  useEffect(() => {
    if (request.focus) applyFocus();
  }, [request.focus]);

  if (geometry?.points.all.length === 0 && geometry.figures.length === 0) {
    return (
      <EmptyState
        icon={MapIcon}
        title={t('Nothing to draw yet')}
        message={t('Points, imported drawings and the figures of saved calculations appear here.')}
      >
        <Button
          label={t('Import a file')}
          onPress={() => router.push(getProjectRoute(projectId, 'import'))}
        />
      </EmptyState>
    );
  }
  const uncalibratedSite = grid?.needsCalibration && georeference.site;
  if (uncalibratedSite && geometry?.figures.length === 0 && !geometry.points.all.some(isPlotted))
    return (
      <UncalibratedMap
        site={uncalibratedSite}
        onPointPress={(pointId) => router.push(getProjectRoute(projectId, `point/${pointId}`))}
      />
    );
  return (
    <View style={isPanelBeside ? styles.row : styles.column}>
      <SiteMap
        key={request.count}
        start={request.start ?? { camera }}
        grid={grid}
        highlight={highlight}
        hint={uncalibratedSite ? t('Calibrate to see GPS positions') : null}
        renderOverlay={(view) => <CameraRecorder view={view} />}
        onPick={selection.addPick}
      />
      {picks.length > 0 && <SelectionPanel selection={selection} isBeside={isPanelBeside} />}
    </View>
  );
}

const styles = StyleSheet.create({ column: { flex: 1 }, row: { flex: 1, flexDirection: 'row' } });
