import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';

import fc from 'fast-check';

import { EpochAssembler, resolveTimeOfDay } from '@/formats/nmea/EpochAssembler';
import { createSentenceReader } from '@/formats/nmea/sentenceReader';

import { buildEpoch, buildGga, buildGst, buildSentence } from '../../support/nmea';

function readSentences(chunks) {
  const readChunk = createSentenceReader();
  return chunks.flatMap((chunk) => readChunk(chunk));
}

/** The last state of each epoch. */
function assembleEpochs(sentences) {
  const assembler = new EpochAssembler();
  const epochs = [];
  for (const sentence of sentences) {
    if (!assembler.addSentence(sentence)) continue;
    if (!sentence.includes('GGA')) epochs.pop();
    epochs.push(assembler.getEpoch());
  }
  return epochs;
}

const readEpochs = (...chunks) => assembleEpochs(readSentences(chunks));

test('an epoch joins GGA, GSA and GST, and counts satellites beyond the 12 of GGA', () => {
  expect(readEpochs(buildEpoch())).toMatchObject([
    {
      timeOfDay: 8_130_000,
      latitude: expect.closeTo(-33.8688, 10),
      longitude: expect.closeTo(151.2093, 10),
      altitude: 60.4,
      geoidSeparation: 19.6,
      fixType: 'fixed',
      satelliteCount: 17,
      pdop: 1.4,
      correctionAge: 1.5,
      accuracy: { horizontal: expect.closeTo(0.015, 10), vertical: 0.02 },
    },
  ]);
});

test('GST applies before or after its GGA, for 2 s, and never across a change of fix type', () => {
  const epochs = readEpochs(
    buildGst({ time: '235959.00' }),
    buildGga({ time: '235959.00' }),
    buildGga({ time: '000000.00' }),
    buildGga({ time: '000000.20', quality: 5 }),
    buildGst({ time: '000001.00', scale: 2 }),
    buildGga({ time: '000001.00' }),
    buildGga({ time: '000003.20' }),
  );
  expect(epochs.map(({ accuracy }) => accuracy.vertical)).toEqual([0.02, 0.02, null, 0.04, null]);
});

test('a height with one decimal is no better than ±0.029 m, whatever GST states', () => {
  const [epoch] = readEpochs(
    buildSentence(buildGga().slice(1, -5).replace('60.400', '60.4')),
    buildGst(),
  );
  expect(epoch.accuracy.vertical).toBeCloseTo(0.0289, 4);
});

test('an empty separation and an accuracy of 0 are unknown', () => {
  expect(readEpochs(buildEpoch({ separation: '', scale: 0 }))).toMatchObject([
    { geoidSeparation: null, accuracy: { horizontal: null, vertical: null } },
  ]);
});

test.each([
  ...[0, 6, 7, 8, ''].map((quality) => ({ quality })),
  ...[',,,', '9130.0,N,15112.5,E', '3361.0,S,15112.5,E', '3352.1,E,15112.5,S'].map((position) => ({
    position,
  })),
])('GGA with %j is no position', (options) => {
  expect(readEpochs(buildGga(options))).toEqual([null]);
});

test('a wrong or missing checksum, or a missing field, drops the sentence', () => {
  const sentence = buildGga();
  const shortSentence = buildSentence(sentence.slice(1, -5).replace(',0.7', ''));
  expect(
    readEpochs(sentence.replace('3352', '3353'), sentence.replace(/\*../, ''), shortSentence),
  ).toEqual([]);
});

test('binary data and a split at any byte change nothing', () => {
  const expectedEpochs = readEpochs(buildGga(), buildGst());
  const bytesArbitrary = fc
    .uint8Array({ maxLength: 3000, size: 'max' })
    .map((bytes) => Buffer.from(bytes).toString('latin1'));
  fc.assert(
    fc.property(bytesArbitrary, bytesArbitrary, fc.nat(), (prefix, infix, position) => {
      const text = prefix + buildGga() + infix + buildGst();
      const index = position % text.length;
      expect(readEpochs(text.slice(0, index), text.slice(index))).toEqual(expectedEpochs);
    }),
    { seed: 17, numRuns: 50 },
  );
});

test('a time of day takes the date that is nearest to the clock', () => {
  expect(resolveTimeOfDay(86_399_000, Date.UTC(2026, 5, 2, 0, 0, 1))).toBe(
    Date.UTC(2026, 5, 1, 23, 59, 59),
  );
});

const directory = path.join(
  process.env.REFERENCE_DIR ?? 'test/reference',
  '../instrument-data/nmea',
);

if (existsSync(directory)) {
  const readFile = (name) => readFileSync(path.join(directory, name), 'latin1');
  const QUALITIES = { single: 1, differential: 2, fixed: 4, float: 5 };
  const GPSD_STATUSES = { single: undefined, differential: 2, fixed: 3, float: 4 };

  describe.each(JSON.parse(readFile('expected.json')))('$file', (expected) => {
    const text = readFile(expected.file);
    const sentences = readSentences([text]);
    const epochs = assembleEpochs(sentences);

    test('has the expected counts', () => {
      const ggaCountByQuality = {};
      for (const { fixType } of epochs)
        ggaCountByQuality[QUALITIES[fixType]] = (ggaCountByQuality[QUALITIES[fixType]] ?? 0) + 1;
      expect(sentences).toHaveLength(expected.validSentenceCount);
      expect(ggaCountByQuality).toEqual(expected.ggaCountByQuality);
      expect(epochs.filter(({ accuracy }) => accuracy.horizontal !== null)).toHaveLength(
        expected.gstCount,
      );
    });

    test.each([
      ['gpsdecodeFirstFix', 1],
      ['gpsdecodeLastFix', -1],
    ])('agrees with %s', (key, defaultIndex) => {
      const { time, status, lat, lon, altMSL, altHAE } = expected[key];
      const epoch = time
        ? epochs.find(({ timeOfDay }) => timeOfDay === Date.parse(`1970-01-01T${time}`))
        : epochs.at(defaultIndex);
      // gpsdecode took this fix from a binary UBX message, which is rounded differently from GGA.
      const isFromUbx = expected.file.includes('mixed-binary') && key === 'gpsdecodeFirstFix';
      expect(epoch.latitude).toBeCloseTo(lat, 8);
      expect(epoch.longitude).toBeCloseTo(lon, isFromUbx ? 7 : 8);
      expect(epoch.altitude + epoch.geoidSeparation).toBeCloseTo(altHAE ?? 0, isFromUbx ? 1 : 6);
      if (isFromUbx) return;
      expect(epoch.altitude).toBe(altMSL ?? null);

      expect(GPSD_STATUSES[epoch.fixType]).toBe(status);
    });

    test.each([1, 2, 20, 61, 244])('gives the same sentences in parts of %i bytes', (size) => {
      const chunks = text.match(new RegExp(`[^]{1,${size}}`, 'g'));
      expect(readSentences(chunks).join('\n')).toBe(sentences.join('\n'));
    });
  });
}
