import { useLocalSearchParams } from 'expo-router';
import CameraIcon from 'lucide-react-native/icons/camera';
import Share from 'lucide-react-native/icons/share';
import { memo, type ReactElement, useMemo, useState } from 'react';

import { t } from '@/core/message';
import { useCurrentProject } from '@/features/currentProject/currentProject';
import { useRecords } from '@/features/data';
import { OtherPhotoButtons } from '@/features/photos/PhotoSection';
import { PhotoThumbnail } from '@/features/photos/PhotoView';
import { openPhoto } from '@/features/photos/savePhotos';
import { UnsavedPhotosNotice } from '@/features/photos/UnsavedPhotosNotice';
import {
  describePhotoOwner,
  getPhotoTitle,
  useLinkedPhotos,
} from '@/features/photos/useLinkedPhotos';
import { usePhotoActions } from '@/features/photos/usePhotoActions';
import { NotFoundScreen, QueryFallbackScreen } from '@/features/shell/MessageScreen';
import type { LinkedPhoto } from '@/model/photoLinks';
import { formatDateTime } from '@/quantities/formatText';
import { Button, IconButton } from '@/ui/Button';
import { EmptyState } from '@/ui/EmptyState';
import { Column } from '@/ui/layout';
import { List } from '@/ui/List';
import { ListRow } from '@/ui/ListRow';
import { Screen } from '@/ui/Screen';
import { SearchField } from '@/ui/SearchField';
import { Spinner } from '@/ui/Spinner';
import { Text } from '@/ui/Text';
import { CONTENT_COLUMN_STYLE, SPACING } from '@/ui/theme';

import { PhotoEditor } from './PhotoEditor';
import { PhotoExportSheet } from './PhotoExportSheet';

const THUMBNAIL_SIZE = 96;

const PhotoRow = memo(function PhotoRow({
  linkedPhoto,
}: {
  linkedPhoto: LinkedPhoto;
}): ReactElement {
  const projectId = useCurrentProject().id;
  const { photo } = linkedPhoto;
  return (
    <ListRow
      title={getPhotoTitle(photo)}
      detail={describePhotoOwner(linkedPhoto)}
      leading={<PhotoThumbnail photo={photo} size={THUMBNAIL_SIZE} />}
      onPress={() => openPhoto(projectId, photo.id)}
    >
      <Text variant="label">{formatDateTime(photo.createdAt)}</Text>
    </ListRow>
  );
});

function searchPhotos(photos: readonly LinkedPhoto[], searchText: string): LinkedPhoto[] {
  const query = searchText.trim().toLowerCase();
  return photos.filter(({ photo, point, note }) =>
    [photo.caption, point?.name, point?.code, note?.title].some((text) =>
      text?.toLowerCase().includes(query),
    ),
  );
}

function PhotoList({ photos }: { photos: readonly LinkedPhoto[] }): ReactElement {
  const projectName = useCurrentProject().name;
  const actions = usePhotoActions({});
  const [searchText, setSearchText] = useState('');
  const [isExporting, setIsExporting] = useState(false);
  const matches = useMemo(() => searchPhotos(photos, searchText), [photos, searchText]);
  const newestFirst = useMemo(() => [...matches].reverse(), [matches]);
  return (
    <Screen
      title={t('Photos and sketches')}
      subtitle={projectName}
      isFullBleed
      headerActions={
        matches.length > 0 && (
          <IconButton
            label={t('Export photos')}
            icon={Share}
            onPress={() => setIsExporting(true)}
          />
        )
      }
      actions={
        <>
          <OtherPhotoButtons actions={actions} />
          <Button
            label={t('Take photo')}
            variant="primary"
            isExpanded
            onPress={actions.takePhoto}
          />
        </>
      }
    >
      <Column style={[CONTENT_COLUMN_STYLE, { paddingVertical: SPACING.sm }]}>
        <UnsavedPhotosNotice />
        {photos.length > 0 && (
          <SearchField label={t('Search photos')} value={searchText} onChangeText={setSearchText} />
        )}
      </Column>
      <List
        items={newestFirst}
        getKey={({ photo }) => photo.id}
        renderItem={(linkedPhoto) => <PhotoRow linkedPhoto={linkedPhoto} />}
        empty={
          photos.length === 0 ? (
            <EmptyState
              icon={CameraIcon}
              title={t('No photos yet')}
              message={t('Take one here, on a point, in a note or while you measure.')}
            />
          ) : (
            <Text color="mutedText">{t('No caption, point, code or note matches.')}</Text>
          )
        }
      />
      {isExporting && <PhotoExportSheet photos={matches} onClose={() => setIsExporting(false)} />}
    </Screen>
  );
}

/** The project's photos, or the editor of the one that `photoId` names. */
export function PhotosScreen(): ReactElement {
  const { photoId } = useLocalSearchParams<{ photoId?: string }>();
  const query = useRecords(useCurrentProject().id, 'photos');
  const photos = useLinkedPhotos();
  if (!photos) return query.isError ? <QueryFallbackScreen query={query} /> : <Spinner />;
  if (!photoId) return <PhotoList photos={photos} />;
  const linkedPhoto = photos.find(({ photo }) => photo.id === photoId);
  return linkedPhoto ? <PhotoEditor key={photoId} linkedPhoto={linkedPhoto} /> : <NotFoundScreen />;
}
