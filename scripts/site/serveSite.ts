// Usage: npm run preview -- [port]
import { startSiteServer } from './siteServer';

void startSiteServer('dist', { port: Number(process.argv[2] ?? 8080) }).then(({ origin }) =>
  console.log(`Serving dist/ at ${origin}`),
);
