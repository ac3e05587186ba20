// Fast Refresh on the web needs this import first.
import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';

import { DevApp } from './dev-app';

registerRootComponent(DevApp);
