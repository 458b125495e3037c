import { type ReactElement, type ReactNode, useState } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { FocusChain, FocusChainContext } from './focusChain';
import { Keypad } from './keypad/Keypad';
import { useKeypadTarget } from './keypad/keypadStore';
import { CONTENT_COLUMN_STYLE, createStyleHook, SPACING } from './theme';

/** Below this window height, the keypad replaces the action bar so that the field stays visible. */
const MIN_HEIGHT_FOR_BAR_AND_KEYPAD = 640;

function ActionBar({ children }: { children: ReactNode }): ReactElement | null {
  const styles = useStyles();
  const { height } = useWindowDimensions();
  const isKeypadOpen = useKeypadTarget() !== null;
  if (isKeypadOpen && height < MIN_HEIGHT_FOR_BAR_AND_KEYPAD) return null;
  return (
    <View style={styles.bar}>
      <View style={styles.actions}>{children}</View>
    </View>
  );
}

/** The part that screens and sheets share: content, then the action bar, then the keypad. */
export function Frame({
  actions,
  children,
}: {
  actions: ReactNode;
  children: ReactNode;
}): ReactElement {
  const [focusChain] = useState(() => new FocusChain());
  return (
    <FocusChainContext value={focusChain}>
      {children}
      {actions ? <ActionBar>{actions}</ActionBar> : null}
      <Keypad />
    </FocusChainContext>
  );
}

const useStyles = createStyleHook((colors) => ({
  bar: { borderTopWidth: 1, borderColor: colors.rule },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: SPACING.sm,
    ...CONTENT_COLUMN_STYLE,
    paddingVertical: SPACING.sm + 2,
  },
}));
