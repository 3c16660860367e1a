import type { MemberWithCard } from '@catch/domain/api/members';
import { StackActions, useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import Printer from 'lucide-react-native/icons/printer';
import QrCode from 'lucide-react-native/icons/qr-code';
import Share2 from 'lucide-react-native/icons/share-2';
import { useLayoutEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useServices } from '../../state/app-context';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { Column, Row } from '../../ui/layout';
import { List } from '../../ui/List';
import { ErrorNotice, Notice } from '../../ui/Notice';
import { Screen } from '../../ui/Screen';
import { spacing } from '../../ui/theme';
import { useIssuedCards } from './issued-cards';
import { MemberCard } from './MemberCard';

const SHEET_VIEW_ID = 'card-sheet';
/** At these sizes, six cards fit a sheet of A4. */
const PRINTED_CARD_WIDTH = 328;
const PRINTED_QR_CODE_SIZE = 144;
const LARGE_QR_CODE_SIZE = 256;

export function CardsScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { printView, setPrintableView } = useServices().files;
  const cards = useIssuedCards();
  const title = t('members.cards.title');
  const notice = <Notice message={t('members.cards.shownOnce')} />;

  useLayoutEffect(
    () => (cards ? setPrintableView?.(SHEET_VIEW_ID) : undefined),
    [cards, setPrintableView],
  );

  if (!cards) {
    return (
      <Screen title={title}>
        <EmptyState
          icon={QrCode}
          title={t('members.cards.goneTitle')}
          message={t('members.cards.goneMessage')}
        >
          <Button
            label={t('members.title')}
            onPress={() => navigation.dispatch(StackActions.popTo('Members'))}
          />
        </EmptyState>
      </Screen>
    );
  }

  if (!printView) {
    return (
      <Screen title={title} scrolls={false}>
        <List
          items={cards}
          getKey={({ id }) => id}
          renderItem={(card) => <ShareableCard card={card} />}
          header={notice}
        />
      </Screen>
    );
  }

  return (
    <Screen
      title={title}
      width="wide"
      footer={
        <Button
          label={t('members.cards.print')}
          icon={Printer}
          variant="primary"
          onPress={() => printView(SHEET_VIEW_ID)}
        />
      }
    >
      {notice}
      <Row id={SHEET_VIEW_ID} wrap align="stretch" justify="center" gap="sm">
        {cards.map((card) => (
          <View key={card.id} style={styles.printedCard}>
            <MemberCard card={card} qrCodeSize={PRINTED_QR_CODE_SIZE} />
          </View>
        ))}
      </Row>
    </Screen>
  );
}

/** Large enough for the monitor to scan from the admin's phone. */
function ShareableCard({ card }: { card: MemberWithCard }) {
  const { t } = useTranslation();
  const { files } = useServices();
  const share = useMutation({ mutationFn: () => files.shareText(card.link) });
  return (
    <Column gap="sm" style={styles.shareableCard}>
      <MemberCard card={card} qrCodeSize={LARGE_QR_CODE_SIZE} />
      <ErrorNotice error={share.error} />
      <Button
        label={t('members.cards.share')}
        accessibilityLabel={t('members.cards.shareWith', { name: card.displayName })}
        icon={Share2}
        onPress={share.mutate}
      />
    </Column>
  );
}

const styles = StyleSheet.create({
  printedCard: { width: PRINTED_CARD_WIDTH, maxWidth: '100%' },
  shareableCard: { paddingBottom: spacing.xl },
});
