import { sampleItems } from '@/core/lists';
import { type Label, msg, type RichText } from '@/core/message';
import {
  computeVolumes,
  getSectionDistance,
  type SectionAreas,
  type VolumeInterval,
  type VolumeOptions,
  type Volumes,
} from '@/domain/earthworks/volume';
import { insertZeroSections } from '@/domain/earthworks/zeroSections';
import type { DraftEdit, Report, ReportValue, Suggestion } from '@/model/report';
import type { Shape, Sketch, SketchAxis } from '@/model/sketch';

import { createValue } from '../core/reportParts';
import { buildTable, type RowColumn } from '../core/reportTables';
import { createPath } from '../core/sketchParts';

export type VolumeReportOptions = VolumeOptions & { hasMassHaul: boolean };

const MAX_SECTION_LINE_COUNT = 60;

/** Horizontal chart values: the chainages, continued without a jump across station equations. */
function buildChainageAxis(sections: readonly SectionAreas[]): SketchAxis & { values: number[] } {
  const shift = sections[0].chainage - getSectionDistance(sections[0]);
  const values = sections.map((areas) => getSectionDistance(areas) + shift);
  const hasJump = sections.some(({ chainage }, index) => Math.abs(chainage - values[index]) > 1e-3);
  return { label: hasJump ? msg('Running chainage') : msg('Chainage'), kind: 'chainage', values };
}

function drawAreaDiagram(sections: readonly SectionAreas[], volumes: Volumes): Sketch {
  const { values, ...horizontalAxis } = buildChainageAxis(sections);
  const baseline = [values[values.length - 1], values[0]].map((e) => ({ e, n: 0 }));
  const shade = 0.3;
  const drawAreas = (role: 'cut' | 'fill', areas: number[]): Shape[] => {
    if (areas.every((area) => area === 0)) return [];
    const vertices = [...areas.map((n, index) => ({ e: values[index], n })), ...baseline];
    return [{ type: 'path', role, shade, vertices, isClosed: true }];
  };
  return {
    title: msg('Cut and fill'),
    frame: { type: 'chart', horizontalAxis, verticalAxis: { label: msg('Area'), kind: 'area' } },
    shapes: [
      ...drawAreas(
        'cut',
        sections.map(({ cutArea }) => cutArea),
      ),
      ...drawAreas(
        'fill',
        sections.map(({ fillArea }) => 0 - fillArea),
      ),
      ...sampleItems([...sections.entries()], MAX_SECTION_LINE_COUNT).map(
        ([index, { cutArea, fillArea }]) =>
          createPath(
            'construction',
            [cutArea, 0 - fillArea].map((n) => ({ e: values[index], n })),
          ),
      ),
      createPath('known', baseline),
    ],
    caption: msg('Cut is above the line and fill is below it.'),
    legend: [
      {
        role: 'cut',
        shade,
        label: msg('Cut {totalCut}', { totalCut: { kind: 'volume', value: volumes.totalCut } }),
      },
      {
        role: 'fill',
        shade,
        label: msg('Fill {totalFill}', { totalFill: { kind: 'volume', value: volumes.totalFill } }),
      },
    ],
  };
}

function drawMassHaul(sections: readonly SectionAreas[], { intervals }: Volumes): Sketch {
  const { values, ...horizontalAxis } = buildChainageAxis(sections);
  const vertices = [{ e: values[0], n: 0 }];
  const balancePoints: Shape[] = [];
  for (const { length, massOrdinate } of intervals) {
    const start = vertices[vertices.length - 1];
    vertices.push({ e: start.e + length, n: massOrdinate });
    if (start.n === 0 || start.n * massOrdinate > 0) continue;
    const e = start.e + (length * start.n) / (start.n - massOrdinate);
    const label: RichText = msg('Balance {chainage}', { chainage: { kind: 'chainage', value: e } });
    balancePoints.push({ type: 'marker', role: 'result', e, n: 0, label });
  }
  const baseline = [values[0], values[values.length - 1]].map((e) => ({ e, n: 0 }));
  return {
    title: msg('Mass haul'),
    frame: {
      type: 'chart',
      horizontalAxis,
      verticalAxis: { label: msg('Surplus'), kind: 'volume' },
    },
    shapes: [createPath('known', baseline), createPath('result', vertices), ...balancePoints],
    caption: msg('The line rises through cut and falls through fill. Above zero, haul is forward.'),
  };
}

function listMaterialValues(volumes: Volumes, options: VolumeOptions): ReportValue[] {
  const values: ReportValue[] = [];
  if (options.shrinkage !== null) {
    values.push(
      createValue('shrinkage', msg('Shrinkage'), 'percent', options.shrinkage),
      createValue('cut_for_fill', msg('Cut needed for the fill'), 'volume', volumes.cutForFill),
      createValue('net_after_shrinkage', msg('Net after shrinkage'), 'volume', volumes.balance),
    );
  }
  if (options.bulking !== null) {
    const { looseBalance } = volumes;
    values.push(
      createValue('bulking', msg('Bulking'), 'percent', options.bulking),
      createValue('loose_cut', msg('Cut when loose'), 'volume', volumes.looseCut),
      looseBalance < 0
        ? createValue('loose_import', msg('To bring in, loose'), 'volume', -looseBalance)
        : createValue('loose_export', msg('To cart away, loose'), 'volume', looseBalance),
    );
  }
  return values;
}

function describeBalance(balance: number): Label {
  if (Math.abs(balance) < 0.0005) return msg('Balanced');
  return balance > 0 ? msg('Surplus') : msg('Shortfall');
}

const RULE_NAMES = { 'end-area': msg('end area'), prismoidal: msg('prismoidal') };

/** The totals, diagrams and interval table of two or more sections. */
export function buildVolumeReport(
  sections: readonly SectionAreas[],
  volumes: Volumes,
  options: VolumeReportOptions,
): Pick<Report, 'headline' | 'values' | 'sketches' | 'tables' | 'method'> {
  const isPrismoidal = options.rule === 'prismoidal';
  const columns: RowColumn<VolumeInterval>[] = [
    ['from', msg('From'), 'chainage', (row) => row.from],
    ['to', msg('To'), 'chainage', (row) => row.to],
    ['cut', msg('Cut'), 'volume', (row) => row.cut],
    ['fill', msg('Fill'), 'volume', (row) => row.fill],
    ['length', msg('Length'), 'length', (row) => row.length],
    [
      'mass_haul',
      msg('Mass haul'),
      'volume',
      (row) => (options.hasMassHaul ? row.massOrdinate : null),
    ],
    ['rule', msg('Rule'), 'text', (row) => (isPrismoidal ? RULE_NAMES[row.rule] : null)],
  ];
  return {
    headline: [
      createValue('total_cut', msg('Total cut'), 'volume', volumes.totalCut),
      createValue('total_fill', msg('Total fill'), 'volume', volumes.totalFill),
      createValue('net', msg('Net volume'), 'volume', volumes.net),
    ],
    values: [
      ...listMaterialValues(volumes, options),
      createValue('balance', msg('Balance'), 'text', describeBalance(volumes.balance)),
    ],
    sketches: [
      drawAreaDiagram(sections, volumes),
      ...(options.hasMassHaul ? [drawMassHaul(sections, volumes)] : []),
    ],
    tables: [buildTable('intervals', msg('Intervals'), volumes.intervals, columns)],
    method: isPrismoidal
      ? msg(
          "Prismoidal (Simpson's) rule over each pair of intervals. Net is cut minus fill, so a positive net is a surplus.",
        )
      : msg(
          'Average end area: the mean of two sections times the distance between them. Net is cut minus fill, so a positive net is a surplus.',
        ),
  };
}

/** Offers the missing zero sections, if any, with their effect. `edits` add them to the draft. */
export function suggestZeroSections(
  sections: readonly SectionAreas[],
  options: VolumeOptions,
  edits: DraftEdit[],
  getChainage?: (distance: number) => number,
): Suggestion[] {
  const completedSections = insertZeroSections(sections, getChainage);
  const existingSections = new Set(sections);
  const addedSections = completedSections.filter((areas) => !existingSections.has(areas));
  const outcome = computeVolumes(completedSections, options);
  if (addedSections.length === 0 || !outcome.ok) return [];
  return [
    {
      title:
        addedSections.length === 1
          ? msg('Add a zero section at {chainage}', {
              chainage: { kind: 'chainage', value: addedSections[0].chainage },
            })
          : msg('Add {addedCount} zero sections', { addedCount: addedSections.length }),
      detail: msg(
        'Going straight from all cut to all fill overstates both. The cut becomes {totalCut} and the fill {totalFill}.',
        {
          totalCut: { kind: 'volume', value: outcome.value.totalCut },
          totalFill: { kind: 'volume', value: outcome.value.totalFill },
        },
      ),
      edits,
    },
  ];
}
