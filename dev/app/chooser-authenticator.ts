import AsyncStorage from '@react-native-async-storage/async-storage';
import { getRandomValues } from 'expo-crypto';
import type { Hex } from 'viem';
import { bytesToHex } from 'viem/utils';

import { deviceAuthenticator } from '@/api/device-authenticator';
import type { PasskeyAuthenticator } from '@common/passkey-authenticator';
import { DEMO_PRIVATE_KEY } from '@dev/passkeys/demo-key';
import { createSoftwarePasskey, type SoftwarePasskey } from '@dev/passkeys/software-passkey';

import { choosePasskey, type PasskeyChoice } from './passkey-chooser';

const APP_ORIGIN = 'http://localhost:8081';
const STORAGE_KEY = 'onefold.dev.passkeys';

const DEVICE_CHOICE: PasskeyChoice = {
  title: 'This device',
  subtitle: 'A real passkey, through the system’s prompt',
  icon: 'lock',
  authenticator: deviceAuthenticator,
};

async function readPrivateKeys(): Promise<Hex[]> {
  return JSON.parse((await AsyncStorage.getItem(STORAGE_KEY)) ?? '[]') as Hex[];
}

function createSoftwareChoice(
  title: string,
  subtitle: string,
  privateKey: Hex,
): PasskeyChoice & { authenticator: SoftwarePasskey } {
  const authenticator = createSoftwarePasskey({ origin: APP_ORIGIN, privateKey });
  return { title, subtitle, icon: 'passkey', authenticator };
}

/** Asks which passkey to use in place of the platform's prompt, so that the app needs no authenticator. */
export const chooserAuthenticator: PasskeyAuthenticator = {
  async createCredential(options) {
    const privateKey = bytesToHex(getRandomValues(new Uint8Array(32)));
    const newChoice = createSoftwareChoice(
      'New software passkey',
      'Needs no fingerprint or PIN',
      privateKey,
    );
    const choice = await choosePasskey([newChoice, DEVICE_CHOICE]);
    if (choice === newChoice) {
      await AsyncStorage.setItem(
        STORAGE_KEY,
        JSON.stringify([...(await readPrivateKeys()), privateKey]),
      );
    }
    return choice.authenticator.createCredential(options);
  },

  async getAssertion(options) {
    const allowedIds = options.allowCredentials.map(({ id }) => id);
    const softwareChoices = [
      createSoftwareChoice('Demo account', 'Four months of activity to explore', DEMO_PRIVATE_KEY),
      ...(await readPrivateKeys()).map((privateKey, index) =>
        createSoftwareChoice(
          `Software passkey ${index + 1}`,
          'Created earlier on this device',
          privateKey,
        ),
      ),
    ].filter(
      ({ authenticator }) =>
        allowedIds.length === 0 || allowedIds.includes(authenticator.credentialId),
    );
    const choice = await choosePasskey([...softwareChoices, DEVICE_CHOICE]);
    return choice.authenticator.getAssertion(options);
  },
};
