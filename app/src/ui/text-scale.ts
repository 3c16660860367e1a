import { useWindowDimensions } from 'react-native';
import { useServices } from '../state/app-context';
import { WIDE_LAYOUT_MIN_WIDTH } from './theme';

const MIN_LABELLED_WIDTH = 300;

/** How much larger than its nominal size text is drawn, for layouts that must make room. */
export function useTextScale(): number {
  return useWindowDimensions().fontScale * useServices().textScale;
}

/** Whether there is room for side-by-side columns at the user's text size. */
export function useIsWideLayout(): boolean {
  return useWindowDimensions().width / useTextScale() >= WIDE_LAYOUT_MIN_WIDTH;
}

/** Whether large text leaves no room for the words on secondary buttons. */
export function useIsCompact(): boolean {
  return useWindowDimensions().width / useTextScale() < MIN_LABELLED_WIDTH;
}
