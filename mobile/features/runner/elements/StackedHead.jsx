import { StyleSheet, View } from 'react-native';
import { COLORS } from '../../../constants/colors';
import StateNote, { noteWidth } from './StateNote';
import { emsOf } from './textFit';
import TileLabel from './TileLabel';
import ValueRow from './ValueRow';

const VALUE_KEEPS = { besideNote: 24, besideLongLabel: 44 };

/** A label above its value. The note stands beside the label, or under the value where it would crowd the label. */
export default function StackedHead({ view, card, height, ...valueProps }) {
    const { name, note } = view;
    const { innerWidth: width, labelSize, labelHeight: lineHeight, noteSize, gap } = card;
    const roomBesideLabel = width - emsOf(name) * labelSize;
    const wraps = roomBesideLabel < 0 && height - 2 * lineHeight >= VALUE_KEEPS.besideLongLabel;
    const labelHeight = wraps ? 2 * lineHeight : lineHeight;
    const isNoteBelow =
        Boolean(note?.text) &&
        noteWidth(note.text, noteSize) > roomBesideLabel - gap &&
        height - labelHeight - lineHeight >= VALUE_KEEPS.besideNote;
    const isNoteBeside = note !== null && !isNoteBelow;
    return (
        <View style={{ height }}>
            <View style={[styles.labelRow, styles.spread, { height: labelHeight }]}>
                <TileLabel
                    text={name}
                    color={COLORS.secondary}
                    width={isNoteBeside ? width - noteWidth(note.brief, noteSize) : width}
                    height={labelHeight}
                    maxSize={labelSize}
                />
                {isNoteBeside && <StateNote note={note} size={noteSize} width={roomBesideLabel - gap} />}
            </View>
            <ValueRow
                view={view}
                card={card}
                {...valueProps}
                width={width}
                height={height - labelHeight - (isNoteBelow ? lineHeight : 0)}
                style={styles.spread}
            />
            {isNoteBelow && <StateNote note={note} size={noteSize} width={width} />}
        </View>
    );
}

const styles = StyleSheet.create({
    labelRow: { flexDirection: 'row', alignItems: 'center', gap: 2 },
    spread: { justifyContent: 'space-between' },
});
