import { formatInstant, getLocalDate, getLocalTime, parseLocalTime } from '@catch/domain/time';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useCatalogue, useProfile } from '../../../state/app-context';
import { DateField } from '../../../ui/DateField';
import { Grid } from '../../../ui/Grid';
import { Select } from '../../../ui/Select';
import { TextField } from '../../../ui/TextField';
import { INPUT_GRID } from './QuestionGrid';
import type { CorrectionState } from './use-correction';

const TIME_PATTERN = /^([01]\d|2[0-3]):[0-5]\d$/;

export function SiteAndTimeFields({ correction }: { correction: CorrectionState }) {
  const { t } = useTranslation();
  const { sites } = useCatalogue();
  const { utcOffsetMinutes } = useProfile().organisation;
  const { original, draft, hasValidTime, setDraft } = correction;
  const [local, setLocal] = useState({
    date: getLocalDate(original.occurredAt, utcOffsetMinutes),
    time: getLocalTime(original.occurredAt, utcOffsetMinutes),
  });
  const timeError = draft.occurredAt
    ? t('rejections.codes.time_in_future')
    : t('review.correction.timeFormat');

  function changeTime({ date = local.date, time = local.time }: Partial<typeof local>) {
    setLocal({ date, time });
    const occurredAt = TIME_PATTERN.test(time)
      ? formatInstant(parseLocalTime(date, time, utcOffsetMinutes))
      : undefined;
    setDraft({ ...draft, occurredAt });
  }

  return (
    <Grid {...INPUT_GRID}>
      <Select
        label={t('records.answers.site')}
        options={sites.map(({ id, name }) => ({ value: id, label: name }))}
        value={draft.landingSiteId}
        onChange={(landingSiteId) => setDraft({ ...draft, landingSiteId })}
      />
      <DateField
        required
        label={t('review.correction.date')}
        value={local.date}
        onChange={(date) => changeTime({ date })}
      />
      <TextField
        label={t('review.correction.time')}
        value={local.time}
        error={hasValidTime ? undefined : timeError}
        keyboardType="numbers-and-punctuation"
        onChangeText={(time) => changeTime({ time })}
      />
    </Grid>
  );
}
