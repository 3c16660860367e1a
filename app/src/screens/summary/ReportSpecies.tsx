import type { Report, SpeciesFigures } from '@catch/domain/api/reports';
import { use, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ChartCard } from '../../charts/ChartCard';
import { ChartTable } from '../../charts/ChartTable';
import { ColumnChart } from '../../charts/ColumnChart';
import { IsPrintingContext } from '../../charts/printing';
import { MAX_RANKED_COUNT, RankedBars } from '../../charts/RankedBars';
import { useFormatters } from '../../i18n/formatters';
import { Select } from '../../ui/Select';
import { binLengths } from './chart-series';
import { readMeasure, type Measure } from './report-measures';
import type { ReportText } from './use-report-text';

interface SectionProps {
  report: Report;
  text: ReportText;
}

export function SpeciesComposition({ report: { bySpecies, total, names }, text }: SectionProps) {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  if (bySpecies.length === 0) return null;

  const title = t('reports.composition');
  const getKey = (row: SpeciesFigures) => row.speciesId ?? '';
  const getName = (row: SpeciesFigures) => text.getSpeciesLabel(row.speciesId);
  const formatShare = ({ weightKg }: SpeciesFigures) =>
    t('reports.percentage', {
      value: formatNumber(total?.weightKg ? (100 * weightKg) / total.weightKg : 0, 1),
    });
  const measures = (['weightKg', 'tripCount', 'pricePerKg', 'value'] as const).filter((measure) =>
    bySpecies.some((row) => row[measure] !== null),
  );

  function formatCell(row: SpeciesFigures, measure: Measure): string {
    const reading = readMeasure(row, measure);
    const value = text.formatValue(measure, reading?.value);
    const hasOwnTripCount =
      measure === 'pricePerKg' && reading && reading.tripCount !== row.tripCount;
    return hasOwnTripCount ? `${value}\n${text.formatTrips(reading.tripCount)}` : value;
  }

  return (
    <ChartCard title={title} caption={t('reports.compositionUnit')}>
      <RankedBars
        label={title}
        items={bySpecies.slice(0, MAX_RANKED_COUNT).map((row) => ({
          key: getKey(row),
          label: getName(row),
          picture: names.species.find(({ id }) => id === row.speciesId)?.icon ?? 'fish',
          value: row.weightKg,
          valueText: formatShare(row),
        }))}
      />
      <ChartTable
        label={title}
        items={bySpecies}
        getKey={getKey}
        columns={[
          { heading: t('reports.columns.species'), getText: getName },
          { heading: t('reports.columns.share'), getText: formatShare, numeric: true },
          ...measures.map((measure) => ({
            heading: text.getUnit(measure),
            getText: (row: SpeciesFigures) => formatCell(row, measure),
            numeric: true,
          })),
        ]}
      />
    </ChartCard>
  );
}

export function LengthFrequencies({ report: { lengths }, text }: SectionProps) {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const isPrinting = use(IsPrintingContext);
  const [chosenSpeciesId, setChosenSpeciesId] = useState<string>();
  const selected =
    lengths.find(({ speciesId }) => (speciesId ?? '') === chosenSpeciesId) ?? lengths[0];
  if (!selected) return null;

  const title = t('reports.lengths');
  const bins = binLengths(selected.classes);
  return (
    <ChartCard
      title={title}
      caption={t('reports.lengthsOf', { name: text.getSpeciesLabel(selected.speciesId) })}
    >
      {lengths.length > 1 && !isPrinting && (
        <Select
          label={t('reports.lengthSpecies')}
          options={lengths.map(({ speciesId }) => ({
            value: speciesId ?? '',
            label: text.getSpeciesLabel(speciesId),
          }))}
          value={selected.speciesId ?? ''}
          onChange={setChosenSpeciesId}
        />
      )}
      <ColumnChart
        label={title}
        columns={bins.map((bin) => ({ label: String(bin.fromCm), value: bin.individualCount }))}
      />
      <ChartTable
        label={title}
        items={bins.filter((bin) => bin.individualCount > 0)}
        getKey={(bin) => String(bin.fromCm)}
        columns={[
          {
            heading: t('reports.columns.length'),
            getText: ({ fromCm, toCm }) => t('reports.lengthRange', { fromCm, toCm }),
          },
          {
            heading: t('reports.columns.measured'),
            getText: (bin) => formatNumber(bin.individualCount),
            numeric: true,
          },
        ]}
      />
    </ChartCard>
  );
}
