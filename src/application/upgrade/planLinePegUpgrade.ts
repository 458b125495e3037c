import { getRows } from '@/calculators/core/editDraft';
import { openCalculation } from '@/calculators/openCalculation';
import { appendToGroup, sortByKey } from '@/core/lists';
import { areCoincident } from '@/domain/geometry/coincidence';
import { findFixedTarget } from '@/domain/stakeout/design';
import type { ChangeSet } from '@/model/changeSet';
import type { LineworkLine } from '@/model/datasets/linework';
import type { PointValue } from '@/model/draft';
import {
  type DesignLink,
  type LineDesignLink,
  type LineLink,
  type StakedPeg,
} from '@/model/stakedPeg';
import { parseEntry } from '@/quantities/parseEntry';
import { type EntryFormat, METRES_PER_UNIT } from '@/quantities/units';

import { type ProjectInputs, readProjectInputs } from '../dependencies/projectInputs';
import { readPointPosition } from '../georeference/transformDraft';
import { PendingProject } from '../pendingProject';
import type { ProjectReader } from '../projectReader';
import { readProject, readRecords } from '../readRecords';
import { createTargetReader, type TargetReader } from '../stakeout/createTargetReader';
import { refreshPegRows } from '../stakeout/refreshPegRows';
import { getUpgradedPegId } from './planFieldUpgrade';

/** Version 1 named a peg "LINE V3", or "LINE S2 0+080 R3" with an optional segment and offset. */
const VERTEX_NAME_PATTERN = /^(.+) V(\d+)$/;
const LINE_PEG_NAME_PATTERN = /^(.+) (-?[\d+.]+)(?: ([LR])([\d.]+))?$/;
const SEGMENT_NAME_PATTERN = /^(.+) S(\d+)$/;

type LineFinder = (name: string) => LineLink | undefined;

/** Always in English, whatever the language of the interface is now. */
function getVersion1LineName({ name, layer }: LineworkLine, lineIndex: number): string {
  return name.trim() || [layer, 'line', lineIndex + 1].join(' ').trim();
}

async function createLineFinder(
  reader: ProjectReader,
  { points, datasets }: ProjectInputs,
): Promise<LineFinder> {
  const linksByName = new Map<string, LineLink[]>();
  for (const dataset of await readRecords(
    datasets.filter(({ kind }) => kind !== 'surface'),
    reader.getDataset,
  )) {
    const datasetId = dataset.id;
    if (dataset.kind !== 'linework')
      appendToGroup(linksByName, dataset.name, { kind: 'alignment', datasetId });
    else
      dataset.content.lines.forEach((line, lineIndex) =>
        appendToGroup(linksByName, getVersion1LineName(line, lineIndex), {
          kind: 'linework',
          datasetId,
          lineIndex,
        }),
      );
  }
  return (name) => {
    const [, lineName = '', segmentNumber] = SEGMENT_NAME_PATTERN.exec(name) ?? [];
    const links = [
      ...(linksByName.get(name) ?? []),
      ...(linksByName.get(lineName) ?? []).flatMap((link) =>
        link.kind === 'linework' ? { ...link, segmentIndex: Number(segmentNumber) - 1 } : [],
      ),
      ...[...name.matchAll(/-/g)].flatMap(({ index }): LineLink[] => {
        const [from, to] = [name.slice(0, index), name.slice(index + 1)].map((part) =>
          points.findByName(part),
        );
        return from && to ? [{ kind: 'points', fromPointId: from.id, toPointId: to.id }] : [];
      }),
    ];
    return links.length === 1 ? links[0] : undefined;
  };
}

/** The design that a row's name describes, with the row's design level. Null unless exactly one line has that name. */
async function recoverDesign(
  design: PointValue,
  format: EntryFormat,
  findLink: LineFinder,
  readTarget: TargetReader,
): Promise<DesignLink | null> {
  const [, vertexLineName = '', vertexNumber] = VERTEX_NAME_PATTERN.exec(design.name) ?? [];
  const vertexLine = findLink(vertexLineName);
  if (vertexLine?.kind === 'linework')
    return { ...vertexLine, kind: 'vertex', vertexIndex: Number(vertexNumber) - 1 };

  const [, lineName = '', chainageText = '', side, offsetText = '0'] =
    LINE_PEG_NAME_PATTERN.exec(design.name) ?? [];
  const line = findLink(lineName);
  const chainage = parseEntry(chainageText, 'chainage', { ...format, decimalSeparator: '.' });
  if (!line || !chainage.ok) return null;
  const groundLink: LineDesignLink = {
    kind: 'line',
    line,
    station: { chainage: chainage.value, distance: 0 },
    offset: Number(offsetText) * METRES_PER_UNIT[format.lengthUnit] * (side === 'L' ? -1 : 1),
    crossfall: 0,
    edgeOffset: null,
    depth: 0,
    groundFactor: 1,
  };
  const groundDesign = (await readTarget(groundLink))?.design;
  const typedPosition = readPointPosition(design, format);
  if (
    groundDesign?.kind !== 'line' ||
    !typedPosition ||
    groundDesign.line.findDistances(chainage.value).length > 1
  )
    return null;

  // The row does not say whether grid or ground distances were staked.
  const gridLink = { ...groundLink, groundFactor: 1 / groundDesign.line.scaleFactor };
  const gridTarget = findFixedTarget((await readTarget(gridLink))?.design ?? groundDesign);
  const usesGrid =
    line.kind !== 'alignment' && gridTarget && areCoincident(gridTarget, typedPosition);
  const level = parseEntry(design.z, 'length', format);
  const lineLevel = findFixedTarget(groundDesign)?.z ?? null;
  return {
    ...(usesGrid ? gridLink : groundLink),
    depth: level.ok && lineLevel !== null ? lineLevel - level.value : 0,
  };
}

/**
 * Makes a peg record of each row of an as-staked calculation that was staked on a line. A calculation
 * whose rows a recalibration or conversion had left wrong gets the right ones, and becomes stale.
 */
export async function planLinePegUpgrade(
  reader: ProjectReader,
  projectId: string,
): Promise<ChangeSet> {
  const summaries = (await reader.listCalculations(projectId)).filter(
    ({ type }) => type === 'as-staked',
  );
  if (summaries.length === 0) return {};
  const calculations = sortByKey(
    await readRecords(summaries, reader.getCalculation),
    ({ createdAt }) => createdAt,
  ).flatMap((calculation) => openCalculation(calculation)?.calculation ?? []);
  const inputs = await readProjectInputs(reader, projectId);
  const { capture } = await readProject(reader, projectId);
  const findLink = await createLineFinder(reader, inputs);
  const readTarget = createTargetReader(reader, inputs.points, inputs.grid);
  const stakedIds = new Set(
    (await reader.listRecords(projectId, 'stakedPegs')).map(({ pointId }) => pointId),
  );
  const pegsByName = new Map<string, StakedPeg[]>();
  for (const { draft } of calculations) {
    const tolerance = parseEntry(draft.values.tolerance as string, 'length', draft.format);
    for (const { cells } of getRows(draft, 'pegs')) {
      const { design: typedDesign, staked } = cells as Record<string, PointValue>;
      const point = inputs.points.findById(staked.link?.pointId ?? '');
      if (!point?.observation || typedDesign.link || stakedIds.has(point.id)) continue;
      const design = await recoverDesign(typedDesign, draft.format, findLink, readTarget);
      if (!design) continue;
      stakedIds.add(point.id);
      for (const earlierPeg of pegsByName.get(typedDesign.name) ?? [])
        earlierPeg.isSuperseded = true;
      appendToGroup(pegsByName, typedDesign.name, {
        id: getUpgradedPegId(point.id),
        measurement: { kind: 'gnss', observation: point.observation },
        design,
        name: typedDesign.name,
        pointId: point.id,
        isSuperseded: false,
        tolerance: tolerance.ok ? tolerance.value : capture.stakeTolerance,
        levelTolerance: null,
        createdAt: point.createdAt,
      });
    }
  }

  const project = new PendingProject(reader).addChanges({
    records: { stakedPegs: { put: [...pegsByName.values()].flat() } },
  });
  for (const calculation of calculations) {
    const draft = await refreshPegRows(project, projectId, calculation.draft, true);
    if (draft !== calculation.draft)
      project.addChanges({
        calculations: {
          put: [{ ...calculation, draft, status: calculation.result ? 'stale' : 'draft' }],
        },
      });
  }
  return project.getChanges();
}
