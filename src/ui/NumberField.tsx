import { type ReactElement, startTransition, useOptimistic, useRef, useState } from 'react';

import { formatLabel, t } from '@/core/message';
import { describeEntry, getEntryUnit } from '@/quantities/formatEntry';
import { type EntryKind, parseEntry, type SignRule } from '@/quantities/parseEntry';
import { localizeSeparators } from '@/quantities/parseNumber';
import type { EntryFormat } from '@/quantities/units';
import { useServices } from '@/services/services';

import { Button } from './Button';
import { useKeypadInput } from './keypad/useKeypadInput';
import { Row } from './layout';
import { memoizeControl } from './memoizeControl';
import { TextField, type TextFieldHandle, type TextFieldProps } from './TextField';
import { usePasteGuard } from './usePasteGuard';

type SharedProps = Pick<
  TextFieldProps,
  | 'label'
  | 'accessibilityLabel'
  | 'isLabelHidden'
  | 'isExpanded'
  | 'isTinted'
  | 'onFocusChange'
  | 'autoFocus'
  | 'accessory'
  | 'hint'
  | 'error'
  | 'value'
  | 'onChangeText'
>;

interface NumberFieldProps extends SharedProps {
  kind: EntryKind;
  format: EntryFormat;
  sign?: SignRule;
  /** A key is painted before the owner renders it. The owner's actions must not read rendered state. */
  isOptimistic?: boolean;
}

/** True when the text already states its value, so that a preview under it would only repeat it. */
function isPlainNumber(text: string, kind: EntryKind, format: EntryFormat): boolean {
  const isAngle = kind === 'bearing' || kind === 'angle';
  const isPacked = format.angleFormat === 'dms' || format.angleFormat === 'quadrant';
  return !(isAngle && isPacked) && /^-?\d*\.?\d*$/.test(text);
}

/**
 * A field for any typed quantity. It shows how the text was read and, once focus leaves, why it
 * could not be. The owner reads the value with `parseEntry` and reports a blank through `error`.
 */
export const NumberField = memoizeControl(function NumberField({
  kind,
  format,
  sign,
  error,
  isOptimistic,
  ...props
}: NumberFieldProps): ReactElement {
  const { label, accessibilityLabel = label } = props;
  const [value, setOptimisticValue] = useOptimistic(props.value);
  const onChangeText = (text: string): void => {
    if (!isOptimistic) return props.onChangeText(text);
    startTransition(() => {
      setOptimisticValue(text);
      props.onChangeText(text);
    });
  };
  const fieldRef = useRef<TextFieldHandle>(null);
  const [isFocused, setIsFocused] = useState(false);
  const unit = getEntryUnit(kind, format);
  const parseResult = parseEntry(value, kind, format, sign);
  const previewText = parseResult.ok ? describeEntry(parseResult.value, kind, format) : '';
  const parseError =
    parseResult.ok || parseResult.code === 'blank' || (isFocused && !error) ? null : parseResult;
  const { decimalSeparator } = useServices();
  const localizeText = (text: string): string => localizeSeparators(text, decimalSeparator);
  const shownText = localizeText(value);
  const storeText = (text: string): void => onChangeText(localizeText(text));
  const { divertPaste, handleChangeText } = usePasteGuard(shownText, isFocused, storeText);
  const [first, second] = parseError?.alternatives?.map(localizeText) ?? [];

  const keypadProps = useKeypadInput({
    fieldRef,
    isFocused,
    kind,
    label: accessibilityLabel,
    previewText,
    value: shownText,
    onChangeText: storeText,
    divertPaste,
  });
  return (
    <TextField
      {...props}
      {...keypadProps}
      ref={fieldRef}
      unit={unit}
      caption={isPlainNumber(value, kind, format) ? undefined : previewText}
      value={shownText}
      onChangeText={handleChangeText}
      error={
        second
          ? t('Is this {first} or {second}?', { first, second })
          : (formatLabel(parseError?.message) ?? error)
      }
      isNumeric
      autoCapitalize="none"
      autoCorrect={false}
      onFocusChange={(hasFocus) => {
        setIsFocused(hasFocus);
        props.onFocusChange?.(hasFocus);
      }}
      errorActions={
        parseError?.alternatives && (
          <Row isWrapping>
            {parseError.alternatives.map((text) => (
              <Button
                key={text}
                label={localizeText(text)}
                isExpanded
                onPress={() => onChangeText(text)}
              />
            ))}
          </Row>
        )
      }
    />
  );
});
