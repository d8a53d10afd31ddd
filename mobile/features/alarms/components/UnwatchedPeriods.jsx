import MoonStar from 'lucide-react-native/icons/moon-star';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import AppText from '../../../components/AppText';
import { COLORS } from '../../../constants/colors';
import useRuntime from '../../../hooks/useRuntime';
import { dateText } from '../../../utils/dateText';
import { FONTS } from '../../../utils/textPresets';

function endsOf({ from, to }, locale) {
    const isOneDay = dateText(from, 'date', locale) === dateText(to, 'date', locale);
    return { from: dateText(from, 'dateTime', locale), to: dateText(to, isOneDay ? 'time' : 'dateTime', locale) };
}

/** When each of these connections last went unwatched. */
export default function UnwatchedPeriods({ connections }) {
    const { t, i18n } = useTranslation('alarms');
    const gaps = useStore(useRuntime().watchLog.store);
    const withGap = connections.filter(({ id }) => gaps[id]);
    const wording = connections.length > 1 ? 'unwatched.namedPeriod' : 'unwatched.period';
    if (withGap.length === 0) {
        return null;
    }
    return (
        <View accessible style={styles.note}>
            <MoonStar size={20} color={COLORS.sectionLabel} />
            <View style={styles.text}>
                <AppText preset="secondary" style={styles.title}>
                    {t('unwatched.title')}
                </AppText>
                {withGap.map(({ id, name }) => (
                    <AppText key={id} preset="secondary">
                        {t(wording, { name, ...endsOf(gaps[id], i18n.language) })}
                    </AppText>
                ))}
                <AppText preset="secondary" color={COLORS.secondary}>
                    {t('unwatched.hint')}
                </AppText>
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    note: {
        marginTop: 12,
        padding: 14,
        borderRadius: 16,
        flexDirection: 'row',
        gap: 10,
        backgroundColor: COLORS.faintFill,
    },
    text: { flex: 1, gap: 2 },
    title: { fontFamily: FONTS.semibold },
});
