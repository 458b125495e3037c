// The libraries' JavaScript runs; only their native modules are mocks.
import {
  DeviceEventEmitter,
  NativeModules,
  PermissionsAndroid,
  Platform,
  Vibration,
} from 'react-native';

const mockPlayer = { play: jest.fn(), seekTo: jest.fn() };
jest.mock('expo-audio', () => ({
  createAudioPlayer: () => mockPlayer,
  setAudioModeAsync: async () => undefined,
}));

const isAndroid = Platform.OS === 'android';
const LINK = { deviceId: 'AA:BB' };
const listenersByEvent = {};
let adapterState;
let permissionResult;

const createMethod = (result) => jest.fn((...parameters) => parameters.at(-1)(null, result));
const createEvent = (name) => (listener) => {
  listenersByEvent[name] = listener;
  return { remove: () => delete listenersByEvent[name] };
};

const bleModule = {
  ...Object.fromEntries(
    [
      'start',
      'scan',
      'stopScan',
      'connect',
      'disconnect',
      'requestMTU',
      'startNotification',
      'writeWithoutResponse',
    ].map((name) => [name, createMethod()]),
  ),
  retrieveServices: createMethod({
    characteristics: [
      {
        service: 'FFE0',
        characteristic: 'FFE1',
        properties: { WriteWithoutResponse: 'WriteWithoutResponse' },
      },
    ],
  }),
  getConnectedPeripherals: createMethod([{ id: 'EE:FF', name: 'Linked Rover' }, { id: '00:11' }]),
  checkState: (callback) => callback(adapterState),
  onDiscoverPeripheral: createEvent('discovery'),
  onDidUpdateValueForCharacteristic: createEvent('notification'),
  onDisconnectPeripheral: createEvent('disconnection'),
};
const classicModule = {
  isBluetoothAvailable: async () => true,
  isBluetoothEnabled: async () => true,
  isDeviceConnected: async () => false,
  connectToDevice: jest.fn(async (address) => ({ address })),
  writeToDevice: jest.fn(async () => true),
  disconnectFromDevice: () => Promise.reject(new Error('NOT_CURRENTLY_CONNECTED')),
  addListener() {},
  removeListener() {},
};
Object.assign(NativeModules, {
  BleManager: bleModule,
  RNBluetoothClassic: isAndroid ? classicModule : null,
});

const { transports, playAlarm } =
  require('@/platform/phone/instruments').createInstrumentServices();
const bleTransport = transports.at(-1);
const createListener = () => ({ onData: jest.fn(), onClose: jest.fn() });

beforeEach(() => {
  jest.useFakeTimers();
  [adapterState, permissionResult] = ['on', 'granted'];
  if (!isAndroid) return;
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(34);
  jest
    .spyOn(PermissionsAndroid, 'requestMultiple')
    .mockImplementation(async (names) =>
      Object.fromEntries(names.map((name) => [name, permissionResult])),
    );
});

test('Bluetooth starts on first use, and a search lists connected and advertising devices until it is aborted', async () => {
  expect(transports.map(({ id }) => id)).toEqual(
    isAndroid ? ['bluetoothClassic', 'bluetoothLe'] : ['bluetoothLe'],
  );
  expect(bleModule.start).not.toHaveBeenCalled();
  const [controller, onDevice] = [new AbortController(), jest.fn()];
  const search = bleTransport.findDevices(onDevice, controller.signal);
  await jest.advanceTimersByTimeAsync(0);
  listenersByEvent.discovery({ id: 'AA:BB', advertising: { localName: 'Facet Rover' } });
  listenersByEvent.discovery({ id: 'CC:DD', name: null, advertising: {} });
  controller.abort();
  await search;
  expect(onDevice.mock.calls).toEqual([
    [{ id: 'EE:FF', name: 'Linked Rover' }],
    [{ id: 'AA:BB', name: 'Facet Rover' }],
  ]);
  expect(bleModule.stopScan).toHaveBeenCalled();
});

test('a Bluetooth LE channel carries the bytes of its own device, and reports a disconnection', async () => {
  const listener = createListener();
  const channel = await bleTransport.openChannel(LINK, listener);
  listenersByEvent.notification({ peripheral: 'CC:DD', value: [1] });
  listenersByEvent.notification({ peripheral: 'AA:BB', value: [36, 255] });
  expect(listener.onData.mock.calls).toEqual([[Uint8Array.of(36, 255)]]);
  await channel.writeBytes(Uint8Array.of(17));
  expect(bleModule.writeWithoutResponse.mock.lastCall.slice(0, 4)).toEqual([
    'AA:BB',
    'FFE0',
    'FFE1',
    [17],
  ]);
  listenersByEvent.disconnection({ peripheral: 'AA:BB' });
  expect(listener.onClose).toHaveBeenCalled();
  await channel.closeChannel();
  expect(listenersByEvent).toEqual({});
});

test('a timeout, Bluetooth being off and a denied permission are distinct failures', async () => {
  const readFailure = () =>
    bleTransport.openChannel(LINK, createListener()).catch(({ failure }) => failure);
  bleModule.connect.mockImplementationOnce(() => undefined);
  const pendingFailure = readFailure();
  await jest.advanceTimersByTimeAsync(15_000);
  expect(await pendingFailure).toBe('unreachable');
  adapterState = 'off';
  expect(await readFailure()).toBe('bluetoothOff');
  if (isAndroid) permissionResult = 'never_ask_again';
  else adapterState = 'unauthorized';
  expect(await readFailure()).toBe('denied');
});

test('the alarm vibrates, and plays from its start each time', async () => {
  const vibrate = jest.spyOn(Vibration, 'vibrate').mockImplementation(() => undefined);
  for (let count = 0; count < 2; count++) {
    playAlarm();
    await jest.advanceTimersByTimeAsync(0);
  }
  expect(
    [vibrate, mockPlayer.play, mockPlayer.seekTo].map(({ mock }) => mock.calls.length),
  ).toEqual([2, 2, 1]);
});

if (isAndroid) {
  test('a Bluetooth Classic channel carries binary data, and notices a closed socket', async () => {
    const listener = createListener();
    const channel = await transports[0].openChannel(LINK, listener);
    expect(classicModule.connectToDevice).toHaveBeenCalledWith('AA:BB', {
      connectionType: 'binary',
    });
    const bytes = Uint8Array.from(Array(256).keys());
    DeviceEventEmitter.emit('DEVICE_READ@AA:BB', {
      data: Buffer.from(bytes)
        .toString('base64')
        .replace(/.{1,76}/g, '$&\n'),
    });
    expect([...listener.onData.mock.lastCall[0]]).toEqual([...bytes]);
    await channel.writeBytes(Uint8Array.of(17, 255));
    expect(classicModule.writeToDevice).toHaveBeenCalledWith('AA:BB', 'Ef8=');
    await jest.advanceTimersByTimeAsync(1000);
    expect(listener.onClose).toHaveBeenCalled();
    await channel.closeChannel();
  });
}
