import { useRoute, type RouteProp } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ErrorState, LoadingState } from '../../ui/QueryState';
import { Screen } from '../../ui/Screen';
import { CorrectionForm } from './correction/CorrectionForm';
import { useFormConfig, useRecordDetail } from './record-queries';
import type { ReviewParams } from './routes';

export function CorrectRecordScreen() {
  const { t } = useTranslation();
  const { params } = useRoute<RouteProp<ReviewParams, 'CorrectRecord'>>();
  const recordQuery = useRecordDetail(params.recordId);
  const configQuery = useFormConfig(recordQuery.data?.configId);
  const [restartCount, setRestartCount] = useState(0);

  if (recordQuery.data && configQuery.data) {
    return (
      <CorrectionForm
        key={`${params.recordId}/${restartCount}`}
        record={recordQuery.data}
        fields={configQuery.data.fields}
        onRestart={() => setRestartCount(restartCount + 1)}
      />
    );
  }
  const { error, refetch } = recordQuery.data ? configQuery : recordQuery;
  return (
    <Screen title={t('review.correction.title')} width="wide">
      {error ? <ErrorState error={error} onRetry={refetch} /> : <LoadingState />}
    </Screen>
  );
}
