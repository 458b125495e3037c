import { useNavigation } from 'expo-router';
import { type NavigationAction, usePreventRemove } from 'expo-router/react-navigation';
import { type ReactElement, useEffect, useState } from 'react';

import { t } from '@/core/message';
import { useServices } from '@/services/services';
import { ConfirmSheet } from '@/ui/ConfirmSheet';

interface LeaveGuardProps {
  isActive: boolean;
  /** Runs when the user leaves. Unless it resolves to true, they are asked first. */
  canLeave: () => Promise<boolean>;
  message: string;
  onDiscard?: () => void;
}

/** Keeps a screen with unsaved entries open until they are saved or given up. */
export function LeaveGuard({
  isActive,
  canLeave,
  message,
  onDiscard,
}: LeaveGuardProps): ReactElement | null {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  const { guardUnload } = useServices();
  useEffect(() => (isActive ? guardUnload() : undefined), [isActive, guardUnload]);
  usePreventRemove(isActive, async ({ data: { action } }) => {
    if (await canLeave()) navigation.dispatch(action);
    else setBlockedAction(action);
  });
  if (!blockedAction) return null;
  return (
    <ConfirmSheet
      title={t('Leave without saving?')}
      message={message}
      confirmLabel={t('Leave')}
      isDestructive
      onConfirm={() => {
        onDiscard?.();
        navigation.dispatch(blockedAction);
      }}
      onClose={() => setBlockedAction(null)}
    />
  );
}
