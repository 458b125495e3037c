import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';

import { t } from '@/core/message';

import { useTheme } from './theme';

/** Fills its parent while content loads. */
export function Spinner(): ReactElement {
  const { colors } = useTheme();
  const style = { flexGrow: 1, backgroundColor: colors.background };
  return (
    <ActivityIndicator aria-label={t('Loading')} size="large" color={colors.accent} style={style} />
  );
}
