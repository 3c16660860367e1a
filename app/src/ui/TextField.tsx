import type { ComponentProps } from 'react';
import { StyleSheet, TextInput } from 'react-native';
import { useServices } from '../state/app-context';
import { Field, type FieldProps } from './Field';
import { colours, OUTLINED_STYLE, sizes, spacing, tones, typography } from './theme';

export type TextFieldProps = FieldProps & Omit<ComponentProps<typeof TextInput>, 'style'>;

export function TextField({ label, hint, error, ...inputProps }: TextFieldProps) {
  const fontSize = typography.body.fontSize * useServices().textScale;
  return (
    <Field label={label} hint={hint} error={error}>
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
    </Field>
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
