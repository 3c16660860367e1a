import { normaliseText } from '@catch/domain/text';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { Column, Row } from '../../ui/layout';
import { List } from '../../ui/List';
import { Text } from '../../ui/Text';
import { useTextScale } from '../../ui/text-scale';
import { TextField } from '../../ui/TextField';
import { contentWidths } from '../../ui/theme';

const MIN_COLUMN_WIDTH = 380;

interface CatalogueListProps<Item> {
  items: Item[];
  getSearchText: (item: Item) => string;
  renderItem: (item: Item) => ReactElement;
  /** Buttons above the list. */
  actions: ReactNode;
  emptyState: ReactNode;
}

/** A searchable, virtualised list in as many columns as fit. */
export function CatalogueList<Item extends { id: string }>({
  items,
  getSearchText,
  renderItem,
  actions,
  emptyState,
}: CatalogueListProps<Item>) {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const width = Math.min(useWindowDimensions().width, contentWidths.wide);
  const columnCount = Math.max(1, Math.floor(width / (MIN_COLUMN_WIDTH * useTextScale())));
  const normalisedQuery = normaliseText(query);
  const matches = items.filter(
    (item) => !normalisedQuery || normaliseText(getSearchText(item)).includes(normalisedQuery),
  );

  return (
    <List
      items={splitIntoRows(matches, columnCount)}
      getKey={(row) => row.map((item) => item?.id).join()}
      header={
        <Column>
          <Row wrap gap="sm">
            {actions}
          </Row>
          {items.length === 0 ? (
            emptyState
          ) : (
            <TextField
              label={t('common.search')}
              value={query}
              onChangeText={setQuery}
              autoCorrect={false}
            />
          )}
          {items.length > 0 && matches.length === 0 && (
            <Text variant="caption">{t('common.noMatch')}</Text>
          )}
        </Column>
      }
      renderItem={(row) => (
        <Row align="stretch" gap="sm">
          {row.map((item, index) => (
            <Column key={item?.id ?? index} fill>
              {item && renderItem(item)}
            </Column>
          ))}
        </Row>
      )}
    />
  );
}

/** Pads the last row, so that its cells keep their width. */
function splitIntoRows<Item>(items: Item[], columnCount: number): (Item | undefined)[][] {
  return Array.from({ length: Math.ceil(items.length / columnCount) }, (_row, rowIndex) =>
    Array.from({ length: columnCount }, (_cell, index) => items[rowIndex * columnCount + index]),
  );
}
