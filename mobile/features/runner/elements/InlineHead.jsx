import { StyleSheet, View } from 'react-native';
import { COLORS } from '../../../constants/colors';
import StateNote, { noteWidth, wordsOf } from './StateNote';
import { clamp, emsOf, LINE_HEIGHT } from './textFit';
import TileLabel from './TileLabel';
import ValueRow from './ValueRow';

const MAX_LABEL_SIZE = 15;
const MAX_VALUE_HEIGHT = 44;
const VALUE_KEEPS_WIDTH = 150;
const LABEL_SHARE = 0.45;
const LABEL_AND_NOTE_SHARE = 0.6;

/** A label and its note at the start of a line, and the value at its end. */
export default function InlineHead({ view, card, height, ...valueProps }) {
    const { name, quality, scale } = view;
    const { innerWidth, noteSize } = card;
    const gap = card.gap / 2;
    const labelSize = clamp(Math.min(height * 0.6, innerWidth * 0.06), card.labelSize, MAX_LABEL_SIZE * scale);
    const labelRoom = Math.max(innerWidth * LABEL_SHARE, innerWidth - VALUE_KEEPS_WIDTH * scale);
    const labelWidth = Math.min(Math.ceil(emsOf(name) * labelSize), labelRoom);

    const captionRoom = Math.max(labelRoom, innerWidth * LABEL_AND_NOTE_SHARE);
    const isCramped = view.note !== null && noteWidth(view.note.brief, noteSize) > captionRoom;
    const note = isCramped ? { ...view.note, brief: '' } : view.note;
    const noteHeight = noteSize * LINE_HEIGHT;
    const isNoteBelow = Boolean(note?.text) && height >= labelSize * LINE_HEIGHT + noteHeight;
    const noteRoom = isNoteBelow ? labelRoom : captionRoom - labelWidth;
    const noteTakes = note ? noteWidth(wordsOf(note, noteSize, noteRoom), noteSize) + gap : 0;
    const captionWidth = isNoteBelow ? Math.max(labelWidth, noteTakes) : labelWidth + noteTakes;
    return (
        <View style={[styles.row, { height, gap }]}>
            <View style={[styles.caption, !isNoteBelow && [styles.row, { gap }]]}>
                <TileLabel
                    text={name}
                    color={quality === 'good' ? COLORS.text : COLORS.secondary}
                    width={labelWidth}
                    height={isNoteBelow ? height - noteHeight : height}
                    maxSize={labelSize}
                />
                {note && <StateNote note={note} size={noteSize} width={noteRoom} />}
            </View>
            <ValueRow
                view={view}
                card={card}
                {...valueProps}
                width={innerWidth - Math.min(captionWidth, captionRoom) - gap}
                height={Math.min(height, MAX_VALUE_HEIGHT * scale)}
            />
        </View>
    );
}

const styles = StyleSheet.create({
    row: { flexDirection: 'row', alignItems: 'center' },
    caption: { flex: 1 },
});
