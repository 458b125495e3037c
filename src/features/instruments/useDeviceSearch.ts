import { useEffect, useRef, useState } from 'react';

import {
  getTransportFailure,
  type InstrumentDevice,
  type Transport,
  type TransportFailure,
} from '@/services/instruments';

export interface DeviceSearch {
  transport: Transport;
  devices: InstrumentDevice[];
  isRunning: boolean;
  failure: TransportFailure | null;
}

/** `onChoose` receives the device from a transport that has its own chooser. Unmounting ends the search. */
export function useDeviceSearch(
  onChoose: (transport: Transport, device: InstrumentDevice) => void,
): { search: DeviceSearch | null; startSearch: (transport: Transport) => Promise<void> } {
  const [search, setSearch] = useState<DeviceSearch | null>(null);
  const controllerRef = useRef<AbortController | null>(null);
  useEffect(() => () => controllerRef.current?.abort(), []);

  async function startSearch(transport: Transport): Promise<void> {
    controllerRef.current?.abort();
    controllerRef.current = new AbortController();
    const { signal } = controllerRef.current;
    const devicesById = new Map<string, InstrumentDevice>();
    function publishSearch(isRunning: boolean, failure: TransportFailure | null = null): void {
      if (!signal.aborted)
        setSearch({ transport, devices: [...devicesById.values()], isRunning, failure });
    }
    function addDevice(device: InstrumentDevice): void {
      if (transport.hasChooser) return onChoose(transport, device);
      if (devicesById.has(device.id)) return;
      devicesById.set(device.id, device);
      publishSearch(true);
    }
    publishSearch(true);
    publishSearch(
      false,
      await transport.findDevices(addDevice, signal).then(() => null, getTransportFailure),
    );
  }

  return { search, startSearch };
}
