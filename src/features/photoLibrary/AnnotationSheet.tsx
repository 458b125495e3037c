import { type ReactElement, useRef, useState } from 'react';

import { t } from '@/core/message';
import { useNumberForm } from '@/features/forms/useNumberForm';
import { type Annotation, MAX_ANNOTATION_TEXT_LENGTH } from '@/model/photo';
import { Button } from '@/ui/Button';
import { NameSheet } from '@/ui/NameSheet';
import { NumberField } from '@/ui/NumberField';
import { Sheet } from '@/ui/Sheet';
import { TextField } from '@/ui/TextField';

interface AnnotationSheetProps {
  annotation: Annotation;
  /** Resolves to true on success, which closes the sheet. */
  onSave: (annotation: Annotation) => Promise<boolean>;
  onClose: () => void;
}

function TieSheet({ annotation, onSave, onClose }: AnnotationSheetProps): ReactElement {
  const [text, setText] = useState(annotation.text);
  const isSavingRef = useRef(false);
  const form = useNumberForm({
    distance: { kind: 'length', sign: 'positive', initialValue: annotation.distance },
  });
  const saveTie = async (): Promise<void> => {
    if (isSavingRef.current || !form.validateFields(['distance'])) return;
    isSavingRef.current = true;
    if (await onSave({ ...annotation, distance: form.values.distance, text: text.trim() }))
      onClose();
    else isSavingRef.current = false;
  };
  return (
    <Sheet
      title={t('Tie distance')}
      actions={<Button label={t('Save')} variant="primary" isExpanded onPress={saveTie} />}
      onClose={onClose}
    >
      <NumberField {...form.getFieldProps('distance')} label={t('Distance')} autoFocus />
      <TextField
        label={t('Measured from')}
        hint={t('For example a gate post or a wall corner')}
        maxLength={MAX_ANNOTATION_TEXT_LENGTH}
        value={text}
        onChangeText={setText}
      />
    </Sheet>
  );
}

export function hasAnnotationLabel({ kind }: Annotation): boolean {
  return kind === 'tie' || kind === 'text';
}

/** Asks for the label of a tie or a text. */
export function AnnotationSheet(props: AnnotationSheetProps): ReactElement {
  const { annotation, onSave, onClose } = props;
  if (annotation.kind === 'tie') return <TieSheet {...props} />;
  return (
    <NameSheet
      title={t('Text on the picture')}
      label={t('Text')}
      submitLabel={t('Save')}
      initialName={annotation.text}
      maxLength={MAX_ANNOTATION_TEXT_LENGTH}
      validateName={(text) => (text === '' ? t('Enter some text') : null)}
      onSave={(text) => onSave({ ...annotation, text })}
      onClose={onClose}
    />
  );
}
