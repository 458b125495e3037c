import { useNavigation } from 'expo-router';
import { usePreventRemove, type NavigationAction } from 'expo-router/react-navigation';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/ui/Button';
import { ConfirmSheet } from '@/ui/ConfirmSheet';
import { Notice } from '@/ui/Notice';
import { SPACING } from '@/ui/theme';

import type { Autosave } from './useAutosave';

/** Shows a failed save, and keeps the screen open until its entries are saved or given up. */
export function SaveGuard({ autosave }: { autosave: Autosave }): ReactElement | null {
  const { isSaved, errorMessage, saveNow } = autosave;
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  usePreventRemove(!isSaved, async ({ data: { action } }) => {
    if (await saveNow()) navigation.dispatch(action);
    else setBlockedAction(action);
  });
  if (!errorMessage) return null;
  return (
    <View style={styles.notice}>
      <Notice status="danger" message={errorMessage}>
        <Button label="Try again" onPress={saveNow} />
      </Notice>
      {blockedAction && (
        <ConfirmSheet
          title="Leave without saving?"
          message="Your latest entries could not be saved. They are lost if you leave this screen."
          confirmLabel="Leave"
          isDestructive
          onConfirm={() => navigation.dispatch(blockedAction)}
          onClose={() => setBlockedAction(null)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ notice: { padding: SPACING.sm } });
