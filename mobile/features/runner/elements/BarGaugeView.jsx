import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import { COLORS, faded, SEVERITY_COLORS } from '../../../constants/colors';
import { limitsOf, worstAlarmAt } from './alarmLimits';
import Bar from './Bar';
import Disc from './Disc';
import { clamp } from './textFit';
import Tile from './Tile';
import { cardOf } from './tileLayout';
import { numberValue } from './tileValues';

const DEFAULT_SCALE = [0, 100];
const UPRIGHT_HEAD_HEIGHT = 60;
const UPRIGHT_NEEDS_HEIGHT = 120;
const PAST_LIMIT = {
    gt: { icon: ArrowUp, wording: 'gauge.aboveLimit' },
    lt: { icon: ArrowDown, wording: 'gauge.belowLimit' },
};

/** The colour, arrow and words of a live value that is past a limit. */
function warningOf({ condition, severity }, t) {
    const { icon, wording } = PAST_LIMIT[condition];
    const color = SEVERITY_COLORS[severity];
    const render = (size) => <Disc size={size} icon={icon} fill={color} ink={COLORS.onStatus} />;
    return { color, accessory: { height: 22, aspect: 1, render, spoken: t(wording) } };
}

export default function BarGaugeView({ view }) {
    const { element, value, quality, width, height, scale, locale, t } = view;
    const { innerWidth, innerHeight } = cardOf(view);
    const limits = limitsOf(view.alarms);
    const defaultEnds = [...DEFAULT_SCALE, ...limits.map(({ threshold }) => threshold)];
    const passed = quality === 'good' ? worstAlarmAt(limits, value) : null;
    const warning = passed && warningOf(passed, t);

    const isUpright = height > width && height >= UPRIGHT_NEEDS_HEIGHT;
    const gap = isUpright ? 8 : 0;
    const barHeight = isUpright
        ? innerHeight - gap - Math.min(UPRIGHT_HEAD_HEIGHT * scale, innerHeight * 0.4)
        : clamp(innerHeight * 0.42, 10, 32 * scale);

    return (
        <Tile
            view={view}
            role="meter"
            value={numberValue(view)}
            accessory={warning?.accessory}
            footerHeight={barHeight + gap}
        >
            <Bar
                value={value}
                min={element.min ?? Math.min(...defaultEnds)}
                max={element.max ?? Math.max(...defaultEnds)}
                limits={limits}
                color={quality === 'good' ? (warning?.color ?? COLORS.accent) : faded(COLORS.text, 0.25)}
                width={innerWidth}
                height={barHeight}
                isUpright={isUpright}
                textSize={10 * scale}
                locale={locale}
            />
        </Tile>
    );
}
