import { DISPLAY_NAME_LENGTH, hasLengthWithin } from '@catch/domain/accounts';
import type { Member, MemberChange, MemberWithCard } from '@catch/domain/api/members';
import { useNavigation } from '@react-navigation/native';
import Ban from 'lucide-react-native/icons/ban';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import Pencil from 'lucide-react-native/icons/pencil';
import QrCode from 'lucide-react-native/icons/qr-code';
import Send from 'lucide-react-native/icons/send';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmedAction } from '../../editing/ConfirmedAction';
import { useClient } from '../../state/app-context';
import { useServerMutation } from '../../state/server-data';
import { Button } from '../../ui/Button';
import { Dialog } from '../../ui/Dialog';
import { Column } from '../../ui/layout';
import { ErrorNotice, Notice } from '../../ui/Notice';
import { TextField } from '../../ui/TextField';
import { useStoreIssuedCards } from './issued-cards';

const CHANGES = {
  promote: { change: { role: 'admin' }, icon: ShieldCheck },
  demote: { change: { role: 'monitor' }, icon: ClipboardList },
  deactivate: { change: { status: 'deactivated' }, icon: Ban },
  reactivate: { change: { status: 'active' }, icon: CircleCheck },
} as const;

export function MemberActions({ member }: { member: Member }) {
  const hasEmail = member.email !== null;
  const isDeactivated = member.status === 'deactivated';
  return (
    <Column gap="sm">
      {hasEmail && member.status === 'invited' && <ResendButton member={member} />}
      {!hasEmail && !isDeactivated && <NewCardButton member={member} />}
      {hasEmail && (
        <ChangeButton member={member} kind={member.role === 'admin' ? 'demote' : 'promote'} />
      )}
      <ChangeButton member={member} kind={isDeactivated ? 'reactivate' : 'deactivate'} />
    </Column>
  );
}

function useSendMemberChange({ id }: Member) {
  const { api } = useClient();
  return (change: MemberChange) => api.sendRequest<Member>('PATCH', `/members/${id}`, change);
}

function ChangeButton({ member, kind }: { member: Member; kind: keyof typeof CHANGES }) {
  const { t } = useTranslation();
  const sendChange = useSendMemberChange(member);
  return (
    <ConfirmedAction
      label={t(`members.changes.${kind}`)}
      icon={CHANGES[kind].icon}
      message={t(`members.changeMessages.${kind}`, { name: member.displayName })}
      destructive={kind === 'deactivate'}
      sendChange={() => sendChange(CHANGES[kind].change)}
    />
  );
}

function NewCardButton({ member }: { member: Member }) {
  const { t } = useTranslation();
  const { api } = useClient();
  const navigation = useNavigation();
  const storeIssuedCards = useStoreIssuedCards();

  async function issueCard() {
    const card = await api.sendRequest<MemberWithCard>('POST', `/members/${member.id}/card`);
    await storeIssuedCards([card]);
  }

  return (
    <ConfirmedAction
      label={t('members.cards.issue')}
      icon={QrCode}
      message={t('members.cards.issueMessage', { name: member.displayName })}
      sendChange={issueCard}
      onSuccess={() => navigation.navigate('Cards')}
    />
  );
}

function ResendButton({ member: { id, email } }: { member: Member }) {
  const { t } = useTranslation();
  const { api } = useClient();
  const resend = useServerMutation(() => api.sendRequest('POST', `/members/${id}/invitation`));
  return (
    <>
      {resend.isSuccess && <Notice tone="success" message={t('members.invite.sent', { email })} />}
      <ErrorNotice error={resend.error} />
      <Button
        label={t('members.invite.resend')}
        icon={Send}
        busy={resend.isPending}
        onPress={resend.mutate}
      />
    </>
  );
}

export function RenameButton({ member }: { member: Member }) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Button
        label={t('members.detail.rename')}
        icon={Pencil}
        iconPosition="only"
        variant="quiet"
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <RenameDialog member={member} onClose={() => setIsOpen(false)} />}
    </>
  );
}

function RenameDialog({ member, onClose }: { member: Member; onClose: () => void }) {
  const { t } = useTranslation();
  const [displayName, setDisplayName] = useState(member.displayName);
  const rename = useServerMutation(useSendMemberChange(member));
  const isValid = hasLengthWithin(displayName.trim(), DISPLAY_NAME_LENGTH);
  return (
    <Dialog title={t('members.detail.rename')} onClose={onClose}>
      <TextField
        label={t('members.name')}
        error={isValid ? undefined : t('members.nameLength', DISPLAY_NAME_LENGTH)}
        value={displayName}
        onChangeText={setDisplayName}
        autoCapitalize="words"
        autoCorrect={false}
      />
      <ErrorNotice error={rename.error} />
      <Button
        label={t('common.save')}
        variant="primary"
        disabled={!isValid}
        busy={rename.isPending}
        onPress={() => rename.mutate({ displayName: displayName.trim() }, { onSuccess: onClose })}
      />
    </Dialog>
  );
}
