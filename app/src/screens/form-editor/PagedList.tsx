import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../ui/Button';
import { Column } from '../../ui/layout';
import { useNameSearch } from './use-name-search';

const FIRST_PAGE_SIZE = 20;
const PAGE_SIZE = 50;

interface PagedListProps<Item> {
  items: Item[];
  /** The element must have a key. */
  renderItem: (item: Item) => ReactElement;
}

/** A long list inside a scroll view, where a virtualised list cannot be. */
export function PagedList<Item>({ items, renderItem }: PagedListProps<Item>) {
  const { t } = useTranslation();
  const [visibleCount, setVisibleCount] = useState(FIRST_PAGE_SIZE);
  const hiddenCount = items.length - visibleCount;
  if (items.length === 0) return null;
  return (
    <Column gap="sm">
      {items.slice(0, visibleCount).map(renderItem)}
      {hiddenCount > 0 && (
        <Button
          variant="quiet"
          label={t('catalogue.import.showMore', { hiddenCount })}
          onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
        />
      )}
    </Column>
  );
}

export function SearchableList<Item>({
  items,
  getName,
  renderItem,
}: PagedListProps<Item> & { getName: (item: Item) => string }) {
  const { matches, searchField } = useNameSearch(items, getName);
  return (
    <>
      {searchField}
      <PagedList items={matches} renderItem={renderItem} />
    </>
  );
}
