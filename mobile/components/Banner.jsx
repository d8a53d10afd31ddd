import { StyleSheet, View } from 'react-native';
import { faded } from '../constants/colors';
import { TOUCH_TARGET } from '../constants/layout';
import { TONES } from '../constants/tones';
import { FONTS } from '../utils/textPresets';
import AppText from './AppText';
import Button from './Button';

/** News that stays for as long as it is true. The action moves below the text where both do not fit on a line. */
export default function Banner({ tone = 'info', icon, title, message, actionLabel, onAction, style }) {
    const { color } = TONES[tone];
    const Icon = icon ?? TONES[tone].icon;
    return (
        <View style={[styles.banner, { backgroundColor: faded(color, 0.08), borderColor: faded(color, 0.27) }, style]}>
            <View accessible role="alert" aria-live="polite" style={styles.news}>
                <Icon size={20} color={color} />
                <View style={styles.text}>
                    {Boolean(title) && <AppText style={styles.title}>{title}</AppText>}
                    {Boolean(message) && <AppText preset="secondary">{message}</AppText>}
                </View>
            </View>
            {onAction && <Button label={actionLabel} variant="secondary" style={styles.action} onPress={onAction} />}
        </View>
    );
}

const styles = StyleSheet.create({
    banner: {
        paddingHorizontal: 14,
        paddingVertical: 12,
        borderRadius: 16,
        borderWidth: 1,
        flexDirection: 'row',
        flexWrap: 'wrap',
        alignItems: 'center',
        justifyContent: 'flex-end',
        gap: 10,
    },
    news: { flexGrow: 1, flexShrink: 1, flexBasis: 190, flexDirection: 'row', gap: 10 },
    text: { flex: 1, gap: 2 },
    title: { fontFamily: FONTS.semibold },
    action: { minHeight: TOUCH_TARGET },
});
