import { registerRootComponent } from 'expo';
import { ExpoRoot } from 'expo-router';
import type { ComponentProps } from 'react';

import { type Services, ServicesContext } from '@/services/services';

type RouteContext = ComponentProps<typeof ExpoRoot>['context'];

/** `routeContext` is the entry point's `require.context` of src/app, in sync or lazy mode. */
export function registerApp(services: Services, routeContext: RouteContext): void {
  registerRootComponent(() => (
    <ServicesContext value={services}>
      <ExpoRoot context={routeContext} />
    </ServicesContext>
  ));
}
