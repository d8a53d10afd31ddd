import Clock from 'lucide-react-native/icons/clock';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Lock from 'lucide-react-native/icons/lock';
import Send from 'lucide-react-native/icons/send';
import Shield from 'lucide-react-native/icons/shield';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { StyleSheet, View } from 'react-native';
import { COLORS } from '../../../constants/colors';
import FixedText from './FixedText';
import { emsOf } from './textFit';

const ICON_EM = 1.15;
const GAP_EM = 0.35;

const LOOKS = {
    pending: { icon: Send, color: COLORS.accentText },
    stale: { icon: Clock, color: COLORS.text },
    unread: { icon: Hourglass, color: COLORS.sectionLabel },
    bad: { icon: TriangleAlert, color: COLORS.warning },
    readOnly: { icon: Lock, color: COLORS.sectionLabel },
    critical: { icon: Shield, color: COLORS.sectionLabel },
};

export function noteWidth(text, size) {
    return size * (text ? ICON_EM + GAP_EM + emsOf(text) : ICON_EM);
}

/** A note is brief where its full text would be wider than `width`. */
export function wordsOf(note, size, width) {
    return noteWidth(note.text, size) <= width ? note.text : note.brief;
}

export function NoteIcon({ note, size }) {
    const { icon: Icon, color } = LOOKS[note.kind];
    return <Icon size={size} color={color} />;
}

export default function StateNote({ note, size, width }) {
    const { color } = LOOKS[note.kind];
    const text = wordsOf(note, size, width);
    return (
        <View style={[styles.note, { gap: size * GAP_EM }]}>
            <NoteIcon note={note} size={size * ICON_EM} />
            {Boolean(text) && (
                <FixedText size={size} color={color} style={styles.text}>
                    {text}
                </FixedText>
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    note: { flexDirection: 'row', alignItems: 'center' },
    text: { fontVariant: ['tabular-nums'] },
});
