import { StyleSheet, View } from 'react-native';
import { COLORS } from '../../../constants/colors';
import { FONTS } from '../../../utils/textPresets';
import FixedText from './FixedText';
import { clamp, fitWords, MIN_FONT_SIZE } from './textFit';
import Tile from './Tile';
import { numberValue } from './tileValues';

const MAX_HEADING_SIZE = 28;

/** Without a tag, words that the designer typed. With one, the tag's text. */
export default function LabelView({ view }) {
    const { element, tag, value, width, height, scale } = view;
    if (tag) {
        return (
            <Tile view={view} role="group" value={typeof value === 'string' ? { words: value } : numberValue(view)} />
        );
    }
    const maxSize = clamp(height * 0.56, MIN_FONT_SIZE, MAX_HEADING_SIZE * scale);
    return (
        <View style={[styles.heading, { width, height }]}>
            <FixedText
                role="heading"
                {...fitWords(element.label, { width, height, maxSize })}
                font={FONTS.semibold}
                color={COLORS.text}
            >
                {element.label}
            </FixedText>
        </View>
    );
}

const styles = StyleSheet.create({
    heading: { justifyContent: 'center', pointerEvents: 'none' },
});
