import type { CatchRecord } from '@catch/domain/records/record';
import Ban from 'lucide-react-native/icons/ban';
import ClockAlert from 'lucide-react-native/icons/clock-alert';
import Copy from 'lucide-react-native/icons/copy';
import MessageSquare from 'lucide-react-native/icons/message-square';
import Pencil from 'lucide-react-native/icons/pencil';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Trash from 'lucide-react-native/icons/trash';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';
import { Row } from '../../ui/layout';
import { Tag } from '../../ui/Tag';

const FLAG_ICONS = {
  possibleDuplicate: Copy,
  amended: RefreshCw,
  clockSuspect: ClockAlert,
  unusual: TriangleAlert,
  reported: MessageSquare,
  withdrawn: Trash,
};

/** Flags are amber until an admin has reviewed the record. */
export function RecordTags({ record }: { record: CatchRecord & { needsReview?: boolean } }) {
  const { t } = useTranslation();
  const { flags, needsReview, corrected, excluded } = record;
  if (flags.length === 0 && !corrected) return null;
  return (
    <Row wrap gap="xs">
      {flags.map((flag) => (
        <Tag
          key={flag}
          icon={FLAG_ICONS[flag]}
          tone={needsReview ? 'warning' : 'neutral'}
          label={t(`review.states.${flag}`)}
        />
      ))}
      {excluded && <Tag icon={Ban} tone="danger" label={t('review.states.excluded')} />}
      {corrected && !excluded && <Tag icon={Pencil} tone="info" label={t('records.corrected')} />}
    </Row>
  );
}
