import { useLayoutEffect, useRef, useState, type ComponentRef, type ReactNode } from 'react';
import { StyleSheet, View, type GestureResponderEvent, type ViewStyle } from 'react-native';

/** Android's double-tap timeout. */
const GUARD_DURATION_MS = 300;
const GUARD_SIZE = 96;
/** The tap that opened the first page was on another screen, so its position is unknown. */
const WHOLE_PAGE: ViewStyle = { width: '100%', height: '100%' };

/**
 * When `pageKey` changes, briefly blocks the area around the last tap, so that the second tap of a
 * double tap cannot answer the new page. Taps elsewhere work at once.
 */
export function DoubleTapGuard({ pageKey, children }: { pageKey: string; children: ReactNode }) {
  const containerRef = useRef<ComponentRef<typeof View>>(null);
  const tapAreaRef = useRef<ViewStyle | undefined>(WHOLE_PAGE);
  const [blockedArea, setBlockedArea] = useState<ViewStyle>();

  useLayoutEffect(() => {
    setBlockedArea(tapAreaRef.current);
    tapAreaRef.current = undefined;
    const timer = setTimeout(() => setBlockedArea(undefined), GUARD_DURATION_MS);
    return () => clearTimeout(timer);
  }, [pageKey]);

  /** Returns false, which leaves the touch to the control beneath it. */
  function recordTap({ nativeEvent: { pageX, pageY } }: GestureResponderEvent): boolean {
    const { left = 0, top = 0 } = containerRef.current?.getBoundingClientRect() ?? {};
    tapAreaRef.current = {
      left: pageX - left - GUARD_SIZE / 2,
      top: pageY - top - GUARD_SIZE / 2,
      width: GUARD_SIZE,
      height: GUARD_SIZE,
    };
    return false;
  }

  return (
    <View ref={containerRef} style={styles.container} onStartShouldSetResponderCapture={recordTap}>
      {children}
      {blockedArea && <View collapsable={false} style={[styles.guard, blockedArea]} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, overflow: 'hidden' },
  guard: { position: 'absolute' },
});
