import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import { formatLabel, type Label } from '@/core/message';

import { Column } from './layout';
import { Text } from './Text';
import { createStyleHook, MAX_BAR_FONT_SCALE, RADIUS, SPACING, TARGET_SIZE } from './theme';
import { Touchable } from './Touchable';
import { useStableCallback } from './useStableCallback';

export interface ChoiceOption<Value> {
  value: Value;
  label: Label;
}

interface ChoiceProps<Value> {
  label: Label;
  accessibilityLabel?: string;
  isLabelHidden?: boolean;
  hint?: string;
  /** `tab` switches the content below it; the default, `radio`, sets a value. */
  role?: 'radio' | 'tab';
  options: readonly ChoiceOption<Value>[];
  /** Null while the user has not chosen. */
  value: Value | null;
  onChange: (value: Value) => void;
}

interface SegmentProps {
  option: ChoiceOption<unknown>;
  role: 'radio' | 'tab';
  isSelected: boolean;
  onSelect: (value: unknown) => void;
}

const Segment = memo(function Segment({
  option,
  role,
  isSelected,
  onSelect,
}: SegmentProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      role={role}
      aria-checked={role === 'radio' ? isSelected : undefined}
      aria-selected={role === 'tab' ? isSelected : undefined}
      onPress={() => isSelected || onSelect(option.value)}
      style={[styles.option, isSelected && styles.selected]}
    >
      <Text
        variant="strong"
        color={isSelected ? 'background' : 'text'}
        align="center"
        maxFontSizeMultiplier={role === 'tab' ? MAX_BAR_FONT_SCALE : undefined}
        style={styles.label}
      >
        {formatLabel(option.label)}
      </Text>
    </Touchable>
  );
});

/** A segmented control. Options wrap onto further lines where they do not fit. */
export function Choice<Value extends string | number>({
  label,
  accessibilityLabel = formatLabel(label),
  isLabelHidden,
  hint,
  role = 'radio',
  options,
  value,
  onChange,
}: ChoiceProps<Value>): ReactElement {
  const styles = useStyles();
  const isTab = role === 'tab';
  const selectValue = useStableCallback((selectedValue: unknown) =>
    onChange(selectedValue as Value),
  );
  return (
    <Column gap="xs">
      {!isLabelHidden && !isTab && <Text variant="label">{formatLabel(label)}</Text>}
      <View
        role={isTab ? 'tablist' : 'radiogroup'}
        aria-label={accessibilityLabel}
        style={styles.track}
      >
        {options.map((option) => (
          <Segment
            key={option.value}
            option={option}
            role={role}
            isSelected={option.value === value}
            onSelect={selectValue}
          />
        ))}
      </View>
      {hint ? <Text variant="label">{hint}</Text> : null}
    </Column>
  );
}

const useStyles = createStyleHook((colors) => ({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    borderRadius: RADIUS.panel,
    backgroundColor: colors.surface,
  },
  option: {
    flexGrow: 1,
    justifyContent: 'center',
    minHeight: TARGET_SIZE,
    minWidth: TARGET_SIZE,
    maxWidth: '100%',
    paddingHorizontal: SPACING.xs + 2,
    borderRadius: RADIUS.panel,
  },
  selected: { backgroundColor: colors.text },
  label: { fontSize: 16 },
}));
