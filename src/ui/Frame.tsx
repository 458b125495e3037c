import { type ReactElement, type ReactNode, useState } from 'react';
import { useWindowDimensions, View, type ViewProps } from 'react-native';

import { FocusChain, FocusChainContext } from './focusChain';
import { Keypad } from './keypad/Keypad';
import { useKeypadTarget } from './keypad/keypadStore';
import { CONTENT_COLUMN_STYLE, createStyleHook, SPACING } from './theme';

/** Below this window height, in dp, the keypad replaces the header and the action bar. */
const MIN_HEIGHT_FOR_BARS_AND_KEYPAD = 640;

/** A header or an action bar. Its controls keep their state while it is hidden. */
export function Bar({ style, ...props }: ViewProps): ReactElement {
  const styles = useStyles();
  const { height } = useWindowDimensions();
  const isHidden = useKeypadTarget() !== null && height < MIN_HEIGHT_FOR_BARS_AND_KEYPAD;
  return <View {...props} style={[style, isHidden && styles.hidden]} />;
}

/** The part that screens and sheets share: content, then the action bar, then the keypad. */
export function Frame({
  actions,
  children,
}: {
  actions: ReactNode;
  children: ReactNode;
}): ReactElement {
  const styles = useStyles();
  const [focusChain] = useState(() => new FocusChain());
  return (
    <FocusChainContext value={focusChain}>
      {children}
      {actions ? (
        <Bar style={styles.bar}>
          <View style={styles.actions}>{actions}</View>
        </Bar>
      ) : null}
      <Keypad />
    </FocusChainContext>
  );
}

const useStyles = createStyleHook((colors) => ({
  hidden: { display: 'none' },
  bar: { borderTopWidth: 1, borderColor: colors.rule },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: SPACING.sm,
    ...CONTENT_COLUMN_STYLE,
    paddingVertical: SPACING.sm + 2,
  },
}));
