import { router } from 'expo-router';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import type { ReactElement } from 'react';

import { t } from '@/core/message';
import { useCurrentProject } from '@/features/currentProject/currentProject';
import { getProjectRoute } from '@/features/currentProject/projectRoute';
import { useRecords } from '@/features/data';
import { formatShortDateTime } from '@/quantities/formatText';
import { ListRow } from '@/ui/ListRow';

/** Opens the as-staked report, once the project has a peg. */
export function AsStakedRow(): ReactElement | null {
  const projectId = useCurrentProject().id;
  const pegs = useRecords(projectId, 'stakedPegs').data ?? [];
  const lastPeg = pegs.at(-1);
  if (!lastPeg) return null;
  return (
    <ListRow
      title={t('As-staked report')}
      detail={t('{count, plural, one {# peg} other {# pegs}} · {time}', {
        count: pegs.filter((peg) => !peg.isSuperseded).length,
        time: formatShortDateTime(lastPeg.createdAt),
      })}
      icon={ClipboardCheck}
      onPress={() => router.navigate(getProjectRoute(projectId, 'as-staked'))}
    />
  );
}
