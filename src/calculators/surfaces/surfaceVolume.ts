import { joinSentences, msg } from '@/core/message';
import type { SurfaceVolume } from '@/domain/surface/volume';
import { EMPTY_GEOMETRY } from '@/model/geometry';
import type { ReportValue } from '@/model/report';

import { defineCalculator } from '../core/definition';
import { createValue, describeScale } from '../core/reportParts';
import { computeVolumeResult } from './computeVolumeResult';
import { EXAMPLE_STOCKPILE } from './examples';
import { SURFACE_INPUT_MIGRATIONS, VOLUME_FIELDS, type VolumeInput } from './surfaceFields';
import { buildDataTables, describeSurface, describeSurfaceMethod } from './surfaceReport';

function describeVolume(
  volume: SurfaceVolume,
  { base }: VolumeInput,
): { headline: ReportValue[]; values: ReportValue[] } {
  const isOwnBase = base === 'own';
  const cut = createValue(
    'total_cut',
    isOwnBase ? msg('Volume above base') : msg('Total cut'),
    'volume',
    volume.cutVolume,
  );
  const fill = createValue(
    'total_fill',
    isOwnBase ? msg('Volume below base') : msg('Total fill'),
    'volume',
    volume.fillVolume,
  );
  const net = createValue('net', msg('Net volume'), 'volume', volume.cutVolume - volume.fillVolume);
  const planArea = createValue('plan_area', msg('Plan area'), 'area', volume.planArea);
  if (!isOwnBase) return { headline: [cut, fill, net], values: [planArea] };
  const [larger, smaller] = volume.fillVolume > volume.cutVolume ? [fill, cut] : [cut, fill];
  return { headline: [larger, planArea], values: [smaller, net] };
}

function describeBase({ baseLevel, baseSurface }: VolumeInput): ReportValue {
  return baseLevel === null
    ? createValue('base', msg('Measured to'), 'text', baseSurface?.name ?? msg('own base'))
    : createValue('base_level', msg('Base level'), 'length', baseLevel);
}

export const surfaceVolumeCalculator = defineCalculator({
  type: 'surface-volume',
  label: msg('Surface volume'),
  summary: msg('A stockpile, or cut and fill to a level or another surface'),
  inputVersion: 2,
  inputMigrations: SURFACE_INPUT_MIGRATIONS,
  fields: VOLUME_FIELDS,
  usesScale: 'factor',
  computeResult: computeVolumeResult,
  buildReport({ ground, volume, contours, cutFillSketch, relief }, input, { scale }) {
    const { headline, values } = describeVolume(volume, input);
    return {
      headline,
      values: [
        ...values,
        describeBase(input),
        createValue('cut_area', msg('Area in cut'), 'area', volume.cutArea),
        createValue('fill_area', msg('Area in fill'), 'area', volume.fillArea),
        createValue('max_cut', msg('Highest above base'), 'length', volume.maxCutDepth),
        createValue('max_fill', msg('Deepest below base'), 'length', volume.maxFillDepth),
        ...describeSurface(ground, input),
        ...describeScale({ ...scale, basis: input.basis }),
      ],
      geometry: { ...EMPTY_GEOMETRY, relief },
      sketches: contours ? [contours.sketch, cutFillSketch] : [cutFillSketch],
      tables: buildDataTables(ground),
      method: joinSentences([
        describeSurfaceMethod(ground, input),
        msg(
          'Volumes are exact prisms between the triangles and {base, select, own {a base triangulated through the points of the edge} level {the base level} other {the base surface}}, split at the zero line. Cut is above the base, and net is cut less fill.',
          { base: input.base },
        ),
      ]),
    };
  },
  buildDataset: ({ dataset }) => dataset,
  example: { title: msg('Gravel stockpile'), texts: EXAMPLE_STOCKPILE },
});
