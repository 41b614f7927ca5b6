import { useMemo } from "react";
import { Gesture, type ComposedGesture } from "react-native-gesture-handler";
import { useSharedValue, type SharedValue } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";
import type { CursorPosition } from "../../../modules/chart/cursor";
import type { EpochDay } from "../../../modules/chart/days";

/** Below the distance at which either system starts to scroll, so the direction is decided here first. */
const DIRECTION_THRESHOLD = 7;
const LONG_PRESS_MS = 250;
/** Together with the card's margins, this leaves the screen's edge to the back gesture. */
const BACK_GESTURE_INSET = 10;

/** Called on the JavaScript thread, with null when a drag ends. */
type DayListener = (day: EpochDay | null) => void;

interface Scrubbing {
  gesture: ComposedGesture;
  /** The snapped position of the finger, or null outside a drag. */
  dragX: SharedValue<number | null>;
}

function createGesture(
  snapTable: CursorPosition[],
  dragX: Scrubbing["dragX"],
  onDayChange: DayListener,
): ComposedGesture {
  const snapTouch = (touch: { x: number }): CursorPosition => {
    "worklet";
    return snapTable[Math.min(Math.max(Math.round(touch.x), 0), snapTable.length - 1)]!;
  };
  const handleTap = (touch: { x: number }): void => {
    "worklet";
    scheduleOnRN(onDayChange, snapTouch(touch).day);
  };
  const handleDrag = (touch: { x: number }): void => {
    "worklet";
    const { x, day } = snapTouch(touch);
    if (x === dragX.get()) return;
    dragX.set(x);
    scheduleOnRN(onDayChange, day);
  };
  const handleDragEnd = (): void => {
    "worklet";
    dragX.set(null);
    scheduleOnRN(onDayChange, null);
  };

  const thresholds: [number, number] = [-DIRECTION_THRESHOLD, DIRECTION_THRESHOLD];
  const swipe = Gesture.Pan().activeOffsetX(thresholds).failOffsetY(thresholds).hitSlop({ left: -BACK_GESTURE_INSET });
  const longPress = Gesture.Pan().activateAfterLongPress(LONG_PRESS_MS).failOffsetX(thresholds).failOffsetY(thresholds);
  const drags = [swipe, longPress].map((pan) => pan.onStart(handleDrag).onUpdate(handleDrag).onEnd(handleDragEnd));
  return Gesture.Race(...drags, Gesture.Tap().maxDistance(DIRECTION_THRESHOLD).onStart(handleTap));
}

/** A horizontal swipe or a long press reads out until the finger lifts. The read-out of a tap stays. */
export function useScrubGesture(snapTable: CursorPosition[], onDayChange: DayListener): Scrubbing {
  const dragX = useSharedValue<number | null>(null);
  const gesture = useMemo(() => createGesture(snapTable, dragX, onDayChange), [snapTable, dragX, onDayChange]);
  return { gesture, dragX };
}
