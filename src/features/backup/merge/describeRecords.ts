import { type Difference, getPairRecord } from '@/application/merge/groupDifferences';
import type { MergeResolution } from '@/application/merge/resolveMerge';
import { compareDuplicate } from '@/application/points/compareDuplicate';
import { formatLabel, type Label, msg, type RichText, t } from '@/core/message';
import { createLength } from '@/core/quantity';
import { describePosition } from '@/features/points/describePosition';
import type { Calculation } from '@/model/calculation';
import type { CodeLibrary } from '@/model/codeLibrary';
import { CREW_ATTRIBUTE } from '@/model/crew';
import { type InstrumentSetup, type Pointing } from '@/model/fieldBook';
import type { Note } from '@/model/note';
import type { Photo } from '@/model/photo';
import type { SurveyPoint } from '@/model/point';
import { type RecordKind, type RecordVersion } from '@/model/recordVersions';
import { formatQuantity, formatRichText } from '@/quantities/formatQuantity';
import { formatDateTime, truncateText } from '@/quantities/formatText';
import type { DisplayFormat } from '@/quantities/units';

const KIND_LABELS: { [Kind in RecordKind]?: [singular: Label, plural?: Label] } = {
  points: [msg('Point'), msg('Points')],
  setups: [msg('Setup'), msg('Setups')],
  pointings: [msg('Reading'), msg('Readings')],
  tapings: [msg('Taping'), msg('Tapings')],
  stakedPegs: [msg('Staked peg'), msg('Staked pegs')],
  calculations: [msg('Calculation'), msg('Calculations')],
  datasets: [msg('Layer'), msg('Layers')],
  notes: [msg('Note'), msg('Notes')],
  photos: [msg('Photo'), msg('Photos')],
  lineEdits: [msg('Line edit'), msg('Line edits')],
  codeLibraries: [msg('Code library'), msg('Code library')],
  traverses: [msg('Traverse adjustment')],
  networkSettings: [msg('Network settings')],
  acceptedNetworks: [msg('Network adjustment')],
  findingAcceptances: [msg('Accepted finding')],
};

/** The number of new records under each label. */
export function countAdditions({ accepted }: MergeResolution): [label: string, count: number][] {
  const counts = new Map<Label | undefined, number>();
  for (const { kind, previous } of accepted) {
    const label = KIND_LABELS[kind]?.[1];
    if (!previous) counts.set(label, (counts.get(label) ?? 0) + 1);
  }
  return [...counts].map(([label = msg('Other records'), count]) => [formatLabel(label), count]);
}

export function getDifferenceTitle(difference: Difference): string {
  const { title, name, stationName, caption } = getPairRecord(difference);
  const label = formatLabel(KIND_LABELS[difference.kind]?.[0] ?? msg('Record'));
  return [label, title ?? name ?? stationName ?? caption].filter(Boolean).join(' · ');
}

const MAX_EXCERPT_LENGTH = 200;

function listDetails({ kind, record }: RecordVersion, format: DisplayFormat): (RichText | null)[] {
  switch (kind) {
    case 'points': {
      const point = record as SurveyPoint;
      const attributes = (point.attributes ?? []).filter(([name]) => name !== CREW_ATTRIBUTE);
      return [
        point.name,
        point.code,
        describePosition(point, format),
        ...attributes.map(([, value]) => value),
      ];
    }
    case 'setups': {
      const { stationName, instrumentHeight } = record as InstrumentSetup;
      return [
        stationName,
        msg('Instrument height {height}', { height: createLength(instrumentHeight) }),
      ];
    }
    case 'pointings': {
      const { name, code, direction, zenith, distance, targetHeight } = record as Pointing;
      return [
        name,
        code,
        ...[direction, zenith].map((value) =>
          value === null ? null : formatQuantity({ kind: 'angle', value }, format),
        ),
        distance === null ? null : [createLength(distance)],
        msg('Target height {height}', { height: createLength(targetHeight) }),
      ];
    }
    case 'notes':
      return [(record as Note).title, truncateText((record as Note).body, MAX_EXCERPT_LENGTH)];
    case 'calculations': {
      const { title, updatedAt, result } = record as Calculation;
      const { kind: valueKind, value } = result?.report.headline[0] ?? {};
      const isQuantity = valueKind && valueKind !== 'text' && typeof value === 'number';
      return [title, isQuantity ? [{ kind: valueKind, value }] : null, formatDateTime(updatedAt)];
    }
    case 'photos': {
      const { caption, annotations } = record as Photo;
      return [
        caption,
        msg('{count, plural, one {# annotation} other {# annotations}}', {
          count: annotations.length,
        }),
      ];
    }
    case 'codeLibraries':
      return [
        msg('{count, plural, one {# code} other {# codes}}', {
          count: (record as CodeLibrary).codes.length,
        }),
      ];
    default:
      return [
        typeof record.createdAt === 'number' ? formatDateTime(record.createdAt) : msg('In use'),
      ];
  }
}

export function describeVersion(version: RecordVersion | undefined, format: DisplayFormat): string {
  if (!version) return t('Deleted');
  return listDetails(version, format)
    .flatMap((detail) => (detail ? formatRichText(detail, format) : []))
    .join(' · ');
}

/** Null unless both crews have the point, in different positions. */
export function describeShift({ kind, local, incoming }: Difference): RichText | null {
  if (kind !== 'points' || !local || !incoming) return null;
  const { distance, heightDifference } = compareDuplicate(
    local.record as SurveyPoint,
    incoming.record as SurveyPoint,
  );
  if (!distance && !heightDifference) return null;
  return msg('Differs by {distance} in plan and {height} in elevation', {
    distance: createLength(distance ?? 0),
    height: createLength(heightDifference ?? 0),
  });
}
