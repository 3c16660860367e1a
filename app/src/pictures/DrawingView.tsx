import { StyleSheet, View } from 'react-native';
import Svg, { G, Path } from 'react-native-svg';
import { getTransform, VIEW_BOX, type Drawing } from './drawing';

interface DrawingViewProps {
  drawing: Drawing;
  size: number;
}

/** Hidden from screen readers, because a caption always accompanies a drawing. */
export function DrawingView({ drawing, size }: DrawingViewProps) {
  return (
    <View aria-hidden style={styles.container}>
      <Svg width={size} height={size} viewBox={VIEW_BOX}>
        <G transform={getTransform(drawing)} strokeLinecap="round" strokeLinejoin="round">
          {drawing.layers.map((layer, index) => (
            <Path key={index} {...layer} />
          ))}
        </G>
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { pointerEvents: 'none' },
});
