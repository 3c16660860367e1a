import type { FieldDef } from '@catch/domain/forms/form';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../ui/EmptyState';
import { Column, Row } from '../../ui/layout';
import { List } from '../../ui/List';
import { Tag } from '../../ui/Tag';
import { Text } from '../../ui/Text';
import { useIsCompact } from '../../ui/text-scale';
import { AddQuestionDialog } from './AddQuestionDialog';
import { DeferredEditor } from './DeferredEditor';
import { listRetiredFields, restoreField } from './draft/edit-fields';
import { getItemId, moveItem } from './draft/items';
import { DraftStatus } from './DraftStatus';
import { useEditor } from './editor-context';
import { ItemRow, OrderRow } from './ItemRow';
import { OrderToggle, RetiredItemsButton, ToolButton } from './ListTools';
import { useEditorNavigation } from './use-editor-navigation';
import { useFormText } from './use-form-text';
import { useImportButtonProps } from './use-import-button-props';
import { useNameSearch } from './use-name-search';

interface QuestionListProps {
  selectedKey?: string;
}

export function QuestionList(props: QuestionListProps) {
  return (
    <DeferredEditor>
      <QuestionListContent {...props} />
    </DeferredEditor>
  );
}

const QuestionListContent = memo(function QuestionListContent({ selectedKey }: QuestionListProps) {
  const { t } = useTranslation();
  const { draft, editFields } = useEditor();
  const { getName } = useFormText();
  const { matches, searchField } = useNameSearch(draft.fields, getName);
  const isCompact = useIsCompact();
  const importButtonProps = useImportButtonProps();
  const [isOrdering, setIsOrdering] = useState(false);
  const [isAdding, setIsAdding] = useState(false);

  function renderQuestion(field: FieldDef, index: number) {
    if (!isOrdering) return <QuestionRow field={field} selected={field.key === selectedKey} />;
    return (
      <OrderRow
        item={field}
        index={index}
        itemCount={draft.fields.length}
        onMove={(newIndex) => editFields(({ fields }) => moveItem(fields, field.key, newIndex))}
      />
    );
  }

  const header = (
    <Column>
      <DraftStatus />
      <Row gap="sm" wrap>
        <ToolButton icon={Plus} label={t('editor.add.title')} onPress={() => setIsAdding(true)} />
        <OrderToggle isOrdering={isOrdering} onChange={setIsOrdering} />
        {isCompact && <ToolButton {...importButtonProps} />}
        <RetiredItemsButton
          title={t('editor.list.retiredQuestions')}
          items={listRetiredFields(draft)}
          onRestore={(field) => editFields((current) => restoreField(current, field))}
        />
      </Row>
      {!isOrdering && searchField}
      <Text variant="caption">{t('editor.list.fixedSteps')}</Text>
      {draft.fields.length === 0 && (
        <EmptyState
          icon={ListChecks}
          title={t('editor.list.empty')}
          message={t('editor.problems.no_fields')}
        />
      )}
    </Column>
  );

  return (
    <>
      <List
        items={isOrdering ? draft.fields : matches}
        getKey={getItemId}
        renderItem={renderQuestion}
        header={header}
      />
      {isAdding && <AddQuestionDialog onClose={() => setIsAdding(false)} />}
    </>
  );
});

function QuestionRow({ field, selected }: { field: FieldDef; selected: boolean }) {
  const { t } = useTranslation();
  const { diff } = useEditor();
  const { openQuestion } = useEditorNavigation();
  const { describeProblems, summariseField } = useFormText();
  const [firstProblem] = describeProblems(field.key);
  return (
    <ItemRow
      item={field}
      caption={summariseField(field)}
      selected={selected}
      onPress={() => openQuestion(field.key)}
    >
      {diff.added.includes(field) && (
        <Tag tone="success" icon={Plus} label={t('editor.changes.added')} />
      )}
      {diff.changed.some(({ after }) => after === field) && (
        <Tag icon={Pencil} label={t('editor.changes.changed')} />
      )}
      {firstProblem !== undefined && <Tag tone="danger" icon={CircleAlert} label={firstProblem} />}
    </ItemRow>
  );
}
