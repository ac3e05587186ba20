import { transformSync } from 'esbuild';
import path from 'node:path';

const LOADERS = { '.ts': 'ts', '.tsx': 'tsx' };

/** Converts a library's file to CommonJS. With an empty cache, Babel is too slow for so many files. */
export default {
  process(sourceText, sourcePath, { transformerConfig: { platform } }) {
    const { code } = transformSync(sourceText, {
      loader: LOADERS[path.extname(sourcePath)] ?? 'jsx',
      format: 'cjs',
      jsx: 'automatic',
      define: { 'process.env.EXPO_OS': JSON.stringify(platform) },
      supported: { 'dynamic-import': false },
    });
    return { code };
  },
};
