import type { Species } from '@catch/domain/api/species';
import { getSpeciesName } from '@catch/domain/taxonomy/species';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import ArrowUpToLine from 'lucide-react-native/icons/arrow-up-to-line';
import Check from 'lucide-react-native/icons/check';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { DiscardGuard } from '../../editing/DiscardGuard';
import { Picture } from '../../pictures/Picture';
import { PictureRow } from '../../records/PictureRow';
import { useCatalogue, useClient } from '../../state/app-context';
import { useServerMutation } from '../../state/server-data';
import { Button } from '../../ui/Button';
import { Card, Column, Row } from '../../ui/layout';
import { List } from '../../ui/List';
import { ErrorNotice, Notice } from '../../ui/Notice';
import { Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';

const MIN_NAME_WIDTH = 220;

export function SpeciesOrderScreen() {
  const { t } = useTranslation();
  const { api } = useClient();
  const storedOrder = useCatalogue().species.filter(({ active }) => active);
  const [editedOrder, setEditedOrder] = useState<Species[]>();
  const order = editedOrder ?? storedOrder;
  const saving = useServerMutation(() =>
    api.sendRequest('PUT', '/species/order', { ids: order.map(({ id }) => id) }),
  );

  function moveSpecies(species: Species, newIndex: number) {
    if (saving.isPending) return;
    const newOrder = order.filter(({ id }) => id !== species.id);
    newOrder.splice(newIndex, 0, species);
    setEditedOrder(newOrder);
  }

  return (
    <Screen
      title={t('catalogue.order.title')}
      scrolls={false}
      footer={
        <>
          <ErrorNotice error={saving.error} />
          {saving.isSuccess && !editedOrder && (
            <Notice tone="success" message={t('catalogue.order.saved')} />
          )}
          <Button
            variant="primary"
            icon={Check}
            label={t('common.save')}
            disabled={!editedOrder}
            busy={saving.isPending}
            onPress={() => saving.mutate(undefined, { onSuccess: () => setEditedOrder(undefined) })}
          />
        </>
      }
    >
      <List
        items={order}
        getKey={({ id }) => id}
        header={<Text>{t('catalogue.order.hint')}</Text>}
        renderItem={(species, index) => (
          <OrderRow
            species={species}
            index={index}
            lastIndex={order.length - 1}
            onMove={(newIndex) => moveSpecies(species, newIndex)}
          />
        )}
      />
      {editedOrder && (
        <DiscardGuard
          title={t('catalogue.discardTitle')}
          message={t('catalogue.discardMessage')}
          confirmLabel={t('catalogue.discard')}
        />
      )}
    </Screen>
  );
}

interface OrderRowProps {
  species: Species;
  index: number;
  lastIndex: number;
  onMove: (newIndex: number) => void;
}

function OrderRow({ species, index, lastIndex, onMove }: OrderRowProps) {
  const { t, i18n } = useTranslation();
  const name = getSpeciesName(species, i18n.language);
  const moves = [
    { label: t('catalogue.order.first', { name }), icon: ArrowUpToLine, newIndex: 0 },
    { label: t('catalogue.order.up', { name }), icon: ArrowUp, newIndex: Math.max(0, index - 1) },
    {
      label: t('catalogue.order.down', { name }),
      icon: ArrowDown,
      newIndex: Math.min(lastIndex, index + 1),
    },
  ];
  return (
    <Card>
      <Row wrap justify="flex-end" gap="sm">
        <Column style={styles.name}>
          <PictureRow picture={<Picture name={species.icon} />}>
            <Text variant="strong">
              {t('catalogue.order.position', { position: index + 1, name })}
            </Text>
          </PictureRow>
        </Column>
        <Row gap="xs">
          {moves.map(({ newIndex, ...button }) => (
            <Button
              key={button.label}
              {...button}
              iconPosition="only"
              disabled={newIndex === index}
              onPress={() => onMove(newIndex)}
            />
          ))}
        </Row>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  // Yoga ignores the basis of a row's only flexible child if it can also shrink, and never wraps.
  name: { flexGrow: 1, flexBasis: MIN_NAME_WIDTH },
});
