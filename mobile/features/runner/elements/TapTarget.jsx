import { useRef } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { distanceBetween, pointOf } from './touches';

const MAX_TAP_TRAVEL = 20;
const LONGEST_TAP_MS = 3000;

/**
 * Takes a tap. A Pressable alone would also fire for a swipe that stays inside it, as when someone tries to scroll a
 * screen that has nothing to scroll, and whenever a resting palm or a drop of water at last leaves the glass.
 */
export default function TapTarget({ style, pressedStyle = styles.pressed, onTap, ...viewProps }) {
    const landing = useRef(null);

    function handlePressIn(event) {
        landing.current = { point: pointOf(event), at: event.nativeEvent.timestamp };
    }

    function handlePress(event) {
        const landed = landing.current;
        landing.current = null;
        const isSwipe = landed !== null && distanceBetween(landed.point, pointOf(event)) > MAX_TAP_TRAVEL;
        const wasResting = landed !== null && event.nativeEvent.timestamp - landed.at > LONGEST_TAP_MS;
        if (!isSwipe && !wasResting) {
            onTap();
        }
    }

    if (!onTap) {
        return <View accessible style={style} {...viewProps} />;
    }
    return (
        <Pressable
            style={({ pressed }) => [style, pressed && pressedStyle]}
            onPressIn={handlePressIn}
            onPress={handlePress}
            {...viewProps}
        />
    );
}

const styles = StyleSheet.create({
    pressed: { opacity: 0.7 },
});
