import { dequal } from 'dequal/lite';

import type { JobOptions } from '@/core/job';
import { msg } from '@/core/message';
import type { PointList } from '@/model/pointList';

import type { NetworkFinding } from '../network/diagnosis/finding';
import { readAcceptedNetwork } from '../network/networkSources';
import { readNetworkAnalysis } from '../network/readNetworkAnalysis';
import { createLink, type Finding, findPlottedPoints, type Remedy } from './finding';
import type { JobState } from './jobState';
import { isClosedByNetwork, isExplainedByNetwork } from './networkProofs';

export const NETWORK_LINK = createLink(msg('Adjust network'), 'network');

/** A failed closure or check for which no correction is known. */
function isUnexplained({ kind, remedies }: Finding): boolean {
  return (kind === 'failedCheck' || kind === 'controlConflict') && remedies[0].kind !== 'correct';
}

function listFixRemedies({ fix }: NetworkFinding): Remedy[] {
  return fix ? [{ kind: 'correct', label: fix.label, correction: { kind: 'network', fix } }] : [];
}

function convertNetworkFinding(networkFinding: NetworkFinding, points: PointList): Finding {
  const { kind, key: subjectId, title, detail, size, pointIds } = networkFinding;
  return {
    kind: kind === 'undetermined' ? 'undeterminedPoint' : 'networkBlunder',
    subjectId,
    evidence: Math.round(size * 1000),
    magnitude: size,
    title,
    details: [detail],
    advice: msg('Observe it again before you leave.'),
    marks: findPlottedPoints(points, pointIds),
    remedies: [...listFixRemedies(networkFinding), NETWORK_LINK],
  };
}

/**
 * Drops the findings that the network resolves, and adds its diagnosis to the one that it explains.
 * Its weights are assumed unless the project uses the adjustment, so a mistake becomes a finding of
 * its own only then, or when the network stands in for a closure.
 */
export async function addNetworkDiagnosis(
  { reader, project, points }: JobState,
  allFindings: readonly Finding[],
  options: JobOptions,
): Promise<Finding[]> {
  const acceptedNetwork = await readAcceptedNetwork(reader, project.id);
  const usesNetwork =
    acceptedNetwork !== undefined ||
    (await reader.listRecords(project.id, 'networkSettings')).length > 0;
  const needsNetwork = (finding: Finding): boolean =>
    isUnexplained(finding) || finding.kind === 'marginalControl' || finding.kind === 'openRun';
  if (!usesNetwork && !allFindings.some(needsNetwork)) return [...allFindings];
  const {
    model,
    outcome,
    findings: networkFindings,
  } = await readNetworkAnalysis(reader, project.id, options);
  const closedRuns = allFindings.filter(
    (finding) => outcome.ok && isClosedByNetwork(finding, model, outcome.value),
  );
  const excludedKeys = acceptedNetwork?.settings.excludedKeys ?? [];
  const findings = allFindings.filter(
    (finding) =>
      !closedRuns.includes(finding) &&
      !(outcome.ok && isExplainedByNetwork(finding, model, outcome.value, excludedKeys)),
  );
  const [blunder, ...alternatives] = networkFindings.filter(
    ({ kind, title }, index) =>
      kind !== 'undetermined' &&
      networkFindings.findIndex((other) => dequal(other.title, title)) === index,
  );
  const isSymptom = (finding: Finding): boolean =>
    blunder !== undefined &&
    isUnexplained(finding) &&
    (finding.calculationId
      ? finding.calculationId === blunder.calculationId
      : finding.marks.some(({ id }) => id === blunder.pointIds[0]));
  // A single loop fits a mistake in any of its observations equally well.
  const isUnique = alternatives.length === 0;
  const addDiagnosis = (finding: Finding): Finding => ({
    ...finding,
    details: finding.details.concat(
      isUnique
        ? [msg('Most likely, by least squares: {title}.', { title: blunder.title })]
        : [msg('More than one mistake would explain it. Adjust network lists the candidates.')],
    ),
    remedies: [...(isUnique ? listFixRemedies(blunder) : []), ...finding.remedies, NETWORK_LINK],
  });
  const ownFindings = networkFindings.filter((finding) =>
    finding === blunder
      ? (usesNetwork || closedRuns.length > 0) &&
        !findings.some((other) => isSymptom(other) || dequal(other.title, finding.title))
      : usesNetwork && !finding.isAlternative,
  );
  return [
    ...findings.map((finding) => (isSymptom(finding) ? addDiagnosis(finding) : finding)),
    ...ownFindings.map((finding) => convertNetworkFinding(finding, points)),
  ];
}
