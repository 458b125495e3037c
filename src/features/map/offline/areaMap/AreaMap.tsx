import type { Feature } from 'geojson';
import Locate from 'lucide-react-native/icons/locate';
import { type ReactElement, useEffect, useMemo, useState } from 'react';
import { View } from 'react-native';

import { t } from '@/core/message';
import type { GeographicPosition } from '@/domain/geodesy/projectGrid';
import { expandBoundingBox, getBoxCentre } from '@/domain/tiles/mercator';
import { useSettings } from '@/features/data';
import { isAccessBlocked } from '@/features/location/locationTracker';
import { useLiveFix } from '@/features/location/useLiveFix';
import { IconButton } from '@/ui/Button';
import { showToast } from '@/ui/overlay/toast';
import { createStyleHook } from '@/ui/theme';

import { type NamedBox, SITE_MARGIN } from '../loadProjectArea';
import { createCollection, createFeature, createPointFeature } from './geoJson';
import { LayerButton } from './LayerButton';
import { MapSurface } from './MapSurface';
import { Overlay } from './Overlay';
import { getFitSize, type ViewportControl } from './useViewport';

/** From further out, a tap also zooms in. */
const DISTRICT_ZOOM = 9;

function createOutline({ bbox: [west, south, east, north] }: NamedBox): Feature {
  const coordinates = [
    [west, south],
    [east, south],
    [east, north],
    [west, north],
    [west, south],
  ];
  return createFeature({ type: 'LineString', coordinates });
}

/** Watches the location while mounted, until there is a fix or denied access (null) to report. */
function PositionRequest({
  onEnd,
}: {
  onEnd: (position: GeographicPosition | null) => void;
}): null {
  const { access, status, fix } = useLiveFix();
  useEffect(() => {
    if (status === 'current') onEnd(fix);
    else if (isAccessBlocked(access)) onEnd(null);
  }, [access, status, fix, onEnd]);
  return null;
}

interface AreaMapProps {
  control: ViewportControl;
  /** Marked, because a map without tiles has no other landmark. */
  site: NamedBox | null;
}

/** A map under a fixed frame. A tap centres the frame, so no drag or pinch is needed. */
export function AreaMap({ control, site }: AreaMapProps): ReactElement {
  const styles = useStyles();
  const { zoom } = control.camera;
  const { map: settings, units } = useSettings();
  const [isLocating, setIsLocating] = useState(false);
  const [position, setPosition] = useState<GeographicPosition | null>(null);

  const regionData = useMemo(
    () => createCollection(settings.regions.map(createOutline)),
    [settings.regions],
  );
  const siteData = useMemo(
    () =>
      createCollection(
        site ? [createPointFeature(getBoxCentre(site.bbox), { label: site.name })] : [],
      ),
    [site],
  );
  const positionData = useMemo(
    () => createCollection(position ? [createPointFeature(position)] : []),
    [position],
  );

  function showPosition(fix: GeographicPosition | null): void {
    setIsLocating(false);
    setPosition(fix);
    if (!fix)
      return showToast({ message: t('Allow location for this app to go to your position.') });
    const { latitude, longitude } = fix;
    control.setView(expandBoundingBox([longitude, latitude, longitude, latitude], SITE_MARGIN));
  }

  return (
    <>
      <MapSurface
        control={control}
        lengthUnit={units.lengthUnit}
        hint={isLocating ? t('Waiting for GPS') : null}
        onPress={(centre) =>
          control.setView({ centre, zoom: zoom < DISTRICT_ZOOM ? zoom + 2 : zoom })
        }
        foreground={
          <View style={styles.foreground}>
            <View style={[styles.frame, getFitSize(control.viewport)]} />
          </View>
        }
        buttons={
          <>
            <LayerButton />
            <IconButton
              label={t('Go to my position')}
              icon={Locate}
              onPress={() => setIsLocating(true)}
            />
          </>
        }
      >
        <Overlay id="region" data={regionData} />
        <Overlay id="point" data={siteData} />
        <Overlay id="position" data={positionData} />
      </MapSurface>
      {isLocating && <PositionRequest onEnd={showPosition} />}
    </>
  );
}

const useStyles = createStyleHook((colors) => ({
  foreground: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
  frame: { borderWidth: 3, borderRadius: 4, borderColor: colors.accent },
}));
