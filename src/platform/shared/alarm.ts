/** Written by scripts/sounds/renderAlarm.ts. */
export const ALARM_SOUND: number = require('../../../assets/sounds/alarm.wav');
export const ALARM_VIBRATION_MS = 600;
