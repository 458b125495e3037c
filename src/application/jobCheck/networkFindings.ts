import { dequal } from 'dequal/lite';

import type { JobOptions } from '@/core/job';
import { msg } from '@/core/message';
import type { PointList } from '@/model/pointList';

import type { NetworkFinding } from '../network/diagnosis/finding';
import { readNetworkAnalysis } from '../network/readNetworkAnalysis';
import { createLink, type Finding, findPlottedPoints, type Remedy } from './finding';
import type { JobState } from './jobState';

const NETWORK_LINK = createLink(msg('Adjust network'), 'network');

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
 * Adds the least-squares diagnosis to the finding that it explains. It becomes a finding of its own
 * only in a project that uses the adjustment, because elsewhere its weights are assumed.
 */
export async function addNetworkDiagnosis(
  { reader, project, points }: JobState,
  findings: readonly Finding[],
  options: JobOptions,
): Promise<Finding[]> {
  const networkRecords = await Promise.all([
    reader.listRecords(project.id, 'networkSettings'),
    reader.listRecords(project.id, 'acceptedNetworks'),
  ]);
  const usesNetwork = networkRecords.some(({ length }) => length > 0);
  if (!usesNetwork && !findings.some(isUnexplained)) return [...findings];
  const networkFindings = (await readNetworkAnalysis(reader, project.id, options)).findings;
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
  const ownFindings = networkFindings.filter(
    (finding) =>
      usesNetwork && !finding.isAlternative && !(finding === blunder && findings.some(isSymptom)),
  );
  return [
    ...findings.map((finding) => (isSymptom(finding) ? addDiagnosis(finding) : finding)),
    ...ownFindings.map((finding) => convertNetworkFinding(finding, points)),
  ];
}
