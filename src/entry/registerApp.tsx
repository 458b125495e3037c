import { registerRootComponent } from 'expo';
import { ExpoRoot } from 'expo-router';
import type { ComponentProps } from 'react';

import { type Services, ServicesContext } from '@/services/services';

export type RouteContext = ComponentProps<typeof ExpoRoot>['context'];

/** `routeContext` loads the files of src/app, as `require.context` does. */
export function registerApp(services: Services, routeContext: RouteContext): void {
  registerRootComponent(() => (
    <ServicesContext value={services}>
      <ExpoRoot context={routeContext} />
    </ServicesContext>
  ));
}
