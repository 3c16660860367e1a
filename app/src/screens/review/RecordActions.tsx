import type { ListedRecord } from '@catch/domain/api/records';
import { useNavigation } from '@react-navigation/native';
import Ban from 'lucide-react-native/icons/ban';
import Check from 'lucide-react-native/icons/check';
import Pencil from 'lucide-react-native/icons/pencil';
import Undo from 'lucide-react-native/icons/undo-2';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../ui/Button';
import { Row } from '../../ui/layout';
import { DecisionDialog, type Decision, type PendingDecision } from './DecisionDialog';

const DECISION_BUTTONS = {
  keep: { icon: Check, variant: 'primary' },
  exclude: { icon: Ban, variant: 'danger' },
  restore: { icon: Undo, variant: 'secondary' },
} as const;

export function RecordActions({ record }: { record: ListedRecord }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [pending, setPending] = useState<PendingDecision>();

  const renderDecision = (decision: Decision) => (
    <Button
      {...DECISION_BUTTONS[decision]}
      label={t(`review.decisions.actions.${decision}`)}
      onPress={() => setPending({ decision, records: [record] })}
      style={styles.button}
    />
  );

  return (
    <Row wrap gap="sm">
      {record.needsReview && renderDecision('keep')}
      <Button
        label={t('review.correction.open')}
        icon={Pencil}
        onPress={() => navigation.navigate('CorrectRecord', { recordId: record.id })}
        style={styles.button}
      />
      {renderDecision(
        record.excluded || record.flags.includes('withdrawn') ? 'restore' : 'exclude',
      )}
      {pending && <DecisionDialog {...pending} onClose={() => setPending(undefined)} />}
    </Row>
  );
}

const styles = StyleSheet.create({ button: { flexGrow: 1 } });
