import { isFixedKey } from '@catch/domain/forms/fixed-fields';
import type { FieldDef } from '@catch/domain/forms/form';
import Archive from 'lucide-react-native/icons/archive';
import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { Card, Column, Row } from '../../../ui/layout';
import { Notice } from '../../../ui/Notice';
import { Tag } from '../../../ui/Tag';
import { Heading, Text } from '../../../ui/Text';
import type { ListDiff } from '../draft/diff';
import { PagedList } from '../PagedList';
import { useFormText } from '../use-form-text';
import { useChangeLines } from './use-change-lines';

const CHANGE_TAGS = {
  added: { icon: Plus, tone: 'success' },
  changed: { icon: Pencil, tone: 'neutral' },
  retired: { icon: Archive, tone: 'danger' },
} as const;

interface Change {
  kind: keyof typeof CHANGE_TAGS;
  field: FieldDef;
  /** The earlier version of a changed field. */
  before?: FieldDef;
}

export function ChangeList({ title, diff }: { title: string; diff: ListDiff<FieldDef> }) {
  const { t } = useTranslation();
  const changes = [
    ...diff.retired.map((field): Change => ({ kind: 'retired', field })),
    ...diff.changed.map(({ before, after }): Change => ({ kind: 'changed', field: after, before })),
    ...diff.added.map((field): Change => ({ kind: 'added', field })),
  ];
  return (
    <Column role="group" aria-label={title} gap="sm">
      <Heading>{title}</Heading>
      {diff.isReordered && (
        <Notice icon={ArrowUpDown} message={t('editor.changes.questionOrder')} />
      )}
      <PagedList
        items={changes}
        renderItem={(change) => <ChangeCard key={change.field.key} {...change} />}
      />
    </Column>
  );
}

function ChangeCard({ kind, field, before }: Change) {
  const { t } = useTranslation();
  const { getName, summariseField, summariseCondition } = useFormText();
  return (
    <Card gap="sm">
      <Row gap="sm" justify="space-between" wrap>
        <Text variant="strong">{getName(field)}</Text>
        <Tag {...CHANGE_TAGS[kind]} label={t(`editor.changes.${kind}`)} />
      </Row>
      {kind === 'added' && <Text variant="caption">{summariseField(field)}</Text>}
      {kind === 'added' && field.showWhen && (
        <Text variant="caption">{summariseCondition(field.showWhen)}</Text>
      )}
      {kind === 'retired' && isFixedKey(field.key) && (
        <Text variant="caption">{t('editor.changes.fixedRetired')}</Text>
      )}
      {before && <ChangeLines before={before} after={field} />}
    </Card>
  );
}

function ChangeLines({ before, after }: { before: FieldDef; after: FieldDef }) {
  const lines = [...new Set(useChangeLines(before, after))];
  return (
    <PagedList
      items={lines}
      renderItem={(line) => (
        <Text key={line} variant="caption">
          {line}
        </Text>
      )}
    />
  );
}
