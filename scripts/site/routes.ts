import { readdirSync } from 'node:fs';
import path from 'node:path';

/** The URL pattern of each screen in src/app, such as `/project/[projectId]/plan`. */
export function listRoutePatterns(): string[] {
  return readdirSync('src/app', { recursive: true, encoding: 'utf8' })
    .filter((filePath) => /^[^_+].*\.tsx?$/.test(path.basename(filePath)))
    .map((filePath) => {
      const segments = filePath.replace(/\.tsx?$/, '').split(path.sep);
      // A name in parentheses is a route group, which adds no segment.
      return `/${segments.filter((segment) => !/^(index|\(.*\))$/.test(segment)).join('/')}`;
    })
    .sort();
}
