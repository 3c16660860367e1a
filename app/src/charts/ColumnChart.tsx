import { use, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { BarChart } from 'react-native-gifted-charts';
import { useFormatters } from '../i18n/formatters';
import { Text } from '../ui/Text';
import { useTextScale } from '../ui/text-scale';
import { colours, spacing, typography } from '../ui/theme';
import { computeTicks, positionLabels } from './axis';
import { chooseDecimalPlaces } from './decimals';
import { IsPrintingContext } from './printing';

const PLOT_HEIGHT = 160;
/** Fits the narrowest card on paper, since a printed chart is not measured again. */
const PRINTED_WIDTH = 400;
const MAX_BAR_WIDTH = 56;
const BAR_SHARE_OF_SLOT = 0.72;
/** A generous estimate for the `small` text variant. */
const CHARACTER_WIDTH = 8.5;

interface ChartColumn {
  /** Each word gets a line of its own. Unique within the chart. */
  label: string;
  /** Undefined where the value is unknown, which is not 0. */
  value: number | undefined;
}

interface ColumnChartProps {
  /** For screen readers, whose users find the values in the chart's table. */
  label: string;
  columns: ChartColumn[];
  decimalPlaces?: number;
}

/** A bar chart of a sequence, such as days or length classes. */
export function ColumnChart({ label, ...plotProps }: ColumnChartProps) {
  const [width, setWidth] = useState(0);
  const isPrinting = use(IsPrintingContext);
  return (
    <View
      accessible
      role="img"
      aria-label={label}
      style={styles.chart}
      // A screen hidden behind another measures 0.
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width || width)}
    >
      {width > 0 && <Plot width={isPrinting ? PRINTED_WIDTH : width} {...plotProps} />}
    </View>
  );
}

/** The library clips its labels to one bar's width and a fixed height, so these are our own. */
function Plot({
  width,
  columns,
  decimalPlaces: usualPlaces = 0,
}: Omit<ColumnChartProps, 'label'> & { width: number }) {
  const { formatNumber } = useFormatters();
  const textScale = useTextScale();
  const measureWidth = (texts: string[]) =>
    Math.max(...texts.map((text) => text.length)) * CHARACTER_WIDTH * textScale + spacing.sm;

  const maxValue = Math.max(...columns.map(({ value = 0 }) => value));
  const decimalPlaces = chooseDecimalPlaces([maxValue], usualPlaces);
  const ticks = computeTicks(maxValue, 10 ** -decimalPlaces);
  const topTick = ticks.at(-1)!;
  const valueTexts = columns.map(({ value }) =>
    value === undefined ? '' : formatNumber(value, decimalPlaces),
  );
  const labelLines = columns.map(({ label }) => label.split(' '));
  const labelLineCount = Math.max(...labelLines.map((lines) => lines.length));
  const labelWidth = measureWidth(labelLines.flat());
  const axisWidth = Math.max(measureWidth(ticks.map((tick) => formatNumber(tick))), labelWidth / 2);
  const plotWidth = Math.max(width - axisWidth - labelWidth / 2, labelWidth);
  const slotWidth = plotWidth / columns.length;
  const lineHeight = typography.small.lineHeight * textScale;
  const plotHeight = PLOT_HEIGHT * Math.sqrt(textScale);
  const getY = (value = 0) => lineHeight + plotHeight * (1 - value / topTick);

  return (
    <View style={{ height: getY(0) + labelLineCount * lineHeight + spacing.xs }}>
      <View style={[styles.positioned, { left: axisWidth, top: lineHeight, width: plotWidth }]}>
        <Bars columns={columns} ticks={ticks} width={plotWidth} height={plotHeight} />
      </View>
      {ticks.map((tick) => (
        <Label
          key={tick}
          text={formatNumber(tick)}
          align="right"
          left={0}
          top={getY(tick) - lineHeight / 2}
          width={axisWidth - spacing.xs}
        />
      ))}
      {positionLabels(columns.length, slotWidth, labelWidth).map(({ barIndex, left }) => (
        <Label
          key={barIndex}
          text={columns[barIndex]!.label.replace(/ /g, '\n')}
          left={axisWidth + left}
          top={getY(0) + spacing.xs}
          width={labelWidth}
        />
      ))}
      {measureWidth(valueTexts) <= slotWidth + spacing.xs &&
        columns.map(({ label, value }, index) => (
          <Label
            key={label}
            text={valueTexts[index]!}
            left={axisWidth + index * slotWidth}
            top={getY(value) - lineHeight}
            width={slotWidth}
          />
        ))}
    </View>
  );
}

interface BarsProps {
  columns: ChartColumn[];
  ticks: number[];
  width: number;
  height: number;
}

function Bars({ columns, ticks, width, height }: BarsProps) {
  const slotWidth = width / columns.length;
  const barWidth = Math.min(slotWidth * BAR_SHARE_OF_SLOT, MAX_BAR_WIDTH);
  // Centres the bars in their slots. A browser would apply `initialSpacing` twice.
  const spacer = { value: 0, barWidth: (slotWidth - barWidth) / 2, spacing: 0 };
  return (
    <BarChart
      data={[spacer, ...columns.map(({ value = 0 }) => ({ value }))]}
      width={width}
      height={height}
      barWidth={barWidth}
      spacing={slotWidth - barWidth}
      initialSpacing={0}
      endSpacing={0}
      maxValue={ticks.at(-1)}
      noOfSections={ticks.length - 1}
      frontColor={colours.lagoon}
      rulesType="solid"
      rulesColor={colours.dune}
      xAxisColor={colours.outline}
      yAxisThickness={0}
      yAxisLabelWidth={0}
      yAxisExtraHeight={0}
      hideYAxisText
      disablePress
      disableScroll
    />
  );
}

interface LabelProps {
  text: string;
  align?: 'center' | 'right';
  left: number;
  top: number;
  width: number;
}

function Label({ text, align = 'center', ...frame }: LabelProps) {
  return (
    <Text
      variant="small"
      colour={colours.inkMuted}
      align={align}
      style={[styles.positioned, frame]}
    >
      {text}
    </Text>
  );
}

const styles = StyleSheet.create({
  chart: { width: '100%', minHeight: PLOT_HEIGHT, pointerEvents: 'none' },
  positioned: { position: 'absolute' },
});
