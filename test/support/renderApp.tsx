import { renderRouter } from 'expo-router/testing-library';

import { ServicesContext } from '@/services/services';
import { dismissToast } from '@/ui/overlay/toast';

import { createFakeServices } from '../fakes/services';

/**
 * Renders the real routes at `url` on fake services, and turns on Jest's fake timers. `services`
 * overrides single services; pass the `services` of an earlier render to restart the app on the
 * same device.
 */
export function renderApp({ url = '/', services: overrides = {} } = {}) {
  // The toast is module state, so that of an earlier test could satisfy an assertion.
  dismissToast();
  const services = createFakeServices(overrides);
  const view = renderRouter('src/app', {
    initialUrl: url,
    wrapper: ({ children }) => <ServicesContext value={services}>{children}</ServicesContext>,
  });
  return Object.assign(view, { services });
}
