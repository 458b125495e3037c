import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createStyleHook, RADIUS, SPACING } from './theme';

export function ProgressBar({
  label,
  fraction,
}: {
  label: string;
  fraction: number;
}): ReactElement {
  const styles = useStyles();
  const percent = Math.round(fraction * 100);
  return (
    <View
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={[styles.bar, { width: `${percent}%` }]} />
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  track: { borderRadius: RADIUS.pill, backgroundColor: colors.rule },
  bar: { height: SPACING.sm, borderRadius: RADIUS.pill, backgroundColor: colors.accent },
}));
