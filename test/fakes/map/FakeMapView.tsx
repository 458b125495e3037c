import { Text, View } from 'react-native';

import type { MapOverlayProps, MapViewProps } from '@/services/map';

/** Exposes its props on the host view, where a test reads them and fires their events. */
export function FakeMapView(props: MapViewProps) {
  return <View testID="map" {...props} />;
}

/** Renders each point feature as its label, with the test ID `map-<overlay id>`. */
export function FakeMapOverlay({ id, data }: MapOverlayProps) {
  return data.features
    .filter((feature) => feature.geometry.type === 'Point')
    .map((feature, index) => (
      <Text key={index} testID={`map-${id}`}>
        {feature.properties?.label}
      </Text>
    ));
}
