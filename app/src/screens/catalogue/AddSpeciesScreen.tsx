import type { Species, Taxon } from '@catch/domain/api/species';
import { convertTaxonToSpecies, getSpeciesName } from '@catch/domain/taxonomy/species';
import { MAX_NAME_LENGTH } from '@catch/domain/text';
import { useQuery } from '@tanstack/react-query';
import Check from 'lucide-react-native/icons/check';
import Plus from 'lucide-react-native/icons/plus';
import Search from 'lucide-react-native/icons/search';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Picture } from '../../pictures/Picture';
import { PictureListRow } from '../../records/PictureRow';
import { useCatalogue, useClient, useProfile, useServices } from '../../state/app-context';
import { Button } from '../../ui/Button';
import { Column } from '../../ui/layout';
import { Notice } from '../../ui/Notice';
import { QueryState } from '../../ui/QueryState';
import { Screen } from '../../ui/Screen';
import { Tag } from '../../ui/Tag';
import { TextField } from '../../ui/TextField';
import { RetiredTag } from './CatalogueScreen';
import { describeSpecies } from './describe-items';
import { SpeciesDialog, type SpeciesDraft } from './SpeciesDialog';

const OWN_ENTRY: SpeciesDraft = { localNames: {}, icon: 'fish' };

export function AddSpeciesScreen() {
  const { t, i18n } = useTranslation();
  const [text, setText] = useState('');
  const [searchedName, setSearchedName] = useState('');
  const [draft, setDraft] = useState<SpeciesDraft>();
  const [savedName, setSavedName] = useState('');

  function startSearch() {
    setSavedName('');
    setSearchedName(text.trim());
  }

  function showSaved(species: Species) {
    setDraft(undefined);
    setSavedName(getSpeciesName(species, i18n.language));
  }

  return (
    <Screen
      title={t('catalogue.species.add')}
      footer={
        <Button
          icon={Plus}
          label={t('catalogue.species.addOwn')}
          onPress={() => setDraft(OWN_ENTRY)}
        />
      }
    >
      {savedName !== '' && (
        <Notice tone="success" message={t('catalogue.species.saved', { name: savedName })} />
      )}
      <TextField
        label={t('catalogue.species.searchLabel')}
        hint={t('catalogue.species.searchHint')}
        value={text}
        onChangeText={setText}
        onSubmitEditing={startSearch}
        returnKeyType="search"
        maxLength={MAX_NAME_LENGTH}
        autoCorrect={false}
      />
      <Button variant="primary" icon={Search} label={t('common.search')} onPress={startSearch} />
      {searchedName !== '' && <TaxonResults name={searchedName} onSelect={setDraft} />}
      {draft && (
        <SpeciesDialog species={draft} onSaved={showSaved} onClose={() => setDraft(undefined)} />
      )}
    </Screen>
  );
}

function TaxonResults({
  name,
  onSelect,
}: {
  name: string;
  onSelect: (draft: SpeciesDraft) => void;
}) {
  const { t } = useTranslation();
  const services = useServices();
  const { api } = useClient();
  const query = useQuery({
    queryKey: ['taxa', name],
    queryFn: () => services.createSpeciesLookup(api).searchTaxa(name),
  });
  return (
    <QueryState query={query}>
      {(taxa) => (
        <Column gap="sm">
          {taxa.length === 0 && <Notice message={t('catalogue.species.noMatch')} />}
          {taxa.map((taxon) => (
            <TaxonRow key={taxon.AphiaID} taxon={taxon} onSelect={onSelect} />
          ))}
        </Column>
      )}
    </QueryState>
  );
}

function TaxonRow({ taxon, onSelect }: { taxon: Taxon; onSelect: (draft: SpeciesDraft) => void }) {
  const { t, i18n } = useTranslation();
  const { organisation } = useProfile();
  const newSpecies = convertTaxonToSpecies(taxon, organisation.id);
  const listedSpecies = useCatalogue().species.find(({ id }) => id === newSpecies.id);
  const draft = listedSpecies ?? { ...newSpecies, id: undefined, active: undefined };
  return (
    <PictureListRow
      {...describeSpecies(draft, i18n.language, organisation.languages)}
      picture={<Picture name={draft.icon} />}
      onPress={() => onSelect(draft)}
    >
      {draft.active === true && (
        <Tag tone="success" icon={Check} label={t('catalogue.species.listed')} />
      )}
      {draft.active === false && <RetiredTag />}
    </PictureListRow>
  );
}
