import { type ReactElement, useDeferredValue, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { convertDraft } from '@/calculators/core/convertDraft';
import type { CalculatorDefinition } from '@/calculators/core/definition';
import { createExampleDraft, createLinkedPoint, isBlankDraft } from '@/calculators/core/draft';
import { setValue } from '@/calculators/core/editDraft';
import type { Fields } from '@/calculators/core/fields';
import { parseInput } from '@/calculators/core/parseInput';
import { findPlottedPoint } from '@/calculators/core/refreshLinks';
import { formatLabel, t } from '@/core/message';
import { useCurrentProject, useIsQuickProject } from '@/features/currentProject/currentProject';
import { usePoints } from '@/features/data';
import { MAX_CALCULATION_TITLE_LENGTH } from '@/model/calculation';
import { createSnapshot, isPlotted } from '@/model/point';
import { LENGTH_UNIT_SYMBOLS } from '@/quantities/units';
import { Button } from '@/ui/Button';
import { Row } from '@/ui/layout';
import { Notice } from '@/ui/Notice';
import { showErrorToast } from '@/ui/overlay/toast';
import { TextField } from '@/ui/TextField';

import type { CalculationEditor } from '../editor/useCalculationEditor';
import { DistanceBasisChoice } from './DistanceBasisChoice';
import { ErrorAnchor } from './ErrorAnchor';
import { FieldList } from './FieldList';
import { InputContext, type InputEnvironment } from './inputContext';

interface CalculatorInputsProps {
  definition: CalculatorDefinition;
  editor: CalculationEditor;
  /** Focuses the first typed field on opening, if it is a single number. */
  autoFocus: boolean;
}

function useEnvironment(
  fields: Fields,
  { calculationId, form, format: displayFormat }: CalculationEditor,
  projectId: string,
): InputEnvironment {
  const { getValues, updateDraft, touchField } = form;
  const entryFormat = form.values.draft.format;
  const points = usePoints(projectId).data;
  const canChoosePoints = !useIsQuickProject();
  return useMemo(
    () => ({
      calculationId,
      entryFormat,
      displayFormat,
      canChoosePoints,
      findPointValue: (name) => {
        const point = points?.findByName(name);
        return point && isPlotted(point)
          ? createLinkedPoint(createSnapshot(point), entryFormat)
          : null;
      },
      isLinkBroken: (pointId) => points !== undefined && !findPlottedPoint(points, pointId),
      getDraft: () => getValues().draft,
      updateDraft,
      touchField,
      changeValue: (path, value) => updateDraft((draft) => setValue(draft, path, value), path),
      changeFormat: (change) => {
        const format = { ...entryFormat, ...change };
        const { draft, blockingText } = convertDraft(fields, getValues().draft, format);
        if (blockingText === null) updateDraft(() => draft);
        else
          showErrorToast(
            t('Correct or clear {blockingText} first: it cannot be converted.', { blockingText }),
          );
      },
    }),
    [
      fields,
      calculationId,
      entryFormat,
      displayFormat,
      canChoosePoints,
      points,
      getValues,
      updateDraft,
      touchField,
    ],
  );
}

export function CalculatorInputs({
  definition,
  editor,
  autoFocus,
}: CalculatorInputsProps): ReactElement {
  const { fields } = definition;
  const { form, format } = editor;
  const {
    errors,
    values: { title, draft },
  } = form;
  const environment = useEnvironment(fields, editor, useCurrentProject().id);
  const [initialDraft] = useState(draft);
  const autoFocusKey =
    autoFocus && draft === initialDraft
      ? Object.keys(fields).find((key) => fields[key].kind !== 'choice')
      : undefined;
  const previewedDraft = useDeferredValue(definition.previewRows ? draft : null);
  const previews = useMemo(
    () =>
      previewedDraft
        ? definition.previewRows?.(parseInput(fields, previewedDraft).input)
        : undefined,
    [definition, fields, previewedDraft],
  );

  const isTitleTyped = !['', formatLabel(definition.label)].includes(
    title.replace(/\d+$/, '').trim(),
  );
  const loadExample = (): void => {
    if (!isTitleTyped) form.setValues({ title: formatLabel(definition.example.title) });
    editor.applyDraft(convertDraft(fields, createExampleDraft(definition), draft.format).draft);
  };

  const projectUnit = LENGTH_UNIT_SYMBOLS[format.lengthUnit];
  return (
    <InputContext value={environment}>
      {draft.format.lengthUnit !== format.lengthUnit && (
        <Notice
          status="info"
          message={t(
            'These inputs were typed in {lengthUnitSymbol}. Results are in {projectUnit}.',
            { lengthUnitSymbol: LENGTH_UNIT_SYMBOLS[draft.format.lengthUnit], projectUnit },
          )}
        >
          <Button
            label={t('Convert inputs to {projectUnit}', { projectUnit })}
            onPress={() => environment.changeFormat({ lengthUnit: format.lengthUnit })}
          />
        </Notice>
      )}
      <FieldList
        fields={fields}
        values={draft.values}
        errors={errors}
        previews={previews}
        autoFocusKey={autoFocusKey}
      />
      {definition.usesScale === 'choice' && (
        <DistanceBasisChoice definition={definition} draft={draft} />
      )}
      {errors.message && (
        <ErrorAnchor firstError={errors}>
          <Notice status="danger" message={errors.message} />
        </ErrorAnchor>
      )}
      <Row isWrapping style={styles.titleRow}>
        <View style={styles.title}>
          <TextField
            label={t('Title')}
            maxLength={MAX_CALCULATION_TITLE_LENGTH}
            value={title}
            onChangeText={(text) => form.setValues({ title: text })}
          />
        </View>
        {isBlankDraft(fields, draft) && (
          <Button label={t('Try an example')} onPress={loadExample} />
        )}
      </Row>
    </InputContext>
  );
}

const styles = StyleSheet.create({
  titleRow: { alignItems: 'flex-end' },
  title: { flexGrow: 1, flexBasis: 120 },
});
