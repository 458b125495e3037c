import type { JobOptions } from '@/core/job';
import type { ChangeSet } from '@/model/changeSet';
import type { FindingAcceptance } from '@/model/findingAcceptance';
import { createId } from '@/model/id';

import type { ProjectReader } from '../projectReader';
import { type AcceptedFinding, checkJob, type ListedFinding } from './checkJob';
import { hashEvidence } from './finding';

/** Accepts `finding` as it is now, in place of any earlier acceptance. */
export function planFindingAcceptance(finding: ListedFinding, reason: string): ChangeSet {
  const { kind, subjectId, calculationId } = finding;
  const acceptance = {
    id: finding.acceptance?.id ?? createId(),
    kind,
    ...(subjectId !== undefined && { subjectId }),
    ...(calculationId !== undefined && { calculationId }),
    evidenceHash: hashEvidence(finding),
    reason,
    createdAt: Date.now(),
  };
  return { records: { findingAcceptances: { put: [acceptance] } } };
}

export function planAcceptanceRemoval({ id }: FindingAcceptance): ChangeSet {
  return { records: { findingAcceptances: { removeIds: [id] } } };
}

/** The findings whose acceptance still applies. A project without acceptances is not checked. */
export async function listAcceptedFindings(
  reader: ProjectReader,
  projectId: string,
  options?: JobOptions,
): Promise<AcceptedFinding[]> {
  const acceptances = await reader.listRecords(projectId, 'findingAcceptances');
  return acceptances.length === 0
    ? []
    : (await checkJob(reader, projectId, options)).acceptedFindings;
}
