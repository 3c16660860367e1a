import CircleDot from 'lucide-react-native/icons/circle-dot';
import CircleOff from 'lucide-react-native/icons/circle-off';
import { useTranslation } from 'react-i18next';
import { useView } from '../../state/app-context';
import { Tag } from '../../ui/Tag';

export function ConnectivityTag() {
  const { t } = useTranslation();
  return useView('device').isOnline ? (
    <Tag tone="success" icon={CircleDot} label={t('sync.online')} />
  ) : (
    <Tag icon={CircleOff} label={t('sync.offline')} />
  );
}
