import type { LucideIcon } from 'lucide-react-native';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { colours, sizes, tones, type Tone } from './theme';

interface IconProps {
  icon: LucideIcon;
  colour?: string;
  size?: number;
}

/** Decorative: the text beside it carries the meaning. */
export const Icon = memo(function Icon({
  icon: Glyph,
  colour = colours.sea,
  size = sizes.icon,
}: IconProps) {
  return <Glyph aria-hidden color={colour} size={size} style={styles.icon} />;
});

export function IconDisc({
  icon,
  tone = 'info',
  size = sizes.picture,
}: Omit<IconProps, 'colour'> & { tone?: Tone }) {
  const { foreground, background } = tones[tone];
  return (
    <View
      style={{
        width: size,
        height: size,
        borderRadius: size / 2,
        backgroundColor: background,
        alignItems: 'center',
        justifyContent: 'center',
      }}
    >
      <Icon icon={icon} colour={foreground} size={size * 0.55} />
    </View>
  );
}

const styles = StyleSheet.create({
  icon: { flexShrink: 0, pointerEvents: 'none' },
});
