import { normaliseText } from '@catch/domain/text';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Search from 'lucide-react-native/icons/search';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Picture } from '../../../pictures/Picture';
import { Button } from '../../../ui/Button';
import { Grid } from '../../../ui/Grid';
import { Option } from '../../../ui/Option';
import { Text } from '../../../ui/Text';
import { TextField } from '../../../ui/TextField';
import { Tile } from '../../../ui/Tile';
import { Prompt, type PromptContent } from './Prompt';

const PAGE_SIZE = 12;
/** Three columns fit a phone 320 wide. */
export const MIN_TILE_WIDTH = 96;
const MIN_OPTION_WIDTH = 148;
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
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
  const query = searchText?.trim() ?? '';
  const matches = query ? (searchItems ?? searchLabels)(query) : items;
  const tiles = matches.slice(0, visibleCount).map(describeItem);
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
    if (picture === undefined) return <Option key={value} {...props} role="radio" />;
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

  function changeSearchText(text: string) {
    setSearchText(text);
    setVisibleCount(PAGE_SIZE);
  }

  return (
    <>
      <Prompt {...prompt}>
        {isSearchable && searchText === undefined && (
          <Button
            icon={Search}
            iconPosition="only"
            label={t('common.search')}
            onPress={() => setSearchText('')}
          />
        )}
      </Prompt>
      {role === 'checkbox' && <Text variant="caption">{t('entry.chooseAll')}</Text>}
      {searchText !== undefined && (
        <TextField
          autoFocus
          autoCorrect={false}
          autoCapitalize="none"
          label={t('common.search')}
          value={searchText}
          onChangeText={changeSearchText}
        />
      )}
      <Grid
        minColumnWidth={tiles[0]?.picture === undefined ? MIN_OPTION_WIDTH : MIN_TILE_WIDTH}
        maxColumnCount={MAX_TILE_COLUMNS}
      >
        {tiles.map(renderTile)}
      </Grid>
      {query !== '' && matches.length === 0 && <Text variant="strong">{t('entry.notInList')}</Text>}
      {matches.length > visibleCount && (
        <Button
          icon={ChevronDown}
          label={t('entry.more')}
          onPress={() => setVisibleCount(visibleCount + 2 * PAGE_SIZE)}
        />
      )}
      {query !== '' && renderSearchFooter?.(query)}
    </>
  );
}
