import { isEditDraft, type Draft } from '@catch/client/entry/draft';
import { resolveDraft, type ResolvedDraft, type ResolvedLine } from '@catch/client/entry/questions';
import Check from 'lucide-react-native/icons/check';
import Plus from 'lucide-react-native/icons/plus';
import Sailboat from 'lucide-react-native/icons/sailboat';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../../i18n/formatters';
import { AnswerList, AnswerRow } from '../../../records/AnswerRow';
import { useRecordText } from '../../../records/use-record-text';
import { Button } from '../../../ui/Button';
import { Row } from '../../../ui/layout';
import { Heading, Text } from '../../../ui/Text';
import { useIsCompact } from '../../../ui/text-scale';
import { useStep } from '../step-context';
import { GpsStatus } from './GpsStep';
import { Prompt } from './Prompt';
import { IncompleteTag, QuestionRow } from './QuestionRow';
import { StepFrame } from './StepFrame';
import { usePagedItems } from './use-paged-items';

const FIRST_RENDER_ROW_COUNT = 2;

export function ReviewStep({ draft }: { draft: Draft }) {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const { getSiteName } = useRecordText();
  const { form, isSaving, openStep, requestSave } = useStep();
  const resolved = resolveDraft(form, draft);
  const isCompact = useIsCompact();
  const nextBoatButton = !isEditDraft(draft) && (
    <Button
      icon={Sailboat}
      label={t('entry.review.saveAndNext')}
      busy={isSaving}
      onPress={() => requestSave('saveAndNext')}
    />
  );

  return (
    <StepFrame
      action={
        <Button
          large
          variant="primary"
          icon={Check}
          label={t('common.save')}
          busy={isSaving}
          onPress={() => requestSave('save')}
        />
      }
      footer={!isCompact && nextBoatButton}
    >
      <Prompt picture="note" text={t('entry.review.prompt')} />
      <AnswerList>
        <AnswerRow
          picture="site"
          label={t('records.answers.site')}
          value={getSiteName(draft.landingSiteId)}
          onPress={() => openStep({ kind: 'site' })}
        />
        <AnswerRow
          picture="date"
          label={t('records.answers.time')}
          value={draft.occurredAt && formatDateTime(draft.occurredAt)}
          onPress={() => openStep({ kind: 'time' })}
        />
        <AnswerRow
          picture="gps"
          label={t('records.map.title')}
          onPress={() => openStep({ kind: 'gps' })}
        >
          <GpsStatus position={draft.position} />
        </AnswerRow>
      </AnswerList>
      {resolved.asksCatch && <CatchSection resolved={resolved} />}
      {resolved.questions.length > 0 && <TripSection resolved={resolved} />}
      {isCompact && nextBoatButton}
    </StepFrame>
  );
}

function TripSection({ resolved }: { resolved: ResolvedDraft }) {
  const { t } = useTranslation();
  const { questions, asksCatch } = resolved;
  // Below a catch, this section starts out of view.
  const firstRenderCount = asksCatch ? 0 : FIRST_RENDER_ROW_COUNT;
  const { visibleItems, moreButton } = usePagedItems(questions, firstRenderCount);
  return (
    <>
      <Heading aria-level={2}>{t('entry.review.trip')}</Heading>
      <AnswerList>
        {visibleItems.map((question) => (
          <QuestionRow key={question.field.key} question={question} />
        ))}
      </AnswerList>
      {moreButton}
    </>
  );
}

function CatchSection({ resolved }: { resolved: ResolvedDraft }) {
  const { t } = useTranslation();
  const { formatTotalWeight } = useRecordText();
  const { openStep } = useStep();
  const { visibleItems: lines, moreButton } = usePagedItems(resolved.lines, FIRST_RENDER_ROW_COUNT);
  return (
    <>
      <Row wrap justify="space-between">
        <Heading aria-level={2}>{t('records.answers.catch')}</Heading>
        <Text variant="heading">{formatTotalWeight(resolved.lines)}</Text>
      </Row>
      {lines.length > 0 && (
        <AnswerList>
          {lines.map((line, lineIndex) => (
            <LineRow key={line.id} line={line} lineIndex={lineIndex} />
          ))}
        </AnswerList>
      )}
      {moreButton}
      <Button
        icon={Plus}
        label={t('entry.catch.add')}
        onPress={() => openStep({ kind: 'catch' })}
      />
    </>
  );
}

function LineRow({ line, lineIndex }: { line: ResolvedLine; lineIndex: number }) {
  const { t } = useTranslation();
  const { describeLine, summariseAnswers } = useRecordText();
  const { form, openStep } = useStep();
  const { id, values, individuals } = line;
  const { title, picture, otherFields } = describeLine(form.lineFields, values, lineIndex);
  return (
    <AnswerRow
      picture={picture}
      label={title}
      value={summariseAnswers(otherFields, values)}
      onPress={() => openStep({ kind: 'line', lineId: id })}
    >
      {individuals.length > 0 && (
        <Text variant="caption">
          {t('records.answers.measuredCount', { count: individuals.length })}
        </Text>
      )}
      <IncompleteTag questions={[line, ...individuals].flatMap(({ questions }) => questions)} />
    </AnswerRow>
  );
}
