import { selectionAsync } from 'expo-haptics';
import Bell from 'lucide-react-native/icons/bell';
import Cable from 'lucide-react-native/icons/cable';
import Settings from 'lucide-react-native/icons/settings';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';
import { COLORS, faded } from '../constants/colors';
import { GUTTER, TAB_BAR_HEIGHT, TAB_BAR_MARGIN } from '../constants/layout';
import { FONTS } from '../utils/textPresets';
import AppText from './AppText';
import CountBadge from './CountBadge';

const ICONS = { connections: Cable, alarms: Bell, settings: Settings };

/** A floating pill, or a side rail. A tab's count comes from its `tabBarBadge` option. */
export default function TabBar({ state, descriptors, navigation, insets, isRail }) {
    function handleSelect(route) {
        selectionAsync();
        navigation.navigate(route.name);
    }

    const tabs = state.routes.map((route, index) => (
        <Tab
            key={route.key}
            name={route.name}
            options={descriptors[route.key].options}
            isSelected={index === state.index}
            isRail={isRail}
            onPress={() => handleSelect(route)}
        />
    ));

    if (isRail) {
        return (
            <View role="tablist" style={[styles.rail, { paddingTop: insets.top + GUTTER, paddingStart: insets.left }]}>
                {tabs}
            </View>
        );
    }
    return (
        <View style={[styles.dock, { bottom: insets.bottom + TAB_BAR_MARGIN }]}>
            <View role="tablist" style={styles.pill}>
                {tabs}
            </View>
        </View>
    );
}

function Tab({ name, options, isSelected, isRail, onPress }) {
    const { t } = useTranslation();
    const Icon = ICONS[name];
    const label = t(`tabs.${name}`);
    const color = isSelected ? COLORS.accentText : COLORS.secondary;
    return (
        <Pressable
            role="tab"
            aria-label={options.tabBarAccessibilityLabel ?? label}
            aria-selected={isSelected}
            style={({ pressed }) => [
                styles.tab,
                isRail ? styles.railTab : styles.pillTab,
                isRail && isSelected && styles.selected,
                pressed && styles.pressed,
            ]}
            onPress={onPress}
        >
            <View>
                <Icon size={24} color={color} />
                <CountBadge count={options.tabBarBadge} style={[styles.badge, options.tabBarBadgeStyle]} />
            </View>
            <AppText color={color} numberOfLines={1} allowFontScaling={false} style={styles.label}>
                {label}
            </AppText>
        </Pressable>
    );
}

const styles = StyleSheet.create({
    dock: { position: 'absolute', start: 34, end: 34, alignItems: 'center', pointerEvents: 'box-none' },
    pill: {
        width: '100%',
        maxWidth: 420,
        height: TAB_BAR_HEIGHT,
        paddingHorizontal: 12,
        flexDirection: 'row',
        borderRadius: TAB_BAR_HEIGHT / 2,
        borderWidth: 1,
        borderColor: COLORS.border,
        backgroundColor: COLORS.tabBar,
        boxShadow: `0 8px 24px ${COLORS.scrim}`,
    },
    rail: { gap: 8, borderEndWidth: 1, borderColor: COLORS.border, backgroundColor: COLORS.tabBar },
    tab: { alignItems: 'center', justifyContent: 'center', gap: 3 },
    pillTab: { flex: 1 },
    railTab: { minWidth: 64, height: 64, marginHorizontal: 8, paddingHorizontal: 6, borderRadius: 16 },
    selected: { backgroundColor: faded(COLORS.accent, 0.25) },
    pressed: { opacity: 0.6 },
    badge: { top: -6, end: -12 },
    label: { fontFamily: FONTS.medium, fontSize: 11, lineHeight: 14 },
});
