import CloudOff from 'lucide-react-native/icons/cloud-off';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { t } from '@/core/message';
import { IconButton } from '@/ui/Button';
import { Row } from '@/ui/layout';
import { Badge } from '@/ui/Notice';
import { createStyleHook, RADIUS, SPACING } from '@/ui/theme';

import type { BaseMapState } from './useBaseMap';

/** Says that the base map has failed, or shows only downloaded tiles. */
export function BaseMapStatus({
  status,
  retryLoad,
}: Pick<BaseMapState, 'status' | 'retryLoad'>): ReactElement | null {
  const styles = useStyles();
  if (status === 'ready') return null;
  if (status === 'cached') return <Badge status="info" icon={CloudOff} label={t('Offline')} />;
  return (
    <Row gap="none" style={styles.failure}>
      <View>
        <Badge status="warning" label={t('Map unavailable')} />
      </View>
      <IconButton label={t('Load the map again')} icon={RefreshCw} onPress={retryLoad} />
    </Row>
  );
}

const useStyles = createStyleHook((colors) => ({
  failure: {
    paddingLeft: SPACING.xs,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.warningSurface,
  },
}));
