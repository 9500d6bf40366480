import AsyncStorage from '@react-native-async-storage/async-storage';
import { format } from 'node:util';
import { resetStores } from '../stores';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('expo-crypto', () => ({
  randomUUID: jest.requireActual<typeof import('node:crypto')>('node:crypto').randomUUID,
}));
jest.mock('zustand/vanilla', () => ({
  createStore: jest.requireActual<typeof import('../stores')>('../stores').createTrackedStore,
}));

// Warnings from inside libraries, with nothing for the app to change.
const LIBRARY_WARNINGS = [
  // NativeWind registers every core component.
  /^(ImageBackground|SafeAreaView) (is|has been) deprecated/,
  // The bottom sheet passes dependency arrays to Reanimated's hooks.
  /^\[Reanimated\] Dependencies should only be used on the web/,
  // The bottom sheet asks for a native view's handle, which a test renderer does not have.
  /^Couldn't find the scrollable node handle id/,
  // The sortable list attaches its scroll ref to a native view too.
  /animatedRef is not initialized in useScrollOffset/,
];

// A test that expects a message replaces the method with `jest.spyOn(console, ...)`.
const consoleMessages: string[] = [];
for (const level of ['error', 'warn'] as const) {
  console[level] = (...values: unknown[]) => {
    const message = format(...values);
    if (LIBRARY_WARNINGS.some((pattern) => pattern.test(message))) return;
    consoleMessages.push(new Error(`console.${level}: ${message}`).stack ?? message);
  };
}

beforeEach(async () => {
  resetStores();
  // Resetting a persisted store queues a write, which must finish before the storage is cleared.
  await new Promise((resolve) => process.nextTick(resolve));
  await AsyncStorage.clear();
});

afterEach(() => {
  const messages = consoleMessages.splice(0);
  if (messages.length > 0) {
    throw new Error(`The test logged ${messages.length} message(s). First: ${messages[0]}`);
  }
});
