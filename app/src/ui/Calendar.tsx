import { getMonth, listDatesOfMonth } from '@catch/domain/calendar';
import dayjs from 'dayjs';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useFormatters } from '../i18n/formatters';
import { Column, Row } from './layout';
import { MonthStepper } from './MonthStepper';
import { Text } from './Text';
import { useIsCompact } from './text-scale';
import { colours, sizes } from './theme';
import { Touchable } from './Touchable';

const DAYS_PER_WEEK = 7;
const CELL_WIDTH_PERCENT = 14.28;

interface CalendarProps {
  /** Dates are YYYY-MM-DD. */
  value: string | undefined;
  /** Its month is shown while there is no `value`. */
  initialDate: string;
  onChange: (date: string) => void;
}

/** A month of days to tap. Weeks start on Monday. */
export function Calendar({ value, initialDate, onChange }: CalendarProps) {
  const { formatDate } = useFormatters();
  const [month, setMonth] = useState(getMonth(value ?? initialDate));
  const dayVariant = useIsCompact() ? 'small' : 'label';
  const dates = listDatesOfMonth(month);
  const leadingCellCount = (dayjs(`${month}-01`).day() + DAYS_PER_WEEK - 1) % DAYS_PER_WEEK;

  return (
    <Column gap="sm">
      <MonthStepper month={month} onChange={setMonth} />
      <Row wrap gap="none">
        <View style={{ width: `${leadingCellCount * CELL_WIDTH_PERCENT}%` }} />
        {dates.map((date, index) => (
          <Touchable
            key={date}
            role="radio"
            aria-label={formatDate(date)}
            aria-checked={date === value}
            onPress={() => onChange(date)}
            style={[styles.day, date === value && styles.selected]}
          >
            <Text variant={dayVariant} colour={date === value ? colours.surface : colours.ink}>
              {index + 1}
            </Text>
          </Touchable>
        ))}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  day: {
    width: `${CELL_WIDTH_PERCENT}%`,
    minHeight: sizes.target,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: sizes.radius,
  },
  selected: { backgroundColor: colours.sea },
});
