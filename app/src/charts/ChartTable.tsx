import { use, useState, type ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../ui/Button';
import { DataTable } from '../ui/DataTable';
import { IsPrintingContext } from './printing';

const INITIAL_ROW_COUNT = 7;
const PAGE_ROW_COUNT = 100;

/** A chart's values. A long table starts with its first rows. */
export function ChartTable<Item>({ items, ...props }: ComponentProps<typeof DataTable<Item>>) {
  const { t } = useTranslation();
  const [rowCount, setRowCount] = useState(INITIAL_ROW_COUNT);
  const shownItems = use(IsPrintingContext) ? items : items.slice(0, rowCount);
  const hiddenCount = items.length - shownItems.length;
  return (
    <>
      <DataTable {...props} items={shownItems} />
      {hiddenCount > 0 && (
        <Button
          label={t('summary.showMore', { hiddenCount })}
          variant="quiet"
          onPress={() => setRowCount(rowCount + PAGE_ROW_COUNT)}
        />
      )}
    </>
  );
}
