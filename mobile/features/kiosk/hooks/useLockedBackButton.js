import { useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import { BackHandler, Platform } from 'react-native';
import useIsLocked from './useIsLocked';

/** Takes over Android's back button on this screen while locked. With no screen behind, it would close the app. */
export default function useLockedBackButton(onPress) {
    const isLocked = useIsLocked();
    const isFocused = useIsFocused();
    const handlePress = useEffectEvent(onPress);

    useEffect(() => {
        if (Platform.OS !== 'android' || !isLocked || !isFocused) {
            return undefined;
        }
        const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
            handlePress();
            return true;
        });
        return () => subscription.remove();
    }, [isFocused, isLocked]);
}
