import type { CalculationContext } from '@/calculators/core/definition';
import { getAppliedFactor } from '@/calculators/core/distanceScale';
import { msg } from '@/core/message';
import { type InputError, type Outcome, requireValue } from '@/core/outcome';
import { computeBearing, computeDistance } from '@/domain/geometry/plane';
import {
  type AngleTraverse,
  type AngleTraverseInput,
  computeAngleTraverse,
} from '@/domain/traverse/angleTraverse';
import { DEFAULT_REFRACTION_COEFFICIENT } from '@/domain/traverse/reduction';

import { type AngleTraverseForm } from './angleTraverseFields';

/** A reference closer than this many metres to its station gives no bearing. */
const MIN_SIGHT_LENGTH = 0.001;

/** These columns are optional in the schema only because the closing setup has none of them. */
function findBlankReadings({
  setups,
  hasSlopeDistances,
  carriesHeights,
}: AngleTraverseForm): InputError[] {
  const keys = [
    ...(hasSlopeDistances ? (['zenith'] as const) : []),
    ...(carriesHeights ? (['instrumentHeight', 'targetHeight'] as const) : []),
  ];
  return setups.flatMap((setup, index) =>
    keys
      .filter((key) => setup.distance !== null && setup[key] === null)
      .map((key) => ({
        code: 'blank',
        path: ['setups', index, key],
        message: msg('Enter a value'),
      })),
  );
}

function findCoincidentReferences(form: AngleTraverseForm): InputError[] {
  const sights = [
    ['backsight', form.start, msg('Must be a different point from the start')],
    ['closingReference', form.close, msg('Must be a different point from the closing point')],
  ] as const;
  return sights.flatMap(([key, station, message]) => {
    const reference = form[key];
    if (!station || !reference || computeDistance(station, reference) >= MIN_SIGHT_LENGTH)
      return [];
    return [{ code: 'coincidentPoints', path: [key], message }];
  });
}

function getOrientation({
  start,
  backsight,
  backsightBearing,
  firstBearing,
}: AngleTraverseForm): AngleTraverseInput['orientation'] {
  if (firstBearing !== null) return { sight: 'firstLeg', bearing: firstBearing };
  return {
    sight: 'backsight',
    bearing: backsightBearing ?? computeBearing(start, requireValue(backsight, 'backsight')),
  };
}

function getClosingBearing(form: AngleTraverseForm): AngleTraverseInput['closingBearing'] {
  if (form.shape === 'loop')
    return form.loopSight === 'backsight' ? getOrientation(form).bearing : 'firstLeg';
  const { close, closingReference } = form;
  return close && closingReference ? computeBearing(close, closingReference) : form.closingBearing;
}

export function computeAngleResult(
  form: AngleTraverseForm,
  { scale }: CalculationContext,
): Outcome<AngleTraverse> {
  const errors = [...findCoincidentReferences(form), ...findBlankReadings(form)];
  if (errors.length > 0) return { ok: false, errors };
  return computeAngleTraverse({
    start: form.start,
    close: form.shape === 'loop' ? form.start : form.close,
    orientation: getOrientation(form),
    closingBearing: getClosingBearing(form),
    setups: form.setups,
    carriesHeights: form.carriesHeights === true,
    refractionCoefficient: form.refractionCoefficient ?? DEFAULT_REFRACTION_COEFFICIENT,
    scaleFactor: getAppliedFactor(scale),
    rule: form.rule ?? 'bowditch',
  });
}
