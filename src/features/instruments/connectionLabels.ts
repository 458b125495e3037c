import { type Label, msg } from '@/core/message';
import type { TransportFailure } from '@/services/instruments';
import type { Status } from '@/ui/Notice';

import type { ConnectionState } from './Connection';

export const FAILURE_MESSAGES: Record<TransportFailure, Label> = {
  denied: msg('Allow Bluetooth, or Nearby devices, for this app in Settings.'),
  bluetoothOff: msg('Switch on Bluetooth.'),
  unsupported: msg('This device does not support that kind of link.'),
  notSelected: msg('The browser needs you to choose the instrument again.'),
  noSerialService: msg(
    'It has no Bluetooth LE data service that this app knows. Try another kind of link.',
  ),
  unreachable: msg('Check that it is on, in range or plugged in, and not in use by another app.'),
};

export const CONNECTION_BADGES: Record<
  ConnectionState['status'],
  { status: Status; label: Label }
> = {
  closed: { status: 'info', label: msg('Not connected') },
  connecting: { status: 'info', label: msg('Connecting') },
  connected: { status: 'success', label: msg('Connected') },
  reconnecting: { status: 'danger', label: msg('Reconnecting') },
  failed: { status: 'danger', label: msg('Not connected') },
};
