import { useAppParts } from '@/state/app-parts';
import { endSession } from '@/state/session-lifecycle';

/** Signs out at once, also offline. If the request fails, the server's session expires by itself. */
export function useSignOut(): () => void {
  const { backend } = useAppParts();
  return () => {
    backend.sendRequest('POST /auth/logout', {}).catch(() => {});
    endSession();
  };
}
