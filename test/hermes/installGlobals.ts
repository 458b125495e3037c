// Supplies the globals that React Native and Expo add on a phone, and that the VM alone lacks.
import cloneValue from '@ungap/structured-clone';

import { installTextDecoder } from '@/platform/phone/installTextDecoder';

installTextDecoder();
globalThis.structuredClone = cloneValue;
globalThis.performance = { now: Date.now };
Symbol.asyncIterator ??= Symbol.for('Symbol.asyncIterator');

// Hermes implements Intl on each phone's system libraries, so a Linux build has none.
globalThis.Intl ??= {
  NumberFormat: class {
    static supportedLocalesOf = () => ['en'];
    resolvedOptions = () => ({ locale: 'en' });
    format = (value) => String(Number(value.toFixed(3)));
  },
};
