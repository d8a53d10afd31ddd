import { useRef } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { distanceBetween, pointOf } from './touches';

const MAX_TAP_TRAVEL = 20;

/**
 * Takes a tap. A Pressable alone would also fire for a swipe that stays inside it, as when someone tries to scroll a
 * screen that has nothing to scroll.
 */
export default function TapTarget({ style, pressedStyle = styles.pressed, onTap, ...viewProps }) {
    const landing = useRef(null);

    function handlePressIn(event) {
        landing.current = pointOf(event);
    }

    function handlePress(event) {
        const point = landing.current;
        landing.current = null;
        const isSwipe = point !== null && distanceBetween(point, pointOf(event)) > MAX_TAP_TRAVEL;
        if (!isSwipe) {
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
