import type { GestureResponderEvent } from "react-native";

const MAX_INTERVAL_MS = 400;
const MAX_DISTANCE = 32;
const NO_TAP = { timeStamp: -Infinity, pageX: 0, pageY: 0 };

// Shared by all controls, because the first tap may replace the control under the finger.
let previousTap = NO_TAP;

/** Returns whether this tap is the second of a double tap. */
export function recordTap({
  timeStamp,
  nativeEvent: { pageX, pageY },
}: GestureResponderEvent): boolean {
  const isSecondTap =
    timeStamp - previousTap.timeStamp < MAX_INTERVAL_MS &&
    Math.hypot(pageX - previousTap.pageX, pageY - previousTap.pageY) <
      MAX_DISTANCE;
  // A third tap counts as a first one, so no control ignores two taps in a row.
  previousTap = isSecondTap ? NO_TAP : { timeStamp, pageX, pageY };
  return isSecondTap;
}
