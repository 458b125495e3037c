import type { GestureResponderEvent, NativeTouchEvent } from 'react-native';

/** The default double-tap timeout of Android. */
const DOUBLE_TAP_TIMEOUT_MS = 300;
/** In dp: half a touch target. */
const DOUBLE_TAP_RADIUS = 24;

/** A phone reports a touch and a browser a click. A screen reader may give no position. */
type PressEvent = Partial<
  Pick<NativeTouchEvent, 'pageX' | 'pageY' | 'timestamp'> &
    Pick<PointerEvent, 'pointerType' | 'detail' | 'timeStamp'>
>;

let previousPress = { controlId: '', x: NaN, y: NaN, timeMs: NaN };

/**
 * Records a press. Returns false for the second tap of a double tap if the first tap put another
 * control under the finger, such as the Delete button of a confirmation.
 */
export function acceptPress(controlId: string, event?: GestureResponderEvent): boolean {
  const press: PressEvent = event?.nativeEvent ?? {};
  const { pageX: x = NaN, pageY: y = NaN, pointerType, detail: clickCount = 1 } = press;
  // The event's own time, because rendering the first tap delays the second one's handler.
  const timeMs = press.timestamp ?? press.timeStamp ?? NaN;
  // A mouse counts its own clicks. A key sends a click with a count of 0, always at (0, 0).
  const isSecondTap =
    pointerType === 'mouse' || clickCount === 0
      ? clickCount > 1
      : timeMs - previousPress.timeMs < DOUBLE_TAP_TIMEOUT_MS &&
        Math.hypot(x - previousPress.x, y - previousPress.y) < DOUBLE_TAP_RADIUS;
  if (isSecondTap && controlId !== previousPress.controlId) return false;
  previousPress = { controlId, x, y, timeMs };
  return true;
}
