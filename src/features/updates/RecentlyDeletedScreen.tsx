import Trash from 'lucide-react-native/icons/trash';
import { type ReactElement, useState } from 'react';

import { listRestoredSuffixedNames, planRestoration } from '@/application/deletion/planRestoration';
import { t } from '@/core/message';
import { useCurrentProject } from '@/features/currentProject/currentProject';
import { useProjectWriter } from '@/features/currentProject/useProjectWriter';
import { useDeletions, useStore } from '@/features/data';
import { QueryFallbackScreen } from '@/features/shell/MessageScreen';
import { DELETION_RETENTION_DAYS, type DeletionSummary } from '@/model/deletion';
import { formatNameList, formatShortDateTime } from '@/quantities/formatText';
import { Button, IconButton } from '@/ui/Button';
import { ConfirmSheet } from '@/ui/ConfirmSheet';
import { EmptyState } from '@/ui/EmptyState';
import { Column } from '@/ui/layout';
import { List } from '@/ui/List';
import { ListRow } from '@/ui/ListRow';
import { Screen } from '@/ui/Screen';
import { Text } from '@/ui/Text';
import { SPACING } from '@/ui/theme';

import { useCorrectionWriter } from './useCorrectionWriter';

function describeContents({ kind, count }: DeletionSummary): string {
  switch (kind) {
    case 'calculation':
      return t('{count, plural, one {Calculation} other {# calculations}}', { count });
    case 'note':
      return t('{count, plural, one {Note} other {# notes}}', { count });
    case 'point':
      return t('{count, plural, one {Point} other {# points}}', { count });
    case 'dataset':
      return t('{count, plural, one {Layer} other {# layers}}', { count });
    case 'photo':
      return t('{count, plural, one {Picture} other {# pictures}}', { count });
    case 'record':
      return t('{count, plural, one {Record} other {# records}}', { count });
  }
}

function DeletionRow({ deletion }: { deletion: DeletionSummary }): ReactElement {
  const store = useStore();
  const writeChanges = useProjectWriter();
  const writeCorrection = useCorrectionWriter();
  const [isErasing, setIsErasing] = useState(false);
  const { id, names, count, createdAt } = deletion;
  const nameList = names.filter(Boolean).join(', ');
  const subject = nameList
    ? nameList + (count > names.length ? '…' : '')
    : describeContents(deletion);

  const restoreRecords = async (): Promise<void> => {
    const newNames = await listRestoredSuffixedNames(store, id).catch(() => []);
    await writeCorrection(() => planRestoration(store, id), {
      confirmLabel: t('Restore and update'),
      undoMessage:
        newNames.length > 0
          ? t('Restored as {names}, because the name is in use', {
              names: formatNameList(newNames),
            })
          : t('{subject} restored', { subject }),
    });
  };

  const accessory = (
    <>
      <Button
        label={t('Restore')}
        accessibilityLabel={t('Restore {subject}', { subject })}
        onPress={restoreRecords}
      />
      <IconButton
        label={t('Delete {subject} for good', { subject })}
        icon={Trash}
        onPress={() => setIsErasing(true)}
      />
    </>
  );
  return (
    <>
      <ListRow
        title={subject}
        detail={`${describeContents(deletion)} · ${formatShortDateTime(createdAt)}`}
        accessory={accessory}
      />
      {isErasing && (
        <ConfirmSheet
          title={t('Delete {subject} for good?', { subject })}
          message={t('It cannot be restored afterwards.')}
          confirmLabel={t('Delete for good')}
          isDestructive
          onConfirm={() => writeChanges({ deletions: { removeIds: [id] } })}
          onClose={() => setIsErasing(false)}
        />
      )}
    </>
  );
}

export function RecentlyDeletedScreen(): ReactElement {
  const project = useCurrentProject();
  const query = useDeletions(project.id);
  if (!query.data) return <QueryFallbackScreen query={query} />;
  const retention = t(
    'What you delete stays on this device for {days} days, with its links. Backups leave it out.',
    { days: DELETION_RETENTION_DAYS },
  );
  return (
    <Screen title={t('Recently deleted')} subtitle={project.name} isFullBleed>
      <List
        items={query.data}
        getKey={({ id }) => id}
        header={
          query.data.length > 0 ? (
            <Column style={{ paddingVertical: SPACING.md }}>
              <Text color="mutedText">{retention}</Text>
            </Column>
          ) : undefined
        }
        renderItem={(deletion) => <DeletionRow deletion={deletion} />}
        empty={<EmptyState icon={Trash} title={t('Nothing deleted')} message={retention} />}
      />
    </Screen>
  );
}
