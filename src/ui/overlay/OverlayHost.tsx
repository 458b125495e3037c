import CircleAlert from 'lucide-react-native/icons/circle-alert';
import X from 'lucide-react-native/icons/x';
import { type ReactElement, useEffect, useId, useState } from 'react';
import { View } from 'react-native';
import { create } from 'zustand';

import { t } from '@/core/message';

import { Button, IconButton } from '../Button';
import { Icon } from '../Icon';
import { useKeypadTarget } from '../keypad/keypadStore';
import { Column, Row } from '../layout';
import { ProgressBar } from '../ProgressBar';
import { Text } from '../Text';
import { createStyleHook, RADIUS, SPACING } from '../theme';
import { useProgressStore } from './runWithProgress';
import { dismissToast, type Toast, useToastStore } from './toast';

const useHostStore = create<{ hostIds: string[] }>(() => ({ hostIds: [] }));

function ToastBanner({ toast }: { toast: Toast }): ReactElement {
  const styles = useStyles();
  const { message, isError, action } = toast;
  return (
    <Row role={isError ? 'alert' : 'status'} style={[styles.banner, isError && styles.error]}>
      {isError && <Icon source={CircleAlert} color="danger" />}
      <Text color={isError ? 'danger' : 'text'} style={styles.message}>
        {message}
      </Text>
      {action && (
        <Button
          label={action.label}
          onPress={() => {
            dismissToast();
            action.onPress();
          }}
        />
      )}
      <IconButton label={t('Dismiss')} icon={X} onPress={dismissToast} />
    </Row>
  );
}

/**
 * Shows the toast and the progress bar. Only the most recently mounted host shows them. A sheet
 * leaves out a confirmation from before it opened, and makes room for the others.
 */
export function OverlayHost({ isInSheet }: { isInSheet?: boolean }): ReactElement | null {
  const styles = useStyles();
  const hostId = useId();
  useEffect(() => {
    useHostStore.setState(({ hostIds }) => ({ hostIds: [...hostIds, hostId] }));
    return () =>
      useHostStore.setState(({ hostIds }) => ({ hostIds: hostIds.filter((id) => id !== hostId) }));
  }, [hostId]);
  const isTopmost = useHostStore(({ hostIds }) => hostIds.at(-1) === hostId);
  const [earlierToast] = useState(isInSheet ? useToastStore.getState().toast : null);
  const toast = useToastStore((state) =>
    state.toast === earlierToast && !state.toast?.isError ? null : state.toast,
  );
  const { progress } = useProgressStore();
  // The focused field is kept just above the keypad, so a banner moves out of its way.
  const isKeypadOpen = useKeypadTarget() !== null;
  if (!isTopmost || (!toast && !progress)) return null;
  return (
    <View style={[styles.host, !isInSheet && (isKeypadOpen ? styles.top : styles.bottom)]}>
      {toast && <ToastBanner toast={toast} />}
      {progress && (
        <Row gap="lg" style={styles.banner}>
          <Column gap="xs" style={styles.message}>
            <Text>{progress.label}</Text>
            <ProgressBar label={progress.label} fraction={progress.fraction} />
          </Column>
          <Button label={t('Cancel')} onPress={progress.cancel} />
        </Row>
      )}
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  host: {
    width: '100%',
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    alignItems: 'center',
    gap: SPACING.sm,
    pointerEvents: 'box-none',
  },
  top: { position: 'absolute', top: 0 },
  bottom: { position: 'absolute', bottom: 0 },
  banner: {
    width: '100%',
    maxWidth: 520,
    padding: SPACING.xs,
    paddingLeft: SPACING.lg,
    borderRadius: RADIUS.panel + SPACING.xs,
    borderWidth: 2,
    borderColor: colors.text,
    backgroundColor: colors.background,
  },
  error: { borderColor: colors.danger, backgroundColor: colors.dangerSurface },
  message: { flex: 1, paddingVertical: SPACING.xs },
}));
