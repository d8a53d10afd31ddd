import X from 'lucide-react-native/icons/x';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { COLORS } from '../constants/colors';
import { GUTTER } from '../constants/layout';
import AppText from './AppText';
import IconButton from './IconButton';
import Overlay from './Overlay';

const SLIDE_MS = 220;
const SLIDE_DISTANCE = 240;
const DRAG_TO_CLOSE = 80;

export default function Sheet({ visible = true, title, onClose, children }) {
    const { t } = useTranslation();
    const insets = useSafeAreaInsets();
    const offset = useSharedValue(SLIDE_DISTANCE);
    const slide = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));

    useEffect(() => {
        offset.set(withTiming(visible ? 0 : SLIDE_DISTANCE, { duration: SLIDE_MS }));
    }, [offset, visible]);

    const drag = Gesture.Pan()
        .runOnJS(true)
        .onUpdate(({ translationY }) => offset.set(Math.max(0, translationY)))
        .onEnd(({ translationY }) => {
            offset.set(withTiming(0, { duration: SLIDE_MS }));
            if (translationY > DRAG_TO_CLOSE) {
                onClose();
            }
        });

    return (
        <Overlay visible={visible} onClose={onClose} style={styles.overlay}>
            <Animated.View style={[styles.sheet, slide]}>
                <GestureDetector gesture={drag}>
                    <View collapsable={false} style={styles.grip}>
                        <View style={styles.handle} />
                    </View>
                </GestureDetector>
                <View style={styles.header}>
                    <AppText role="heading" preset="cardTitle" numberOfLines={2} style={styles.title}>
                        {title}
                    </AppText>
                    <IconButton
                        icon={X}
                        label={t('close')}
                        variant="plain"
                        color={COLORS.secondary}
                        onPress={onClose}
                    />
                </View>
                <ScrollView
                    alwaysBounceVertical={false}
                    keyboardShouldPersistTaps="handled"
                    contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + GUTTER }]}
                >
                    {children}
                </ScrollView>
            </Animated.View>
        </Overlay>
    );
}

const styles = StyleSheet.create({
    overlay: { justifyContent: 'flex-end' },
    sheet: {
        width: '100%',
        maxWidth: 560,
        maxHeight: '85%',
        borderTopStartRadius: 28,
        borderTopEndRadius: 28,
        borderWidth: 1,
        borderBottomWidth: 0,
        borderColor: COLORS.border,
        backgroundColor: COLORS.sheet,
    },
    grip: { height: 28, alignItems: 'center', justifyContent: 'center' },
    handle: { width: 36, height: 4, borderRadius: 2, backgroundColor: COLORS.secondary, opacity: 0.5 },
    header: { flexDirection: 'row', alignItems: 'center', paddingStart: GUTTER, paddingEnd: 8 },
    title: { flex: 1 },
    content: { paddingHorizontal: GUTTER, paddingTop: 4, gap: 16 },
});
