import { memo } from 'react';
import useLatestCallback from 'use-latest-callback';
import { Picture } from '../../../pictures/Picture';
import { Button } from '../../../ui/Button';
import { Grid } from '../../../ui/Grid';
import { Option } from '../../../ui/Option';
import { useIsWideLayout } from '../../../ui/text-scale';
import { sizes, typography } from '../../../ui/theme';
import { Tile } from '../../../ui/Tile';
import { estimateWidestWord } from './word-width';

/** Three columns fit a phone 320 wide. */
export const MIN_TILE_WIDTH = 96;
const TABLET_PICTURE_SIZE = 112;
const MIN_OPTION_WIDTH = 148;
/** The width of a cell that its text cannot use: gutter, border, padding and any radio mark. */
const TILE_INSET = 19;
const OPTION_INSET = 67;
/** Divides `PAGE_SIZE`, so that a page fills its rows. */
const MAX_COLUMN_COUNT = 4;

export interface TileContent {
  value: string;
  label: string;
  caption?: string;
  /** Without one, the item is drawn as a wider, lower option. */
  picture?: string;
}

export interface SelectionProps {
  /** `button` where a tap starts something rather than marking an answer. */
  role: 'button' | 'radio' | 'checkbox';
  selectedValues: string[];
  onSelect: (value: string) => void;
}

/** Has as many columns as fit without a line break inside a word. */
export function TileGrid({
  tiles,
  role,
  selectedValues,
  onSelect,
}: SelectionProps & { tiles: TileContent[] }) {
  const pictureSize = useIsWideLayout() ? TABLET_PICTURE_SIZE : sizes.picture;
  const selectValue = useLatestCallback(onSelect);
  return (
    <Grid minColumnWidth={getMinColumnWidth(tiles)} maxColumnCount={MAX_COLUMN_COUNT}>
      {tiles.map((tile, index) => (
        <GridTile
          // By index, so that a keystroke in a search updates the tiles instead of remounting them.
          key={index}
          {...tile}
          role={role}
          selected={selectedValues.includes(tile.value)}
          pictureSize={pictureSize}
          onSelect={selectValue}
        />
      ))}
    </Grid>
  );
}

interface GridTileProps extends TileContent, Omit<SelectionProps, 'selectedValues'> {
  selected: boolean;
  pictureSize: number;
}

const GridTile = memo(function GridTile({
  value,
  label,
  caption,
  picture,
  pictureSize,
  role,
  selected,
  onSelect,
}: GridTileProps) {
  const props = { label, selected, onPress: () => onSelect(value) };
  if (picture === undefined) {
    return role === 'button' ? <Button {...props} /> : <Option {...props} role={role} />;
  }
  return (
    <Tile
      {...props}
      role={role}
      caption={caption === label ? undefined : caption}
      picture={<Picture name={picture} size={pictureSize} />}
    />
  );
});

function getMinColumnWidth(tiles: TileContent[]): number {
  const texts = tiles.flatMap(({ label, caption = '' }) => [label, caption]);
  const wordWidth = estimateWidestWord(texts) * typography.label.fontSize;
  return tiles[0]?.picture === undefined
    ? Math.max(MIN_OPTION_WIDTH, wordWidth + OPTION_INSET)
    : Math.max(MIN_TILE_WIDTH, wordWidth + TILE_INSET);
}
