import type { ReactElement } from 'react';

import { t } from '@/core/message';
import { listProjectCounts } from '@/features/currentProject/projectCounts';
import type { RestoredProject } from '@/formats/backup/planRestore';
import { formatDateTime } from '@/quantities/formatText';
import { Button } from '@/ui/Button';
import { Column } from '@/ui/layout';
import { ListRow } from '@/ui/ListRow';
import { Notice } from '@/ui/Notice';
import { Sheet } from '@/ui/Sheet';
import { Text } from '@/ui/Text';

import type { PreparedRestore } from './restoreBackup';

const MAX_LISTED_PROJECT_COUNT = 20;

interface RestoreSheetProps {
  backup: PreparedRestore;
  onRestore: () => void;
  onMerge: (projectId: string) => void;
  onClose: () => void;
}

function describeContents({ project, calculations, notes, points }: RestoredProject): string {
  return listProjectCounts({
    ...project,
    calculationCount: calculations.length,
    noteCount: notes.length,
    pointCount: points.length,
  }).join(' · ');
}

export function RestoreSheet({
  backup,
  onRestore,
  onMerge,
  onClose,
}: RestoreSheetProps): ReactElement {
  const { createdAt, projects, mergeTargetId } = backup;
  const copyCount = projects.filter(({ isCopy }) => isCopy).length;
  const unlistedCount = projects.length - MAX_LISTED_PROJECT_COUNT;
  const label = t('Restore {count, plural, one {# project} other {# projects}}', {
    count: projects.length,
  });
  return (
    <Sheet
      title={t('Restore backup')}
      actions={<Button label={label} variant="primary" isExpanded onPress={onRestore} />}
      onClose={onClose}
    >
      <Column>
        <Text color="mutedText">
          {t('Made {dateTime}', { dateTime: formatDateTime(createdAt) })}
        </Text>
        {copyCount > 0 && (
          <Notice
            status="info"
            title={t('{count, plural, one {# project} other {# projects}} already on this device', {
              count: copyCount,
            })}
            message={
              copyCount === 1
                ? t('It is restored as a copy. Nothing is replaced.')
                : t('Each is restored as a copy. Nothing is replaced.')
            }
          >
            {mergeTargetId !== undefined && (
              <Button label={t('Merge instead')} onPress={() => onMerge(mergeTargetId)} />
            )}
          </Notice>
        )}
        <Column gap="none">
          {projects.slice(0, MAX_LISTED_PROJECT_COUNT).map((contents) => (
            <ListRow
              key={contents.project.id}
              title={contents.project.name}
              detail={describeContents(contents)}
            />
          ))}
        </Column>
        {unlistedCount > 0 && (
          <Text color="mutedText">{t('and {unlistedCount} more', { unlistedCount })}</Text>
        )}
      </Column>
    </Sheet>
  );
}
