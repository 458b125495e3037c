/// <reference types="w3c-web-serial" />
import { msg } from '@/core/message';
import type { SerialSettings } from '@/model/instrumentProfiles';
import {
  type ByteChannel,
  type ChannelListener,
  type InstrumentDevice,
  type Transport,
  TransportError,
} from '@/services/instruments';

import { ignoreDismissal } from './ignoreDismissal';

const PARITIES: Record<string, ParityType> = { N: 'none', E: 'even', O: 'odd' };
/** The default of 255 bytes overruns during a long render. */
const BUFFER_SIZE = 65_536;

/** A port has no serial number, so ports of one model have the same key. */
function getModelKey(port: SerialPort): string {
  const { usbVendorId, usbProductId = 0, bluetoothServiceClassId } = port.getInfo();
  if (usbVendorId === undefined) return bluetoothServiceClassId ? 'Bluetooth' : 'COM';
  return `USB ${[usbVendorId, usbProductId].map((id) => id.toString(16).padStart(4, '0')).join(':')}`;
}

async function openPort(
  port: SerialPort,
  { baudRate, framing }: SerialSettings,
  listener: ChannelListener,
): Promise<ByteChannel> {
  await port.open({
    baudRate,
    dataBits: framing[0] === '7' ? 7 : 8,
    parity: PARITIES[framing[1]],
    bufferSize: BUFFER_SIZE,
  });
  const writer = port.writable?.getWriter();
  let reader: ReadableStreamDefaultReader<Uint8Array> | undefined;
  let isEnded = false;

  async function readPort(): Promise<void> {
    while (port.readable && !isEnded) {
      reader = port.readable.getReader();
      // A parity, framing or overrun error replaces `port.readable`; a lost device sets it to null.
      for (let result; !isEnded && (result = await reader.read().catch(() => null));) {
        if (result.done) isEnded = true;
        else listener.onData(result.value);
      }
      reader.releaseLock();
    }
  }
  const readLoop = readPort().finally(listener.onClose);

  return {
    writeBytes: async (bytes) => writer?.write(bytes),
    async closeChannel() {
      isEnded = true;
      await Promise.allSettled([reader?.cancel(), writer?.abort(), readLoop]);
      writer?.releaseLock();
      await port.close().catch(() => undefined);
    },
  };
}

export function createSerialTransport(serial: Serial): Transport {
  const portsById = new Map<string, SerialPort>();

  async function registerPort(port: SerialPort): Promise<InstrumentDevice> {
    const presentPorts = await serial.getPorts();
    const modelKey = getModelKey(port);
    for (let number = 1; ; number++) {
      const id = `${modelKey} #${number}`;
      const registeredPort = portsById.get(id);
      if (registeredPort && registeredPort !== port && presentPorts.includes(registeredPort))
        continue;
      portsById.set(id, port);
      return { id, name: number === 1 ? modelKey : id };
    }
  }

  /** After a reload or a new plug-in the port is another object, which only its model identifies. */
  async function findPort(id: string): Promise<SerialPort> {
    const presentPorts = await serial.getPorts();
    const registeredPort = portsById.get(id);
    if (registeredPort && presentPorts.includes(registeredPort)) return registeredPort;
    const registeredPorts = [...portsById.values()];
    const candidates = presentPorts.filter(
      (port) => id.startsWith(`${getModelKey(port)} #`) && !registeredPorts.includes(port),
    );
    if (candidates.length !== 1)
      throw new TransportError(candidates.length === 0 ? 'unreachable' : 'notSelected');
    portsById.set(id, candidates[0]);
    return candidates[0];
  }

  return {
    id: 'serial',
    label: msg('Serial port'),
    hint: msg('A cable, or a paired Bluetooth instrument'),
    hasChooser: true,
    hasSerialSettings: true,
    async findDevices(onDevice) {
      const port = await serial.requestPort().catch(ignoreDismissal);
      if (port) onDevice(await registerPort(port));
    },
    openChannel: async (link, listener) => openPort(await findPort(link.deviceId), link, listener),
  };
}
