import { use, type ComponentProps } from 'react';
import { useWindowDimensions } from 'react-native';
import { ValueRow } from '../records/ValueRow';
import { DataTable } from '../ui/DataTable';
import { Column, Divider } from '../ui/layout';
import { Text } from '../ui/Text';
import { useTextScale } from '../ui/text-scale';
import { colours } from '../ui/theme';
import { IsPrintingContext } from './printing';

/** Below this width, at normal text size, only a table's first column would be in view. */
const MIN_TABLE_WIDTH = 240;

/** A `DataTable` that becomes a list, titled by its first column, where text is very large. */
export function ResponsiveTable<Item>(props: ComponentProps<typeof DataTable<Item>>) {
  const fitsColumns = useWindowDimensions().width / useTextScale() >= MIN_TABLE_WIDTH;
  if (fitsColumns || use(IsPrintingContext)) return <DataTable {...props} />;

  const { label, items, getKey } = props;
  const [titleColumn, ...valueColumns] = props.columns;
  return (
    <Column role="list" aria-label={label} gap="sm">
      {items.map((item) => (
        <Column key={getKey(item)} role="listitem" gap="xs">
          <Divider />
          <Text variant="strong" colour={colours.sea}>
            {titleColumn?.getText(item)}
          </Text>
          {valueColumns.map(({ heading, getText }) => (
            <ValueRow key={heading} label={heading} value={getText(item)} />
          ))}
        </Column>
      ))}
    </Column>
  );
}
