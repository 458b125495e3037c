export const deferredRoutes = require.context('../app');
