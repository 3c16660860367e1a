import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Calendar } from '../../../ui/Calendar';
import { Dialog } from '../../../ui/Dialog';
import { Grid } from '../../../ui/Grid';
import { TapShield } from '../../../ui/TapShield';
import { Tile } from '../../../ui/Tile';
import { useGuardedAction } from '../DoubleTapGuard';

const listTwoDigitNumbers = (length: number, interval: number) =>
  Array.from({ length }, (_, index) => String(index * interval).padStart(2, '0'));
const HOURS = listTwoDigitNumbers(24, 1);
const MINUTES = listTwoDigitNumbers(12, 5);

export type DateTimePart = 'date' | 'hour' | 'minute';

/** YYYY-MM-DD and HH:mm, in the organisation's time zone. */
export interface LocalDateTime {
  date: string;
  time: string;
}

interface DateTimeDialogProps {
  firstPart: DateTimePart;
  /** Without one, the time is asked after the date. */
  value: LocalDateTime | undefined;
  initialDate: string;
  onChange: (value: LocalDateTime) => void;
  onClose: () => void;
}

export function DateTimeDialog({
  firstPart,
  value,
  initialDate,
  onChange,
  onClose,
}: DateTimeDialogProps) {
  const { t } = useTranslation();
  const [part, setPart] = useState(firstPart);
  const [date, setDate] = useState(value?.date ?? initialDate);
  const [hour, setHour] = useState('');
  const submitValue = useGuardedAction(onChange);

  function selectDate(selectedDate: string) {
    if (value) return submitValue({ ...value, date: selectedDate });
    setDate(selectedDate);
    setPart('hour');
  }

  function selectHour(selectedHour: string) {
    setHour(selectedHour);
    setPart('minute');
  }

  return (
    <Dialog title={t(`entry.time.parts.${part}`)} onClose={onClose}>
      {part === 'date' && (
        <Calendar value={value?.date} initialDate={initialDate} onChange={selectDate} />
      )}
      {part === 'hour' && (
        <Grid minColumnWidth={64}>
          {HOURS.map((option) => (
            <Tile key={option} label={option} onPress={() => selectHour(option)} />
          ))}
        </Grid>
      )}
      {part === 'minute' && (
        <Grid minColumnWidth={90} maxColumnCount={4}>
          {MINUTES.map((minute) => `${hour}:${minute}`).map((time) => (
            <Tile key={time} label={time} onPress={() => submitValue({ date, time })} />
          ))}
        </Grid>
      )}
      {/* A double tap on an hour must not also choose a minute. */}
      <TapShield key={part} />
    </Dialog>
  );
}
