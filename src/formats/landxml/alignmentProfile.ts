import { msg } from '@/core/message';
import { findProfileError } from '@/domain/alignment/profile';
import type { ProfileCurve, Pvi } from '@/model/datasets/alignment';

import type { XmlElement } from '../xml/element';
import { type LandXmlDocument, LandXmlError, readNumbers, requireLength } from './document';

function readCurve(source: XmlElement, document: LandXmlDocument): ProfileCurve | null {
  const readSize = (attribute: string): number =>
    Math.abs(requireLength(source, attribute, document));
  const createParabola = (inLength: number, outLength: number): ProfileCurve | null =>
    inLength > 0 && outLength > 0 ? { type: 'parabola', inLength, outLength } : null;
  switch (source.name) {
    case 'PVI':
      return null;
    case 'ParaCurve':
      return createParabola(readSize('length') / 2, readSize('length') / 2);
    case 'UnsymParaCurve':
      return createParabola(readSize('lengthIn'), readSize('lengthOut'));
    case 'CircCurve':
      return readSize('radius') > 0 ? { type: 'circle', radius: readSize('radius') } : null;
    default:
      throw new LandXmlError(msg('{name} is not supported', { name: source.name }));
  }
}

/** Reads a `ProfAlign`. Its stations are internal: they ignore the station equations. */
export function readProfile(
  profAlign: XmlElement,
  startStation: number,
  document: LandXmlDocument,
): Pvi[] {
  const profile = profAlign.children
    .filter((source) => source.name !== 'Feature')
    .map((source) => {
      const curve = readCurve(source, document);
      const values = readNumbers(source).map((value) => value * document.metresPerUnit);
      if (values.length < 2)
        throw new LandXmlError(msg('{name} has no station and elevation', { name: source.name }));
      return { distance: values[0] - startStation, z: values[1], curve };
    });
  const error = findProfileError(profile);
  if (!error) return profile;
  const station = startStation + profile[error.index].distance;
  throw new LandXmlError(
    msg('{message} at {station}', {
      message: error.message,
      station: { kind: 'chainage', value: station },
    }),
  );
}
