import { StyleSheet } from 'react-native';
import Svg, { G, Path } from 'react-native-svg';
import { getTransform, VIEW_BOX, type Drawing } from './drawing';

interface DrawingViewProps {
  drawing: Drawing;
  size: number;
}

/** Hidden from screen readers, because a caption always accompanies a drawing. */
export function DrawingView({ drawing, size }: DrawingViewProps) {
  return (
    <Svg width={size} height={size} viewBox={VIEW_BOX} style={styles.svg} aria-hidden>
      <G transform={getTransform(drawing)} strokeLinecap="round" strokeLinejoin="round">
        {drawing.layers.map((layer, index) => (
          <Path key={index} {...layer} />
        ))}
      </G>
    </Svg>
  );
}

const styles = StyleSheet.create({
  svg: { flexShrink: 0, pointerEvents: 'none' },
});
