import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Icon, type IconSource } from './Icon';
import { Column, Row } from './layout';
import { Text } from './Text';
import { createStyleHook, RADIUS, SPACING } from './theme';
import { Touchable } from './Touchable';

interface ListRowProps {
  title: string;
  detail?: string | null;
  icon?: IconSource;
  /** Shown in place of `icon`, as in an `OptionRow`. */
  leading?: ReactNode;
  /** Makes the row a checkbox for screen readers. */
  isChecked?: boolean;
  /** For a row that shows and hides the rows under it. */
  isOpen?: boolean;
  isDestructive?: boolean;
  isDisabled?: boolean;
  /** A separate control at the end of the row, such as a `MenuButton`. */
  accessory?: ReactNode;
  /** Further lines under the detail. */
  children?: ReactNode;
  onPress?: () => void;
}

export function ListRow({
  title,
  detail,
  icon,
  leading,
  isChecked,
  isOpen,
  isDestructive,
  isDisabled,
  accessory,
  children,
  onPress,
}: ListRowProps): ReactElement {
  const styles = useStyles();
  const stateColor = (isDisabled && 'mutedText') || (isDestructive && 'danger');
  const content = (
    <>
      {leading}
      {icon && (
        <View style={[styles.icon, stateColor && styles.neutralIcon]}>
          <Icon source={icon} color={stateColor || 'accent'} />
        </View>
      )}
      <Column gap="none" isExpanded>
        <Text variant="strong" color={stateColor || 'text'} numberOfLines={3}>
          {title}
        </Text>
        {detail ? <Text variant="label">{detail}</Text> : null}
        {children}
      </Column>
    </>
  );
  return (
    <Row gap="xs" style={styles.row}>
      {onPress ? (
        <Touchable
          role={isChecked === undefined ? 'button' : 'checkbox'}
          aria-checked={isChecked}
          aria-expanded={isOpen}
          disabled={isDisabled}
          onPress={onPress}
          style={styles.content}
        >
          {content}
        </Touchable>
      ) : (
        <View style={styles.content}>{content}</View>
      )}
      {accessory}
    </Row>
  );
}

const useStyles = createStyleHook((colors) => ({
  row: { borderBottomWidth: 1, borderColor: colors.rule },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: 64,
    paddingVertical: SPACING.sm + 2,
  },
  icon: { padding: 11, borderRadius: RADIUS.pill, backgroundColor: colors.accentSurface },
  neutralIcon: { backgroundColor: colors.surface },
}));
