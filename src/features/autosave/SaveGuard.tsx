import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { t } from '@/core/message';
import { Button } from '@/ui/Button';
import { Notice } from '@/ui/Notice';
import { SPACING } from '@/ui/theme';

import { LeaveGuard } from './LeaveGuard';
import type { Autosave } from './useAutosave';

/** Shows a failed save, and saves before the screen closes. */
export function SaveGuard({ autosave }: { autosave: Autosave }): ReactElement {
  const { isSaved, errorMessage, saveNow, discardChanges } = autosave;
  return (
    <>
      {errorMessage && (
        <View style={styles.notice}>
          <Notice status="danger" message={errorMessage}>
            <Button label={t('Try again')} onPress={saveNow} />
          </Notice>
        </View>
      )}
      <LeaveGuard
        isActive={!isSaved}
        canLeave={saveNow}
        onDiscard={discardChanges}
        message={t(
          'Your latest entries could not be saved. They are lost if you leave this screen.',
        )}
      />
    </>
  );
}

const styles = StyleSheet.create({ notice: { padding: SPACING.sm } });
