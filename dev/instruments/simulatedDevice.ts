export interface DevicePort {
  sendText(text: string): void;
  dropLink(): void;
}

export interface SimulatedDevice {
  name: string;
  /** Called for each connection. */
  startDevice(port: DevicePort): { receiveText?(text: string): void; stopDevice(): void };
}
