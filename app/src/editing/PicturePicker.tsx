import { PICTURE_NAMES, type PictureCategory } from '@catch/domain/pictures';
import { normaliseText } from '@catch/domain/text';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Picture } from '../pictures/Picture';
import { PictureListRow } from '../records/PictureRow';
import { Dialog } from '../ui/Dialog';
import { Grid } from '../ui/Grid';
import { Column } from '../ui/layout';
import { Text } from '../ui/Text';
import { TextField } from '../ui/TextField';
import { Tile } from '../ui/Tile';

const ALL_CATEGORIES = Object.keys(PICTURE_NAMES) as PictureCategory[];
const MIN_TILE_WIDTH = 124;

interface PicturePickerProps {
  value: string;
  onChange: (pictureName: string) => void;
  /** Offered in this order. The default is all of them. */
  categories?: PictureCategory[];
}

/** A form field that shows a drawing and opens a grid of the others. */
export function PicturePicker({ value, onChange, categories }: PicturePickerProps) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const selectedName = listPictureNames().find((name) => name === value);

  function selectPicture(pictureName: string) {
    setIsOpen(false);
    onChange(pictureName);
  }

  return (
    <>
      <PictureListRow
        title={t('catalogue.picture')}
        subtitle={selectedName ? t(`catalogue.pictures.${selectedName}`) : t('common.choose')}
        picture={<Picture name={value} />}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Dialog title={t('catalogue.picture')} onClose={() => setIsOpen(false)}>
          <PictureGrid value={value} onChange={selectPicture} categories={categories} />
        </Dialog>
      )}
    </>
  );
}

function PictureGrid({ value, onChange, categories }: PicturePickerProps) {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const pictures = listPictureNames(categories)
    .map((name) => ({ name, label: t(`catalogue.pictures.${name}`) }))
    .filter(({ label }) => normaliseText(label).includes(normaliseText(query)));
  return (
    <>
      <TextField label={t('common.search')} value={query} onChangeText={setQuery} />
      <Column role="radiogroup" aria-label={t('catalogue.picture')}>
        <Grid minColumnWidth={MIN_TILE_WIDTH}>
          {pictures.map(({ name, label }) => (
            <Tile
              key={name}
              role="radio"
              label={label}
              picture={<Picture name={name} />}
              selected={name === value}
              onPress={() => onChange(name)}
            />
          ))}
        </Grid>
      </Column>
      {pictures.length === 0 && <Text variant="caption">{t('common.noMatch')}</Text>}
    </>
  );
}

function listPictureNames(categories = ALL_CATEGORIES) {
  return categories.flatMap((category) => [...PICTURE_NAMES[category]]);
}
