import { Buffer } from 'node:buffer';
import { createPrivateKey } from 'node:crypto';

function convertHexToBase64Url(hex) {
  return Buffer.from(hex.slice(2), 'hex').toString('base64url');
}

function exportPkcs8({ privateKey, publicKey }) {
  const [d, x, y] = [privateKey, publicKey.x, publicKey.y].map(convertHexToBase64Url);
  return createPrivateKey({ format: 'jwk', key: { kty: 'EC', crv: 'P-256', d, x, y } })
    .export({ format: 'der', type: 'pkcs8' })
    .toString('base64');
}

/** Runs in the page. */
function installPromptCounter() {
  window.passkeyPromptCount = 0;
  for (const method of navigator.credentials ? ['create', 'get'] : []) {
    const showPrompt = navigator.credentials[method].bind(navigator.credentials);
    navigator.credentials[method] = (options) => {
      window.passkeyPromptCount += 1;
      return showPrompt(options);
    };
  }
}

/** Gives `page` Chromium's virtual authenticator, which makes and signs with real passkeys. */
export async function addVirtualAuthenticator(page) {
  const session = await page.context().newCDPSession(page);
  await session.send('WebAuthn.enable');
  const { authenticatorId } = await session.send('WebAuthn.addVirtualAuthenticator', {
    options: {
      protocol: 'ctap2',
      transport: 'internal',
      hasResidentKey: true,
      hasUserVerification: true,
      isUserVerified: true,
      defaultBackupEligibility: true,
      defaultBackupState: true,
    },
  });
  await page.addInitScript(installPromptCounter);

  return {
    /** Adds the software passkey of an `ApiUser`. */
    addCredential: ({ passkey, profile }) =>
      session.send('WebAuthn.addCredential', {
        authenticatorId,
        credential: {
          credentialId: Buffer.from(passkey.credentialId, 'base64url').toString('base64'),
          isResidentCredential: true,
          rpId: profile.passkeys.rpId,
          privateKey: exportPkcs8(passkey),
          userHandle: Buffer.from(profile.id).toString('base64'),
          signCount: 0,
        },
      }),
    /** Empties the authenticator, as on another device. */
    clearCredentials: () => session.send('WebAuthn.clearCredentials', { authenticatorId }),
    /** While refusing, each prompt fails with `NotAllowedError`, as a cancelled one does. */
    setRefusing: (isRefusing) =>
      session.send('WebAuthn.setUserVerified', { authenticatorId, isUserVerified: !isRefusing }),
    /** Counts the prompts since the page loaded. */
    getPromptCount: () => page.evaluate(() => window.passkeyPromptCount),
  };
}
