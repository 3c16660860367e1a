import type { ImportedSpecies } from '@catch/domain/api/imports';
import { SPECIES_COLUMN_ROLES } from '@catch/domain/imports/roles';
import { useTranslation } from 'react-i18next';
import { ListImport } from './ListImport';

export function SpeciesImportScreen() {
  const { t } = useTranslation();
  return (
    <ListImport<ImportedSpecies>
      listPath="/species"
      title={t('catalogue.species.importTitle')}
      fileHint={t('catalogue.species.fileHint')}
      roles={SPECIES_COLUMN_ROLES}
      previewColumns={[
        {
          heading: t('catalogue.roles.scientificName'),
          getText: ({ scientificName = '', aphiaId }) =>
            aphiaId ? scientificName : t('catalogue.species.ownEntry', { scientificName }).trim(),
        },
        {
          heading: t('catalogue.roles.localName'),
          getText: ({ localNames }) => Object.values(localNames).join(' · '),
        },
      ]}
    />
  );
}
