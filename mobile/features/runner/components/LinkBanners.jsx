import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Lock from 'lucide-react-native/icons/lock';
import Unplug from 'lucide-react-native/icons/unplug';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';
import AppText from '../../../components/AppText';
import Banner from '../../../components/Banner';
import { COLORS, faded } from '../../../constants/colors';
import useErrorText from '../../../hooks/useErrorText';
import useRuntime from '../../../hooks/useRuntime';
import { FONTS } from '../../../utils/textPresets';
import useConnection from '../../connections/hooks/useConnection';
import useLinkStatus from '../../connections/hooks/useLinkStatus';
import GatewayBanners from '../../remote/components/GatewayBanners';
import useReconnect from '../hooks/useReconnect';
import RetryCountdown from './RetryCountdown';

/** One line high, so that the last values stay readable while the link comes back. */
function LostStrip({ retryAt, onPress }) {
    const { t } = useTranslation('runner');
    return (
        <Pressable
            role="button"
            style={({ pressed }) => [styles.banner, styles.strip, pressed && styles.pressed]}
            onPress={onPress}
        >
            <AppText preset="secondary" aria-live="polite" style={styles.lost}>
                {t('status.lost')}
            </AppText>
            <RetryCountdown retryAt={retryAt} preset="secondary" color={COLORS.warning} style={styles.countdown} />
            <ChevronRight size={16} color={COLORS.warning} />
        </Pressable>
    );
}

/** A banner that comes or goes moves every control below it, which the tap filter must know. */
function BannerStack({ children }) {
    const { taps } = useRuntime();
    const lastHeight = useRef(0);

    function handleLayout({ nativeEvent: { layout } }) {
        if (layout.height !== lastHeight.current) {
            lastHeight.current = layout.height;
            taps.noteShift();
        }
    }

    return (
        <View testID="link-banners" onLayout={handleLayout}>
            {children}
        </View>
    );
}

/** What is wrong with the link, for as long as it is. */
export default function LinkBanners({ connectionId, onShowStatus }) {
    const { t } = useTranslation('runner');
    const errorText = useErrorText();
    const { state, error, retryAt, owedReleases, storageError, readOnlyReason } = useLinkStatus(connectionId);
    const reconnect = useReconnect(connectionId);
    const action = { actionLabel: reconnect.label, onAction: reconnect.run };
    const errorAction = !reconnect.isRetrying && action;
    const isRemote = useConnection(connectionId)?.mode === 'remote';
    return (
        <BannerStack>
            {owedReleases.length > 0 && (
                <Banner
                    tone="error"
                    title={t('banner.owed', { names: owedReleases.map(({ label }) => label).join(', ') })}
                    message={t('banner.owedHint')}
                    style={styles.banner}
                />
            )}
            {state === 'connecting' && error && <LostStrip retryAt={retryAt} onPress={onShowStatus} />}
            {isRemote && (
                <GatewayBanners connectionId={connectionId} reconnectAction={errorAction} style={styles.banner} />
            )}
            {state === 'error' && !isRemote && (
                <Banner tone="error" message={errorText(error)} style={styles.banner} {...errorAction} />
            )}
            {state === 'offline' && (
                <Banner icon={Unplug} message={t('status.offline')} style={styles.banner} {...action} />
            )}
            {storageError && (
                <Banner
                    tone="error"
                    title={t('banner.storage')}
                    message={errorText(storageError)}
                    style={styles.banner}
                />
            )}
            {readOnlyReason && readOnlyReason.code !== 'projectChanged' && (
                <Banner icon={Lock} message={errorText(readOnlyReason)} style={styles.banner} />
            )}
        </BannerStack>
    );
}

const styles = StyleSheet.create({
    banner: { marginHorizontal: 16, marginTop: 8 },
    strip: {
        minHeight: 44,
        paddingStart: 14,
        paddingEnd: 10,
        borderRadius: 16,
        borderWidth: 1,
        flexDirection: 'row',
        alignItems: 'center',
        gap: 4,
        borderColor: faded(COLORS.warning, 0.27),
        backgroundColor: faded(COLORS.warning, 0.08),
    },
    lost: { flex: 1, fontFamily: FONTS.semibold },
    countdown: { flexShrink: 1, fontVariant: ['tabular-nums'] },
    pressed: { opacity: 0.7 },
});
