import { type KeyboardEvent, type ReactElement, useId } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';

import { acceptPress } from './doubleTap';
import { markToastSuperseded } from './overlay/toast';
import { PRESSED_STYLE } from './theme';

interface TouchableProps extends Omit<PressableProps, 'role' | 'style' | 'onPress'> {
  role: 'button' | 'checkbox' | 'radio' | 'switch' | 'tab';
  style: StyleProp<ViewStyle>;
  onPress: () => void;
}

/** The base of every control except keypad keys, which must take each tap of a fast typist. */
export function Touchable({ style, onPress, ...props }: TouchableProps): ReactElement {
  // A new label means a new action, so it counts as another control.
  const controlId = `${useId()}${props['aria-label'] ?? ''}`;
  const handlePress = (): void => {
    markToastSuperseded();
    onPress();
  };
  // react-native-web handles Space only for the role `button`.
  const keyProps = props.role !== 'button' && {
    onKeyDown: (event: KeyboardEvent): void => {
      if (event.key !== ' ') return;
      event.preventDefault();
      handlePress();
    },
  };
  return (
    <Pressable
      {...props}
      {...keyProps}
      onPress={(event) => acceptPress(controlId, event) && handlePress()}
      style={({ pressed }) => [style, pressed && PRESSED_STYLE]}
    />
  );
}
