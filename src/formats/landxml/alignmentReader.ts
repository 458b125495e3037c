import type { Job } from '@/core/job';
import { msg, type RichText, t } from '@/core/message';
import { createFailure, createSuccess, type Outcome, type Warning } from '@/core/outcome';
import { mapWithJobs } from '@/core/slices';
import { findMaximum } from '@/core/statistics';
import { computeAlignmentLength, createAlignment } from '@/domain/alignment/alignment';
import { computeElementPose } from '@/domain/alignment/elements';
import { computeDistance } from '@/domain/geometry/plane';
import type { Alignment, AlignmentElement, Pvi } from '@/model/datasets/alignment';

import { findChild, listElements, type XmlElement } from '../xml/element';
import { readStatedElement, type StatedElement } from './alignmentElements';
import { readAlignPis, readPiCurves } from './alignmentPis';
import { readProfile } from './alignmentProfile';
import {
  type LandXmlDocument,
  LandXmlError,
  type ReadContext,
  readLength,
  requireLength,
} from './document';
import { readRoad } from './roadReader';

/** One `Alignment` of a file. A refused one does not affect the others. */
export interface AlignmentReadResult {
  name: string;
  outcome: Outcome<Alignment>;
}

/** Coordinates rounded to the millimetre miss by less than this. */
const MAX_ROUNDING_GAP = 0.002;
/** Coordinates rounded to the centimetre miss by less than this; more is a different geometry. */
const MAX_ACCEPTED_GAP = 0.05;
const MIN_ELEMENT_LENGTH = 1e-6;
const UNREAD_CHILDREN = ['Cant'];

/** Compares each computed end with the stated end and with the start of the next element. */
function checkEnds(statedElements: StatedElement[], { warnings }: ReadContext): void {
  const gaps = statedElements.map(({ element, statedEnd }, index) => {
    const end = element.length > 0 ? computeElementPose(element, element.length, 1) : element;
    return Math.max(
      computeDistance(end, statedEnd),
      computeDistance(end, statedElements[index + 1]?.element ?? end),
    );
  });
  const index = gaps.indexOf(findMaximum(gaps, (gap) => gap));
  if (gaps[index] <= MAX_ROUNDING_GAP) return;
  const message: RichText = msg(
    'Element {number} ({name}) misses its end point or the next element by {length}',
    {
      number: index + 1,
      name: statedElements[index].name,
      length: { kind: 'length', value: gaps[index] },
    },
  );
  if (gaps[index] > MAX_ACCEPTED_GAP) throw new LandXmlError(message);
  warnings.push({ code: 'endMissed', message });
}

function checkLength({ source, document, warnings }: ReadContext, length: number): void {
  const statedLength = readLength(source, 'length', document) ?? length;
  if (Math.abs(statedLength - length) <= MAX_ACCEPTED_GAP) return;
  const message: RichText = msg(
    'The file states a length of {statedLength}, but its elements add up to {length}',
    {
      statedLength: { kind: 'length', value: statedLength },
      length: { kind: 'length', value: length },
    },
  );
  warnings.push({ code: 'lengthMismatch', message });
}

function readElements(context: ReadContext): AlignmentElement[] {
  const { source, document } = context;
  const children = listElements(source, 'CoordGeom')
    .flatMap((coordGeom) => coordGeom.children)
    .filter((child) => child.name !== 'Feature');
  if (children.length === 0)
    return readAlignPis(listElements(source, 'AlignPIs', 'AlignPI'), document);
  if (children.every((child) => child.name === 'Curve' && !findChild(child, 'Start'))) {
    return readPiCurves(source, children, document);
  }
  const statedElements = children.map((child) => readStatedElement(child, document));
  checkEnds(statedElements, context);
  return statedElements
    .map(({ element }) => element)
    .filter(({ length }) => length > MIN_ELEMENT_LENGTH);
}

function readStationing(
  { source, document, startStation }: ReadContext,
  length: number,
): Pick<Alignment, 'startChainage' | 'equations'> {
  const equations = listElements(source, 'StaEquation')
    .flatMap((equation) => {
      if (equation.attributes.staIncrement === 'decreasing') {
        throw new LandXmlError(msg('StaEquation with decreasing stations is not supported'));
      }
      const internalStation = requireLength(equation, 'staInternal', document);
      const aheadChainage = requireLength(equation, 'staAhead', document);
      const distance = internalStation - startStation;
      if (distance > -MAX_ROUNDING_GAP && distance < length + MAX_ROUNDING_GAP)
        return [{ distance, aheadChainage }];
      // FreeCAD records a junction as an equation that changes nothing, placed by its distance.
      if (Math.abs(startStation + internalStation - aheadChainage) < MAX_ROUNDING_GAP) return [];
      throw new LandXmlError(msg('StaEquation lies outside the alignment'));
    })
    .sort((first, second) => first.distance - second.distance);
  const atStart = equations.filter(({ distance }) => distance < MAX_ROUNDING_GAP).pop();
  return {
    startChainage: atStart ? atStart.aheadChainage - atStart.distance : startStation,
    equations: equations.filter(
      ({ distance }) => distance >= MAX_ROUNDING_GAP && distance <= length - MAX_ROUNDING_GAP,
    ),
  };
}

/** A faulty profile is left out with a warning, because the centreline is of use without it. */
function readFirstProfile({ source, document, startStation, warnings }: ReadContext): Pvi[] {
  const [profAlign, ...others] = listElements(source, 'Profile', 'ProfAlign');
  if (!profAlign) return [];
  const { name = '' } = profAlign.attributes;
  if (others.length > 0) {
    const message = t('Only the first of {count} design profiles, "{name}", is read', {
      count: others.length + 1,
      name,
    });
    warnings.push({ code: 'severalProfiles', message });
  }
  try {
    return readProfile(profAlign, startStation, document);
  } catch (error) {
    if (!(error instanceof LandXmlError)) throw error;
    const message = msg('The profile "{name}" is left out. {value}', {
      name,
      value: [error.reason].flat(),
    });
    warnings.push({ code: 'profileRefused', message });
    return [];
  }
}

function* readAlignment(source: XmlElement, document: LandXmlDocument): Job<Outcome<Alignment>> {
  const warnings = UNREAD_CHILDREN.filter((name) => findChild(source, name)).map(
    (name): Warning => ({
      code: 'unreadElement',
      message: msg('{name} is not read, so it does not affect offset levels', { name }),
    }),
  );
  try {
    const startStation = readLength(source, 'staStart', document) ?? 0;
    const context = { source, document, startStation, warnings };
    const elements = readElements(context);
    if (elements.length === 0) throw new LandXmlError(msg('Alignment has no horizontal geometry'));
    const length = computeAlignmentLength({ elements });
    checkLength(context, length);
    const stationing = readStationing(context, length);
    const alignment = createAlignment({
      elements,
      ...stationing,
      profile: readFirstProfile(context),
    });
    return createSuccess(yield* readRoad(context, alignment), warnings);
  } catch (error) {
    if (!(error instanceof LandXmlError)) throw error;
    return createFailure('alignmentRefused', [], error.reason);
  }
}

/** Reads every alignment of the document, in metres. */
export function* readAlignments(document: LandXmlDocument): Job<AlignmentReadResult[]> {
  const sources = listElements(document.root, 'Alignments', 'Alignment');
  const outcomes = yield* mapWithJobs(sources, (source) => readAlignment(source, document));
  return sources.map((source, index) => ({
    name: source.attributes.name || t('Alignment {number}', { number: index + 1 }),
    outcome: outcomes[index],
  }));
}
