/** Appends the checksum and line end to `body`. */
export function buildSentence(body) {
  const checksum = Buffer.from(body).reduce((sum, byte) => sum ^ byte, 0);
  return `$${body}*${checksum.toString(16).toUpperCase().padStart(2, '0')}\r\n`;
}

/** The position of acceptance check 9, at an ellipsoidal height of 60.4 + 19.6 = 80 m. */
export function buildGga({
  time = '021530.00',
  quality = 4,
  position = '3352.1280000,S,15112.5580000,E',
  separation = '19.600',
} = {}) {
  return buildSentence(
    `GNGGA,${time},${position},${quality},12,0.7,60.400,M,${separation},M,1.5,0001`,
  );
}

/** The horizontal accuracy is 0.015 m × `scale`. */
export function buildGst({ time = '021530.00', scale = 1 } = {}) {
  const sigmas = [0.009, 0.012, 0.02].map((sigma) => (sigma * scale).toFixed(3));
  return buildSentence(`GNGST,${time},0.4,,,,${sigmas}`);
}

/** 17 satellites, at a PDOP of 1.4. */
export const GSA_SENTENCES = [
  'GNGSA,A,3,02,05,07,13,15,18,20,23,29,30,,,1.4,0.7,1.2,1',
  'GNGSA,A,3,01,04,09,11,19,21,27,,,,,,1.4,0.7,1.2,3',
]
  .map(buildSentence)
  .join('');

export function buildEpoch(options = {}) {
  return buildGga(options) + GSA_SENTENCES + buildGst(options);
}
