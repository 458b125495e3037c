import { router } from 'expo-router';
import Tags from 'lucide-react-native/icons/tags';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';

import { includeIf } from '@/core/lists';
import { t } from '@/core/message';
import { listCodeWarnings, listUnknownCodes } from '@/domain/fieldCodes/drawingQueries';
import { useCurrentProject } from '@/features/currentProject/currentProject';
import { getProjectRoute } from '@/features/currentProject/projectRoute';
import { Button } from '@/ui/Button';

import { useCodedDrawing } from './useCodedDrawing';
/** Counts the ignored commands and the unknown codes, and opens their list. */
export function CodeProblemNotice(): ReactElement | null {
  const { id: projectId } = useCurrentProject();
  const drawing = useCodedDrawing();
  if (!drawing) return null;
  const [warningCount, unknownCount] = [
    listCodeWarnings(drawing).length,
    listUnknownCodes(drawing).length,
  ];
  const counts = [
    ...includeIf(
      warningCount > 0,
      t('{count, plural, one {# code problem} other {# code problems}}', { count: warningCount }),
    ),
    ...includeIf(
      unknownCount > 0,
      t('{count, plural, one {# unknown code} other {# unknown codes}}', { count: unknownCount }),
    ),
  ];
  if (counts.length === 0) return null;
  return (
    <Button
      label={counts.join(' · ')}
      icon={warningCount > 0 ? TriangleAlert : Tags}
      variant="plain"
      onPress={() => router.navigate(getProjectRoute(projectId, 'codes'))}
    />
  );
}
