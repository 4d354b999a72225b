import {useState, type ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {BarChart, type barDataItem} from 'react-native-gifted-charts';
import {MAX_TEXT_SCALE, TEXT_VARIANTS} from '../../constants/fonts.ts';
import {SPACING} from '../../constants/spacing.ts';
import {useFormat} from '../../i18n/useFormat.ts';
import {MaxTextScaleContext, Text} from '../basics/Text.tsx';
import {useColors} from '../theme/useColors.ts';
import {useLayout} from '../theme/useLayout.ts';
import {getAxisScale} from './axisScale.ts';

// At text scale 1.
const PLOT_HEIGHT = 132;
const LABEL_HEIGHT = TEXT_VARIANTS.caption.lineHeight;
const CHARACTER_WIDTH = 8;
const MAX_SLOT_WIDTH = 88;
const BAR_WIDTH_RATIO = 0.7;

export interface AmountBar {
  /** A few characters, drawn under the bar if there is room. */
  label: string;
  amount: string;
}

interface AmountBarsProps {
  bars: readonly AmountBar[];
  selectedIndex: number;
  onSelect(index: number): void;
  /** Screen readers get this text instead of the drawing. */
  accessibilityLabel: string;
}

/** A bar chart that fits all of `bars` into the width of its parent. */
export function AmountBars({accessibilityLabel, ...plotProps}: AmountBarsProps): ReactNode {
  const [width, setWidth] = useState(0);
  return (
    <View
      accessible
      role="img"
      aria-label={accessibilityLabel}
      onLayout={event => setWidth(event.nativeEvent.layout.width)}
      style={styles.frame}>
      {width > 0 && <Plot {...plotProps} width={width} />}
    </View>
  );
}

function Plot({
  bars,
  selectedIndex,
  onSelect,
  width,
}: Omit<AmountBarsProps, 'accessibilityLabel'> & {width: number}): ReactNode {
  const colors = useColors();
  const {formatQuantity} = useFormat();
  const textScale = Math.min(useLayout().fontScale, MAX_TEXT_SCALE.topBar);
  const labelHeight = LABEL_HEIGHT * textScale;
  const estimateWidth = (texts: string[]): number =>
    Math.max(...texts.map(text => text.length)) * CHARACTER_WIDTH * textScale + SPACING.sm;

  const values = bars.map(bar => Number(bar.amount));
  const {step, positiveSectionCount, negativeSectionCount} = getAxisScale(values);
  const sectionCount = positiveSectionCount + negativeSectionCount;
  const stepHeight = (PLOT_HEIGHT * textScale) / sectionCount;
  const tickTexts = Array.from({length: sectionCount + 1}, (_tick, index) =>
    formatQuantity(String(step * (positiveSectionCount - index))),
  );
  const axisWidth = estimateWidth(tickTexts);

  const slotWidth = Math.min((width - axisWidth) / bars.length, MAX_SLOT_WIDTH);
  const barWidth = slotWidth * BAR_WIDTH_RATIO;
  const labelWidth = estimateWidth(bars.map(bar => bar.label));
  const labelInterval = Math.ceil(labelWidth / slotWidth);
  const labels = bars
    .map(({label}, index) => ({label, left: axisWidth + index * slotWidth + (barWidth - labelWidth) / 2}))
    .filter(({left}, index) => index % labelInterval === 0 && left + labelWidth <= width);

  const data = values.map((value, index): barDataItem => ({
    value,
    frontColor: index === selectedIndex ? colors.primary : colors.switchTrack,
    onPress: () => onSelect(index),
  }));
  return (
    <View aria-hidden style={{height: PLOT_HEIGHT * textScale + 2 * labelHeight}}>
      <View style={{marginLeft: axisWidth}}>
        <BarChart
          data={data}
          width={width - axisWidth}
          barWidth={barWidth}
          spacing={slotWidth - barWidth}
          initialSpacing={0}
          endSpacing={0}
          disableScroll
          maxValue={step * positiveSectionCount}
          mostNegativeValue={-step * negativeSectionCount}
          stepValue={step}
          negativeStepValue={step}
          stepHeight={stepHeight}
          negativeStepHeight={stepHeight}
          noOfSections={positiveSectionCount}
          noOfSectionsBelowXAxis={negativeSectionCount}
          rulesType="solid"
          rulesColor={colors.divider}
          xAxisColor={colors.outline}
          hideYAxisText
          yAxisThickness={0}
          yAxisLabelWidth={0}
          yAxisExtraHeight={labelHeight / 2}
        />
      </View>
      {/* The library's own labels are cut to the width of a bar and grow with the system text size without limit. */}
      <MaxTextScaleContext value={MAX_TEXT_SCALE.topBar}>
        {tickTexts.map((text, index) => (
          <Text
            key={text}
            variant="caption"
            color="secondaryText"
            align="right"
            style={[styles.label, {top: index * stepHeight, width: axisWidth - SPACING.sm}]}>
            {text}
          </Text>
        ))}
        {labels.map(({label, left}) => (
          <Text
            key={left}
            variant="caption"
            color="secondaryText"
            align="center"
            style={[styles.label, styles.barLabel, {left, width: labelWidth}]}>
            {label}
          </Text>
        ))}
      </MaxTextScaleContext>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {minHeight: PLOT_HEIGHT, overflow: 'hidden'},
  label: {position: 'absolute'},
  barLabel: {bottom: SPACING.xs},
});
