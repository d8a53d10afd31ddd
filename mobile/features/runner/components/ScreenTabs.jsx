import Layers from 'lucide-react-native/icons/layers';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, ScrollView, StyleSheet, View } from 'react-native';
import AppText from '../../../components/AppText';
import IconButton from '../../../components/IconButton';
import { COLORS } from '../../../constants/colors';
import { TOUCH_TARGET } from '../../../constants/layout';
import { FONTS } from '../../../utils/textPresets';

const FEW_SCREENS = 3;
const PREVIOUS_TAB_PEEKS = 48;

/** A tab for each screen. With more than a few, a button also lists them all. */
export default function ScreenTabs({ screens, screenId, onOpenScreen, onListScreens }) {
    const { t } = useTranslation('runner');
    const scroller = useRef(null);
    const offsets = useRef(new Map());

    useEffect(() => {
        const offset = offsets.current.get(screenId) ?? 0;
        scroller.current.scrollTo({ x: Math.max(0, offset - PREVIOUS_TAB_PEEKS) });
    }, [screenId]);

    return (
        <View style={styles.track}>
            <ScrollView
                ref={scroller}
                horizontal
                role="tablist"
                showsHorizontalScrollIndicator={false}
                alwaysBounceHorizontal={false}
                contentContainerStyle={styles.tabs}
            >
                {screens.map(({ id, name }) => (
                    <Pressable
                        key={id}
                        role="tab"
                        aria-selected={id === screenId}
                        style={({ pressed }) => [styles.target, pressed && styles.pressed]}
                        onLayout={({ nativeEvent }) => offsets.current.set(id, nativeEvent.layout.x)}
                        onPress={() => onOpenScreen(id)}
                    >
                        <View style={[styles.tab, id === screenId && styles.selected]}>
                            <AppText
                                preset="secondary"
                                color={id === screenId ? COLORS.onAccent : COLORS.secondary}
                                numberOfLines={1}
                                maxFontSizeMultiplier={1.4}
                                style={styles.name}
                            >
                                {name}
                            </AppText>
                        </View>
                    </Pressable>
                ))}
            </ScrollView>
            {screens.length > FEW_SCREENS && (
                <IconButton icon={Layers} label={t('screens.all')} variant="plain" onPress={onListScreens} />
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    track: { flex: 1.6, flexDirection: 'row', borderRadius: 999, overflow: 'hidden', backgroundColor: COLORS.track },
    tabs: { flexGrow: 1, paddingHorizontal: 4 },
    target: { flexGrow: 1, height: TOUCH_TARGET, paddingVertical: 4 },
    tab: { flex: 1, paddingHorizontal: 12, borderRadius: 999, alignItems: 'center', justifyContent: 'center' },
    selected: { backgroundColor: COLORS.accent },
    name: { maxWidth: 200, fontFamily: FONTS.medium },
    pressed: { opacity: 0.7 },
});
