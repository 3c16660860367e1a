import { use, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatters, type Formatters } from '../i18n/formatters';
import { Button } from '../ui/Button';
import { alignDecimals, chooseDecimalPlaces } from './decimals';
import { IsPrintingContext } from './printing';
import { ResponsiveTable } from './ResponsiveTable';

const INITIAL_ROW_COUNT = 7;
const PAGE_ROW_COUNT = 100;
const UNKNOWN_MARK = '–';

export interface NumberColumn<Item> {
  heading: string;
  /** Returns undefined where the value is unknown, which is not 0. */
  getValue: (item: Item) => number | undefined;
  decimalPlaces?: number;
  /** Returns text to show below the value. */
  getNote?: (item: Item) => string | undefined;
}

interface ChartTableProps<Item> {
  label: string;
  items: Item[];
  nameHeading: string;
  getName: (item: Item) => string;
  columns: NumberColumn<Item>[];
}

/** A chart's values. A long table starts with its first rows. */
export function ChartTable<Item>({
  label,
  items,
  nameHeading,
  getName,
  columns,
}: ChartTableProps<Item>) {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const [rowCount, setRowCount] = useState(INITIAL_ROW_COUNT);
  const shownItems = use(IsPrintingContext) ? items : items.slice(0, rowCount);
  const hiddenCount = items.length - shownItems.length;
  const numberColumns = columns.map((column) => {
    const cells = formatCells(column, shownItems, formatters);
    return {
      heading: column.heading,
      getText: (rowIndex: number) => cells[rowIndex]!,
      numeric: true,
    };
  });
  return (
    <>
      <ResponsiveTable
        label={label}
        items={shownItems.map((_, rowIndex) => rowIndex)}
        getKey={String}
        columns={[
          { heading: nameHeading, getText: (rowIndex) => getName(shownItems[rowIndex]!) },
          ...numberColumns,
        ]}
      />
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

function formatCells<Item>(
  column: NumberColumn<Item>,
  items: Item[],
  { formatNumber, decimalMark }: Formatters,
): string[] {
  const values = items.map(column.getValue);
  const decimalPlaces = chooseDecimalPlaces(values, column.decimalPlaces ?? 0);
  const texts = values.map((value = 0) => formatNumber(value, decimalPlaces));
  return alignDecimals(texts, decimalMark).map((text, index) => {
    if (values[index] === undefined) return UNKNOWN_MARK;
    const note = column.getNote?.(items[index]!);
    return note ? `${text}\n${note}` : text;
  });
}
