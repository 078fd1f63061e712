import AsyncStorage from '@react-native-async-storage/async-storage';
import { configure } from '@testing-library/react-native';
import Constants from 'expo-constants';
import { AppState, Linking, Share } from 'react-native';
import { device, listen, resetDevice } from './device';
import { installNetwork } from './network';

jest.mock('zustand', () => require('./stores').recordingZustand());

jest.mock('expo-constants', () => {
  const actual = jest.requireActual('expo-constants');
  return { ...actual, __esModule: true, default: { ...actual.default, expoConfig: { scheme: 'localgigs' } } };
});

// A write that is held back for a second would land in the next test's storage.
jest.mock('@tanstack/query-async-storage-persister', () => {
  const { createAsyncStoragePersister } = jest.requireActual('@tanstack/query-async-storage-persister');
  return {
    createAsyncStoragePersister: (options) => createAsyncStoragePersister({ ...options, throttleTime: 0 }),
  };
});

// Nothing is laid out here, and FlashList draws only what it measures to be in view.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const box = (height) => () => ({ x: 0, y: 0, width: 390, height });
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: box(844),
    measureFirstChildLayout: box(844),
    measureItemLayout: box(120),
  };
});

installNetwork();
configure({ asyncUtilTimeout: 20_000 });

// A real server answers in its own time, so updates outside act() are the rule here.
const printError = console.error;
console.error = (message, ...details) => {
  if (!/not wrapped in act|not configured to support act/.test(message)) printError(message, ...details);
};

AppState.addEventListener.mockImplementation((event, listener) => listen(`appState ${event}`, listener));
Linking.openURL.mockImplementation(async (url) => void device.openedUrls.push(url));
jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });

beforeEach(async () => {
  jest.clearAllMocks();
  resetDevice();
  Constants.expoConfig.extra = { hasMapsKey: { ios: true, android: true } };
  AppState.currentState = 'active';
  await AsyncStorage.clear();
});
