import type { LucideIcon } from 'lucide-react-native';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import { type ColorName, useTheme } from './theme';

export type IconSource = LucideIcon;

interface IconProps {
  source: IconSource;
  color?: ColorName;
  size?: number;
}

/** A decorative icon; the control or text beside it carries the meaning. */
export const Icon = memo(function Icon({
  source: Source,
  color = 'text',
  size = 22,
}: IconProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View aria-hidden>
      <Source color={colors[color]} size={size} />
    </View>
  );
});
