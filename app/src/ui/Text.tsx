import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { useServices } from '../state/app-context';
import { colours, typography, type TextVariant } from './theme';

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  colour?: string;
  align?: 'left' | 'center' | 'right';
}

export function Text({ variant = 'body', colour, align, style, ...props }: TextProps) {
  const { textScale } = useServices();
  const { fontSize, lineHeight, fontWeight } = typography[variant];
  const textStyle = {
    fontSize: fontSize * textScale,
    lineHeight: lineHeight * textScale,
    fontWeight,
    color: colour ?? (variant === 'caption' ? colours.inkMuted : colours.ink),
    textAlign: align,
    flexShrink: 1,
    minWidth: 0,
    maxWidth: '100%',
  } as const;
  return <NativeText style={[textStyle, style]} {...props} />;
}

export function Heading(props: TextProps) {
  return <Text role="heading" variant="heading" {...props} />;
}
