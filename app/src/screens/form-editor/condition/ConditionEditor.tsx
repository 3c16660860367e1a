import { SITE_FIELD, type Condition } from '@catch/domain/forms/condition';
import type { FieldDef } from '@catch/domain/forms/form';
import MapPin from 'lucide-react-native/icons/map-pin';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Column, Row } from '../../../ui/layout';
import { ListRow } from '../../../ui/ListRow';
import { Select } from '../../../ui/Select';
import { Text } from '../../../ui/Text';
import { colours, spacing } from '../../../ui/theme';
import {
  extendCondition,
  joinConditions,
  parseCondition,
  readsSite,
  type Rule,
} from '../draft/rules';
import { useEditor } from '../editor-context';
import { ToolButton } from '../ListTools';
import { useFormText } from '../use-form-text';
import { RuleDialog } from './RuleDialog';

const JUNCTIONS = ['all', 'any'] as const;
const EMPTY_SITE_RULE: Rule = { field: SITE_FIELD, operator: 'eq', values: [] };

interface ConditionProps<Value = Condition> {
  /** The field that has the condition, or whose choice has it. */
  owner: FieldDef;
  condition: Value;
  onChange: (condition: Condition | undefined) => void;
}

export function ConditionEditor({
  owner,
  condition,
  onChange,
}: ConditionProps<Condition | undefined>) {
  const { t } = useTranslation();
  const { fields } = useEditor().draft;
  const [openDialog, setOpenDialog] = useState<'rule' | 'sites'>();
  const closeDialog = () => setOpenDialog(undefined);
  return (
    <>
      {condition ? (
        <Column gap="xs">
          {'rule' in parseCondition(condition, fields) && (
            <Text variant="label">{t('editor.condition.junction')}</Text>
          )}
          <ConditionTree owner={owner} condition={condition} onChange={onChange} />
        </Column>
      ) : (
        <Text>{t('editor.condition.always')}</Text>
      )}
      <Row gap="sm" wrap>
        <ToolButton
          icon={Plus}
          label={t('editor.condition.add')}
          onPress={() => setOpenDialog('rule')}
        />
        {!readsSite(condition) && (
          <ToolButton
            icon={MapPin}
            label={t('editor.condition.addSites')}
            onPress={() => setOpenDialog('sites')}
          />
        )}
      </Row>
      {openDialog === 'rule' && (
        <RuleDialog
          owner={owner}
          onSave={(addition) => onChange(extendCondition(condition, addition, fields))}
          onClose={closeDialog}
        />
      )}
      {openDialog === 'sites' && (
        <RuleDialog
          owner={owner}
          initialRule={EMPTY_SITE_RULE}
          onSave={(siteCondition) => onChange(joinConditions('all', [siteCondition, condition]))}
          onClose={closeDialog}
        />
      )}
    </>
  );
}

function ConditionTree(props: ConditionProps) {
  const { t } = useTranslation();
  const { owner, condition, onChange } = props;
  const node = parseCondition(condition, useEditor().draft.fields);
  if ('rule' in node) return <RuleRow {...props} rule={node.rule} />;
  const { junction, members } = node;

  function replaceMember(index: number, replacement: Condition | undefined) {
    const newMembers = members.map((member, memberIndex) =>
      memberIndex === index ? replacement : member,
    );
    onChange(joinConditions(junction, newMembers));
  }

  return (
    <Column gap="sm" style={styles.group}>
      <Select
        label={t('editor.condition.junction')}
        options={JUNCTIONS.map((value) => ({ value, label: t(`editor.junctions.${value}`) }))}
        value={junction}
        onChange={(newJunction) => onChange(joinConditions(newJunction, members))}
      />
      {members.map((member, index) => (
        <ConditionTree
          key={index}
          owner={owner}
          condition={member}
          onChange={(replacement) => replaceMember(index, replacement)}
        />
      ))}
    </Column>
  );
}

function RuleRow({ owner, rule, onChange }: ConditionProps & { rule: Rule }) {
  const { describeRule } = useFormText();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <ListRow title={describeRule(rule)} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <RuleDialog
          owner={owner}
          initialRule={rule}
          onSave={onChange}
          onRemove={() => onChange(undefined)}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  group: { borderLeftWidth: spacing.xs, borderLeftColor: colours.lagoon, paddingLeft: spacing.sm },
});
