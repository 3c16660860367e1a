import {
  StyleSheet,
  Text as NativeText,
  type TextProps as NativeTextProps,
  type TextStyle,
} from 'react-native';
import { useServices } from '../state/app-context';
import { colours, typography, type TextVariant } from './theme';

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  colour?: string;
  align?: 'left' | 'center' | 'right';
}

/** A registered style is compiled once, and a style literal on every render. */
const textStyleCache = new Map<string, TextStyle>();

export function Text({ variant = 'body', colour, align, style, ...props }: TextProps) {
  const { textScale } = useServices();
  const key = `${variant} ${colour} ${align} ${textScale}`;
  const textStyle = textStyleCache.get(key) ?? createTextStyle(variant, colour, align, textScale);
  textStyleCache.set(key, textStyle);
  // By default Android breaks no line at a soft hyphen.
  return (
    <NativeText
      android_hyphenationFrequency={hasSoftHyphen(props.children) ? 'normal' : undefined}
      style={[textStyle, style]}
      {...props}
    />
  );
}

function hasSoftHyphen(children: TextProps['children']): boolean {
  return typeof children === 'string' && children.includes('\u00AD');
}

function createTextStyle(
  variant: TextVariant,
  colour: TextProps['colour'],
  align: TextProps['align'],
  textScale: number,
): TextStyle {
  const { fontSize, lineHeight, fontWeight } = typography[variant];
  return StyleSheet.create({
    text: {
      fontSize: fontSize * textScale,
      lineHeight: lineHeight * textScale,
      fontWeight,
      color: colour ?? (variant === 'caption' ? colours.inkMuted : colours.ink),
      textAlign: align,
      flexShrink: 1,
      minWidth: 0,
      maxWidth: '100%',
    },
  }).text;
}

export function Heading(props: TextProps) {
  return <Text role="heading" variant="heading" {...props} />;
}
