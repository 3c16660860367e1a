import type { ReportFilters, ReportNames } from '@catch/domain/api/reports';
import { getLocalDate } from '@catch/domain/time';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useClient, useProfile } from '../../state/app-context';
import { Button } from '../../ui/Button';
import { DateField } from '../../ui/DateField';
import { Grid } from '../../ui/Grid';
import { Select } from '../../ui/Select';
import { useIsWideLayout } from '../../ui/text-scale';
import { listNamedPeriods } from './named-periods';
import type { ReportText } from './use-report-text';

interface ReportFilterFieldsProps {
  filters: ReportFilters;
  names: ReportNames;
  text: ReportText;
  onChange: (change: ReportFilters) => void;
}

/** On a phone the fields start collapsed, so that the report is on the first screen. */
export function ReportFilterFields({ filters, names, text, onChange }: ReportFilterFieldsProps) {
  const { t } = useTranslation();
  const isWide = useIsWideLayout();
  const [isExpanded, setIsExpanded] = useState(false);
  const siteIds = names.sites.map(({ id }) => id);
  const gears = names.gears.map(({ value }) => value);
  const speciesIds = names.species.map(({ id }) => id);
  return (
    <>
      {!isWide && (
        <Button
          label={isExpanded ? t('reports.filters.hide') : t('reports.filters.show')}
          icon={SlidersHorizontal}
          onPress={() => setIsExpanded(!isExpanded)}
        />
      )}
      {(isWide || isExpanded) && (
        <Grid minColumnWidth={220} maxColumnCount={3}>
          <PeriodSelect filters={filters} onChange={onChange} />
          <DateField
            label={t('reports.filters.from')}
            value={filters.from}
            onChange={(from) => onChange({ from })}
          />
          <DateField
            label={t('reports.filters.to')}
            value={filters.to}
            onChange={(to) => onChange({ to })}
          />
          <Select
            label={t('reports.columns.site')}
            options={listOptions(t('reports.filters.allSites'), siteIds, text.getSiteName)}
            value={filters.landingSiteId}
            onChange={(landingSiteId) => onChange({ landingSiteId })}
          />
          <Select
            label={t('reports.columns.gear')}
            options={listOptions(t('reports.filters.allGears'), gears, text.getGearName)}
            value={filters.gear}
            onChange={(gear) => onChange({ gear })}
          />
          <Select
            label={t('reports.columns.species')}
            options={listOptions(t('reports.filters.allSpecies'), speciesIds, text.getSpeciesLabel)}
            value={filters.speciesId}
            onChange={(speciesId) => onChange({ speciesId })}
          />
        </Grid>
      )}
    </>
  );
}

/** Sets both dates at once. */
function PeriodSelect({
  filters,
  onChange,
}: Pick<ReportFilterFieldsProps, 'filters' | 'onChange'>) {
  const { t } = useTranslation();
  const { nowMs } = useClient().device.readClock();
  const periods = listNamedPeriods(getLocalDate(nowMs, useProfile().organisation.utcOffsetMinutes));

  function selectPeriod(periodName: string) {
    const { from, to } = periods.find(({ name }) => name === periodName)!;
    onChange({ from, to });
  }

  return (
    <Select
      label={t('reports.filters.period')}
      options={periods.map(({ name }) => ({ value: name, label: t(`reports.filters.${name}`) }))}
      value={periods.find(({ from, to }) => from === filters.from && to === filters.to)?.name}
      onChange={selectPeriod}
    />
  );
}

function listOptions(
  unfilteredLabel: string,
  values: string[],
  getLabel: (value: string) => string,
) {
  return [
    { value: undefined, label: unfilteredLabel },
    ...values.map((value) => ({ value, label: getLabel(value) })),
  ];
}
