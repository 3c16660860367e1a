import type { Report, ReportFigures } from '@catch/domain/api/reports';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ChartCard } from '../../charts/ChartCard';
import { ChartTable } from '../../charts/ChartTable';
import { ColumnChart } from '../../charts/ColumnChart';
import { MAX_RANKED_COUNT, RankedBars } from '../../charts/RankedBars';
import { useFormatters } from '../../i18n/formatters';
import { PART_SEPARATOR } from '../../records/use-record-text';
import { Text } from '../../ui/Text';
import { fillMonths } from './chart-series';
import { MEASURES, readMeasure, type Measure } from './report-measures';
import type { ReportText } from './use-report-text';

/** The chart shows the last ten years. Its table has every month. */
const MAX_CHART_MONTH_COUNT = 120;
const NO_BREAK_SPACE = '\u00A0';

interface MeasureProps {
  measure: Measure;
  text: ReportText;
  /** In a shared report, a breakdown's rows may add up to fewer. */
  totalTripCount: number;
}

/** One measure by month, site and gear. */
export function ReportBreakdowns({ report, ...props }: MeasureProps & { report: Report }) {
  const { t } = useTranslation();
  const { formatMonth } = useFormatters();
  const { getSiteName, getGearName } = props.text;
  return (
    <>
      <Breakdown
        {...props}
        title={t('reports.byMonth')}
        rows={[...report.byMonth].reverse()}
        getKey={(row) => row.month}
        heading={t('reports.columns.month')}
        getName={(row) => formatMonth(row.month)}
        chart={<MonthChart rows={report.byMonth} measure={props.measure} />}
      />
      <Breakdown
        {...props}
        title={t('reports.bySite')}
        rows={report.bySite}
        getKey={(row) => row.landingSiteId}
        heading={t('reports.columns.site')}
        getName={(row) => getSiteName(row.landingSiteId)}
      />
      <Breakdown
        {...props}
        title={t('reports.byGear')}
        rows={report.byGear}
        getKey={(row) => row.gear ?? ''}
        heading={t('reports.columns.gear')}
        getName={(row) => getGearName(row.gear)}
      />
      {report.bySite.length > 1 &&
        report.byMonth.length > 1 &&
        report.bySiteAndMonth.length > 0 && (
          <Breakdown
            {...props}
            title={t('reports.bySiteAndMonth')}
            rows={[...report.bySiteAndMonth].sort((left, right) =>
              right.month.localeCompare(left.month),
            )}
            getKey={(row) => row.month + row.landingSiteId}
            heading={t('reports.columns.site')}
            getName={(row) =>
              getSiteName(row.landingSiteId) +
              PART_SEPARATOR +
              formatMonth(row.month).replace(' ', NO_BREAK_SPACE)
            }
            chart={null}
          />
        )}
    </>
  );
}

interface BreakdownProps<Row> extends MeasureProps {
  title: string;
  heading: string;
  rows: Row[];
  getKey: (row: Row) => string;
  getName: (row: Row) => string;
  /** Replaces the ranked bars. */
  chart?: ReactNode;
}

function Breakdown<Row extends ReportFigures>(props: BreakdownProps<Row>) {
  const {
    title,
    heading,
    rows,
    getName,
    measure,
    text,
    chart = <RankingChart {...props} />,
  } = props;
  const { t } = useTranslation();
  const withheldTripCount = rows.reduce(
    (count, row) => count - row.tripCount,
    props.totalTripCount,
  );
  const tripColumn = {
    ...text.defineColumn('tripCount'),
    getValue: (row: Row) => (readMeasure(row, measure) ?? row).tripCount,
  };
  return (
    <ChartCard title={title} caption={text.describeMeasure(measure)}>
      {rows.length > 0 && (
        <>
          {chart}
          <ChartTable
            label={title}
            items={rows}
            nameHeading={heading}
            getName={getName}
            columns={
              measure === 'tripCount' ? [tripColumn] : [text.defineColumn(measure), tripColumn]
            }
          />
        </>
      )}
      {withheldTripCount > 0 && (
        <Text variant="caption">
          {t('reports.shared.withheld', { amount: text.formatTrips(withheldTripCount) })}
        </Text>
      )}
    </ChartCard>
  );
}

function RankingChart<Row extends ReportFigures>({
  title,
  rows,
  getKey,
  getName,
  measure,
  text,
}: BreakdownProps<Row>) {
  const items = rows
    .flatMap((row) => {
      const value = readMeasure(row, measure)?.value;
      if (value === undefined) return [];
      return {
        key: getKey(row),
        label: getName(row),
        value,
        valueText: text.formatQuantity(measure, value),
      };
    })
    .sort((left, right) => right.value - left.value);
  return <RankedBars label={title} items={items.slice(0, MAX_RANKED_COUNT)} />;
}

function MonthChart({ rows, measure }: { rows: Report['byMonth']; measure: Measure }) {
  const { t } = useTranslation();
  const { formatMonth } = useFormatters();
  const columns = fillMonths(rows)
    .slice(-MAX_CHART_MONTH_COUNT)
    .map(({ month, row }) => ({
      label: formatMonth(month),
      value: row && readMeasure(row, measure)?.value,
    }));
  return (
    <ColumnChart
      label={t('reports.byMonth')}
      columns={columns}
      decimalPlaces={MEASURES[measure].decimalPlaces}
    />
  );
}
