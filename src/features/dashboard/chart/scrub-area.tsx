import type { ReactNode } from 'react';
import { StyleSheet, View, type PointerEvent } from 'react-native';
import {
  Gesture,
  GestureDetector,
  GestureHandlerRootView,
  type ComposedGesture,
} from 'react-native-gesture-handler';

import type { HistoryPoint } from '@common/api/dashboard.api';

import { clearHover, hoverPoint } from '../point-selection';
import { findNearestIndex, type PlotPoint } from './plot-points';
import { selectPoint } from './select-point';

type ScrubAreaProps = { points: HistoryPoint[]; plotPoints: PlotPoint[]; children: ReactNode };

const DIRECTION_THRESHOLD = 8;
const LONG_PRESS_MS = 250;

/** A horizontal drag, a long press or a tap scrubs. A vertical drag is left to the scroll view. */
function createScrubGesture(onScrub: (position: { x: number }) => void): ComposedGesture {
  const drag = Gesture.Pan()
    .activeOffsetX([-DIRECTION_THRESHOLD, DIRECTION_THRESHOLD])
    .failOffsetY([-DIRECTION_THRESHOLD, DIRECTION_THRESHOLD]);
  const longPress = Gesture.Pan().activateAfterLongPress(LONG_PRESS_MS);
  return Gesture.Race(
    drag.runOnJS(true).onStart(onScrub).onUpdate(onScrub),
    longPress.runOnJS(true).onStart(onScrub).onUpdate(onScrub),
    Gesture.Tap().maxDistance(DIRECTION_THRESHOLD).runOnJS(true).onStart(onScrub),
  );
}

/** Covers the plot, and selects the point nearest to a finger or the mouse. */
export function ScrubArea({ points, plotPoints, children }: ScrubAreaProps): ReactNode {
  const gesture = createScrubGesture(({ x }) =>
    selectPoint(points, findNearestIndex(plotPoints, x)),
  );

  function handlePointerMove({ nativeEvent }: PointerEvent): void {
    const isHovering = nativeEvent.pointerType === 'mouse' && nativeEvent.buttons === 0;
    if (isHovering) hoverPoint(points, findNearestIndex(plotPoints, nativeEvent.offsetX));
  }

  return (
    <GestureHandlerRootView style={StyleSheet.absoluteFill}>
      <GestureDetector gesture={gesture} touchAction="pan-y">
        <View
          collapsable={false}
          onPointerMove={handlePointerMove}
          onPointerLeave={clearHover}
          style={StyleSheet.absoluteFill}
        >
          {children}
        </View>
      </GestureDetector>
    </GestureHandlerRootView>
  );
}
