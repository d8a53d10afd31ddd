import { isUnacknowledged } from '@lineside/core/alarms/alarmStates.js';
import { useRouter } from 'expo-router';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';
import AppText from '../../../components/AppText';
import { COLORS, SEVERITY_COLORS } from '../../../constants/colors';
import { dateText } from '../../../utils/dateText';
import { FONTS } from '../../../utils/textPresets';
import { detailPathOf } from '../utils/alarmLists';
import { alarmText } from '../utils/alarmWords';
import SeverityMark from './SeverityMark';

/** `connectionName` is given in a list of several connections. */
function AlarmRow({ event, connectionName }) {
    const { t, i18n } = useTranslation('alarms');
    const router = useRouter();
    const text = alarmText(event, t);
    const state = t(`state.${event.state}`);
    const raised = (style) => dateText(event.raisedAt, style, i18n.language);
    const notes = [connectionName, event.count > 1 && t('row.repeats', { times: event.count })].filter(Boolean);

    return (
        <Pressable
            testID="alarm-row"
            role="button"
            aria-label={[t(`severity.${event.severity}`), text, state, ...notes, raised('dateTime')].join('. ')}
            style={({ pressed }) => [styles.row, pressed && styles.pressed]}
            onPress={() => router.navigate(detailPathOf(event))}
        >
            <SeverityMark event={event} />
            <View style={styles.words}>
                <AppText numberOfLines={3} style={styles.text}>
                    {text}
                </AppText>
                <AppText
                    preset="caption"
                    color={isUnacknowledged(event) ? SEVERITY_COLORS[event.severity] : COLORS.secondary}
                >
                    {state}
                </AppText>
                {notes.length > 0 && (
                    <AppText preset="caption" color={COLORS.secondary}>
                        {notes.join(' · ')}
                    </AppText>
                )}
            </View>
            <View style={styles.when}>
                <AppText preset="secondary" maxFontSizeMultiplier={1.3} style={styles.time}>
                    {raised('time')}
                </AppText>
                <AppText preset="caption" color={COLORS.secondary} maxFontSizeMultiplier={1.3}>
                    {raised('date')}
                </AppText>
            </View>
        </Pressable>
    );
}

export default memo(AlarmRow);

const styles = StyleSheet.create({
    row: {
        paddingVertical: 14,
        flexDirection: 'row',
        gap: 12,
        borderTopWidth: StyleSheet.hairlineWidth,
        borderTopColor: COLORS.border,
    },
    pressed: { opacity: 0.6 },
    words: { flex: 1, gap: 3 },
    text: { fontFamily: FONTS.semibold },
    when: { alignItems: 'flex-end', gap: 3 },
    time: { lineHeight: 21, fontVariant: ['tabular-nums'] },
});
