/** A phone has one bundle, so there is nothing to preload. */
export function preloadScreens(): void {}
