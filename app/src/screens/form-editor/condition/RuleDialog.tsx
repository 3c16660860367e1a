import { SITE_FIELD, type Condition } from '@catch/domain/forms/condition';
import type { FieldDef } from '@catch/domain/forms/form';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../ui/Button';
import { Dialog } from '../../../ui/Dialog';
import { Select } from '../../../ui/Select';
import {
  buildRuleCondition,
  listConditionTargets,
  listOperators,
  needsValue,
  type Rule,
} from '../draft/rules';
import { useEditor } from '../editor-context';
import { useFormText } from '../use-form-text';
import { RuleValueInput } from './RuleValueInput';

interface RuleDialogProps {
  owner: FieldDef;
  initialRule?: Rule;
  onSave: (condition: Condition) => void;
  onRemove?: () => void;
  onClose: () => void;
}

/** Edits one rule. Only a complete rule can be saved, so the draft never holds a partial one. */
export function RuleDialog({ owner, initialRule, onSave, onRemove, onClose }: RuleDialogProps) {
  const { t } = useTranslation();
  const { fields } = useEditor().draft;
  const { getTargetName, getOperatorName } = useFormText();
  const targetKeys = [SITE_FIELD, ...listConditionTargets(fields, owner).map(({ key }) => key)];
  const hasUsableTarget = targetKeys.some((key) => key === initialRule?.field);
  const [rule, setRule] = useState(hasUsableTarget ? initialRule : undefined);
  const condition = rule && buildRuleCondition(rule);

  function selectTarget(field: string) {
    if (field !== rule?.field) setRule({ field, operator: 'eq', values: [] });
  }

  function saveRule() {
    onClose();
    if (condition) onSave(condition);
  }

  function removeRule() {
    onClose();
    onRemove?.();
  }

  return (
    <Dialog title={t('editor.condition.rule')} onClose={onClose}>
      <Select
        label={t('editor.condition.target')}
        options={targetKeys.map((value) => ({ value, label: getTargetName(value) }))}
        value={rule?.field}
        onChange={selectTarget}
      />
      {rule && (
        <Select
          label={t('editor.condition.operator')}
          options={listOperators(rule.field, fields).map((operator) => ({
            value: operator,
            label: getOperatorName({ ...rule, operator }),
          }))}
          value={rule.operator}
          onChange={(operator) => setRule({ ...rule, operator })}
        />
      )}
      {rule && needsValue(rule.operator) && (
        <RuleValueInput
          key={rule.field}
          rule={rule}
          onChange={(values) => setRule({ ...rule, values })}
        />
      )}
      <Button variant="primary" label={t('common.save')} disabled={!condition} onPress={saveRule} />
      {onRemove && (
        <Button variant="danger" label={t('editor.condition.remove')} onPress={removeRule} />
      )}
    </Dialog>
  );
}
