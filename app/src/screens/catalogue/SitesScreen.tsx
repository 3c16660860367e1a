import type { LandingSite } from '@catch/domain/api/sites';
import { useNavigation } from '@react-navigation/native';
import MapPin from 'lucide-react-native/icons/map-pin';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useCatalogue } from '../../state/app-context';
import { Icon } from '../../ui/Icon';
import { CatalogueScreen } from './CatalogueScreen';
import { describeSite } from './describe-items';
import { SiteDialog } from './SiteDialog';

export function SitesScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { sites } = useCatalogue();
  const [dialog, setDialog] = useState<{ site?: LandingSite }>();

  return (
    <CatalogueScreen
      title={t('catalogue.sites.title')}
      addLabel={t('catalogue.sites.add')}
      emptyTitle={t('catalogue.sites.empty')}
      emptyIcon={MapPin}
      items={sites}
      getSearchText={({ name }) => name}
      describeItem={(site) => describeSite(site, t)}
      renderPicture={({ lat }) => <Icon icon={lat === undefined ? MapPinOff : MapPin} />}
      onAdd={() => setDialog({})}
      onEdit={(site) => setDialog({ site })}
      onImport={() => navigation.navigate('SiteImport')}
    >
      {dialog && <SiteDialog site={dialog.site} onClose={() => setDialog(undefined)} />}
    </CatalogueScreen>
  );
}
