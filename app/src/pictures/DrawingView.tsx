import { StyleSheet } from 'react-native';
import Svg, { G, Path } from 'react-native-svg';
import { getTransform, VIEW_BOX, type Drawing } from './drawing';

interface DrawingViewProps {
  drawing: Drawing;
  size: number;
}

/** Hidden from screen readers, because a caption always accompanies a drawing. */
export function DrawingView({ drawing, size }: DrawingViewProps) {
  const paths = drawing.layers.map((layer, index) => <Path key={index} {...layer} />);
  const transform = getTransform(drawing);
  return (
    <Svg
      aria-hidden
      width={size}
      height={size}
      viewBox={VIEW_BOX}
      strokeLinecap="round"
      strokeLinejoin="round"
      style={styles.drawing}
    >
      {transform ? <G transform={transform}>{paths}</G> : paths}
    </Svg>
  );
}

const styles = StyleSheet.create({
  drawing: { flexShrink: 0, pointerEvents: 'none' },
});
