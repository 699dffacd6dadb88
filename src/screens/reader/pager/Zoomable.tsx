// Lets two fingers zoom its content, and one finger pan it while it is zoomed.
import { useEffect, useMemo, type ReactElement } from 'react';
import {
  Animated,
  PanResponder,
  StyleSheet,
  View,
  type GestureResponderEvent,
  type PanResponderInstance,
  type ViewProps,
} from 'react-native';
import type { Session } from '../session';
import { useSession, useSessionState } from '../useSession';
import { UNZOOMED, zoomBetween, type Grip, type Zoom } from './pinch';
import { pinchableStyle } from './scrolling';

/** A pinch that ends below this scale lets go of the zoom. */
const SMALLEST = 1.08;
/** A finger that has moved less is still a tap. */
const SLOP = 8;

interface Gesture {
  responder: PanResponderInstance;
  scale: Animated.Value;
  shift: Animated.ValueXY;
  reset(): void;
}

function createGesture(session: Session): Gesture {
  const scale = new Animated.Value(1);
  const shift = new Animated.ValueXY();
  let zoom = UNZOOMED;
  let grip: Grip | undefined;
  let frame = { left: 0, top: 0, width: 0, height: 0 };

  function apply(next: Zoom): void {
    zoom = next;
    scale.setValue(next.scale);
    shift.setValue({ x: next.x, y: next.y });
  }
  function gripOf({ nativeEvent: { touches } }: GestureResponderEvent): Grip | undefined {
    const [one, other = one] = touches;
    if (!one || !other) return undefined;
    return {
      x: (one.pageX + other.pageX) / 2 - frame.left,
      y: (one.pageY + other.pageY) / 2 - frame.top,
      span: Math.hypot(one.pageX - other.pageX, one.pageY - other.pageY),
    };
  }
  const pinching = ({ nativeEvent }: GestureResponderEvent): boolean => nativeEvent.touches.length > 1;
  const regrip = (event: GestureResponderEvent): void => void (grip = gripOf(event));
  const release = (): void => session.set({ zoomed: zoom.scale >= SMALLEST });

  const responder = PanResponder.create({
    onStartShouldSetPanResponderCapture: pinching,
    onMoveShouldSetPanResponderCapture: (event, { dx, dy }) =>
      pinching(event) || (zoom.scale > 1 && Math.hypot(dx, dy) > SLOP),
    onPanResponderTerminationRequest: () => false,
    onPanResponderGrant(event) {
      frame = (event.currentTarget as unknown as Element).getBoundingClientRect();
      session.set({ zoomed: true });
      regrip(event);
    },
    onPanResponderStart: regrip,
    onPanResponderEnd: regrip,
    onPanResponderMove(event) {
      const from = grip;
      regrip(event);
      if (from && grip) apply(zoomBetween(zoom, from, grip, frame));
    },
    onPanResponderRelease: release,
    onPanResponderTerminate: release,
  });
  return { responder, scale, shift, reset: () => apply(UNZOOMED) };
}

export function Zoomable({ onLayout, children }: Pick<ViewProps, 'onLayout' | 'children'>): ReactElement {
  const session = useSession();
  const { responder, scale, shift, reset } = useMemo(() => createGesture(session), [session]);
  const zoomed = useSessionState((state) => state.zoomed);
  useEffect(() => (zoomed ? reset : undefined), [zoomed, reset]);
  useEffect(() => () => session.set({ zoomed: false }), [session]);

  return (
    <View {...responder.panHandlers} onLayout={onLayout} style={styles.space}>
      <Animated.View
        style={[styles.content, { transform: [{ translateX: shift.x }, { translateY: shift.y }, { scale }] }]}
      >
        {children}
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  space: { flex: 1, overflow: 'hidden', ...pinchableStyle },
  content: { flex: 1, transformOrigin: 'left top' },
});
