import type { Choice } from '@catch/domain/forms/form';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { useCatalogue } from '../../../state/app-context';
import { Tag } from '../../../ui/Tag';
import { findChoiceProblems } from '../draft/choice-problems';
import { findField, moveChoice } from '../draft/edit-fields';
import { useEditor } from '../editor-context';
import { ItemRow, OrderRow } from '../ItemRow';
import { SearchableList } from '../PagedList';
import { useFormText } from '../use-form-text';

interface ChoiceRowsProps {
  fieldKey: string;
  isOrdering: boolean;
  onOpen: (value: string) => void;
}

export const ChoiceRows = memo(function ChoiceRows({
  fieldKey,
  isOrdering,
  onOpen,
}: ChoiceRowsProps) {
  const { t } = useTranslation();
  const { draft, editFields } = useEditor();
  const { getName, describeProblem } = useFormText();
  const siteIds = useCatalogue().sites.map((site) => site.id);
  const choices = findField(draft.fields, fieldKey)?.choices ?? [];
  const problemsByValue = findChoiceProblems(draft.fields, fieldKey, siteIds);

  function renderItemRow(choice: Choice) {
    const { value, faoCode } = choice;
    const problem = problemsByValue.get(value);
    return (
      <ItemRow
        key={value}
        item={choice}
        caption={faoCode && t('editor.choices.faoCaption', { faoCode })}
        onPress={() => onOpen(value)}
      >
        {problem && <Tag tone="danger" icon={CircleAlert} label={describeProblem(problem)} />}
      </ItemRow>
    );
  }

  function renderOrderRow(choice: Choice) {
    return (
      <OrderRow
        key={choice.value}
        item={choice}
        index={choices.indexOf(choice)}
        itemCount={choices.length}
        onMove={(index) =>
          editFields(({ fields }) => moveChoice(fields, fieldKey, choice.value, index))
        }
      />
    );
  }

  return (
    <SearchableList
      items={choices}
      getName={getName}
      renderItem={isOrdering ? renderOrderRow : renderItemRow}
    />
  );
});
