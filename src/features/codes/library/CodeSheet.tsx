import { useFormik } from 'formik';
import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';

import { planCodeSave } from '@/application/codes/planCodeChanges';
import { formatLabel, t } from '@/core/message';
import {
  findLayerCode,
  MAX_LIBRARY_TEXT_LENGTH,
  removeCode,
} from '@/domain/fieldCodes/editLibrary';
import { useCurrentProject } from '@/features/currentProject/currentProject';
import { useStore } from '@/features/data';
import { useCorrectionWriter } from '@/features/updates/useCorrectionWriter';
import {
  type CodeLibrary,
  FEATURE_KINDS,
  type FeatureKind,
  type FieldCode,
  SURFACE_ROLES,
} from '@/model/codeLibrary';
import { getNameKey } from '@/model/pointNames';
import { formatNameList } from '@/quantities/formatText';
import { Button, IconButton } from '@/ui/Button';
import { Choice } from '@/ui/Choice';
import { Column, Row, Section } from '@/ui/layout';
import { Notice } from '@/ui/Notice';
import { Pair } from '@/ui/Pair';
import { Text } from '@/ui/Text';
import { TextField, type TextFieldProps } from '@/ui/TextField';

import {
  COLOR_LABELS,
  FEATURE_KIND_LABELS,
  LINE_TYPE_LABELS,
  SURFACE_ROLE_LABELS,
  SYMBOL_LABELS,
} from '../codeLabels';
import {
  type CodeFormValues,
  getCodeFormValues,
  parseCodeForm,
  validateCodeForm,
} from './codeForm';
import { FormSheet } from './FormSheet';
import { SwatchChoice } from './SwatchChoice';
import { useLibraryWriter } from './useLibraryWriter';

function describeKind(kind: FeatureKind, code: string): string {
  if (kind === 'point') return t('A symbol at each point');
  if (kind === 'line')
    return t('Points join in the order measured. {code}1 and {code}2 are separate lines.', {
      code,
    });
  return kind === 'tree'
    ? t('{code} 0.3 4 draws a trunk 0.3 across and a spread 4 across', { code })
    : t('{code} 1.85 labels the invert, 1.85 below the cover', { code });
}

interface CodeSheetProps {
  library: CodeLibrary;
  /** A code of `library` to edit, or the initial values of a new one. */
  fieldCode: FieldCode;
  onClose: () => void;
}

export function CodeSheet({ library, fieldCode, onClose }: CodeSheetProps): ReactElement {
  const store = useStore();
  const { id: projectId } = useCurrentProject();
  const writeCorrection = useCorrectionWriter();
  const writeLibrary = useLibraryWriter();
  const [isNew] = useState(!library.codes.includes(fieldCode));
  const form = useFormik({
    initialValues: getCodeFormValues(fieldCode),
    validate: (values) => validateCodeForm(values, library, fieldCode.code),
    onSubmit: async (values) => {
      const editedCode = parseCodeForm(values);
      const undoMessage = t('{name} saved', { name: editedCode.code });
      const isSaved = await writeCorrection(
        () => planCodeSave(store, projectId, fieldCode.code, editedCode),
        { undoMessage },
      );
      if (isSaved) onClose();
    },
  });
  const { values } = form;
  const { code, layer, surfaceRole } = parseCodeForm(values);
  const otherCodes = removeCode(library, fieldCode.code);
  const layerMates = otherCodes.codes.filter(
    (other) => getNameKey(other.layer) === getNameKey(layer),
  );
  const isLine = values.kind === 'line';

  const getError = (key: keyof CodeFormValues): string | null =>
    (form.submitCount > 0 && form.errors[key]?.toString()) || null;
  const getTextProps = (
    key: 'code' | 'aliases' | 'description' | 'layer',
  ): Omit<TextFieldProps, 'label'> => ({
    value: values[key],
    error: getError(key),
    onChangeText: form.handleChange(key),
    ...(key !== 'aliases' && { maxLength: MAX_LIBRARY_TEXT_LENGTH }),
    ...(key !== 'description' && { autoCapitalize: 'characters', autoCorrect: false }),
  });
  const changeLayer = (text: string): void => {
    const { color, lineType } = findLayerCode(otherCodes, text) ?? values;
    void form.setValues({ ...values, layer: text, color, lineType });
  };
  const deleteCode = async (): Promise<void> => {
    const undoMessage = t('{name} deleted', { name: fieldCode.code });
    if (await writeLibrary((current) => removeCode(current, fieldCode.code), undoMessage))
      onClose();
  };

  const actions = (
    <>
      {!isNew && <Button label={t('Delete')} variant="danger" onPress={deleteCode} />}
      <Button
        label={t('Save')}
        variant="primary"
        isExpanded
        onPress={() => form.isSubmitting || form.submitForm()}
      />
    </>
  );
  return (
    <FormSheet
      isDirty={form.dirty}
      title={isNew ? t('New code') : t('Code {code}', { code: fieldCode.code })}
      actions={actions}
      onClose={onClose}
    >
      <Pair>
        <TextField label={t('Code')} {...getTextProps('code')} />
        <TextField
          label={t('Layer')}
          placeholder={code}
          {...getTextProps('layer')}
          onChangeText={changeLayer}
        />
      </Pair>
      <TextField label={t('Description')} {...getTextProps('description')} />
      <Choice
        label={t('Drawn as')}
        hint={code ? describeKind(values.kind, code) : undefined}
        options={FEATURE_KINDS.map((value) => ({
          value,
          label: formatLabel(FEATURE_KIND_LABELS[value]),
        }))}
        value={values.kind}
        onChange={(value) => form.setFieldValue('kind', value)}
      />
      <Choice
        label={t('In a surface')}
        options={SURFACE_ROLES.filter((role) => isLine || role !== 'breakline').map((value) => ({
          value,
          label: formatLabel(SURFACE_ROLE_LABELS[value]),
        }))}
        value={surfaceRole}
        onChange={(value) => form.setFieldValue('surfaceRole', value)}
      />
      {isLine ? (
        <SwatchChoice
          label={t('Line style')}
          labels={LINE_TYPE_LABELS}
          value={values.lineType}
          getStyle={(lineType) => ({ ...values, lineType })}
          onChange={(value) => form.setFieldValue('lineType', value)}
        />
      ) : (
        <SwatchChoice
          label={t('Symbol')}
          labels={SYMBOL_LABELS}
          value={values.symbol}
          getStyle={(symbol) => ({ ...values, symbol })}
          onChange={(value) => form.setFieldValue('symbol', value)}
        />
      )}
      <SwatchChoice
        label={t('Colour')}
        labels={COLOR_LABELS}
        value={values.color}
        getStyle={(color) => ({ ...values, color })}
        onChange={(value) => form.setFieldValue('color', value)}
      />
      {layerMates.length > 0 && (
        <Text variant="label">
          {t('The layer shares its colour and line style with {codes}.', {
            codes: formatNameList(layerMates.map((other) => other.code)),
          })}
        </Text>
      )}
      <TextField
        label={t('Other spellings')}
        hint={t('Separated by spaces. They are drawn like this code.')}
        {...getTextProps('aliases')}
      />
      <Section
        title={t('Attributes')}
        accessory={
          <Button
            label={t('Add attribute')}
            icon={Plus}
            onPress={() =>
              form.setFieldValue('attributes', [...values.attributes, { name: '', choices: '' }])
            }
          />
        }
      >
        {values.attributes.map((attribute, index) => (
          <Column key={index} gap="sm">
            <Row style={styles.attribute}>
              <TextField
                label={t('Attribute {number}', { number: index + 1 })}
                isExpanded
                value={attribute.name}
                onChangeText={form.handleChange(`attributes.${index}.name`)}
              />
              <IconButton
                label={t('Remove attribute {number}', { number: index + 1 })}
                icon={Trash}
                onPress={() =>
                  form.setFieldValue(
                    'attributes',
                    values.attributes.filter((other) => other !== attribute),
                  )
                }
              />
            </Row>
            <TextField
              label={t('Choices for attribute {number}', { number: index + 1 })}
              hint={t('Separated by semicolons. Leave blank for any text.')}
              value={attribute.choices}
              onChangeText={form.handleChange(`attributes.${index}.choices`)}
            />
          </Column>
        ))}
        {getError('attributes') !== null && (
          <Notice status="danger" message={getError('attributes') ?? ''} />
        )}
      </Section>
    </FormSheet>
  );
}

const styles = StyleSheet.create({ attribute: { alignItems: 'flex-end' } });
