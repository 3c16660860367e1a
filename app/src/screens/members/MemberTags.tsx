import type { Member } from '@catch/domain/api/members';
import Ban from 'lucide-react-native/icons/ban';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import Hourglass from 'lucide-react-native/icons/hourglass';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useTranslation } from 'react-i18next';
import { Row } from '../../ui/layout';
import { Tag } from '../../ui/Tag';

const ROLE_STYLES = {
  monitor: { icon: ClipboardList, tone: 'neutral' },
  admin: { icon: ShieldCheck, tone: 'info' },
} as const;

const STATUS_STYLES = {
  invited: { icon: Hourglass, tone: 'warning' },
  active: { icon: CircleCheck, tone: 'success' },
  deactivated: { icon: Ban, tone: 'danger' },
} as const;

export function MemberTags({ member: { role, status } }: { member: Member }) {
  const { t } = useTranslation();
  return (
    <Row wrap gap="sm">
      <Tag label={t(`members.roles.${role}`)} {...ROLE_STYLES[role]} />
      <Tag label={t(`members.statuses.${status}`)} {...STATUS_STYLES[status]} />
    </Row>
  );
}
