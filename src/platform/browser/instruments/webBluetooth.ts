/// <reference types="web-bluetooth" />
import { msg } from '@/core/message';
import {
  type ByteChannel,
  type ChannelListener,
  type Transport,
  TransportError,
} from '@/services/instruments';

import { UART_SERVICES } from '../../shared/uartServices';
import { ignoreDismissal } from './ignoreDismissal';

/** The payload of the smallest MTU. */
const MAX_WRITE_BYTES = 20;

async function openUart(
  server: BluetoothRemoteGATTServer,
  listener: ChannelListener,
): Promise<ByteChannel> {
  const abortController = new AbortController();
  const { signal } = abortController;
  async function closeChannel(): Promise<void> {
    abortController.abort();
    server.disconnect();
  }
  try {
    await server.connect();
    server.device.addEventListener('gattserverdisconnected', listener.onClose, { signal });
    const services = await server.getPrimaryServices();
    const uart = UART_SERVICES.find(({ service }) => services.some(({ uuid }) => uuid === service));
    if (!uart) throw new TransportError('noSerialService');
    const service = await server.getPrimaryService(uart.service);
    const input = await service.getCharacteristic(uart.notifyCharacteristic);
    const handleNotification = (): void => {
      const { value } = input;
      if (value) listener.onData(new Uint8Array(value.buffer, value.byteOffset, value.byteLength));
    };
    input.addEventListener('characteristicvaluechanged', handleNotification, { signal });
    await input.startNotifications();
    return {
      async writeBytes(bytes) {
        const output = await service.getCharacteristic(uart.writeCharacteristic);
        for (let offset = 0; offset < bytes.length; offset += MAX_WRITE_BYTES) {
          const packet = bytes.slice(offset, offset + MAX_WRITE_BYTES);
          if (output.properties.write) await output.writeValueWithResponse(packet);
          else await output.writeValueWithoutResponse(packet);
        }
      },
      closeChannel,
    };
  } catch (error) {
    await closeChannel();
    const isServiceMissing = error instanceof DOMException && error.name === 'NotFoundError';
    throw isServiceMissing ? new TransportError('noSerialService') : error;
  }
}

export function createBluetoothTransport(bluetooth: Bluetooth): Transport {
  const devicesById = new Map<string, BluetoothDevice>();
  return {
    id: 'bluetoothLe',
    label: msg('Bluetooth LE'),
    hint: msg('Search for nearby instruments'),
    hasChooser: true,
    async findDevices(onDevice) {
      // Many receivers leave their service out of the advertisement, so no filter is set.
      const options = {
        acceptAllDevices: true,
        optionalServices: UART_SERVICES.map(({ service }) => service),
      };
      const device = await bluetooth.requestDevice(options).catch(ignoreDismissal);
      if (!device) {
        if (await bluetooth.getAvailability()) return;
        throw new TransportError('unsupported');
      }
      // `device.id` can change with each visit, which would lose the instrument's settings.
      const id = device.name ?? device.id;
      devicesById.set(id, device);
      onDevice({ id, name: id });
    },
    async openChannel({ deviceId }, listener) {
      const server = devicesById.get(deviceId)?.gatt;
      if (!server) throw new TransportError('notSelected');
      return openUart(server, listener);
    },
  };
}
