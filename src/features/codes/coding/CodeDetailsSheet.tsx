import { type ReactElement, useState } from 'react';

import { t } from '@/core/message';
import { replaceDimensions } from '@/domain/fieldCodes/composeCode';
import { translateLibraryText } from '@/domain/fieldCodes/defaultLibrary';
import type { CodeEntry } from '@/domain/fieldCodes/parseCode';
import { useEntryFormat } from '@/features/currentProject/currentProject';
import { useNumberForm } from '@/features/forms/useNumberForm';
import { MAX_POINT_CODE_LENGTH, type PointAttribute } from '@/model/point';
import { METRES_PER_UNIT } from '@/quantities/units';
import { Button } from '@/ui/Button';
import { Choice } from '@/ui/Choice';
import { NumberField } from '@/ui/NumberField';
import { Sheet } from '@/ui/Sheet';
import { TextField } from '@/ui/TextField';

import type { Coding } from './useCoding';

function listDimensionLabels({ fieldCode: { kind }, dimensions }: CodeEntry): string[] {
  if (kind === 'tree') return [t('Trunk diameter'), t('Spread')];
  const dipCount = kind === 'manhole' ? Math.max(2, dimensions.length) : 0;
  return Array.from({ length: dipCount }, (_, index) =>
    t('Dip to invert {number}', { number: index + 1 }),
  );
}

interface CodeDetailsSheetProps {
  coding: Coding;
  /** Parsed from `coding.code`. */
  entry: CodeEntry;
  onClose: () => void;
}

/** Asks for the sizes of a tree, the dips of a manhole and the attributes of a code. */
export function CodeDetailsSheet({ coding, entry, onClose }: CodeDetailsSheetProps): ReactElement {
  const { fieldCode, stringName } = entry;
  const metresPerUnit = METRES_PER_UNIT[useEntryFormat().lengthUnit];
  const [attributes, setAttributes] = useState(new Map(coding.listAttributes(stringName)));
  const labels = listDimensionLabels(entry);
  const rules = labels.map((_, index) => {
    const initialValue = entry.dimensions[index] * metresPerUnit || null;
    return [
      `size${index}`,
      { kind: 'length', sign: 'positive', isOptional: true, initialValue },
    ] as const;
  });
  const form = useNumberForm(Object.fromEntries(rules), (values) => {
    const lengths = labels.map((_, index) => values[`size${index}`]);
    // A spread is the second number, so a trunk that was not measured is written as 0.
    if (fieldCode.kind === 'tree' && lengths[1] !== null) lengths[0] ??= 0;
    const dimensions = lengths.flatMap((length) => (length === null ? [] : length / metresPerUnit));
    coding.setCode(replaceDimensions(coding.code ?? '', entry, dimensions));
    const trimmedAttributes = Array.from(attributes, ([name, value]): PointAttribute => [
      name,
      value.trim(),
    ]);
    coding.setAttributes(
      stringName,
      trimmedAttributes.filter(([, value]) => value),
    );
    onClose();
  });

  return (
    <Sheet
      title={translateLibraryText(fieldCode.description) || stringName}
      actions={
        <Button
          label={t('Use for the next point')}
          variant="primary"
          isExpanded
          onPress={form.submitForm}
        />
      }
      onClose={onClose}
    >
      {labels.map((label, index) => (
        <NumberField
          key={label}
          label={label}
          autoFocus={index === 0}
          {...form.getFieldProps(`size${index}`)}
        />
      ))}
      {fieldCode.attributes.map(({ name, choices }) => {
        const value = attributes.get(name) ?? '';
        const setValue = (text: string): void => setAttributes(new Map(attributes).set(name, text));
        const options = ['', ...choices].map((choice) => ({
          value: choice,
          label: translateLibraryText(choice) || t('Not set'),
        }));
        return choices.length > 0 ? (
          <Choice
            key={name}
            label={translateLibraryText(name)}
            options={options}
            value={value}
            onChange={setValue}
          />
        ) : (
          <TextField
            key={name}
            label={translateLibraryText(name)}
            maxLength={MAX_POINT_CODE_LENGTH}
            value={value}
            onChangeText={setValue}
          />
        );
      })}
    </Sheet>
  );
}
