import { createElement, type ComponentType } from 'react';

import { ErrorState } from '@/components/error-state';
import { Screen } from '@/components/screen';
import { Skeleton, SkeletonGroup, SkeletonRows } from '@/components/skeleton';
import { SPACING } from '@/constants/theme';

import type { ScreenName } from './lazy-screen';
import { preloadScreens, useScreenChunk } from './screen-loader.web';

export function getLazyScreen(name: ScreenName): ComponentType {
  return function LazyScreen() {
    const { exports: screens, error, isLoading } = useScreenChunk();
    if (screens) return createElement(screens[name]);
    return (
      <Screen>
        {error ? (
          <ErrorState error={error} onRetry={preloadScreens} isRetrying={isLoading} />
        ) : (
          <SkeletonGroup>
            <Skeleton width={140} height={24} style={{ marginVertical: SPACING.md }} />
            <SkeletonRows count={5} />
          </SkeletonGroup>
        )}
      </Screen>
    );
  };
}

export function getLazyComponent(name: ScreenName): ComponentType {
  return function LazyComponent() {
    const { exports: screens } = useScreenChunk();
    return screens && createElement(screens[name]);
  };
}
