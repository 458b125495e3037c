import type { SurfaceVolume } from '@/domain/surface/volume';
import type { ReportValue } from '@/model/report';

import { defineCalculator } from '../core/definition';
import { createValue, describeScale } from '../core/reportParts';
import { computeVolumeResult } from './computeVolumeResult';
import { EXAMPLE_STOCKPILE } from './examples';
import { VOLUME_FIELDS, type VolumeInput } from './surfaceFields';
import { buildDataTables, describeSurface, describeSurfaceMethod } from './surfaceReport';

const BASE_METHODS: Record<VolumeInput['base'], string> = {
  own: 'a base triangulated through the points of the edge',
  level: 'the base level',
  surface: 'the base surface',
};

function describeVolume(
  volume: SurfaceVolume,
  { base }: VolumeInput,
): { headline: ReportValue[]; values: ReportValue[] } {
  const isOwnBase = base === 'own';
  const cut = createValue(
    'total_cut',
    isOwnBase ? 'Volume above base' : 'Total cut',
    'volume',
    volume.cutVolume,
  );
  const fill = createValue(
    'total_fill',
    isOwnBase ? 'Volume below base' : 'Total fill',
    'volume',
    volume.fillVolume,
  );
  const net = createValue('net', 'Net volume', 'volume', volume.cutVolume - volume.fillVolume);
  const planArea = createValue('plan_area', 'Plan area', 'area', volume.planArea);
  if (!isOwnBase) return { headline: [cut, fill, net], values: [planArea] };
  const [larger, smaller] = volume.fillVolume > volume.cutVolume ? [fill, cut] : [cut, fill];
  return { headline: [larger, planArea], values: [smaller, net] };
}

function describeBase({ baseLevel, baseSurface }: VolumeInput): ReportValue {
  return baseLevel === null
    ? createValue('base', 'Measured to', 'text', baseSurface?.name ?? 'own base')
    : createValue('base_level', 'Base level', 'length', baseLevel);
}

export const surfaceVolumeCalculator = defineCalculator({
  type: 'surface-volume',
  label: 'Surface volume',
  summary: 'A stockpile, or cut and fill to a level or another surface',
  inputVersion: 1,
  fields: VOLUME_FIELDS,
  usesScale: 'factor',
  computeResult: computeVolumeResult,
  buildReport({ ground, volume, contours, cutFillSketch }, input, { scale }) {
    const { headline, values } = describeVolume(volume, input);
    return {
      headline,
      values: [
        ...values,
        describeBase(input),
        createValue('cut_area', 'Area in cut', 'area', volume.cutArea),
        createValue('fill_area', 'Area in fill', 'area', volume.fillArea),
        createValue('max_cut', 'Highest above base', 'length', volume.maxCutDepth),
        createValue('max_fill', 'Deepest below base', 'length', volume.maxFillDepth),
        ...describeSurface(ground, input),
        ...describeScale({ ...scale, basis: input.basis }),
      ],
      sketches: contours ? [contours.sketch, cutFillSketch] : [cutFillSketch],
      tables: buildDataTables(ground),
      method: `${describeSurfaceMethod(input)} Volumes are exact prisms between the triangles and ${BASE_METHODS[input.base]}, split at the zero line. Cut is above the base, and net is cut less fill.`,
    };
  },
  buildDataset: ({ dataset }) => dataset,
  example: { title: 'Gravel stockpile', texts: EXAMPLE_STOCKPILE },
});
