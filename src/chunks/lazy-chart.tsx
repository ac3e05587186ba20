import * as charts from './chart-chunk';

export type Charts = typeof charts;

/** Skia is built into a phone app, so only the web implementation defers loading. */
export function getLazyChart<Name extends keyof Charts>(name: Name): Charts[Name] {
  // eslint-disable-next-line import/namespace -- TypeScript checks `name`.
  return charts[name];
}
