import { includeIf } from '@/core/lists';
import { msg } from '@/core/message';
import { describeNameList, formatDateTime } from '@/quantities/formatText';

import { createCalculationLink, createLink, type Finding, findPlottedPoints } from './finding';
import type { JobState } from './jobState';

export function listStaleFindings({ staleness, calculations, points }: JobState): Finding[] {
  const { calculationIds, pendingIds, pointIds } = staleness;
  const staleCalculations = calculations.filter(({ id }) => calculationIds.has(id));
  const findings = staleCalculations
    .filter(({ id }) => !pendingIds.has(id))
    .map(({ id, title: name, updatedAt }): Finding => ({
      kind: 'staleResults',
      calculationId: id,
      evidence: updatedAt,
      magnitude: 0,
      title: msg('{name} is stale', { name }),
      details: [msg('Its entries changed after it was calculated, so its checks no longer count.')],
      advice: msg('Calculate it again.'),
      marks: [],
      remedies: [createCalculationLink(id)],
    }));
  if (pendingIds.size === 0) return findings;
  const titles = staleCalculations.filter(({ id }) => pendingIds.has(id)).map(({ title }) => title);
  const marks = findPlottedPoints(points, [...pointIds]);
  const names = titles.concat(marks.map(({ name }) => name));
  return findings.concat({
    kind: 'staleResults',
    evidence: [pendingIds.size, [...pointIds].sort()],
    magnitude: pendingIds.size,
    title: msg('Results are stale'),
    details: [
      ...includeIf(
        names.length > 0,
        msg('A change has not reached {names}.', { names: describeNameList(names) }),
      ),
      msg('Stale values are left out of the other checks.'),
    ],
    advice: msg('Update them, and check the job again.'),
    marks,
    remedies: [createLink(msg('Review update'), 'updates')],
  });
}

export function listBackupFindings({ project, points, calculations }: JobState): Finding[] {
  const { lastBackupAt, updatedAt, noteCount } = project;
  const counts = [points.all.length, calculations.length, noteCount];
  const isBackedUp = lastBackupAt !== null && lastBackupAt >= updatedAt;
  return includeIf<Finding>(!isBackedUp && counts.some((count) => count > 0), {
    kind: 'noBackup',
    // `updatedAt` would not do: accepting the finding changes it.
    evidence: [lastBackupAt, counts],
    magnitude: 0,
    title: lastBackupAt === null ? msg('Never backed up') : msg('Changed since backup'),
    details: [
      lastBackupAt === null
        ? msg('This job exists only on this device.')
        : msg('Work since {dateTime} exists only on this device.', {
            dateTime: formatDateTime(lastBackupAt),
          }),
    ],
    advice: msg('Back up last, once everything else is resolved.'),
    marks: [],
    remedies: [{ kind: 'backUp', label: msg('Back up') }],
  });
}
