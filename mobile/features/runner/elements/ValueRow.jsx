import { StyleSheet, View } from 'react-native';
import { FONTS } from '../../../utils/textPresets';
import FixedText from './FixedText';
import Reading from './Reading';
import { inkOf } from './surfaces';
import { clamp, emsOf, fitWords, LINE_HEIGHT, MIN_FONT_SIZE } from './textFit';

const MAX_WORDS_SIZE = 18;
const MAX_UNIT_SIZE = 18;
const MIN_ACCESSORY_HEIGHT = 6;
const MIN_WORDS_WIDTH = 18;
const COMFORTABLE_NUMBER_SIZE = 14;

/** A value and its accessory. Where only one fits, a number stays, and a word yields to its toggle or lamp. */
export default function ValueRow({ view, card: { numberSize, gap }, value, accessory, width, height, style }) {
    const accessoryHeight = accessory
        ? clamp(Math.min(height, width / accessory.aspect), MIN_ACCESSORY_HEIGHT, accessory.height * view.scale)
        : 0;
    const room = accessory ? width - accessoryHeight * accessory.aspect - gap : width;
    const isNumber = 'number' in value;
    const bothFit = room >= (isNumber ? emsOf(value.number) * COMFORTABLE_NUMBER_SIZE : MIN_WORDS_WIDTH);
    const color = inkOf(view, value.color);
    const sizeUpTo = (size) => clamp(height / LINE_HEIGHT, MIN_FONT_SIZE, size);
    return (
        <View style={[styles.row, { height, maxWidth: width, gap }, style]}>
            {isNumber && (
                <Reading
                    text={value.number}
                    unit={value.unit}
                    color={color}
                    width={bothFit ? room : width}
                    maxSize={sizeUpTo(numberSize)}
                    maxUnitSize={MAX_UNIT_SIZE * view.scale}
                />
            )}
            {!isNumber && bothFit && (
                <FixedText
                    {...fitWords(value.words, { width: room, height, maxSize: sizeUpTo(MAX_WORDS_SIZE * view.scale) })}
                    font={FONTS.semibold}
                    color={color}
                    style={styles.words}
                >
                    {value.words}
                </FixedText>
            )}
            {(bothFit || !isNumber) && accessory?.render(accessoryHeight)}
        </View>
    );
}

const styles = StyleSheet.create({
    row: { flexDirection: 'row', alignItems: 'center' },
    words: { flexShrink: 1 },
});
