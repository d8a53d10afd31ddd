import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import useRuntime from '../../../hooks/useRuntime';
import useTimeout from '../hooks/useTimeout';
import AlarmBanner, { BANNER_BOTTOM } from './AlarmBanner';

// A drop of water on the glass is a touch that never lifts.
const LONGEST_TOUCH_MS = 5000;

/**
 * Shows new alarms over the header of whichever screen is open. There the banner moves nothing and covers no control
 * of a machine, so it can come while a button is held. It waits only for a finger that is on the header itself.
 */
export default function AlarmBannerHost({ children }) {
    const { top } = useSafeAreaInsets();
    const { news, isSounding } = useStore(useRuntime().annunciator.store);
    const [isWaitingForLift, setIsWaitingForLift] = useState(false);
    const isShown = news.length > 0 && !isWaitingForLift;

    const handleTouch = ({ nativeEvent }) => setIsWaitingForLift(!isShown && nativeEvent.pageY < top + BANNER_BOTTOM);
    const handleLift = () => setIsWaitingForLift(false);

    useTimeout(handleLift, LONGEST_TOUCH_MS, isWaitingForLift);

    return (
        <View
            testID="screens"
            style={styles.screens}
            onTouchStart={handleTouch}
            onTouchEnd={handleLift}
            onTouchCancel={handleLift}
        >
            {children}
            {isShown && (
                <View style={[styles.place, { top }]}>
                    {/* A critical gets a new banner, so that a tap meant for a warning does not silence it. */}
                    <AlarmBanner key={isSounding} news={news} isSounding={isSounding} />
                </View>
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    screens: { flex: 1 },
    place: { position: 'absolute', start: 8, end: 8, alignItems: 'center', pointerEvents: 'box-none' },
});
