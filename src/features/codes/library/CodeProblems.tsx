import { router } from 'expo-router';
import Tags from 'lucide-react-native/icons/tags';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { type ReactElement, useMemo } from 'react';
import { View } from 'react-native';

import { formatLabel, t } from '@/core/message';
import type { CodedDrawing } from '@/domain/fieldCodes/codedDrawing';
import {
  listCodeWarnings,
  listUnknownCodes,
  type UnknownCode,
} from '@/domain/fieldCodes/drawingQueries';
import { useCurrentProject } from '@/features/currentProject/currentProject';
import { getProjectRoute } from '@/features/currentProject/projectRoute';
import { Section } from '@/ui/layout';
import { ListRow } from '@/ui/ListRow';
import { Pager } from '@/ui/Pager';
import { usePage } from '@/ui/usePage';

const PAGE_SIZE = 8;

interface CodeProblemsProps {
  drawing: CodedDrawing;
  onMap: (unknownCode: UnknownCode) => void;
}

/** The unknown codes of a project, and the commands that its points' codes get wrong. */
export function CodeProblems({ drawing, onMap }: CodeProblemsProps): ReactElement {
  const { id: projectId } = useCurrentProject();
  const unknownPage = usePage(
    useMemo(() => listUnknownCodes(drawing), [drawing]),
    PAGE_SIZE,
  );
  const warningPage = usePage(
    useMemo(() => listCodeWarnings(drawing), [drawing]),
    PAGE_SIZE,
  );
  return (
    <>
      {unknownPage.items.length > 0 && (
        <Section title={t('Unknown codes')}>
          <View>
            {unknownPage.items.map((unknownCode) => (
              <ListRow
                key={unknownCode.code}
                title={unknownCode.code}
                detail={t(
                  '{count, plural, one {# point} other {# points}}. Choose how to draw it.',
                  { count: unknownCode.pointCount },
                )}
                icon={Tags}
                onPress={() => onMap(unknownCode)}
              />
            ))}
          </View>
          <Pager label={t('Unknown codes')} {...unknownPage.pagerProps} />
        </Section>
      )}
      {warningPage.items.length > 0 && (
        <Section title={t('Problems')}>
          <View>
            {warningPage.items.map(({ point, message }, index) => (
              <ListRow
                key={index}
                title={`${point.name} · ${point.code}`}
                detail={formatLabel(message)}
                icon={TriangleAlert}
                onPress={() => router.navigate(getProjectRoute(projectId, `point/${point.id}`))}
              />
            ))}
          </View>
          <Pager label={t('Problems')} {...warningPage.pagerProps} />
        </Section>
      )}
    </>
  );
}
