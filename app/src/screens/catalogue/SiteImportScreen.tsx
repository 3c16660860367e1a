import type { ImportedSite } from '@catch/domain/api/imports';
import { SITE_COLUMN_ROLES } from '@catch/domain/imports/roles';
import { useTranslation } from 'react-i18next';
import { describeSite } from './describe-items';
import { ListImport } from './ListImport';

export function SiteImportScreen() {
  const { t } = useTranslation();
  return (
    <ListImport<ImportedSite>
      listPath="/sites"
      title={t('catalogue.sites.importTitle')}
      fileHint={t('catalogue.sites.fileHint')}
      roles={SITE_COLUMN_ROLES}
      previewColumns={[
        { heading: t('catalogue.roles.name'), getText: ({ name }) => name },
        {
          heading: t('catalogue.roles.position'),
          getText: (site) => describeSite(site, t).subtitle,
        },
      ]}
    />
  );
}
