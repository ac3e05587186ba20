import { beforeAll, beforeEach, expect, jest, test } from '@jest/globals';

const DSN = 'https://key@sentry.invalid/1';
const USER_ID = '0b0e6f0c-8f1a-4c57-9d3e-2f6a1b7c9e40';

const BALANCE = '12846.32';
const ADDRESS = '0x5aAeb6053F3E94C9b9A09f33669435E7Ef1BeAed';
const TOKEN = 'kQzXwVuTsRqPoNmLkJiHgFeDcBa-kQzXwVuTsRqPoNm';
const SENSITIVE_VALUES = [BALANCE, ADDRESS, TOKEN];
const SENSITIVE_TEXT = `Cannot send ${BALANCE} to ${ADDRESS} with ${TOKEN}`;

/** The native SDK is the only transport on a phone, so with this mock nothing is sent. */
function createNativeSdk() {
  const methodNames = [
    'addBreadcrumb',
    'captureEnvelope',
    'disableNativeFramesTracking',
    'setContext',
    'setExtra',
    'setTag',
    'setUser',
  ];
  return {
    ...Object.fromEntries(methodNames.map((name) => [name, jest.fn()])),
    initNativeSdk: jest.fn(async () => true),
    fetchModules: async () => null,
    fetchNativeRelease: async () => ({ id: 'app.onefold.wallet', version: '1.0.0', build: '1' }),
    fetchNativeSdkInfo: async () => null,
    // The SDK merges native breadcrumbs into an event even if `maxBreadcrumbs` is 0.
    fetchNativeDeviceContexts: async () => ({
      breadcrumbs: [{ category: 'http', message: SENSITIVE_TEXT }],
    }),
  };
}

function flushPromises() {
  return jest.advanceTimersByTimeAsync(0);
}

/** Starts crash reports for a signed-in user, with fresh copies of the app's and Sentry's modules. */
async function launchApp(dsn) {
  jest.resetModules();
  process.env.EXPO_PUBLIC_SENTRY_DSN = dsn;
  const nativeSdk = createNativeSdk();
  require('react-native').NativeModules.RNSentry = nativeSdk;

  const { useSessionStore } = require('@/state/session-store');
  const {
    startCrashReports,
    reportCaughtError,
  } = require('@/features/crash-reports/crash-reports');
  useSessionStore.setState({ session: { token: TOKEN, userId: USER_ID, timeZone: 'UTC' } });
  startCrashReports();
  await flushPromises();
  return { nativeSdk, reportCaughtError, useSessionStore };
}

/** Returns the one outgoing envelope as text, and the event in it. */
async function readEnvelope(nativeSdk) {
  await flushPromises();
  expect(nativeSdk.captureEnvelope).toHaveBeenCalledTimes(1);
  const text = atob(nativeSdk.captureEnvelope.mock.lastCall[0]);
  const [, , eventJson] = text.split('\n');
  return { text, event: JSON.parse(eventJson) };
}

beforeAll(() => {
  jest.useFakeTimers();
  // A release build on Hermes. In a development build, the SDK would contact Metro.
  globalThis.__DEV__ = false;
  globalThis.HermesInternal = { hasPromise: () => true, enablePromiseRejectionTracker: jest.fn() };
  globalThis.fetch = jest.fn();
  globalThis.XMLHttpRequest = jest.fn();
});

beforeEach(() => globalThis.ErrorUtils.setGlobalHandler(jest.fn()));

const ERROR_SOURCES = {
  'a crash': (error) => globalThis.ErrorUtils.reportFatalError(error),
  'an unhandled rejection': (error) => {
    const [{ onUnhandled }] = globalThis.HermesInternal.enablePromiseRejectionTracker.mock.lastCall;
    onUnhandled(1, error);
  },
  'a render error': (error, { reportCaughtError }) => reportCaughtError(error),
};

test.each(Object.entries(ERROR_SOURCES))(
  'the report of %s holds the user id, and no balance, address or token',
  async (_source, raiseError) => {
    const app = await launchApp(DSN);
    const { addBreadcrumb, setExtra } = require('@sentry/react-native');
    addBreadcrumb({ message: SENSITIVE_TEXT });
    setExtra('state', SENSITIVE_TEXT);
    raiseError(new RangeError(SENSITIVE_TEXT, { cause: new Error(SENSITIVE_TEXT) }), app);

    const { text, event } = await readEnvelope(app.nativeSdk);
    expect(event.user).toEqual({ id: USER_ID });
    expect(event.exception.values.map(({ type }) => type)).toContain('RangeError');
    expect(event.breadcrumbs).toBeUndefined();
    expect(SENSITIVE_VALUES.filter((value) => text.includes(value))).toEqual([]);
  },
);

test('the native SDK, which reports native crashes itself, gets the user id and no breadcrumb', async () => {
  const { nativeSdk } = await launchApp(DSN);
  require('@sentry/react-native').addBreadcrumb({ message: SENSITIVE_TEXT });

  expect(nativeSdk.initNativeSdk.mock.calls).toMatchObject([
    [{ maxBreadcrumbs: 0, sendDefaultPii: false }],
  ]);
  expect(nativeSdk.setUser).toHaveBeenLastCalledWith({ id: USER_ID }, {});
  expect(nativeSdk.addBreadcrumb).not.toHaveBeenCalled();
});

test('a report after signing out holds no user id', async () => {
  const { nativeSdk, reportCaughtError, useSessionStore } = await launchApp(DSN);
  useSessionStore.setState({ session: null });
  reportCaughtError(new Error('Render failed'));
  expect((await readEnvelope(nativeSdk)).text).not.toContain(USER_ID);
});

test('without a DSN, Sentry neither starts nor reports', async () => {
  const { nativeSdk, reportCaughtError } = await launchApp('');
  reportCaughtError(new Error('Render failed'));
  await flushPromises();
  expect(nativeSdk.initNativeSdk).not.toHaveBeenCalled();
  expect(nativeSdk.captureEnvelope).not.toHaveBeenCalled();
});
