import { getSpeciesSearchNames } from '@catch/domain/taxonomy/species';
import { useNavigation } from '@react-navigation/native';
import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import Fish from 'lucide-react-native/icons/fish';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Picture } from '../../pictures/Picture';
import { useCatalogue, useProfile } from '../../state/app-context';
import { Button } from '../../ui/Button';
import { CatalogueScreen } from './CatalogueScreen';
import { describeSpecies } from './describe-items';
import { SpeciesDialog, type SpeciesDraft } from './SpeciesDialog';

export function SpeciesListScreen() {
  const { t, i18n } = useTranslation();
  const navigation = useNavigation();
  const catalogue = useCatalogue();
  const { languages } = useProfile().organisation;
  const [draft, setDraft] = useState<SpeciesDraft>();

  return (
    <CatalogueScreen
      title={t('catalogue.species.title')}
      addLabel={t('catalogue.species.add')}
      emptyTitle={t('catalogue.species.empty')}
      emptyIcon={Fish}
      items={catalogue.species}
      getSearchText={(species) => getSpeciesSearchNames(species).join(' ')}
      describeItem={(species) => describeSpecies(species, i18n.language, languages)}
      renderPicture={({ icon }) => <Picture name={icon} />}
      onAdd={() => navigation.navigate('AddSpecies')}
      onEdit={setDraft}
      onImport={() => navigation.navigate('SpeciesImport')}
      extraActions={
        <Button
          icon={ArrowUpDown}
          label={t('catalogue.order.open')}
          onPress={() => navigation.navigate('SpeciesOrder')}
        />
      }
    >
      {draft && (
        <SpeciesDialog
          species={draft}
          onSaved={() => setDraft(undefined)}
          onClose={() => setDraft(undefined)}
        />
      )}
    </CatalogueScreen>
  );
}
