import { ERASE_KEY, MINUS_KEY } from '@catch/client/entry/keypad';
import Delete from 'lucide-react-native/icons/delete';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Icon } from '../../../ui/Icon';
import { Row } from '../../../ui/layout';
import { Text } from '../../../ui/Text';
import { useIsCompact } from '../../../ui/text-scale';
import { colours, OUTLINED_STYLE, sizes, spacing } from '../../../ui/theme';
import { Touchable } from '../../../ui/Touchable';
import { useSafeHeight } from './use-safe-height';

/** A lower window has lower keys, which leaves room for the prompt. */
const MIN_FULL_KEY_WINDOW_HEIGHT = 640;

const DIGIT_ROWS = [
  ['1', '2', '3'],
  ['4', '5', '6'],
  ['7', '8', '9'],
];

interface KeysProps {
  /** Undefined for whole numbers. */
  decimalMark: string | undefined;
  allowsNegative: boolean;
  onPress: (key: string) => void;
}

export const Keys = memo(function Keys({ decimalMark, allowsNegative, onPress }: KeysProps) {
  const { t } = useTranslation();
  const isCompact = useIsCompact();
  const isLowWindow = useSafeHeight() < MIN_FULL_KEY_WINDOW_HEIGHT;
  const digitVariant = isCompact ? 'heading' : 'prompt';
  const signVariant = isCompact ? 'heading' : 'number';

  const renderKey = (key: string, label: string, content: ReactNode) => (
    <Touchable
      key={key}
      aria-label={label}
      onPress={() => onPress(key)}
      style={[styles.key, isLowWindow && styles.lowKey]}
      pressedStyle={styles.pressedKey}
    >
      {content}
    </Touchable>
  );
  const renderDigit = (digit: string) =>
    renderKey(digit, digit, <Text variant={digitVariant}>{digit}</Text>);
  const renderSign = (sign: string, label: string) =>
    renderKey(sign, label, <Text variant={signVariant}>{sign}</Text>);

  return (
    <>
      {DIGIT_ROWS.map((digits) => (
        <Row key={digits.join()} gap="xs" align="stretch">
          {digits.map(renderDigit)}
        </Row>
      ))}
      <Row gap="xs" align="stretch">
        <Row fill gap="xs" align="stretch">
          {allowsNegative && renderSign(MINUS_KEY, t('entry.number.minus'))}
          {decimalMark !== undefined && renderSign(decimalMark, t('entry.number.decimalMark'))}
        </Row>
        <Row fill align="stretch">
          {renderDigit('0')}
        </Row>
        <Row fill align="stretch">
          {renderKey(
            ERASE_KEY,
            t('entry.number.backspace'),
            <Icon icon={Delete} size={spacing.xxl} />,
          )}
        </Row>
      </Row>
    </>
  );
});

const styles = StyleSheet.create({
  key: {
    ...OUTLINED_STYLE,
    flex: 1,
    minHeight: sizes.key,
    alignItems: 'center',
    justifyContent: 'center',
  },
  lowKey: { minHeight: sizes.target },
  pressedKey: { backgroundColor: colours.dune },
});
