// Replaces the native code that jest-expo has no working mock for. Import it before the adapters.

jest.mock('@react-native-community/datetimepicker', () => ({
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));
jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('expo-apple-authentication', () => ({
  ...jest.requireActual('expo-apple-authentication'),
  isAvailableAsync: async () => process.env.EXPO_OS === 'ios',
}));
jest.mock('expo-notifications', () => ({
  AndroidAudioUsage: {},
  AndroidImportance: {},
  addNotificationReceivedListener: () => ({ remove: jest.fn() }),
  addNotificationResponseReceivedListener: () => ({ remove: jest.fn() }),
  deleteNotificationChannelAsync: jest.fn(),
  getAllScheduledNotificationsAsync: async () => [],
  getLastNotificationResponse: () => null,
  getPermissionsAsync: async () => ({ status: 'undetermined', canAskAgain: true }),
  getPresentedNotificationsAsync: async () => [],
  setNotificationCategoryAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));
jest.mock('expo-speech-recognition', () => ({
  ExpoSpeechRecognitionModule: {
    isRecognitionAvailable: () => true,
    getPermissionsAsync: async () => ({ status: 'undetermined' }),
  },
}));
jest.mock('../modules/exact-alarms');
jest.mock('../modules/launch-link');
jest.mock('../modules/recents-preview');
jest.mock('../modules/store-billing', () => ({
  storeBillingModule: {
    addListener: () => ({ remove: jest.fn() }),
    getActivePurchases: async () => [],
    getUnfinishedPurchases: async () => [],
  },
}));
