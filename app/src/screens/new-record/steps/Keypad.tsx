import { applyKey, MAX_ENTRY_LENGTH } from '@catch/client/entry/keypad';
import { use, useRef, type ComponentRef } from 'react';
import { StyleSheet, TextInput } from 'react-native';
import useLatestCallback from 'use-latest-callback';
import { Picture } from '../../../pictures/Picture';
import { SMALL_PICTURE_SIZE } from '../../../records/AnswerRow';
import { Column, Row } from '../../../ui/layout';
import { Text } from '../../../ui/Text';
import { colours, sizes, spacing, tones, typography } from '../../../ui/theme';
import { LineSubjectContext } from '../step-context';
import { Keys } from './Keys';
import { OnActive } from './OnActive';

interface KeypadProps {
  label: string;
  text: string;
  unit: string | undefined;
  /** Undefined for whole numbers. */
  decimalMark: string | undefined;
  allowsNegative: boolean;
  isInvalid: boolean;
  onChangeText: (text: string) => void;
  /** Called for the Enter key of a hardware keyboard. */
  onSubmit: (() => void) | undefined;
}

/** A number display and its keys. The display is a text input, for hardware keyboards and pasting. */
export function Keypad({
  label,
  text,
  unit,
  decimalMark,
  allowsNegative,
  isInvalid,
  onChangeText,
  onSubmit,
}: KeypadProps) {
  const inputRef = useRef<ComponentRef<typeof TextInput>>(null);
  const focusInput = () => inputRef.current?.focus();
  // Keeps its identity, so that a keystroke does not redraw the keys.
  const pressKey = useLatestCallback((key: string) => {
    onChangeText(applyKey(text, key));
    focusInput();
  });

  return (
    <Column gap="xs">
      <Row gap="sm" style={[styles.display, isInvalid && styles.invalidDisplay]}>
        <LinePicture />
        <TextInput
          ref={inputRef}
          aria-label={label}
          testID="number-input"
          inputMode="none"
          autoComplete="off"
          autoCorrect={false}
          allowFontScaling={false}
          submitBehavior="submit"
          maxLength={MAX_ENTRY_LENGTH}
          value={text}
          onChangeText={onChangeText}
          onSubmitEditing={onSubmit}
          style={styles.input}
        />
        {unit !== undefined && (
          <Text variant="heading" colour={colours.inkMuted}>
            {unit}
          </Text>
        )}
      </Row>
      <Keys decimalMark={decimalMark} allowsNegative={allowsNegative} onPress={pressKey} />
      <OnActive action={focusInput} />
    </Column>
  );
}

/** Shows what the number is about. */
function LinePicture() {
  const lineSubject = use(LineSubjectContext);
  return lineSubject && <Picture name={lineSubject.picture} size={SMALL_PICTURE_SIZE} />;
}

const styles = StyleSheet.create({
  display: {
    minHeight: sizes.target,
    paddingHorizontal: spacing.md,
    borderWidth: 2,
    borderRadius: sizes.radius,
    borderColor: colours.sea,
    backgroundColor: colours.shallows,
  },
  invalidDisplay: {
    borderColor: tones.danger.foreground,
    backgroundColor: tones.danger.background,
  },
  input: {
    ...typography.number,
    flex: 1,
    minWidth: sizes.key,
    padding: 0,
    textAlign: 'right',
    color: colours.ink,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
});
