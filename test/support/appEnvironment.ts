import AsyncStorage from '@react-native-async-storage/async-storage';
import { format } from 'node:util';
import { Dimensions } from 'react-native';

// The real provider renders nothing until the native side reports the insets.
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

export const PORTRAIT_SIZE = { width: 390, height: 844 };
export const LANDSCAPE_SIZE = { width: 844, height: 390 };

/** A Friday that is later than every timestamp of the fixtures. */
const SYSTEM_TIME = new Date(2025, 5, 13, 20, 0);

/** react-native-draggable-flatlist 4.0.3 causes it whenever the keys of its items change. */
const LIBRARY_WARNING = /^InteractionManager has been deprecated/;

const consoleMessages: string[] = [];

export function setWindowSize(size): void {
  const metrics = { ...size, scale: 2, fontScale: 1 };
  Dimensions.set({ window: metrics, screen: metrics });
}

/** Removes and returns the logged errors and warnings. Any that remain fail the test. */
export function takeConsoleMessages(): string[] {
  return consoleMessages.splice(0);
}

beforeEach(async () => {
  jest.useFakeTimers({ now: SYSTEM_TIME });
  jest.clearAllMocks();
  for (const method of ['error', 'warn'] as const) {
    jest.spyOn(console, method).mockImplementation((...args) => {
      const message = format(...args);
      if (!LIBRARY_WARNING.test(message)) consoleMessages.push(message);
    });
  }
  setWindowSize(PORTRAIT_SIZE);
  await AsyncStorage.clear();
});

afterEach(() => {
  expect(takeConsoleMessages()).toEqual([]);
});
