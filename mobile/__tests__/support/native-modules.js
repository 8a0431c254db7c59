// Stand-ins for native code, which Jest cannot run. Most are the libraries' own.

// MMKV keeps its values in memory under Jest, but still imports its native bridge.
jest.mock('react-native-nitro-modules', () => ({ NitroModules: {} }));
jest.mock('react-native-keyboard-controller', () => ({
  ...require('react-native-keyboard-controller/jest'),
  // The library's stand-in is a plain view, which a test could not tell from any other.
  KeyboardAvoidingView: 'KeyboardAvoidingView',
}));
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('@gorhom/bottom-sheet', () => ({
  __esModule: true,
  ...require('@gorhom/bottom-sheet/mock'),
}));

// Only NetInfo's native half is replaced, so that its own handling of events runs.
Object.assign(require('react-native').NativeModules.RNCNetInfo, {
  configure() {},
  addListener() {},
  removeListeners() {},
  getCurrentState: async () => ({ type: 'wifi', isConnected: true, details: {} }),
});

jest.mock('expo-crypto', () => ({
  ...jest.requireActual('expo-crypto'),
  getRandomValues: (bytes) => require('node:crypto').getRandomValues(bytes),
}));

jest.mock('expo-secure-store', () => {
  const values = new Map();
  const getItem = (key) => values.get(key) ?? null;
  const setItem = (key, value) => void values.set(key, value);
  return {
    __esModule: true,
    AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'this device only',
    getItem,
    setItem,
    getItemAsync: async (key) => getItem(key),
    setItemAsync: async (key, value) => setItem(key, value),
    deleteItemAsync: async (key) => void values.delete(key),
  };
});

jest.mock('expo-notifications', () => {
  const granted = async () => ({ status: 'granted', granted: true, canAskAgain: true });
  return {
    AndroidImportance: { HIGH: 6 },
    getPermissionsAsync: jest.fn(granted),
    requestPermissionsAsync: jest.fn(granted),
    setNotificationChannelAsync: jest.fn(async () => null),
    setNotificationHandler: jest.fn(),
    scheduleNotificationAsync: jest.fn(async ({ identifier }) => identifier),
    dismissAllNotificationsAsync: jest.fn(async () => {}),
    addNotificationResponseReceivedListener: jest.fn(() => ({ remove: () => {} })),
    getLastNotificationResponse: jest.fn(() => null),
    clearLastNotificationResponse: jest.fn(),
  };
});

// The router's test library swaps Reanimated for this mock, under which nothing would move.
jest.mock('react-native-reanimated/mock', () => jest.requireActual('react-native-reanimated'));

// Importing Moti touches React Native's deprecated SafeAreaView, which this app does not use.
const { warn } = console;
console.warn = (...args) => /^SafeAreaView has been deprecated/.test(args[0]) || warn(...args);

// jest-expo's list of native functions lacks this Android one.
jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  performAndroidHapticsAsync: async () => {},
}));
