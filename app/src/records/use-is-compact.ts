import { useWindowDimensions } from 'react-native';
import { useTextScale } from '../ui/text-scale';

const MIN_LABELLED_WIDTH = 300;

/** Whether large text leaves no room for the words on secondary buttons. */
export function useIsCompact(): boolean {
  return useWindowDimensions().width / useTextScale() < MIN_LABELLED_WIDTH;
}
