import { useEffect, useState } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import AboveOverlays from '../../../components/AboveOverlays';
import useRuntime from '../../../hooks/useRuntime';
import useTimeout from '../../../hooks/useTimeout';
import useNewsWords from '../hooks/useNewsWords';
import AlarmBanner, { BANNER_BOTTOM } from './AlarmBanner';

// A drop of water on the glass is a touch that never lifts.
const LONGEST_TOUCH_MS = 5000;
const SILENT_NEWS_SHOWN_MS = 10000;

/**
 * Shows new alarms over the header of whichever screen is open. There the banner moves nothing and covers no control
 * of a machine, so it can come while a button is held. It waits only for a finger that is on the header itself.
 * While the horn sounds, it stays until a person answers it.
 */
export default function AlarmBannerHost({ children }) {
    const { top } = useSafeAreaInsets();
    const { annunciator } = useRuntime();
    const { news, isSounding } = useStore(annunciator.store);
    const words = useNewsWords(news);
    const spoken = words?.spoken;
    const [isWaitingForLift, setIsWaitingForLift] = useState(false);
    const isShown = news.length > 0 && !isWaitingForLift;

    const handleTouch = ({ nativeEvent }) => setIsWaitingForLift(!isShown && nativeEvent.pageY < top + BANNER_BOTTOM);
    const handleLift = () => setIsWaitingForLift(false);

    useTimeout(handleLift, LONGEST_TOUCH_MS, isWaitingForLift);
    useTimeout(() => !isSounding && annunciator.dismiss(news), SILENT_NEWS_SHOWN_MS, spoken);
    useEffect(() => {
        if (spoken) {
            AccessibilityInfo.announceForAccessibility(spoken);
        }
    }, [spoken]);

    const banner = isShown && (
        <View style={[styles.place, { top }]}>
            {/* A critical gets a new banner, so that a tap meant for a warning does not silence it. */}
            <AlarmBanner key={isSounding} news={news} words={words} isSounding={isSounding} />
        </View>
    );

    return (
        <View
            testID="screens"
            style={styles.screens}
            onTouchStart={handleTouch}
            onTouchEnd={handleLift}
            onTouchCancel={handleLift}
        >
            <AboveOverlays notice={banner}>{children}</AboveOverlays>
            {banner}
        </View>
    );
}

const styles = StyleSheet.create({
    screens: { flex: 1 },
    place: { position: 'absolute', start: 8, end: 8, alignItems: 'center', pointerEvents: 'box-none' },
});
