import { Platform } from 'react-native';
import BleManager, { BleScanMode, BleState } from 'react-native-ble-manager';

import { msg } from '@/core/message';
import { waitForAbort } from '@/core/waitForAbort';
import type { LinkSettings } from '@/model/instrumentProfiles';
import {
  type ByteChannel,
  type ChannelListener,
  type InstrumentDevice,
  type Transport,
  TransportError,
  type TransportFailure,
} from '@/services/instruments';

import { normalizeUuid, UART_SERVICES } from '../../shared/uartServices';
import { requireBluetoothPermissions } from './bluetoothPermissions';

const SCAN_DURATION_MS = 15_000;
/** Core Bluetooth never ends a connection attempt by itself. */
const CONNECT_TIMEOUT_MS = 15_000;
const STATE_POLL_INTERVAL_MS = 200;
/** Android's default of 23 bytes is too slow for NMEA at a high rate. iOS negotiates by itself. */
const REQUESTED_MTU = 247;

const STATE_FAILURES: Partial<Record<BleState, TransportFailure>> = {
  [BleState.Unauthorized]: 'denied',
  [BleState.Unsupported]: 'unsupported',
};

let startResult: Promise<void> | undefined;

async function requireAdapter(purpose: 'scan' | 'connect'): Promise<void> {
  await requireBluetoothPermissions(purpose);
  await (startResult ??= BleManager.start({ showAlert: false }).catch(() => {
    throw new TransportError('unsupported');
  }));
  let state: BleState;
  // On iOS the state is unknown until the user has answered the permission prompt.
  while ((state = await BleManager.checkState()) === BleState.Unknown) {
    await new Promise((resolve) => setTimeout(resolve, STATE_POLL_INTERVAL_MS));
  }
  if (state !== BleState.On) throw new TransportError(STATE_FAILURES[state] ?? 'bluetoothOff');
}

/** A receiver that is linked to its own app, as for corrections, no longer advertises. */
async function listConnectedDevices(): Promise<InstrumentDevice[]> {
  const serviceUuids = UART_SERVICES.map(({ service }) => service);
  // On iOS the first call registers a peripheral of another app, and only the next returns it.
  if (Platform.OS === 'ios') await BleManager.getConnectedPeripherals(serviceUuids);
  const peripherals = await BleManager.getConnectedPeripherals(serviceUuids);
  return peripherals.flatMap(({ id, name }) => (name ? { id, name } : []));
}

async function findDevices(
  onDevice: (device: InstrumentDevice) => void,
  signal: AbortSignal,
): Promise<void> {
  await requireAdapter('scan');
  for (const device of await listConnectedDevices()) onDevice(device);
  if (signal.aborted) return;
  const subscription = BleManager.onDiscoverPeripheral(({ id, name, advertising }) => {
    const advertisedName = advertising.localName ?? name;
    if (advertisedName) onDevice({ id, name: advertisedName });
  });
  try {
    // Many receivers leave their service out of the advertisement, so no filter is set.
    await BleManager.scan({ scanMode: BleScanMode.LowLatency });
    await waitForAbort(signal, SCAN_DURATION_MS);
  } finally {
    subscription.remove();
    await BleManager.stopScan();
  }
}

/** Connects, subscribes to the UART service, and returns the function that writes to it. */
async function startUart(deviceId: string): Promise<ByteChannel['writeBytes']> {
  await BleManager.connect(deviceId);
  const { characteristics = [] } = await BleManager.retrieveServices(deviceId);
  const findCharacteristic = (uuid: string): (typeof characteristics)[number] | undefined =>
    characteristics.find(({ characteristic }) => normalizeUuid(characteristic) === uuid);
  const uart = UART_SERVICES.find(({ notifyCharacteristic }) =>
    findCharacteristic(notifyCharacteristic),
  );
  const input = uart && findCharacteristic(uart.notifyCharacteristic);
  if (!input) throw new TransportError('noSerialService');
  // A device that refuses keeps the default MTU.
  if (Platform.OS === 'android')
    await BleManager.requestMTU(deviceId, REQUESTED_MTU).catch(() => undefined);
  await BleManager.startNotification(deviceId, input.service, input.characteristic);
  return async (bytes) => {
    const output = findCharacteristic(uart.writeCharacteristic);
    if (!output) throw new TransportError('noSerialService');
    const method = output.properties.Write ? 'write' : 'writeWithoutResponse';
    await BleManager[method](deviceId, output.service, output.characteristic, [...bytes]);
  };
}

async function openChannel(
  { deviceId }: LinkSettings,
  listener: ChannelListener,
): Promise<ByteChannel> {
  await requireAdapter('connect');
  const subscriptions = [
    BleManager.onDidUpdateValueForCharacteristic(({ peripheral, value }) => {
      if (peripheral === deviceId) listener.onData(Uint8Array.from(value));
    }),
  ];
  async function closeChannel(): Promise<void> {
    for (const subscription of subscriptions) subscription.remove();
    await BleManager.disconnect(deviceId).catch(() => undefined);
  }
  const timeoutController = new AbortController();
  try {
    const writeBytes = await Promise.race([
      startUart(deviceId),
      waitForAbort(timeoutController.signal, CONNECT_TIMEOUT_MS),
    ]);
    if (!writeBytes) throw new TransportError('unreachable');
    // Subscribed last, because the event for the previous channel can arrive while this one opens.
    subscriptions.push(
      BleManager.onDisconnectPeripheral(({ peripheral }) => {
        if (peripheral === deviceId) listener.onClose();
      }),
    );
    return { writeBytes, closeChannel };
  } catch (error) {
    await closeChannel();
    throw error;
  } finally {
    timeoutController.abort();
  }
}

export const bluetoothLeTransport: Transport = {
  id: 'bluetoothLe',
  label: msg('Bluetooth LE'),
  hint: msg('Search for nearby instruments'),
  findDevices,
  openChannel,
};
