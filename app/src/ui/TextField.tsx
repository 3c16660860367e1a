import { StyleSheet, TextInput, type TextInputProps } from 'react-native';
import { useServices } from '../state/app-context';
import { Column } from './layout';
import { Text } from './Text';
import { colours, OUTLINED_STYLE, sizes, spacing, tones, typography } from './theme';

export interface TextFieldProps extends Omit<TextInputProps, 'style'> {
  label: string;
  hint?: string;
  error?: string;
}

export function TextField({ label, hint, error, ...inputProps }: TextFieldProps) {
  const fontSize = typography.body.fontSize * useServices().textScale;
  return (
    <Column gap="xs">
      <Text variant="label">{label}</Text>
      <TextInput
        aria-label={label}
        placeholderTextColor={colours.outline}
        style={[
          styles.input,
          { fontSize },
          inputProps.multiline && styles.multiline,
          error !== undefined && styles.invalid,
        ]}
        {...inputProps}
      />
      {error !== undefined && (
        <Text role="alert" variant="label" colour={tones.danger.foreground}>
          {error}
        </Text>
      )}
      {error === undefined && hint !== undefined && <Text variant="caption">{hint}</Text>}
    </Column>
  );
}

const styles = StyleSheet.create({
  input: {
    ...OUTLINED_STYLE,
    width: '100%',
    minHeight: sizes.target,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    color: colours.ink,
  },
  multiline: { minHeight: 2 * sizes.target, textAlignVertical: 'top' },
  invalid: { borderColor: tones.danger.foreground },
});
