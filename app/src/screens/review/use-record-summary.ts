import type { CatchRecord } from '@catch/domain/records/record';
import { getSpeciesName } from '@catch/domain/taxonomy/species';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../i18n/formatters';
import { PART_SEPARATOR, useRecordText } from '../../records/use-record-text';
import { useCatalogue, useClient } from '../../state/app-context';
import { useMembers } from './record-queries';

const MAX_SPECIES_NAMES = 3;

export type RecordSummary = ReturnType<ReturnType<typeof useRecordSummariser>>;

/** Returns a function that gives the words for a record in a list. */
export function useRecordSummariser() {
  const { t, i18n } = useTranslation();
  const { catalogue } = useClient();
  const { config: activeConfig } = useCatalogue();
  const { formatDateTime } = useFormatters();
  const { getSiteName, formatTotalWeight } = useRecordText();
  const { getMemberName } = useMembers();

  /** A form that asks for no catch must not read as "caught nothing". */
  function formatCatch({ configId, lines }: CatchRecord): string {
    const { fields } = catalogue.getConfig(configId) ?? activeConfig;
    const hasCatch = lines.length > 0 || fields.some(({ level }) => level === 'line');
    return hasCatch ? formatTotalWeight(lines) : '';
  }

  function formatSpecies({ lines }: CatchRecord): string {
    const ids = [...new Set(lines.map(({ values }) => values.species))];
    const names = ids
      .filter((id) => typeof id === 'string')
      .map((id) => {
        const species = catalogue.getSpecies(id);
        return species
          ? getSpeciesName(species, i18n.language)
          : t('records.answers.unknownSpecies', { id });
      });
    const shownNames = names.slice(0, MAX_SPECIES_NAMES).join(', ');
    const hiddenCount = names.length - MAX_SPECIES_NAMES;
    return hiddenCount > 0
      ? t('review.list.moreSpecies', { names: shownNames, number: hiddenCount })
      : shownNames;
  }

  return (record: CatchRecord) => {
    const time = formatDateTime(record.occurredAt);
    const site = getSiteName(record.landingSiteId);
    const member = getMemberName(record.memberId);
    const weight = formatCatch(record);
    return {
      time,
      site,
      member,
      weight,
      species: formatSpecies(record),
      title: [weight, site].filter(Boolean).join(PART_SEPARATOR),
      subtitle: [member, time].filter(Boolean).join(PART_SEPARATOR),
    };
  };
}
