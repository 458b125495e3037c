export interface UartService {
  service: string;
  notifyCharacteristic: string;
  writeCharacteristic: string;
}

/** A UUID of any letter case, or a 16-bit alias such as `FFE0`, as 128 bits in lower case. */
export function normalizeUuid(uuid: string): string {
  return (uuid.length === 4 ? `0000${uuid}-0000-1000-8000-00805f9b34fb` : uuid).toLowerCase();
}

/** Bluetooth LE has no standard serial profile. These are Nordic UART and that of HM-10 modules. */
export const UART_SERVICES: readonly UartService[] = [
  {
    service: '6e400001-b5a3-f393-e0a9-e50e24dcca9e',
    writeCharacteristic: '6e400002-b5a3-f393-e0a9-e50e24dcca9e',
    notifyCharacteristic: '6e400003-b5a3-f393-e0a9-e50e24dcca9e',
  },
  {
    service: normalizeUuid('ffe0'),
    writeCharacteristic: normalizeUuid('ffe1'),
    notifyCharacteristic: normalizeUuid('ffe1'),
  },
];
