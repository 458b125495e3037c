import { readdirSync } from 'node:fs';
import path from 'node:path';

/** Every file of src/app as a `require.context` key, such as `./project/[projectId]/capture.tsx`. */
export function listRouteKeys(): string[] {
  return readdirSync('src/app', { recursive: true, encoding: 'utf8' })
    .filter((filePath) => /\.tsx?$/.test(filePath))
    .map((filePath) => `./${filePath.replaceAll(path.sep, '/')}`)
    .sort();
}

/** The URL pattern of each screen, such as `/project/[projectId]/capture`. */
export function listRoutePatterns(): string[] {
  return listRouteKeys()
    .filter((key) => !/^[_+]/.test(path.basename(key)))
    .map((key) => {
      const segments = key
        .replace(/\.tsx?$/, '')
        .split('/')
        .slice(1);
      // A name in parentheses is a route group, which adds no segment.
      return `/${segments.filter((segment) => !/^(index|\(.*\))$/.test(segment)).join('/')}`;
    })
    .sort();
}
