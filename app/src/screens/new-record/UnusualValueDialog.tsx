import type { EntryForm } from '@catch/client/entry/entry-form';
import type { Finding } from '@catch/client/entry/findings';
import { findQuestion, type ResolvedDraft } from '@catch/client/entry/questions';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Check from 'lucide-react-native/icons/check';
import Pencil from 'lucide-react-native/icons/pencil';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../i18n/formatters';
import { Picture } from '../../pictures/Picture';
import { useRecordText } from '../../records/use-record-text';
import { Button } from '../../ui/Button';
import { Dialog } from '../../ui/Dialog';
import { Card, Row } from '../../ui/layout';
import { Tag } from '../../ui/Tag';
import { Text } from '../../ui/Text';
import { useIsCompact } from '../../ui/text-scale';
import { useGuardedAction } from './DoubleTapGuard';
import { useLineSubjectFinder } from './use-line-subject-finder';

interface DraftProps {
  form: EntryForm;
  resolved: ResolvedDraft;
}

interface UnusualValueDialogProps extends DraftProps {
  findings: Finding[];
  onConfirm: () => void;
  onChange: () => void;
}

export function UnusualValueDialog({
  findings,
  onConfirm,
  onChange,
  ...draftProps
}: UnusualValueDialogProps) {
  const { t } = useTranslation();
  const confirmValue = useGuardedAction(onConfirm);
  const changeValue = useGuardedAction(onChange);
  return (
    <Dialog title={t('entry.unusual.title')} onClose={changeValue}>
      {findings.map((finding) => (
        <FindingCard key={finding.id} finding={finding} {...draftProps} />
      ))}
      <Button large icon={Check} label={t('entry.unusual.confirm')} onPress={confirmValue} />
      {/* Last, and so nearest to Next, where a double tap must not confirm the value. */}
      <Button large icon={Pencil} label={t('entry.unusual.change')} onPress={changeValue} />
    </Dialog>
  );
}

function FindingCard({ form, resolved, finding }: DraftProps & { finding: Finding }) {
  const { kind, value, direction, step } = finding;
  const { t } = useTranslation();
  const { formatWeight } = useFormatters();
  const { formatQuantity } = useRecordText();
  const findLineSubject = useLineSubjectFinder(form);
  const isCompact = useIsCompact();
  const question = step.kind === 'field' ? findQuestion(resolved, step) : undefined;
  const subject = findLineSubject(resolved, step);

  return (
    <Card>
      <Row>
        <Picture name={subject?.picture ?? 'fishers'} />
        <Text variant={isCompact ? 'label' : 'heading'}>
          {t(`entry.unusual.kinds.${kind}`, {
            value: question ? formatQuantity(question.field, value) : formatWeight(value, 2),
            name: subject?.title ?? '',
          })}
        </Text>
      </Row>
      {/* In large text, the tag would push both answers out of view. */}
      {!isCompact && (
        <Tag
          tone="warning"
          icon={direction === 'high' ? ArrowUp : ArrowDown}
          label={t(`entry.unusual.directions.${direction}`)}
        />
      )}
    </Card>
  );
}
