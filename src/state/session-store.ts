import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import { sessionStateStorage } from './session-storage';

type Session = { token: string; userId: string; timeZone: string };

/** Change it through session-lifecycle.ts, which also clears the previous user's data. */
export const useSessionStore = create(
  persist<{ session: Session | null }>(() => ({ session: null }), {
    name: 'onefold.session',
    storage: createJSONStorage(() => sessionStateStorage),
  }),
);

export function getSessionToken(): string | null {
  return useSessionStore.getState().session?.token ?? null;
}
