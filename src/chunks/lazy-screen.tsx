import type { ComponentType } from 'react';

import * as screens from './screen-chunk';

export type ScreenName = keyof typeof screens;

/** A phone has one bundle, so only the web implementation defers loading. */
export function getLazyScreen(name: ScreenName): ComponentType {
  // eslint-disable-next-line import/namespace -- TypeScript checks `name`.
  return screens[name];
}

/** For a component of the screen chunk that is not a screen, and so needs no placeholder. */
export const getLazyComponent = getLazyScreen;
