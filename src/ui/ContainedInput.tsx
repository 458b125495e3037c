import type { ComponentPropsWithRef, ReactElement } from 'react';
import { Platform, StyleSheet, TextInput, View } from 'react-native';

import { selectInputText } from './selectInputText';

/**
 * A `TextInput` whose edits do not lay out its ancestors in a browser. That takes CSS containment
 * on a positioned box that is not a flex item. `style` must give its width and minimum height.
 */
export function ContainedInput(props: ComponentPropsWithRef<typeof TextInput>): ReactElement {
  if (Platform.OS !== 'web' || props.multiline) return <TextInput {...props} />;
  return (
    <View style={webStyles.parent}>
      <TextInput
        {...props}
        selectTextOnFocus={false}
        onFocus={(event) => {
          if (props.selectTextOnFocus && event.target instanceof HTMLInputElement)
            selectInputText(event.target);
          props.onFocus?.(event);
        }}
        style={[props.style, webStyles.input]}
      />
    </View>
  );
}

// The types of React Native lack these CSS values.
const webStyles = StyleSheet.create({
  parent: { display: 'block' } as object,
  input: { display: 'block', position: 'relative', contain: 'strict' } as object,
});
