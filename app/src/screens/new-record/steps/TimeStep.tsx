import type { TimeContent } from '@catch/client/entry/step-content';
import { formatInstant, getLocalDate, getLocalTime, parseLocalTime } from '@catch/domain/time';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Clock from 'lucide-react-native/icons/clock';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../../i18n/formatters';
import { describeRejection } from '../../../records/describe-rejection';
import { useClient, useProfile } from '../../../state/app-context';
import { Button } from '../../../ui/Button';
import { Card, Column } from '../../../ui/layout';
import { Notice } from '../../../ui/Notice';
import { Text } from '../../../ui/Text';
import { useStep } from '../step-context';
import { DateTimeDialog, type DateTimePart, type LocalDateTime } from './DateTimeDialog';
import { Prompt } from './Prompt';
import { NextButton, StepFrame } from './StepFrame';

export function TimeStep({ occurredAt, isToday, rejection }: TimeContent) {
  const { t, i18n } = useTranslation();
  const { formatDate } = useFormatters();
  const { device, views } = useClient();
  const { utcOffsetMinutes } = useProfile().organisation;
  const { changeDraft } = useStep();
  const [editedPart, setEditedPart] = useState<DateTimePart>();

  const value =
    occurredAt === undefined
      ? undefined
      : {
          date: getLocalDate(occurredAt, utcOffsetMinutes),
          time: getLocalTime(occurredAt, utcOffsetMinutes),
        };
  // A clock that was reset can be years out, so the calendar opens at the last sync.
  const initialDate = getLocalDate(
    views.syncStatus.getSnapshot().lastSyncAt ?? device.readClock().nowMs,
    utcOffsetMinutes,
  );

  function changeValue({ date, time }: LocalDateTime) {
    const epochMs = parseLocalTime(date, time, utcOffsetMinutes);
    setEditedPart(undefined);
    changeDraft((current) => ({ ...current, occurredAt: formatInstant(epochMs) }));
  }

  return (
    <StepFrame
      action={<NextButton disabled={!value || rejection !== undefined} />}
      footer={
        rejection && (
          <Notice
            tone="danger"
            message={describeRejection(rejection, { t, language: i18n.language, fields: [] })}
          />
        )
      }
    >
      <Prompt picture="date" text={t('entry.time.prompt')} />
      {value ? (
        <Card align="center" gap="xs">
          <Text variant="number">{value.time}</Text>
          <Text variant="heading" align="center">
            {isToday
              ? t('entry.time.today', { date: formatDate(value.date) })
              : formatDate(value.date)}
          </Text>
        </Card>
      ) : (
        <Notice tone="warning" message={t('entry.time.clockSuspect')} />
      )}
      <Column gap="sm">
        <Button
          variant={value ? 'secondary' : 'primary'}
          icon={CalendarDays}
          label={value ? t('entry.time.changeDate') : t('entry.time.chooseDate')}
          onPress={() => setEditedPart('date')}
        />
        {value && (
          <Button
            icon={Clock}
            label={t('entry.time.changeTime')}
            onPress={() => setEditedPart('hour')}
          />
        )}
      </Column>
      {editedPart && (
        <DateTimeDialog
          firstPart={editedPart}
          value={value}
          initialDate={initialDate}
          onChange={changeValue}
          onClose={() => setEditedPart(undefined)}
        />
      )}
    </StepFrame>
  );
}
