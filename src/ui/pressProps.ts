import type { KeyboardEvent } from 'react';

/** Props for a `Pressable` whose role is not `button`: react-native-web ignores Space on those. */
export function createPressProps(onPress: () => void): {
  onPress: () => void;
  onKeyDown: (event: KeyboardEvent) => void;
} {
  return {
    onPress,
    onKeyDown: (event) => {
      if (event.key !== ' ') return;
      event.preventDefault();
      onPress();
    },
  };
}
