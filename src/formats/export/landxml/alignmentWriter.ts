import type { Job } from '@/core/job';
import { msg } from '@/core/message';
import type { Warning } from '@/core/outcome';
import { mapWithJobs } from '@/core/slices';
import { computeAlignmentLength, getElementType } from '@/domain/alignment/alignment';
import { listChainageZones } from '@/domain/alignment/chainage';
import { convertToGrid } from '@/domain/alignment/convertToGrid';
import { computeElementPose, getCurvatureRate } from '@/domain/alignment/elements';
import { type GradeChange, listGradeChanges } from '@/domain/alignment/profile';
import { computeTangentOffset } from '@/domain/curves/clothoid';
import { LENGTH_TOLERANCE } from '@/domain/geometry/coincidence';
import { computePolarPoint } from '@/domain/geometry/plane';
import type { Alignment, AlignmentElement } from '@/model/datasets/alignment';
import type { PlanePoint } from '@/model/geometry';
import type { LengthUnit } from '@/quantities/units';

import { createElement, type XmlElement } from '../../xml/element';
import { createNameRegistry } from '../nameRegistry';
import { buildCrossSections } from './sectionWriter';
import { buildSuperelevation } from './superelevationWriter';
import { formatLength, formatPoint } from './writeDocument';

/** An alignment dataset has this shape. */
export interface NamedAlignment {
  name: string;
  content: Alignment;
  description?: string;
}

/** No `dir` attribute is written, because programs disagree on its origin and sense. */
function buildGeometry(element: AlignmentElement, unit: LengthUnit): XmlElement {
  const { bearing, startCurvature, endCurvature } = element;
  const buildPoint = (name: string, point: PlanePoint): XmlElement =>
    createElement(name, {}, formatPoint(point, unit));
  const formatRadius = (curvature: number): string =>
    curvature === 0 ? 'INF' : formatLength(1 / Math.abs(curvature), unit);
  const start = buildPoint('Start', element);
  const end = buildPoint('End', computeElementPose(element, element.length, 1));
  const length = formatLength(element.length, unit);
  const rot = startCurvature + endCurvature > 0 ? 'cw' : 'ccw';
  switch (getElementType(element)) {
    case 'line':
      return createElement('Line', { length }, [start, end]);
    case 'arc': {
      const centre = buildPoint(
        'Center',
        computePolarPoint(element, bearing + 90, 1 / startCurvature),
      );
      const radius = formatRadius(startCurvature);
      return createElement('Curve', { crvType: 'arc', rot, radius, length }, [start, centre, end]);
    }
    case 'clothoid': {
      const { along, offset, turn } = computeTangentOffset(
        startCurvature,
        getCurvatureRate(element),
        element.length,
      );
      const pi = buildPoint(
        'PI',
        computePolarPoint(element, bearing, along - offset / Math.tan(turn)),
      );
      const radii = {
        radiusStart: formatRadius(startCurvature),
        radiusEnd: formatRadius(endCurvature),
      };
      return createElement('Spiral', { spiType: 'clothoid', rot, ...radii, length }, [
        start,
        pi,
        end,
      ]);
    }
  }
}

function buildPvi(change: GradeChange, startStation: number, unit: LengthUnit): XmlElement {
  const { distance, z, curve } = change.pvi;
  const text = `${formatLength(startStation + distance, unit)} ${formatLength(z, unit)}`;
  if (!curve) return createElement('PVI', {}, text);
  if (curve.type === 'circle') {
    const arc = curve.radius * Math.abs(Math.atan(change.gradeOut) - Math.atan(change.gradeIn));
    const attributes = {
      length: formatLength(arc, unit),
      radius: formatLength(curve.radius, unit),
    };
    return createElement('CircCurve', attributes, text);
  }
  const { inLength, outLength } = curve;
  if (inLength === outLength) {
    return createElement('ParaCurve', { length: formatLength(2 * inLength, unit) }, text);
  }
  const lengths = {
    lengthIn: formatLength(inLength, unit),
    lengthOut: formatLength(outLength, unit),
  };
  return createElement('UnsymParaCurve', lengths, text);
}

function* buildAlignment(
  { name, content, description }: NamedAlignment,
  unit: LengthUnit,
): Job<XmlElement> {
  const alignment = convertToGrid(content);
  const { startChainage, elements, profile } = alignment;
  const zones = listChainageZones(alignment);
  const equations = alignment.equations.map(({ distance, aheadChainage }, index) =>
    createElement('StaEquation', {
      staInternal: formatLength(startChainage + distance, unit),
      staBack: formatLength(zones[index].endChainage, unit),
      staAhead: formatLength(aheadChainage, unit),
    }),
  );
  const pvis = listGradeChanges(profile).map((change) => buildPvi(change, startChainage, unit));
  const attributes = {
    name,
    desc: description,
    length: formatLength(computeAlignmentLength(alignment), unit),
    staStart: formatLength(startChainage, unit),
  };
  return createElement('Alignment', attributes, [
    createElement(
      'CoordGeom',
      {},
      elements.map((element) => buildGeometry(element, unit)),
    ),
    ...equations,
    ...(pvis.length > 0
      ? [createElement('Profile', { name }, [createElement('ProfAlign', { name }, pvis)])]
      : []),
    ...(yield* buildCrossSections(content, unit)),
    ...buildSuperelevation(content, unit),
  ]);
}

/** The `Alignments` element for `writeLandXml`, or nothing when `alignments` is empty. */
export function* buildAlignmentContent(
  alignments: readonly NamedAlignment[],
  unit: LengthUnit,
): Job<XmlElement[]> {
  if (alignments.length === 0) return [];
  // The schema requires unique names.
  const reserveName = createNameRegistry();
  const children = yield* mapWithJobs(alignments, (alignment) =>
    buildAlignment({ ...alignment, name: reserveName(alignment.name) }, unit),
  );
  return [createElement('Alignments', {}, children)];
}

/** LandXML has no scale factor, so the file's chainages differ from those of a ground design. */
export function listAlignmentExportWarnings(alignments: readonly NamedAlignment[]): Warning[] {
  return alignments.flatMap(({ name, content }): Warning[] => {
    const drift = Math.abs(content.scaleFactor - 1) * computeAlignmentLength(content);
    if (drift < LENGTH_TOLERANCE) return [];
    const message = msg(
      '{name} uses ground distances. In LandXML its chainages are on the grid and differ by up to {drift}',
      { name, drift: { kind: 'length', value: drift } },
    );
    return [{ code: 'groundChainage', message }];
  });
}
