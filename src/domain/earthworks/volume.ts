import { msg } from '@/core/message';
import { createSuccess, type InputError, type Outcome, type Warning } from '@/core/outcome';
import { computeSum } from '@/core/statistics';

/** Areas are in square metres and are 0 or more. */
export interface SectionAreas {
  chainage: number;
  /** Distance along the alignment, where station equations make it differ from the chainage. */
  distance?: number;
  cutArea: number;
  fillArea: number;
}

export type VolumeRule = 'end-area' | 'prismoidal';

export interface VolumeOptions {
  rule: VolumeRule;
  /** Percentage by which dug material exceeds its volume in the ground. */
  bulking: number | null;
  /** Percentage by which compacted fill is less than its volume in the ground; below 100. */
  shrinkage: number | null;
}

export interface VolumeInterval {
  from: number;
  to: number;
  length: number;
  cut: number;
  fill: number;
  rule: VolumeRule;
  /** The length by which the area of each of its two or three sections is multiplied. */
  weights: number[];
  /** Surplus from the first section to `to`, as a volume in the ground. */
  massOrdinate: number;
}

export interface Volumes {
  intervals: VolumeInterval[];
  totalCut: number;
  totalFill: number;
  /** Cut minus fill: positive is a surplus. */
  net: number;
  /** The volume in the ground that makes the fill after shrinkage. */
  cutForFill: number;
  /** Cut minus `cutForFill`. */
  balance: number;
  looseCut: number;
  looseBalance: number;
}

/** Beyond this ratio of adjacent spacings, Simpson's rule gives one section a negative weight. */
const MAX_SPACING_RATIO = 2 + 1e-9;

export function getSectionDistance(section: SectionAreas): number {
  return section.distance ?? section.chainage;
}

function computeSpacing(from: SectionAreas, to: SectionAreas): number {
  return getSectionDistance(to) - getSectionDistance(from);
}

/** Simpson's weights for three sections, which are h/3 × (1, 4, 1) at equal spacing h. */
function computePrismoidWeights(sections: readonly SectionAreas[]): number[] | null {
  if (sections.length < 3) return null;
  const [first, middle, last] = sections;
  // The area diagram has a corner at a zero section, so no prismoid spans one.
  if (middle.cutArea === 0 && middle.fillArea === 0) return null;
  const ratio = computeSpacing(middle, last) / computeSpacing(first, middle);
  if (Math.max(ratio, 1 / ratio) > MAX_SPACING_RATIO) return null;
  const length = computeSpacing(first, last);
  return [2 - ratio, 2 + ratio + 1 / ratio, 2 - 1 / ratio].map((weight) => (weight * length) / 6);
}

function validateInput(sections: readonly SectionAreas[], options: VolumeOptions): InputError[] {
  const errors: InputError[] = [];
  for (let index = 1; index < sections.length; index++) {
    if (computeSpacing(sections[index - 1], sections[index]) > 0) continue;
    const path = ['sections', index, 'chainage'];
    errors.push({ code: 'notIncreasing', path, message: msg('Chainage must increase') });
  }
  if ((options.shrinkage ?? 0) >= 100) {
    errors.push({ code: 'range', path: ['shrinkage'], message: msg('Must be less than 100%') });
  }
  return errors;
}

function listRuleWarnings(intervals: VolumeInterval[], rule: VolumeRule): Warning[] {
  const count = intervals.filter((interval) => interval.rule !== rule).length;
  if (count === 0) return [];
  const message = msg(
    'End areas were used for {count, plural, one {# interval} other {# intervals}}, marked in the table. The prismoidal rule needs three sections at similar spacing, with no zero section between.',
    { count },
  );
  return [{ code: 'endAreaUsed', message }];
}

/** Cut and fill between consecutive sections. */
export function computeVolumes(
  sections: readonly SectionAreas[],
  options: VolumeOptions,
): Outcome<Volumes> {
  const errors = validateInput(sections, options);
  if (errors.length > 0) return { ok: false, errors };
  const compactedRatio = 1 - (options.shrinkage ?? 0) / 100;
  const looseRatio = 1 + (options.bulking ?? 0) / 100;
  const intervals: VolumeInterval[] = [];
  let totalCut = 0;
  let totalFill = 0;
  for (let index = 0; index < sections.length - 1;) {
    const group = sections.slice(index, index + 3);
    const prismoidWeights = options.rule === 'prismoidal' ? computePrismoidWeights(group) : null;
    const last = group[prismoidWeights ? 2 : 1];
    const length = computeSpacing(group[0], last);
    const weights = prismoidWeights ?? [length / 2, length / 2];
    const cut = computeSum(weights, (weight, sectionIndex) => weight * group[sectionIndex].cutArea);
    const fill = computeSum(
      weights,
      (weight, sectionIndex) => weight * group[sectionIndex].fillArea,
    );
    totalCut += cut;
    totalFill += fill;
    intervals.push({
      from: group[0].chainage,
      to: last.chainage,
      length,
      cut,
      fill,
      rule: prismoidWeights ? 'prismoidal' : 'end-area',
      weights,
      massOrdinate: totalCut - totalFill / compactedRatio,
    });
    index += weights.length - 1;
  }
  const cutForFill = totalFill / compactedRatio;
  const balance = totalCut - cutForFill;
  return createSuccess(
    {
      intervals,
      totalCut,
      totalFill,
      net: totalCut - totalFill,
      cutForFill,
      balance,
      looseCut: totalCut * looseRatio,
      looseBalance: balance * looseRatio,
    },
    listRuleWarnings(intervals, options.rule),
  );
}
