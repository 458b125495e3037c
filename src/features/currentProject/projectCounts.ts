import { t } from '@/core/message';
import type { ProjectSummary } from '@/model/project';

export function listProjectCounts(project: ProjectSummary): string[] {
  return [
    t('{count, plural, one {# calculation} other {# calculations}}', {
      count: project.calculationCount,
    }),
    t('{count, plural, one {# note} other {# notes}}', { count: project.noteCount }),
    t('{count, plural, one {# point} other {# points}}', { count: project.pointCount }),
  ];
}
