import { thinSamples } from '@lineside/core/link/thinSamples.js';
import { formatNumber } from '@lineside/core/project/formatting.js';
import { StyleSheet, View } from 'react-native';
import { LineChart } from 'react-native-chart-kit/v2';
import { COLORS } from '../constants/colors';
import { dateText } from '../utils/dateText';
import { FONTS } from '../utils/textPresets';
import AppText from './AppText';

// The empty border that chart-kit leaves around its plot, less the room that a label or a line at the edge needs.
const CROP = { top: 9, right: 17, bottom: 5, left: 9 };
const Y_LABEL_GAP = 8;
const LABEL_SIZE = 10;
const DIGIT_WIDTH = 6;
const MAX_DECIMALS = 7;
const MIN_RELATIVE_SPAN = 0.005;
const TIME_AXIS_HEIGHT = 15;
const AXES_NEED = { width: 120, height: 84 };
const POINTS_PER_SAMPLE = 2;

const THEME = {
    background: 'transparent',
    plotBackground: 'transparent',
    grid: COLORS.softFill,
    mutedText: COLORS.sectionLabel,
    typography: { fontFamily: FONTS.regular, axisLabelSize: LABEL_SIZE },
};

/** Without a least span, rounding noise would fill the chart, and chart-kit would count its ticks without end. */
function axisEndsOf(values) {
    if (values.length === 0) {
        return [0, 1];
    }
    const [low, high] = [Math.min(...values), Math.max(...values)];
    const margin = Math.max(0, (Math.abs(high) * MIN_RELATIVE_SPAN - (high - low)) / 2);
    return [low - margin, high + margin];
}

/** About how wide the value axis will be, so that the time labels start under the plot. */
function axisWidthOf([low, high]) {
    const decimals = Math.min(MAX_DECIMALS, Math.max(0, Math.ceil(-Math.log10((high - low || 1) / 3))));
    return Math.max(low.toFixed(decimals).length, high.toFixed(decimals).length) * DIGIT_WIDTH + Y_LABEL_GAP;
}

/**
 * `{ t, value }` samples on a time axis that runs `from` one wall time `to` another. A null value is a gap.
 *
 * The value axis takes in every sample, `min`, `max` and each of the `thresholds`, which are `{ value, color, label }`.
 * `timeLabels` are spread along the time axis, in place of the clock times of its ends.
 */
export default function TrendChart({
    samples,
    from,
    to,
    width,
    height,
    locale,
    label,
    min,
    max,
    thresholds = [],
    timeLabels = [from, to].map((time) => dateText(time, 'time', locale)),
    color = COLORS.accentText,
}) {
    const inWindow = samples.filter(({ t }) => t >= from && t <= to);
    const drawn = thinSamples(inWindow, width / POINTS_PER_SAMPLE);
    const values = [min, max, ...[...thresholds, ...drawn].map(({ value }) => value)].filter(Number.isFinite);
    const ends = axisEndsOf(values);

    const hasAxes = width >= AXES_NEED.width && height >= AXES_NEED.height;
    const formatValue = (value) => (hasAxes && values.length > 0 ? formatNumber(value, '', locale) : '');
    const plotHeight = hasAxes ? height - TIME_AXIS_HEIGHT : height;

    return (
        <View style={[styles.chart, { width, height }]}>
            <View style={styles.cropped}>
                <LineChart
                    // chart-kit spans its time axis over the data, so an empty point pins each end.
                    data={[{ t: from, value: null }, ...drawn, { t: to, value: null }]}
                    xKey="t"
                    series={[{ yKey: 'value', color, strokeWidth: 2 }]}
                    width={width + CROP.left + CROP.right}
                    height={plotHeight + CROP.top + CROP.bottom}
                    yDomain={{ min: ends[0], max: ends[1], nice: true }}
                    referenceLines={thresholds.map((threshold) => ({
                        y: threshold.value,
                        color: threshold.color,
                        label: threshold.label,
                        labelColor: threshold.color,
                        labelPosition: 'start',
                        strokeDasharray: [4, 4],
                    }))}
                    curve="linear"
                    connectNulls={false}
                    decimation={false}
                    showDots={false}
                    legend={false}
                    labelStrategy="hide"
                    showHorizontalGridLines={hasAxes}
                    formatYLabel={formatValue}
                    theme={THEME}
                    accessibilityLabel={label}
                />
            </View>
            {hasAxes && (
                <View style={[styles.timeAxis, { paddingStart: axisWidthOf(ends) }]}>
                    {timeLabels.map((text, index) => (
                        <AppText key={index} color={COLORS.sectionLabel} allowFontScaling={false} style={styles.time}>
                            {text}
                        </AppText>
                    ))}
                </View>
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    chart: { justifyContent: 'flex-end', pointerEvents: 'none' },
    cropped: { position: 'absolute', top: -CROP.top, left: -CROP.left },
    timeAxis: { flexDirection: 'row', justifyContent: 'space-between' },
    time: { fontSize: LABEL_SIZE, lineHeight: TIME_AXIS_HEIGHT },
});
