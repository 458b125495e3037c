import { dequal } from 'dequal/lite';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import type { PhotoEdit } from '@/application/photos/photoCommands';
import { formatLabel, t } from '@/core/message';
import { useDisplayFormat } from '@/features/currentProject/currentProject';
import { AttachedPointRow } from '@/features/points/AttachedPointRow';
import { type Annotation, MAX_CAPTION_LENGTH, type Photo } from '@/model/photo';
import type { LinkedPhoto } from '@/model/photoLinks';
import { formatDateTime } from '@/quantities/formatText';
import { formatAnnotation } from '@/reports/photos/drawAnnotations';
import { IconButton } from '@/ui/Button';
import { ListRow } from '@/ui/ListRow';
import { NameSheet } from '@/ui/NameSheet';
import { Sheet } from '@/ui/Sheet';

import { AnnotationSheet, hasAnnotationLabel } from './AnnotationSheet';
import { ANNOTATION_TOOLS } from './annotationTools';

interface PhotoDetailsSheetProps {
  linkedPhoto: LinkedPhoto;
  /** Resolves to whether the edit was saved. */
  onEdit: (createEdit: (photo: Photo) => PhotoEdit) => Promise<boolean>;
  onClose: () => void;
}

/** Corrects the caption, the point and each annotation. */
export function PhotoDetailsSheet({
  linkedPhoto: { photo, note },
  onEdit,
  onClose,
}: PhotoDetailsSheetProps): ReactElement {
  const format = useDisplayFormat();
  const [editedItem, setEditedItem] = useState<'caption' | Annotation | null>(null);
  const closeEditor = (): void => setEditedItem(null);
  const replaceAnnotation = (original: Annotation, replacements: Annotation[]): Promise<boolean> =>
    onEdit(({ annotations }) => ({
      annotations: annotations.flatMap((item) => (dequal(item, original) ? replacements : item)),
    }));
  return (
    <Sheet title={t('Details')} onClose={onClose}>
      <View>
        <ListRow
          title={photo.caption || t('Add a caption')}
          detail={formatDateTime(photo.createdAt)}
          icon={Pencil}
          onPress={() => setEditedItem('caption')}
        />
        {!note && (
          <AttachedPointRow
            pointId={photo.pointId}
            onChange={(pointId) => onEdit(() => ({ pointId: pointId ?? null, noteId: null }))}
          />
        )}
        {photo.annotations.map((annotation, index) => {
          const title = `${index + 1} · ${formatLabel(ANNOTATION_TOOLS[annotation.kind].label)}`;
          return (
            <ListRow
              key={index}
              title={title}
              detail={formatAnnotation(annotation, format).join(' · ')}
              accessory={
                <IconButton
                  label={t('Delete {name}', { name: title })}
                  icon={Trash}
                  onPress={() => replaceAnnotation(annotation, [])}
                />
              }
              onPress={hasAnnotationLabel(annotation) ? () => setEditedItem(annotation) : undefined}
            />
          );
        })}
      </View>
      {editedItem === 'caption' ? (
        <NameSheet
          title={t('Caption')}
          label={t('What it shows')}
          submitLabel={t('Save')}
          initialName={photo.caption}
          maxLength={MAX_CAPTION_LENGTH}
          validateName={() => null}
          onSave={(caption) => onEdit(() => ({ caption }))}
          onClose={closeEditor}
        />
      ) : (
        editedItem && (
          <AnnotationSheet
            annotation={editedItem}
            onSave={(annotation) => replaceAnnotation(editedItem, [annotation])}
            onClose={closeEditor}
          />
        )
      )}
    </Sheet>
  );
}
