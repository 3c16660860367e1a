import Delete from 'lucide-react-native/icons/delete';
import { useRef, type ComponentRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, TextInput } from 'react-native';
import { Picture } from '../../../pictures/Picture';
import { SMALL_PICTURE_SIZE } from '../../../records/AnswerRow';
import { Icon } from '../../../ui/Icon';
import { Column, Row } from '../../../ui/layout';
import { Text } from '../../../ui/Text';
import { colours, OUTLINED_STYLE, sizes, spacing, tones, typography } from '../../../ui/theme';
import { useIsCompact } from '../use-is-compact';

const DIGIT_ROWS = [
  ['1', '2', '3'],
  ['4', '5', '6'],
  ['7', '8', '9'],
];
const MINUS_SIGN = '−';
const MAX_ENTRY_LENGTH = 20;

interface KeypadProps {
  label: string;
  text: string;
  unit: string | undefined;
  /** Shows what the number is about. */
  picture: string | undefined;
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
  picture,
  decimalMark,
  allowsNegative,
  isInvalid,
  onChangeText,
  onSubmit,
}: KeypadProps) {
  const { t } = useTranslation();
  const isCompact = useIsCompact();
  const inputRef = useRef<ComponentRef<typeof TextInput>>(null);

  function enterText(nextText: string) {
    onChangeText(nextText.slice(0, MAX_ENTRY_LENGTH));
    inputRef.current?.focus();
  }

  function enterDecimalMark(mark: string) {
    if (!text.includes(mark)) enterText(/\d/.test(text) ? text + mark : `${text}0${mark}`);
  }

  const renderDigit = (digit: string) => (
    <Key key={digit} label={digit} onPress={() => enterText(text === '0' ? digit : text + digit)}>
      {digit}
    </Key>
  );

  return (
    <Column gap="xs">
      <Row gap="sm" style={[styles.display, isInvalid && styles.invalidDisplay]}>
        {picture !== undefined && <Picture name={picture} size={SMALL_PICTURE_SIZE} />}
        <TextInput
          ref={inputRef}
          autoFocus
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
          <Text variant="prompt" colour={colours.inkMuted}>
            {unit}
          </Text>
        )}
      </Row>
      {DIGIT_ROWS.map((digits) => (
        <Row key={digits.join()} gap="xs" align="stretch">
          {digits.map(renderDigit)}
        </Row>
      ))}
      <Row gap="xs" align="stretch">
        <Row fill gap="xs" align="stretch">
          {allowsNegative && (
            <Key
              label={t('entry.number.minus')}
              onPress={() => enterText(text.startsWith('-') ? text.slice(1) : `-${text}`)}
            >
              {MINUS_SIGN}
            </Key>
          )}
          {decimalMark !== undefined && (
            <Key
              label={t('entry.number.decimalMark')}
              onPress={() => enterDecimalMark(decimalMark)}
            >
              <Text variant={isCompact ? 'prompt' : 'number'}>{decimalMark}</Text>
            </Key>
          )}
        </Row>
        <Row fill align="stretch">
          {renderDigit('0')}
        </Row>
        <Row fill align="stretch">
          <Key label={t('entry.number.backspace')} onPress={() => enterText(text.slice(0, -1))}>
            <Icon icon={Delete} size={spacing.xxl} />
          </Key>
        </Row>
      </Row>
    </Column>
  );
}

function Key({
  label,
  onPress,
  children,
}: {
  label: string;
  onPress: () => void;
  children: ReactNode;
}) {
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={onPress}
      style={({ pressed }) => [styles.key, pressed && styles.pressedKey]}
    >
      {typeof children === 'string' ? <Text variant="prompt">{children}</Text> : children}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  display: {
    minHeight: sizes.target,
    marginBottom: spacing.xs,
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
  key: {
    ...OUTLINED_STYLE,
    flex: 1,
    minHeight: sizes.key,
    alignItems: 'center',
    justifyContent: 'center',
  },
  pressedKey: { backgroundColor: colours.dune },
});
