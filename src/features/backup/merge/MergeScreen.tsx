import Merge from 'lucide-react-native/icons/merge';
import Users from 'lucide-react-native/icons/users';
import { type ReactElement, useState } from 'react';

import { t } from '@/core/message';
import { useCurrentProject } from '@/features/currentProject/currentProject';
import { useSettings } from '@/features/data';
import { Button } from '@/ui/Button';
import { EmptyState } from '@/ui/EmptyState';
import { ListRow } from '@/ui/ListRow';
import { Notice } from '@/ui/Notice';
import { Screen } from '@/ui/Screen';

import { CrewSheet } from './CrewSheet';
import { MergePreviewScreen } from './MergePreviewScreen';
import { useMerge } from './useMerge';

export function MergeScreen(): ReactElement {
  const project = useCurrentProject();
  const { crew } = useSettings();
  const { preview, failure, chooseFile, changeRequest, writeMerge } = useMerge();
  const [isEditingCrew, setIsEditingCrew] = useState(false);
  if (preview)
    return (
      <MergePreviewScreen
        {...preview}
        onChooseFile={chooseFile}
        onChangeRequest={changeRequest}
        onMerge={writeMerge}
      />
    );

  const range = crew?.numberRange;
  const crewDetails = [
    crew?.name,
    range && t('Points {first} to {last}', { first: String(range[0]), last: String(range[1]) }),
  ];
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
      <ListRow
        title={t('Your crew')}
        detail={
          crewDetails.filter(Boolean).join(' · ') || t('Set a name and a range of point numbers')
        }
        icon={Users}
        onPress={() => setIsEditingCrew(true)}
      />
      {isEditingCrew && <CrewSheet onClose={() => setIsEditingCrew(false)} />}
    </Screen>
  );
}
