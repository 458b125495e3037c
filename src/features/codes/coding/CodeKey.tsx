import { type ReactElement, type ReactNode } from 'react';

import { Text } from '@/ui/Text';
import {
  createStyleHook,
  LARGE_TARGET_SIZE,
  MAX_NUMERAL_FONT_SCALE,
  RADIUS,
  SPACING,
  TARGET_SIZE,
} from '@/ui/theme';
import { Touchable } from '@/ui/Touchable';

interface CodeKeyProps {
  label: string;
  /** A second, smaller line. */
  detail?: string;
  /** Shown in place of `detail`. */
  children?: ReactNode;
  accessibilityLabel?: string;
  /** `radio` chooses a code, and `checkbox` adds a command to the next shot. */
  role: 'button' | 'radio' | 'checkbox';
  isSelected?: boolean;
  onPress: () => void;
}

/** A key of the code bar. The keys of a row share its width. */
export function CodeKey({
  label,
  detail,
  children,
  accessibilityLabel = label,
  role,
  isSelected = false,
  onPress,
}: CodeKeyProps): ReactElement {
  const styles = useStyles();
  const isCode = role === 'radio';
  const color = isCode ? 'text' : isSelected ? 'background' : 'accent';
  const textProps = {
    color,
    numberOfLines: 1,
    maxFontSizeMultiplier: MAX_NUMERAL_FONT_SCALE,
    style: styles.text,
  } as const;
  return (
    <Touchable
      role={role}
      aria-label={accessibilityLabel}
      aria-checked={role === 'button' ? undefined : isSelected}
      onPress={onPress}
      style={[
        styles.key,
        isCode && styles.code,
        isSelected && (isCode ? styles.selectedCode : styles.selectedCommand),
      ]}
    >
      <Text variant={label.length > 6 ? 'strongLabel' : 'strong'} {...textProps}>
        {label}
      </Text>
      {children ??
        (detail ? (
          <Text variant="label" {...textProps}>
            {detail}
          </Text>
        ) : null)}
    </Touchable>
  );
}

const useStyles = createStyleHook((colors) => ({
  key: {
    flexGrow: 1,
    flexShrink: 1,
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: LARGE_TARGET_SIZE,
    minWidth: TARGET_SIZE,
    paddingHorizontal: SPACING.xs,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.accentSurface,
  },
  code: {
    paddingHorizontal: 2,
    borderRadius: RADIUS.field + 6,
    borderWidth: 3,
    borderColor: colors.surface,
    backgroundColor: colors.surface,
  },
  selectedCode: { borderColor: colors.text, backgroundColor: colors.background },
  selectedCommand: { backgroundColor: colors.text },
  text: { maxWidth: '100%' },
}));
