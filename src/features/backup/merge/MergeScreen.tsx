import Merge from 'lucide-react-native/icons/merge';
import type { ReactElement } from 'react';

import { t } from '@/core/message';
import { useCurrentProject } from '@/features/currentProject/currentProject';
import { Button } from '@/ui/Button';
import { EmptyState } from '@/ui/EmptyState';
import { Notice } from '@/ui/Notice';
import { Screen } from '@/ui/Screen';

import { CrewRow } from '../CrewRow';
import { MergePreviewScreen } from './MergePreviewScreen';
import { useMerge } from './useMerge';

export function MergeScreen(): ReactElement {
  const project = useCurrentProject();
  const { preview, failure, chooseFile, changeRequest, chooseVersion, writeMerge } = useMerge();
  if (preview)
    return (
      <MergePreviewScreen
        {...preview}
        onChooseFile={chooseFile}
        onChangeRequest={changeRequest}
        onChoose={chooseVersion}
        onMerge={writeMerge}
      />
    );

  return (
    <Screen
      title={t('Merge')}
      subtitle={project.name}
      actions={
        <Button label={t('Choose backup')} variant="primary" isExpanded onPress={chooseFile} />
      }
    >
      {failure ? (
        <Notice status="danger" title={t('Nothing was merged')} message={failure} />
      ) : null}
      <EmptyState
        icon={Merge}
        title={t('Add another crew’s work')}
        message={t(
          'Choose a backup from their device. You see what is new and what differs before anything is stored.',
        )}
      />
      <CrewRow />
    </Screen>
  );
}
