import type { ReactElement } from 'react';

import { formatLabel, type Message } from '@/core/message';
import { Column, Row } from '@/ui/layout';
import { Text } from '@/ui/Text';
import { createStyleHook, RADIUS, TARGET_SIZE } from '@/ui/theme';
import { Touchable } from '@/ui/Touchable';

import { CodeSwatch, type SwatchStyle } from '../CodeSwatch';

interface SwatchChoiceProps<Value extends string> {
  label: string;
  labels: Record<Value, Message>;
  value: Value;
  getStyle: (value: Value) => SwatchStyle;
  onChange: (value: Value) => void;
}

/** A choice of colour, line style or symbol that shows each option as it is drawn. */
export function SwatchChoice<Value extends string>({
  label,
  labels,
  value,
  getStyle,
  onChange,
}: SwatchChoiceProps<Value>): ReactElement {
  const styles = useStyles();
  return (
    <Column gap="xs">
      <Text variant="label">{label}</Text>
      <Row role="radiogroup" aria-label={label} isWrapping>
        {(Object.keys(labels) as Value[]).map((option) => (
          <Touchable
            key={option}
            role="radio"
            aria-label={formatLabel(labels[option])}
            aria-checked={option === value}
            onPress={() => onChange(option)}
            style={[styles.option, option === value && styles.selected]}
          >
            <CodeSwatch style={getStyle(option)} />
          </Touchable>
        ))}
      </Row>
    </Column>
  );
}

const useStyles = createStyleHook((colors) => ({
  option: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 64,
    height: TARGET_SIZE,
    borderRadius: RADIUS.pill,
    borderWidth: 3,
    borderColor: colors.surface,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.text, backgroundColor: colors.background },
}));
