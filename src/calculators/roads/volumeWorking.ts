import { includeIf } from '@/core/lists';
import { joinParts, msg } from '@/core/message';
import type { Quantity } from '@/core/quantity';
import {
  type SectionAreas,
  type VolumeInterval,
  type VolumeOptions,
  type Volumes,
} from '@/domain/earthworks/volume';
import type { WorkingStep } from '@/model/report';

import { buildPhrase, createQuantities, createStep } from '../core/workingParts';

function describeInterval(
  { weights, length }: VolumeInterval,
  areas: Quantity[],
): Pick<WorkingStep, 'formula' | 'substitution'> {
  const [distance, ...weightLengths] = createQuantities('length', length, ...weights);
  if (weights.length === 2) {
    return {
      formula: msg('V = (A₁ + A₂) / 2 × L'),
      substitution: buildPhrase`(${areas[0]} + ${areas[1]}) / 2 × ${distance}`,
    };
  }
  if (Math.abs(weights[0] - weights[2]) < 1e-9) {
    return {
      formula: msg('V = (A₁ + 4A₂ + A₃) / 6 × L'),
      substitution: buildPhrase`(${areas[0]} + 4 × ${areas[1]} + ${areas[2]}) / 6 × ${distance}`,
    };
  }
  return {
    formula: msg(
      'V = A₁ × L(2 − r)/6 + A₂ × L(2 + r + 1/r)/6 + A₃ × L(2 − 1/r)/6, where r is the second spacing divided by the first',
    ),
    substitution: buildPhrase`${areas[0]} × ${weightLengths[0]} + ${areas[1]} × ${weightLengths[1]} + ${areas[2]} × ${weightLengths[2]}`,
  };
}

/** A step for each interval that has any of `material`, then their total. */
function listMaterialSteps(
  sections: readonly SectionAreas[],
  volumes: Volumes,
  material: 'cut' | 'fill',
): WorkingStep[] {
  const steps: WorkingStep[] = [];
  let sectionIndex = 0;
  for (const interval of volumes.intervals) {
    const areas = sections
      .slice(sectionIndex, sectionIndex + interval.weights.length)
      .map((section) => (material === 'cut' ? section.cutArea : section.fillArea));
    sectionIndex += areas.length - 1;
    if (interval[material] === 0) continue;
    const [from, to] = createQuantities('chainage', interval.from, interval.to);
    steps.push({
      title: msg('{material, select, cut {Cut} other {Fill}} from {from} to {to}', {
        material,
        from,
        to,
      }),
      ...describeInterval(interval, createQuantities('area', ...areas)),
      result: { kind: 'volume', value: interval[material] },
    });
  }
  const isCut = material === 'cut';
  const total = createStep(
    isCut ? msg('Total cut') : msg('Total fill'),
    msg('ΣV'),
    joinParts(
      steps.map(({ result }) => result),
      ' + ',
    ),
    { kind: 'volume', value: isCut ? volumes.totalCut : volumes.totalFill },
  );
  return [...steps, ...includeIf(steps.length > 1, total)];
}

export function listVolumeSteps(
  sections: readonly SectionAreas[],
  volumes: Volumes,
  options: VolumeOptions,
): WorkingStep[] {
  const getVolume = (key: Exclude<keyof Volumes, 'intervals'>): Quantity => ({
    kind: 'volume',
    value: volumes[key],
  });
  const [cut, fill, cutForFill, balance] = (
    ['totalCut', 'totalFill', 'cutForFill', 'balance'] as const
  ).map(getVolume);
  const [shrinkage, bulking] = createQuantities(
    'percent',
    options.shrinkage ?? 0,
    options.bulking ?? 0,
  );
  return [
    ...listMaterialSteps(sections, volumes, 'cut'),
    ...listMaterialSteps(sections, volumes, 'fill'),
    createStep(
      msg('Net volume'),
      msg('Cut − fill'),
      buildPhrase`${cut} − ${fill}`,
      getVolume('net'),
    ),
    ...includeIf(
      options.shrinkage !== null,
      createStep(
        msg('Cut needed for the fill'),
        msg('Fill / (1 − shrinkage)'),
        buildPhrase`${fill} / (1 − ${shrinkage})`,
        cutForFill,
      ),
      createStep(
        msg('Net after shrinkage'),
        msg('Cut − cut needed for the fill'),
        buildPhrase`${cut} − ${cutForFill}`,
        balance,
      ),
    ),
    ...includeIf(
      options.bulking !== null,
      createStep(
        msg('Cut when loose'),
        msg('Cut × (1 + bulking)'),
        buildPhrase`${cut} × (1 + ${bulking})`,
        getVolume('looseCut'),
      ),
      createStep(
        msg('Net when loose'),
        msg('Net × (1 + bulking)'),
        buildPhrase`${balance} × (1 + ${bulking})`,
        getVolume('looseBalance'),
      ),
    ),
  ];
}
