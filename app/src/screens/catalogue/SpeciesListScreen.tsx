import { getSpeciesSearchNames } from '@catch/domain/taxonomy/species';
import { useNavigation } from '@react-navigation/native';
import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import FileUp from 'lucide-react-native/icons/file-up';
import Fish from 'lucide-react-native/icons/fish';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Picture } from '../../pictures/Picture';
import { useCatalogue, useProfile } from '../../state/app-context';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { ListRow } from '../../ui/ListRow';
import { Screen } from '../../ui/Screen';
import { CatalogueList, RetiredTag } from './CatalogueList';
import { describeSpecies } from './describe-items';
import { SpeciesDialog, type SpeciesDraft } from './SpeciesDialog';

export function SpeciesListScreen() {
  const { t, i18n } = useTranslation();
  const navigation = useNavigation();
  const catalogue = useCatalogue();
  const { languages } = useProfile().organisation;
  const [draft, setDraft] = useState<SpeciesDraft>();

  return (
    <Screen
      title={t('catalogue.species.title')}
      width="wide"
      scrolls={false}
      footer={
        <Button
          variant="primary"
          icon={Plus}
          label={t('catalogue.species.add')}
          onPress={() => navigation.navigate('AddSpecies')}
        />
      }
    >
      <CatalogueList
        items={catalogue.species}
        getSearchText={(species) => getSpeciesSearchNames(species).join(' ')}
        actions={
          <>
            <Button
              icon={FileUp}
              label={t('catalogue.import.open')}
              onPress={() => navigation.navigate('SpeciesImport')}
            />
            <Button
              icon={ArrowUpDown}
              label={t('catalogue.order.open')}
              onPress={() => navigation.navigate('SpeciesOrder')}
            />
          </>
        }
        emptyState={
          <EmptyState
            icon={Fish}
            title={t('catalogue.species.empty')}
            message={t('catalogue.emptyHint')}
          />
        }
        renderItem={(species) => (
          <ListRow
            {...describeSpecies(species, i18n.language, languages)}
            leading={<Picture name={species.icon} />}
            onPress={() => setDraft(species)}
          >
            {!species.active && <RetiredTag />}
          </ListRow>
        )}
      />
      {draft && (
        <SpeciesDialog
          species={draft}
          onSaved={() => setDraft(undefined)}
          onClose={() => setDraft(undefined)}
        />
      )}
    </Screen>
  );
}
