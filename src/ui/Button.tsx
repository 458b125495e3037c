import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { Icon, type IconSource } from './Icon';
import { memoizeControl } from './memoizeControl';
import { showToast } from './overlay/toast';
import { Text } from './Text';
import {
  type ColorName,
  LARGE_TARGET_SIZE,
  MAX_BAR_FONT_SCALE,
  RADIUS,
  SPACING,
  TARGET_SIZE,
  useTheme,
} from './theme';
import { Touchable } from './Touchable';

type ButtonVariant = 'primary' | 'secondary' | 'plain' | 'danger';

const VARIANT_COLORS: Record<ButtonVariant | 'disabled', { fill?: ColorName; label: ColorName }> = {
  primary: { fill: 'accent', label: 'onAccent' },
  secondary: { fill: 'accentSurface', label: 'accent' },
  plain: { label: 'accent' },
  danger: { fill: 'dangerSurface', label: 'danger' },
  disabled: { fill: 'surface', label: 'mutedText' },
};

interface ButtonProps {
  label: string;
  /** A fuller name for screen readers; it must contain `label`. */
  accessibilityLabel?: string;
  icon?: IconSource;
  /** `primary` is the screen's one main action. The default is `secondary`. */
  variant?: ButtonVariant;
  /** Disables the button. Pressing it then shows this reason. */
  disabledReason?: string | null;
  /** Takes the free width of its row. */
  isExpanded?: boolean;
  isIconOnly?: boolean;
  onPress: () => void;
}

export const Button = memoizeControl(function Button({
  label,
  accessibilityLabel = label,
  icon,
  variant = 'secondary',
  disabledReason,
  isExpanded,
  isIconOnly,
  onPress,
}: ButtonProps): ReactElement {
  const { colors } = useTheme();
  const { fill, label: labelColor } = VARIANT_COLORS[disabledReason ? 'disabled' : variant];
  return (
    <Touchable
      role="button"
      aria-label={disabledReason ? `${accessibilityLabel}. ${disabledReason}` : accessibilityLabel}
      onPress={() => (disabledReason ? showToast({ message: disabledReason }) : onPress())}
      style={[
        styles.button,
        !isIconOnly && styles.labelled,
        variant === 'primary' && styles.large,
        isExpanded && styles.expanded,
        fill && { backgroundColor: colors[fill] },
      ]}
    >
      {icon && <Icon source={icon} color={labelColor} />}
      {!isIconOnly && (
        <Text
          variant="strong"
          color={labelColor}
          align="center"
          maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
        >
          {label}
        </Text>
      )}
    </Touchable>
  );
});

/** A round button whose `label` is given only to screen readers. */
export function IconButton({
  variant = 'plain',
  ...props
}: Omit<ButtonProps, 'isIconOnly' | 'isExpanded'> & { icon: IconSource }): ReactElement {
  return <Button {...props} variant={variant} isIconOnly />;
}

/** Below this window width, in dp, a longer label would break a word of the title. */
const MIN_WIDE_HEADER_WIDTH = 380;
const MAX_NARROW_LABEL_LENGTH = 5;

/** A button beside a screen's title. `icon` replaces the label where that is too wide. */
export function HeaderButton({ icon, ...props }: ButtonProps & { icon: IconSource }): ReactElement {
  const { width } = useWindowDimensions();
  const isIconOnly = width < MIN_WIDE_HEADER_WIDTH && props.label.length > MAX_NARROW_LABEL_LENGTH;
  return <Button {...props} icon={isIconOnly ? icon : undefined} isIconOnly={isIconOnly} />;
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    minHeight: TARGET_SIZE,
    minWidth: TARGET_SIZE,
    maxWidth: '100%',
    borderRadius: RADIUS.pill,
  },
  labelled: { paddingHorizontal: SPACING.lg + 2, paddingVertical: SPACING.sm, flexShrink: 1 },
  large: { minHeight: LARGE_TARGET_SIZE, minWidth: LARGE_TARGET_SIZE },
  // The free width pads it, so that three buttons fit a row of 320 dp.
  expanded: { flexGrow: 1, paddingHorizontal: SPACING.sm },
});
