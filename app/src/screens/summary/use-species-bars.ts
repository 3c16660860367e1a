import { useTranslation } from 'react-i18next';
import type { RankedItem } from '../../charts/RankedBars';
import { useFormatters } from '../../i18n/formatters';
import { useClient } from '../../state/app-context';
import { labelSpecies } from './species-labels';

/** Returns a function that gives weights their species' names and pictures from the device. */
export function useSpeciesBars() {
  const { t, i18n } = useTranslation();
  const { catalogue } = useClient();
  const { formatWeight } = useFormatters();

  return (weights: { speciesId: string; weightKg: number }[]): RankedItem[] => {
    const species = weights.flatMap(({ speciesId }) => catalogue.getSpecies(speciesId) ?? []);
    const labels = labelSpecies(species, i18n.language);
    return weights.map(({ speciesId, weightKg }) => ({
      key: speciesId,
      label: labels.get(speciesId) ?? t('records.answers.unknownSpecies', { id: speciesId }),
      picture: catalogue.getSpecies(speciesId)?.icon ?? 'fish',
      value: weightKg,
      valueText: formatWeight(weightKg, 1),
    }));
  };
}
