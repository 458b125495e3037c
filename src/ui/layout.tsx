import type { ComponentPropsWithRef, ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from './Text';
import { SPACING } from './theme';

interface ColumnProps extends ComponentPropsWithRef<typeof View> {
  gap?: keyof typeof SPACING | 'none';
  /** Takes the free space along its parent's axis. */
  isExpanded?: boolean;
}

export function Column({ gap = 'md', isExpanded, style, ...props }: ColumnProps): ReactElement {
  const gapStyle = gap !== 'none' && { gap: SPACING[gap] };
  return <View {...props} style={[gapStyle, isExpanded && styles.expanded, style]} />;
}

export function Row({
  gap = 'sm',
  isWrapping,
  style,
  ...props
}: ColumnProps & { isWrapping?: boolean }): ReactElement {
  return <Column {...props} gap={gap} style={[styles.row, isWrapping && styles.wrapping, style]} />;
}

interface SectionProps {
  title: string;
  /** Shown at the end of the title's line. */
  accessory?: ReactNode;
  children: ReactNode;
}

export function Section({ title, accessory, children }: SectionProps): ReactElement {
  return (
    <Column>
      <Row isWrapping style={styles.sectionHeader}>
        <Text variant="heading" role="heading" aria-level={2}>
          {title}
        </Text>
        {accessory}
      </Row>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  expanded: { flex: 1 },
  row: { flexDirection: 'row', alignItems: 'center' },
  wrapping: { flexWrap: 'wrap' },
  sectionHeader: { justifyContent: 'space-between' },
});
