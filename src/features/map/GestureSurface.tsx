import { type ReactElement, useEffect, useEffectEvent, useRef } from 'react';
import { type GestureResponderEvent, StyleSheet, View, type ViewStyle } from 'react-native';

import type { ScreenPoint } from '@/reports/drawing/drawing';

interface GestureSurfaceProps {
  /** Describes the picture under the surface for screen readers. */
  label: string;
  /** A step of a drag, pinch or wheel: move by `shift`, then magnify by `factor` about `focus`. */
  onMove: (shift: ScreenPoint, factor: number, focus: ScreenPoint) => void;
  onMoveEnd?: () => void;
  onTap: (position: ScreenPoint) => void;
}

/** The middle and separation of the first two touches, in page coordinates. */
interface TouchState extends ScreenPoint {
  spread: number;
  touchCount: number;
}

interface Gesture {
  touchState: TouchState;
  /** The page coordinates of the surface's top left corner. */
  origin: ScreenPoint;
  isTap: boolean;
}

/** In dp. A gloved finger rolls this far during a tap. */
const TAP_TOLERANCE = 12;
const WHEEL_PIXELS_PER_DOUBLING = 300;
const PIXELS_PER_WHEEL_LINE = 33;
/** A touchpad pinch arrives as small wheel steps with the Control key set. */
const PINCH_WHEEL_GAIN = 4;

function measureTouches({ nativeEvent: { touches } }: GestureResponderEvent): TouchState | null {
  const [first, second = first] = touches;
  if (!first) return null;
  return {
    x: (first.pageX + second.pageX) / 2,
    y: (first.pageY + second.pageY) / 2,
    spread: Math.hypot(second.pageX - first.pageX, second.pageY - first.pageY),
    touchCount: touches.length,
  };
}

/** Covers its parent and reads taps, drags, pinches and the mouse wheel. */
export function GestureSurface({
  label,
  onMove,
  onMoveEnd,
  onTap,
}: GestureSurfaceProps): ReactElement {
  const viewRef = useRef<View>(null);
  const gestureRef = useRef<Gesture | null>(null);

  const zoomByWheel = useEffectEvent((event: WheelEvent): void => {
    event.preventDefault();
    const gain =
      event.deltaMode === 0 ? (event.ctrlKey ? PINCH_WHEEL_GAIN : 1) : PIXELS_PER_WHEEL_LINE;
    const factor = 2 ** ((-event.deltaY * gain) / WHEEL_PIXELS_PER_DOUBLING);
    onMove({ x: 0, y: 0 }, factor, { x: event.offsetX, y: event.offsetY });
  });
  useEffect(() => {
    // In the browser the view is an element. React's own wheel listener cannot prevent page zoom.
    const element = viewRef.current as Partial<HTMLElement> | null;
    const handleWheel = (event: WheelEvent): void => zoomByWheel(event);
    element?.addEventListener?.('wheel', handleWheel, { passive: false });
    return () => element?.removeEventListener?.('wheel', handleWheel);
  }, []);

  const startGesture = (event: GestureResponderEvent): void => {
    const { pageX, pageY, locationX, locationY } = event.nativeEvent;
    const touchState = measureTouches(event);
    const origin = { x: pageX - locationX, y: pageY - locationY };
    gestureRef.current = touchState && { touchState, origin, isTap: touchState.touchCount === 1 };
  };
  const followGesture = (event: GestureResponderEvent): void => {
    const touchState = measureTouches(event);
    if (!gestureRef.current || !touchState) return;
    const { touchState: previous, origin, isTap } = gestureRef.current;
    const shift = { x: touchState.x - previous.x, y: touchState.y - previous.y };
    const hasSameTouchCount = touchState.touchCount === previous.touchCount;
    if (isTap && hasSameTouchCount && Math.hypot(shift.x, shift.y) < TAP_TOLERANCE) return;
    gestureRef.current = { touchState, origin, isTap: false };
    if (!hasSameTouchCount) return;
    const factor =
      touchState.spread > 0 && previous.spread > 0 ? touchState.spread / previous.spread : 1;
    onMove(shift, factor, { x: touchState.x - origin.x, y: touchState.y - origin.y });
  };
  const endGesture = (): void => {
    const gesture = gestureRef.current;
    if (gesture?.isTap)
      onTap({
        x: gesture.touchState.x - gesture.origin.x,
        y: gesture.touchState.y - gesture.origin.y,
      });
    else onMoveEnd?.();
  };

  return (
    <View
      ref={viewRef}
      accessible
      role="img"
      aria-label={label}
      style={[StyleSheet.absoluteFill, BROWSER_STYLE]}
      onStartShouldSetResponder={() => true}
      onResponderTerminationRequest={() => false}
      onResponderGrant={startGesture}
      onResponderStart={followGesture}
      onResponderMove={followGesture}
      onResponderEnd={followGesture}
      onResponderRelease={endGesture}
      onResponderTerminate={onMoveEnd}
      // A browser follows a tap with a click, which would reach whatever the tap has just shown.
      onTouchEnd={(event) => event.cancelable && event.preventDefault()}
    />
  );
}

/** Stops the browser from scrolling, zooming or selecting text. The phone ignores it. */
const BROWSER_STYLE = { touchAction: 'none', userSelect: 'none' } as ViewStyle;
