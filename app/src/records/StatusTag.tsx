import type { LocalRecord } from '@catch/client/model';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import Clock from 'lucide-react-native/icons/clock';
import OctagonX from 'lucide-react-native/icons/octagon-x';
import { useTranslation } from 'react-i18next';
import { Tag } from '../ui/Tag';

const STATUS_STYLES = {
  pending: { icon: Clock, tone: 'warning' },
  uploading: { icon: CloudUpload, tone: 'info' },
  sent: { icon: CircleCheck, tone: 'success' },
  rejected: { icon: OctagonX, tone: 'danger' },
} as const;

export function StatusTag({ status }: Pick<LocalRecord, 'status'>) {
  const { t } = useTranslation();
  return <Tag label={t(`records.status.${status}`)} {...STATUS_STYLES[status]} />;
}
