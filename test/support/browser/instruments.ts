/** Runs in the page. One instrument stands behind both Web Serial and Web Bluetooth. */
function installInstrument() {
  const encodeText = (text) => Uint8Array.from(text, (character) => character.charCodeAt(0));
  let link = null;
  const instrument = {
    isPresent: true,
    output: '',
    replies: {},
    portOptions: null,
    vibrationCount: 0,
    soundCount: 0,
    setPresent(isPresent) {
      instrument.isPresent = isPresent;
      if (!isPresent) link?.dropLink();
    },
  };
  function emitText(text) {
    for (let index = 0; index < text.length; index += 20)
      link?.emitBytes(encodeText(text.slice(index, index + 20)));
  }
  let command = '';
  function receiveBytes(bytes) {
    command += String.fromCharCode(...bytes);
    const key = Object.keys(instrument.replies).find((text) => command.includes(text));
    if (key === undefined) return;
    command = '';
    emitText(instrument.replies[key]);
  }
  function requirePresence() {
    if (!instrument.isPresent) throw new DOMException('No device', 'NetworkError');
  }
  setInterval(() => emitText(instrument.output), 100);

  const port = {
    readable: null,
    writable: null,
    getInfo: () => ({ usbVendorId: 0x1546, usbProductId: 0x01a9 }),
    async open(options) {
      requirePresence();
      if (port.writable) throw new DOMException('Already open', 'InvalidStateError');
      instrument.portOptions = options;
      port.writable = new WritableStream({ write: receiveBytes });
      port.readable = new ReadableStream({
        start(controller) {
          link = {
            emitBytes: (bytes) => controller.enqueue(bytes),
            dropLink() {
              link = port.readable = null;
              controller.error(new DOMException('The device has been lost', 'NetworkError'));
            },
          };
        },
        cancel: () => void (link = null),
      });
    },
    async close() {
      if (port.readable?.locked || port.writable.locked) throw new TypeError('A stream is locked');
      link = port.readable = port.writable = null;
    },
  };
  const serial = {
    requestPort: async () => port,
    getPorts: async () => (instrument.isPresent ? [port] : []),
  };

  const characteristic = Object.assign(new EventTarget(), {
    properties: { write: true },
    writeValueWithResponse: async (bytes) => receiveBytes(bytes),
    async startNotifications() {
      link = {
        emitBytes(bytes) {
          characteristic.value = new DataView(bytes.buffer);
          characteristic.dispatchEvent(new Event('characteristicvaluechanged'));
        },
        dropLink() {
          link = null;
          device.dispatchEvent(new Event('gattserverdisconnected'));
        },
      };
    },
  });
  const service = {
    uuid: '6e400001-b5a3-f393-e0a9-e50e24dcca9e',
    getCharacteristic: async () => characteristic,
  };
  const device = Object.assign(new EventTarget(), { id: crypto.randomUUID(), name: 'Facet Rover' });
  device.gatt = {
    device,
    connect: async () => requirePresence(),
    disconnect: () => void (link = null),
    getPrimaryServices: async () => [service],
    getPrimaryService: async () => service,
  };

  Object.defineProperties(navigator, {
    serial: { value: serial },
    bluetooth: { value: { requestDevice: async () => device } },
    vibrate: { value: () => ++instrument.vibrationCount },
  });
  AudioBufferSourceNode.prototype.start = () => void instrument.soundCount++;
  window.instrument = instrument;
}

/** Call before the page loads. */
export function addInstrument(page) {
  return page.addInitScript(installInstrument);
}

/** `output` is sent at 10 Hz. `replies` maps a part of a command to its reply. */
export function configureInstrument(page, changes) {
  return page.evaluate((values) => void Object.assign(window.instrument, values), changes);
}

export function setInstrumentPresent(page, isPresent) {
  return page.evaluate((value) => window.instrument.setPresent(value), isPresent);
}

export function readInstrument(page) {
  return page.evaluate(() => JSON.parse(JSON.stringify(window.instrument)));
}
