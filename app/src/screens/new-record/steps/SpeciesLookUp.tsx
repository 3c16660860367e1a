import type { Species, Taxon } from '@catch/domain/api/species';
import { getTranslation } from '@catch/domain/languages';
import { useMutation } from '@tanstack/react-query';
import Globe from 'lucide-react-native/icons/globe';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useTranslation } from 'react-i18next';
import { isConnectionError } from '../../../i18n/describe-error';
import { Picture } from '../../../pictures/Picture';
import { useClient, useServices } from '../../../state/app-context';
import { Button } from '../../../ui/Button';
import { Column } from '../../../ui/layout';
import { ListRow } from '../../../ui/ListRow';
import { ErrorNotice, Notice } from '../../../ui/Notice';
import { Text } from '../../../ui/Text';
import { useGuardedAction } from '../DoubleTapGuard';

const NO_LOOK_UP = { data: undefined, error: undefined, isPending: false };

interface SpeciesLookUpProps {
  query: string;
  onAddTaxon: (taxon: Taxon) => Promise<Species>;
  onSelect: (speciesId: string) => void;
}

export function SpeciesLookUp({ query, onAddTaxon, onSelect }: SpeciesLookUpProps) {
  const { t, i18n } = useTranslation();
  const services = useServices();
  const { api } = useClient();
  const lookUp = useMutation({
    mutationFn: (text: string) => services.createSpeciesLookup(api).searchTaxa(text),
  });
  const selection = useMutation({ mutationFn: onAddTaxon, onSuccess: ({ id }) => onSelect(id) });
  const startLookUp = useGuardedAction(() => {
    selection.reset();
    lookUp.mutate(query);
  });
  const { data: taxa, error, isPending } = lookUp.variables === query ? lookUp : NO_LOOK_UP;

  if (taxa?.length === 0) return <Notice message={t('common.noMatch')} />;
  if (!taxa) {
    return (
      <Column gap="sm">
        <Button
          icon={Globe}
          label={t('entry.lookUp.action')}
          busy={isPending}
          onPress={startLookUp}
        />
        {isConnectionError(error) ? (
          <Notice tone="warning" icon={WifiOff} message={t('entry.lookUp.offline')} />
        ) : (
          <ErrorNotice error={error} />
        )}
        {!error && <Text variant="caption">{t('entry.lookUp.hint')}</Text>}
      </Column>
    );
  }
  return (
    <Column gap="sm">
      <Text variant="label">{t('entry.lookUp.results')}</Text>
      <ErrorNotice error={selection.error} />
      {taxa.map((taxon) => (
        <ListRow
          key={taxon.AphiaID}
          testID="taxon"
          leading={<Picture name={taxon.icon} />}
          title={taxon.valid_name}
          subtitle={
            taxon.scientificname === taxon.valid_name
              ? getTranslation(taxon.commonNames, i18n.language, '')
              : t('entry.lookUp.synonym', { name: taxon.scientificname })
          }
          onPress={() => selection.mutate(taxon)}
        />
      ))}
    </Column>
  );
}
