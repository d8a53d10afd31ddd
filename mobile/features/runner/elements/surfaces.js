import { StyleSheet } from 'react-native';
import { COLORS, faded } from '../../../constants/colors';

/** An element's ground. Without a live value it is hollow, with a broken outline, which reads from across a hall. */
export function surfaceOf({ quality, isPending }) {
    return [styles.surface, styles[quality], isPending && styles.pending];
}

/** `color` for a live value, and grey for any other. */
export function inkOf({ quality }, color = COLORS.text) {
    return quality === 'good' ? color : faded(COLORS.text, 0.5);
}

const hollow = { backgroundColor: 'transparent', borderStyle: 'dashed', borderColor: faded(COLORS.text, 0.22) };

const styles = StyleSheet.create({
    surface: { borderWidth: 1, borderColor: COLORS.border, overflow: 'hidden' },
    good: { backgroundColor: COLORS.card },
    stale: hollow,
    unread: hollow,
    bad: { ...hollow, borderColor: faded(COLORS.warning, 0.5) },
    pending: { borderColor: COLORS.accentText },
});
