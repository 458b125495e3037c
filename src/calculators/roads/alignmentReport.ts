import { includeIf } from '@/core/lists';
import { msg } from '@/core/message';
import { buildAlignmentPolyline } from '@/domain/alignment/alignmentPolyline';
import { createCentreline } from '@/domain/alignment/centreline';
import type { AlignmentDesign } from '@/domain/alignment/designAlignment';
import { listPlanKeyPoints, listProfileKeyPoints } from '@/domain/alignment/keyPoints';
import type { PiBend } from '@/domain/alignment/piLayout';
import type { Alignment } from '@/model/datasets/alignment';
import type { Geometry } from '@/model/geometry';
import { type OutputPoint, type ReportTable } from '@/model/report';
import type { Sketch } from '@/model/sketch';
import type { EntryFormat } from '@/quantities/units';

import type { ReportContent } from '../core/definition';
import { drawGeometry } from '../core/drawGeometry';
import type { InputPoint } from '../core/fields';
import { createKnownStation, createOutputStation } from '../core/geometryParts';
import { createValue } from '../core/reportParts';
import { buildTable, COORDINATE_COLUMNS } from '../core/reportTables';
import { createMarker, createPath, createPlanSketch } from '../core/sketchParts';
import { drawProfile } from './alignmentSketches';
import { buildTemplateReport } from './templateReport';

function buildCurveTables(bends: PiBend[], pis: InputPoint[]): ReportTable[] {
  const rows = bends.slice(1, -1);
  if (rows.length === 0) return [];
  return [
    buildTable('curves', msg('Curves'), rows, [
      ['point', msg('PI'), 'text', (_, index) => pis[index + 1].name || `PI${index + 1}`],
      ['delta', msg('Deflection'), 'angle', (row) => Math.abs(row.deflection)],
      [
        'turn',
        msg('Turn'),
        'text',
        (row) => [msg('Left'), null, msg('Right')][Math.sign(row.deflection) + 1],
      ],
      ['radius', msg('Radius'), 'length', (row) => row.curve?.circular.radius],
      ['tangent_in', msg('Tangent in'), 'length', (row) => row.curve?.entryTangent],
      ['tangent_out', msg('Tangent out'), 'length', (row) => row.curve?.exitTangent],
      ['arc', msg('Arc length'), 'length', (row) => row.curve?.circular.arc],
      ['transition_in', msg('Transition in'), 'length', (row) => row.curve?.entry?.length],
      ['transition_out', msg('Transition out'), 'length', (row) => row.curve?.exit?.length],
    ]),
  ];
}

function drawLongSections({ profile, startChainage, equations }: Alignment): Sketch[] {
  if (profile.length === 0) return [];
  const markers = profile
    .slice(1, -1)
    .map(({ distance, z }, index) =>
      createMarker('known', { e: startChainage + distance, n: z }, `PVI${index + 1}`),
    );
  return [
    drawProfile(
      profile,
      { chainageShift: startChainage, hasEquations: equations.length > 0 },
      markers,
    ),
  ];
}

export function buildAlignmentReport(
  { alignment, bends }: AlignmentDesign,
  pis: InputPoint[],
  format: EntryFormat,
): ReportContent {
  const centreline = createCentreline(alignment);
  const [planRows, profileRows] = [
    listPlanKeyPoints(alignment),
    listProfileKeyPoints(alignment),
  ].map((keyPoints) =>
    keyPoints.map(({ distance, label }) => ({ label, ...centreline.computePosition(distance) })),
  );
  const rows = [...planRows, ...profileRows]
    .filter((row) => !row.isBeyondEnd)
    .sort((first, second) => first.distance - second.distance);
  const backChainages = new Map(
    alignment.equations.map(({ distance }, index) => [
      distance,
      centreline.zones[index].endChainage,
    ]),
  );
  const { endChainage } = centreline.zones[centreline.zones.length - 1];
  const points = rows.map(({ label, e, n, z }): OutputPoint => ({
    key: label,
    name: label,
    code: 'CL',
    e,
    n,
    z,
    isDesign: true,
  }));
  const planLabels = new Set(planRows.map(({ label }) => label));
  const geometry: Geometry = {
    lines: [{ kind: 'centreline', ...buildAlignmentPolyline(alignment) }],
    stations: [
      ...pis.map((pi) => createKnownStation(pi)),
      ...points.filter(({ key }) => planLabels.has(key)).map(createOutputStation),
    ],
  };
  const templateReport = buildTemplateReport(alignment, centreline, format);
  return {
    headline: [
      createValue('length', msg('Length'), 'length', centreline.length),
      createValue('end_chainage', msg('End chainage'), 'chainage', endChainage),
    ],
    geometry,
    sketches: [
      createPlanSketch(msg('Plan'), [
        ...includeIf(pis.length > 0, createPath('construction', pis)),
        ...drawGeometry(geometry),
      ]),
      ...drawLongSections(alignment),
      ...templateReport.sketches,
    ],
    tables: [
      buildTable('key_points', msg('Key points'), rows, [
        ['point', msg('Point'), 'text', (row) => row.label],
        ['chainage', msg('Chainage'), 'chainage', (row) => row.chainage],
        ...COORDINATE_COLUMNS,
        ['level', msg('Level'), 'length', (row) => row.z],
        ['bearing', msg('Bearing'), 'bearing', (row) => row.bearing],
        [
          'back_chainage',
          msg('Back chainage'),
          'chainage',
          (row) => backChainages.get(row.distance),
        ],
      ]),
      ...buildCurveTables(bends, pis),
      ...templateReport.tables,
    ],
    points,
    method: msg(
      'Straights between the PIs, joined by circular arcs and clothoid transitions. Chainage is measured along the centreline.',
    ),
  };
}
