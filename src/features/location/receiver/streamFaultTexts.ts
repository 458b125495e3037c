import { type Label, msg } from '@/core/message';

import type { StreamFault } from './ReceiverSession';

export const STREAM_FAULT_TEXTS: Record<StreamFault, { title: Label; message: Label }> = {
  noData: {
    title: msg('The receiver sends nothing'),
    message: msg('Turn on its NMEA output for this link, at 1 Hz or faster.'),
  },
  noNmea: {
    title: msg("The receiver's data cannot be read"),
    message: msg('Set its output to NMEA. On a cable, check the baud rate.'),
  },
  noGga: {
    title: msg('The receiver sends no position'),
    message: msg('Turn on its GGA, GST and GSA messages, at 1 Hz or faster.'),
  },
  noFix: { title: msg('The receiver has no fix'), message: msg('Move under open sky.') },
};
