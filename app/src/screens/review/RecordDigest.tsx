import type { CatchRecord } from '@catch/domain/records/record';
import { truncateText } from '@catch/domain/text';
import { useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import { useRecordText } from '../../records/use-record-text';
import { ListRow } from '../../ui/ListRow';
import { Text } from '../../ui/Text';
import { colours } from '../../ui/theme';
import { useFormConfig } from './record-queries';
import { RecordTags } from './RecordTags';
import type { ReviewParams } from './routes';
import { useChangeText } from './use-change-text';
import type { RecordSummary } from './use-record-summary';

/** A limit on lines would instead cut ordinary answers in large text. */
const MAX_TEXT_LENGTH = 160;

/** A record's answers in a few lines. It opens the whole record. */
export function RecordDigest({ record, summary }: { record: CatchRecord; summary: RecordSummary }) {
  const navigation = useNavigation<NativeStackNavigationProp<ReviewParams>>();
  const { summariseAnswers } = useRecordText();
  const fields = useFormConfig(record.configId).data?.fields ?? [];
  const tripText = summariseAnswers(fields, record.values);
  const lineTexts = record.lines.map(useChangeText(fields).summariseLine);

  return (
    <ListRow
      title={summary.title}
      subtitle={summary.subtitle}
      onPress={() => navigation.push('AdminRecord', { recordId: record.id })}
    >
      {tripText !== '' && <Text variant="caption">{truncateText(tripText, MAX_TEXT_LENGTH)}</Text>}
      {lineTexts.map((text, lineIndex) => (
        <Text key={lineIndex} variant="label" colour={colours.sea}>
          {truncateText(text, MAX_TEXT_LENGTH)}
        </Text>
      ))}
      <RecordTags record={record} />
    </ListRow>
  );
}
