import { createCheckpoint } from '@/core/progress';
import { computeGeometryBounds } from '@/domain/geometry/bounds';
import type { Calculation } from '@/model/calculation';
import { applyUpdates, indexUpdates, type RecordChanges } from '@/model/changeSet';
import { buildDependencyEntry, type DependencyEntry } from '@/model/dependency';
import { EMPTY_GEOMETRY, type LineKind } from '@/model/geometry';

import { skipUnreadable } from '../errors';
import { WritePlan } from '../records/writePlan';
import type { ReadContext } from './repository';

/** An entry that cannot be read makes its calculation stale, and recomputing it writes a new one. */
function createUnknownEntry(id: string): DependencyEntry {
  const context = { tolerances: null, scale: null };
  return {
    id,
    isEdited: true,
    pointSources: [],
    datasetSources: [],
    context,
    outputs: [],
    levels: [],
  };
}

export function listDependencies(
  { cache, reader }: ReadContext,
  projectId: string,
): Promise<readonly DependencyEntry[]> {
  return cache.readValue(['dependencies', projectId], async () => {
    const passCheckpoint = createCheckpoint();
    const entries: DependencyEntry[] = [];
    for (const row of await reader.listRows('dependencies', projectId)) {
      entries.push(
        (await skipUnreadable(reader.decodeRow('dependencies', row))) ?? createUnknownEntry(row.id),
      );
      await passCheckpoint();
    }
    return entries;
  });
}

/** Lines that describe the site. A figure with none of them, and no relief, is only working. */
const SITE_LINE_KINDS: readonly LineKind[] = [
  'boundary',
  'traverse',
  'centreline',
  'offset',
  'feature',
];

function buildStoredEntry(calculation: Calculation): DependencyEntry | null {
  const entry = buildDependencyEntry(calculation);
  const geometry = calculation.result?.geometry ?? EMPTY_GEOMETRY;
  const bounds = computeGeometryBounds(geometry);
  const isWorking =
    !geometry.relief && !geometry.lines.some(({ kind }) => SITE_LINE_KINDS.includes(kind));
  return entry && bounds ? { ...entry, extent: { bounds, isWorking } } : entry;
}

/** Further edits of an edited draft leave its entry as it is, so that an autosave stays small. */
function isEntryAffected(
  before: Calculation | null | undefined,
  after: Calculation | null,
): boolean {
  if (!before?.result || !after?.result) return Boolean(before?.result ?? after?.result) || !after;
  return (
    before.result !== after.result ||
    before.status !== after.status ||
    (after.status === 'computed' && before.draft !== after.draft)
  );
}

/** Keeps the dependency index in step with `changes`, whose inverse is `inverse`. */
export async function planDependencyChanges(
  context: ReadContext,
  plan: WritePlan,
  projectId: string,
  changes: RecordChanges<Calculation>,
  inverse: RecordChanges<Calculation>,
): Promise<void> {
  const previousCalculations = indexUpdates(inverse);
  const updates = new Map<string, DependencyEntry | null>();
  for (const [id, calculation] of indexUpdates(changes)) {
    if (!isEntryAffected(previousCalculations.get(id), calculation)) continue;
    const entry = calculation && buildStoredEntry(calculation);
    if (entry) plan.putRecord('dependencies', { id, projectId }, entry);
    else plan.deleteRecord('dependencies', { id, projectId });
    updates.set(id, entry);
  }
  if (updates.size === 0) return;
  plan.setReadResult(
    ['dependencies', projectId],
    applyUpdates(await listDependencies(context, projectId), updates),
  );
}
