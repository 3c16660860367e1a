import type { Report, ReportFilters } from '@catch/domain/api/reports';
import { getTranslation } from '@catch/domain/languages';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import type { NumberColumn } from '../../charts/ChartTable';
import { chooseDecimalPlaces } from '../../charts/decimals';
import { useFormatters } from '../../i18n/formatters';
import { PART_SEPARATOR } from '../../records/use-record-text';
import { MEASURES, readMeasure, type Figures, type Measure } from './report-measures';
import { labelSpecies } from './species-labels';

export type ReportText = ReturnType<typeof useReportText>;

/** Turns a report's ids and figures into words. It needs no signed-in member. */
export function useReportText({ names, currency }: Pick<Report, 'names' | 'currency'>) {
  const { t, i18n } = useTranslation();
  const { language } = i18n;
  const { formatNumber, formatDate } = useFormatters();
  const speciesLabels = useMemo(
    () => labelSpecies(names.species, language),
    [names.species, language],
  );

  const getSiteName = (siteId: string) =>
    names.sites.find(({ id }) => id === siteId)?.name ?? t('records.answers.unknownSite');

  function getGearName(gear: string | null): string {
    if (gear === null) return t('reports.noGear');
    const labels = names.gears.find(({ value }) => value === gear)?.labels;
    return getTranslation(labels ?? {}, language, gear);
  }

  function getSpeciesLabel(speciesId: string | null): string {
    if (speciesId === null) return t('reports.noSpecies');
    return speciesLabels.get(speciesId) ?? t('records.answers.unknownSpecies', { id: speciesId });
  }

  const getUnit = (measure: Measure) => t(`reports.units.${measure}`, { currency });

  function describeMeasure(measure: Measure): string {
    const name = t(`reports.measures.${measure}`);
    if (measure === 'tripCount') return name;
    return t('reports.measureWithUnit', { measure: name, unit: getUnit(measure) });
  }

  function defineColumn(measure: Measure): NumberColumn<Figures> {
    return {
      heading: measure === 'value' ? describeMeasure(measure) : getUnit(measure),
      getValue: (row) => readMeasure(row, measure)?.value,
      decimalPlaces: MEASURES[measure].decimalPlaces,
    };
  }

  function formatQuantity(measure: Measure, amount: number): string {
    const { quantity, decimalPlaces } = MEASURES[measure];
    const value = formatNumber(amount, chooseDecimalPlaces([amount], decimalPlaces));
    if (quantity === 'money') return t('reports.money', { value, currency });
    return quantity === 'weight' ? t('formats.weight', { value }) : value;
  }

  function describePeriod({ from, to }: ReportFilters): string {
    if (from && to)
      return t('reports.filters.between', { from: formatDate(from), to: formatDate(to) });
    if (from) return t('reports.filters.since', { from: formatDate(from) });
    return to ? t('reports.filters.until', { to: formatDate(to) }) : t('reports.filters.allDates');
  }

  function describeFilters(filters: ReportFilters): string {
    const { landingSiteId, gear, speciesId } = filters;
    return [
      describePeriod(filters),
      landingSiteId ? getSiteName(landingSiteId) : t('reports.filters.allSites'),
      gear ? getGearName(gear) : t('reports.filters.allGears'),
      speciesId ? getSpeciesLabel(speciesId) : t('reports.filters.allSpecies'),
    ].join(PART_SEPARATOR);
  }

  return {
    getSiteName,
    getGearName,
    getSpeciesLabel,
    describeMeasure,
    defineColumn,
    formatQuantity,
    describeFilters,
    formatTrips: (count: number) =>
      t('summary.trips', { count, formattedCount: formatNumber(count) }),
  };
}
