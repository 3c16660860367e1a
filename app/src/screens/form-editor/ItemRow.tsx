import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Languages from 'lucide-react-native/icons/languages';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { getLanguageName } from '../../editing/language-options';
import { Picture } from '../../pictures/Picture';
import { Button } from '../../ui/Button';
import { Column, Row } from '../../ui/layout';
import { Tag } from '../../ui/Tag';
import { Text } from '../../ui/Text';
import { useIsCompact } from '../../ui/text-scale';
import { colours, OUTLINED_STYLE, sizes, spacing } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';
import type { FormItem } from './draft/items';
import { getItemName, listMissingLanguages } from './draft/translations';
import { useEditor } from './editor-context';
import { useFormText } from './use-form-text';

const PICTURE_SIZE = 44;

interface ItemRowProps {
  item: FormItem;
  caption?: string;
  selected?: boolean;
  onPress: () => void;
  /** Tags, shown below the caption. */
  children?: ReactNode;
}

/** A question or choice in its list, with its condition and missing translations. */
export function ItemRow({ item, caption, selected, onPress, children }: ItemRowProps) {
  const { t } = useTranslation();
  const { getName, summariseCondition } = useFormText();
  const missingLanguages = listMissingLanguages(item, useEditor().languages);
  const isCompact = useIsCompact();
  return (
    <Touchable
      testID="form-item"
      onPress={onPress}
      style={[styles.row, selected && styles.selected]}
    >
      {!isCompact && <Picture name={item.icon} size={PICTURE_SIZE} />}
      <Column fill gap="xs">
        <Text variant="strong">{getName(item)}</Text>
        {caption ? <Text variant="caption">{caption}</Text> : null}
        {item.showWhen && <Text variant="caption">{summariseCondition(item.showWhen)}</Text>}
        {children}
        {missingLanguages.length > 0 && (
          <Tag
            tone="warning"
            icon={Languages}
            label={t('editor.list.missingLanguages', {
              languages: missingLanguages.map(getLanguageName).join(', '),
            })}
          />
        )}
      </Column>
    </Touchable>
  );
}

interface OrderRowProps {
  item: FormItem;
  index: number;
  itemCount: number;
  onMove: (index: number) => void;
}

/** Replaces an `ItemRow` while its list is being ordered. */
export function OrderRow({ item, index, itemCount, onMove }: OrderRowProps) {
  const { t, i18n } = useTranslation();
  const name = getItemName(item, i18n.language);
  return (
    <Row style={[styles.row, styles.orderRow]}>
      <Column fill>
        <Text variant="strong">{name}</Text>
      </Column>
      <Button
        icon={ArrowUp}
        iconPosition="only"
        label={t('editor.list.moveUp', { name })}
        disabled={index === 0}
        onPress={() => onMove(index - 1)}
      />
      <Button
        icon={ArrowDown}
        iconPosition="only"
        label={t('editor.list.moveDown', { name })}
        disabled={index === itemCount - 1}
        onPress={() => onMove(index + 1)}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  row: {
    ...OUTLINED_STYLE,
    borderWidth: 1,
    minHeight: sizes.key,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.sm,
    paddingHorizontal: spacing.md,
  },
  orderRow: { gap: spacing.xs, paddingVertical: spacing.xs, paddingRight: spacing.xs },
  selected: { backgroundColor: colours.shallows, borderColor: colours.sea },
});
