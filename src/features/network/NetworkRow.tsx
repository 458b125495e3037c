import { router } from 'expo-router';
import Pyramid from 'lucide-react-native/icons/pyramid';
import type { ReactElement } from 'react';

import { t } from '@/core/message';
import { useCurrentProject } from '@/features/currentProject/currentProject';
import { getProjectRoute } from '@/features/currentProject/projectRoute';
import { useCalculations, useRecords } from '@/features/data';
import { formatDateTime } from '@/quantities/formatText';
import { ListRow } from '@/ui/ListRow';

/** Opens the network adjustment, once the project has several setups or level books to join. */
export function NetworkRow(): ReactElement | null {
  const projectId = useCurrentProject().id;
  const setups = useRecords(projectId, 'setups').data ?? [];
  const levelBooks = (useCalculations(projectId).data ?? []).filter(
    ({ type }) => type === 'level-book',
  );
  const record = useRecords(projectId, 'acceptedNetworks').data?.[0];
  if (!record && setups.length + levelBooks.length < 2) return null;
  return (
    <ListRow
      title={t('Network adjustment')}
      detail={
        record
          ? t('Accepted {dateTime}', { dateTime: formatDateTime(record.createdAt) })
          : t('Least squares of setups, level runs and GPS points')
      }
      icon={Pyramid}
      onPress={() => router.navigate(getProjectRoute(projectId, 'network'))}
    />
  );
}
