import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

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
  return (
    <Column style={styles.container}>
      <View style={styles.ring}>
        <View style={styles.disc}>
          <Icon source={icon} color="accent" size={40} />
        </View>
      </View>
      <Text variant="title" align="center">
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
  message: { maxWidth: 360, marginBottom: SPACING.sm },
}));
