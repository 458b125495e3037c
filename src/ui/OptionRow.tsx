import Check from 'lucide-react-native/icons/check';
import type { ComponentProps, ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from './Icon';
import { ListRow } from './ListRow';
import { Text } from './Text';
import { createStyleHook, RADIUS } from './theme';

interface CheckMarkProps {
  isChecked: boolean;
  /** The item's one-based position in an ordered selection, shown in place of the tick. */
  position?: number;
}

function CheckMark({ isChecked, position }: CheckMarkProps): ReactElement {
  const styles = useStyles();
  return (
    <View aria-hidden style={[styles.mark, isChecked && styles.checked]}>
      {isChecked && position === undefined && <Icon source={Check} color="onAccent" size={18} />}
      {isChecked && position !== undefined && (
        <Text variant="strongLabel" color="onAccent">
          {position}
        </Text>
      )}
    </View>
  );
}

type OptionRowProps = CheckMarkProps & Omit<ComponentProps<typeof ListRow>, 'icon' | 'leading'>;

/** A `ListRow` that leads with its selection mark. */
export function OptionRow({ position, ...props }: OptionRowProps): ReactElement {
  return (
    <ListRow {...props} leading={<CheckMark isChecked={props.isChecked} position={position} />} />
  );
}

const useStyles = createStyleHook((colors) => ({
  mark: {
    minWidth: 30,
    minHeight: 30,
    paddingHorizontal: 3,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    borderWidth: 2,
    borderColor: colors.outline,
  },
  checked: { borderColor: colors.accent, backgroundColor: colors.accent },
}));
