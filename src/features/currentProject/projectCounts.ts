import type { ProjectSummary } from '@/model/project';
import { formatCount } from '@/quantities/formatText';

export function listProjectCounts(project: ProjectSummary): string[] {
  return [
    formatCount(project.calculationCount, 'calculation'),
    formatCount(project.noteCount, 'note'),
    formatCount(project.pointCount, 'point'),
  ];
}
