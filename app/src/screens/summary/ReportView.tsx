import type { Report, ReportFigures } from '@catch/domain/api/reports';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Printer from 'lucide-react-native/icons/printer';
import { useEffect, useId, useLayoutEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ChartCardRow } from '../../charts/ChartCard';
import { IsPrintingContext } from '../../charts/printing';
import { useFormatters } from '../../i18n/formatters';
import { useServices } from '../../state/app-context';
import { Button } from '../../ui/Button';
import { Column, Row } from '../../ui/layout';
import { Notice } from '../../ui/Notice';
import { Select } from '../../ui/Select';
import { Heading, Text } from '../../ui/Text';
import { Figure, FigureRow } from './Figure';
import { listKnownMeasures, readMeasure, type Measure } from './report-measures';
import { ReportBreakdowns } from './ReportBreakdowns';
import { LengthFrequencies, SpeciesComposition } from './ReportSpecies';
import { useReportText, type ReportText } from './use-report-text';

interface ReportViewProps {
  report: Report;
  /** Shown in place of the figures when the report has none. */
  emptyState: ReactNode;
  /** A shared report says what it leaves out. */
  isShared?: boolean;
  /** Buttons beside Print. */
  actions?: ReactNode;
}

/** A whole report, as admins and the holders of a link see it. */
export function ReportView({ report, emptyState, isShared = false, actions }: ReportViewProps) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const text = useReportText(report);
  const { viewId, isPrinting, startPrinting } = usePrinting();
  const [chosenMeasure, setChosenMeasure] = useState<Measure>();
  const { total } = report;
  const measures = total ? listKnownMeasures(total) : [];
  const measure = measures.find((known) => known === chosenMeasure) ?? measures[0];

  return (
    <IsPrintingContext value={isPrinting}>
      <ChartCardRow id={viewId} role="article">
        <Row wrap justify="space-between" style={styles.fullWidth}>
          <Column gap="xs" style={styles.title}>
            <Heading aria-level={2}>{report.organisationName}</Heading>
            <Text>{text.describeFilters(report.filters)}</Text>
            <Text variant="caption">
              {t('summary.asOf', { date: formatDate(report.computedOn) })}
            </Text>
          </Column>
          {!isPrinting && (
            <Row wrap gap="sm">
              {total && startPrinting && (
                <Button label={t('reports.print')} icon={Printer} onPress={startPrinting} />
              )}
              {actions}
            </Row>
          )}
        </Row>
        {total && measure ? (
          <>
            <HeadlineFigures total={total} text={text} />
            <Column style={styles.fullWidth}>
              {isShared && <Notice icon={EyeOff} message={t('reports.shared.privacy')} />}
              {!isPrinting && (
                <Select
                  label={t('reports.measure')}
                  options={measures.map((value) => ({
                    value,
                    label: t(`reports.measures.${value}`),
                  }))}
                  value={measure}
                  onChange={setChosenMeasure}
                />
              )}
            </Column>
            <ReportBreakdowns
              report={report}
              measure={measure}
              text={text}
              totalTripCount={total.tripCount}
            />
            <SpeciesComposition report={report} text={text} />
            <LengthFrequencies report={report} text={text} isShared={isShared} />
            <Text variant="caption" style={styles.fullWidth}>
              {t('reports.method')} {isShared ? t('reports.shared.dash') : t('reports.dash')}
            </Text>
          </>
        ) : (
          <Column style={styles.fullWidth}>{emptyState}</Column>
        )}
      </ChartCardRow>
    </IsPrintingContext>
  );
}

/** Renders the view once for paper, hands it to the printer, and returns to the screen's form. */
function usePrinting() {
  const { printView, setPrintableView } = useServices().files;
  const viewId = useId();
  const [isPrinting, setIsPrinting] = useState(false);
  useLayoutEffect(() => setPrintableView?.(viewId, setIsPrinting), [setPrintableView, viewId]);
  useEffect(() => {
    if (!isPrinting) return undefined;
    const frame = requestAnimationFrame(() => {
      printView?.(viewId);
      setIsPrinting(false);
    });
    return () => cancelAnimationFrame(frame);
  }, [isPrinting, printView, viewId]);
  return { viewId, isPrinting, startPrinting: printView && (() => setIsPrinting(true)) };
}

function HeadlineFigures({ total, text }: { total: ReportFigures; text: ReportText }) {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const tripNotes = (['speciesTripCount', 'emptyTripCount', 'unweighedTripCount'] as const).flatMap(
    (key) => {
      const count = total[key];
      return count === null
        ? []
        : t(`reports.tripNotes.${key}`, { formattedCount: formatNumber(count) });
    },
  );
  return (
    <FigureRow>
      {listKnownMeasures(total).map((measure) => {
        const { value, tripCount } = readMeasure(total, measure)!;
        return (
          <Figure
            key={measure}
            label={t(`reports.measures.${measure}`)}
            valueText={text.formatQuantity(measure, value)}
            notes={measure === 'tripCount' ? tripNotes : [text.formatTrips(tripCount)]}
          />
        );
      })}
    </FigureRow>
  );
}

const styles = StyleSheet.create({
  fullWidth: { width: '100%' },
  title: { flexShrink: 1 },
});
