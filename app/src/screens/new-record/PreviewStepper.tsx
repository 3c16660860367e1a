import { createDraft } from '@catch/client/entry/create-draft';
import { createEntryForm } from '@catch/client/entry/entry-form';
import type { FieldDef } from '@catch/domain/forms/form';
import X from 'lucide-react-native/icons/x';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useClient } from '../../state/app-context';
import { Button } from '../../ui/Button';
import { Stepper } from './Stepper';

interface PreviewStepperProps {
  fields: FieldDef[];
  /** Called for the close button, for Back on the first step, and for Save. */
  onClose: () => void;
}

/** The real stepper on an unpublished form, as a whole screen. Its draft is held in memory. */
export function PreviewStepper({ fields, onClose }: PreviewStepperProps) {
  const { t } = useTranslation();
  const { device } = useClient();
  const form = useMemo(() => createEntryForm(fields), [fields]);
  const [draft, setDraft] = useState(() =>
    createDraft({ id: 'preview', configId: 'preview', clock: device.readClock() }),
  );
  return (
    <Stepper
      title={t('entry.previewTitle')}
      form={form}
      draft={draft}
      headerAccessory={
        <Button
          variant="header"
          icon={X}
          iconPosition="only"
          label={t('common.close')}
          onPress={onClose}
        />
      }
      onChange={setDraft}
      onSave={() => onClose()}
      onExit={onClose}
    />
  );
}
