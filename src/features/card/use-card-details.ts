import { useIsFocused } from 'expo-router';
import { useEffect, useState, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

import { useAsyncTask } from '@/hooks/use-async-task';
import { useAuthorizeAction } from '@/hooks/use-authorize-action';
import { useAppParts } from '@/state/app-parts';
import type { CardDetails } from '@common/api/card.api';

type CardDetailsState = {
  details: CardDetails | undefined;
  showDetails(): void;
  hideDetails(): void;
  isPending: boolean;
  error: Error | undefined;
};

export const DETAILS_TIMEOUT_SECONDS = 30;

function subscribeToAppState(onChange: () => void): () => void {
  const subscription = AppState.addEventListener('change', onChange);
  return () => subscription.remove();
}

// `inactive` counts as the foreground, because iOS reports it during the passkey prompt.
function isAppInForeground(): boolean {
  return AppState.currentState !== 'background';
}

/** Holds the details in component state only, until the timeout or until the screen is out of view. */
export function useCardDetails(): CardDetailsState {
  const { backend } = useAppParts();
  const authorizeAction = useAuthorizeAction();
  const isFocused = useIsFocused();
  const isInForeground = useSyncExternalStore(subscribeToAppState, isAppInForeground);
  const [details, setDetails] = useState<CardDetails>();

  // Checked on every render, so that it also drops a response that arrives after the user has left.
  if (details && !(isFocused && isInForeground)) setDetails(undefined);

  useEffect(() => {
    if (!details) return undefined;
    const timer = setTimeout(() => setDetails(undefined), DETAILS_TIMEOUT_SECONDS * 1000);
    return () => clearTimeout(timer);
  }, [details]);

  // Not `useConfirmFlow`: this route is not idempotent, so a retry needs a new signature.
  const { submit, isPending, error } = useAsyncTask(async () => {
    const authorization = await authorizeAction({ type: 'Approve', operation: 'showCardDetails' });
    setDetails(await backend.sendRequest('POST /card/details', { body: { authorization } }));
  });

  return {
    details,
    showDetails: () => void submit(),
    hideDetails: () => setDetails(undefined),
    isPending,
    error,
  };
}
