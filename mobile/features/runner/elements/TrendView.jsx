import { TREND_WINDOW_MS } from '@lineside/core/link/History.js';
import { memo } from 'react';
import TrendChart from '../../../components/TrendChart';
import { COLORS, faded } from '../../../constants/colors';
import { limitsOf } from './alarmLimits';
import { durationText } from './elementState';
import { inkOf } from './surfaces';
import Tile from './Tile';
import { cardOf } from './tileLayout';
import { numberValue } from './tileValues';

const MINUTE_MS = 60 * 1000;
const WINDOWS_MS = [MINUTE_MS, 2 * MINUTE_MS, 5 * MINUTE_MS];
const INLINE_HEAD = { height: 30, needsWidth: 200 };
const STACKED_HEAD_HEIGHT = 44;
const HEAD_GAP = 4;
const LIMIT_COLOR = faded(COLORS.text, 0.4);

/** The shortest window that holds every sample, so that a young trend is more than a speck. */
function windowMsOf(samples, now) {
    const first = samples.find(({ value }) => value !== null);
    const ageMs = first ? now - first.t : 0;
    return WINDOWS_MS.find((windowMs) => windowMs >= ageMs) ?? TREND_WINDOW_MS;
}

// The chart is drawn again when its samples are, not each time the number above it changes.
const Plot = memo(function Plot({ element, alarms, samples, now, t, ...chartProps }) {
    const { min, max } = element;
    const windowMs = windowMsOf(samples, now);
    const onScale = limitsOf(alarms).filter(({ threshold }) => threshold >= min && threshold <= max);
    return (
        <TrendChart
            samples={samples}
            from={now - windowMs}
            to={now}
            min={min}
            max={max}
            thresholds={onScale.map(({ threshold }) => ({ value: threshold, color: LIMIT_COLOR }))}
            timeLabels={[t('note.age', { age: durationText(windowMs, t) }), t('trend.now')]}
            {...chartProps}
        />
    );
});

export default function TrendView({ view }) {
    const { element, alarms, samples, now, name, scale, t, locale } = view;
    const { innerWidth, innerHeight } = cardOf(view);
    const headHeight = innerWidth >= INLINE_HEAD.needsWidth * scale ? INLINE_HEAD.height : STACKED_HEAD_HEIGHT;
    const plotHeight = Math.max(innerHeight - headHeight * scale, innerHeight * 0.4);
    return (
        <Tile view={view} role="img" value={numberValue(view)} footerHeight={plotHeight}>
            <Plot
                element={element}
                alarms={alarms}
                samples={samples}
                now={now}
                t={t}
                locale={locale}
                label={t('trend.of', { name })}
                color={inkOf(view, COLORS.accentText)}
                width={innerWidth}
                height={plotHeight - HEAD_GAP}
            />
        </Tile>
    );
}
