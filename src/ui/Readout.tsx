import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { appendUnit, type LabelledValue } from './labelledValue';
import { Row } from './layout';
import { Text } from './Text';
import { createStyleHook, MAX_NUMERAL_FONT_SCALE, RADIUS, SPACING } from './theme';

/** The longest value that fits a 320 dp screen in the largest type. */
const MAX_LARGE_VALUE_LENGTH = 10;

/** The screen's answer. The first value is the largest. Children use the `onReadout` colours. */
export function Readout({
  values,
  isMuted,
  children,
}: {
  values: LabelledValue[];
  /** For values that are no longer current. */
  isMuted?: boolean;
  children?: ReactNode;
}): ReactElement {
  const styles = useStyles();
  const labelColor = isMuted ? 'mutedText' : 'onReadoutMuted';
  return (
    <View style={[styles.readout, isMuted && styles.muted]}>
      {values.map(({ label, value, unit }, index) => (
        <View key={label} accessible style={index === 0 ? styles.firstValue : styles.value}>
          <Text variant="label" color={labelColor}>
            {label}
          </Text>
          <Text
            variant={index === 0 && value.length <= MAX_LARGE_VALUE_LENGTH ? 'readout' : 'title'}
            color={isMuted ? 'mutedText' : 'onReadout'}
            maxFontSizeMultiplier={MAX_NUMERAL_FONT_SCALE}
            selectable
          >
            {value}
            {unit ? <Text variant="heading" color={labelColor}>{` ${unit}`}</Text> : null}
          </Text>
        </View>
      ))}
      {children}
    </View>
  );
}

/** Secondary values, one on each ruled line. */
export function ValueList({ values }: { values: LabelledValue[] }): ReactElement {
  const styles = useStyles();
  return (
    <View role="list">
      {values.map(({ label, value, unit }) => (
        <Row key={label} role="listitem" accessible isWrapping gap="none" style={styles.line}>
          <Text color="mutedText">{label}</Text>
          <Text variant="strong" align="right" selectable style={styles.lineValue}>
            {appendUnit(value, unit)}
          </Text>
        </Row>
      ))}
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  readout: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: SPACING.xl,
    rowGap: SPACING.md,
    padding: SPACING.lg + 4,
    borderRadius: RADIUS.panel,
    backgroundColor: colors.readout,
  },
  muted: { backgroundColor: colors.surface },
  firstValue: { width: '100%' },
  value: { flexGrow: 1, minWidth: '40%', maxWidth: '100%' },
  line: {
    columnGap: SPACING.md,
    paddingVertical: SPACING.sm + 2,
    borderBottomWidth: 1,
    borderColor: colors.rule,
  },
  lineValue: { flexGrow: 1 },
}));
