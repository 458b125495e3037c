import { type ReactElement, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { measureLine } from '@/reports/drawing/text';

import { Text, TEXT_STYLES } from './Text';

interface OverflowTextProps {
  text: string;
  /** The input's horizontal padding and borders together, in dp. */
  insetWidth: number;
  align: 'right' | undefined;
}

/** In a tabular face, every digit is as wide as this one. */
const TABULAR_DIGIT = '6';

/** Repeats an input's text under it when the input is too narrow, as CH460-L would read CH460. */
export function OverflowText({ text, insetWidth, align }: OverflowTextProps): ReactElement {
  const { fontScale } = useWindowDimensions();
  const [inputWidth, setInputWidth] = useState(0);
  const fontSize = TEXT_STYLES.body.fontSize * fontScale;
  const textWidth = measureLine(text.replace(/\d/g, TABULAR_DIGIT), fontSize);
  return (
    <>
      <View
        style={styles.probe}
        onLayout={({ nativeEvent }) => setInputWidth(nativeEvent.layout.width)}
      />
      {inputWidth > 0 && textWidth + insetWidth > inputWidth && (
        <Text aria-hidden variant="label" align={align}>
          {text}
        </Text>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  probe: { position: 'absolute', left: 0, right: 0, pointerEvents: 'none' },
});
