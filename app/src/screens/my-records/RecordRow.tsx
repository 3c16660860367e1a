import type { LocalRecord } from '@catch/client/model';
import { useNavigation } from '@react-navigation/native';
import Ban from 'lucide-react-native/icons/ban';
import MessageSquare from 'lucide-react-native/icons/message-square';
import Pencil from 'lucide-react-native/icons/pencil';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../i18n/formatters';
import { Picture } from '../../pictures/Picture';
import { PictureListRow } from '../../records/PictureRow';
import { StatusTag } from '../../records/StatusTag';
import { PART_SEPARATOR, useRecordText } from '../../records/use-record-text';
import { useClient } from '../../state/app-context';
import { Row } from '../../ui/layout';
import { Tag } from '../../ui/Tag';

export function RecordRow({ record }: { record: LocalRecord }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDateTime } = useFormatters();
  const { getSiteName, describeLine, formatTotalWeight } = useRecordText();
  const fields = useClient().catalogue.getConfig(record.configId)?.fields ?? [];
  const asksCatch = fields.some(({ level }) => level === 'line');
  const siteName = getSiteName(record.landingSiteId);
  const [firstLine] = record.lines;
  const emptyPicture = asksCatch ? 'nothing-caught' : 'site';
  const picture = (
    <Picture name={firstLine ? describeLine(fields, firstLine.values, 0).picture : emptyPicture} />
  );

  return (
    <PictureListRow
      testID="record-row"
      picture={picture}
      title={asksCatch ? formatTotalWeight(record.lines) + PART_SEPARATOR + siteName : siteName}
      subtitle={formatDateTime(record.occurredAt)}
      onPress={() => navigation.navigate('RecordDetail', { recordId: record.id })}
    >
      <Row wrap gap="xs">
        <StatusTag status={record.status} />
        {record.gpsStatus === 'unavailable' && (
          <Tag icon={TriangleAlert} label={t('records.map.unavailable')} />
        )}
        {record.excluded && <Tag icon={Ban} label={t('records.excluded')} />}
        {record.corrected && !record.excluded && (
          <Tag icon={Pencil} label={t('records.corrected')} />
        )}
        {record.reports?.some(({ answer }) => answer) && (
          <Tag tone="info" icon={MessageSquare} label={t('records.answered')} />
        )}
      </Row>
    </PictureListRow>
  );
}
