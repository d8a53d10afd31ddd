import { useRouter } from 'expo-router';
import VolumeX from 'lucide-react-native/icons/volume-x';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';
import Animated, { FadeInUp } from 'react-native-reanimated';
import AppText from '../../../components/AppText';
import Button from '../../../components/Button';
import IconButton from '../../../components/IconButton';
import { COLORS, SEVERITY_COLORS } from '../../../constants/colors';
import { TOUCH_TARGET } from '../../../constants/layout';
import useRuntime from '../../../hooks/useRuntime';
import useTimeout from '../../../hooks/useTimeout';
import useToast from '../../../hooks/useToast';
import { FONTS } from '../../../utils/textPresets';
import { detailPathOf } from '../utils/alarmLists';
import { SEVERITY_ICONS } from '../utils/severityIcons';

const MARGIN_TOP = 2;
const HEIGHT = 56;
export const BANNER_BOTTOM = MARGIN_TOP + HEIGHT;

const ENTER_MS = 200;
// A tap this soon was aimed at what lay there before, and goes through to it.
const TAKES_TAPS_AFTER_MS = 500;
const MAX_TEXT_SCALE = 1.3;
const ONE_LINE = { color: COLORS.onStatus, numberOfLines: 1, maxFontSizeMultiplier: MAX_TEXT_SCALE };

/** The most urgent of the `news`, in the `words` of `useNewsWords`. */
export default function AlarmBanner({ news, words, isSounding }) {
    const { t } = useTranslation('alarms');
    const router = useRouter();
    const { annunciator, kiosk } = useRuntime();
    const showToast = useToast();
    const [takesTaps, setTakesTaps] = useState(false);
    const [event] = news;
    const { text, connectionName, others, spoken } = words;
    const Icon = SEVERITY_ICONS[event.severity];
    const handleDismiss = () => annunciator.dismiss(news);

    useTimeout(() => setTakesTaps(true), TAKES_TAPS_AFTER_MS);

    /** Opens this connection's news. That of the others stays on the banner. */
    function handleOpen() {
        const opened = news.filter(({ connectionId }) => connectionId === event.connectionId);
        const path = opened.length > 1 ? `/alarm-list/${event.connectionId}` : detailPathOf(event);
        if (kiosk.allows(path)) {
            annunciator.dismiss(opened);
            router.navigate(path);
        } else {
            showToast({ title: t('kiosk:unlockToOpenAlarm') });
        }
    }

    return (
        <Animated.View
            entering={FadeInUp.duration(ENTER_MS)}
            style={[styles.banner, { backgroundColor: SEVERITY_COLORS[event.severity] }, !takesTaps && styles.inert]}
        >
            <Pressable
                role="button"
                aria-label={spoken}
                style={({ pressed }) => [styles.news, pressed && styles.pressed]}
                onPress={handleOpen}
            >
                <Icon size={24} color={COLORS.onStatus} />
                <View style={styles.words}>
                    <AppText preset="button" {...ONE_LINE}>
                        {text}
                    </AppText>
                    <View style={styles.origin}>
                        <AppText preset="caption" style={styles.name} {...ONE_LINE}>
                            {connectionName}
                        </AppText>
                        {others && (
                            <AppText preset="caption" style={styles.others} {...ONE_LINE}>
                                {others}
                            </AppText>
                        )}
                    </View>
                </View>
            </Pressable>
            {isSounding ? (
                <Button
                    label={t('banner.silence')}
                    icon={VolumeX}
                    maxFontSizeMultiplier={MAX_TEXT_SCALE}
                    style={styles.silence}
                    onPress={handleDismiss}
                />
            ) : (
                <IconButton
                    icon={X}
                    label={t('banner.dismiss')}
                    variant="plain"
                    color={COLORS.onStatus}
                    onPress={handleDismiss}
                />
            )}
        </Animated.View>
    );
}

const styles = StyleSheet.create({
    banner: {
        width: '100%',
        maxWidth: 520,
        height: HEIGHT,
        marginTop: MARGIN_TOP,
        paddingEnd: 4,
        borderRadius: 18,
        flexDirection: 'row',
        alignItems: 'center',
        boxShadow: `0 6px 20px ${COLORS.scrim}`,
    },
    inert: { pointerEvents: 'none' },
    news: {
        flex: 1,
        height: HEIGHT,
        paddingStart: 14,
        paddingEnd: 6,
        flexDirection: 'row',
        alignItems: 'center',
        gap: 10,
    },
    pressed: { opacity: 0.6 },
    words: { flex: 1, gap: 1 },
    origin: { flexDirection: 'row', gap: 8 },
    name: { flexShrink: 1 },
    others: { flexShrink: 0, fontFamily: FONTS.bold },
    silence: { minHeight: TOUCH_TARGET, paddingVertical: 0, backgroundColor: COLORS.onStatus },
});
