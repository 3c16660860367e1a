import { getSpeciesName } from '@catch/domain/taxonomy/species';
import ListFilter from 'lucide-react-native/icons/list-filter';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useCatalogue } from '../../state/app-context';
import { Button } from '../../ui/Button';
import { DateField } from '../../ui/DateField';
import { Grid } from '../../ui/Grid';
import { Column, Row } from '../../ui/layout';
import { Select } from '../../ui/Select';
import { useIsWideLayout } from '../../ui/text-scale';
import { countFilters, NO_FILTERS, RECORD_STATES, type FilterParams } from './filter-params';
import { useMembers } from './record-queries';

interface RecordFilterBarProps {
  params: FilterParams;
  /** Receives only the filters that change. */
  onChange: (changes: FilterParams) => void;
}

/** On a narrow screen the filters collapse into one button. */
export function RecordFilterBar({ params, onChange }: RecordFilterBarProps) {
  const { t } = useTranslation();
  const isWide = useIsWideLayout();
  const [isExpanded, setIsExpanded] = useState(false);
  const filterCount = countFilters(params);
  return (
    <Column gap="sm">
      {!isWide && (
        <Button
          label={
            filterCount > 0
              ? t('review.filters.active', { number: filterCount })
              : t('review.filters.title')
          }
          icon={ListFilter}
          onPress={() => setIsExpanded(!isExpanded)}
        />
      )}
      {(isWide || isExpanded) && <FilterFields params={params} onChange={onChange} />}
      {filterCount > 0 && (
        <Row justify="flex-end">
          <Button
            label={t('review.filters.clear')}
            variant="quiet"
            icon={X}
            onPress={() => onChange(NO_FILTERS)}
          />
        </Row>
      )}
    </Column>
  );
}

function FilterFields({ params, onChange }: RecordFilterBarProps) {
  const { t, i18n } = useTranslation();
  const { sites, species } = useCatalogue();
  const { members } = useMembers();
  const optionsByFilter = {
    siteId: sites.map(({ id, name }) => ({ value: id, label: name })),
    memberId: members.map(({ id, displayName }) => ({ value: id, label: displayName })),
    speciesId: species.map((item) => ({
      value: item.id,
      label: getSpeciesName(item, i18n.language),
    })),
    state: RECORD_STATES.map((state) => ({ value: state, label: t(`review.states.${state}`) })),
  };
  return (
    <Grid minColumnWidth={160}>
      {(['from', 'to'] as const).map((filter) => (
        <DateField
          key={filter}
          label={t(`review.filters.names.${filter}`)}
          value={params[filter]}
          onChange={(date) => onChange({ [filter]: date })}
        />
      ))}
      {(['siteId', 'memberId', 'speciesId', 'state'] as const).map((filter) => (
        <Select
          key={filter}
          label={t(`review.filters.names.${filter}`)}
          options={[
            { value: undefined, label: t('review.filters.all') },
            ...optionsByFilter[filter],
          ]}
          value={params[filter]}
          onChange={(value) => onChange({ [filter]: value })}
        />
      ))}
    </Grid>
  );
}
