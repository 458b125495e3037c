import type { RichText } from '@/core/message';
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

/** Horizontal chart values: the chainages, continued without a jump across station equations. */
function buildChainageAxis(sections: readonly SectionAreas[]): SketchAxis & { values: number[] } {
  const shift = sections[0].chainage - getSectionDistance(sections[0]);
  const values = sections.map((areas) => getSectionDistance(areas) + shift);
  const hasJump = sections.some(({ chainage }, index) => Math.abs(chainage - values[index]) > 1e-3);
  return { label: hasJump ? 'Running chainage' : 'Chainage', kind: 'chainage', values };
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
    title: 'Cut and fill',
    frame: { type: 'chart', horizontalAxis, verticalAxis: { label: 'Area', kind: 'area' } },
    shapes: [
      ...drawAreas(
        'cut',
        sections.map(({ cutArea }) => cutArea),
      ),
      ...drawAreas(
        'fill',
        sections.map(({ fillArea }) => 0 - fillArea),
      ),
      ...sections.map(({ cutArea, fillArea }, index) =>
        createPath(
          'construction',
          [cutArea, 0 - fillArea].map((n) => ({ e: values[index], n })),
        ),
      ),
      createPath('known', baseline),
    ],
    caption: 'Cut is above the line and fill is below it.',
    legend: [
      { role: 'cut', shade, label: ['Cut ', { kind: 'volume', value: volumes.totalCut }] },
      { role: 'fill', shade, label: ['Fill ', { kind: 'volume', value: volumes.totalFill }] },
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
    const label: RichText = ['Balance ', { kind: 'chainage', value: e }];
    balancePoints.push({ type: 'marker', role: 'result', e, n: 0, label });
  }
  const baseline = [values[0], values[values.length - 1]].map((e) => ({ e, n: 0 }));
  return {
    title: 'Mass haul',
    frame: { type: 'chart', horizontalAxis, verticalAxis: { label: 'Surplus', kind: 'volume' } },
    shapes: [createPath('known', baseline), createPath('result', vertices), ...balancePoints],
    caption: 'The line rises through cut and falls through fill. Above zero, haul is forward.',
  };
}

function listMaterialValues(volumes: Volumes, options: VolumeOptions): ReportValue[] {
  const values: ReportValue[] = [];
  if (options.shrinkage !== null) {
    values.push(
      createValue('shrinkage', 'Shrinkage', 'percent', options.shrinkage),
      createValue('cut_for_fill', 'Cut needed for the fill', 'volume', volumes.cutForFill),
      createValue('net_after_shrinkage', 'Net after shrinkage', 'volume', volumes.balance),
    );
  }
  if (options.bulking !== null) {
    const { looseBalance } = volumes;
    values.push(
      createValue('bulking', 'Bulking', 'percent', options.bulking),
      createValue('loose_cut', 'Cut when loose', 'volume', volumes.looseCut),
      looseBalance < 0
        ? createValue('loose_import', 'To bring in, loose', 'volume', -looseBalance)
        : createValue('loose_export', 'To cart away, loose', 'volume', looseBalance),
    );
  }
  return values;
}

function describeBalance(balance: number): string {
  if (Math.abs(balance) < 0.0005) return 'Balanced';
  return balance > 0 ? 'Surplus' : 'Shortfall';
}

/** The totals, diagrams and interval table of two or more sections. */
export function buildVolumeReport(
  sections: readonly SectionAreas[],
  volumes: Volumes,
  options: VolumeReportOptions,
): Pick<Report, 'headline' | 'values' | 'sketches' | 'tables' | 'method'> {
  const isPrismoidal = options.rule === 'prismoidal';
  const columns: RowColumn<VolumeInterval>[] = [
    ['from', 'From', 'chainage', (row) => row.from],
    ['to', 'To', 'chainage', (row) => row.to],
    ['cut', 'Cut', 'volume', (row) => row.cut],
    ['fill', 'Fill', 'volume', (row) => row.fill],
    ['length', 'Length', 'length', (row) => row.length],
    ['mass_haul', 'Mass haul', 'volume', (row) => (options.hasMassHaul ? row.massOrdinate : null)],
    ['rule', 'Rule', 'text', (row) => (isPrismoidal ? row.rule.replace('-', ' ') : null)],
  ];
  return {
    headline: [
      createValue('total_cut', 'Total cut', 'volume', volumes.totalCut),
      createValue('total_fill', 'Total fill', 'volume', volumes.totalFill),
      createValue('net', 'Net volume', 'volume', volumes.net),
    ],
    values: [
      ...listMaterialValues(volumes, options),
      createValue('balance', 'Balance', 'text', describeBalance(volumes.balance)),
    ],
    sketches: [
      drawAreaDiagram(sections, volumes),
      ...(options.hasMassHaul ? [drawMassHaul(sections, volumes)] : []),
    ],
    tables: [buildTable('intervals', 'Intervals', volumes.intervals, columns)],
    method:
      (isPrismoidal
        ? "Prismoidal (Simpson's) rule over each pair of intervals."
        : 'Average end area: the mean of two sections times the distance between them.') +
      ' Net is cut minus fill, so a positive net is a surplus.',
  };
}

/** Offers the missing zero sections, if any, with their effect. `edits` add them to the draft. */
export function suggestZeroSections(
  sections: readonly SectionAreas[],
  options: VolumeOptions,
  edits: DraftEdit[],
  getChainage?: (distance: number) => number,
): Suggestion[] {
  const completed = insertZeroSections(sections, getChainage);
  const existing = new Set(sections);
  const added = completed.filter((areas) => !existing.has(areas));
  const outcome = computeVolumes(completed, options);
  if (added.length === 0 || !outcome.ok) return [];
  return [
    {
      title:
        added.length === 1
          ? ['Add a zero section at ', { kind: 'chainage', value: added[0].chainage }]
          : `Add ${added.length} zero sections`,
      detail: [
        'Going straight from all cut to all fill overstates both. The cut becomes ',
        { kind: 'volume', value: outcome.value.totalCut },
        ' and the fill ',
        { kind: 'volume', value: outcome.value.totalFill },
        '.',
      ],
      edits,
    },
  ];
}
