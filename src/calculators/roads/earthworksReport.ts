import { includeIf } from '@/core/lists';
import { msg } from '@/core/message';
import type { CatchPoint } from '@/domain/earthworks/crossSection';
import type { OutputPoint, Report, ReportTable, ReportValue } from '@/model/report';
import type { Shape, Sketch } from '@/model/sketch';
import type { EntryFormat } from '@/quantities/units';

import { formatNameLength } from '../core/outputNames';
import { createValue } from '../core/reportParts';
import { buildTable } from '../core/reportTables';
import { createMarker, createPath } from '../core/sketchParts';
import { readCrossfall } from './alignmentFields';
import { describeCrossfall } from './alignmentValues';
import type { EarthworksInput } from './crossSectionFields';
import { type DesignedSection, type Earthworks, type SectionSummary } from './earthworks';
import { formatStationName } from './pegs';
import { convertToChart, SECTION_FRAME } from './templateReport';
import { buildVolumeReport, suggestZeroSections } from './volumeReport';

const REGION_SHADE = 0.3;

function drawSection(section: DesignedSection, format: EntryFormat): Sketch {
  const markCatch = (point: CatchPoint): Shape =>
    createMarker('result', convertToChart(point), [{ kind: 'length', value: point.offset }]);
  return {
    title: msg('Section at {chainage}', { chainage: formatNameLength(section.chainage, format) }),
    frame: SECTION_FRAME,
    shapes: [
      ...section.regions.map(({ type, outline }): Shape => ({
        type: 'path',
        role: type,
        shade: REGION_SHADE,
        isBorderless: true,
        isClosed: true,
        vertices: outline.map(convertToChart),
      })),
      createPath('known', section.ground.map(convertToChart)),
      createPath('result', section.design.map(convertToChart)),
      markCatch(section.leftCatch),
      markCatch(section.rightCatch),
      createMarker(
        'result',
        { e: 0, n: section.formationLevel },
        msg('CL {formationLevel}', {
          formationLevel: { kind: 'length', value: section.formationLevel },
        }),
      ),
    ],
    legend: [
      {
        role: 'cut',
        shade: REGION_SHADE,
        label: msg('Cut {cutArea}', { cutArea: { kind: 'area', value: section.cutArea } }),
      },
      {
        role: 'fill',
        shade: REGION_SHADE,
        label: msg('Fill {fillArea}', { fillArea: { kind: 'area', value: section.fillArea } }),
      },
      { role: 'known', label: msg('Ground') },
      { role: 'result', label: msg('Formation') },
    ],
  };
}

function buildSectionTable(sections: SectionSummary[]): ReportTable {
  return buildTable('sections', msg('Sections'), sections, [
    ['chainage', msg('Chainage'), 'chainage', (row) => row.chainage],
    ['cut_area', msg('Cut area'), 'area', (row) => row.cutArea],
    ['fill_area', msg('Fill area'), 'area', (row) => row.fillArea],
    ['left_catch_offset', msg('Left catch'), 'length', (row) => row.leftCatch.offset],
    ['left_catch_level', msg('Left level'), 'length', (row) => row.leftCatch.level],
    ['left_catch_height', msg('Left above edge'), 'length', (row) => row.leftCatch.height],
    ['right_catch_offset', msg('Right catch'), 'length', (row) => row.rightCatch.offset],
    ['right_catch_level', msg('Right level'), 'length', (row) => row.rightCatch.level],
    ['right_catch_height', msg('Right above edge'), 'length', (row) => row.rightCatch.height],
    ['formation_level', msg('Formation level'), 'length', (row) => row.formationLevel],
  ]);
}

function listCatchPoints({ centreline, sections }: Earthworks, format: EntryFormat): OutputPoint[] {
  if (!centreline) return [];
  return sections.flatMap((section) => {
    const stationName = formatStationName(centreline, section, format);
    return [section.leftCatch, section.rightCatch].map(
      ({ level, height }, sideIndex): OutputPoint => {
        const name = `${stationName}-CATCH-${sideIndex === 0 ? 'L' : 'R'}`;
        const { e, n } = section.catchPositions[sideIndex];
        return {
          key: name,
          name,
          code: height > 0 ? 'TOP' : 'TOE',
          e,
          n,
          z: level,
          isDesign: true,
          hasChainageKey: true,
        };
      },
    );
  });
}

function describeTemplate(input: EarthworksInput): ReportValue[] {
  if (input.cutSlope === null || input.fillSlope === null)
    return [
      createValue(
        'formation',
        msg('Formation'),
        'text',
        msg("The road's template, under its pavement"),
      ),
    ];
  return [
    createValue('formation_width', msg('Formation width'), 'length', input.formationWidth),
    ...describeCrossfall(readCrossfall(input)),
    createValue(
      'cut_slope',
      msg('Cut slope'),
      'text',
      msg('1 in {cutSlope}', { cutSlope: input.cutSlope }),
    ),
    createValue(
      'fill_slope',
      msg('Fill slope'),
      'text',
      msg('1 in {fillSlope}', { fillSlope: input.fillSlope }),
    ),
  ];
}

export function buildEarthworksReport(
  earthworks: Earthworks,
  input: EarthworksInput,
  format: EntryFormat,
): Pick<
  Report,
  'headline' | 'values' | 'suggestions' | 'sketches' | 'tables' | 'points' | 'method'
> {
  const { sections, drawnSections, areas, volumes, getChainage } = earthworks;
  const summary = volumes
    ? buildVolumeReport(areas, volumes, input)
    : {
        headline: [
          createValue('section_cut_area', msg('Cut area'), 'area', sections[0].cutArea),
          createValue('section_fill_area', msg('Fill area'), 'area', sections[0].fillArea),
        ],
        values: [],
        sketches: [],
        tables: [],
        method: msg('A volume needs a second section.'),
      };
  const edits = [{ type: 'setText' as const, path: ['zeroSections'], text: 'add' }];
  return {
    headline: summary.headline,
    values: [
      ...summary.values,
      ...describeTemplate(input),
      ...includeIf(
        drawnSections.length < sections.length,
        createValue(
          'drawn_sections',
          msg('Sections drawn'),
          'text',
          msg('{drawnCount} of {count}, evenly spaced', {
            drawnCount: drawnSections.length,
            count: sections.length,
          }),
        ),
      ),
    ],
    suggestions: suggestZeroSections(areas, input, edits, getChainage),
    sketches: [
      ...summary.sketches,
      ...drawnSections.map((section) => drawSection(section, format)),
    ],
    tables: [buildSectionTable(sections), ...summary.tables],
    points: listCatchPoints(earthworks, format),
    method: msg('Areas lie between the ground and the formation with its side slopes. {method}', {
      method: summary.method,
    }),
  };
}
