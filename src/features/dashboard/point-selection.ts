import { create } from 'zustand';

import type { HistoryPoint } from '@common/api/dashboard.api';

/** A pinned point stays selected. A hovered one takes its place until the mouse leaves the chart. */
type Selection = { pinnedKey?: string; hoveredKey?: string };

const LAST_POINT_KEY = 'now';

// A store, so that scrubbing renders only the headline and the cursor.
const useSelectionStore = create<Selection>(() => ({}));

/** A key outlasts a new read, which can shift the indexes and changes the last point's time. */
function getPointKey(points: HistoryPoint[], index: number): string | undefined {
  return index === points.length - 1 ? LAST_POINT_KEY : points[index]?.at;
}

function getSelectedKey({ pinnedKey, hoveredKey }: Selection): string | undefined {
  return hoveredKey ?? pinnedKey;
}

/** Returns true if the pinned point changed. */
export function pinPoint(points: HistoryPoint[], index: number): boolean {
  const pinnedKey = getPointKey(points, index);
  const isChanged = pinnedKey !== useSelectionStore.getState().pinnedKey;
  useSelectionStore.setState({ pinnedKey }, true);
  return isChanged;
}

export function hoverPoint(points: HistoryPoint[], index: number): void {
  useSelectionStore.setState({ hoveredKey: getPointKey(points, index) });
}

export function clearHover(): void {
  useSelectionStore.setState({ hoveredKey: undefined });
}

export function clearSelection(): void {
  useSelectionStore.setState({}, true);
}

export function useSelectedIndex(points: HistoryPoint[]): number | undefined {
  const key = useSelectionStore(getSelectedKey);
  const selectedIndex = points.findIndex((_point, index) => getPointKey(points, index) === key);
  return selectedIndex === -1 ? undefined : selectedIndex;
}

export function useHasSelection(): boolean {
  return useSelectionStore((selection) => getSelectedKey(selection) !== undefined);
}

export function useHasPinnedPoint(): boolean {
  return useSelectionStore(({ pinnedKey }) => pinnedKey !== undefined);
}
