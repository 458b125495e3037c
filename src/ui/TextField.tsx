import {
  type ReactElement,
  type ReactNode,
  type Ref,
  use,
  useEffect,
  useId,
  useImperativeHandle,
  useRef,
  useState,
} from 'react';
import { Keyboard, PixelRatio, TextInput, type TextInputProps, View } from 'react-native';

import { t } from '@/core/message';

import { ContainedInput } from './ContainedInput';
import { FieldError } from './FieldError';
import { FieldMessage } from './FieldRow';
import { FocusBoundaryContext, FocusChainContext, type FocusMove } from './focusChain';
import { KeypadEnabledContext } from './keypad/keypadStore';
import { Row } from './layout';
import { memoizeControl } from './memoizeControl';
import { OverflowText } from './OverflowText';
import { useRevealView } from './ScrollArea';
import { Text, TEXT_STYLES } from './Text';
import { createStyleHook, RADIUS, SPACING, TARGET_SIZE, useTheme } from './theme';
import { useAutoFocus } from './useAutoFocus';

export interface TextFieldHandle {
  moveFocus: (move: FocusMove) => void;
  revealField: () => void;
  focusField: () => void;
  blurField: () => void;
}

export interface TextFieldProps extends Omit<TextInputProps, 'style' | 'onFocus' | 'onBlur'> {
  ref?: Ref<TextFieldHandle>;
  label: string;
  /** For a table cell whose column header already shows the label. */
  isLabelHidden?: boolean;
  /** Shown in brackets after the label. */
  unit?: string;
  hint?: string;
  error?: string | null;
  /** Buttons that resolve `error`. */
  errorActions?: ReactNode;
  /** A longer edit is refused with a message; pasted text is never cut silently. */
  maxLength?: number;
  isNumeric?: boolean;
  /** The keypad's arrows also stop at this text field, and Enter then returns to the keypad. */
  isKeypadStop?: boolean;
  /** Marks a value that comes from elsewhere, such as a project point. */
  isTinted?: boolean;
  /** Takes the free space along its parent's axis. */
  isExpanded?: boolean;
  value: string;
  onChangeText: (text: string) => void;
  onFocusChange?: (isFocused: boolean) => void;
  /** A second line inside the input, such as the parsed value of its text. */
  caption?: string;
  /** A control beside the input. */
  accessory?: ReactElement;
  /** Shown under the input. */
  children?: ReactNode;
}

/** The narrowest cell shows this many characters whole. */
const MIN_VISIBLE_CHARACTER_COUNT = { text: 3, numeric: 6 };
const BORDER_WIDTH = 1;
const MIN_MULTILINE_HEIGHT = 160;
/** From the bottom edge of the input to its caption, in dp. */
const CAPTION_INSET = 2;

/** A labelled input with its error beside it. Enter moves to the next field by default. */
export const TextField = memoizeControl(function TextField({
  ref,
  label,
  accessibilityLabel = label,
  isLabelHidden,
  unit,
  hint,
  error: givenError,
  errorActions,
  maxLength = Infinity,
  isNumeric = false,
  isKeypadStop = false,
  isTinted,
  autoFocus = false,
  onChangeText,
  isExpanded,
  onFocusChange,
  caption,
  accessory,
  children,
  ...inputProps
}: TextFieldProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const focusChain = use(FocusChainContext);
  const focusBoundary = use(FocusBoundaryContext);
  const returnsToKeypad = use(KeypadEnabledContext) && isKeypadStop;
  const revealView = useRevealView();
  const errorId = useId();
  const containerRef = useRef<View>(null);
  const inputRef = useRef<TextInput>(null);
  const [isFocused, setIsFocused] = useState(false);
  const [isTooLong, setIsTooLong] = useState(false);
  const [contentHeight, setContentHeight] = useState(0);
  const isFocusedOnMount = useAutoFocus(inputRef, autoFocus);
  const error = isTooLong
    ? t('Not added: this holds at most {maxLength} characters', { maxLength })
    : givenError;

  useEffect(
    () =>
      inputRef.current
        ? focusChain.addInput(inputRef.current, isNumeric || isKeypadStop)
        : undefined,
    [focusChain, isNumeric, isKeypadStop],
  );
  useEffect(() => {
    if (!isFocused || inputProps.multiline) return undefined;
    // iOS does not scroll to the focused input when the keyboard shortens its scroll view.
    const subscription = Keyboard.addListener('keyboardDidShow', () =>
      revealView(containerRef.current),
    );
    return () => subscription.remove();
  }, [isFocused, inputProps.multiline, revealView]);
  const moveFocus = (move: FocusMove): void => {
    if (inputRef.current) focusChain.moveFocus(inputRef.current, move, focusBoundary);
  };
  useImperativeHandle(ref, () => ({
    moveFocus,
    revealField() {
      // The keypad outlives the focus, and a late layout event would scroll away from a new result.
      if (inputRef.current?.isFocused()) revealView(containerRef.current);
    },
    focusField: () => inputRef.current?.focus(),
    blurField: () => inputRef.current?.blur(),
  }));
  const changeFocus = (hasFocus: boolean): void => {
    setIsFocused(hasFocus);
    onFocusChange?.(hasFocus);
  };
  const changeText = (text: string): void => {
    const isRefused = text.length > Math.max(maxLength, inputProps.value.length);
    setIsTooLong(isRefused);
    if (!isRefused) onChangeText(text);
  };
  // True throughout editing, so that no keystroke mounts a view and lays out the screen.
  const mayOverflow =
    !inputProps.multiline &&
    (isFocused ||
      inputProps.value.length > MIN_VISIBLE_CHARACTER_COUNT[isNumeric ? 'numeric' : 'text']);
  const paddingWidth = isNumeric || isLabelHidden ? SPACING.sm : 2 * SPACING.md;
  const singleLineProps: TextInputProps = {
    enterKeyHint: 'next',
    // react-native-web does not read `submitBehavior`.
    blurOnSubmit: false,
    onSubmitEditing: () => moveFocus({ direction: 'next', isNumericOnly: returnsToKeypad }),
  };

  const captionHeight = TEXT_STYLES.label.lineHeight * PixelRatio.getFontScale();
  const input = (
    <>
      <ContainedInput
        ref={inputRef}
        aria-label={accessibilityLabel}
        aria-invalid={Boolean(error)}
        aria-describedby={error ? errorId : undefined}
        autoComplete="off"
        autoFocus={isFocusedOnMount}
        disableFullscreenUI
        placeholderTextColor={colors.mutedText}
        {...(!inputProps.multiline && singleLineProps)}
        // A browser's text area does not grow with its text.
        {...(inputProps.multiline &&
          isExpanded && {
            onContentSizeChange: ({ nativeEvent }) =>
              setContentHeight(nativeEvent.contentSize.height),
          })}
        {...inputProps}
        onChangeText={changeText}
        onFocus={() => changeFocus(true)}
        onBlur={() => changeFocus(false)}
        style={[
          styles.input,
          isLabelHidden && styles.cell,
          isNumeric && styles.numeric,
          isTinted && styles.tinted,
          inputProps.multiline && [
            styles.multiline,
            { minHeight: Math.max(MIN_MULTILINE_HEIGHT, contentHeight + 2 * BORDER_WIDTH) },
          ],
          isFocused && styles.focused,
          Boolean(error) && styles.invalid,
          Boolean(caption) && { paddingTop: SPACING.xs, paddingBottom: captionHeight },
        ]}
      />
      {caption ? (
        <View
          style={[styles.caption, { marginTop: -(captionHeight + SPACING.xs + CAPTION_INSET) }]}
        >
          <Text variant="label" align="right">
            {caption}
          </Text>
        </View>
      ) : null}
    </>
  );

  return (
    <View
      ref={containerRef}
      collapsable={false}
      style={[styles.field, isExpanded && styles.expanded]}
    >
      {!isLabelHidden && <Text variant="label">{unit ? `${label} (${unit})` : label}</Text>}
      {accessory ? (
        <Row gap="xs">
          <View style={[styles.field, styles.expanded]}>{input}</View>
          {accessory}
        </Row>
      ) : (
        input
      )}
      {mayOverflow && (
        <OverflowText
          text={inputProps.value}
          insetWidth={paddingWidth + 2 * BORDER_WIDTH}
          align={isNumeric ? 'right' : undefined}
        />
      )}
      {error ? (
        <FieldMessage label={label}>
          <FieldError id={errorId} message={error} />
          {errorActions}
        </FieldMessage>
      ) : null}
      {children}
      {hint ? <Text variant="label">{hint}</Text> : null}
    </View>
  );
});

const useStyles = createStyleHook((colors) => ({
  field: { gap: SPACING.xs },
  expanded: { flex: 1, minWidth: 96 },
  input: {
    // A line height would move the text off centre on iOS.
    fontFamily: TEXT_STYLES.body.fontFamily,
    fontSize: TEXT_STYLES.body.fontSize,
    fontVariant: TEXT_STYLES.body.fontVariant,
    width: '100%',
    minHeight: TARGET_SIZE + 2,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.field,
    borderWidth: BORDER_WIDTH,
    borderColor: colors.outline,
    backgroundColor: colors.background,
    color: colors.text,
  },
  caption: { marginBottom: CAPTION_INSET, paddingRight: SPACING.sm, pointerEvents: 'none' },
  cell: { paddingLeft: SPACING.sm, paddingRight: 0 },
  numeric: { textAlign: 'right', paddingLeft: 0, paddingRight: SPACING.sm },
  multiline: { flexGrow: 1, paddingVertical: SPACING.md, textAlignVertical: 'top' },
  tinted: { borderColor: colors.accent, backgroundColor: colors.accentSurface },
  focused: {
    borderColor: colors.accent,
    outlineColor: colors.accent,
    outlineStyle: 'solid',
    outlineWidth: 2,
    outlineOffset: -1,
  },
  invalid: { borderColor: colors.danger, backgroundColor: colors.dangerSurface },
}));
