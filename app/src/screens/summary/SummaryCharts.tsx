import { useTranslation } from 'react-i18next';
import { ChartCard, ChartCardRow } from '../../charts/ChartCard';
import { ChartTable } from '../../charts/ChartTable';
import { ColumnChart } from '../../charts/ColumnChart';
import { RankedBars } from '../../charts/RankedBars';
import { useFormatters } from '../../i18n/formatters';
import { Text } from '../../ui/Text';
import type { RecentTotals } from './chart-series';
import { Figure, FigureRow } from './Figure';
import { useSpeciesBars } from './use-species-bars';

export function SummaryCharts({ days, topSpecies, total }: RecentTotals) {
  const { t } = useTranslation();
  const { formatNumber, formatWeight } = useFormatters();
  const createSpeciesBars = useSpeciesBars();
  const period = t('summary.lastDays');
  const speciesBars = createSpeciesBars(
    topSpecies.map(({ speciesId, totalWeightKg }) => ({ speciesId, weightKg: totalWeightKg })),
  );
  return (
    <>
      <FigureRow>
        <Figure
          label={t('summary.records')}
          valueText={formatNumber(total.recordCount)}
          notes={[period]}
        />
        <Figure
          label={t('summary.recordedCatch')}
          valueText={formatWeight(total.totalWeightKg, 1)}
          notes={[period]}
        />
      </FigureRow>
      <ChartCardRow>
        <RecordsPerDay days={days} />
        <ChartCard title={t('summary.topSpecies')} caption={period}>
          {speciesBars.length > 0 ? (
            <RankedBars label={t('summary.topSpecies')} items={speciesBars} />
          ) : (
            <Text>{t('summary.nothingWeighed')}</Text>
          )}
        </ChartCard>
      </ChartCardRow>
    </>
  );
}

function RecordsPerDay({ days }: Pick<RecentTotals, 'days'>) {
  const { t } = useTranslation();
  const { formatDayAndMonth } = useFormatters();
  const title = t('summary.recordsPerDay');
  return (
    <ChartCard title={title} caption={t('summary.lastDays')}>
      <ColumnChart
        label={title}
        columns={days.map((day) => ({
          label: formatDayAndMonth(day.date),
          value: day.recordCount,
        }))}
      />
      <ChartTable
        label={title}
        items={[...days].reverse()}
        nameHeading={t('summary.date')}
        getName={(day) => formatDayAndMonth(day.date)}
        columns={[
          { heading: t('summary.records'), getValue: (day) => day.recordCount },
          { heading: t('summary.weight'), getValue: (day) => day.totalWeightKg, decimalPlaces: 1 },
        ]}
      />
    </ChartCard>
  );
}
