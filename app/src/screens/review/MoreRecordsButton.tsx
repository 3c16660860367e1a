import { useTranslation } from 'react-i18next';
import { Button } from '../../ui/Button';
import { Column } from '../../ui/layout';
import { ErrorNotice } from '../../ui/Notice';
import type { RecordListQuery } from './record-queries';

export function MoreRecordsButton({ query }: { query: RecordListQuery }) {
  const { t } = useTranslation();
  return (
    <Column>
      <ErrorNotice error={query.error} />
      {query.hasNextPage && (
        <Button
          label={t('review.list.showMore')}
          busy={query.isFetchingNextPage}
          onPress={() => void query.fetchNextPage()}
        />
      )}
    </Column>
  );
}
