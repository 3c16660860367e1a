import { useState } from 'react';
import { Pressable, StyleSheet, type PressableProps, type ViewProps } from 'react-native';

interface TouchableProps extends Omit<PressableProps, 'style' | 'onPress'> {
  onPress: () => void;
  style?: ViewProps['style'];
  /** Replaces the dimming that shows a press. */
  pressedStyle?: ViewProps['style'];
}

/** Anything that is tapped. A `Pressable` whose style is a function also renders on focus and hover. */
export function Touchable({
  onPress,
  style,
  pressedStyle = styles.pressed,
  ...props
}: TouchableProps) {
  const [isPressed, setIsPressed] = useState(false);
  return (
    <Pressable
      role="button"
      onPress={() => onPress()}
      onPressIn={() => setIsPressed(true)}
      onPressOut={() => setIsPressed(false)}
      style={[style, isPressed && pressedStyle]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.65 },
});
