import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from './Icon';
import { Column, Row } from './layout';
import { Text } from './Text';
import { createStyleHook, RADIUS, TARGET_SIZE } from './theme';
import { Touchable } from './Touchable';

interface ToggleProps {
  label: string;
  accessibilityLabel?: string;
  hint?: string;
  value: boolean;
  onChange: (value: boolean) => void;
}

/** A labelled switch whose whole row is the touch target. */
export function Toggle({
  label,
  accessibilityLabel = label,
  hint,
  value,
  onChange,
}: ToggleProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      role="switch"
      aria-label={accessibilityLabel}
      aria-checked={value}
      onPress={() => onChange(!value)}
      style={styles.toggle}
    >
      <Row gap="md">
        <Column isExpanded>
          <Text>{label}</Text>
        </Column>
        <View style={[styles.track, value && styles.activeTrack]}>
          <View style={[styles.thumb, value && styles.activeThumb]}>
            {value && <Icon source={Check} color="accent" size={16} />}
          </View>
        </View>
      </Row>
      {hint ? <Text variant="label">{hint}</Text> : null}
    </Touchable>
  );
}

const useStyles = createStyleHook((colors) => ({
  toggle: { justifyContent: 'center', minHeight: TARGET_SIZE },
  track: {
    width: 58,
    padding: 3,
    borderRadius: RADIUS.pill,
    borderWidth: 2,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  activeTrack: {
    alignItems: 'flex-end',
    borderColor: colors.accent,
    backgroundColor: colors.accent,
  },
  thumb: {
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    backgroundColor: colors.outline,
  },
  activeThumb: { backgroundColor: colors.onAccent },
}));
