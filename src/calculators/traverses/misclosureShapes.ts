import { msg } from '@/core/message';
import { requireValue } from '@/core/outcome';
import { computeBounds, computeExtent } from '@/domain/geometry/plane';
import { computePrecision, type LinearClosure } from '@/domain/traverse/closure';
import type { PlanePoint } from '@/model/geometry';
import type { Sketch } from '@/model/sketch';

import { chooseEnlargement } from '../core/sketchParts';

/** The line from `known` towards the last point of `path`, enlarged until it can be seen. */
export function drawMisclosure(
  path: readonly PlanePoint[],
  knownPoint: PlanePoint,
  closure: LinearClosure | null,
): Pick<Sketch, 'shapes' | 'caption'> {
  if (!closure || computePrecision(closure) === null) return { shapes: [] };
  const extent = computeExtent(requireValue(computeBounds(path), 'bounds'));
  const enlargement = chooseEnlargement(extent, closure.linearMisclosure);
  const end = path[path.length - 1];
  const { e, n } = knownPoint;
  const tip = { e: e + (end.e - e) * enlargement, n: n + (end.n - n) * enlargement };
  const label =
    enlargement === 1 ? msg('Misclosure') : msg('Misclosure ×{enlargement}', { enlargement });
  return {
    shapes: [{ type: 'path', role: 'error', vertices: [{ e, n }, tip], isClosed: false, label }],
    caption:
      enlargement === 1
        ? msg('The misclosure of {linearMisclosure} is drawn to scale.', {
            linearMisclosure: { kind: 'length', value: closure.linearMisclosure },
          })
        : msg('The misclosure of {linearMisclosure} is drawn {enlargement} times its size.', {
            linearMisclosure: { kind: 'length', value: closure.linearMisclosure },
            enlargement,
          }),
  };
}
