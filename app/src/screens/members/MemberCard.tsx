import type { MemberWithCard } from '@catch/domain/api/members';
import { getLocalDate } from '@catch/domain/time';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { createFormatters } from '../../i18n/formatters';
import { Logo } from '../../pictures/Logo';
import { useProfile } from '../../state/app-context';
import { Column, Row } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { colours, OUTLINED_STYLE, spacing } from '../../ui/theme';
import { QrCodeView } from './QrCodeView';

const LOGO_SIZE = 40;

/** A monitor's sign-in card, in that monitor's language. */
export function MemberCard({ card, qrCodeSize }: { card: MemberWithCard; qrCodeSize: number }) {
  const { t } = useTranslation(undefined, { lng: card.language });
  const { name: organisationName, utcOffsetMinutes } = useProfile().organisation;
  const expiryDate = createFormatters(t, utcOffsetMinutes).formatDate(
    getLocalDate(card.expiresAt, utcOffsetMinutes),
  );
  const serverUrl = card.link.slice(0, card.link.lastIndexOf('/'));

  return (
    <Column testID="member-card" align="center" gap="xs" style={styles.card}>
      <Row gap="sm" style={styles.fullWidth}>
        <Logo size={LOGO_SIZE} />
        <Column fill gap="none">
          <Text variant="heading">{card.displayName}</Text>
          <Text variant="small" colour={colours.inkMuted}>
            {organisationName}
          </Text>
        </Column>
      </Row>
      <QrCodeView
        text={card.link}
        label={t('members.cards.qrCode', { name: card.displayName })}
        size={qrCodeSize}
      />
      <Text testID="card-code" variant="prompt" align="center" selectable>
        {card.code}
      </Text>
      <Text variant="small" align="center">
        {t('members.cards.instruction')}
      </Text>
      <Column align="center" gap="none" style={styles.fullWidth}>
        <Text variant="small" align="center" colour={colours.inkMuted}>
          {serverUrl}
        </Text>
        <Text variant="small" align="center" colour={colours.inkMuted}>
          {t('members.cards.expiry', { date: expiryDate })}
        </Text>
      </Column>
    </Column>
  );
}

const styles = StyleSheet.create({
  card: { ...OUTLINED_STYLE, borderStyle: 'dashed', flexGrow: 1, padding: spacing.md },
  fullWidth: { alignSelf: 'stretch' },
});
