import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { useHasLargeText, useIsShortWindow } from './compactLayout';
import { Icon, type IconSource } from './Icon';
import { Column } from './layout';
import { Text } from './Text';
import { createStyleHook, RADIUS, SPACING } from './theme';

interface EmptyStateProps {
  icon: IconSource;
  title: string;
  /** What to do next. */
  message: string;
  children?: ReactNode;
}

export function EmptyState({ icon, title, message, children }: EmptyStateProps): ReactElement {
  const styles = useStyles();
  const hasLargeText = useHasLargeText();
  const isCompact = useIsShortWindow() || hasLargeText;
  return (
    <Column style={styles.container}>
      <View style={!isCompact && styles.ring}>
        <View style={[styles.disc, isCompact && styles.compactDisc]}>
          <Icon source={icon} color="accent" size={isCompact ? 28 : 40} />
        </View>
      </View>
      <Text variant={isCompact ? 'heading' : 'title'} align="center">
        {title}
      </Text>
      <Text color="mutedText" align="center" style={styles.message}>
        {message}
      </Text>
      {children}
    </Column>
  );
}

const useStyles = createStyleHook((colors) => ({
  container: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: SPACING.lg },
  ring: {
    padding: SPACING.md,
    borderRadius: RADIUS.pill,
    borderWidth: 2,
    borderColor: colors.accentSurface,
  },
  disc: { padding: SPACING.xl, borderRadius: RADIUS.pill, backgroundColor: colors.accentSurface },
  compactDisc: { padding: SPACING.lg },
  message: { maxWidth: 360, marginBottom: SPACING.sm },
}));
