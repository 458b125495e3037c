import type { ReactElement } from 'react';

import type { MapArea } from '@/model/mapSettings';
import { Column } from '@/ui/layout';
import { Notice } from '@/ui/Notice';
import { ProgressBar } from '@/ui/ProgressBar';
import { Text } from '@/ui/Text';

import { formatByteCount } from './describeArea';
import type { DownloadState } from './useAreaDownload';

interface PendingDownloadProps {
  area: MapArea;
  state: DownloadState;
}

export function PendingDownload({ area, state }: PendingDownloadProps): ReactElement {
  if (state.status === 'stopped') {
    return (
      <Notice
        status={state.error ? 'danger' : 'warning'}
        title={`${area.name} is not downloaded yet`}
        message={state.error?.message ?? 'Resume to fetch the remaining tiles.'}
      />
    );
  }
  const { progress } = state;
  return (
    <Column gap="sm">
      <Text variant="heading">Downloading {area.name}</Text>
      <ProgressBar
        label="Download progress"
        fraction={progress ? progress.completedCount / progress.totalCount : 0}
      />
      <Text color="mutedText">
        {progress
          ? `${progress.completedCount} of ${progress.totalCount} tiles · ${formatByteCount(progress.byteCount)}`
          : 'Connecting'}
      </Text>
    </Column>
  );
}
