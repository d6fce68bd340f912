/** Returns `AppServices` whose functions are mocks, and the device state that they control. */
export function createFakeServices(repository) {
  const device = { keepAwakeCount: 0, backButtonListeners: new Set<() => void>() };
  const services = {
    openRepository: jest.fn(async () => repository),
    setSystemColorScheme: jest.fn(),
    playHapticTick: jest.fn(),
    keepScreenAwake: () => {
      device.keepAwakeCount++;
      return () => void device.keepAwakeCount--;
    },
    interceptBackButton: (listener) => {
      device.backButtonListeners.add(listener);
      return () => void device.backButtonListeners.delete(listener);
    },
    shareText: jest.fn().mockResolvedValue(undefined),
    shareJsonFile: jest.fn().mockResolvedValue(undefined),
    pickFile: jest.fn().mockResolvedValue(null),
  };
  return { services, device };
}
