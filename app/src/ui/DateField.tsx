import { getLocalDate, isCalendarDate } from '@catch/domain/time';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../i18n/formatters';
import { useClient, useProfile } from '../state/app-context';
import { Button } from './Button';
import { Calendar } from './Calendar';
import { Dialog } from './Dialog';
import { PickerButton } from './PickerButton';
import { TextField } from './TextField';

interface DateFieldProps {
  label: string;
  /** YYYY-MM-DD, or undefined for any date. */
  value: string | undefined;
  onChange: (date: string | undefined) => void;
  /** Removes the button that clears the date. */
  required?: boolean;
}

/** A date, typed or picked from a calendar. */
export function DateField({ label, value, onChange, required }: DateFieldProps) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const [isOpen, setIsOpen] = useState(false);

  function selectDate(date: string | undefined) {
    setIsOpen(false);
    onChange(date);
  }

  return (
    <>
      <PickerButton
        label={label}
        valueText={value ? formatDate(value) : t('common.anyDate')}
        icon={CalendarDays}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Dialog title={label} onClose={() => setIsOpen(false)}>
          <DatePicker value={value} onChange={selectDate} required={required} />
        </Dialog>
      )}
    </>
  );
}

function DatePicker({ value, onChange, required }: Omit<DateFieldProps, 'label'>) {
  const { t } = useTranslation();
  const { nowMs } = useClient().device.readClock();
  const today = getLocalDate(nowMs, useProfile().organisation.utcOffsetMinutes);
  const [typedText, setTypedText] = useState('');
  const example = t('common.dateExample', { date: today });

  function changeText(text: string) {
    setTypedText(text);
    if (isCalendarDate(text)) onChange(text);
  }

  return (
    <>
      <TextField
        label={t('common.typeDate')}
        hint={example}
        error={typedText.length >= today.length ? example : undefined}
        value={typedText}
        onChangeText={changeText}
        keyboardType="numbers-and-punctuation"
      />
      <Calendar value={value} initialDate={today} onChange={onChange} />
      {!required && <Button label={t('common.anyDate')} onPress={() => onChange(undefined)} />}
    </>
  );
}
