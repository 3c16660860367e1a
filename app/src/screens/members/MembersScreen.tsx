import { MAX_MONITORS_PER_REQUEST } from '@catch/domain/accounts';
import type { Member, MemberWithCard } from '@catch/domain/api/members';
import { splitIntoChunks } from '@catch/domain/arrays';
import { normaliseText } from '@catch/domain/text';
import { useNavigation } from '@react-navigation/native';
import Mail from 'lucide-react-native/icons/mail';
import QrCode from 'lucide-react-native/icons/qr-code';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmedAction } from '../../editing/ConfirmedAction';
import { useClient } from '../../state/app-context';
import { useServerQuery } from '../../state/server-data';
import { Button } from '../../ui/Button';
import { Grid } from '../../ui/Grid';
import { Column, Row } from '../../ui/layout';
import { List } from '../../ui/List';
import { ListRow } from '../../ui/ListRow';
import { Notice } from '../../ui/Notice';
import { QueryState } from '../../ui/QueryState';
import { Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { useIsWideLayout } from '../../ui/text-scale';
import { TextField } from '../../ui/TextField';
import { useStoreIssuedCards } from './issued-cards';
import { MemberTags } from './MemberTags';

const MIN_SEARCHABLE_COUNT = 8;
const MIN_BUTTON_WIDTH = 260;

export function MembersScreen() {
  const { t } = useTranslation();
  const query = useServerQuery<Member[]>('/members');
  return (
    <Screen title={t('members.title')} width="wide" scrolls={query.data === undefined}>
      <QueryState query={query}>{(members) => <MemberList members={members} />}</QueryState>
    </Screen>
  );
}

function MemberList({ members }: { members: Member[] }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const columnCount = useIsWideLayout() ? 2 : 1;
  const [searchText, setSearchText] = useState('');
  const matches = searchMembers(members, searchText);

  const header = (
    <Column>
      <Grid minColumnWidth={MIN_BUTTON_WIDTH} maxColumnCount={2}>
        <Button
          label={t('members.add.title')}
          icon={UserPlus}
          variant="primary"
          onPress={() => navigation.navigate('AddMonitors')}
        />
        <Button
          label={t('members.invite.title')}
          icon={Mail}
          onPress={() => navigation.navigate('InviteMember')}
        />
      </Grid>
      {members.length === 1 && <Notice message={t('members.onlyYou')} />}
      {members.length >= MIN_SEARCHABLE_COUNT && (
        <TextField
          label={t('members.search')}
          value={searchText}
          onChangeText={setSearchText}
          autoCapitalize="none"
          autoCorrect={false}
        />
      )}
      <Text role="status" variant="caption">
        {matches.length === 0 ? t('common.noMatch') : t('members.count', { count: matches.length })}
      </Text>
    </Column>
  );

  return (
    <List
      items={splitIntoChunks(matches, columnCount)}
      getKey={(row) => row[0]!.id}
      renderItem={(row) => (
        <Row gap="sm" align="flex-start">
          {row.map((member) => (
            <Column fill key={member.id}>
              <ListRow
                testID="member-row"
                title={member.displayName}
                subtitle={member.email ?? t('members.usesCard')}
                onPress={() => navigation.navigate('Member', { memberId: member.id })}
              >
                <MemberTags member={member} />
              </ListRow>
            </Column>
          ))}
          {row.length < columnCount && <Column fill />}
        </Row>
      )}
      header={header}
      footer={<ReissueCardsButton members={members} />}
    />
  );
}

/** For an admin who left the Cards screen before printing. */
function ReissueCardsButton({ members }: { members: Member[] }) {
  const { t } = useTranslation();
  const { api } = useClient();
  const navigation = useNavigation();
  const storeIssuedCards = useStoreIssuedCards();
  const monitors = members
    .filter(({ email, status }) => email === null && status === 'invited')
    .slice(0, MAX_MONITORS_PER_REQUEST)
    .map(({ id, displayName }) => ({ id, displayName }));
  if (monitors.length === 0) return null;

  return (
    <ConfirmedAction
      label={t('members.cards.reissue')}
      icon={QrCode}
      message={t('members.cards.reissueMessage', { count: monitors.length })}
      sendChange={() =>
        api
          .sendRequest<MemberWithCard[]>('POST', '/members:batch', { monitors })
          .then(storeIssuedCards)
      }
      onSuccess={() => navigation.navigate('Cards')}
    />
  );
}

function searchMembers(members: Member[], searchText: string): Member[] {
  const query = normaliseText(searchText);
  return members.filter(({ displayName, email }) =>
    normaliseText(`${displayName} ${email ?? ''}`).includes(query),
  );
}
