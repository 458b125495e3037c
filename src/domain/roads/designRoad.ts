import { includeIf } from '@/core/lists';
import { msg } from '@/core/message';
import { createFailure, createSuccess, type Outcome, type Warning } from '@/core/outcome';
import type { Alignment } from '@/model/datasets/alignment';
import {
  EMPTY_ROAD,
  ROAD_SIDES,
  type RoadDesign,
  type RoadTemplate,
  type SuperelevationStation,
} from '@/model/datasets/road';
import { describeNameList } from '@/quantities/formatText';

import { computeAlignmentLength } from '../alignment/alignment';
import {
  type ChainageEntry,
  type ChainageZone,
  listChainageZones,
  resolveDistances,
} from '../alignment/chainage';
import { LENGTH_TOLERANCE } from '../geometry/coincidence';
import {
  designTemplates,
  findTemplateIndex,
  type PavementInput,
  type StringInput,
} from './designTemplates';

interface SideValues extends ChainageEntry {
  left: number | null;
  right: number | null;
}

interface TemplateChange extends ChainageEntry {
  template: string;
  /** The length over which the previous template becomes this one; null for a step. */
  taperLength: number | null;
}

export interface RoadInput {
  strings: StringInput[];
  layers: PavementInput[];
  changes: TemplateChange[] | null;
  superelevation: SideValues[];
  widening: SideValues[];
}

/** Transitions can start before the road and end after it. */
const BEYOND_ENDS = { allowsBeyondEnds: true };

function locateSideValues(
  zones: readonly ChainageZone[],
  rows: readonly SideValues[],
  tableKey: string,
): Outcome<SuperelevationStation[]> {
  const distances = resolveDistances(zones, rows, tableKey, BEYOND_ENDS);
  if (!distances.ok) return distances;
  const errorIndex = distances.value.findIndex(
    (distance, index) => distance <= distances.value[index - 1],
  );
  if (errorIndex >= 0)
    return createFailure(
      'notIncreasing',
      [tableKey, errorIndex, 'chainage'],
      msg('Chainage must increase'),
    );
  return createSuccess(
    rows.map(({ left, right }, index) => ({ startDistance: distances.value[index], left, right })),
  );
}

/** The first template applies from the start, and each one until the next change. */
function locateTemplates(
  alignment: Alignment,
  templates: readonly RoadTemplate[],
  changes: readonly TemplateChange[],
): Outcome<RoadDesign['templateStations']> {
  const distances = resolveDistances(listChainageZones(alignment), changes, 'changes');
  if (!distances.ok) return distances;
  let last = { startDistance: 0, templateIndex: 0 };
  const stations = [last];
  for (const [index, { template, taperLength }] of changes.entries()) {
    const match = findTemplateIndex(templates, template, ['changes', index, 'template']);
    if (!match.ok) return match;
    if (distances.value[index] < last.startDistance - LENGTH_TOLERANCE) {
      const message = msg('Must be after the change above, and after its taper');
      return createFailure('notIncreasing', ['changes', index, 'chainage'], message);
    }
    const startDistance = Math.max(distances.value[index], last.startDistance);
    stations.push({ ...last, startDistance });
    last = { startDistance: startDistance + (taperLength ?? 0), templateIndex: match.value };
    stations.push(last);
  }
  stations.push({
    ...last,
    startDistance: Math.max(last.startDistance, computeAlignmentLength(alignment)),
  });

  const unusedNames = templates
    .filter((_, index) => stations.every(({ templateIndex }) => templateIndex !== index))
    .map(({ name }) => name);
  const message = msg('Not used at any chainage: {names}', {
    names: describeNameList(unusedNames),
  });
  return createSuccess(
    stations,
    includeIf(unusedNames.length > 0, { code: 'unusedTemplate', message }),
  );
}

/** Adds cross-sections to `alignment`. Each table that has rows replaces that part of an imported design. */
export function designRoad(alignment: Alignment, input: RoadInput): Outcome<Alignment> {
  const road = { ...(alignment.road ?? EMPTY_ROAD) };
  const warnings: Warning[] = [];
  if (input.strings.length > 0) {
    const parts = designTemplates(input.strings, input.layers);
    if (!parts.ok) return parts;
    const stations = locateTemplates(alignment, parts.value.templates, input.changes ?? []);
    if (!stations.ok) return stations;
    const message = msg('This template replaces the cross-sections of the chosen alignment');
    if (road.templates.length > 0) warnings.push({ code: 'sectionsReplaced', message });
    Object.assign(road, parts.value, { templateStations: stations.value });
    warnings.push(...stations.warnings);
  } else {
    const tableKey = (['layers', 'changes'] as const).find((key) => input[key]?.length);
    if (tableKey)
      return createFailure(
        'noTemplate',
        [tableKey],
        msg('Enter the strings of the template first'),
      );
  }

  const hasLane = road.templates.some((template) =>
    ROAD_SIDES.some((side) => template[side].strings.some(({ kind }) => kind === 'lane')),
  );
  for (const tableKey of ['superelevation', 'widening'] as const) {
    if (input[tableKey].length === 0) continue;
    if (!hasLane)
      return createFailure(
        'noLane',
        [tableKey],
        msg('This applies to lanes. Add one to the template.'),
      );
    const stations = locateSideValues(listChainageZones(alignment), input[tableKey], tableKey);
    if (!stations.ok) return stations;
    if (tableKey === 'superelevation') road.superelevation = stations.value;
    else
      road.widening = stations.value.map((row) => ({
        ...row,
        left: row.left ?? 0,
        right: row.right ?? 0,
      }));
  }
  const hasRoad = alignment.road || road.templates.length > 0;
  return createSuccess(hasRoad ? { ...alignment, road } : alignment, warnings);
}
