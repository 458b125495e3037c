import { crc32 } from 'node:zlib';

import { completeJob } from '@/core/job';
import { computeLineChecksum } from '@/formats/backup/backupFormat';

test.each([2, 2 ** 17, 2 ** 17 + 1, 400_003])(
  'a line of %i bytes has the CRC-32 of zlib',
  (size) => {
    const json = `{${'survey'.repeat(size).slice(0, size - 2)}}`;
    const line = Buffer.from(`${json}\r\n`);
    expect(completeJob(computeLineChecksum(line))).toBe(crc32(json));
    expect(line.toString().trim()).toBe(json);
  },
);
