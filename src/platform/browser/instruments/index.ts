import { Asset } from 'expo-asset';

import type { InstrumentServices } from '@/services/instruments';

import { ALARM_SOUND, ALARM_VIBRATION_MS } from '../../shared/alarm';
import { createBluetoothTransport } from './webBluetooth';
import { createSerialTransport } from './webSerial';

let audioContext: AudioContext | undefined;

/** An audio element would send range requests, which the service worker's cache does not answer. */
async function playAlarmSound(): Promise<void> {
  audioContext ??= new AudioContext();
  const response = await fetch(Asset.fromModule(ALARM_SOUND).uri);
  const buffer = await audioContext.decodeAudioData(await response.arrayBuffer());
  const source = new AudioBufferSourceNode(audioContext, { buffer });
  source.connect(audioContext.destination);
  source.start();
  await audioContext.resume();
}

export function createInstrumentServices(): InstrumentServices {
  const { serial, bluetooth } = navigator;
  return {
    transports: [
      serial && createSerialTransport(serial),
      bluetooth && createBluetoothTransport(bluetooth),
    ].filter(Boolean),
    playAlarm() {
      navigator.vibrate?.(ALARM_VIBRATION_MS);
      // The screen also shows the alarm, so a device without audio output is no error.
      playAlarmSound().catch(() => undefined);
    },
  };
}
