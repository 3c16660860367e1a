import type { LandingSite } from '@catch/domain/api/sites';
import { useNavigation } from '@react-navigation/native';
import FileUp from 'lucide-react-native/icons/file-up';
import MapPin from 'lucide-react-native/icons/map-pin';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useCatalogue } from '../../state/app-context';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { Icon } from '../../ui/Icon';
import { ListRow } from '../../ui/ListRow';
import { Screen } from '../../ui/Screen';
import { CatalogueList, RetiredTag } from './CatalogueList';
import { describeSite } from './describe-items';
import { SiteDialog } from './SiteDialog';

export function SitesScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { sites } = useCatalogue();
  const [dialog, setDialog] = useState<{ site?: LandingSite }>();

  return (
    <Screen
      title={t('catalogue.sites.title')}
      width="wide"
      scrolls={false}
      footer={
        <Button
          variant="primary"
          icon={Plus}
          label={t('catalogue.sites.add')}
          onPress={() => setDialog({})}
        />
      }
    >
      <CatalogueList
        items={sites}
        getSearchText={({ name }) => name}
        actions={
          <Button
            icon={FileUp}
            label={t('catalogue.import.open')}
            onPress={() => navigation.navigate('SiteImport')}
          />
        }
        emptyState={
          <EmptyState
            icon={MapPin}
            title={t('catalogue.sites.empty')}
            message={t('catalogue.emptyHint')}
          />
        }
        renderItem={(site) => (
          <ListRow
            {...describeSite(site, t)}
            leading={<Icon icon={site.lat === undefined ? MapPinOff : MapPin} />}
            onPress={() => setDialog({ site })}
          >
            {!site.active && <RetiredTag />}
          </ListRow>
        )}
      />
      {dialog && <SiteDialog site={dialog.site} onClose={() => setDialog(undefined)} />}
    </Screen>
  );
}
