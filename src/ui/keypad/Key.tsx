import type { ReactElement } from 'react';
import { Pressable } from 'react-native';

import { useServices } from '@/services/services';

import { Icon, type IconSource } from '../Icon';
import { dismissSupersededToast, markToastSuperseded } from '../overlay/toast';
import { Text } from '../Text';
import {
  createStyleHook,
  LARGE_TARGET_SIZE,
  MAX_NUMERAL_FONT_SCALE,
  PRESSED_STYLE,
  RADIUS,
} from '../theme';

const LABEL_COLORS = { digit: 'text', function: 'accent', primary: 'onAccent' } as const;

/** A longer word does not fit a key at 320 dp in the heading size. */
const MAX_LARGE_LABEL_LENGTH = 5;

interface KeyProps {
  /** The name for screen readers; also shown when there is no `glyph` or `icon`. */
  label: string;
  glyph?: string;
  icon?: IconSource;
  variant?: keyof typeof LABEL_COLORS;
  onPress: () => void;
}

export function Key({ label, glyph, icon, variant = 'function', onPress }: KeyProps): ReactElement {
  const styles = useStyles();
  const { haptics } = useServices();
  const color = LABEL_COLORS[variant];
  const text = glyph ?? label;
  const wordVariant = text.length > MAX_LARGE_LABEL_LENGTH ? 'strongLabel' : 'heading';
  return (
    <Pressable
      role="button"
      aria-label={label}
      tabIndex={-1}
      onPress={() => {
        haptics.playFeedback('key');
        markToastSuperseded();
        dismissSupersededToast();
        onPress();
      }}
      style={({ pressed }) => [styles.key, styles[variant], pressed && PRESSED_STYLE]}
    >
      {icon ? (
        <Icon source={icon} color={color} size={26} />
      ) : (
        <Text
          variant={variant === 'digit' ? 'title' : wordVariant}
          color={color}
          maxFontSizeMultiplier={MAX_NUMERAL_FONT_SCALE}
          selectable={false}
        >
          {text}
        </Text>
      )}
    </Pressable>
  );
}

const useStyles = createStyleHook((colors) => ({
  key: {
    flex: 1,
    minWidth: LARGE_TARGET_SIZE,
    height: LARGE_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.panel - 4,
  },
  digit: { backgroundColor: colors.background, borderWidth: 1, borderColor: colors.outline },
  function: { backgroundColor: colors.accentSurface, borderWidth: 1, borderColor: colors.rule },
  primary: { backgroundColor: colors.accent },
}));
