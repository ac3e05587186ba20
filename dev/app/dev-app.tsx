import { ExpoRoot } from 'expo-router';
import type { ReactNode } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { AppPartsProvider, createServerBackend } from '@/state/app-parts';

import { chooserAuthenticator } from './chooser-authenticator';
import { PasskeyChooser } from './passkey-chooser';

const backend = createServerBackend('http://localhost:3000');
const routeContext = require.context('../../src/app');

/** The app's own routes, with the local server and the passkey chooser handed in. */
export function DevApp(): ReactNode {
  return (
    <SafeAreaProvider>
      <AppPartsProvider backend={backend} authenticator={chooserAuthenticator}>
        <ExpoRoot context={routeContext} />
      </AppPartsProvider>
      <PasskeyChooser />
    </SafeAreaProvider>
  );
}
