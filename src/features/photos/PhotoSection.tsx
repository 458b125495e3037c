import CameraIcon from 'lucide-react-native/icons/camera';
import Images from 'lucide-react-native/icons/images';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import type { ReactElement } from 'react';

import { t } from '@/core/message';
import { useCurrentProject } from '@/features/currentProject/currentProject';
import type { PhotoOwner } from '@/model/photo';
import { Button } from '@/ui/Button';
import { Row, Section } from '@/ui/layout';
import { Touchable } from '@/ui/Touchable';

import { PhotoThumbnail } from './PhotoView';
import { openPhoto } from './savePhotos';
import { UnsavedPhotosNotice } from './UnsavedPhotosNotice';
import { getPhotoTitle, useLinkedPhotos } from './useLinkedPhotos';
import { type PhotoActions, usePhotoActions } from './usePhotoActions';

const THUMBNAIL_SIZE = 88;

interface PhotoSectionProps extends Partial<PhotoOwner> {
  /** See `usePhotoActions`. */
  saveEntry?: () => Promise<boolean>;
}

/** The photos of a note, or those of a point and its notes. */
export function PhotoSection({ saveEntry, ...owner }: PhotoSectionProps): ReactElement {
  const projectId = useCurrentProject().id;
  const actions = usePhotoActions(owner, saveEntry);
  const photos = (useLinkedPhotos() ?? []).filter(({ photo, point }) =>
    owner.noteId ? photo.noteId === owner.noteId : point?.id === owner.pointId,
  );
  return (
    <Section title={t('Photos and sketches')}>
      <UnsavedPhotosNotice />
      {photos.length > 0 && (
        <Row isWrapping>
          {photos.map(({ photo }, index) => (
            <Touchable
              key={photo.id}
              role="button"
              aria-label={t('Picture {number}: {title}', {
                number: index + 1,
                title: getPhotoTitle(photo),
              })}
              style={null}
              onPress={() => openPhoto(projectId, photo.id)}
            >
              <PhotoThumbnail photo={photo} size={THUMBNAIL_SIZE} />
            </Touchable>
          ))}
        </Row>
      )}
      <Row isWrapping>
        <Button label={t('Take photo')} icon={CameraIcon} isExpanded onPress={actions.takePhoto} />
        <OtherPhotoButtons actions={actions} />
      </Row>
    </Section>
  );
}

export function OtherPhotoButtons({ actions }: { actions: PhotoActions }): ReactElement {
  return (
    <>
      <Button label={t('Sketch')} icon={PencilLine} isExpanded onPress={actions.addSketch} />
      <Button label={t('Choose photos')} icon={Images} isIconOnly onPress={actions.pickPhotos} />
    </>
  );
}
