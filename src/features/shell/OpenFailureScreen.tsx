import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { t } from '@/core/message';
import { Button } from '@/ui/Button';
import { EmptyState } from '@/ui/EmptyState';
import { Column } from '@/ui/layout';
import { OverlayHost } from '@/ui/overlay/OverlayHost';
import { SPACING } from '@/ui/theme';

import { CorruptDatabaseNotice } from './CorruptDatabaseNotice';

interface OpenFailureScreenProps {
  reason: string;
  onRetry: () => void;
}

/** Shown in place of the navigator, which `Screen` needs. */
export function OpenFailureScreen({ reason, onRetry }: OpenFailureScreenProps): ReactElement {
  return (
    <SafeAreaView style={styles.frame}>
      <Column isExpanded>
        <ScrollView contentContainerStyle={styles.content}>
          <EmptyState icon={CircleAlert} title={t('Cannot open your projects')} message={reason}>
            <Button label={t('Try again')} variant="primary" onPress={onRetry} />
          </EmptyState>
          <CorruptDatabaseNotice />
        </ScrollView>
        <OverlayHost />
      </Column>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1 },
  content: { flexGrow: 1, padding: SPACING.lg },
});
