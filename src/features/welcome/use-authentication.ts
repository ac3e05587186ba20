import { getCalendars } from 'expo-localization';
import { router, useSegments } from 'expo-router';
import { useState } from 'react';

import { useAsyncTask } from '@/hooks/use-async-task';
import { useAppParts } from '@/state/app-parts';
import { startSession } from '@/state/session-lifecycle';
import type { SessionGrant } from '@common/api/accounts.api';

type Ceremony = 'createAccount' | 'signIn';

type Authentication = {
  startCeremony(ceremony: Ceremony): void;
  pendingCeremony: Ceremony | undefined;
  error: Error | undefined;
};

export function useAuthentication(): Authentication {
  const { backend, authenticator } = useAppParts();
  const [lastCeremony, setLastCeremony] = useState<Ceremony>();
  // Welcome is shown in place of whichever route the app opened on, and that route is still current.
  const [rootSegment = '(tabs)'] = useSegments();
  const hasRouteAboveTabs = rootSegment !== '(tabs)';

  async function createAccount(): Promise<SessionGrant> {
    const options = await backend.sendRequest('POST /auth/register/options', {});
    const registration = await authenticator.createCredential(options);
    const timeZone = getCalendars()[0].timeZone ?? 'UTC';
    return backend.sendRequest('POST /auth/register/verify', { body: { registration, timeZone } });
  }

  async function signIn(): Promise<SessionGrant> {
    const options = await backend.sendRequest('POST /auth/login/options', {});
    const assertion = await authenticator.getAssertion(options);
    return backend.sendRequest('POST /auth/login/verify', { body: { assertion } });
  }

  const { submit, isPending, error } = useAsyncTask(async (ceremony: Ceremony) => {
    setLastCeremony(ceremony);
    const isNewAccount = ceremony === 'createAccount';
    startSession(await (isNewAccount ? createAccount() : signIn()));
    if (hasRouteAboveTabs) router.dismissTo('/');
    router.navigate(isNewAccount ? '/verify' : '/');
  });

  return { startCeremony: submit, pendingCeremony: isPending ? lastCeremony : undefined, error };
}
