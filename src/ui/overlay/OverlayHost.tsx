import CircleAlert from 'lucide-react-native/icons/circle-alert';
import X from 'lucide-react-native/icons/x';
import { type ReactElement, useEffect, useId, useLayoutEffect, useState } from 'react';
import { View } from 'react-native';
import { create } from 'zustand';

import { t } from '@/core/message';

import { Button, IconButton } from '../Button';
import { Icon } from '../Icon';
import { useKeypadTarget } from '../keypad/keypadStore';
import { Column, Row } from '../layout';
import { ProgressBar } from '../ProgressBar';
import { Text } from '../Text';
import { createStyleHook, MAX_BAR_FONT_SCALE, RADIUS, SPACING } from '../theme';
import { useProgressStore } from './runWithProgress';
import { dismissSupersededToast, dismissToast, type Toast, useToastStore } from './toast';

const useHostStore = create<{ hostIds: string[] }>(() => ({ hostIds: [] }));

function ToastBanner({ toast }: { toast: Toast }): ReactElement {
  const styles = useStyles();
  const { message, isError, action } = toast;
  return (
    <Row role={isError ? 'alert' : 'status'} style={[styles.banner, isError && styles.error]}>
      {isError && <Icon source={CircleAlert} color="danger" />}
      <Text
        color={isError ? 'danger' : 'text'}
        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
        style={styles.message}
      >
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
 * Shows the toast and the progress bar. Only the most recently mounted host shows them. A screen
 * mounts one on gaining focus, which dismisses a superseded toast. A sheet omits a confirmation from
 * before it opened. In a sheet or above the keypad, the banners take space and cover no field.
 */
export function OverlayHost({ isInSheet }: { isInSheet?: boolean }): ReactElement | null {
  const styles = useStyles();
  const hostId = useId();
  useEffect(() => {
    useHostStore.setState(({ hostIds }) => ({ hostIds: [...hostIds, hostId] }));
    return () =>
      useHostStore.setState(({ hostIds }) => ({ hostIds: hostIds.filter((id) => id !== hostId) }));
  }, [hostId]);
  useLayoutEffect(() => {
    if (!isInSheet) dismissSupersededToast();
  }, [isInSheet]);
  const isTopmost = useHostStore(({ hostIds }) => hostIds.at(-1) === hostId);
  const [earlierToast] = useState(isInSheet ? useToastStore.getState().toast : null);
  const toast = useToastStore((state) =>
    state.toast === earlierToast && !state.toast?.isError ? null : state.toast,
  );
  const { progress } = useProgressStore();
  const keypadTarget = useKeypadTarget();
  if (!isTopmost || (!toast && !progress)) return null;
  return (
    <View
      style={[styles.host, !isInSheet && !keypadTarget && styles.floating]}
      onLayout={keypadTarget?.revealField}
    >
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
  floating: { position: 'absolute', bottom: 0 },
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
