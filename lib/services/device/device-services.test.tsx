import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';
import { setStringAsync } from 'expo-clipboard';
import { selectionAsync } from 'expo-haptics';
import * as SecureStore from 'expo-secure-store';
import { AppState, Linking } from 'react-native';
import BackgroundTimer from 'react-native-background-timer';

import { deviceClipboard } from './clipboard';
import { deviceClock } from './clock';
import { deviceHaptics } from './haptics';
import { deviceLinks } from './links';
import { createDeviceNetwork } from './network';
import { deviceSecureStorage } from './secure-storage';
import { freeSubscriptions } from './subscriptions';
import { deviceTimers } from './timers';

jest.mock('@react-native-community/netinfo', () => ({
  configure: jest.fn(),
  addEventListener: jest.fn(),
}));
jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn() }));
jest.mock('expo-haptics', () => ({ selectionAsync: jest.fn() }));
jest.mock('expo-secure-store', () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 1,
  setItemAsync: jest.fn(),
}));
jest.mock('react-native-background-timer', () => ({
  setTimeout: jest.fn(() => 7),
  clearTimeout: jest.fn(),
}));

beforeEach(() => jest.clearAllMocks());

function emitConnection(isConnected: boolean | null) {
  jest.mocked(NetInfo.addEventListener).mock.lastCall?.[0]({ isConnected } as NetInfoState);
}

test('the network notifies once for each change of connectivity', () => {
  const listener = jest.fn();
  createDeviceNetwork().subscribe(listener);

  [true, false, false, true].forEach(emitConnection);

  expect(listener.mock.calls).toEqual([[false], [true]]);
});

test('unknown connectivity counts as online', () => {
  const network = createDeviceNetwork();

  emitConnection(null);

  expect(network.isOnline()).toBe(true);
});

test('the clock notifies when the app returns to the foreground', () => {
  const addEventListener = jest.spyOn(AppState, 'addEventListener');
  const listener = jest.fn();
  deviceClock.subscribe(listener);

  addEventListener.mock.lastCall?.[1]('background');
  addEventListener.mock.lastCall?.[1]('active');

  expect(listener).toHaveBeenCalledTimes(1);
});

test.each([
  [-5, 0],
  [10.2, 11],
])('a timer delay of %d ms reaches the native module as %d ms', (delayMs, expectedDelayMs) => {
  deviceTimers.schedule(jest.fn(), delayMs);

  expect(BackgroundTimer.setTimeout).toHaveBeenCalledWith(expect.any(Function), expectedDelayMs);
});

test('cancelling a timer clears the native one', () => {
  deviceTimers.schedule(jest.fn(), 100)();

  expect(BackgroundTimer.clearTimeout).toHaveBeenCalledWith(7);
});

test('secrets are stored so that a locked phone can read them', async () => {
  await deviceSecureStorage.setItem('key', 'value');

  expect(SecureStore.setItemAsync).toHaveBeenCalledWith('key', 'value', {
    keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  });
});

test('a haptic effect that the phone rejects does not throw', () => {
  jest.mocked(selectionAsync).mockRejectedValue(new Error('No vibration motor.'));

  expect(() => deviceHaptics.play('selection')).not.toThrow();
});

test('copied text reaches the clipboard', async () => {
  await deviceClipboard.copyText('058213');

  expect(setStringAsync).toHaveBeenCalledWith('058213');
});

test('a web link opens in the browser, with its scheme in lower case', async () => {
  await deviceLinks.openUrl('HTTPS://example.com/Page');

  expect(Linking.openURL).toHaveBeenCalledWith('https://example.com/Page');
});

test('a phone link opens through the system', async () => {
  await deviceLinks.openUrl('tel:+15550100');

  expect(Linking.openURL).toHaveBeenCalledWith('tel:+15550100');
});

test('a link with any other scheme is rejected', async () => {
  await expect(deviceLinks.openUrl('file:///notes.txt')).rejects.toThrow('scheme');
});

test('the production subscription service sells nothing', async () => {
  await expect(freeSubscriptions.purchase('plus')).rejects.toThrow('not on sale');
});
