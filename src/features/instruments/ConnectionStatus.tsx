import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useStore as useStoreState } from 'zustand';

import { formatLabel, t } from '@/core/message';
import { useStore } from '@/features/data';
import { type InstrumentKind, type InstrumentProfile } from '@/model/instrumentProfiles';
import { Button } from '@/ui/Button';
import { Column, Row } from '@/ui/layout';
import { Badge } from '@/ui/Notice';
import { Text } from '@/ui/Text';

import { Connection } from './Connection';
import { CONNECTION_BADGES } from './connectionLabels';
import { FailureNotice } from './FailureNotice';
import { activateDevice, updateActiveProfile } from './profiles';
import { useDeviceSearch } from './useDeviceSearch';

export interface ConnectionProps {
  kind: InstrumentKind;
  profile: InstrumentProfile;
  connection: Connection;
}

/** The active instrument and the state of its link, with the remedy for a failure. */
export function ConnectionStatus({ kind, profile, connection }: ConnectionProps): ReactElement {
  const store = useStore();
  const { status, failure } = useStoreState(connection.store);
  const { startSearch } = useDeviceSearch(async ({ id }, device) => {
    await activateDevice(store, kind, id, device);
    connection.reopenChannel();
  });
  function retryConnection(): void {
    const transport = connection.getTransport();
    if (failure === 'notSelected' && transport) void startSearch(transport);
    else connection.reopenChannel();
  }
  const badge = CONNECTION_BADGES[status];
  return (
    <>
      <Row isWrapping style={styles.header}>
        <Column gap="xs" style={styles.name}>
          <Text variant="strong">{profile.name}</Text>
          <Badge status={badge.status} label={formatLabel(badge.label)} />
        </Column>
        <Button
          label={t('Disconnect')}
          onPress={() => updateActiveProfile(store, kind, { isActive: false })}
        />
      </Row>
      {failure && (
        <FailureNotice
          failure={failure}
          onRetry={status === 'failed' ? retryConnection : undefined}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  header: { justifyContent: 'space-between' },
  name: { maxWidth: '100%' },
});
