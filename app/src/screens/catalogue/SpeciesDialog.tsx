import type { Species, SpeciesChanges } from '@catch/domain/api/species';
import { MAX_NAME_LENGTH } from '@catch/domain/text';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { PicturePicker } from '../../editing/PicturePicker';
import { TranslationsEditor } from '../../editing/TranslationsEditor';
import { useClient, useProfile } from '../../state/app-context';
import { useServerMutation } from '../../state/server-data';
import { Notice } from '../../ui/Notice';
import { Text } from '../../ui/Text';
import { TextField } from '../../ui/TextField';
import { EditDialog } from './EditDialog';

/** `id` and `active` are absent until the species is in the organisation's list. */
export type SpeciesDraft = Pick<Species, 'aphiaId' | 'scientificName' | 'localNames' | 'icon'> &
  Partial<Pick<Species, 'id' | 'active'>>;

interface SpeciesDialogProps {
  species: SpeciesDraft;
  onSaved: (species: Species) => void;
  onClose: () => void;
}

export function SpeciesDialog({ species, onSaved, onClose }: SpeciesDialogProps) {
  const { t } = useTranslation();
  const { api } = useClient();
  const { languages } = useProfile().organisation;
  const [draft, setDraft] = useState(species);
  const [showsErrors, setShowsErrors] = useState(false);
  const { id, aphiaId, scientificName = '', localNames, icon } = draft;
  const saving = useServerMutation((changes: SpeciesChanges) =>
    id
      ? api.sendRequest<Species>('PATCH', `/species/${id}`, changes)
      : api.sendRequest<Species>('POST', '/species', { aphiaId, ...changes }),
  );
  const hasName = [scientificName, ...Object.values(localNames)].some((name) => name.trim());

  function saveSpecies(change: { active?: boolean }) {
    setShowsErrors(true);
    if (!hasName) return;
    const ownName = aphiaId ? {} : { scientificName: scientificName.trim() || null };
    saving.mutate({ ...ownName, localNames, icon, ...change }, { onSuccess: onSaved });
  }

  return (
    <EditDialog
      title={id ? t('catalogue.species.edit') : t('catalogue.species.add')}
      isChanged={draft !== species}
      isActive={species.active}
      saving={saving}
      onSave={saveSpecies}
      onClose={onClose}
    >
      {aphiaId !== undefined && (
        <Text>{t('catalogue.species.taxon', { scientificName, aphiaId })}</Text>
      )}
      <PicturePicker
        value={icon}
        categories={['species']}
        onChange={(name) => setDraft({ ...draft, icon: name })}
      />
      <TranslationsEditor
        label={t('catalogue.roles.name')}
        value={localNames}
        maxLength={MAX_NAME_LENGTH}
        languages={languages}
        onChange={(names) => setDraft({ ...draft, localNames: names })}
      />
      {aphiaId === undefined && (
        <TextField
          label={t('catalogue.roles.scientificName')}
          hint={t('catalogue.species.scientificNameHint')}
          value={scientificName}
          maxLength={MAX_NAME_LENGTH}
          onChangeText={(text) => setDraft({ ...draft, scientificName: text })}
          autoCorrect={false}
        />
      )}
      {showsErrors && !hasName && <Notice tone="danger" message={t('catalogue.nameRequired')} />}
    </EditDialog>
  );
}
