const modulesCore = jest.requireMock('expo-modules-core');
const requirePresetMock = modulesCore.requireNativeModule;
const nativeModules = new Map();

modulesCore.requireNativeModule = (name) => nativeModules.get(name) ?? requirePresetMock(name);

/**
 * Registers an Expo native module for libraries that are imported afterwards. The module emits
 * events, and gets new members from `createMembers` before each test.
 */
export function installNativeModule(name, createMembers) {
  const nativeModule = new modulesCore.NativeModule();
  nativeModules.set(name, nativeModule);
  beforeEach(() => void Object.assign(nativeModule, createMembers()));
  return nativeModule;
}
