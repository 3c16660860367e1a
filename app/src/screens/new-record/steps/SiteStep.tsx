import { useMutation } from '@tanstack/react-query';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useRecordText } from '../../../records/use-record-text';
import { useCatalogue } from '../../../state/app-context';
import { Button } from '../../../ui/Button';
import { Dialog } from '../../../ui/Dialog';
import { ErrorNotice, Notice } from '../../../ui/Notice';
import { TextField } from '../../../ui/TextField';
import { useStep, type StepSettings } from '../step-context';
import { Selection } from './CurrentAnswer';
import { NextButton, StepFrame } from './StepFrame';
import { TilePicker } from './TilePicker';

export function SiteStep({ selectedId }: { selectedId: string | undefined }) {
  const { t } = useTranslation();
  const { getSiteName } = useRecordText();
  const { goNext, onAddSite } = useStep();
  const activeSites = useCatalogue().sites.filter(({ active }) => active);
  const selectSite = (landingSiteId: string) =>
    goNext((current) => ({ ...current, landingSiteId }));

  return (
    <StepFrame
      action={<NextButton disabled={selectedId === undefined} />}
      footer={selectedId !== undefined && <Selection text={getSiteName(selectedId)} />}
    >
      <TilePicker
        prompt={{ picture: 'site', text: t('entry.site.prompt') }}
        role="radio"
        items={activeSites}
        describeItem={({ id, name }) => ({ value: id, label: name })}
        selectedValues={selectedId === undefined ? [] : [selectedId]}
        onSelect={selectSite}
      />
      {activeSites.length === 0 && <Notice message={t('entry.site.none')} />}
      {onAddSite && <AddSiteButton onAddSite={onAddSite} onAdded={selectSite} />}
    </StepFrame>
  );
}

interface AddSiteButtonProps extends Required<Pick<StepSettings, 'onAddSite'>> {
  onAdded: (siteId: string) => void;
}

function AddSiteButton({ onAddSite, onAdded }: AddSiteButtonProps) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const [name, setName] = useState('');
  const addition = useMutation({
    mutationFn: () => onAddSite({ name: name.trim() }),
    onSuccess({ id }) {
      setIsOpen(false);
      setName('');
      onAdded(id);
    },
  });
  return (
    <>
      <Button icon={Plus} label={t('entry.site.add')} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <Dialog title={t('entry.site.add')} onClose={() => setIsOpen(false)}>
          <TextField autoFocus label={t('entry.site.name')} value={name} onChangeText={setName} />
          <ErrorNotice error={addition.error} />
          <Button
            variant="primary"
            label={t('common.save')}
            disabled={name.trim() === ''}
            busy={addition.isPending}
            onPress={addition.mutate}
          />
        </Dialog>
      )}
    </>
  );
}
