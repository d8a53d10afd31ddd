import { StyleSheet, View } from 'react-native';
import { COLORS } from '../../../constants/colors';
import { FONTS } from '../../../utils/textPresets';
import FixedText from './FixedText';
import Reading from './Reading';
import { spokenProps } from './spokenProps';
import StateNote, { noteWidth } from './StateNote';
import { inkOf, surfaceOf } from './surfaces';
import TapTarget from './TapTarget';
import { clamp, emsOf, fitWords, LINE_HEIGHT, MIN_FONT_SIZE } from './textFit';
import { cardOf, isInline } from './tileLayout';

const NO_VALUE = { words: '–' };
const MAX_WORDS_SIZE = 18;
const MAX_INLINE_LABEL_SIZE = 15;
const MAX_INLINE_VALUE_HEIGHT = 44;
const MIN_VALUE_WIDTH = 18;
const MIN_VALUE_HEIGHT_ABOVE_NOTE = 24;
const INLINE_LABEL_SHARE = 0.45;

/** The value, and at its end the accessory: a toggle, a lamp or a pencil. */
function ValueRow({ view, card: { numberSize, gap }, value, accessory, width, height, style }) {
    const accessoryHeight = accessory ? Math.min(accessory.height * view.scale, height, width / accessory.aspect) : 0;
    const room = accessory ? width - accessoryHeight * accessory.aspect - gap : width;
    const color = inkOf(view, value.color);
    const sizeUpTo = (size) => clamp(height / LINE_HEIGHT, MIN_FONT_SIZE, size);
    const hasRoom = room >= MIN_VALUE_WIDTH;
    return (
        <View style={[styles.row, { height, maxWidth: width, gap }, style]}>
            {hasRoom && 'number' in value && (
                <Reading
                    text={value.number}
                    unit={value.unit}
                    color={color}
                    width={room}
                    maxSize={sizeUpTo(numberSize)}
                    maxUnitSize={18 * view.scale}
                />
            )}
            {hasRoom && 'words' in value && (
                <FixedText
                    {...fitWords(value.words, { width: room, height, maxSize: sizeUpTo(MAX_WORDS_SIZE * view.scale) })}
                    font={FONTS.semibold}
                    color={color}
                    style={styles.shrinks}
                >
                    {value.words}
                </FixedText>
            )}
            {accessory?.render(accessoryHeight)}
        </View>
    );
}

function Label({ text, color, maxSize, ...box }) {
    const fit = fitWords(text, { ...box, maxSize, minSize: Math.max(MIN_FONT_SIZE, maxSize * 0.8) });
    return (
        <FixedText {...fit} color={color} style={styles.shrinks}>
            {text}
        </FixedText>
    );
}

function StackedHead({ view, card, height, ...valueProps }) {
    const { name, note } = view;
    const { innerWidth: width, labelSize, labelHeight, noteSize, gap } = card;
    const roomBesideLabel = width - emsOf(name) * labelSize - gap;
    const isNoteBelow =
        Boolean(note?.text) &&
        noteWidth(note.text, noteSize) > roomBesideLabel &&
        height - 2 * labelHeight >= MIN_VALUE_HEIGHT_ABOVE_NOTE;
    const isNoteBeside = note !== null && !isNoteBelow;
    return (
        <View style={[styles.spread, { height }]}>
            <View style={[styles.row, styles.spread, { height: labelHeight }]}>
                <Label
                    text={name}
                    color={COLORS.secondary}
                    width={isNoteBeside ? width - noteWidth(note.brief, noteSize) : width}
                    height={labelHeight}
                    maxSize={labelSize}
                />
                {isNoteBeside && <StateNote note={note} size={noteSize} width={roomBesideLabel} />}
            </View>
            <ValueRow
                view={view}
                width={width}
                height={height - labelHeight * (isNoteBelow ? 2 : 1)}
                card={card}
                style={styles.spread}
                {...valueProps}
            />
            {isNoteBelow && <StateNote note={note} size={noteSize} width={width} />}
        </View>
    );
}

function InlineHead({ view, card, height, ...valueProps }) {
    const { name, note, scale } = view;
    const { innerWidth, noteSize, gap } = card;
    const labelSize = clamp(Math.min(height * 0.6, innerWidth * 0.06), card.labelSize, MAX_INLINE_LABEL_SIZE * scale);
    const noteHeight = noteSize * LINE_HEIGHT;
    const isNoteBelow = Boolean(note?.text) && height >= labelSize * LINE_HEIGHT + noteHeight;
    const labelWidth = Math.min(emsOf(name) * labelSize + 1, innerWidth * INLINE_LABEL_SHARE);
    const noteRoom = isNoteBelow ? innerWidth * INLINE_LABEL_SHARE : innerWidth * 0.6 - labelWidth;
    const noteText = note && (noteWidth(note.text, noteSize) <= noteRoom ? note.text : note.brief);
    const noteTakes = note ? noteWidth(noteText, noteSize) : 0;
    const captionWidth = isNoteBelow ? Math.max(labelWidth, noteTakes) : labelWidth + noteTakes + gap / 2;
    return (
        <View style={[styles.row, styles.spread, { height }]}>
            <View style={[{ width: captionWidth }, !isNoteBelow && [styles.row, { gap: gap / 2 }]]}>
                <Label
                    text={name}
                    color={view.quality === 'good' ? COLORS.text : COLORS.secondary}
                    width={labelWidth}
                    height={isNoteBelow ? height - noteHeight : height}
                    maxSize={labelSize}
                />
                {note && <StateNote note={note} size={noteSize} width={noteRoom} />}
            </View>
            <ValueRow
                view={view}
                width={Math.max(1, innerWidth - captionWidth - gap / 2)}
                height={Math.min(height, MAX_INLINE_VALUE_HEIGHT * scale)}
                card={card}
                {...valueProps}
            />
        </View>
    );
}

/**
 * The card that every element with a value is drawn in. It arranges itself to suit its size.
 *
 * - `value` is `{ number, unit, color }`, `{ words, color }`, or null while there is none.
 * - `accessory` is `{ height, aspect, render(height) }`, and stands after the value.
 * - `children` fill the lowest `footerHeight` of the card.
 */
export default function Tile({ view, value, accessory, footerHeight = 0, children, ...targetProps }) {
    const card = cardOf(view);
    const headHeight = card.innerHeight - footerHeight;
    const Head = isInline(card, headHeight) ? InlineHead : StackedHead;
    const valueText = value && (value.words ?? `${value.number} ${value.unit}`.trim());
    return (
        <TapTarget
            {...spokenProps(view, [valueText, value?.remark].filter(Boolean).join(', '))}
            style={[surfaceOf(view), card.frame, styles.spread]}
            onTap={view.onTap}
            {...targetProps}
        >
            <Head view={view} card={card} height={headHeight} value={value ?? NO_VALUE} accessory={accessory} />
            {children}
        </TapTarget>
    );
}

const styles = StyleSheet.create({
    row: { flexDirection: 'row', alignItems: 'center' },
    spread: { justifyContent: 'space-between' },
    shrinks: { flexShrink: 1 },
});
