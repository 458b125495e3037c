import { type AudioPlayer, createAudioPlayer, setAudioModeAsync } from 'expo-audio';
import { Platform, Vibration } from 'react-native';

import type { InstrumentServices } from '@/services/instruments';

import { ALARM_SOUND, ALARM_VIBRATION_MS } from '../../shared/alarm';
import { bluetoothClassicTransport } from './bluetoothClassic';
import { bluetoothLeTransport } from './bluetoothLe';

let player: AudioPlayer | undefined;

async function playAlarmSound(): Promise<void> {
  await setAudioModeAsync({ playsInSilentMode: true, interruptionMode: 'mixWithOthers' });
  if (player) await player.seekTo(0);
  player ??= createAudioPlayer(ALARM_SOUND);
  player.play();
}

export function createInstrumentServices(): InstrumentServices {
  return {
    transports:
      Platform.OS === 'android'
        ? [bluetoothClassicTransport, bluetoothLeTransport]
        : [bluetoothLeTransport],
    playAlarm() {
      Vibration.vibrate(ALARM_VIBRATION_MS);
      // The screen also shows the alarm, so an audio session that a call holds is no error.
      playAlarmSound().catch(() => undefined);
    },
  };
}
