import { RADIANS_PER_DEGREE } from '@/core/angles';
import { msg, type RichText } from '@/core/message';
import type { Quantity } from '@/core/quantity';
import type { HorizontalCurve } from '@/domain/curves/horizontalCurve';
import { type DegreeDefinition, listGivenElements } from '@/domain/curves/solveCircularCurve';
import type { WorkingStep } from '@/model/report';

import { buildPhrase, createQuantities, createStep } from '../core/workingParts';
import { CURVE_FIELDS, type CurveInput } from './curveFields';
import type { CurveResult } from './curveResult';

/** Symbols in a formula, or quantities in its substitution. */
type DeltaTerms = Record<'length' | 'radius', RichText | Quantity>;

/** Each length of a circular curve is R times `factor`, a function of Δ. */
const ELEMENTS = [
  {
    key: 'tangent',
    symbol: msg('T'),
    expressDelta: ({ length, radius }: DeltaTerms) =>
      msg('2 arctan({length} / {radius})', { length, radius }),
    factor: msg('tan(Δ/2)'),
    substituteDelta: (delta: Quantity) => msg('tan({delta} / 2)', { delta }),
  },
  {
    key: 'arc',
    symbol: msg('L'),
    expressDelta: ({ length, radius }: DeltaTerms) =>
      msg('{length} / {radius} × 180° / π', { length, radius }),
    factor: msg('(Δ in radians)'),
    substituteDelta: ({ value }: Quantity): Quantity => ({
      kind: 'factor',
      value: value * RADIANS_PER_DEGREE,
    }),
  },
  {
    key: 'longChord',
    symbol: msg('LC'),
    expressDelta: ({ length, radius }: DeltaTerms) =>
      msg('2 arcsin({length} / (2 × {radius}))', { length, radius }),
    factor: msg('(2 sin(Δ/2))'),
    substituteDelta: (delta: Quantity) => msg('(2 sin({delta} / 2))', { delta }),
  },
  {
    key: 'external',
    symbol: msg('E'),
    expressDelta: ({ length, radius }: DeltaTerms) =>
      msg('2 arccos({radius} / ({radius} + {length}))', { length, radius }),
    factor: msg('(sec(Δ/2) − 1)'),
    substituteDelta: (delta: Quantity) => msg('(sec({delta} / 2) − 1)', { delta }),
  },
  {
    key: 'middleOrdinate',
    symbol: msg('M'),
    expressDelta: ({ length, radius }: DeltaTerms) =>
      msg('2 arccos(1 − {length} / {radius})', { length, radius }),
    factor: msg('(1 − cos(Δ/2))'),
    substituteDelta: (delta: Quantity) => msg('(1 − cos({delta} / 2))', { delta }),
  },
] as const;

function createDegreeStep(
  degree: number,
  { degreeBasis, degreeLength }: DegreeDefinition,
  radius: Quantity,
): WorkingStep {
  const [length] = createQuantities('length', degreeLength);
  const isChord = degreeBasis === 'chord';
  const factor = ELEMENTS[isChord ? 2 : 1].substituteDelta({ kind: 'angle', value: degree });
  const formula = isChord ? msg('R = chord / (2 sin(D/2))') : msg('R = arc / (D in radians)');
  return createStep(CURVE_FIELDS.radius.label, formula, [length, ' / ', factor], radius);
}

/** The steps from the two given elements to Δ and R. */
function listSolvingSteps(
  { curve, degreeDefinition }: CurveResult,
  input: CurveInput,
): WorkingStep[] {
  const [delta] = createQuantities('angle', curve.delta);
  const [radius] = createQuantities('length', curve.circular.radius);
  const [first, second] = ELEMENTS.filter(({ key }) => input[key] !== null).map((element) => ({
    ...element,
    length: createQuantities('length', curve.circular[element.key]),
  }));
  const steps =
    input.degree === null ? [] : [createDegreeStep(input.degree, degreeDefinition, radius)];
  if (second) {
    const formula = msg(
      'Δ = the angle at which {factor} / {otherFactor} is {symbol} / {otherSymbol}',
      {
        factor: first.factor,
        otherFactor: second.factor,
        symbol: first.symbol,
        otherSymbol: second.symbol,
      },
    );
    const ratio = buildPhrase`${first.length} / ${second.length}`;
    steps.push(
      createStep(
        CURVE_FIELDS.delta.label,
        formula,
        [msg('the angle for {ratio}', { ratio })],
        delta,
      ),
    );
  } else if (input.delta === null) {
    const formula = msg('Δ = {expression}', {
      expression: first.expressDelta({ length: first.symbol, radius: msg('R') }),
    });
    const substitution = first.expressDelta({ length: first.length, radius });
    steps.push(createStep(CURVE_FIELDS.delta.label, formula, [substitution], delta));
  }
  if (input.radius === null && input.degree === null) {
    const { symbol, factor, length, substituteDelta } = first;
    steps.push(
      createStep(
        CURVE_FIELDS.radius.label,
        msg('R = {symbol} / {factor}', { symbol, factor }),
        [...length, ' / ', substituteDelta(delta)],
        radius,
      ),
    );
  }
  return steps;
}

function listTransitionSteps(curve: HorizontalCurve): WorkingStep[] {
  const { circular, entry, exit } = curve;
  const [radius, tangent, external, abscissa, entryShift, exitShift] = createQuantities(
    'length',
    circular.radius,
    curve.entryTangent,
    curve.external,
    entry?.shiftAbscissa ?? 0,
    entry?.shift ?? 0,
    exit?.shift ?? 0,
  );
  const [delta, entryAngle, exitAngle, arcAngle] = createQuantities(
    'angle',
    curve.delta,
    entry?.angle ?? 0,
    exit?.angle ?? 0,
    circular.delta,
  );
  return [
    createStep(
      CURVE_FIELDS.tangent.label,
      msg('T = k₁ + (R + p₁) × tan(Δ/2) + (p₂ − p₁) / sin Δ'),
      [
        msg(
          '{abscissa} + ({radius} + {entryShift}) × tan({delta} / 2) + ({exitShift} − {entryShift}) / sin {delta}',
          { abscissa, radius, entryShift, exitShift, delta },
        ),
      ],
      tangent,
    ),
    createStep(
      CURVE_FIELDS.external.label,
      msg('E = √((T − k₁)² + (R + p₁)²) − R'),
      buildPhrase`√((${tangent} − ${abscissa})² + (${radius} + ${entryShift})²) − ${radius}`,
      external,
    ),
    createStep(
      msg('Angle of the arc, which is Δ in L, LC and M'),
      msg('Δ − θ₁ − θ₂'),
      buildPhrase`${delta} − ${entryAngle} − ${exitAngle}`,
      arcAngle,
    ),
  ];
}

function listChainageSteps(
  { curve, tangentPoints }: CurveResult,
  piChainage: number,
): WorkingStep[] {
  const [tangent, length] = createQuantities('length', curve.entryTangent, curve.length);
  const startChainage = piChainage - tangent.value;
  const [pi, start, end] = createQuantities(
    'chainage',
    piChainage,
    startChainage,
    startChainage + length.value,
  );
  const startLabel = tangentPoints[0].label;
  const endLabel = tangentPoints[tangentPoints.length - 1].label;
  const endFormula =
    curve.entry || curve.exit
      ? msg('{endLabel} = {startLabel} + length with transitions', { startLabel, endLabel })
      : msg('EC = BC + L');
  return [
    createStep(
      msg('{label} chainage', { label: startLabel }),
      msg('{startLabel} = PI − T', { startLabel }),
      buildPhrase`${pi} − ${tangent}`,
      start,
    ),
    createStep(
      msg('{label} chainage', { label: endLabel }),
      endFormula,
      buildPhrase`${start} + ${length}`,
      end,
    ),
  ];
}

export function listCurveSteps(result: CurveResult, input: CurveInput): WorkingStep[] {
  const { circular, entry, exit } = result.curve;
  const hasTransition = entry !== null || exit !== null;
  const knownKeys = hasTransition ? ['tangent', 'external'] : listGivenElements(input);
  const [radius] = createQuantities('length', circular.radius);
  const [delta] = createQuantities('angle', circular.delta);
  return [
    ...(hasTransition ? listTransitionSteps(result.curve) : listSolvingSteps(result, input)),
    ...ELEMENTS.filter(({ key }) => !knownKeys.includes(key)).map(
      ({ key, symbol, factor, substituteDelta }) =>
        createStep(
          CURVE_FIELDS[key].label,
          msg('{symbol} = R × {factor}', { symbol, factor }),
          [radius, ' × ', substituteDelta(delta)],
          { kind: 'length', value: circular[key] },
        ),
    ),
    ...(input.piChainage === null ? [] : listChainageSteps(result, input.piChainage)),
  ];
}
