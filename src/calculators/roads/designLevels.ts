import { includeIf } from '@/core/lists';
import { msg } from '@/core/message';
import { clampValue } from '@/core/numbers';
import { createFailure, createSuccess, type Outcome } from '@/core/outcome';
import type { AlignmentPosition } from '@/domain/alignment/centreline';
import { computeDesignLevel, type DesignSection } from '@/domain/earthworks/crossfall';
import { LENGTH_TOLERANCE } from '@/domain/geometry/coincidence';
import { computeRoadSection, getTemplatedRoad, listLiftWarnings } from '@/domain/roads/roadSection';
import {
  computeSectionLevel,
  findStringOffset,
  type LevelReference,
} from '@/domain/roads/sectionLevels';
import type { Alignment } from '@/model/datasets/alignment';
import { findPartName, type RoadDesign, type RoadPart, type RoadSide } from '@/model/datasets/road';
import type { ReportValue } from '@/model/report';

import type { InputOf } from '../core/fields';
import { createValue, omitEmptyValues } from '../core/reportParts';
import { describeLayer, DESIGN_LEVEL_FIELDS, readCrossfall } from './alignmentFields';
import { describeDesignSection } from './alignmentValues';

/** The design beside a centreline: a road's template, or one typed crossfall. */
export interface DesignLevels {
  computeLevel(position: AlignmentPosition): number | null;
  /** Null unless a string is chosen. Its offset is null where a side does not have it. */
  string: (RoadPart & { findOffset(distance: number, side: RoadSide): number | null }) | null;
  /** States the design in a report. */
  values: ReportValue[];
}

type DesignLevelInput = InputOf<typeof DESIGN_LEVEL_FIELDS> & { stringId: string | null };

function createRoadLevels(
  road: RoadDesign,
  reference: LevelReference,
  design: DesignSection,
): DesignLevels {
  const { stringId, layerId } = reference;
  const stringName = findPartName(road.strings, stringId);
  const layerName = findPartName(road.layers, layerId);
  const limit = design.edgeOffset ?? Infinity;
  return {
    computeLevel({ distance, offset, z }) {
      const section = z === null ? null : computeRoadSection(road, distance, z);
      const profileLevel = Math.abs(offset) < LENGTH_TOLERANCE && !layerId ? z : null;
      const level = section
        ? computeSectionLevel(section, clampValue(offset, -limit, limit), reference)
        : profileLevel;
      return level === null ? null : level - design.depth;
    },
    string:
      stringId && stringName
        ? {
            id: stringId,
            name: stringName,
            findOffset(distance, side) {
              const section = computeRoadSection(road, distance, 0);
              return section && findStringOffset(section, side, stringId);
            },
          }
        : null,
    values: omitEmptyValues([
      createValue('layer', msg('Template level'), 'text', describeLayer(layerName)),
      createValue('string', msg('String'), 'text', stringName ?? null),
      ...describeDesignSection(design),
    ]),
  };
}

/** A typed crossfall takes the place of the road's template. */
export function resolveDesignLevels(
  alignment: Alignment,
  input: DesignLevelInput,
): Outcome<DesignLevels> {
  const road = getTemplatedRoad(alignment);
  const reference = { stringId: input.stringId || null, layerId: input.layerId || null };
  if (reference.stringId && !findPartName(road?.strings ?? [], reference.stringId))
    return createFailure(
      'missingString',
      ['stringId'],
      msg('The road no longer has this string. Choose another.'),
    );
  if (reference.layerId && !findPartName(road?.layers ?? [], reference.layerId))
    return createFailure(
      'missingLayer',
      ['layerId'],
      msg('The road no longer has this layer. Choose another.'),
    );

  const design = {
    crossfall: readCrossfall(input),
    edgeOffset: input.edgeOffset,
    depth: input.depth ?? 0,
  };
  const typedKey = (['crossfall', 'rightCrossfall'] as const).find((key) => input[key] !== null);
  if (road && !typedKey)
    return createSuccess(createRoadLevels(road, reference, design), listLiftWarnings(road));
  if (typedKey && (reference.stringId || reference.layerId))
    return createFailure(
      'conflict',
      [typedKey],
      msg("Clear this to use the road's strings and layers"),
    );
  const message = msg(
    "These levels use the typed crossfall, not the road's template. Clear it to use the template.",
  );
  return createSuccess(
    {
      computeLevel: (position) => computeDesignLevel(position, design),
      string: null,
      values: describeDesignSection(design),
    },
    includeIf(road !== null, { code: 'templateUnused', message }),
  );
}
