import type { ReactElement } from 'react';

import { t } from '@/core/message';
import type { MapArea } from '@/model/mapSettings';
import { Column } from '@/ui/layout';
import { Notice } from '@/ui/Notice';
import { ProgressBar } from '@/ui/ProgressBar';
import { Text } from '@/ui/Text';

import type { DownloadState } from './areaDownloader';
import { formatByteCount } from './describeArea';

interface PendingDownloadProps {
  area: MapArea;
  state: DownloadState;
}

export function PendingDownload({ area, state }: PendingDownloadProps): ReactElement {
  if (state.status === 'stopped') {
    return (
      <Notice
        status={state.error ? 'danger' : 'warning'}
        title={t('{name} is not downloaded yet', { name: area.name })}
        message={state.error?.message ?? t('Resume to fetch the remaining tiles.')}
      />
    );
  }
  const { progress } = state;
  return (
    <Column gap="sm">
      <Text variant="heading">{t('Downloading {name}', { name: area.name })}</Text>
      <ProgressBar
        label={t('Download progress')}
        fraction={progress ? progress.completedCount / progress.totalCount : 0}
      />
      <Text color="mutedText">
        {progress
          ? t('{completedCount} of {totalCount} tiles · {byteCount}', {
              completedCount: progress.completedCount,
              totalCount: progress.totalCount,
              byteCount: formatByteCount(progress.byteCount),
            })
          : t('Connecting')}
      </Text>
    </Column>
  );
}
