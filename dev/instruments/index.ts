import { latin1fromString, latin1toString } from '@exodus/bytes/single-byte.js';

import { type Transport, TransportError } from '@/services/instruments';

import type { ScriptedTrack } from '../location/scriptedTrack';
import { createSimulatedReceiver } from './simulatedReceiver';
import { createSimulatedTotalStation } from './simulatedTotalStation';

/** As in a Bluetooth LE notification, so that messages arrive in parts. */
const PACKET_BYTES = 20;

export function createSimulatedTransport(track: ScriptedTrack): Transport {
  const devices = [
    createSimulatedReceiver('Simulated RTK receiver', track, '4'),
    createSimulatedReceiver(
      'Simulated receiver under trees',
      track,
      '115554444444444555555000444444x',
    ),
    createSimulatedTotalStation(),
  ];
  return {
    id: 'simulator',
    label: 'Simulator',
    hint: 'Instruments of the development build',
    isSimulated: true,
    findDevices: async (onDevice) => devices.forEach(({ name }) => onDevice({ id: name, name })),
    async openChannel({ deviceId }, listener) {
      const device = devices.find(({ name }) => name === deviceId);
      if (!device) throw new TransportError('unreachable');
      const { receiveText, stopDevice } = device.startDevice({
        sendText(text) {
          for (let offset = 0; offset < text.length; offset += PACKET_BYTES) {
            listener.onData(latin1fromString(text.slice(offset, offset + PACKET_BYTES)));
          }
        },
        dropLink: listener.onClose,
      });
      return {
        writeBytes: async (bytes) => receiveText?.(latin1toString(bytes)),
        closeChannel: async () => stopDevice(),
      };
    },
  };
}
