import type { ReactElement } from 'react';

import type { ValuePath } from '@/calculators/core/editDraft';
import type { ColumnField } from '@/calculators/core/fields';
import type { PointPart } from '@/calculators/core/tableSlots';
import { formatLabel } from '@/core/message';
import type { CellValue, PointValue } from '@/model/draft';
import { Choice } from '@/ui/Choice';
import { FieldError } from '@/ui/FieldError';
import { NumberField } from '@/ui/NumberField';
import { Toggle } from '@/ui/Toggle';

import { BuildingMarkInput } from '../building/BuildingMarkInput';
import type { ErrorTree } from '../editor/errorTree';
import { CellTextField } from './CellTextField';
import { useInputEnvironment } from './inputContext';
import { PointInput } from './PointInput';

const MAX_TEXT_LENGTH = 2000;

interface CellInputProps {
  path: ValuePath;
  field: ColumnField;
  value: CellValue;
  errors: ErrorTree | undefined;
  accessibilityLabel: string;
  isLabelHidden?: boolean;
  /** Applies to a number field. */
  autoFocus?: boolean;
  /** Shown beside a number field. */
  accessory?: ReactElement;
  onFocusChange?: (isFocused: boolean, part?: PointPart) => void;
}

/** The control for a top-level field or a table cell. */
export function CellInput({
  path,
  field,
  value,
  errors,
  autoFocus,
  accessory,
  ...props
}: CellInputProps): ReactElement {
  const { entryFormat, changeValue, touchField } = useInputEnvironment();
  const onChange = (newValue: CellValue): void => changeValue(path, newValue);
  const onFocusChange = (isFocused: boolean, part?: PointPart): void => {
    if (!isFocused) touchField(part ? [...path, part] : path);
    props.onFocusChange?.(isFocused, part);
  };
  const { accessibilityLabel, isLabelHidden } = props;
  const label = formatLabel(field.label);
  // A table shows the hints of its columns once, above its rows.
  const hint = path.length === 1 ? formatLabel(field.hint) : undefined;
  const error = errors?.message;
  const textProps = {
    ...props,
    label,
    hint,
    error,
    value: value as string,
    onChangeText: onChange,
    onFocusChange,
  };
  switch (field.kind) {
    case 'point':
      return (
        <PointInput
          {...props}
          field={field}
          hint={hint}
          value={value as PointValue}
          errors={errors}
          onChange={onChange}
          onFocusChange={onFocusChange}
        />
      );
    case 'text': {
      const textField = (
        <CellTextField
          {...textProps}
          isKeypadStop={field.isKeypadStop}
          autoCorrect={false}
          maxLength={MAX_TEXT_LENGTH}
        />
      );
      if (!field.isBuildingMark) return textField;
      return (
        <BuildingMarkInput
          isLabelHidden={isLabelHidden}
          accessibilityLabel={accessibilityLabel}
          onChange={onChange}
        >
          {textField}
        </BuildingMarkInput>
      );
    }
    case 'choice':
    case 'toggle':
      return (
        <>
          {field.kind === 'choice' ? (
            <Choice
              label={formatLabel(label)}
              accessibilityLabel={accessibilityLabel}
              isLabelHidden={isLabelHidden}
              hint={hint}
              options={field.options}
              value={value as string}
              onChange={onChange}
            />
          ) : (
            <Toggle
              label={formatLabel(label)}
              accessibilityLabel={accessibilityLabel}
              hint={hint}
              value={value as boolean}
              onChange={onChange}
            />
          )}
          {error && <FieldError message={error} />}
        </>
      );
    default:
      return (
        <NumberField
          {...textProps}
          isOptimistic
          autoFocus={autoFocus}
          accessory={accessory}
          kind={field.kind}
          sign={field.sign}
          format={entryFormat}
        />
      );
  }
}
