import type { Member } from '@catch/domain/api/members';
import { useRoute, type RouteProp } from '@react-navigation/native';
import UserX from 'lucide-react-native/icons/user-x';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { useServerQuery } from '../../state/server-data';
import { EmptyState } from '../../ui/EmptyState';
import { Card, Column, Row } from '../../ui/layout';
import { QueryState } from '../../ui/QueryState';
import { Screen } from '../../ui/Screen';
import { Heading, Text } from '../../ui/Text';
import { useIsWideLayout } from '../../ui/text-scale';
import { spacing } from '../../ui/theme';
import { MemberActions, RenameButton } from './MemberActions';
import { MemberActivity } from './MemberActivity';
import { MemberPhones } from './MemberPhones';
import { MemberTags } from './MemberTags';

export interface MemberParams {
  memberId: string;
}

export function MemberScreen() {
  const { t } = useTranslation();
  const { memberId } = useRoute<RouteProp<{ Member: MemberParams }>>().params;
  const query = useServerQuery<Member[]>('/members');
  const member = query.data?.find(({ id }) => id === memberId);
  return (
    <Screen title={t('members.detail.title')} width="wide" scrolls={member === undefined}>
      <QueryState query={query}>
        {() =>
          member ? (
            <MemberLayout member={member} />
          ) : (
            <EmptyState icon={UserX} title={t('members.detail.notFound')} />
          )
        }
      </QueryState>
    </Screen>
  );
}

function MemberLayout({ member }: { member: Member }) {
  const isWide = useIsWideLayout();
  const details = <MemberDetails member={member} />;
  if (!isWide) return <MemberActivity memberId={member.id} header={details} />;
  return (
    <Row fill align="stretch" gap="none">
      <Column fill>
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.details}>
          {details}
        </ScrollView>
      </Column>
      <Column fill>
        <MemberActivity memberId={member.id} />
      </Column>
    </Row>
  );
}

function MemberDetails({ member }: { member: Member }) {
  const { t } = useTranslation();
  return (
    <Column gap="xl">
      <Card testID="member-details">
        <Column gap="none">
          <Row wrap gap="none" justify="space-between">
            <Heading>{member.displayName}</Heading>
            <RenameButton member={member} />
          </Row>
          <Text variant="caption">{member.email ?? t('members.usesCard')}</Text>
        </Column>
        <MemberTags member={member} />
        <MemberActions member={member} />
      </Card>
      <MemberPhones member={member} />
    </Column>
  );
}

const styles = StyleSheet.create({
  details: { padding: spacing.lg },
});
