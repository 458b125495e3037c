import { fromBase64, toBase64 } from '@exodus/bytes/base64.js';
import BluetoothClassic from 'react-native-bluetooth-classic';

import { msg } from '@/core/message';
import type { LinkSettings } from '@/model/instrumentProfiles';
import {
  type ByteChannel,
  type ChannelListener,
  type Transport,
  TransportError,
} from '@/services/instruments';

import { requireBluetoothPermissions } from './bluetoothPermissions';

/** The default connection type splits at line feeds. */
const CONNECTION_OPTIONS = { connectionType: 'binary' };
/** The library's disconnection event misses a closed socket, and any loss in the background. */
const POLL_INTERVAL_MS = 1000;

async function requireAdapter(): Promise<void> {
  await requireBluetoothPermissions('connect');
  if (!(await BluetoothClassic.isBluetoothAvailable())) throw new TransportError('unsupported');
  if (!(await BluetoothClassic.isBluetoothEnabled())) throw new TransportError('bluetoothOff');
}

async function openChannel(
  { deviceId }: LinkSettings,
  listener: ChannelListener,
): Promise<ByteChannel> {
  await requireAdapter();
  await BluetoothClassic.connectToDevice(deviceId, CONNECTION_OPTIONS);
  const subscription = BluetoothClassic.onDeviceRead(deviceId, ({ data }) =>
    // Android's Base64.DEFAULT breaks lines.
    listener.onData(fromBase64(data.replace(/\s/g, ''))),
  );
  const pollTimer = setInterval(async () => {
    if (!(await BluetoothClassic.isDeviceConnected(deviceId).catch(() => false)))
      listener.onClose();
  }, POLL_INTERVAL_MS);
  return {
    async writeBytes(bytes) {
      await BluetoothClassic.writeToDevice(deviceId, toBase64(bytes), 'base64');
    },
    async closeChannel() {
      clearInterval(pollTimer);
      subscription.remove();
      await BluetoothClassic.disconnectFromDevice(deviceId).catch(() => undefined);
    },
  };
}

/** The Serial Port Profile. Its native module is linked only on Android. */
export const bluetoothClassicTransport: Transport = {
  id: 'bluetoothClassic',
  label: msg('Paired Bluetooth'),
  hint: msg("Pair the instrument in the phone's settings first"),
  async findDevices(onDevice) {
    await requireAdapter();
    for (const { address, name } of await BluetoothClassic.getBondedDevices())
      onDevice({ id: address, name });
  },
  openChannel,
};
