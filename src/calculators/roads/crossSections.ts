import { type Job, scaleProgress } from '@/core/job';
import { msg } from '@/core/message';
import { createFailure, createSuccess, type Outcome } from '@/core/outcome';
import { createCentreline } from '@/domain/alignment/centreline';
import type { Alignment } from '@/model/datasets/alignment';

import { type CalculationContext, defineCalculator } from '../core/definition';
import type { DistanceScale } from '../core/distanceScale';
import { describeAlignment } from './alignmentValues';
import { resolveAlignment, resolveGradedAlignment } from './centrelineSource';
import {
  addFormationValues,
  CROSS_SECTION_FIELDS,
  type CrossSectionInput,
} from './crossSectionFields';
import { computeEarthworks, type Earthworks, resolveFormation } from './earthworks';
import { buildEarthworksReport } from './earthworksReport';
import { readImportedSections, readSurveyedSections, readTypedSections } from './groundSections';

function resolveOptionalAlignment(
  input: CrossSectionInput,
  scale: DistanceScale,
): Outcome<Alignment | null> {
  if (input.centreline !== 'none') {
    return input.points ? resolveGradedAlignment(input, scale) : resolveAlignment(input, scale);
  }
  return input.points
    ? createFailure(
        'blank',
        ['centreline'],
        msg('Project points need a centreline to give their chainages'),
      )
    : createSuccess(null);
}

function* computeCrossSections(
  input: CrossSectionInput,
  { scale }: CalculationContext,
): Job<Outcome<Earthworks & { alignment: Alignment | null }>> {
  const alignment = resolveOptionalAlignment(input, scale);
  if (!alignment.ok) return alignment;
  const formation = resolveFormation(input, alignment.value);
  if (!formation.ok) return formation;
  const centreline = alignment.value && createCentreline(alignment.value);
  const readSections = input.source === 'imported' ? readImportedSections : readTypedSections;
  const ground =
    centreline && input.points
      ? yield* scaleProgress(readSurveyedSections(input, centreline), 0, 0.5)
      : readSections(input, centreline);
  if (!ground.ok) return ground;
  const groundPath = [{ typed: 'shots', points: 'points', imported: 'source' }[input.source]];
  const earthworks = yield* scaleProgress(
    computeEarthworks(
      ground.value,
      { centreline, getFormation: formation.value },
      input,
      groundPath,
    ),
    0.5,
    1,
  );
  if (!earthworks.ok) return earthworks;
  const warnings = [...ground.warnings, ...earthworks.warnings];
  return createSuccess({ ...earthworks.value, alignment: alignment.value }, warnings);
}

export const crossSectionsCalculator = defineCalculator({
  type: 'cross-sections',
  label: msg('Cross-sections'),
  summary: msg('Areas, catch points and volumes from ground levels and a formation'),
  inputVersion: 2,
  inputMigrations: { 1: addFormationValues },
  fields: CROSS_SECTION_FIELDS,
  usesScale: 'factor',
  computeResult: computeCrossSections,
  buildReport(result, input, { format }) {
    const report = buildEarthworksReport(result, input, format);
    if (!result.alignment) return report;
    return {
      ...report,
      values: [...report.values, ...describeAlignment(result.alignment, input.alignment?.name)],
    };
  },
  example: {
    title: msg('Side-hill sections'),
    texts: {
      formationWidth: '8',
      crossfall: '-2.5',
      cutSlope: '1.5',
      fillSlope: '2',
      shots: [
        { chainage: '0', offset: '-12', level: '52.6', formationLevel: '50' },
        { offset: '0', level: '51.5' },
        { offset: '12', level: '50.7' },
        { chainage: '20', offset: '-12', level: '52.1', formationLevel: '50.4' },
        { offset: '0', level: '50.5' },
        { offset: '12', level: '48.6' },
        { chainage: '40', offset: '-12', level: '50.3', formationLevel: '50.8' },
        { offset: '0', level: '49.6' },
        { offset: '12', level: '48.5' },
      ],
    },
  },
});
