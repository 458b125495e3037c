import { Children, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Row } from './layout';

/** Shows a northing with 4 decimals whole, and fits twice in 320 dp. */
const MIN_PAIR_CELL_WIDTH = 136;

/** Two children side by side in equal widths, or stacked when the text size leaves no room. */
export function Pair({ children }: { children: ReactNode }): ReactElement {
  const flexBasis = MIN_PAIR_CELL_WIDTH * useWindowDimensions().fontScale;
  return (
    <Row isWrapping style={styles.pair}>
      {Children.map(children, (child) => (
        <View style={[styles.cell, { flexBasis }]}>{child}</View>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  pair: { alignItems: 'flex-start' },
  cell: { flexGrow: 1, flexShrink: 1 },
});
