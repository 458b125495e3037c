import { Stack } from 'expo-router';
import Trash from 'lucide-react-native/icons/trash';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { type ReactElement, useState } from 'react';

import { type PhotoEdit, planPhotoEdit } from '@/application/photos/photoCommands';
import { formatLabel, t } from '@/core/message';
import { useCurrentProject } from '@/features/currentProject/currentProject';
import { useProjectWriter } from '@/features/currentProject/useProjectWriter';
import { useStore } from '@/features/data';
import { describePhotoOwner, getPhotoTitle } from '@/features/photos/useLinkedPhotos';
import { useDeletion } from '@/features/updates/useDeletion';
import { type Annotation, type Photo } from '@/model/photo';
import type { LinkedPhoto } from '@/model/photoLinks';
import { Button, IconButton } from '@/ui/Button';
import { Choice } from '@/ui/Choice';
import { Column } from '@/ui/layout';
import { Screen, useGoBack } from '@/ui/Screen';
import { CONTENT_COLUMN_STYLE, SPACING } from '@/ui/theme';

import { AnnotationCanvas } from './AnnotationCanvas';
import { AnnotationSheet, hasAnnotationLabel } from './AnnotationSheet';
import { ANNOTATION_TOOLS } from './annotationTools';
import { PhotoDetailsSheet } from './PhotoDetailsSheet';

/** On iOS a stroke to the right would otherwise go back. */
const SCREEN_OPTIONS = { gestureEnabled: false };

/** Draws on a photo or sketch. Every change is saved at once. */
export function PhotoEditor({ linkedPhoto }: { linkedPhoto: LinkedPhoto }): ReactElement {
  const { photo } = linkedPhoto;
  const store = useStore();
  const projectId = useCurrentProject().id;
  const writeChanges = useProjectWriter();
  const deleteRecords = useDeletion();
  const goBack = useGoBack();
  const [kind, setKind] = useState<Annotation['kind']>(photo.image ? 'arrow' : 'line');
  const [draft, setDraft] = useState<Annotation | null>(null);
  const [openSheet, setOpenSheet] = useState<'label' | 'details' | null>(null);
  const [history, setHistory] = useState<Photo[]>([]);

  const writeEdit = (createEdit: (current: Photo) => PhotoEdit): Promise<boolean> =>
    writeChanges(() => planPhotoEdit(store, projectId, photo.id, createEdit));
  const editPhoto: typeof writeEdit = async (createEdit) => {
    const isSaved = await writeEdit(createEdit);
    if (isSaved) setHistory((versions) => [...versions, photo]);
    return isSaved;
  };
  const undoEdit = async (): Promise<void> => {
    if (await writeEdit(() => history[history.length - 1])) setHistory(history.slice(0, -1));
  };
  const addAnnotation = (annotation: Annotation): Promise<boolean> =>
    editPhoto(({ annotations }) => ({ annotations: [...annotations, annotation] }));
  const completeDraft = (annotation: Annotation): void => {
    const needsLabel = hasAnnotationLabel(annotation);
    setDraft(needsLabel ? annotation : null);
    if (needsLabel) setOpenSheet('label');
    else void addAnnotation(annotation);
  };
  const closeSheet = (): void => {
    setOpenSheet(null);
    setDraft(null);
  };
  const selectTool = (selectedKind: Annotation['kind']): void => {
    setKind(selectedKind);
    setDraft(null);
  };

  const title = getPhotoTitle(photo);
  return (
    <Screen
      title={title}
      subtitle={describePhotoOwner(linkedPhoto)}
      isFullBleed
      headerActions={
        <IconButton
          label={t('Delete picture')}
          icon={Trash}
          onPress={() =>
            deleteRecords({ photoIds: [photo.id] }, { subject: title, onAccept: goBack })
          }
        />
      }
      actions={
        <>
          <Button
            label={t('Undo last change')}
            icon={Undo2}
            isIconOnly
            disabledReason={history.length === 0 ? t('Nothing to undo') : null}
            onPress={undoEdit}
          />
          <Button label={t('Details')} onPress={() => setOpenSheet('details')} />
          <Button label={t('Done')} variant="primary" isExpanded onPress={goBack} />
        </>
      }
    >
      <Stack.Screen options={SCREEN_OPTIONS} />
      <AnnotationCanvas
        photo={photo}
        kind={kind}
        draft={draft}
        onDraftChange={setDraft}
        onComplete={completeDraft}
      />
      <Column style={[CONTENT_COLUMN_STYLE, { paddingVertical: SPACING.sm }]}>
        <Choice
          label={t('Tool')}
          isLabelHidden
          hint={formatLabel(ANNOTATION_TOOLS[kind].hint)}
          options={Object.values(ANNOTATION_TOOLS)}
          value={kind}
          onChange={selectTool}
        />
      </Column>
      {openSheet === 'label' && draft && (
        <AnnotationSheet annotation={draft} onSave={addAnnotation} onClose={closeSheet} />
      )}
      {openSheet === 'details' && (
        <PhotoDetailsSheet linkedPhoto={linkedPhoto} onEdit={editPhoto} onClose={closeSheet} />
      )}
    </Screen>
  );
}
