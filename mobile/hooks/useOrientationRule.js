import { lockAsync, OrientationLock } from 'expo-screen-orientation';
import { useEffect } from 'react';
import { useWindowDimensions } from 'react-native';

const TABLET_SHORT_SIDE = 600;

/** Phones stay in portrait, and tablets rotate. */
export default function useOrientationRule() {
    const { width, height } = useWindowDimensions();
    const isTablet = Math.min(width, height) >= TABLET_SHORT_SIDE;

    useEffect(() => {
        // A system that refuses, as in a split view, does no harm: every screen lays out both ways.
        Promise.allSettled([lockAsync(isTablet ? OrientationLock.DEFAULT : OrientationLock.PORTRAIT_UP)]);
    }, [isTablet]);
}
