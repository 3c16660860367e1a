import { normaliseText } from '@catch/domain/text';
import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { useEffect, useEffectEvent, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../ui/Button';
import { Column, Row } from '../../../ui/layout';
import { Text } from '../../../ui/Text';
import { useIsWideLayout } from '../../../ui/text-scale';
import { TextField } from '../../../ui/TextField';
import { useGuardedAction } from '../DoubleTapGuard';
import { Prompt, type PromptContent } from './Prompt';
import { TileGrid, type SelectionProps, type TileContent } from './TileGrid';
import { PAGE_SIZE, usePagedItems } from './use-paged-items';
import { useStepState } from './use-step-state';

const FIRST_RENDER_TILE_COUNT = 9;
/** More than a phone shows above its keyboard. */
const SEARCH_PAGE_SIZE = 6;

export interface PickerProps extends SelectionProps {
  prompt: PromptContent;
}

interface TilePickerProps<Item> extends PickerProps {
  items: Item[];
  describeItem: (item: Item, isSearchResult?: boolean) => TileContent;
  /** Replaces the search of `items` by label. */
  searchItems?: (query: string) => Item[];
  renderSearchFooter?: (query: string) => ReactNode;
}

/** A prompt and its tiles in a fixed order, a page at a time, with a search if there are more. */
export function TilePicker<Item>({
  prompt,
  items,
  describeItem,
  searchItems,
  renderSearchFooter,
  ...selectionProps
}: TilePickerProps<Item>) {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useStepState<string | undefined>(undefined);
  const isSearchOpen = searchText !== undefined;
  const isWideLayout = useIsWideLayout();
  const pageSize = isSearchOpen && !isWideLayout ? SEARCH_PAGE_SIZE : PAGE_SIZE;
  const query = searchText?.trim() ?? '';
  const matches = query ? (searchItems ?? searchLabels)(query) : items;
  const { visibleItems, moreButton, showFirstPage } = usePagedItems(
    matches,
    FIRST_RENDER_TILE_COUNT,
    pageSize,
  );
  const tiles = visibleItems.map((item) => describeItem(item, query !== ''));
  const isSearchable = searchItems !== undefined || items.length > PAGE_SIZE;

  const buildSearchIndex = useEffectEvent(() => searchItems?.(''));
  useEffect(() => {
    if (!isSearchOpen) return undefined;
    // The first search builds the index. This one does so while the keyboard is still opening.
    const timer = setTimeout(() => buildSearchIndex(), 0);
    return () => clearTimeout(timer);
  }, [isSearchOpen]);

  function searchLabels(text: string): Item[] {
    const normalisedText = normaliseText(text);
    return items.filter((item) => normaliseText(describeItem(item).label).includes(normalisedText));
  }

  function changeSearchText(text: string | undefined) {
    setSearchText(text);
    showFirstPage();
  }
  const toggleSearch = useGuardedAction(() => changeSearchText(isSearchOpen ? undefined : ''));

  return (
    <>
      {/* The search field replaces the prompt, which leaves room for results above the keyboard. */}
      {searchText === undefined ? (
        <Prompt {...prompt}>
          {isSearchable && (
            <Button
              icon={Search}
              iconPosition="only"
              label={t('common.search')}
              onPress={toggleSearch}
            />
          )}
        </Prompt>
      ) : (
        <SearchField text={searchText} onChange={changeSearchText} onClose={toggleSearch} />
      )}
      {selectionProps.role === 'checkbox' && <Text variant="caption">{t('entry.chooseAll')}</Text>}
      {/* Two grids, so that a long name after More does not rearrange the first page. */}
      <Column gap="sm">
        <TileGrid {...selectionProps} tiles={tiles.slice(0, pageSize)} />
        {tiles.length > pageSize && <TileGrid {...selectionProps} tiles={tiles.slice(pageSize)} />}
      </Column>
      {query !== '' && matches.length === 0 && <Text variant="strong">{t('entry.notInList')}</Text>}
      {moreButton}
      {query !== '' && renderSearchFooter?.(query)}
    </>
  );
}

interface SearchFieldProps {
  text: string;
  onChange: (text: string) => void;
  onClose: () => void;
}

function SearchField({ text, onChange, onClose }: SearchFieldProps) {
  const { t } = useTranslation();
  return (
    <Row gap="sm" align="flex-end">
      <Column fill>
        <TextField
          autoFocus
          autoCorrect={false}
          autoCapitalize="none"
          label={t('common.search')}
          value={text}
          onChangeText={onChange}
        />
      </Column>
      <Button icon={X} iconPosition="only" label={t('entry.closeSearch')} onPress={onClose} />
    </Row>
  );
}
