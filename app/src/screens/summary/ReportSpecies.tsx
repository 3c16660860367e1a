import type { Report, SpeciesFigures } from '@catch/domain/api/reports';
import { sumDecimals } from '@catch/domain/records/decimal';
import { use, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ChartCard } from '../../charts/ChartCard';
import { ChartTable } from '../../charts/ChartTable';
import { ColumnChart } from '../../charts/ColumnChart';
import { IsPrintingContext } from '../../charts/printing';
import { MAX_RANKED_COUNT, RankedBars } from '../../charts/RankedBars';
import { useFormatters } from '../../i18n/formatters';
import { Select } from '../../ui/Select';
import { Text } from '../../ui/Text';
import { binLengths } from './chart-series';
import { readMeasure } from './report-measures';
import type { ReportText } from './use-report-text';

interface SectionProps {
  report: Report;
  text: ReportText;
}

export function SpeciesComposition({ report, text }: SectionProps) {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  // A printed table cannot scroll sideways.
  const isFullWidth = use(IsPrintingContext);
  const { bySpecies, total, names } = report;
  const withheldKg = (total?.weightKg ?? 0) - sumDecimals(bySpecies.map((row) => row.weightKg));
  if (bySpecies.length === 0 && withheldKg === 0) return null;

  const title = t('reports.composition');
  const bars = bySpecies
    .filter((row) => row.weightKg > 0)
    .slice(0, MAX_RANKED_COUNT)
    .map((row) => ({
      key: row.speciesId ?? '',
      label: text.getSpeciesLabel(row.speciesId),
      picture: names.species.find(({ id }) => id === row.speciesId)?.icon ?? 'fish',
      value: row.weightKg,
      valueText: t('reports.percentage', { value: formatNumber(computePercentage(row, report)!) }),
    }));
  return (
    <ChartCard title={title} caption={t('reports.compositionUnit')} isFullWidth={isFullWidth}>
      {bars.length > 0 && <RankedBars label={title} items={bars} />}
      {bySpecies.length > 0 && <SpeciesTable report={report} text={text} />}
      {withheldKg > 0 && (
        <Text variant="caption">
          {t('reports.shared.withheld', { amount: text.formatQuantity('weightKg', withheldKg) })}
        </Text>
      )}
    </ChartCard>
  );
}

/** Returns a share of the total weight to one decimal place, or undefined for an unweighed species. */
function computePercentage({ weightKg }: SpeciesFigures, { total }: Report): number | undefined {
  if (!total || weightKg === 0) return undefined;
  return Number(((100 * weightKg) / total.weightKg).toFixed(1));
}

function SpeciesTable({ report, text }: SectionProps) {
  const { t } = useTranslation();
  const measures = (['weightKg', 'tripCount', 'pricePerKg', 'value'] as const).filter((measure) =>
    report.bySpecies.some((row) => readMeasure(row, measure)),
  );

  function describePricedTrips({ pricePerKg, tripCount }: SpeciesFigures) {
    if (!pricePerKg || pricePerKg.tripCount === tripCount) return undefined;
    return text.formatTrips(pricePerKg.tripCount);
  }

  return (
    <ChartTable
      label={t('reports.composition')}
      items={report.bySpecies}
      nameHeading={t('reports.columns.species')}
      getName={(row) => text.getSpeciesLabel(row.speciesId)}
      columns={[
        { heading: '%', getValue: (row) => computePercentage(row, report), decimalPlaces: 1 },
        ...measures.map((measure) => ({
          ...text.defineColumn(measure),
          getNote: measure === 'pricePerKg' ? describePricedTrips : undefined,
        })),
      ]}
    />
  );
}

export function LengthFrequencies({
  report: { lengths },
  text,
  isShared,
}: SectionProps & { isShared: boolean }) {
  const { t } = useTranslation();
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
        columns={bins.map((bin) => ({
          label: String(bin.fromCm),
          value: bin.individualCount || undefined,
        }))}
      />
      <ChartTable
        label={title}
        items={bins.filter((bin) => bin.individualCount > 0)}
        nameHeading={t('reports.columns.length')}
        getName={({ fromCm, toCm }) => t('reports.lengthRange', { fromCm, toCm })}
        columns={[
          { heading: t('reports.columns.measured'), getValue: (bin) => bin.individualCount },
        ]}
      />
      {isShared && <Text variant="caption">{t('reports.shared.withheldLengths')}</Text>}
    </ChartCard>
  );
}
