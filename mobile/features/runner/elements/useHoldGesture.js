import { useCallback, useEffect, useRef, useState } from 'react';
import { AppState } from 'react-native';

// A finger that travels further than this before the hold starts is scrolling.
const STILL_WITHIN = 10;

/**
 * A press that lasts. It starts once a finger has rested for `holdDelayMs`, and ends for good when the finger lifts or
 * slides off, a scroll takes over, the app leaves the foreground, or the button is disabled or unmounted.
 *
 * A Pressable would not do: it reports a lift late, and presses again when a finger that slid off comes back.
 */
export default function useHoldGesture({ width, height, isOperable, holdDelayMs, clock, onHold, onTap }) {
    const [isDown, setIsDown] = useState(false);
    const touch = useRef(null);

    const letGo = useCallback(() => {
        if (touch.current) {
            clock.clearTimeout(touch.current.timer);
            touch.current.release?.();
            touch.current = null;
            setIsDown(false);
        }
    }, [clock]);

    useEffect(() => {
        const subscription = AppState.addEventListener('change', letGo);
        return () => {
            subscription.remove();
            letGo();
        };
    }, [letGo, isOperable]);

    function handleGrant({ nativeEvent: { pageX, pageY, locationX, locationY } }) {
        letGo();
        const landed = { pageX, pageY, locationX, locationY, timer: null, release: null };
        touch.current = landed;
        setIsDown(true);
        if (isOperable) {
            landed.timer = clock.setTimeout(() => {
                landed.release = onHold();
            }, holdDelayMs);
        }
    }

    function handleMove({ nativeEvent }) {
        const landed = touch.current;
        if (!landed) {
            return;
        }
        const dx = nativeEvent.pageX - landed.pageX;
        const dy = nativeEvent.pageY - landed.pageY;
        const [x, y] = [landed.locationX + dx, landed.locationY + dy];
        const isInside = x >= 0 && x <= width && y >= 0 && y <= height;
        const isScrolling = !landed.release && Math.hypot(dx, dy) > STILL_WITHIN;
        if (!isInside || isScrolling) {
            letGo();
        }
    }

    function handleLift() {
        const wasOnlyATap = touch.current !== null && !touch.current.release;
        letGo();
        if (wasOnlyATap) {
            onTap?.();
        }
    }

    const handlers = {
        onStartShouldSetResponder: () => Boolean(onHold),
        onResponderGrant: handleGrant,
        onResponderMove: handleMove,
        // With several fingers down, "release" waits for the last of them. "End" comes for the first.
        onResponderEnd: handleLift,
        onResponderRelease: handleLift,
        onResponderTerminate: letGo,
    };
    return { isDown, handlers };
}
