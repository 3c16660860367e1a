import {
  createContext,
  use,
  useCallback,
  useLayoutEffect,
  useRef,
  useState,
  type ComponentRef,
  type ReactNode,
} from 'react';
import { StyleSheet, View, type GestureResponderEvent, type ViewStyle } from 'react-native';
import { TapShield } from '../../ui/TapShield';

const GUARD_SIZE = 96;
/** For a tap on another screen or in a dialog, whose position is unknown. */
const WHOLE_PAGE: ViewStyle = { width: '100%', height: '100%' };

const BlockPageContext = createContext(() => {});

/**
 * Returns `action` with a guard of the whole page, for a tap that puts other controls under the
 * finger without a new `pageKey`, or that closes a dialog.
 */
export function useGuardedAction<Args extends unknown[]>(action: (...args: Args) => void) {
  const blockPage = use(BlockPageContext);
  return (...args: Args) => {
    blockPage();
    action(...args);
  };
}

/**
 * When `pageKey` changes, briefly blocks the area around the last tap, so that the second tap of a
 * double tap cannot answer the new page. Taps elsewhere work at once.
 */
export function DoubleTapGuard({ pageKey, children }: { pageKey: string; children: ReactNode }) {
  const containerRef = useRef<ComponentRef<typeof View>>(null);
  const tapAreaRef = useRef<ViewStyle | undefined>(WHOLE_PAGE);
  const [shield, setShield] = useState<{ key: number; area?: ViewStyle }>({ key: 0 });

  useLayoutEffect(() => {
    const area = tapAreaRef.current;
    tapAreaRef.current = undefined;
    setShield(({ key }) => ({ key: key + 1, area }));
  }, [pageKey]);

  const blockPage = useCallback(() => {
    tapAreaRef.current = WHOLE_PAGE;
    setShield(({ key }) => ({ key: key + 1, area: WHOLE_PAGE }));
  }, []);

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
      <BlockPageContext value={blockPage}>{children}</BlockPageContext>
      {shield.area && <TapShield key={shield.key} area={shield.area} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, overflow: 'hidden' },
});
