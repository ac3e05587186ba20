import { createChunkLoader } from './chunk-loader';

export const { loadChunk: preloadScreens, useChunk: useScreenChunk } = createChunkLoader(
  () => import('./screen-chunk'),
);
