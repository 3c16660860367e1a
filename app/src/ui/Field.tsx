import type { ReactNode } from 'react';
import { Column } from './layout';
import { Text } from './Text';
import { tones } from './theme';

export interface FieldProps {
  label: string;
  hint?: string;
  /** Replaces `hint`. */
  error?: string;
}

/** The label above a form control, and the hint or error below it. */
export function Field({ label, hint, error, children }: FieldProps & { children: ReactNode }) {
  return (
    <Column gap="xs">
      <Text variant="label">{label}</Text>
      {children}
      {error !== undefined && (
        <Text role="alert" variant="label" colour={tones.danger.foreground}>
          {error}
        </Text>
      )}
      {error === undefined && hint !== undefined && <Text variant="caption">{hint}</Text>}
    </Column>
  );
}
