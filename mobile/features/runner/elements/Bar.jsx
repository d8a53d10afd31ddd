import { formatNumber } from '@lineside/core/project/formatting.js';
import { StyleSheet, View } from 'react-native';
import { COLORS } from '../../../constants/colors';
import FixedText from './FixedText';
import { clamp, emsOf, LINE_HEIGHT } from './textFit';

const MARK = 2;
const MARK_OVERHANG = 3;
const LABEL_GAP = 5;
const MIN_THICKNESS = 7;
const MAX_UPRIGHT_THICKNESS = 72;

/** The numbers along a scale, each with the stretch that it covers. One that would touch an earlier one is left out. */
function placeNumbers(numbers, length) {
    const placed = [];
    for (const { text, at, extent } of numbers) {
        const start = clamp(at - extent / 2, 0, length - extent);
        const end = start + extent;
        if (extent <= length && placed.every((other) => start > other.end + 1 || end < other.start - 1)) {
            placed.push({ text, start, end });
        }
    }
    return placed;
}

/** A track from `min` to `max`, filled up to `value`, with a mark at each alarm limit. It stands up in a tall space. */
export default function Bar({ value, min, max, limits, color, width, height, isUpright, textSize, locale }) {
    const length = isUpright ? height : width;
    const positionOf = (number) => clamp((number - min) / (max - min || 1), 0, 1) * length;
    const marks = limits.map(({ threshold }) => threshold).filter((threshold) => threshold >= min && threshold <= max);

    const textHeight = textSize * LINE_HEIGHT;
    // Limits come first: left standing under a limit's mark, an end's number would read as the limit.
    const numbers = [...marks, min, max].map((number) => {
        const text = formatNumber(number, '', locale);
        const textWidth = emsOf(text) * textSize;
        return { text, textWidth, at: positionOf(number), extent: isUpright ? textHeight : textWidth };
    });
    const across = (isUpright ? width : height) - 2 * MARK_OVERHANG;
    const numbersTake = isUpright ? Math.max(...numbers.map(({ textWidth }) => textWidth)) + LABEL_GAP : textHeight;
    const hasNumbers = across - numbersTake >= MIN_THICKNESS;
    const thickness = clamp(hasNumbers ? across - numbersTake : across, MIN_THICKNESS, MAX_UPRIGHT_THICKNESS);
    const markLength = thickness + 2 * MARK_OVERHANG;

    // A scale that runs through zero fills from zero.
    const [fillStart, fillEnd] = [positionOf(0), positionOf(value ?? 0)].sort((a, b) => a - b);
    const boxOf = (start, extent, offset, breadth) =>
        isUpright
            ? { position: 'absolute', bottom: start, height: extent, left: offset, width: breadth }
            : { position: 'absolute', left: start, width: extent, top: offset, height: breadth };

    return (
        <View style={{ width, height }}>
            <View style={[styles.track, boxOf(0, length, MARK_OVERHANG, thickness)]}>
                <View
                    testID="bar-fill"
                    style={[boxOf(fillStart, fillEnd - fillStart, 0, thickness), { backgroundColor: color }]}
                />
            </View>
            {marks.map((threshold, index) => (
                <View
                    key={index}
                    testID="bar-limit"
                    style={[styles.mark, boxOf(positionOf(threshold) - MARK / 2, MARK, 0, markLength)]}
                />
            ))}
            {hasNumbers &&
                placeNumbers(numbers, length).map(({ text, start }) => (
                    <FixedText
                        key={text}
                        size={textSize}
                        color={COLORS.sectionLabel}
                        style={[styles.number, boxOf(start, undefined, markLength + (isUpright ? LABEL_GAP : 1))]}
                    >
                        {text}
                    </FixedText>
                ))}
        </View>
    );
}

const styles = StyleSheet.create({
    track: { borderRadius: 8, overflow: 'hidden', backgroundColor: COLORS.strongFill },
    number: { fontVariant: ['tabular-nums'] },
    mark: { borderRadius: 1, backgroundColor: COLORS.secondary },
});
