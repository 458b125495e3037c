import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Icon, type IconSource } from './Icon';
import { Column, Row } from './layout';
import { Text } from './Text';
import { type ColorName, RADIUS, SPACING, useTheme } from './theme';

export type Status = 'info' | 'success' | 'warning' | 'danger';

const STATUS_STYLES: Record<Status, { icon: IconSource; color: ColorName; fill: ColorName }> = {
  info: { icon: Info, color: 'text', fill: 'surface' },
  success: { icon: CircleCheck, color: 'success', fill: 'successSurface' },
  warning: { icon: TriangleAlert, color: 'warning', fill: 'warningSurface' },
  danger: { icon: CircleAlert, color: 'danger', fill: 'dangerSurface' },
};

interface NoticeProps {
  status: Status;
  title?: string;
  message?: string;
  /** Buttons that resolve the notice. */
  children?: ReactNode;
}

export function Notice({ status, title, message, children }: NoticeProps): ReactElement {
  const { colors } = useTheme();
  const { icon, color, fill } = STATUS_STYLES[status];
  return (
    <Row
      gap="md"
      role={status === 'danger' ? 'alert' : undefined}
      style={[styles.notice, { backgroundColor: colors[fill] }]}
    >
      <Icon source={icon} color={color} />
      <Column gap="none" isExpanded>
        {title ? (
          <Text variant="strong" color={color}>
            {title}
          </Text>
        ) : null}
        {message ? <Text color={color}>{message}</Text> : null}
        {children ? (
          <Row isWrapping style={styles.actions}>
            {children}
          </Row>
        ) : null}
      </Column>
    </Row>
  );
}

interface BadgeProps {
  status: Status;
  label: string;
  icon?: IconSource;
}

/** A status in a word or two. */
export function Badge({ status, label, icon }: BadgeProps): ReactElement {
  const { colors } = useTheme();
  const { icon: statusIcon, color, fill } = STATUS_STYLES[status];
  return (
    <Row gap="xs" style={[styles.badge, { backgroundColor: colors[fill] }]}>
      <Icon source={icon ?? statusIcon} color={color} size={16} />
      <Text variant="strongLabel" color={color}>
        {label}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  notice: { alignItems: 'flex-start', padding: SPACING.lg, borderRadius: RADIUS.panel - 4 },
  actions: { marginTop: SPACING.sm },
  badge: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    paddingHorizontal: SPACING.sm + 2,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.field + 2,
  },
});
