import type { StyleSpecification } from '@maplibre/maplibre-gl-style-spec';
import { useQuery } from '@tanstack/react-query';
import { useMemo, useState } from 'react';

import { listStoredCoverages } from '@/domain/tiles/storedCoverage';
import { getActiveSource, getTilePathTemplate } from '@/domain/tiles/tileSource';
import { useSettings } from '@/features/data';
import { useServices } from '@/services/services';
import { useTheme } from '@/ui/theme';

import { buildMapStyle, ONLINE_SOURCE_ID } from '../style/buildMapStyle';
import { DARK_PALETTE, LIGHT_PALETTE } from '../style/palette';
import { useIsConnected } from './useIsConnected';

export interface BaseMapState {
  /** Null while the world outline loads. */
  mapStyle: StyleSpecification | null;
  /** `cached`: the online map is on, but there is no network. */
  status: 'ready' | 'cached' | 'tileFailure' | 'startFailure';
  attribution: string;
  reportStartFailure: () => void;
  reportTileFailure: (sourceId: string) => void;
  retryLoad: () => void;
}

/** Chooses the tiles to draw. After one failed tile it requests no more until the user retries. */
export function useBaseMap(): BaseMapState {
  const { tileStore } = useServices();
  const { isDark } = useTheme();
  const settings = useSettings().map;
  const isConnected = useIsConnected();
  const outlineQuery = useQuery({
    queryKey: ['worldOutline'],
    queryFn: async () => (await import('../style/worldOutline')).buildWorldOutline(),
    gcTime: Infinity,
  });
  const worldOutline = outlineQuery.data;

  const source = getActiveSource(settings);
  const { kind, url, maxZoom } = source;
  const pathTemplate = getTilePathTemplate(source);
  const isOnlineRequested = settings.isOnlineMapEnabled && isConnected === true;

  const [hasStartFailure, setHasStartFailure] = useState(false);
  const [failedTemplate, setFailedTemplate] = useState<string | null>(null);
  // A change of source or connection clears the failure.
  if (failedTemplate && !(isOnlineRequested && failedTemplate === pathTemplate)) {
    setFailedTemplate(null);
  }

  const isOnline = isOnlineRequested && !failedTemplate;
  const { regions } = settings;
  const storedCoverages = useMemo(
    () =>
      listStoredCoverages(
        regions.filter((region) => getTilePathTemplate(region.source) === pathTemplate),
      ),
    [regions, pathTemplate],
  );

  const mapStyle = useMemo(() => {
    if (!worldOutline) return null;
    const storedUrl = tileStore.getUrlTemplate(pathTemplate);
    return buildMapStyle({
      palette: isDark ? DARK_PALETTE : LIGHT_PALETTE,
      worldOutline,
      storedTiles: storedCoverages.map((coverage) => ({ ...coverage, kind, url: storedUrl })),
      onlineTiles: isOnline ? { kind, url, maxZoom } : null,
    });
  }, [
    worldOutline,
    tileStore,
    isDark,
    pathTemplate,
    storedCoverages,
    isOnline,
    kind,
    url,
    maxZoom,
  ]);

  let status: BaseMapState['status'] = 'ready';
  if (hasStartFailure || outlineQuery.isError) status = 'startFailure';
  else if (failedTemplate) status = 'tileFailure';
  else if (settings.isOnlineMapEnabled && isConnected === false) status = 'cached';

  const hasTiles = status !== 'startFailure' && (isOnline || storedCoverages.length > 0);
  return {
    mapStyle,
    status,
    attribution: hasTiles ? source.attribution : '',
    reportStartFailure: () => setHasStartFailure(true),
    reportTileFailure(sourceId) {
      if (sourceId === ONLINE_SOURCE_ID) setFailedTemplate(pathTemplate);
    },
    retryLoad() {
      setHasStartFailure(false);
      setFailedTemplate(null);
      if (outlineQuery.isError) void outlineQuery.refetch();
    },
  };
}
