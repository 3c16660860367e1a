import { normaliseText } from '@catch/domain/text';
import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Picture } from '../../../pictures/Picture';
import { Button } from '../../../ui/Button';
import { Grid } from '../../../ui/Grid';
import { Column, Row } from '../../../ui/layout';
import { Option } from '../../../ui/Option';
import { Text } from '../../../ui/Text';
import { TextField } from '../../../ui/TextField';
import { Tile } from '../../../ui/Tile';
import { Prompt, type PromptContent } from './Prompt';
import { PAGE_SIZE, usePagedItems } from './use-paged-items';

const FIRST_RENDER_TILE_COUNT = 9;
/** Three columns fit a phone 320 wide. */
export const MIN_TILE_WIDTH = 96;
/** For site names, and the scientific names in search results. */
const MIN_WIDE_TILE_WIDTH = 148;
/** Divides `PAGE_SIZE`, so that a page fills its rows. */
const MAX_TILE_COLUMNS = 4;

export interface TileContent {
  value: string;
  label: string;
  /** Shown in search results, and where several tiles share `label`. */
  qualifier?: string;
  /** Without one, the item is drawn as a wider, lower option. */
  picture?: string;
}

export interface PickerProps {
  prompt: PromptContent;
  /** `button` where a tap starts something rather than marking an answer. */
  role: 'button' | 'radio' | 'checkbox';
  selectedValues: string[];
  onSelect: (value: string) => void;
}

interface TilePickerProps<Item> extends PickerProps {
  items: Item[];

  describeItem: (item: Item) => TileContent;
  /** Replaces the search of `items` by label. */
  searchItems?: (query: string) => Item[];
  renderSearchFooter?: (query: string) => ReactNode;
}

/** A prompt and its tiles in a fixed order, a page at a time, with a search if there are more. */
export function TilePicker<Item>({
  prompt,
  role,
  selectedValues,
  onSelect,
  items,
  describeItem,
  searchItems,
  renderSearchFooter,
}: TilePickerProps<Item>) {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState<string>();
  const query = searchText?.trim() ?? '';
  const matches = query ? (searchItems ?? searchLabels)(query) : items;
  const { visibleItems, moreButton, showFirstPage } = usePagedItems(
    matches,
    FIRST_RENDER_TILE_COUNT,
  );
  const tiles = visibleItems.map(describeItem);
  const hasLongLabels = query !== '' || tiles[0]?.picture === undefined;
  const isSearchable = searchItems !== undefined || items.length > PAGE_SIZE;

  function searchLabels(text: string): Item[] {
    const normalisedText = normaliseText(text);
    return items.filter((item) => normaliseText(describeItem(item).label).includes(normalisedText));
  }

  function getCaption({ label, qualifier }: TileContent): string | undefined {
    const isAmbiguous = query !== '' || tiles.filter((tile) => tile.label === label).length > 1;
    return isAmbiguous && qualifier !== label ? qualifier : undefined;
  }

  function renderTile(tile: TileContent) {
    const { value, label, picture } = tile;
    const props = {
      label,
      selected: selectedValues.includes(value),
      onPress: () => onSelect(value),
    };
    if (picture === undefined) {
      return role === 'button' ? (
        <Button key={value} {...props} />
      ) : (
        <Option key={value} {...props} role={role} />
      );
    }
    return (
      <Tile
        key={value}
        {...props}
        role={role}
        caption={getCaption(tile)}
        picture={<Picture name={picture} />}
      />
    );
  }

  function changeSearchText(text: string | undefined) {
    setSearchText(text);
    showFirstPage();
  }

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
              onPress={() => setSearchText('')}
            />
          )}
        </Prompt>
      ) : (
        <SearchField text={searchText} onChange={changeSearchText} />
      )}
      {role === 'checkbox' && <Text variant="caption">{t('entry.chooseAll')}</Text>}
      <Grid
        minColumnWidth={hasLongLabels ? MIN_WIDE_TILE_WIDTH : MIN_TILE_WIDTH}
        maxColumnCount={MAX_TILE_COLUMNS}
      >
        {tiles.map(renderTile)}
      </Grid>
      {query !== '' && matches.length === 0 && <Text variant="strong">{t('entry.notInList')}</Text>}
      {moreButton}
      {query !== '' && renderSearchFooter?.(query)}
    </>
  );
}

interface SearchFieldProps {
  text: string;
  /** `undefined` closes the search. */
  onChange: (text: string | undefined) => void;
}

function SearchField({ text, onChange }: SearchFieldProps) {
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
      <Button
        icon={X}
        iconPosition="only"
        label={t('entry.closeSearch')}
        onPress={() => onChange(undefined)}
      />
    </Row>
  );
}
