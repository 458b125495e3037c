// Usage: npx tsx scripts/sounds/renderAlarm.ts
import { writeFileSync } from 'node:fs';

const SAMPLE_RATE = 8000;
/** Hertz. Falling tones in the range where a phone's speaker is loud. */
const FREQUENCIES = [1760, 1320, 880];
const TONE_SAMPLE_COUNT = 1600;
const FADE_SAMPLE_COUNT = 100;

function renderTone(frequency: number): Uint8Array {
  return Uint8Array.from({ length: TONE_SAMPLE_COUNT }, (_, index) => {
    const gain = Math.min(
      1,
      index / FADE_SAMPLE_COUNT,
      (TONE_SAMPLE_COUNT - index) / FADE_SAMPLE_COUNT,
    );
    return Math.round(128 + 127 * gain * Math.sin((2 * Math.PI * frequency * index) / SAMPLE_RATE));
  });
}

function encodeChunk(id: string, ...parts: Uint8Array[]): Buffer {
  const chunk = Buffer.concat([Buffer.from(id), Buffer.alloc(4), ...parts]);
  chunk.writeUInt32LE(chunk.length - 8, 4);
  return chunk;
}

// PCM, 1 channel, the sample and byte rates as 32 bits each, 1 byte per frame, 8 bits per sample.
const format = Uint16Array.of(1, 1, SAMPLE_RATE, 0, SAMPLE_RATE, 0, 1, 8);
writeFileSync(
  'assets/sounds/alarm.wav',
  encodeChunk(
    'RIFF',
    Buffer.from('WAVE'),
    encodeChunk('fmt ', new Uint8Array(format.buffer)),
    encodeChunk('data', ...FREQUENCIES.map(renderTone)),
  ),
);
