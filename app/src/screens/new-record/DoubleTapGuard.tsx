import { useLayoutEffect, useRef, useState, type ComponentRef, type ReactNode } from 'react';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';

/** Android's double-tap timeout. */
const GUARD_DURATION_MS = 300;
const GUARD_SIZE = 96;

interface GuardPosition {
  left: number;
  top: number;
}

/**
 * When `pageKey` changes, briefly blocks the area around the last tap, so that the second tap of a
 * double tap cannot answer the new page. Taps elsewhere work at once.
 */
export function DoubleTapGuard({ pageKey, children }: { pageKey: string; children: ReactNode }) {
  const containerRef = useRef<ComponentRef<typeof View>>(null);
  const lastTapRef = useRef<GuardPosition>(undefined);
  const [guardPosition, setGuardPosition] = useState<GuardPosition>();

  useLayoutEffect(() => {
    setGuardPosition(lastTapRef.current);
    lastTapRef.current = undefined;
    const timer = setTimeout(() => setGuardPosition(undefined), GUARD_DURATION_MS);
    return () => clearTimeout(timer);
  }, [pageKey]);

  /** Returns false, which leaves the touch to the control beneath it. */
  function recordTap({ nativeEvent: { pageX, pageY } }: GestureResponderEvent): boolean {
    const { left = 0, top = 0 } = containerRef.current?.getBoundingClientRect() ?? {};
    lastTapRef.current = { left: pageX - left - GUARD_SIZE / 2, top: pageY - top - GUARD_SIZE / 2 };
    return false;
  }

  return (
    <View ref={containerRef} style={styles.container} onStartShouldSetResponderCapture={recordTap}>
      {children}
      {guardPosition && <View collapsable={false} style={[styles.guard, guardPosition]} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, overflow: 'hidden' },
  guard: { position: 'absolute', width: GUARD_SIZE, height: GUARD_SIZE },
});
