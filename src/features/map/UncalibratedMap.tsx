import { type ReactElement, useMemo } from 'react';

import { initializeGeoreference } from '@/domain/geodesy/initializeGeoreference';
import type { GeographicPosition } from '@/domain/geodesy/projectGrid';
import { useProjectGrid } from '@/features/currentProject/useProjectGrid';
import { Spinner } from '@/ui/Spinner';

import { PositionMarker } from './PositionMarker';
import type { MapHighlight } from './scene/highlight';
import { SiteMap } from './SiteMap';

interface UncalibratedMapProps {
  site: GeographicPosition;
  followsPosition?: boolean;
  onPointPress: (pointId: string) => void;
}

const NO_HIGHLIGHT: MapHighlight = { marks: [], lines: [] };

/** The GPS positions of a project whose grid is not tied to the earth yet, drawn on their UTM zone. */
export function UncalibratedMap({
  site: { latitude, longitude },
  followsPosition,
  onPointPress,
}: UncalibratedMapProps): ReactElement {
  const grid = useProjectGrid(
    useMemo(
      () =>
        initializeGeoreference({ system: { kind: 'utm', zone: null } }, { latitude, longitude }),
      [latitude, longitude],
    ),
  );
  if (!grid) return <Spinner />;
  return (
    <SiteMap
      start={{ followsPosition }}
      grid={grid}
      isGridProvisional
      highlight={NO_HIGHLIGHT}
      renderOverlay={(view, setView) =>
        followsPosition && (
          <PositionMarker view={view} setView={setView} target={null} provisionalGrid={grid} />
        )
      }
      onPick={({ key }) => onPointPress(key)}
    />
  );
}
