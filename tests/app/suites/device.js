import { describe, expect, test } from '@jest/globals';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { File } from 'expo-file-system';
import { act, fireEvent, screen } from 'expo-router/testing-library';
import { AppState, DeviceEventEmitter, Linking, Modal, Platform } from 'react-native';

import { endSession } from '@/state/session-lifecycle';
import { getSessionToken, useSessionStore } from '@/state/session-store';
import { PROFILE, SESSION } from '@dev/fake-server/fixed-account';
import { PURCHASE } from '@dev/fake-server/fixed-activity';

import { BLOCKED, keychain, nativeModules, screenProtections } from '../support/native-modules';
import { renderApp } from '../support/render-app';
import {
  advanceTime,
  deliverEvent,
  enterPersonalDetails,
  fillField,
  pressButton,
  pressControl,
} from '../support/user-actions';

function setAppState(appState) {
  AppState.currentState = appState;
  const { calls, results } = AppState.addEventListener.mock;
  const activeCalls = calls.filter(
    (_, index) => results[index].value.remove.mock.calls.length === 0,
  );
  return deliverEvent(() => activeCalls.forEach(([, listener]) => listener(appState)));
}

describe('App switcher', () => {
  test('it shows no content', async () => {
    await renderApp('/');
    expect([...screenProtections]).toEqual([
      Platform.select({ ios: 'appSwitcherBlur', android: 'secureWindow' }),
    ]);
  });

  test('card details are hidden once the app is in the background', async () => {
    await renderApp('/card');
    await pressButton('Show details');
    expect(screen.getByText('4000 1234 5678 9010')).toBeOnTheScreen();
    await setAppState('background');
    await setAppState('active');
    expect(screen.queryByText('4000 1234 5678 9010')).toBeNull();
  });
});

describe('Secure store', () => {
  const SESSION_KEY = 'onefold.session';

  async function readAsyncStorage() {
    return JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()));
  }

  test('the token is in the keychain of this device only, and not beside the cached balances', async () => {
    await renderApp('/savings');
    await advanceTime(1000);
    expect(keychain.get(SESSION_KEY)).toEqual({
      value: expect.stringContaining(SESSION.token),
      options: { keychainAccessible: nativeModules.ExpoSecureStore.WHEN_UNLOCKED_THIS_DEVICE_ONLY },
    });
    expect(await readAsyncStorage()).toContain('300.00');
    expect(await readAsyncStorage()).not.toContain(SESSION.token);
  });

  test('a stored session is restored synchronously', () => {
    const session = { token: 'stored-token', userId: PROFILE.id, timeZone: 'UTC' };
    keychain.set(SESSION_KEY, { value: JSON.stringify({ state: { session }, version: 0 }) });
    void useSessionStore.persist.rehydrate();
    expect(getSessionToken()).toBe('stored-token');
  });

  test('Sign out deletes the token and the cached balances', async () => {
    await renderApp('/settings');
    await pressButton('Sign out');
    expect(await readAsyncStorage()).toContain('1500.00');
    await pressButton('Sign out');
    expect(keychain.get(SESSION_KEY).value).not.toContain(SESSION.token);
    expect(await readAsyncStorage()).not.toContain('1500.00');
  });
});

describe('Passkeys', () => {
  const { ReactNativePasskeys } = nativeModules;
  const cancelError = new Error(
    Platform.select({ ios: 'User cancelled the passkey interaction', android: 'UserCancelled' }),
  );

  test('a cancelled prompt shows "Passkey required", and sends nothing', async () => {
    ReactNativePasskeys.get.mockRejectedValueOnce(cancelError);
    const server = await renderApp('/card');
    await pressButton('Show details');
    expect(screen.getByText('Passkey required')).toBeOnTheScreen();
    expect(server.listRequests('POST /card/details')).toEqual([]);
  });

  test('a device without passkey support cannot create an account', async () => {
    ReactNativePasskeys.isSupported.mockReturnValueOnce(false);
    const server = await renderApp('/', { isSignedIn: false });
    await pressButton('Create account');
    expect(screen.getByText('Passkey required')).toBeOnTheScreen();
    expect(server.listRequests('POST /auth/register/verify')).toEqual([]);
  });
});

describe('Camera', () => {
  test('leaving Verify Identity deletes the photo', async () => {
    await renderApp('/verify', { kycStatus: 'none' });
    await enterPersonalDetails();
    await pressButton('Take photo');
    const photo = new File(screen.getByLabelText('Photo of your ID').props.source.uri);
    expect(photo.exists).toBe(true);
    await pressButton('Later');
    await pressButton('Discard and leave');
    expect(photo.exists).toBe(false);
  });

  test('a permission granted in the system settings starts the camera', async () => {
    nativeModules.ExpoCamera.requestCameraPermissionsAsync.mockResolvedValueOnce(BLOCKED);
    await renderApp('/verify', { kycStatus: 'none' });
    await enterPersonalDetails();
    await pressButton('Open settings');
    expect(Linking.openSettings).toHaveBeenCalledTimes(1);
    await setAppState('active');
    expect(screen.getByRole('button', { name: 'Take photo' })).toBeEnabled();
  });
});

describe('Notifications', () => {
  async function enableNotifications() {
    const server = await renderApp('/settings');
    await pressControl('switch', 'Notifications');
    return server;
  }

  test('a purchase is shown once, on Android in the channel that the app created', async () => {
    const server = await enableNotifications();
    const message = { type: 'activity', activity: PURCHASE };
    await deliverEvent(() => [message, message].forEach(server.publishMessage));

    const [channelId] =
      nativeModules.ExpoNotificationChannelManager.setNotificationChannelAsync.mock.lastCall ?? [];
    expect(nativeModules.ExpoNotificationScheduler.scheduleNotificationAsync.mock.calls).toEqual([
      [
        PURCHASE.id,
        { title: 'Card purchase · $50.00', body: 'Fake Grocer' },
        Platform.select({ ios: null, android: { type: 'channel', channelId } }),
      ],
    ]);
  });

  test('a tap opens the item', async () => {
    await enableNotifications();
    const notification = { request: { identifier: PURCHASE.id, content: {} } };
    await deliverEvent(() =>
      DeviceEventEmitter.emit('onDidReceiveNotificationResponse', { notification }),
    );
    expect(screen).toHavePathname(`/activity/${PURCHASE.id}`);
  });

  test('a blocked permission leaves the switch off, and says why', async () => {
    const { requestPermissionsAsync } = nativeModules.ExpoNotificationPermissionsModule;
    requestPermissionsAsync.mockResolvedValueOnce(BLOCKED);
    await enableNotifications();
    expect(screen.getByRole('switch', { name: 'Notifications' })).not.toBeChecked();
    expect(screen.getByText(/turned off in your phone’s settings/)).toBeOnTheScreen();
  });
});

describe('Other apps', () => {
  test('Export shares a CSV file of the breakdown', async () => {
    await renderApp('/changes');
    await pressButton('Export as CSV');
    const [uri, { mimeType }] = nativeModules.ExpoSharing.shareAsync.mock.lastCall;
    expect([new File(uri).name, mimeType]).toEqual(['onefold-30d-2026-06-10.csv', 'text/csv']);
    expect(await new File(uri).text()).toContain('What changed,Added,,1500.00');
  });

  test('the end of a session deletes the exported file', async () => {
    await renderApp('/changes');
    await pressButton('Export as CSV');
    const [uri] = nativeModules.ExpoSharing.shareAsync.mock.lastCall;
    await act(async () => endSession());
    expect(new File(uri).exists).toBe(false);
  });

  test('Connect wallet opens a payment link, and says so if no app takes it', async () => {
    Linking.openURL.mockRejectedValueOnce(new Error('Unable to open URL'));
    await renderApp('/top-up');
    await pressButton('Connect wallet');
    expect(Linking.openURL).toHaveBeenCalledWith(expect.stringContaining(PROFILE.wallet.address));
    expect(screen.getByText(/^No wallet app opened/)).toBeOnTheScreen();
  });
});

test('a screen reader steps through the balance chart, with a haptic tick', async () => {
  await renderApp('/');
  const slider = screen.getByRole('adjustable', { name: 'Balance history' });
  fireEvent(slider, 'accessibilityAction', { nativeEvent: { actionName: 'decrement' } });
  await advanceTime();

  expect(slider).toHaveAccessibilityValue({ text: 'End of Tue, Jun 9, $1,530.00' });
  expect(screen.getByTestId('total-value')).toHaveTextContent('$1,530.00');
  const { selectionAsync, performHapticsAsync } = nativeModules.ExpoHaptics;
  expect(
    Platform.select({ ios: selectionAsync, android: performHapticsAsync }),
  ).toHaveBeenCalledTimes(1);
});

test('Discard closes a sheet, on iOS only after the dialog above it has been dismissed', async () => {
  await renderApp('/card');
  await pressButton('Edit limits');
  await fillField('Daily limit', '250');
  await pressButton('Close');
  await pressButton('Discard');
  if (Platform.OS === 'ios') {
    const [, dialog] = screen.UNSAFE_getAllByType(Modal);
    expect(dialog.props.visible).toBe(false);
    await deliverEvent(dialog.props.onDismiss);
  }
  expect(screen.UNSAFE_queryAllByType(Modal)).toEqual([]);
});

test('an account time zone that the device lacks does not crash the app', async () => {
  await renderApp('/', { timeZone: 'Europe/Unlisted' });
  expect(screen.getByRole('img', { name: /^Chart of your balance/ })).toBeOnTheScreen();
  expect(screen.getByText('Fake Grocer')).toBeOnTheScreen();
});
