import { useIsFocused } from 'expo-router';
import { createElement, type ComponentType, type ReactNode } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/button';
import { RADII } from '@/constants/theme';
import { createThemedStyles } from '@/hooks/use-theme';

import { createChunkLoader } from './chunk-loader';
import type { Charts } from './lazy-chart';

const { loadChunk, useChunk } = createChunkLoader(async () => {
  // Skia's modules read the WebAssembly instance as they are evaluated, so it must load first.
  const { LoadSkiaWeb } = await import('@shopify/react-native-skia/lib/module/web');
  await LoadSkiaWeb({ locateFile: (fileName) => `/${fileName}` });
  return import('./chart-chunk');
});

/** The placeholder fills its parent, so render the chart inside a view with a fixed height. */
export function getLazyChart<Name extends keyof Charts>(name: Name): Charts[Name] {
  function LazyChart(props: object): ReactNode {
    const styles = useStyles();
    // A link to another screen also mounts the dashboard beneath it, which needs no chart yet.
    const { exports: charts, error, isLoading } = useChunk(useIsFocused());
    if (charts) return createElement(charts[name] as ComponentType, props);
    return (
      <View style={styles.placeholder}>
        {error && (
          <Button
            label="Load chart"
            icon="refresh"
            variant="plain"
            isPending={isLoading}
            onPress={loadChunk}
          />
        )}
      </View>
    );
  }
  return LazyChart as Charts[Name];
}

const useStyles = createThemedStyles((palette) => ({
  placeholder: {
    flex: 1,
    justifyContent: 'center',
    borderRadius: RADII.card,
    backgroundColor: palette.raised,
  },
}));
