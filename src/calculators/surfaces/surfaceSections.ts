import { type Job, scaleProgress } from '@/core/job';
import { msg } from '@/core/message';
import { createFailure, createSuccess, type Outcome } from '@/core/outcome';
import { createCentreline } from '@/domain/alignment/centreline';
import { listPlanKeyPoints } from '@/domain/alignment/keyPoints';
import { listStations, MAX_STATION_COUNT } from '@/domain/alignment/stations';
import { interpolateLevel, type SectionPoint } from '@/domain/earthworks/crossSection';
import { simplifyLine } from '@/domain/surface/simplifyLine';
import type { Alignment } from '@/model/datasets/alignment';

import { type CalculationContext, defineCalculator } from '../core/definition';
import type { Fields, InputOf } from '../core/fields';
import { describeAlignment } from '../roads/alignmentValues';
import {
  CENTRELINE_FIELDS,
  EXAMPLE_CENTRELINE,
  resolveGradedAlignment,
} from '../roads/centrelineSource';
import { RANGE_FIELDS, RANGE_ZONE_FIELDS, resolveRange } from '../roads/chainageRange';
import {
  addFormationValues,
  EARTHWORKS_FIELDS,
  TYPED_FORMATION,
} from '../roads/crossSectionFields';
import {
  computeEarthworks,
  type DesignedSection,
  type Earthworks,
  resolveFormation,
} from '../roads/earthworks';
import { buildEarthworksReport } from '../roads/earthworksReport';
import { cutSections } from './cutSections';
import { EXAMPLE_HILLSIDE } from './examples';
import { type ResolvedSurface, resolveSurface } from './resolveSurface';
import { SAVED_SOURCE_FIELDS, SHAPING_FIELDS, SURFACE_INPUT_MIGRATIONS } from './surfaceFields';
import { buildDataTables, describeSurface } from './surfaceReport';

const FIELDS = {
  ...SAVED_SOURCE_FIELDS,
  ...CENTRELINE_FIELDS,
  interval: { kind: 'length', label: msg('Section interval'), sign: 'positive', defaultText: '20' },
  hasKeyPoints: {
    kind: 'toggle',
    label: msg('Sections at tangent points'),
    visibleWhen: { centreline: ['alignment'] },
  },
  sideWidth: {
    kind: 'length',
    label: msg('Width each side'),
    hint: msg('How far from the centreline to look for the catch points'),
    sign: 'positive',
    defaultText: '100',
  },
  depth: {
    kind: 'length',
    label: msg('Formation below profile'),
    isOptional: true,
    visibleWhen: TYPED_FORMATION,
  },
  ...EARTHWORKS_FIELDS,
  ...RANGE_FIELDS,
  ...RANGE_ZONE_FIELDS,
  ...SHAPING_FIELDS,
} as const satisfies Fields;

interface SectionsResult {
  ground: ResolvedSurface;
  alignment: Alignment;
  earthworks: Earthworks;
}

/** Ground drawn beyond each catch point, as a fraction of the width between them. */
const MARGIN_RATIO = 0.15;
const MAX_DRAWN_POINT_COUNT = 40;
const INITIAL_TOLERANCE = 0.001;

function simplifySectionLine(points: SectionPoint[]): SectionPoint[] {
  let line = points.map(({ offset, level }) => ({ e: offset, n: level }));
  for (let tolerance = INITIAL_TOLERANCE; line.length > MAX_DRAWN_POINT_COUNT; tolerance *= 2)
    line = simplifyLine(line, tolerance);
  return line.map(({ e, n }) => ({ offset: e, level: n }));
}

/** Reduces what is drawn of a section. Its areas and catch points stay those of the full ground. */
function reduceSection(section: DesignedSection): DesignedSection {
  const { ground, regions, leftCatch, rightCatch } = section;
  const margin = MARGIN_RATIO * (rightCatch.offset - leftCatch.offset);
  const [left, right] = [
    Math.max(leftCatch.offset - margin, ground[0].offset),
    Math.min(rightCatch.offset + margin, ground[ground.length - 1].offset),
  ].map((offset) => ({ offset, level: interpolateLevel(ground, offset) }));
  const inner = ground.filter(({ offset }) => offset > left.offset && offset < right.offset);
  return {
    ...section,
    ground: simplifySectionLine([left, ...inner, right]),
    regions: regions.map((region) => ({ ...region, outline: simplifySectionLine(region.outline) })),
  };
}

function* computeSurfaceSections(
  input: InputOf<typeof FIELDS>,
  { scale, readCodedGround }: CalculationContext,
): Job<Outcome<SectionsResult>> {
  const { interval, sideWidth } = input;
  if (sideWidth < (input.formationWidth ?? 0) / 2)
    return createFailure('range', ['sideWidth'], msg('Must be at least half the formation width'));
  const alignment = resolveGradedAlignment(input, scale);
  if (!alignment.ok) return alignment;
  const formation = resolveFormation(input, alignment.value);
  if (!formation.ok) return formation;
  const centreline = createCentreline(alignment.value);
  const range = resolveRange(centreline, input);
  if (!range.ok) return range;
  const keyPoints = input.hasKeyPoints ? listPlanKeyPoints(alignment.value) : [];
  const stations = listStations({ ...range.value, interval, keyPoints });
  if (!stations.ok) {
    return createFailure(
      'tooManySections',
      ['interval'],
      msg('This makes too many sections. The limit is {limit}.', { limit: MAX_STATION_COUNT }),
    );
  }

  const ground = yield* scaleProgress(resolveSurface(input, 1, readCodedGround), 0, 0.4);
  if (!ground.ok) return ground;
  const request = {
    surface: ground.value.surface,
    centreline,
    stations: stations.value,
    sideWidth,
    depth: input.depth ?? 0,
  };
  const groundSections = yield* scaleProgress(cutSections(request), 0.4, 0.8);
  if (!groundSections.ok) return groundSections;
  const earthworks = yield* scaleProgress(
    computeEarthworks(groundSections.value, { centreline, getFormation: formation.value }, input, [
      'sideWidth',
    ]),
    0.8,
    0.95,
  );
  if (!earthworks.ok) return earthworks;
  const drawnSections: DesignedSection[] = [];
  for (const section of earthworks.value.drawnSections) {
    yield 0.95;
    drawnSections.push(reduceSection(section));
  }
  return createSuccess(
    {
      ground: ground.value,
      alignment: alignment.value,
      earthworks: { ...earthworks.value, drawnSections },
    },
    [...groundSections.warnings, ...earthworks.warnings, ...ground.warnings],
  );
}

export const surfaceSectionsCalculator = defineCalculator({
  type: 'surface-sections',
  label: msg('Surface sections'),
  summary: msg('Cross-sections and volumes cut from a surface along a centreline'),
  inputVersion: 3,
  inputMigrations: { ...SURFACE_INPUT_MIGRATIONS, 2: addFormationValues },
  fields: FIELDS,
  usesScale: 'factor',
  computeResult: computeSurfaceSections,
  buildReport({ ground, alignment, earthworks }, input, { format }) {
    const report = buildEarthworksReport(earthworks, input, format);
    return {
      ...report,
      values: [
        ...report.values,
        ...describeSurface(ground, input),
        ...describeAlignment(alignment, input.alignment?.name),
      ],
      tables: [...report.tables, ...buildDataTables(ground)],
      method: msg(
        'Each section has a ground level at every triangle edge that it crosses. {method}',
        { method: report.method },
      ),
    };
  },
  example: {
    title: msg('Track across the hillside'),
    texts: {
      ...EXAMPLE_HILLSIDE,
      ...EXAMPLE_CENTRELINE,
      formationWidth: '8',
      crossfall: '-2.5',
      cutSlope: '1.5',
      fillSlope: '2',
    },
  },
});
