import { checkJob } from '@/application/jobCheck/checkJob';
import {
  planAcceptanceRemoval,
  planFindingAcceptance,
} from '@/application/jobCheck/findingAcceptances';

export async function toggleFindingAcceptance({ store, projectId, pickItem }) {
  const { openFindings, acceptedFindings } = await checkJob(store, projectId);
  const finding = pickItem([...openFindings, ...acceptedFindings]);
  if (!finding) return null;
  const changes = openFindings.includes(finding)
    ? planFindingAcceptance(finding, 'Agreed on site')
    : planAcceptanceRemoval(finding.acceptance);
  return { changes, isUnreviewed: true };
}
