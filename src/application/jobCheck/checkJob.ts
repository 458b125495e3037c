import { type JobOptions, runJob } from '@/core/job';
import { mapWithProgress, scaleJobOptions } from '@/core/progress';
import type { FindingAcceptance } from '@/model/findingAcceptance';

import { listFieldTraverses } from '../fieldBook/fieldTraverses';
import type { ProjectReader } from '../projectReader';
import { readGroundAnalysis } from './analyseGround';
import { listBacksightFindings } from './backsightFindings';
import { listCalibrationFindings } from './calibrationFindings';
import { listCodeFindings, listCrossingFindings } from './codeFindings';
import { listControlFindings, mergeMarginalFindings } from './controlFindings';
import {
  type Finding,
  FINDING_SEVERITIES,
  getFindingKey,
  hashEvidence,
  type Severity,
} from './finding';
import { findWeakFixes, listFixFindings } from './fixFindings';
import { type JobState, readJobState } from './jobState';
import { listLevelFindings } from './levelFindings';
import { addNetworkDiagnosis } from './networkFindings';
import { listPegFindings } from './pegFindings';
import { listBackupFindings, listStaleFindings } from './projectFindings';
import { listRepeatedMarkFindings } from './repeatedMarkFindings';
import { listCalculationFindings, listTraverseFindings } from './resultFindings';
import { listSetFindings } from './setFindings';
import { listTransformationFindings } from './transformationFindings';

export interface ListedFinding extends Finding {
  key: string;
  severity: Severity;
  /** On an open finding, an acceptance that lapsed because the evidence changed. */
  acceptance: FindingAcceptance | null;
}

export type AcceptedFinding = ListedFinding & { acceptance: FindingAcceptance };

/** Both lists have the worst finding first. */
export interface JobCheck {
  openFindings: ListedFinding[];
  acceptedFindings: AcceptedFinding[];
}

const KIND_ORDER = Object.keys(FINDING_SEVERITIES);

async function listGeoreferenceFindings(job: JobState, options: JobOptions): Promise<Finding[]> {
  const findings = await listCalibrationFindings(job);
  // Marks that disagree are the cause of a calibration's poor accuracy.
  if (findings.some(({ kind }) => kind === 'calibrationConflict')) return findings;
  return findings.concat(await runJob(listTransformationFindings(job), options));
}

/** A cause is reported without its symptoms: shots that are already known to be wrong are not compared. */
async function listFindings(job: JobState, options: JobOptions): Promise<Finding[]> {
  const traverses = await listFieldTraverses(job.reader, job.project.id);
  const weakFixes = findWeakFixes(job);
  const ground = await readGroundAnalysis(job, weakFixes, scaleJobOptions(options, 0, 0.8));
  const { runs } = ground;
  const checks: ((checkOptions: JobOptions) => Finding[] | Promise<Finding[]>)[] = [
    (checkOptions) =>
      runJob(listControlFindings(job, traverses, ground.setupOffsets), checkOptions),
    (checkOptions) => listCalculationFindings(job, checkOptions),
    (checkOptions) => listPegFindings(job, checkOptions),
    () => listBacksightFindings(job, runs),
    () => listSetFindings(job),
    () => listTraverseFindings(job, traverses),
    () => listLevelFindings(job, runs),
    () => listFixFindings(weakFixes),
    (checkOptions) => listGeoreferenceFindings(job, checkOptions),
    () => listRepeatedMarkFindings(job),
    () => listCrossingFindings(ground.crossings),
    () => listCodeFindings(job),
    () => listStaleFindings(job),
    () => listBackupFindings(job),
  ];
  const findings = await mapWithProgress(
    checks,
    scaleJobOptions(options, 0.8, 0.9),
    async (runCheck, checkOptions) => runCheck(checkOptions),
  );
  return mergeMarginalFindings(
    await addNetworkDiagnosis(job, findings.flat(), scaleJobOptions(options, 0.9, 1)),
  );
}

/** What to resolve before leaving the site. Findings are derived, and only acceptances are stored. */
export async function checkJob(
  reader: ProjectReader,
  projectId: string,
  options: JobOptions = {},
): Promise<JobCheck> {
  const job = await readJobState(reader, projectId, scaleJobOptions(options, 0, 0.05));
  const findings = await listFindings(job, scaleJobOptions(options, 0.05, 1));
  findings.sort(
    (first, second) =>
      KIND_ORDER.indexOf(first.kind) - KIND_ORDER.indexOf(second.kind) ||
      second.magnitude - first.magnitude,
  );
  const acceptances = new Map(
    (await reader.listRecords(projectId, 'findingAcceptances')).map((acceptance) => [
      getFindingKey(acceptance),
      acceptance,
    ]),
  );
  const check: JobCheck = { openFindings: [], acceptedFindings: [] };
  for (const finding of findings) {
    const key = getFindingKey(finding);
    const acceptance = acceptances.get(key) ?? null;
    const listedFinding = { ...finding, key, severity: FINDING_SEVERITIES[finding.kind] };
    if (acceptance && acceptance.evidenceHash === hashEvidence(finding))
      check.acceptedFindings.push({ ...listedFinding, acceptance });
    else check.openFindings.push({ ...listedFinding, acceptance });
  }
  return check;
}
