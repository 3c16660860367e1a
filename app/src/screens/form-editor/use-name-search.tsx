import { normaliseText } from '@catch/domain/text';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { TextField } from '../../ui/TextField';

const MIN_SEARCHABLE_COUNT = 21;

/** Filters `items` by name. `searchField` is null for a list that is short enough to scan. */
export function useNameSearch<Item>(items: Item[], getName: (item: Item) => string) {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const normalisedQuery = normaliseText(query);
  const matches = normalisedQuery
    ? items.filter((item) => normaliseText(getName(item)).includes(normalisedQuery))
    : items;
  const isSearchable = items.length >= MIN_SEARCHABLE_COUNT || query !== '';
  const searchField = isSearchable ? (
    <TextField
      label={t('common.search')}
      hint={matches.length === 0 ? t('common.noMatch') : undefined}
      value={query}
      onChangeText={setQuery}
      autoCorrect={false}
    />
  ) : null;
  return { matches, searchField };
}
