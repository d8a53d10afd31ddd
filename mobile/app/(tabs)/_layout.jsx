import { Tabs } from 'expo-router/js-tabs';
import { useWindowDimensions } from 'react-native';
import TabBar from '../../components/TabBar';
import { TAB_BAR_HEIGHT, TAB_BAR_MARGIN } from '../../constants/layout';
import { TabBarCoverContext } from '../../hooks/useBottomClearance';

export default function TabsLayout() {
    const { width, height } = useWindowDimensions();
    const isRail = width > height;
    return (
        <TabBarCoverContext value={isRail ? 0 : TAB_BAR_HEIGHT + TAB_BAR_MARGIN}>
            <Tabs
                screenOptions={{ headerShown: false, tabBarPosition: isRail ? 'left' : 'bottom' }}
                tabBar={(props) => <TabBar {...props} isRail={isRail} />}
            >
                <Tabs.Screen name="connections" />
            </Tabs>
        </TabBarCoverContext>
    );
}
