import ChevronsRight from 'lucide-react-native/icons/chevrons-right';
import { useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { COLORS, faded } from '../constants/colors';
import AppText from './AppText';

const KNOB = 48;
const INSET = 4;
const FIRES_PAST = 0.75;
const RETURN_MS = 200;

/** Fires when the knob is let go past three quarters of its way. A tap does nothing. */
export default function SlideToConfirm({ label, onConfirm }) {
    const [travel, setTravel] = useState(Infinity);
    const landing = useRef(null);
    const offset = useSharedValue(0);
    const knob = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }));
    const trail = useAnimatedStyle(() => ({ width: KNOB + offset.get() }));

    const slideBack = () => offset.set(withTiming(0, { duration: RETURN_MS }));

    /** The knob hears of every finger on the glass. Only the one that landed on it can move it. */
    function distanceOf({ nativeEvent: { identifier, pageX } }) {
        const distance = identifier === landing.current.identifier ? pageX - landing.current.pageX : 0;
        return Math.min(travel, Math.max(0, distance));
    }

    function handleGrant({ nativeEvent: { identifier, pageX } }) {
        landing.current = { identifier, pageX };
        // On Android this keeps a scroll view around the slider from taking the drag.
        return true;
    }

    function handleRelease(event) {
        slideBack();
        if (distanceOf(event) > travel * FIRES_PAST) {
            onConfirm();
        }
    }

    return (
        <View
            accessible
            role="button"
            aria-label={label}
            accessibilityActions={[{ name: 'activate', label }]}
            style={styles.track}
            // A screen reader's double tap arrives as the action on Android, and as the tap on iOS.
            onAccessibilityAction={() => onConfirm()}
            onAccessibilityTap={() => onConfirm()}
            onLayout={({ nativeEvent }) => setTravel(nativeEvent.layout.width - KNOB - 2 * INSET)}
        >
            <AppText preset="button" color={COLORS.secondary} maxFontSizeMultiplier={1.3} style={styles.label}>
                {label}
            </AppText>
            <Animated.View style={[styles.trail, trail]} />
            <Animated.View
                testID="slide-knob"
                hitSlop={12}
                style={[styles.knob, knob]}
                onStartShouldSetResponder={() => true}
                onResponderTerminationRequest={() => false}
                onResponderGrant={handleGrant}
                onResponderMove={(event) => offset.set(distanceOf(event))}
                onResponderRelease={handleRelease}
                onResponderTerminate={slideBack}
            >
                <ChevronsRight size={24} color={COLORS.onAccent} />
            </Animated.View>
        </View>
    );
}

const styles = StyleSheet.create({
    track: { height: KNOB + 2 * INSET, borderRadius: 999, justifyContent: 'center', backgroundColor: COLORS.track },
    label: { paddingStart: KNOB, paddingEnd: 12, textAlign: 'center' },
    trail: {
        position: 'absolute',
        start: INSET,
        height: KNOB,
        borderRadius: 999,
        backgroundColor: faded(COLORS.accent, 0.35),
    },
    knob: {
        position: 'absolute',
        start: INSET,
        width: KNOB,
        height: KNOB,
        borderRadius: 999,
        alignItems: 'center',
        justifyContent: 'center',
        backgroundColor: COLORS.accent,
    },
});
