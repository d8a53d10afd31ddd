import { StyleSheet } from 'react-native';
import FixedText from './FixedText';
import { fitWords, MIN_FONT_SIZE } from './textFit';

const MAX_SHRINK = 0.8;

/** A label that is too long loses its middle, as it is the end that tells "Feed pump 1" from "Feed pump 2". */
export default function TileLabel({ text, color, width, height, maxSize }) {
    const fit = fitWords(text, { width, height, maxSize, minSize: Math.max(MIN_FONT_SIZE, maxSize * MAX_SHRINK) });
    // Android can cut text of several lines only at its end.
    const ellipsizeMode = fit.lines === 1 ? 'middle' : 'tail';
    return (
        <FixedText {...fit} ellipsizeMode={ellipsizeMode} color={color} style={styles.label}>
            {text}
        </FixedText>
    );
}

const styles = StyleSheet.create({
    label: { flexShrink: 1, minWidth: 0 },
});
