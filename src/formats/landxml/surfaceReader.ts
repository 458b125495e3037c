import type { Job } from '@/core/job';
import { msg } from '@/core/message';
import type { Surface } from '@/model/datasets/surface';

import { addFace } from '../import/addFace';
import { listElements, type XmlElement } from '../xml/element';
import { type LandXmlDocument, LandXmlError, readNumbers, readPoint } from './document';

const ELEMENTS_PER_STEP = 500;

/** Keeps the file's faces, except those that it marks as invisible (outside a boundary). */
export function* readSurface(source: XmlElement, document: LandXmlDocument): Job<Surface> {
  const points = listElements(source, 'Definition', 'Pnts', 'P');
  const faces = listElements(source, 'Definition', 'Faces', 'F');
  const elementCount = points.length + faces.length;
  const surface: Surface = { coordinates: [], triangles: [] };
  const indicesById = new Map<number, number>();
  for (const [index, element] of points.entries()) {
    if (index % ELEMENTS_PER_STEP === 0) yield index / elementCount;
    const { id = index + 1 } = element.attributes;
    const point = readPoint(element, document);
    if (!point || point.z === null)
      throw new LandXmlError(msg('Point {id} has no elevation', { id }));
    if (indicesById.has(Number(id)))
      throw new LandXmlError(msg('Two points have the id {id}', { id }));
    indicesById.set(Number(id), index);
    surface.coordinates.push(point.e, point.n, point.z);
  }
  for (const [index, face] of faces.entries()) {
    if (index % ELEMENTS_PER_STEP === 0) yield (points.length + index) / elementCount;
    if (face.attributes.i === '1') continue;
    const corners = readNumbers(face).map((id) => indicesById.get(id) ?? -1);
    if (corners.includes(-1) || corners.length < 3 || corners.length > 4) {
      throw new LandXmlError(
        msg('The face "{text}" does not name three or four of its points', { text: face.text }),
      );
    }
    addFace(surface, corners);
  }
  if (surface.triangles.length > 0) return surface;
  throw new LandXmlError(msg('It has no faces. Export it with points and faces'));
}
