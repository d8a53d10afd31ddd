import { Tabs } from 'expo-router/js-tabs';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import TabBar from '../../components/TabBar';
import { TAB_BAR_HEIGHT, TAB_BAR_MARGIN } from '../../constants/layout';
import useUnacknowledged from '../../features/alarms/hooks/useUnacknowledged';
import { TabBarCoverContext } from '../../hooks/useBottomClearance';

export default function TabsLayout() {
    const { t } = useTranslation('runner');
    const { count, color } = useUnacknowledged();
    const { width, height } = useWindowDimensions();
    const isRail = width > height;
    const alarmsOptions = {
        tabBarBadge: count,
        tabBarBadgeStyle: { backgroundColor: color },
        tabBarAccessibilityLabel: count > 0 ? t('bell.unacknowledged', { amount: count }) : undefined,
    };
    return (
        <TabBarCoverContext value={isRail ? 0 : TAB_BAR_HEIGHT + TAB_BAR_MARGIN}>
            <Tabs
                screenOptions={{ headerShown: false, tabBarPosition: isRail ? 'left' : 'bottom' }}
                tabBar={(props) => <TabBar {...props} isRail={isRail} />}
            >
                <Tabs.Screen name="connections" />
                <Tabs.Screen name="alarms" options={alarmsOptions} />
                <Tabs.Screen name="settings" />
            </Tabs>
        </TabBarCoverContext>
    );
}
