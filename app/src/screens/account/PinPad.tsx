import { PIN_LENGTH } from '@catch/domain/accounts';
import Delete from 'lucide-react-native/icons/delete';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../ui/Button';
import { Grid } from '../../ui/Grid';
import { Column, Row } from '../../ui/layout';
import { colours, spacing } from '../../ui/theme';
import { Tile } from '../../ui/Tile';

const UPPER_DIGITS = ['1', '2', '3', '4', '5', '6', '7', '8', '9'];
const DOT_SIZE = 20;

/** Calls `onComplete` at the last digit, and starts again empty. */
export function PinPad({ onComplete }: { onComplete: (pin: string) => void }) {
  const { t } = useTranslation();
  const [digits, setDigits] = useState('');

  function appendDigit(digit: string) {
    const pin = digits + digit;
    setDigits(pin.length < PIN_LENGTH ? pin : '');
    if (pin.length === PIN_LENGTH) onComplete(pin);
  }

  return (
    <Column gap="lg" justify="flex-end" style={styles.pad}>
      <Row
        accessible
        role="img"
        aria-label={t('account.pinProgress', { typed: digits.length, total: PIN_LENGTH })}
        justify="center"
        gap="lg"
      >
        {Array.from({ length: PIN_LENGTH }, (_, index) => (
          <View key={index} style={[styles.dot, index < digits.length && styles.filledDot]} />
        ))}
      </Row>
      <Grid minColumnWidth={1} maxColumnCount={3}>
        {UPPER_DIGITS.map((digit) => (
          <Tile key={digit} label={digit} onPress={() => appendDigit(digit)} />
        ))}
        <View />
        <Tile label="0" onPress={() => appendDigit('0')} />
        <Button
          label={t('common.delete')}
          icon={Delete}
          iconPosition="only"
          large
          onPress={() => setDigits(digits.slice(0, -1))}
          style={styles.eraseKey}
        />
      </Grid>
    </Column>
  );
}

const styles = StyleSheet.create({
  pad: { flexGrow: 1 },
  eraseKey: { flexGrow: 1 },
  dot: {
    width: DOT_SIZE,
    height: DOT_SIZE,
    borderRadius: DOT_SIZE / 2,
    borderWidth: spacing.xs / 2,
    borderColor: colours.sea,
  },
  filledDot: { backgroundColor: colours.sea },
});
