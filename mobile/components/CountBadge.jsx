import { StyleSheet, View } from 'react-native';
import { COLORS } from '../constants/colors';
import { FONTS } from '../utils/textPresets';
import AppText from './AppText';

const MOST_SHOWN = 99;

/** A count on the corner of an icon. Screen readers skip it, so the control's own label must say the count. */
export default function CountBadge({ count, color = COLORS.error, style }) {
    if (!count) {
        return null;
    }
    return (
        <View aria-hidden style={[styles.badge, { backgroundColor: color }, style]}>
            <AppText preset="caption" color={COLORS.onStatus} maxFontSizeMultiplier={1.2} style={styles.count}>
                {count > MOST_SHOWN ? `${MOST_SHOWN}+` : count}
            </AppText>
        </View>
    );
}

const styles = StyleSheet.create({
    badge: {
        position: 'absolute',
        top: -2,
        end: -2,
        minWidth: 20,
        height: 20,
        paddingHorizontal: 5,
        borderRadius: 10,
        alignItems: 'center',
        justifyContent: 'center',
    },
    count: { fontFamily: FONTS.bold, fontSize: 11 },
});
