import { type CalculationContext, type ReportContent } from '@/calculators/core/definition';
import { createValue } from '@/calculators/core/reportParts';
import { buildTable, type RowColumn } from '@/calculators/core/reportTables';
import { createMarker, createPath } from '@/calculators/core/sketchParts';
import { joinSentences, type Label, msg } from '@/core/message';
import { computeMaximum } from '@/core/statistics';
import { computeDistance, interpolatePoint } from '@/domain/geometry/plane';
import type { AngleTraverse } from '@/domain/traverse/angleTraverse';
import { countCorrectedAngles } from '@/domain/traverse/bearings';
import { getLargestSpread } from '@/domain/traverse/reduction';
import type { Check, ReportTable } from '@/model/report';
import type { Shape } from '@/model/sketch';

import { buildLimitCheck } from '../closureReport';
import { buildStationPoints, identifyStations, type StationIdentity } from '../traverse/stations';
import {
  buildStationTable,
  buildTraverseGeometry,
  summarizeTraverse,
} from '../traverse/traverseReport';
import type { AngleTraverseForm } from './angleTraverseFields';
import { type AngleTraverseLimits, computeLimits } from './limits';

function buildSetupTable(
  result: AngleTraverse,
  identities: readonly StationIdentity[],
): ReportTable {
  const { input, chain, closingSetupIndex, correction, heights } = result;
  const isCorrected = (index: number): boolean =>
    closingSetupIndex !== null &&
    (index === closingSetupIndex || countCorrectedAngles(chain, index) > 0);
  return buildTable('setups', msg('Reduced observations'), result.setups, [
    ['station', msg('At station'), 'text', (_, index) => identities[index].name],
    ['angle', msg('Angle'), 'angle', ({ angle }) => angle?.value],
    [
      'horizontal_distance',
      msg('Horizontal distance'),
      'length',
      (setup) => setup.horizontalDistance,
    ],
    [
      'angle_correction',
      msg('Angle correction'),
      'smallAngle',
      (_, index) => (isCorrected(index) ? correction : null),
    ],
    ['angle_spread', msg('Face spread'), 'smallAngle', ({ angle }) => angle?.spread],
    ['backsight_reading', msg('Mean backsight'), 'angle', ({ backsight }) => backsight?.value],
    [
      'foresight_reading',
      msg('Mean foresight'),
      'angle',
      ({ backsight, foresight }) => backsight && foresight?.value,
    ],
    ['zenith', msg('Zenith'), 'angle', ({ zenith }) => zenith?.value],
    ['zenith_spread', msg('Zenith spread'), 'smallAngle', ({ zenith }) => zenith?.spread],
    [
      'slope_distance',
      msg('Slope distance'),
      'length',
      ({ zenith }, index) => zenith && input.setups[index].distance,
    ],
    [
      'instrument_height',
      msg('Instrument height'),
      'length',
      (_, index) => input.setups[index].instrumentHeight,
    ],
    [
      'target_height',
      msg('Target height'),
      'length',
      (_, index) => input.setups[index].targetHeight,
    ],
    [
      'curvature_refraction',
      msg('Curvature and refraction'),
      'length',
      (setup) => heights && setup.curvatureAndRefraction,
    ],
    [
      'height_difference',
      msg('Height difference'),
      'length',
      (setup) => heights && setup.heightDifference,
    ],
  ]);
}

function buildHeightColumns({ heights }: AngleTraverse): RowColumn<unknown>[] {
  if (!heights) return [];
  const { raw, adjusted, misclosure } = heights;
  return [
    ['elevation', msg('Elevation'), 'length', (_, index) => adjusted[index]],
    [
      'elevation_correction',
      msg('Height correction'),
      'length',
      (_, index) => (misclosure === null ? null : adjusted[index] - raw[index]),
    ],
  ];
}

function buildFaceChecks({ setups }: AngleTraverse, limit: number): Check[] {
  if (setups.every(({ angle, zenith }) => (angle?.spread ?? zenith?.spread ?? null) === null))
    return [];
  const spreads = setups.map(getLargestSpread);
  const value = computeMaximum(spreads, (spread) => spread);
  const index = spreads.indexOf(value);
  const check = buildLimitCheck('face_spread', msg('Face spread'), 'smallAngle', { value, limit });
  return [
    {
      ...check,
      detail: msg(
        '{detail} (largest, in the {isZenith, select, true {zenith} other {angle}} at setup {number})',
        {
          detail: check.detail,
          isZenith: Math.abs(setups[index].zenith?.spread ?? 0) === value,
          number: index + 1,
        },
      ),
    },
  ];
}

function buildChecks(result: AngleTraverse, limits: AngleTraverseLimits): Check[] {
  const { angularMisclosure, heights } = result;
  const checks: Check[] = [];
  if (angularMisclosure !== null) {
    const comparison = { value: angularMisclosure, limit: limits.angularMisclosure };
    checks.push(
      buildLimitCheck('angular_closure', msg('Angular closure'), 'smallAngle', comparison),
    );
  }
  if (heights && heights.misclosure !== null) {
    const comparison = { value: heights.misclosure, limit: limits.heightMisclosure };
    checks.push(buildLimitCheck('height_closure', msg('Height closure'), 'length', comparison));
  }
  return [...checks, ...buildFaceChecks(result, limits.faceSpread)];
}

/** The known points and the station names. */
interface TraverseMarks extends Pick<
  AngleTraverseForm,
  'start' | 'backsight' | 'close' | 'closingReference' | 'stationPrefix'
> {
  setups: readonly { rowId: string; name: string | null }[];
}

/** A sight longer than the mean leg is shortened, so that it does not set the sketch's scale. */
function drawReferenceSights({ traverse }: AngleTraverse, form: TraverseMarks): Shape[] {
  const maxLength = traverse.totalLength / traverse.legs.length;
  const sights = [
    [form.start, form.backsight, msg('Backsight')],
    [form.close, form.closingReference, msg('Foresight')],
  ] as const;
  return sights.flatMap(([station, reference, defaultName]): Shape[] => {
    if (!station || !reference) return [];
    const fraction = maxLength / computeDistance(station, reference);
    if (fraction >= 1) {
      return [
        createPath('construction', [station, reference]),
        createMarker('known', reference, reference.name || defaultName),
      ];
    }
    const tip = interpolatePoint(station, reference, fraction / 2);
    return [
      createPath(
        'construction',
        [station, tip],
        reference.name ? msg('To {name}', { name: reference.name }) : defaultName,
      ),
    ];
  });
}

function describeReductions({
  angularMisclosure,
  angleCount,
  setups,
  heights,
  input,
}: AngleTraverse): Label[] {
  const sentences: Label[] = [];
  if (setups.some((setup) => setup.zenith)) {
    sentences.push(
      msg('Horizontal distance is slope distance times the sine of the zenith angle.'),
    );
  }
  if (heights) {
    sentences.push(
      msg(
        'Heights include curvature and refraction (k = {refractionCoefficient}); any misclosure is shared by distance.',
        { refractionCoefficient: input.refractionCoefficient },
      ),
    );
  }
  if (angularMisclosure !== null)
    sentences.push(
      msg('The angular misclosure is shared equally among {angleCount} angles.', { angleCount }),
    );
  return sentences;
}

export function buildAngleTraverseReport(
  result: AngleTraverse,
  form: TraverseMarks,
  { tolerances }: Pick<CalculationContext, 'tolerances'>,
): ReportContent {
  const { traverse, angularMisclosure, heights, input } = result;
  const identities = identifyStations(traverse, form, form.setups);
  const geometry = buildTraverseGeometry(traverse, identities, heights?.adjusted);
  const { headline, values, checks, sketches, method } = summarizeTraverse(
    traverse,
    geometry,
    input.rule,
    tolerances.closureDenominator,
  );
  if (angularMisclosure !== null) {
    headline.push(
      createValue('angular_misclosure', msg('Angular misclosure'), 'smallAngle', angularMisclosure),
    );
  }
  if (heights && heights.misclosure !== null) {
    values.unshift(
      createValue('height_misclosure', msg('Height misclosure'), 'length', heights.misclosure),
    );
  }
  const sightShapes = drawReferenceSights(result, form);
  return {
    headline,
    values,
    checks: [...checks, ...buildChecks(result, computeLimits(result, tolerances))],
    geometry,
    sketches: sketches.map((sketch) => ({ ...sketch, shapes: [...sketch.shapes, ...sightShapes] })),
    tables: [
      buildStationTable(traverse, identities, buildHeightColumns(result)),
      buildSetupTable(result, identities),
    ],
    points: buildStationPoints(traverse, identities, heights?.adjusted),
    method: joinSentences([...describeReductions(result), method]),
  };
}
