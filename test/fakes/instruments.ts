import { TransportError } from '@/services/instruments';

export const FAKE_LINK = {
  transportId: 'fake',
  deviceId: 'device-1',
  baudRate: 9600,
  framing: '8N1',
};

/**
 * One transport with one device. A test drives it through `instrumentControl`: it sets `failure` to
 * refuse connections and `getReply` to answer commands, and reads `sentTexts` and the counts.
 */
export function createInstrumentServices() {
  let listener = null;
  const control = {
    failure: null,
    getReply: () => '',
    sentTexts: [],
    alarmCount: 0,
    attemptCount: 0,
    isOpen: () => listener !== null,
    emitText: (text) => listener?.onData(new Uint8Array(Buffer.from(text, 'latin1'))),
    dropLink: () => listener.onClose(),
  };
  const transport = {
    id: FAKE_LINK.transportId,
    label: 'Bluetooth LE',
    hint: '',
    findDevices: async (onDevice) => onDevice({ id: FAKE_LINK.deviceId, name: 'Rover 1' }),
    async openChannel(link, channelListener) {
      control.attemptCount++;
      if (control.failure) throw new TransportError(control.failure);
      if (listener) throw new Error(`${link.deviceId} is already open`);
      listener = channelListener;
      return {
        async writeBytes(bytes) {
          const text = Buffer.from(bytes).toString('latin1');
          control.sentTexts.push(text);
          for (const character of control.getReply(text) ?? '') control.emitText(character);
        },
        closeChannel: async () => void (listener = null),
      };
    },
  };
  return {
    transports: [transport],
    playAlarm: () => void control.alarmCount++,
    instrumentControl: control,
  };
}
