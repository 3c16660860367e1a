import { isEditDraft, type Draft } from '@catch/client/entry/draft';
import { useNavigation } from '@react-navigation/native';
import CirclePause from 'lucide-react-native/icons/circle-pause';
import { useDeferredValue, memo } from 'react';
import { useTranslation } from 'react-i18next';
import { getAnswer } from '@catch/domain/forms/answers';
import { useFormatters } from '../../i18n/formatters';
import { Picture } from '../../pictures/Picture';
import { PictureListRow } from '../../records/PictureRow';
import { PART_SEPARATOR, useRecordText } from '../../records/use-record-text';
import { useClient, useView } from '../../state/app-context';
import { Tag } from '../../ui/Tag';

/** The member's unfinished records, each of which resumes at its step. Draws nothing if there are none. */
export function ParkedDrafts() {
  // Home stays mounted beneath the stepper, which changes a draft on every tap.
  const drafts = useDeferredValue(useView('drafts')) as Draft[];
  return drafts.map((draft) => <DraftRow key={draft.id} draft={draft} />);
}

const DraftRow = memo(function DraftRow({ draft }: { draft: Draft }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDateTime } = useFormatters();
  const { getSiteName, describeLine, formatAnswer, getAnswerPicture } = useRecordText();
  const fields = useClient().catalogue.getConfig(draft.configId)?.fields ?? [];
  const time = formatDateTime(draft.occurredAt ?? draft.startedAtMs);

  // Boats parked at one site in one minute differ by their gear and their first catch.
  const choices = fields
    .filter(({ type, key }) => type === 'choice' && getAnswer(draft.values, key) !== undefined)
    .slice(0, 1)
    .map((field) => ({
      title: formatAnswer(field, draft.values[field.key]),
      picture: getAnswerPicture(field, draft.values[field.key]),
    }));
  const lines = draft.lines.slice(0, 1).map(({ values }) => describeLine(fields, values, 0));
  const parts = [
    { title: getSiteName(draft.landingSiteId), picture: 'boat' },
    ...choices,
    ...lines,
  ];

  return (
    <PictureListRow
      testID="parked-draft"
      picture={<Picture name={parts.at(-1)?.picture ?? 'boat'} />}
      title={parts.map(({ title }) => title).join(PART_SEPARATOR)}
      subtitle={time}
      onPress={() => navigation.navigate('NewRecord', { draftId: draft.id })}
    >
      <Tag
        tone="warning"
        icon={CirclePause}
        label={isEditDraft(draft) ? t('entry.parked.editStatus') : t('entry.parked.status')}
      />
    </PictureListRow>
  );
});
