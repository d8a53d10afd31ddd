import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import LayoutDashboard from 'lucide-react-native/icons/layout-dashboard';
import List from 'lucide-react-native/icons/list';
import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useStore } from 'zustand';
import AppText from '../../../components/AppText';
import IconButton from '../../../components/IconButton';
import { COLORS } from '../../../constants/colors';
import { TOUCH_TARGET } from '../../../constants/layout';
import useRuntime from '../../../hooks/useRuntime';
import StatusBadge from '../../connections/components/StatusBadge';
import useLinkStatus from '../../connections/hooks/useLinkStatus';
import useIsLocked from '../../kiosk/hooks/useIsLocked';
import AlarmBell from './AlarmBell';

const ONE_ROW_NEEDS_WIDTH = 900;
const GAP = 8;

export function topBarHeightAt(width) {
    return (width >= ONE_ROW_NEEDS_WIDTH ? 1 : 2) * (TOUCH_TARGET + GAP);
}

/** The compact one stands in for one that the alarm banner covers, which a screen reader can still reach. */
function StatusButton({ connectionId, isCompact, onPress }) {
    const { t } = useTranslation('runner');
    const { state } = useLinkStatus(connectionId);
    return (
        <Pressable
            role="button"
            aria-hidden={isCompact}
            aria-label={t('status.spoken', { state: t(`connections:status.${state}`) })}
            style={({ pressed }) => [styles.status, pressed && styles.pressed]}
            onPress={onPress}
        >
            <StatusBadge state={state} isCompact={isCompact} />
        </Pressable>
    );
}

export default function TopBar({
    connectionId,
    machineName,
    screenName,
    tabs,
    isList,
    onSwitchView,
    onShowStatus,
    onBack,
}) {
    const { t } = useTranslation('runner');
    const isUnderAlarmBanner = useStore(useRuntime().annunciator.store, ({ news }) => news.length > 0);
    const isLocked = useIsLocked();
    const isOneRow = useWindowDimensions().width >= ONE_ROW_NEEDS_WIDTH;
    const viewSwitch = (
        <IconButton
            icon={isList ? LayoutDashboard : List}
            label={t(isList ? 'view.showFitted' : 'view.showList')}
            onPress={onSwitchView}
        />
    );
    return (
        <View style={styles.bar}>
            <View style={styles.row}>
                <IconButton
                    icon={isLocked ? LockKeyhole : ChevronLeft}
                    label={t(isLocked ? 'kiosk:unlockPanel' : 'common:back')}
                    onPress={onBack}
                />
                <View style={styles.names}>
                    <AppText preset="caption" color={COLORS.secondary} numberOfLines={1} maxFontSizeMultiplier={1.2}>
                        {machineName}
                    </AppText>
                    <AppText role="heading" preset="section" numberOfLines={1} maxFontSizeMultiplier={1.2}>
                        {screenName}
                    </AppText>
                </View>
                {isOneRow && tabs}
                <View style={[styles.row, isOneRow && styles.trailing]}>
                    <StatusButton connectionId={connectionId} onPress={onShowStatus} />
                    {isOneRow && viewSwitch}
                    <AlarmBell connectionId={connectionId} />
                </View>
            </View>
            {!isOneRow && (
                <View style={styles.row}>
                    {tabs}
                    {isUnderAlarmBanner ? (
                        <StatusButton connectionId={connectionId} isCompact onPress={onShowStatus} />
                    ) : (
                        viewSwitch
                    )}
                </View>
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    bar: { paddingHorizontal: 16, paddingTop: GAP, gap: GAP },
    row: { flexDirection: 'row', alignItems: 'center', gap: GAP },
    names: { flex: 1, paddingStart: 2 },
    trailing: { flex: 1, minWidth: 250, marginStart: TOUCH_TARGET + GAP, justifyContent: 'flex-end' },
    status: { minHeight: TOUCH_TARGET, justifyContent: 'center' },
    pressed: { opacity: 0.6 },
});
