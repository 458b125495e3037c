import { useMemo, type ComponentProps, type ReactElement } from 'react';

import { useLocationTracker } from '@/features/location/useLiveFix';
import type { PositionFeed } from '@/features/map/positionFeed';
import { ProjectMap } from '@/features/map/ProjectMap';

/** The project map with the marker of the current fix. */
export function LiveMap(
  props: Omit<ComponentProps<typeof ProjectMap>, 'positionFeed'>,
): ReactElement {
  const { store } = useLocationTracker();
  const positionFeed = useMemo(
    (): PositionFeed => ({
      subscribe: store.subscribe,
      getPosition() {
        const { status, fix } = store.getState();
        return status === 'current' ? fix : null;
      },
    }),
    [store],
  );
  return <ProjectMap {...props} positionFeed={positionFeed} />;
}
