import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Unplug from 'lucide-react-native/icons/unplug';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '../../../components/AppText';
import { COLORS, faded } from '../../../constants/colors';
import { TOUCH_TARGET } from '../../../constants/layout';
import { FONTS } from '../../../utils/textPresets';

const LOOKS = {
    offline: { color: COLORS.sectionLabel, icon: Unplug },
    connecting: { color: COLORS.warning, icon: RefreshCw },
    online: { color: COLORS.good, icon: CircleCheck },
    error: { color: COLORS.error, icon: CircleAlert },
};

/** A badge that `isCompact` is its icon alone, at the size of a round button. */
export default function StatusBadge({ state, isCompact = false }) {
    const { t } = useTranslation('connections');
    const { color, icon: Icon } = LOOKS[state];
    const tint = { backgroundColor: faded(color, 0.08), borderColor: faded(color, 0.27) };
    if (isCompact) {
        return (
            <View style={[styles.compact, tint]}>
                <Icon size={22} color={color} />
            </View>
        );
    }
    return (
        <View style={[styles.badge, tint]}>
            <Icon size={15} color={color} />
            <AppText
                preset="secondary"
                color={color}
                numberOfLines={1}
                maxFontSizeMultiplier={1.4}
                style={styles.label}
            >
                {t(`status.${state}`)}
            </AppText>
        </View>
    );
}

const styles = StyleSheet.create({
    badge: {
        paddingHorizontal: 12,
        paddingVertical: 7,
        borderRadius: 20,
        borderWidth: 1,
        flexDirection: 'row',
        alignItems: 'center',
        gap: 6,
    },
    compact: {
        width: TOUCH_TARGET,
        height: TOUCH_TARGET,
        borderRadius: 999,
        borderWidth: 1,
        alignItems: 'center',
        justifyContent: 'center',
    },
    label: { fontFamily: FONTS.medium },
});
