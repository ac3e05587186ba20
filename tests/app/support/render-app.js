import { afterEach, beforeEach, expect, jest } from '@jest/globals';
import { renderRouter } from 'expo-router/testing-library';

import { deviceAuthenticator } from '@/api/device-authenticator';
import { AppPartsProvider } from '@/state/app-parts';
import { usePreferencesStore } from '@/state/preferences-store';
import { endSession, startSession } from '@/state/session-lifecycle';
import { createFakeServer } from '@dev/fake-server/fake-server';
import { PROFILE, SESSION } from '@dev/fake-server/fixed-account';
import { FIXED_TIME } from '@dev/fake-server/fixed-market';
import { createSoftwarePasskey } from '@dev/passkeys/software-passkey';

import { nativeModules } from './native-modules';
import { advanceTime } from './user-actions';

// react-native-toast-notifications causes this warning.
const IGNORED_WARNING = 'SafeAreaView has been deprecated';

const passkey = createSoftwarePasskey({ origin: `https://${PROFILE.passkeys.rpId}` });
const consoleSpies = ['error', 'warn'].map((level) =>
  jest.spyOn(console, level).mockImplementation(),
);

beforeEach(() => {
  jest.useFakeTimers({ now: new Date(FIXED_TIME) });
  nativeModules.ReactNativePasskeys.create.mockImplementation(passkey.createCredential);
  nativeModules.ReactNativePasskeys.get.mockImplementation(passkey.getAssertion);
});

// Resets the app's stores, and fails the test if anything logged an error or a warning.
afterEach(async () => {
  endSession();
  usePreferencesStore.setState(usePreferencesStore.getInitialState());
  await jest.runOnlyPendingTimersAsync();
  const messages = consoleSpies.flatMap((spy) => spy.mock.calls.map((call) => call.join(' ')));
  jest.clearAllMocks();
  expect(messages.filter((message) => !message.startsWith(IGNORED_WARNING))).toEqual([]);
});

/** Opens the whole app at `path`, and returns the fake server that it talks to. */
export async function renderApp(path, { isSignedIn = true, ...accountState } = {}) {
  const server = createFakeServer(accountState);
  if (isSignedIn) startSession({ ...SESSION, user: await server.sendRequest('GET /me', {}) });
  // `renderRouter` installs new fake timers, which would drop the stores' pending writes.
  await jest.runOnlyPendingTimersAsync();
  jest.setSystemTime(new Date(FIXED_TIME));

  renderRouter('src/app', {
    initialUrl: path,
    wrapper: ({ children }) => (
      <AppPartsProvider backend={server} authenticator={deviceAuthenticator}>
        {children}
      </AppPartsProvider>
    ),
  });
  await advanceTime();
  return server;
}
