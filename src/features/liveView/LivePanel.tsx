import type { ReactElement, ReactNode } from 'react';

import { useDisplayFormat } from '@/features/currentProject/currentProject';
import { formatValue, getValueSymbol } from '@/quantities/formatQuantity';
import { Column } from '@/ui/layout';
import { Text } from '@/ui/Text';
import { createStyleHook, MAX_NUMERAL_FONT_SCALE, RADIUS, SPACING } from '@/ui/theme';

export const NO_VALUE = '–';

/** A compact readout with a fixed layout, so that changing values do not move what is under it. */
export function LivePanel({
  label,
  children,
}: {
  label: string;
  children: ReactNode;
}): ReactElement {
  return (
    <Column role="group" aria-label={label} gap="xs" style={useStyles().panel}>
      {children}
    </Column>
  );
}

interface LiveValueProps {
  kind: 'length' | 'chainage';
  /** Metres. */
  value: number | null;
  variant?: 'readout' | 'title' | 'heading';
  /** Defaults to the user's setting. */
  decimals?: number;
}

export function LiveValue({
  kind,
  value,
  variant = 'title',
  decimals,
}: LiveValueProps): ReactElement {
  const format = useDisplayFormat();
  return (
    <Text
      variant={variant}
      color="onReadout"
      maxFontSizeMultiplier={MAX_NUMERAL_FONT_SCALE}
      style={useStyles().value}
    >
      {value === null
        ? NO_VALUE
        : formatValue({ kind, value }, { ...format, decimals: decimals ?? format.decimals })}
      {value !== null && (
        <Text
          variant="strongLabel"
          color="onReadoutMuted"
          maxFontSizeMultiplier={MAX_NUMERAL_FONT_SCALE}
          style={UNIT_STYLE}
        >{` ${getValueSymbol(kind, format)}`}</Text>
      )}
    </Text>
  );
}

/** The unit takes the line height of its numerals; its own would clip them on a phone. */
const UNIT_STYLE = { lineHeight: undefined };

const useStyles = createStyleHook((colors) => ({
  panel: {
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    borderRadius: RADIUS.panel,
    backgroundColor: colors.readout,
  },
  value: { flexShrink: 0 },
}));
