import { useEffect } from 'react';
import { create } from 'zustand';

import { ConnectionError } from '@/api/backend';
import { subscribeToRecovery } from '@/state/connection-store';

type ChunkState<Exports> = { exports?: Exports; error?: Error; isLoading?: boolean };

type ChunkLoader<Exports> = {
  loadChunk(): void;
  useChunk(isNeeded?: boolean): ChunkState<Exports>;
};

/**
 * Loads a chunk of the web bundle on demand. Unlike `React.lazy`, it can retry after a failure.
 *
 * Metro moves every module that two chunks share into a script that blocks the first paint. So there
 * is one chunk for all screens and one for all charts, and each large package belongs to one of them.
 */
export function createChunkLoader<Exports>(
  importChunk: () => Promise<Exports>,
): ChunkLoader<Exports> {
  const useChunkStore = create<ChunkState<Exports>>(() => ({}));

  function loadChunk(): void {
    const state = useChunkStore.getState();
    if (state.exports || state.isLoading) return;
    useChunkStore.setState({ isLoading: true });
    importChunk().then(
      (exports) => useChunkStore.setState({ exports }, true),
      (cause: unknown) =>
        useChunkStore.setState(
          { error: new ConnectionError('A chunk failed to load', { cause }) },
          true,
        ),
    );
  }

  function useChunk(isNeeded = true): ChunkState<Exports> {
    useEffect(() => {
      if (!isNeeded) return undefined;
      loadChunk();
      return subscribeToRecovery(loadChunk);
    }, [isNeeded]);
    return useChunkStore();
  }

  return { loadChunk, useChunk };
}
